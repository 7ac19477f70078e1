import { MINUTE_MS } from '../domain/time';
import type { CloudError } from '../platform/cloud';
import { addRemovalNotice } from '../store/removalNotices';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import { markRowsForUpload } from '../store/syncRows';
import type { BinderSync } from './BinderSync';
import { isZoneMissingError, RequestFailure } from './cloudErrors';

/** The server may still be creating a shared zone after the invitation is accepted. */
const JOIN_TIMEOUT_MS = 10 * MINUTE_MS;

/** Queues the owner's whole copy for a new zone. The old share is gone with the old zone. */
export function queueZoneUpload(sync: BinderSync): void {
  const { store, table } = sync.binderStore;
  store.database.runTransaction(() => {
    markRowsForUpload(table, Number.MAX_SAFE_INTEGER);
    sync.updateState({ status: 'new', token: null, needsShare: true, failedRecordNames: [] });
  });
}

/** Succeeds when the zone is already gone. */
export async function deleteZone({ connection, zone }: BinderSync): Promise<void> {
  const result = await connection.tryRequest((cloud) => cloud.deleteZone(zone));
  if (result.kind === 'failure' && !isZoneMissingError(result.error)) {
    throw new RequestFailure(result.error);
  }
}

export async function isZoneListed({ connection, zone }: BinderSync): Promise<boolean> {
  connection.invalidateAccount();
  const zones = await connection.request((cloud) => cloud.listZones(zone.scope));
  return zones.some(
    ({ ownerName, zoneName }) => ownerName === zone.ownerName && zoneName === zone.zoneName,
  );
}

function isJoining({ binderStore, state }: BinderSync): boolean {
  const nowMs = binderStore.store.clock.getNow();
  return state.registeredAt !== null && Math.abs(nowMs - state.registeredAt) < JOIN_TIMEOUT_MS;
}

/**
 * Acts on an error that may mean that the zone is gone. A participant's copy is deleted; an
 * owner's copy never is. Returns false when the zone is, or may soon be, available after all.
 */
export async function handleLostZone(sync: BinderSync, error: CloudError): Promise<boolean> {
  const { binderStore, zone } = sync;
  if (zone.scope === 'private' && error.isEncryptedDataReset) {
    await deleteZone(sync);
    queueZoneUpload(sync);
    return false;
  }
  if ((await isZoneListed(sync)) || isJoining(sync)) return false;
  const { isFirstDownloadPending } = binderStore.localValues.get(SYNC_PROGRESS_KEY);
  if (zone.scope === 'private' && (binderStore.isReady || !isFirstDownloadPending)) {
    sync.updateState({ status: 'missing' });
  } else {
    if (binderStore.isReady) addRemovalNotice(binderStore);
    await binderStore.store.removeBinder(binderStore);
  }
  return true;
}
