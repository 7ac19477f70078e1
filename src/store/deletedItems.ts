import type { BinderRecord, RecordOf } from '../domain/records';
import { DAY_MS } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { restoreDocument } from './documentWrites';
import { clearNoKnownAllergies } from './profile';
import { requireSaved, type WriteResult } from './writeResult';

export const RESTORE_DAY_COUNT = 30;

/** The other types are deleted only by an undo, a correction or a replacement. */
const RESTORABLE_TYPES = [
  'allergy',
  'appointment',
  'awayPeriod',
  'condition',
  'contact',
  'document',
  'insurance',
  'logEntry',
  'medication',
  'question',
  'task',
] as const;

export type RestorableType = (typeof RESTORABLE_TYPES)[number];
export type RestorableRecord = Extract<BinderRecord, RecordOf<RestorableType>>;

export interface DeletedItem {
  record: RestorableRecord;
  deletedAt: number;
  deletedByName: string;
  /** From 1 to `RESTORE_DAY_COUNT`. */
  remainingDayCount: number;
}

interface DeletedRow {
  json: string;
  deletedAt: number;
  retentionStart: number;
}

/** The purge counts from the server's save of the deletion, whatever the deleter's clock said. */
const DELETED_ROW_COLUMNS = `json, deleted_at AS deletedAt,
  iif(is_pending, deleted_at, coalesce(server_modified_at, deleted_at)) AS retentionStart`;

function isRestorable(binderStore: BinderStore, record: RestorableRecord, nowMs: number): boolean {
  switch (record.type) {
    case 'question':
      return binderStore.findRecord('appointment', record.appointmentId) !== null;
    case 'awayPeriod':
      // Restoring a period that has not ended would suppress every member's dose reminders.
      return record.endsAt !== null && record.endsAt <= nowMs;
    default:
      return true;
  }
}

/** Observable. The most recently deleted item is first. */
export function listDeletedItems(binderStore: BinderStore, nowMs: number): DeletedItem[] {
  return RESTORABLE_TYPES.flatMap((type) =>
    binderStore.table.selectRows<DeletedRow>(DELETED_ROW_COLUMNS, type, { deleted: 'only' }),
  )
    .flatMap(({ json, deletedAt, retentionStart }) => {
      const elapsedDayCount = Math.max(0, Math.floor((nowMs - retentionStart) / DAY_MS));
      const remainingDayCount = RESTORE_DAY_COUNT - elapsedDayCount;
      if (remainingDayCount <= 0) return [];
      const record = JSON.parse(json) as RestorableRecord;
      if (!isRestorable(binderStore, record, nowMs)) return [];
      const memberId = record.fieldTimestamps.deletedAt?.memberId ?? null;
      const deletedByName = binderStore.getMemberName(memberId);
      return { record, deletedAt, deletedByName, remainingDayCount };
    })
    .sort((first, second) => second.deletedAt - first.deletedAt);
}

/** A restored allergy resets `hasNoKnownAllergies`, as a new one does. */
export function restoreDeletedItem(
  binderStore: BinderStore,
  { type, id }: Pick<RestorableRecord, 'type' | 'id'>,
): WriteResult<{ isRemovedFromPacket: boolean }> {
  if (type === 'document') return restoreDocument(binderStore, id);
  return binderStore.write((writer) => {
    writer.restoreRecord(type, id);
    if (type === 'allergy') requireSaved(clearNoKnownAllergies(binderStore));
    return { isRemovedFromPacket: false };
  });
}
