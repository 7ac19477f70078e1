import type { BinderRecord } from '../domain/records';
import type { BinderStore } from './BinderStore';
import type { LocalKey } from './LocalValues';

/** An edit that was saved on this device and then rolled back. */
export interface RejectedChange {
  id: string;
  /** `purged` and `unreadable` describe the server's copy of the record. */
  reason: 'forbidden' | 'purged' | 'unreadable';
  action: 'create' | 'update' | 'delete' | 'restore';
  /** The record with the rejected values. */
  record: BinderRecord;
  /** The edited fields of an `update`. */
  fieldNames: string[];
  /** The images of a document, in page order, or of a photo. Their files stay until dismissal. */
  assetIds?: string[];
  rejectedAt: number;
}

const REJECTED_CHANGES_KEY: LocalKey<RejectedChange[]> = {
  name: 'rejectedChanges',
  defaultValue: [],
};

/** Oldest first. */
export function listRejectedChanges(binderStore: BinderStore): RejectedChange[] {
  return binderStore.localValues.get(REJECTED_CHANGES_KEY);
}

/** True when a listed change holds the file of `assetId`, whose record may no longer exist. */
export function isAssetRetained(binderStore: BinderStore, assetId: string): boolean {
  return listRejectedChanges(binderStore).some(({ assetIds }) => assetIds?.includes(assetId));
}

export function addRejectedChange(
  binderStore: BinderStore,
  change: Omit<RejectedChange, 'id' | 'rejectedAt'>,
): void {
  const { clock, generateId } = binderStore.store;
  binderStore.localValues.set(REJECTED_CHANGES_KEY, [
    ...listRejectedChanges(binderStore),
    { ...change, id: generateId(), rejectedAt: clock.getNow() },
  ]);
}

export function removeRejectedChanges(binderStore: BinderStore, changeIds: string[]): void {
  binderStore.localValues.set(
    REJECTED_CHANGES_KEY,
    listRejectedChanges(binderStore).filter(({ id }) => !changeIds.includes(id)),
  );
}
