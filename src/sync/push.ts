import {
  hasPendingRows,
  listPendingRows,
  listUnsentConflictTargetIds,
  type UploadGroup,
} from '../store/syncRows';
import type { BinderSync } from './BinderSync';
import { RequestFailure } from './cloudErrors';
import { saveRows } from './saveRows';

export const SAVE_BATCH_SIZE = 100;
/** Each round after the first resends records that were merged with a newer server copy. */
const MAX_ROUND_COUNT = 8;

const BATCH_SIZES: [UploadGroup, number][] = [
  ['conflicts', SAVE_BATCH_SIZE],
  ['records', SAVE_BATCH_SIZE],
  ['assets', 1],
];

/** Returns the number of rows that were sent. */
async function pushGroup(sync: BinderSync, group: UploadGroup, batchSize: number): Promise<number> {
  const { table, store } = sync.binderStore;
  let sentCount = 0;
  let afterRowId = 0;
  for (;;) {
    const rows = listPendingRows(table, group, afterRowId, batchSize);
    const lastRow = rows.at(-1);
    if (!lastRow) return sentCount;
    afterRowId = lastRow.rowId;
    const blockedIds = new Set([
      ...sync.activity.refusedRecordIds,
      ...listUnsentConflictTargetIds(table),
    ]);
    const sendableRows = rows.filter(({ id }) => !blockedIds.has(id));
    if (sendableRows.length > 0) await saveRows(sync, sendableRows);
    sentCount += sendableRows.length;
    await store.clock.yieldToEventLoop();
  }
}

async function pushRound(sync: BinderSync): Promise<number> {
  let sentCount = 0;
  for (const [group, batchSize] of BATCH_SIZES) {
    sentCount += await pushGroup(sync, group, batchSize);
  }
  return sentCount;
}

/** Creates the zone of a new binder, then sends every pending row that is not refused. */
export async function pushChanges(sync: BinderSync): Promise<void> {
  if (sync.state.status === 'missing') return;
  if (sync.state.status === 'new') {
    await sync.connection.request((cloud) => cloud.createZone(sync.zone));
    sync.updateState({ status: 'present' });
  }
  for (let round = 0; hasPendingRows(sync.binderStore.table); round += 1) {
    if (round === MAX_ROUND_COUNT) throw new RequestFailure({ code: 'zoneBusy' });
    if ((await pushRound(sync)) === 0) break;
  }
  sync.updateActivity({ quotaExceededAt: null });
}
