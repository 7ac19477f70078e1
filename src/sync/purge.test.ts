import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import {
  addDocumentWithPage,
  addSharedRecord,
  createSharedBinderFixture,
  getCloudZone,
  syncBothDevices,
  syncDevices,
} from '../../test/support/sharedBinderFixtures';
import { DAY_MS } from '../domain/time';
import { listRejectedChanges } from '../store/rejectedChanges';

function deleteRecord({ binderStore }, { type, id }) {
  binderStore.write((writer) => writer.deleteRecord(type, id));
}

function restoreRecord({ binderStore }, { type, id }) {
  binderStore.write((writer) => writer.restoreRecord(type, id));
}

function advanceDays({ cloudServer, ownerDevice, memberDevice }, dayCount) {
  const clocks = [cloudServer.clock, ownerDevice.platform.clock, memberDevice.platform.clock];
  clocks.forEach((clock) => clock.advanceBy(dayCount * DAY_MS));
}

function readCloudRecord({ cloudServer, ownerDevice }, { id }) {
  const { record, assetBase64 } = getCloudZone(cloudServer, ownerDevice).records.get(id);
  return { ...JSON.parse(record.payload), assetBase64 };
}

async function createDeletedDocumentFixture() {
  const fixture = await createSharedBinderFixture();
  const { document, page } = addDocumentWithPage(fixture.ownerDevice.binderStore);
  deleteRecord(fixture.ownerDevice, document);
  await syncBothDevices(fixture);
  return { ...fixture, document, page };
}

test('empties a record that was deleted more than 30 days ago', async () => {
  const fixture = await createDeletedDocumentFixture();
  advanceDays(fixture, 31);

  await fixture.ownerDevice.sync.syncNow();

  expect(readCloudRecord(fixture, fixture.document).isPurged).toBe(true);
  expect(readCloudRecord(fixture, fixture.document)).not.toHaveProperty('title');
});

test('deletes the pages’ assets and every device’s files', async () => {
  const fixture = await createDeletedDocumentFixture();
  advanceDays(fixture, 31);

  await syncBothDevices(fixture);

  expect(readCloudRecord(fixture, fixture.page).assetBase64).toBeNull();
  expect(fixture.ownerDevice.platform.files.contents.size).toBe(0);
  expect(fixture.memberDevice.platform.files.contents.size).toBe(0);
});

test('counts the days by the server’s clock', async () => {
  const fixture = await createDeletedDocumentFixture();
  advanceDays(fixture, 29);
  fixture.ownerDevice.platform.clock.advanceBy(365 * DAY_MS);

  await fixture.ownerDevice.sync.syncNow();

  expect(readCloudRecord(fixture, fixture.document).title).toBe('Living will');
});

test('runs only on the owner’s device', async () => {
  const fixture = await createDeletedDocumentFixture();
  advanceDays(fixture, 31);

  await fixture.memberDevice.sync.syncNow();

  expect(readCloudRecord(fixture, fixture.document).title).toBe('Living will');
});

test.each([
  ['appointment', 'question', (id) => ({ appointmentId: id })],
  ['medication', 'doseEvent', (id) => ({ medicationId: id })],
  ['medication', 'inventoryAdjustment', (id) => ({ medicationId: id })],
  [
    'allergy',
    'fieldConflict',
    (id) => ({
      targetType: 'allergy',
      targetId: id,
      fieldName: 'reaction',
      losingValue: 'rash',
      losingMemberId: 'david',
      losingUpdatedAt: 1,
    }),
  ],
])('empties a purged %s’s %s', async (parentType, childType, getChildFields) => {
  const fixture = await createSharedBinderFixture();
  const parent = addRecord(fixture.ownerDevice.binderStore, parentType);
  deleteRecord(fixture.ownerDevice, parent);
  const child = await addSharedRecord(fixture, childType, getChildFields(parent.id));
  advanceDays(fixture, 31);

  await fixture.ownerDevice.sync.syncNow();

  expect(readCloudRecord(fixture, child).isPurged).toBe(true);
});

