import type { StoredRow } from '../store/RecordTable';

/** Numerous and rarely updated. Their archives, up to 2 KB each, would quadruple the database. */
const HISTORY_TYPES = ['doseEvent', 'inventoryAdjustment', 'logEntry'];

/** Whether a record with no pending change keeps the archive that its next save requires. */
export function shouldKeepSystemFields(type: string | undefined): boolean {
  return type === undefined || !HISTORY_TYPES.includes(type);
}

/** A save of such a row fails with `serverRecordChanged`, whose server copy has the archive. */
export function lacksSystemFields({ changeTag, systemFields }: StoredRow): boolean {
  return changeTag !== null && systemFields === null;
}
