import { reaction } from 'mobx';

import type { Binder } from '../domain/records';
import { BINDER_RECORD_ID } from '../domain/records/binder';
import type { ActiveSubscription } from '../platform/purchases';
import type { Unsubscribe } from '../platform/subscription';
import type { BinderStore } from '../store/BinderStore';
import type { Store } from '../store/Store';

function listOwnedBinders(store: Store): BinderStore[] {
  return store.listReadyBinders().filter(({ isOwner, access }) => isOwner && access.memberId);
}

function writeEntitlement(binderStore: BinderStore, entitlement: Binder['entitlement']): void {
  binderStore.write((writer) => writer.updateRecord('binder', BINDER_RECORD_ID, { entitlement }));
}

/**
 * Writes the subscription's expiry to each owned binder, for the other members' limits. It only
 * moves the expiry forward, so two devices of one owner that disagree do not overwrite each other.
 */
export function startPublishingEntitlement(
  store: Store,
  getSubscription: () => ActiveSubscription | null,
): Unsubscribe {
  return reaction(
    () => {
      const expiresAt = getSubscription()?.expiresAt ?? 0;
      const outdatedBinders = listOwnedBinders(store).filter(
        ({ binder }) => (binder.entitlement?.expiresAt ?? 0) < expiresAt,
      );
      return { expiresAt, outdatedBinders };
    },
    ({ expiresAt, outdatedBinders }) => {
      for (const binderStore of outdatedBinders) {
        writeEntitlement(binderStore, { tier: 'family', expiresAt });
      }
    },
    { fireImmediately: true },
  );
}

/** Removes a refunded subscription. One that reaches its expiry needs no write. */
export function withdrawEntitlement(store: Store, { expiresAt }: ActiveSubscription): void {
  for (const binderStore of listOwnedBinders(store)) {
    if (binderStore.binder.entitlement?.expiresAt === expiresAt) {
      writeEntitlement(binderStore, null);
    }
  }
}
