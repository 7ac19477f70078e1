import type { BinderStore } from './BinderStore';
import type { LocalKey } from './LocalValues';
import { listRejectedChanges } from './rejectedChanges';
import type { Store } from './Store';

/** CloudKit does not say whether the member was removed or the binder was deleted. */
export interface RemovalNotice {
  binderId: string;
  binderName: string;
  /** Pending changes, plus rejected changes that had not been dismissed. */
  unsentChangeCount: number;
}

const REMOVAL_NOTICES_KEY: LocalKey<RemovalNotice[]> = { name: 'removalNotices', defaultValue: [] };

export function listRemovalNotices(store: Store): RemovalNotice[] {
  return store.localValues.get(REMOVAL_NOTICES_KEY);
}

export function dismissRemovalNotice(store: Store, binderId: string): void {
  store.localValues.set(
    REMOVAL_NOTICES_KEY,
    listRemovalNotices(store).filter((notice) => notice.binderId !== binderId),
  );
}

/** Requires `binderStore.isReady`. */
export function addRemovalNotice(binderStore: BinderStore): void {
  const { store, binderId, binder, table } = binderStore;
  const unsentChangeCount = table.countPendingRows() + listRejectedChanges(binderStore).length;
  store.localValues.set(REMOVAL_NOTICES_KEY, [
    ...listRemovalNotices(store).filter((notice) => notice.binderId !== binderId),
    { binderId, binderName: binder.name, unsentChangeCount },
  ]);
}
