import { deleteRecord } from '../../test/support/recordFixtures';
import { createSharedBinderFixture } from '../../test/support/sharedBinderFixtures';
import { HOUR_MS } from '../domain/time';
import { setBinderPhoto } from '../services/binderPhoto';
import { deleteUncommittedAssets } from '../store/assetWrite';
import { listDocumentPages } from '../store/documents';
import { createDocument } from '../store/documentWrites';
import { listRejectedChanges } from '../store/rejectedChanges';
import { dismissRejectedChanges } from './dismissRejectedChanges';
import { recordRejection } from './recordRejection';

/** Each image is one byte, which identifies it. */
function createImageFile({ platform }, byte) {
  return platform.files.createTemporaryFile(new Uint8Array([byte]), 'jpg');
}

function scanDocument(device) {
  const pages = [1, 2].map((byte) => ({
    id: device.store.generateId(),
    uri: createImageFile(device, byte),
    widthPx: 1700,
    heightPx: 2200,
  }));
  const fields = { title: 'Discharge notes', category: 'other', isInPacket: false };
  return createDocument(device.binderStore, fields, pages);
}

function takePhoto(device) {
  const file = { uri: createImageFile(device, 7), name: 'photo.jpg', byteCount: 1 };
  return setBinderPhoto(device.platform, device.binderStore, file);
}

/** Runs `editBinder` on the member's device, then demotes the member and syncs that device. */
async function rejectEdit(editBinder) {
  const { ownerDevice, memberDevice } = await createSharedBinderFixture();
  await editBinder(memberDevice);
  const { members } = ownerDevice.sync;
  await members.changeRole(ownerDevice.binderStore, memberDevice.memberId, 'viewer');
  await memberDevice.sync.syncNow();
  return { ...memberDevice, ownerDevice };
}

function listRetainedBytes({ binderStore, platform }) {
  return listRejectedChanges(binderStore).map(({ assetIds = [] }) =>
    assetIds.flatMap((id) => [...platform.files.getBytes(binderStore.getAssetUri(id))]),
  );
}

describe.each([
  ['document', scanDocument, [1, 2]],
  ['photo', takePhoto, [7]],
])('the images of a rejected %s', (_, editBinder, expectedBytes) => {
  test('are retained with one listed change', async () => {
    const device = await rejectEdit(editBinder);

    expect(listRetainedBytes(device)).toEqual([expectedBytes]);
  });

  test('survive the cleanup at launch', async () => {
    const device = await rejectEdit(editBinder);

    await deleteUncommittedAssets(device.binderStore);

    expect(listRetainedBytes(device)).toEqual([expectedBytes]);
  });

  test('are deleted on dismissal', async () => {
    const { binderStore, platform } = await rejectEdit(editBinder);

    await dismissRejectedChanges(binderStore, [listRejectedChanges(binderStore)[0].id]);

    expect(platform.files.contents.size).toBe(0);
  });

  test('are deleted when the member is removed', async () => {
    const { ownerDevice, memberId, platform, sync } = await rejectEdit(editBinder);
    await ownerDevice.sync.members.removeMember(ownerDevice.binderStore, memberId);
    platform.clock.advanceBy(HOUR_MS);

    await sync.syncNow();

    expect(platform.files.contents.size).toBe(0);
  });

  test('are deleted when the owner deletes the binder', async () => {
    const { ownerDevice, platform, sync } = await rejectEdit(editBinder);
    await ownerDevice.sync.members.deleteBinder(ownerDevice.binderStore);
    platform.clock.advanceBy(HOUR_MS);

    await sync.syncNow();

    expect(platform.files.contents.size).toBe(0);
  });
});

describe('a document whose upload ended after its first page', () => {
  async function uploadFirstPage(device) {
    await scanDocument(device);
    const { cloud } = device.platform;
    const saveRecords = cloud.saveRecords.bind(cloud);
    const failure = { kind: 'failure', error: { code: 'networkFailure' } };
    const save = jest
      .spyOn(cloud, 'saveRecords')
      .mockImplementationOnce(saveRecords)
      .mockImplementationOnce(saveRecords)
      .mockResolvedValue(failure);
    await device.sync.syncNow();
    save.mockRestore();
  }

  test('is listed with all of its pages', async () => {
    const device = await rejectEdit(uploadFirstPage);

    expect(listRetainedBytes(device)).toEqual([[1, 2]]);
  });

  test('keeps the uploaded page after dismissal', async () => {
    const { binderStore, platform } = await rejectEdit(uploadFirstPage);

    await dismissRejectedChanges(binderStore, [listRejectedChanges(binderStore)[0].id]);

    expect([...platform.files.contents.values()]).toEqual([new Uint8Array([1])]);
  });
});

test('deletes the images of a rejected document that its author had deleted', async () => {
  const { platform } = await rejectEdit(async (device) => {
    await scanDocument(device);
    const [{ id }] = device.binderStore.listRecords('document');
    deleteRecord(device.binderStore, 'document', id);
  });

  expect(platform.files.contents.size).toBe(0);
});

test('a document whose pages are rejected first is listed once, with its pages', async () => {
  const { ownerDevice, memberDevice } = await createSharedBinderFixture();
  const { binderStore, memberId, sync } = memberDevice;
  await scanDocument(memberDevice);
  const [{ id }] = binderStore.listRecords('document');
  await ownerDevice.sync.members.changeRole(ownerDevice.binderStore, memberId, 'viewer');
  for (const page of listDocumentPages(binderStore, id)) {
    const row = binderStore.table.findRow(page.id);
    recordRejection(binderStore, row, null, 'forbidden');
    binderStore.table.deleteRow(row);
  }

  await sync.syncNow();

  expect(listRetainedBytes(memberDevice)).toEqual([[1, 2]]);
});
