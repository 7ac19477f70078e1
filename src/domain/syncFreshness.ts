import type { Member } from './records';
import { MINUTE_MS } from './time';

/** An open app syncs twice a minute, so this age means that syncing has been failing. */
const STALE_SYNC_THRESHOLD_MS = 15 * MINUTE_MS;

export function isSyncStale(lastSyncedAt: number | null, nowMs: number): boolean {
  return lastSyncedAt !== null && nowMs - lastSyncedAt > STALE_SYNC_THRESHOLD_MS;
}

/** Counts invited members, who may have joined since the last sync. */
export function hasOtherMembers(members: readonly Member[]): boolean {
  return members.some(
    ({ status, participantId }) => status !== 'removed' && participantId !== null,
  );
}
