import { observable, runInAction } from 'mobx';

import type { CloudZone } from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import type { LocalKey } from '../store/LocalValues';
import type { CloudConnection } from './CloudConnection';

/** Stored with the binder. */
export interface ZoneState {
  /** `new` is a binder that was made on this device and has no zone yet. */
  status: 'new' | 'present' | 'missing';
  token: string | null;
  needsPull: boolean;
  needsShare: boolean;
  /** Changed records that a page failed to deliver. */
  failedRecordNames: string[];
  /** This account's participant on another owner's share. */
  participantId: string | null;
  /** When this device registered a zone that it has not fetched yet. */
  registeredAt: number | null;
}

export const ZONE_STATE_KEY: LocalKey<ZoneState> = {
  name: 'zoneState',
  defaultValue: {
    status: 'new',
    token: null,
    needsPull: false,
    needsShare: false,
    failedRecordNames: [],
    participantId: null,
    registeredAt: null,
  },
};

/** Kept in memory, so a relaunch tries everything again. */
export interface Activity {
  downloadedRecordCount: number;
  /** When the owner's storage last refused a save; null after a successful push. */
  quotaExceededAt: number | null;
  /** Records that the server refused. They are not sent again until the next full sync. */
  stuckRecordIds: string[];
  failure: 'diskFull' | 'failed' | null;
}

/** The sync state of one binder, with the connection that its requests use. */
export class BinderSync {
  readonly zone: CloudZone;
  /** Assets that failed to download during the current sync. */
  readonly failedAssetIds = new Set<string>();
  private readonly activityBox = observable.box<Activity>(
    { downloadedRecordCount: 0, quotaExceededAt: null, stuckRecordIds: [], failure: null },
    { deep: false },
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
    return this.binderStore.localValues.get(ZONE_STATE_KEY);
  }

  get activity(): Activity {
    return this.activityBox.get();
  }

  updateState(changes: Partial<ZoneState>): void {
    runInAction(() =>
      this.binderStore.localValues.set(ZONE_STATE_KEY, { ...this.state, ...changes }),
    );
  }

  updateActivity(changes: Partial<Activity>): void {
    const activity = { ...this.activity, ...changes };
    if (JSON.stringify(activity) === JSON.stringify(this.activity)) return;
    runInAction(() => this.activityBox.set(activity));
  }
}
