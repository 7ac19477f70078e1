import type { BinderRecord } from '../domain/records';
import { isLogEntryFlagged } from '../domain/records/care';

/** The indexed columns that queries filter and sort by. */
export interface RecordIndex {
  parentId: string | null;
  groupKey: string | null;
  sortTime: number;
}

export const FLAGGED_LOG_GROUP = 'flagged';
export const OPEN_TASK_GROUP = 'open';
export const DONE_TASK_GROUP = 'done';
/** The group of any other medication is the date on which it finally stops. */
export const ONGOING_MEDICATION_GROUP = 'ongoing';

function getSpecificIndex(record: BinderRecord): Partial<RecordIndex> {
  switch (record.type) {
    case 'appointment':
      return { parentId: record.providerId, sortTime: record.startsAt };
    case 'awayPeriod':
      return { sortTime: record.startsAt };
    case 'documentPage':
      return { parentId: record.documentId, sortTime: record.pageIndex };
    case 'doseEvent':
      return { parentId: record.medicationId, groupKey: record.doseDate, sortTime: record.givenAt };
    case 'fieldConflict':
      return { parentId: record.targetId };
    case 'inventoryAdjustment':
      return { parentId: record.medicationId, sortTime: record.occurredAt };
    case 'logEntry':
      return {
        groupKey: isLogEntryFlagged(record) ? FLAGGED_LOG_GROUP : null,
        sortTime: record.occurredAt,
      };
    case 'medication': {
      const lastStep = record.schedule.at(-1);
      return {
        groupKey: lastStep?.kind === 'stopped' ? lastStep.startDate : ONGOING_MEDICATION_GROUP,
      };
    }
    case 'question':
      return { parentId: record.appointmentId };
    case 'task':
      return record.completion
        ? {
            parentId: record.completion.doneBy,
            groupKey: DONE_TASK_GROUP,
            sortTime: record.completion.doneAt,
          }
        : { groupKey: OPEN_TASK_GROUP };
    default:
      return {};
  }
}

export function getRecordIndex(record: BinderRecord): RecordIndex {
  return {
    parentId: null,
    groupKey: null,
    sortTime: record.createdAt,
    ...getSpecificIndex(record),
  };
}
