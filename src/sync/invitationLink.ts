const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const LINK_PATTERN = /(?:^|[^\w.@-])(?:www\.)?(icloud\.com(?:\.cn)?)\/share\/([\w-]+)/i;

/** Finds an iCloud share link in pasted text. The fragment is only a title, so it is dropped. */
export function findInvitationUrl(text: string): string | null {
  const [, host, token] = LINK_PATTERN.exec(text.replace(INVISIBLE_CHARACTERS, '')) ?? [];
  return host && token ? `https://www.${host.toLowerCase()}/share/${token}` : null;
}
