import { parseQuantity, type ParseQuantityResult } from './quantity';
import type { DoseEvent } from './records';
import { resolveInstant, type LocalDateTime } from './time';

export interface DoseEntryValues extends Pick<DoseEvent, 'status' | 'givenBy' | 'note'> {
  /** Null until the user picks a time. */
  givenAt: LocalDateTime | null;
  /** Null when the form has no amount field. */
  quantityText: string | null;
}

/** Holds `givenAt` and `quantityThousandths` only when the form sets them. */
export type DoseEntry = Pick<DoseEvent, 'status' | 'givenBy' | 'note'> &
  Partial<Pick<DoseEvent, 'givenAt' | 'quantityThousandths'>>;

/** `reason` is user-facing text. */
export type ParseDoseEntryResult =
  | { kind: 'valid'; entry: DoseEntry }
  | { kind: 'invalid'; fieldName: 'givenAt' | 'quantityText'; reason: string };

export function parsePositiveQuantity(text: string, zeroHint = ''): ParseQuantityResult {
  const result = parseQuantity(text);
  return result.kind === 'valid' && result.quantityThousandths === 0
    ? { kind: 'invalid', reason: `Enter an amount greater than 0. ${zeroHint}`.trim() }
    : result;
}

/** A skip has no time or amount field, so it ignores both. */
export function parseDoseEntry(
  { givenAt, quantityText, ...fields }: DoseEntryValues,
  nowMs: number,
  timeZone: string,
): ParseDoseEntryResult {
  const entry: DoseEntry = fields;
  if (entry.status === 'skipped') return { kind: 'valid', entry };

  if (quantityText !== null) {
    const quantity = parsePositiveQuantity(quantityText, 'If none was given, choose Skipped.');
    if (quantity.kind === 'invalid') return { ...quantity, fieldName: 'quantityText' };
    entry.quantityThousandths = quantity.quantityThousandths;
  }
  if (givenAt !== null) {
    entry.givenAt = resolveInstant(givenAt.date, givenAt.time, timeZone);
    if (entry.givenAt > nowMs) {
      const reason = 'That time hasn’t come yet. Choose when the dose was given.';
      return { kind: 'invalid', fieldName: 'givenAt', reason };
    }
  }
  return { kind: 'valid', entry };
}
