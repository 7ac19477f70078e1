import assert from 'node:assert/strict';
import { isDeepStrictEqual as isEqual } from 'node:util';

import { DAY_MS } from '../../src/domain/time';
import { listRejectedChanges } from '../../src/store/rejectedChanges';
import { listRemovalNotices } from '../../src/store/removalNotices';
import { isStopped, omitInstructions } from './operations';

function parsePayload(record) {
  return record && JSON.parse(record.payload);
}

/** True when `container` equals `value`, or is a schedule that holds `value` as instructions. */
function containsValue(container, value) {
  return (
    isEqual(omitInstructions(container), value) ||
    (Array.isArray(container) && container.some(({ instructions }) => instructions === value))
  );
}

/** True when the device that made `operation` told its user that it was not kept. */
function isReported({ device, recordId, fieldName, value }) {
  const { binderStore, session } = device;
  if (!binderStore) return listRemovalNotices(session.store)[0]?.unsentChangeCount > 0;
  return listRejectedChanges(binderStore).some(
    ({ record }) =>
      record.id === recordId &&
      (!fieldName || isEqual(record[fieldName], value) || containsValue(record.schedule, value)),
  );
}

function wasRestored(recordId, savedRecords) {
  return savedRecords.some(
    ({ id, deletedAt, fieldTimestamps }) =>
      id === recordId && deletedAt === null && fieldTimestamps.deletedAt,
  );
}

function isOperationPreserved(simulation, operation, savedRecords) {
  const { kind, recordId, fieldName, value, device } = operation;
  const record = parsePayload(simulation.zone.records.get(recordId)?.record);
  const sameRecordOperations = simulation.operations.filter((other) => other.recordId === recordId);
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
        laterOperations.some(({ seenInstructions }) => seenInstructions === value) ||
        conflicts.some(({ losingValue }) => containsValue(losingValue, value)) ||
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

function checkNoLostWrites(simulation) {
  const savedRecords = simulation.saves.map(({ saved }) => parsePayload(saved));
  for (const operation of simulation.operations) {
    const { kind, recordId, fieldName, device } = operation;
    assert.ok(
      isOperationPreserved(simulation, operation, savedRecords) || isReported(operation),
      `${kind} ${fieldName ?? ''} of ${recordId} by ${device.name} was lost without a notice`,
    );
  }
}

/** Lists the values that `value` was written over, directly or through other edits. */
function listAncestors(simulation, value) {
  const values = new Set([JSON.stringify(value)]);
  for (const descendant of values) {
    simulation.operations
      .filter((operation) => JSON.stringify(operation.value) === descendant)
      .forEach(({ seenValue }) => values.add(JSON.stringify(seenValue)));
  }
  return [...values].map((json) => JSON.parse(json));
}

/** The member saw this stop, or saw a concurrent stop and this one is shown as a conflict. */
function wasStopSeen(simulation, stoppedSchedule, runningSchedule) {
  const seenStops = listAncestors(simulation, runningSchedule).filter(isStopped);
  const isShownAsConflict = simulation.saves.some(({ saved }) =>
    isEqual(omitInstructions(parsePayload(saved).losingValue), stoppedSchedule),
  );
  return seenStops.some((stop) => isShownAsConflict || isEqual(stop, stoppedSchedule));
}

function checkSave(simulation, { canWrite, previous, saved }) {
  const [before, after] = [parsePayload(previous), parsePayload(saved)];
  assert.ok(canWrite, `the server saved a viewer's write to ${after.id}`);
  const wasStopped = before?.schedule && isStopped(before.schedule);
  if (wasStopped && after.schedule && !isStopped(after.schedule)) {
    assert.ok(
      wasStopSeen(simulation, before.schedule, after.schedule),
      `${after.id} was resumed by an edit that had not seen its stop`,
    );
  }
  if (after.isPurged && !after.purgedParentId) {
    const isExpired = saved.modifiedAt - previous.modifiedAt >= 30 * DAY_MS;
    assert.ok(before.deletedAt !== null && isExpired, `${after.id} was purged early`);
  }
}

/** A restoring device that holds the page, and keeps its access, uploads the page again. */
function checkRestoredDocuments(simulation) {
  const records = simulation.listCloudRecords();
  for (const page of records.filter(({ type, isPurged }) => type === 'documentPage' && isPurged)) {
    const document = records.find(({ id }) => id === page.purgedParentId);
    const couldNotUpload = simulation.operations
      .filter(({ kind, recordId }) => kind === 'restore' && recordId === document.id)
      .some(({ hasPageFile, device }) => !hasPageFile || device.wasRestricted);
    assert.ok(document.deletedAt !== null || couldNotUpload, `${document.id} lost its page`);
  }
}

function listAllRejectedChanges(simulation) {
  return simulation.devices.flatMap(({ binderStore }) =>
    binderStore ? listRejectedChanges(binderStore) : [],
  );
}

function checkRejectedRecordsAreAbsent(simulation) {
  for (const { record, action, reason } of listAllRejectedChanges(simulation)) {
    if (action !== 'create' || reason !== 'forbidden') continue;
    const cloudRecord = simulation.zone.records.get(record.id)?.record;
    assert.notEqual(cloudRecord?.payload, JSON.stringify(record), 'a saved record was rejected');
  }
}

function checkRejectedDocumentsRetainPages(simulation) {
  for (const { record, action, assetIds } of listAllRejectedChanges(simulation)) {
    if (record.type !== 'document' || action !== 'create') continue;
    assert.equal(assetIds.length, record.pageCount, `rejected document ${record.id} lost a page`);
  }
}

/** Asserts the invariants of the whole history of a seed. */
export function checkHistory(simulation) {
  assert.deepEqual(
    [...simulation.server.zones.values()],
    [simulation.zone],
    'another account has a zone',
  );
  simulation.saves.forEach((save) => checkSave(simulation, save));
  checkNoLostWrites(simulation);
  checkRestoredDocuments(simulation);
  checkRejectedRecordsAreAbsent(simulation);
  checkRejectedDocumentsRetainPages(simulation);
  for (const record of simulation.listCloudRecords()) {
    if (!simulation.extendedRecordIds.has(record.id)) continue;
    assert.equal(record.bloodType, 'O', 'a field from a newer app version was dropped');
  }
}
