import { listLogFlags, type LogFlag } from './labels';
import type { RecordFields } from './records';

export interface LogFilter {
  searchText: string;
  /** An entry matches when it has any of these flags. Empty matches every entry. */
  flagKinds: readonly LogFlag['kind'][];
}

export const EMPTY_LOG_FILTER: LogFilter = { searchText: '', flagKinds: [] };

/** Removes differences of case, diacritics and quotation mark style. */
function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');
}

export function isLogFilterActive({ searchText, flagKinds }: LogFilter): boolean {
  return searchText.trim() !== '' || flagKinds.length > 0;
}

/** An entry's text must contain every word of `searchText`, in any order. */
export function createLogMatcher({
  searchText,
  flagKinds,
}: LogFilter): (entry: RecordFields<'logEntry'>) => boolean {
  const terms = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return (entry) => {
    const hasFlag =
      flagKinds.length === 0 || listLogFlags(entry).some(({ kind }) => flagKinds.includes(kind));
    if (!hasFlag) return false;
    const text = normalizeSearchText(entry.text);
    return terms.every((term) => text.includes(term));
  };
}
