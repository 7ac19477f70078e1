import {
  createBackupBytes,
  createSourceFixture,
  EMPTY_STORAGE,
  measureStorage,
  PAGE_BYTES,
  restoreBytes,
} from '../../../test/support/backupFixtures';
import { addDocument } from '../../../test/support/documentFixtures';
import { receiveRecord } from '../../../test/support/doseFixtures';
import { updateRecord } from '../../../test/support/recordFixtures';
import { addMemberDevice, createCloudServer } from '../../../test/support/sharedBinderFixtures';
import {
  addBinder,
  createBinderFixture,
  createStoreFixture,
} from '../../../test/support/storeFixtures';
import { createSignedInDevice } from '../../../test/support/testDevice';
import { Store } from '../../store/Store';

async function copyBinder({ binderStore }, options = {}) {
  return restoreBytes(await createBackupBytes(binderStore), options);
}

function describeMembers(binderStore) {
  return binderStore
    .listRecords('member')
    .map(({ displayName, role, status }) => `${displayName} ${role} ${status}`)
    .sort();
}

test('makes the chosen member the owner and removes the others', async () => {
  const source = createSourceFixture();

  const { binderStore } = await copyBinder(source, { restorer: { memberId: source.david.id } });

  expect(binderStore.access).toMatchObject({ role: 'owner', memberId: source.david.id });
  expect(binderStore.binder.ownerMemberId).toBe(source.david.id);
  expect(describeMembers(binderStore)).toEqual(['Anna editor removed', 'David owner active']);
});

test('adds a restorer who was not in the circle', async () => {
  const { binderStore } = await copyBinder(createSourceFixture());

  expect(describeMembers(binderStore)).toEqual([
    'Anna editor removed',
    'David editor removed',
    'Nora owner active',
  ]);
});

test('clears the participants and the entitlement of the old owner', async () => {
  const source = createSourceFixture();
  const entitlement = { tier: 'family', expiresAt: Date.UTC(2030, 0, 1) };
  updateRecord(source.binderStore, 'binder', 'binder', { entitlement });

  const { binderStore } = await copyBinder(source);

  expect(binderStore.binder.entitlement).toBeNull();
  expect(binderStore.findRecord('member', source.david.id)).toMatchObject({
    participantId: null,
    userRecordName: null,
  });
});

test('marks the name of a binder that would have the name of an existing one', async () => {
  const source = createSourceFixture();

  const { binderStore } = await copyBinder(source, { store: source.store });

  expect(binderStore.binder.name).toBe('Mom (restored)');
});

test('keeps an archived binder archived', async () => {
  const source = createSourceFixture();
  updateRecord(source.binderStore, 'binder', 'binder', { archivedAt: 1 });

  expect((await copyBinder(source)).binderStore.isArchived).toBe(true);
});

test.each([
  ['a deleted record', { deletedAt: 5 }],
  ['a purged record', { deletedAt: 5, isPurged: true }],
  ['an unknown type', { type: 'vitalSign' }],
  ['an unknown field', { mood: 'calm' }],
  ['invalid fields', { text: 7 }],
  ['a malformed record', { createdAt: 'never' }],
])('keeps %s unchanged', async (_description, fields) => {
  const source = createSourceFixture();
  receiveRecord(source.binderStore, { ...source.note, ...fields }, 1);
  const { json, validity } = source.binderStore.table.findRow(source.note.id);

  const { binderStore } = await copyBinder(source);

  expect(binderStore.table.findRow(source.note.id)).toMatchObject({ json, validity });
});

test('keeps every document on the free tier', async () => {
  const source = createBinderFixture();
  for (let index = 0; index < 7; index += 1) addDocument(source.binderStore);

  const { binderStore } = await copyBinder(source, createStoreFixture({ tier: 'free' }));

  expect(binderStore.listRecords('document')).toHaveLength(7);
});

test('counts as a binder for the free limit', async () => {
  const { store } = createBinderFixture({ tier: 'free' });

  expect((await copyBinder(createSourceFixture(), { store })).failure).toBe('limitReached');
});

test('checks the limit again when a binder arrives during the restore', async () => {
  const { store } = createStoreFixture({ tier: 'free' });
  const onProgress = jest.fn().mockImplementationOnce(() => addBinder(store));

  const { failure } = await copyBinder(createSourceFixture(), { store, onProgress });

  expect(failure).toBe('limitReached');
});

test('lists no binder until the restore is complete', async () => {
  const { store } = createStoreFixture();
  const binderCounts = [];
  const onProgress = () => binderCounts.push(store.listBinders().length);

  await copyBinder(createSourceFixture(), { store, onProgress });

  expect([...binderCounts, store.listBinders().length]).toEqual([0, 0, 1]);
});

test('completes although another binder is removed meanwhile', async () => {
  const source = createSourceFixture();
  const { store, binderStore: otherBinder } = createBinderFixture();
  const onProgress = jest.fn().mockImplementationOnce(() => store.removeBinder(otherBinder));

  const { binderStore } = await copyBinder(source, { store, onProgress });

  expect(binderStore.findRecord('logEntry', source.note.id)).toEqual(source.note);
});

test('leaves nothing after a cancellation', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction === 1 && controller.abort();

  const result = await copyBinder(createSourceFixture(), { signal: controller.signal, onProgress });

  expect(result.failure).toBe('canceled');
  expect(measureStorage(result.store)).toEqual(EMPTY_STORAGE);
});

test('leaves nothing when the disk fills', async () => {
  const { store, files } = createStoreFixture();
  const onProgress = () => (files.isDiskFull = true);

  const { failure } = await copyBinder(createSourceFixture(), { store, onProgress });

  expect(failure).toBe('diskFull');
  expect(measureStorage(store)).toEqual(EMPTY_STORAGE);
});

test('leaves nothing after the launch that follows a terminated restore', async () => {
  const platform = createStoreFixture();
  await new Promise((reportTermination) => {
    platform.files.writeBytes = (uri, bytes) => {
      platform.files.contents.clear();
      platform.files.setBytes(uri, bytes);
      return new Promise(() => reportTermination());
    };
    void copyBinder(createSourceFixture(), { store: platform.store });
  });
  const store = new Store({ ...platform.store, platform });

  await store.deleteRemovedBinders();

  expect(measureStorage(store)).toEqual(EMPTY_STORAGE);
});

test('uploads the restored binder, with its pages, for a newly invited member', async () => {
  const source = createSourceFixture();
  const cloudServer = createCloudServer();
  const device = await createSignedInDevice({ accountName: '_nora', tier: 'free', cloudServer });
  const { binderStore } = await copyBinder(source, { store: device.store });
  await device.sync.syncNow();

  const member = await addMemberDevice({ cloudServer, ownerDevice: { ...device, binderStore } });

  expect(member.binderStore.findRecord('logEntry', source.note.id)).toEqual(source.note);
  const pageUri = member.binderStore.findAssetUri('documentPage', source.page.id);
  expect([...member.platform.files.getBytes(pageUri)]).toEqual([...PAGE_BYTES]);
});
