import type { Unsubscribe } from '../platform/subscription';
import { Store, type StoreOptions } from '../store/Store';
import { SyncService, type SyncPlatform } from '../sync/SyncService';

/** The store and the background work of one iCloud account. */
export class AccountSession {
  readonly store: Store;
  readonly sync: SyncService;

  constructor(options: StoreOptions & { platform: SyncPlatform }) {
    this.store = new Store(options);
    this.sync = new SyncService(options.platform, this.store);
  }

  start(onOtherAccount: () => void): Unsubscribe {
    void this.store.deleteRemovedBinders();
    return this.sync.start(onOtherAccount);
  }
}
