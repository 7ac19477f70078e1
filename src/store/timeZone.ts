import { BINDER_RECORD_ID } from '../domain/records/binder';
import { rebaseSchedule } from '../domain/scheduleEdit';
import { getLocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';
import type { WriteResult } from './writeResult';

/** Steps start at local times, so moving west would otherwise put a recent stop in the future. */
export function changeTimeZone(binderStore: BinderStore, timeZone: string): WriteResult {
  return binderStore.write((writer) => {
    const previousNow = getLocalDateTime(writer.nowMs, binderStore.timeZone);
    const now = getLocalDateTime(writer.nowMs, timeZone);
    writer.updateRecord('binder', BINDER_RECORD_ID, { timeZone });
    for (const { id, schedule } of binderStore.listRecords('medication')) {
      writer.updateRecord('medication', id, {
        schedule: rebaseSchedule(schedule, previousNow, now),
      });
    }
  });
}
