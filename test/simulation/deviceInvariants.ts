import assert from 'node:assert/strict';

import { listDoseEvents } from '../../src/store/doseEvents';
import { listMedicationDoses } from '../../src/store/doses';
import { getQuantityOnHand } from '../../src/store/inventory';
import { DOSE_DATES, getPageBytes } from './operations';
import { INITIAL_QUANTITY_THOUSANDTHS, OWNER_ACCOUNT_NAME } from './World';

function checkAgreement(world, { binderStore, session, accountName }) {
  const rows = session.store.database.getAll('SELECT id, json FROM records');
  assert.deepEqual(
    new Map(rows.map(({ id, json }) => [id, json])),
    new Map([...world.zone.records].map(([id, { record }]) => [id, record.payload])),
    'records differ from the cloud',
  );
  const roles = { readOnly: 'viewer', readWrite: 'editor' };
  const expectedRole = roles[world.zone.findMember(accountName)?.permission] ?? 'owner';
  assert.equal(binderStore.access.role, expectedRole, 'role differs from the share');
}

function checkNothingPending(world, { binderStore, session }) {
  const { pendingChangeCount, problem, unreadableRecordCount } =
    session.sync.getStatus(binderStore);
  const invalidRecords = world.listCloudRecords().filter(({ substance }) => substance === 7);
  assert.deepEqual(
    { pendingChangeCount, problem, unreadableRecordCount },
    { pendingChangeCount: 0, problem: null, unreadableRecordCount: invalidRecords.length },
  );
}

/** Models doses from the server's records alone: the live events of each dose, first saved first. */
function modelDoses(world, medicationId) {
  const events = world
    .listCloudRecords()
    .filter((record) => record.type === 'doseEvent' && record.medicationId === medicationId)
    .filter(({ deletedAt }) => deletedAt === null);
  const getCreationTime = ({ id }) => world.zone.records.get(id).record.createdAt;
  events.sort((first, second) => getCreationTime(first) - getCreationTime(second));
  return [...Map.groupBy(events, ({ doseDate, doseTime }) => doseDate + doseTime).values()].map(
    (doseEvents) => ({
      events: doseEvents,
      outcome: doseEvents.find(({ status }) => status === 'given') ?? doseEvents[0],
    }),
  );
}

function checkDoses(world, binderStore, medication) {
  const dayDoses = DOSE_DATES.flatMap((date) =>
    listMedicationDoses(binderStore, medication, date, world.clock.getNow()),
  ).filter(({ outcome }) => outcome !== null);
  const modeledDoses = modelDoses(world, medication.id);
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

function checkQuantity(world, binderStore, medication) {
  const sumQuantities = (records) =>
    records.reduce((sum, { quantityThousandths }) => sum + quantityThousandths, 0);
  const adjustments = world
    .listCloudRecords()
    .filter((record) => record.kind && record.medicationId === medication.id);
  const givenEvents = modelDoses(world, medication.id)
    .map(({ outcome }) => outcome)
    .filter(({ status }) => status === 'given');
  const refills = adjustments.filter(({ kind }) => kind === 'refill');
  const expectedQuantity =
    adjustments.length > refills.length
      ? INITIAL_QUANTITY_THOUSANDTHS + sumQuantities(refills) - sumQuantities(givenEvents)
      : undefined;
  const quantity = getQuantityOnHand(binderStore, medication)?.quantityThousandths;
  assert.equal(quantity, expectedQuantity, 'quantity differs from the model');
}

function checkFiles(world, { binderStore, platform }) {
  const pageIds = [...world.zone.records]
    .filter(([, { assetBase64 }]) => assetBase64 !== null)
    .map(([id]) => id);
  assert.deepEqual(
    platform.files.contents,
    new Map(pageIds.map((id) => [binderStore.getAssetUri(id), getPageBytes(id)])),
    'files differ from the assets in the cloud',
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

/** What must hold on one device after the faults have stopped. */
export function checkDevice(world, device) {
  const { accountName, binderStore, session } = device;
  assert.equal(session.store.accountName, accountName, 'another account is open');
  if (accountName !== OWNER_ACCOUNT_NAME && !world.zone.findMember(accountName)) {
    return checkRemovedDevice(device);
  }
  assert.ok(binderStore, 'the binder is missing');
  checkAgreement(world, device);
  checkNothingPending(world, device);
  checkFiles(world, device);
  for (const medication of binderStore.listRecords('medication')) {
    checkDoses(world, binderStore, medication);
    checkQuantity(world, binderStore, medication);
  }
}
