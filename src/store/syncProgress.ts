import type { LocalKey } from './LocalValues';

export interface SyncProgress {
  /** When this binder last finished a pull; null when it never has. */
  lastSyncedAt: number | null;
  /** True from registering a binder that exists in iCloud until its first pull finishes. */
  isFirstDownloadPending: boolean;
}

/** Written by sync to a binder's `localValues`; printouts read it to state their freshness. */
export const SYNC_PROGRESS_KEY: LocalKey<SyncProgress> = {
  name: 'syncProgress',
  defaultValue: { lastSyncedAt: null, isFirstDownloadPending: false },
};
