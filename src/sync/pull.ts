import type { CloudRecordResult, ZoneChanges } from '../platform/cloud';
import { refreshInventoryCache } from '../store/inventoryCache';
import { matchMember, reconcileMembers, refreshRole } from './access';
import { applyRecords } from './applyRecords';
import type { BinderSync } from './BinderSync';
import { hasErrorCode, RequestFailure, requireSuccess } from './cloudErrors';
import { listSuccessfulRecords } from './saveRecords';

/** A long download pauses after this many pages, so that new local writes are pushed meanwhile. */
const MAX_PAGE_COUNT_PER_PASS = 10;
const FETCH_BATCH_SIZE = 100;

async function fetchPage(sync: BinderSync): Promise<ZoneChanges> {
  const { connection, zone } = sync;
  const { token } = sync.state;
  const result = await connection.tryRequest((cloud) => cloud.fetchZoneChanges(zone, token));
  if (token === null || !hasErrorCode(result, 'changeTokenExpired')) return requireSuccess(result);
  sync.updateState({ token: null, needsShare: true });
  return fetchPage(sync);
}

function listFailedNames(results: CloudRecordResult[]): string[] {
  return results
    .filter(({ result }) => result.kind === 'failure' && !hasErrorCode(result, 'unknownItem'))
    .map(({ recordName }) => recordName);
}

/** Returns whether the server has more pages. */
async function pullPage(sync: BinderSync): Promise<boolean> {
  const { records, token, hasShareChanged, hasMore } = await fetchPage(sync);
  await applyRecords(sync.binderStore, listSuccessfulRecords(records));
  const { needsShare, failedRecordNames } = sync.state;
  sync.updateState({
    token,
    registeredAt: null,
    needsShare: needsShare || hasShareChanged,
    failedRecordNames: [...new Set([...failedRecordNames, ...listFailedNames(records)])],
  });
  sync.updateActivity({
    downloadedRecordCount: sync.activity.downloadedRecordCount + records.length,
  });
  return hasMore;
}

async function refetchFailedRecords(sync: BinderSync): Promise<void> {
  const recordNames = sync.state.failedRecordNames;
  const failedRecordNames: string[] = [];
  for (let index = 0; index < recordNames.length; index += FETCH_BATCH_SIZE) {
    const batch = recordNames.slice(index, index + FETCH_BATCH_SIZE);
    const results = await sync.fetchRecords(batch);
    await applyRecords(sync.binderStore, listSuccessfulRecords(results));
    failedRecordNames.push(...listFailedNames(results));
  }
  sync.updateState({ failedRecordNames });
}

/** Applies the zone's changes and its share. Returns true when it paused before the last page. */
export async function pullChanges(sync: BinderSync): Promise<boolean> {
  for (let pageCount = 1; await pullPage(sync); pageCount += 1) {
    if (pageCount === MAX_PAGE_COUNT_PER_PASS) return true;
  }
  await refetchFailedRecords(sync);
  matchMember(sync);
  if (sync.state.needsShare) {
    await (sync.zone.scope === 'private' ? reconcileMembers(sync) : refreshRole(sync));
    sync.updateState({ needsShare: false });
  }
  if (sync.state.failedRecordNames.length > 0) throw new RequestFailure({ code: 'zoneBusy' });
  await refreshInventoryCache(sync.binderStore);
  sync.updateState({ needsPull: false });
  return false;
}
