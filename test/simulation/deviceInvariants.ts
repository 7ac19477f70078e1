import assert from 'node:assert/strict';

import { listDoseEvents } from '../../src/store/doseEvents';
import { listMedicationDoses } from '../../src/store/doses';
import { getQuantityOnHand } from '../../src/store/inventory';
import { listRejectedChanges } from '../../src/store/rejectedChanges';
import { modelDoses, modelQuantity } from './medicationModel';
import { DOSE_DATES, getPageBytes } from './operations';
import { OWNER_ACCOUNT_NAME } from './Simulation';

function checkConvergence(simulation, { binderStore, session, accountName }) {
  const rows = session.store.database.getAll('SELECT id, json FROM records');
  assert.deepEqual(
    new Map(rows.map(({ id, json }) => [id, json])),
    new Map([...simulation.zone.records].map(([id, { record }]) => [id, record.payload])),
    'records differ from the cloud',
  );
  const roles = { readOnly: 'viewer', readWrite: 'editor' };
  const expectedRole = roles[simulation.zone.findMember(accountName)?.permission] ?? 'owner';
  assert.equal(binderStore.access.role, expectedRole, 'role differs from the share');
}

function checkNothingPending(simulation, { binderStore, session }) {
  const { pendingChangeCount, problem, unreadableRecordCount } =
    session.sync.getStatus(binderStore);
  const invalidRecords = simulation.listCloudRecords().filter(({ substance }) => substance === 7);
  assert.deepEqual(
    { pendingChangeCount, problem, unreadableRecordCount },
    { pendingChangeCount: 0, problem: null, unreadableRecordCount: invalidRecords.length },
  );
}

function checkDoses(simulation, binderStore, medication) {
  const dayDoses = DOSE_DATES.flatMap((date) =>
    listMedicationDoses(binderStore, medication, date, simulation.clock.getNow()),
  ).filter(({ outcome }) => outcome !== null);
  const modeledDoses = modelDoses(simulation, medication.id);
  assert.deepEqual(
    dayDoses.map(({ outcome }) => outcome.id).sort(),
    modeledDoses.map(({ outcome }) => outcome.id).sort(),
    'dose outcomes differ from the model',
  );
  assert.deepEqual(
    dayDoses.flatMap((dose) => listDoseEvents(binderStore, dose).map(({ id }) => id)).sort(),
    modeledDoses.flatMap(({ events }) => events.map(({ id }) => id)).sort(),
    'a check-off is hidden',
  );
}

function checkQuantity(simulation, binderStore, medication) {
  assert.equal(
    getQuantityOnHand(binderStore, medication)?.quantityThousandths,
    modelQuantity(simulation, medication.id),
    'quantity differs from the model',
  );
}

function checkFiles(simulation, { binderStore, platform }) {
  const cloudAssetIds = [...simulation.zone.records]
    .filter(([, { assetBase64 }]) => assetBase64 !== null)
    .map(([id]) => id);
  const retainedAssetIds = listRejectedChanges(binderStore).flatMap(
    ({ assetIds = [] }) => assetIds,
  );
  const assetIds = [...cloudAssetIds, ...retainedAssetIds];
  assert.deepEqual(
    platform.files.contents,
    new Map(assetIds.map((id) => [binderStore.getAssetUri(id), getPageBytes(id)])),
    'files differ from the assets in the cloud and of rejected changes',
  );
}

function checkRemovedDevice({ session, platform }) {
  const rowCount = session.store.database.getAll('SELECT id FROM records').length;
  assert.deepEqual(
    [session.store.listBinders().length, rowCount, platform.files.contents.size],
    [0, 0, 0],
    'a removed member holds data',
  );
}

/** Asserts the invariants of one device after the faults have stopped. */
export function checkDevice(simulation, device) {
  const { accountName, binderStore, session } = device;
  assert.equal(session.store.accountName, accountName, 'another account is open');
  if (accountName !== OWNER_ACCOUNT_NAME && !simulation.zone.findMember(accountName)) {
    return checkRemovedDevice(device);
  }
  assert.ok(binderStore, 'the binder is missing');
  checkConvergence(simulation, device);
  checkNothingPending(simulation, device);
  checkFiles(simulation, device);
  for (const medication of binderStore.listRecords('medication')) {
    checkDoses(simulation, binderStore, medication);
    checkQuantity(simulation, binderStore, medication);
  }
}
