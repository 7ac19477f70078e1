import type { Unsubscribe } from '../platform/subscription';
import { Store, type StoreOptions } from '../store/Store';

/** The store and the background work of one iCloud account. */
export class AccountSession {
  readonly store: Store;

  constructor(options: StoreOptions) {
    this.store = new Store(options);
  }

  start(): Unsubscribe {
    void this.store.deleteRemovedBinders();
    return () => undefined;
  }
}
