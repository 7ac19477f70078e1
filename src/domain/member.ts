import { ROLE_LABELS } from './labels';
import type { Member } from './records';
import { compareNames, joinDetails } from './text';

/** `noAccess` is a member who came from a backup and is not a participant of the current share. */
export type MemberAccess = 'owner' | 'joined' | 'invited' | 'noAccess';

export function getMemberAccess({ role, status, participantId }: Member): MemberAccess {
  if (role === 'owner') return 'owner';
  if (participantId === null) return 'noAccess';
  return status === 'invited' ? 'invited' : 'joined';
}

/** The owner first, then the others in the order that they were invited. */
export function listCurrentMembers(members: readonly Member[]): Member[] {
  return members
    .filter(({ status }) => status !== 'removed')
    .sort((first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'));
}

/** `View only · Person cared for`. */
export function formatMemberRole({ role, isCaredFor }: Member): string {
  return joinDetails([ROLE_LABELS[role], isCaredFor && 'Person cared for']);
}

function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]|--/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Ignores case, accents, spacing and the keyboard's smart punctuation. */
export function isSameName(typedName: string, expectedName: string): boolean {
  return compareNames(normalizeName(typedName), normalizeName(expectedName)) === 0;
}

export function formatInvitationMessage(
  names: { binderName: string; ownerName: string; memberName: string },
  url: string,
): string {
  const { binderName, ownerName, memberName } = names;
  return `${memberName}, ${ownerName} invited you to the family binder for ${binderName}. Install Caregiver Family Binder on your iPhone, then open this link. It works for one person.\n\n${url}`;
}