test('keeps an undone dose of a live medication', async () => {
  const fixture = await createSharedBinderFixture();
  const medicationId = addRecord(fixture.ownerDevice.binderStore, 'medication').id;
  const event = addRecord(fixture.ownerDevice.binderStore, 'doseEvent', { medicationId });
  deleteRecord(fixture.ownerDevice, event);
  await syncBothDevices(fixture);
  advanceDays(fixture, 31);

  await fixture.ownerDevice.sync.syncNow();

  expect(readCloudRecord(fixture, event).status).toBe('given');
});

test('keeps a record that is restored between the pull and the purge', async () => {
  const fixture = await createDeletedDocumentFixture();
  const { ownerDevice, memberDevice, document, page } = fixture;
  advanceDays(fixture, 31);
  restoreRecord(memberDevice, document);
  ownerDevice.platform.cloud.interceptRequest = async (method, send) => {
    if (method === 'saveRecords') await memberDevice.sync.syncNow();
    return send();
  };

  await ownerDevice.sync.syncNow();

  expect(readCloudRecord(fixture, document).deletedAt).toBeNull();
  expect(readCloudRecord(fixture, page).assetBase64).toBe('AQID');
});

test('uploads a document and its page that were restored offline before the purge', async () => {
  const fixture = await createDeletedDocumentFixture();
  const { ownerDevice, memberDevice, document, page } = fixture;
  restoreRecord(memberDevice, document);
  advanceDays(fixture, 31);

  await syncBothDevices(fixture);

  const uri = ownerDevice.binderStore.findAssetUri('documentPage', page.id);
  expect(ownerDevice.binderStore.findRecord('document', document.id).title).toBe('Living will');
  expect([...ownerDevice.platform.files.getBytes(uri)]).toEqual([1, 2, 3]);
  expect(memberDevice.sync.getStatus(memberDevice.binderStore).pendingChangeCount).toBe(0);
});

test('lists an offline edit of a purged record as rejected', async () => {
  const fixture = await createSharedBinderFixture();
  const { ownerDevice, memberDevice } = fixture;
  const allergy = await addSharedRecord(fixture, 'allergy');
  updateRecord(memberDevice.binderStore, 'allergy', allergy.id, { reaction: 'rash' });
  deleteRecord(ownerDevice, allergy);
  await ownerDevice.sync.syncNow();
  advanceDays(fixture, 31);

  await syncDevices([ownerDevice, memberDevice]);

  expect(listRejectedChanges(memberDevice.binderStore)).toMatchObject([
    { reason: 'purged', record: { reaction: 'rash' } },
  ]);
});

test('lists an offline undo of a purged medication’s dose as rejected', async () => {
  const fixture = await createSharedBinderFixture();
  const { ownerDevice, memberDevice } = fixture;
  const medication = addRecord(ownerDevice.binderStore, 'medication');
  const event = await addSharedRecord(fixture, 'doseEvent', { medicationId: medication.id });
  deleteRecord(memberDevice, event);
  deleteRecord(ownerDevice, medication);
  await ownerDevice.sync.syncNow();
  advanceDays(fixture, 31);

  await syncDevices([ownerDevice, memberDevice]);

  expect(listRejectedChanges(memberDevice.binderStore)).toMatchObject([
    { reason: 'purged', action: 'delete', record: { id: event.id } },
  ]);
});

test('keeps a page purged when the restoring device does not hold its file', async () => {
  const fixture = await createSharedBinderFixture();
  const { ownerDevice, memberDevice } = fixture;
  const { document, page } = addDocumentWithPage(ownerDevice.binderStore);
  deleteRecord(ownerDevice, document);
  memberDevice.platform.cloud.failNextRequest('downloadAsset', { code: 'assetNotAvailable' });
  await syncBothDevices(fixture);
  restoreRecord(memberDevice, document);
  advanceDays(fixture, 31);

  await syncDevices([ownerDevice, memberDevice]);

  expect(readCloudRecord(fixture, document).deletedAt).toBeNull();
  expect(readCloudRecord(fixture, page).isPurged).toBe(true);
});
