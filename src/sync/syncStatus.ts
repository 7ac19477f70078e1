import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import { listMissingAssetIds } from '../store/syncRows';
import type { BinderSync } from './BinderSync';
import type { AccountProblem } from './SyncRunner';

export type SyncProblem =
  | { kind: AccountProblem }
  /** `ownerDisplayName` is null when the storage is this account's own. */
  | { kind: 'quotaExceeded'; ownerDisplayName: string | null }
  /** The owner's binder is no longer in iCloud. It can be uploaded again or deleted. */
  | { kind: 'zoneMissing' }
  | { kind: 'refusedRecords'; recordCount: number };

export interface SyncStatus {
  pendingChangeCount: number;
  lastSyncedAt: number | null;
  /** Null once the first download has finished. CloudKit does not report a total. */
  firstDownload: { recordCount: number } | null;
  missingAssetCount: number;
  unreadableRecordCount: number;
  problem: SyncProblem | null;
}

function findProblem(sync: BinderSync, accountProblem: AccountProblem | null): SyncProblem | null {
  const { binderStore, activity, state } = sync;
  if (state.status === 'missing') return { kind: 'zoneMissing' };
  if (accountProblem) return { kind: accountProblem };
  if (activity.quotaExceededAt !== null) {
    const ownerMemberId = binderStore.isReady ? binderStore.binder.ownerMemberId : null;
    const ownerDisplayName = binderStore.isOwner ? null : binderStore.getMemberName(ownerMemberId);
    return { kind: 'quotaExceeded', ownerDisplayName };
  }
  if (activity.failure) return { kind: activity.failure };
  const recordCount = activity.refusedRecordIds.length;
  return recordCount > 0 ? { kind: 'refusedRecords', recordCount } : null;
}

export function getSyncStatus(sync: BinderSync, accountProblem: AccountProblem | null): SyncStatus {
  const { binderStore } = sync;
  const { lastSyncedAt, isFirstDownloadPending } = binderStore.localValues.get(SYNC_PROGRESS_KEY);
  return {
    pendingChangeCount: binderStore.table.countPendingRows(),
    lastSyncedAt,
    firstDownload: isFirstDownloadPending
      ? { recordCount: sync.activity.downloadedRecordCount }
      : null,
    missingAssetCount: listMissingAssetIds(binderStore).length,
    unreadableRecordCount: binderStore.table.countUnreadableRows(),
    problem: findProblem(sync, accountProblem),
  };
}
