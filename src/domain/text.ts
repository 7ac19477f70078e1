export const NO_BREAK_SPACE = '\u00A0';

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces spaces so that a strength or a phone number stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** `1 page`, `3 pages`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `A`, `A and B`, `A, B and C`. Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}

const nameCollator = new Intl.Collator('en-US', { sensitivity: 'base', numeric: true });

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}
