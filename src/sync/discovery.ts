import { idSchema } from '../domain/records/primitives';
import type { CloudScope, CloudZone, DatabaseChanges } from '../platform/cloud';
import type { LocalKey } from '../store/LocalValues';
import { dismissRemovalNotice } from '../store/removalNotices';
import type { Store } from '../store/Store';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import type { CloudConnection } from './CloudConnection';
import { hasErrorCode, requireSuccess } from './cloudErrors';
import { updateZoneState } from './zoneState';

function getTokenKey(scope: CloudScope): LocalKey<string | null> {
  return { name: `databaseToken-${scope}`, defaultValue: null };
}

/** Marks the binder of `zone` for a pull, and first adds it to this device when it is unknown. */
export function registerZone(store: Store, { scope, ownerName, zoneName }: CloudZone): void {
  // The private database also holds `_defaultZone`, which is not a binder.
  if (!idSchema.allows(zoneName)) return;
  store.database.runTransaction(() => {
    const knownBinder = store.findBinder(zoneName);
    if (knownBinder) {
      const isSameZone = knownBinder.ownerName === ownerName;
      if (isSameZone) updateZoneState(knownBinder, { status: 'present', needsPull: true });
      return;
    }
    const role = scope === 'private' ? 'owner' : 'viewer';
    const binderStore = store.addBinder(zoneName, ownerName, { role, memberId: null });
    updateZoneState(binderStore, {
      status: 'present',
      needsPull: true,
      needsShare: true,
      registeredAt: store.clock.getNow(),
    });
    binderStore.localValues.set(SYNC_PROGRESS_KEY, {
      lastSyncedAt: null,
      isFirstDownloadPending: true,
    });
    dismissRemovalNotice(store, zoneName);
  });
}

function applyDatabaseChanges(store: Store, scope: CloudScope, changes: DatabaseChanges): void {
  const tokenKey = getTokenKey(scope);
  // A fetch without a token omits deletions, so every known zone has to be checked.
  const mayOmitDeletions = store.localValues.get(tokenKey) === null;
  const deletedZoneNames = changes.deletedZones.map(({ zone }) => zone.zoneName);
  store.database.runTransaction(() => {
    // A deletion is acted on only when the pull of that zone confirms it.
    store
      .listBinders()
      .filter(({ isOwner }) => isOwner === (scope === 'private'))
      .filter(({ binderId }) => mayOmitDeletions || deletedZoneNames.includes(binderId))
      .forEach((binderStore) => updateZoneState(binderStore, { needsPull: true }));
    changes.changedZones.forEach((zone) => registerZone(store, zone));
    store.localValues.set(tokenKey, changes.token);
  });
}

/** Finds the zones of `scope` that changed, appeared or disappeared, and marks them for a pull. */
export async function discoverChanges(
  store: Store,
  connection: CloudConnection,
  scope: CloudScope,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const token = store.localValues.get(getTokenKey(scope));
    const result = await connection.tryRequest((cloud) => cloud.fetchDatabaseChanges(scope, token));
    if (token !== null && hasErrorCode(result, 'changeTokenExpired')) {
      store.localValues.set(getTokenKey(scope), null);
    } else {
      const changes = requireSuccess(result);
      applyDatabaseChanges(store, scope, changes);
      hasMore = changes.hasMore;
    }
  }
}
