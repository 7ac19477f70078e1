import { updateRecord } from '../../test/support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncDevices,
} from '../../test/support/sharedBinderFixtures';
import { listOpenConflicts } from '../store/conflicts';

async function createSharedNoteFixture() {
  const fixture = await createSharedBinderFixture();
  return { ...fixture, note: await addSharedRecord(fixture, 'logEntry') };
}

test('stores no archive for a synced note', async () => {
  const { memberDevice, note } = await createSharedNoteFixture();

  expect(memberDevice.binderStore.table.findRow(note.id).systemFields).toBeNull();
});

test.each([true, false])(
  'sends an edit of a note without an archive when attachesServerRecord is %s',
  async (attachesServerRecord) => {
    const { cloudServer, ownerDevice, memberDevice, note } = await createSharedNoteFixture();
    cloudServer.behavior.attachesServerRecord = attachesServerRecord;
    updateRecord(memberDevice.binderStore, 'logEntry', note.id, { text: 'Edited' });

    await syncDevices([memberDevice, ownerDevice]);

    expect(ownerDevice.binderStore.findRecord('logEntry', note.id).text).toBe('Edited');
    expect(listOpenConflicts(ownerDevice.binderStore)).toEqual([]);
  },
);
