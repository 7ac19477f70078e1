import assert from 'node:assert/strict';
import { isDeepStrictEqual as isEqual } from 'node:util';

import { DAY_MS } from '../../src/domain/time';
import { listRejectedChanges } from '../../src/store/rejectedChanges';
import { listRemovalNotices } from '../../src/store/removalNotices';
import { isStopped } from './operations';

function parsePayload(record) {
  return record && JSON.parse(record.payload);
}

/** True when the device that made `operation` told its user that it was not kept. */
function isReported({ device, recordId, fieldName, value }) {
  const { binderStore, session } = device;
  if (!binderStore) return listRemovalNotices(session.store)[0]?.unsentChangeCount > 0;
  return listRejectedChanges(binderStore).some(
    ({ record }) => record.id === recordId && (!fieldName || isEqual(record[fieldName], value)),
  );
}

function wasRestored(recordId, savedRecords) {
  return savedRecords.some(
    ({ id, deletedAt, fieldTimestamps }) =>
      id === recordId && deletedAt === null && fieldTimestamps.deletedAt,
  );
}

function isAccountedFor(world, operation, savedRecords) {
  const { kind, recordId, fieldName, value, device } = operation;
  const record = parsePayload(world.zone.records.get(recordId)?.record);
  const sameRecordOperations = world.operations.filter((other) => other.recordId === recordId);
  const laterOperations = sameRecordOperations.slice(sameRecordOperations.indexOf(operation) + 1);
  const conflicts = savedRecords.filter(({ targetId }) => targetId === recordId);
  const wasDeletedLater = laterOperations.some((other) => other.kind === 'delete');
  const wasPurged = savedRecords.some(({ id, isPurged }) => id === recordId && isPurged);

  if (!record) return kind === 'delete' || wasDeletedLater || isReported({ device, recordId });
  switch (kind) {
    case 'create':
      return true;
    case 'edit':
      return (
        isEqual(record[fieldName], value) ||
        laterOperations.some(({ seenValue }) => isEqual(seenValue, value)) ||
        conflicts.some(({ losingValue }) => isEqual(losingValue, value)) ||
        (wasDeletedLater && isReported({ device, recordId })) ||
        (wasPurged && wasDeletedLater) ||
        (record.isPurged && savedRecords.some((saved) => isEqual(saved[fieldName], value)))
      );
    case 'delete':
      return (
        record.deletedAt !== null ||
        record.isPurged ||
        // Concurrent deletions merge into one, which a single restore undoes.
        sameRecordOperations.some((other) => other.kind === 'restore') ||
        conflicts.some((conflict) => conflict.fieldName === 'deletedAt')
      );
    case 'restore':
      // Concurrent restores also merge into one, which a deletion that saw it may follow.
      return record.deletedAt === null || wasDeletedLater || wasRestored(recordId, savedRecords);
  }
}

function checkNoWriteVanished(world) {
  const savedRecords = world.saves.map(({ saved }) => parsePayload(saved));
  for (const operation of world.operations) {
    const { kind, recordId, fieldName, device } = operation;
    assert.ok(
      isAccountedFor(world, operation, savedRecords) || isReported(operation),
      `${kind} ${fieldName ?? ''} of ${recordId} by ${device.name} vanished without a notice`,
    );
  }
}

/** Lists the values that `value` was written over, directly or through other edits. */
function listAncestors(world, value) {
  const values = new Set([JSON.stringify(value)]);
  for (const descendant of values) {
    world.operations
      .filter((operation) => JSON.stringify(operation.value) === descendant)
      .forEach(({ seenValue }) => values.add(JSON.stringify(seenValue)));
  }
  return [...values].map((json) => JSON.parse(json));
}

/** The member saw this stop, or saw a concurrent stop and this one is shown as a conflict. */
function isRestartInformed(world, stoppedSchedule, runningSchedule) {
  const seenStops = listAncestors(world, runningSchedule).filter(isStopped);
  const isShownAsConflict = world.saves.some(({ saved }) =>
    isEqual(parsePayload(saved).losingValue, stoppedSchedule),
  );
  return seenStops.some((stop) => isShownAsConflict || isEqual(stop, stoppedSchedule));
}

function checkSave(world, { canWrite, previous, saved }) {
  const [before, after] = [parsePayload(previous), parsePayload(saved)];
  assert.ok(canWrite, `a viewer's write to ${after.id} landed`);
  if (
    before?.schedule &&
    after.schedule &&
    isStopped(before.schedule) &&
    !isStopped(after.schedule)
  ) {
    assert.ok(
      isRestartInformed(world, before.schedule, after.schedule),
      `${after.id} restarted unseen`,
    );
  }
  if (after.isPurged && !after.purgedParentId) {
    const isExpired = saved.modifiedAt - previous.modifiedAt >= 30 * DAY_MS;
    assert.ok(before.deletedAt !== null && isExpired, `${after.id} was purged early`);
  }
}

/** A restoring device that holds the page, and keeps its access, uploads the page again. */
function checkRestoredDocuments(world) {
  const records = world.listCloudRecords();
  for (const page of records.filter(({ type, isPurged }) => type === 'documentPage' && isPurged)) {
    const document = records.find(({ id }) => id === page.purgedParentId);
    const couldNotUpload = world.operations
      .filter(({ kind, recordId }) => kind === 'restore' && recordId === document.id)
      .some(({ hasPageFile, device }) => !hasPageFile || device.wasRestricted);
    assert.ok(document.deletedAt !== null || couldNotUpload, `${document.id} lost its page`);
  }
}

function checkRejectedRecordsAreAbsent(world) {
  const changes = world.devices.flatMap(({ binderStore }) =>
    binderStore ? listRejectedChanges(binderStore) : [],
  );
  for (const { record, action, reason } of changes) {
    if (action !== 'create' || reason !== 'forbidden') continue;
    const cloudRecord = world.zone.records.get(record.id)?.record;
    assert.notEqual(cloudRecord?.payload, JSON.stringify(record), 'a saved record was rejected');
  }
}

/** What must hold over the whole history of a seed. */
export function checkHistory(world) {
  assert.deepEqual([...world.server.zones.values()], [world.zone], 'another account has a zone');
  world.saves.forEach((save) => checkSave(world, save));
  checkNoWriteVanished(world);
  checkRestoredDocuments(world);
  checkRejectedRecordsAreAbsent(world);
  for (const record of world.listCloudRecords()) {
    if (!world.extendedRecordIds.has(record.id)) continue;
    assert.equal(record.bloodType, 'O', 'a field from a newer app version was dropped');
  }
}
