import { compareStructural, observable, runInAction } from 'mobx';

import type { CloudRecordResult, CloudZone } from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import type { CloudConnection } from './CloudConnection';
import { getZoneState, updateZoneState, type ZoneState } from './zoneState';

/** Kept in memory, so a relaunch tries everything again. */
export interface SyncActivity {
  downloadedRecordCount: number;
  /** When the owner's storage last refused a save; null after a successful push. */
  quotaExceededAt: number | null;
  /** Records that the server refused. They are not sent again until the next full sync. */
  refusedRecordIds: string[];
  failure: 'diskFull' | 'failed' | null;
}

/** The sync state of one binder, with the connection that its requests use. */
export class BinderSync {
  readonly zone: CloudZone;
  /** Assets that failed to download during the current sync. */
  readonly failedAssetIds = new Set<string>();
  private readonly activityBox = observable.box<SyncActivity>(
    { downloadedRecordCount: 0, quotaExceededAt: null, refusedRecordIds: [], failure: null },
    { deep: false, equals: compareStructural },
  );

  constructor(
    readonly binderStore: BinderStore,
    readonly connection: CloudConnection,
  ) {
    const { binderId, ownerName, store } = binderStore;
    const scope = ownerName === store.accountName ? 'private' : 'shared';
    this.zone = { scope, ownerName, zoneName: binderId };
  }

  get isRegistered(): boolean {
    return this.binderStore.store.listBinders().includes(this.binderStore);
  }

  get state(): ZoneState {
    return getZoneState(this.binderStore);
  }

  get activity(): SyncActivity {
    return this.activityBox.get();
  }

  updateState(changes: Partial<ZoneState>): void {
    updateZoneState(this.binderStore, changes);
  }

  updateActivity(changes: Partial<SyncActivity>): void {
    runInAction(() => this.activityBox.set({ ...this.activity, ...changes }));
  }

  fetchRecords(recordNames: string[]): Promise<CloudRecordResult[]> {
    return this.connection.request((cloud) => cloud.fetchRecords(this.zone, recordNames));
  }
}
