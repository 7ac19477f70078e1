import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  getCloudZone,
  getSyncStatus,
  saveCloudPayload,
  syncBothDevices,
  syncDevices,
} from '../../test/support/sharedBinderFixtures';
import { listOpenConflicts, resolveFieldConflict } from '../store/conflicts';

async function createAllergyFixture() {
  const fixture = await createSharedBinderFixture();
  const allergy = await addSharedRecord(fixture, 'allergy');
  return {
    ...fixture,
    allergy,
    editAllergy: ({ binderStore }, fields) =>
      updateRecord(binderStore, 'allergy', allergy.id, fields),
    deleteAllergy: ({ binderStore }) =>
      binderStore.write((writer) => writer.deleteRecord('allergy', allergy.id)),
    findAllergy: ({ binderStore }) => binderStore.findRecord('allergy', allergy.id),
  };
}

async function createConflictFixture() {
  const fixture = await createAllergyFixture();
  fixture.editAllergy(fixture.ownerDevice, { reaction: 'rash' });
  fixture.memberDevice.platform.clock.advanceBy(1000);
  fixture.editAllergy(fixture.memberDevice, { reaction: 'swelling' });
  return fixture;
}

describe('concurrent edits', () => {
  test('keeps edits to different fields', async () => {
    const fixture = await createAllergyFixture();
    fixture.editAllergy(fixture.ownerDevice, { reaction: 'rash' });
    fixture.editAllergy(fixture.memberDevice, { substance: 'Sulfa' });

    await syncBothDevices(fixture);

    expect(fixture.findAllergy(fixture.ownerDevice)).toMatchObject({
      reaction: 'rash',
      substance: 'Sulfa',
    });
  });

  test('keeps the later value of one field and lists the other as a conflict', async () => {
    const fixture = await createConflictFixture();

    await syncBothDevices(fixture);

    expect(listOpenConflicts(fixture.ownerDevice.binderStore)).toMatchObject([
      {
        current: { value: 'swelling', memberId: fixture.memberDevice.memberId },
        losing: { value: 'rash', memberId: fixture.ownerDevice.memberId },
      },
    ]);
  });

  test('stores one conflict when its upload is retried', async () => {
    const fixture = await createConflictFixture();
    const { ownerDevice, memberDevice } = fixture;
    await ownerDevice.sync.syncNow();
    const { cloud } = memberDevice.platform;
    cloud.interceptRequest = async (method, send) => {
      const result = await send();
      const isSaved = method === 'saveRecords' && result.value[0].result.kind === 'success';
      return isSaved ? { kind: 'failure', error: { code: 'serverResponseLost' } } : result;
    };

    await syncDevices([memberDevice, memberDevice, memberDevice, ownerDevice]);

    expect(listOpenConflicts(ownerDevice.binderStore)).toHaveLength(1);
  });

  test('applies the settled value on every device and closes the conflict', async () => {
    const fixture = await createConflictFixture();
    await syncBothDevices(fixture);
    const [conflict] = listOpenConflicts(fixture.ownerDevice.binderStore);

    resolveFieldConflict(fixture.ownerDevice.binderStore, conflict.id, 'losing');
    await syncBothDevices(fixture);

    expect(fixture.findAllergy(fixture.memberDevice).reaction).toBe('rash');
    expect(listOpenConflicts(fixture.memberDevice.binderStore)).toEqual([]);
  });

  test.each([
    ['equal values', { language: 'Polish' }, { language: 'Polish' }],
    ['a conflict-free field', { reviewedAt: 1 }, { reviewedAt: 2 }],
  ])('raises no conflict for %s', async (_description, ownerFields, memberFields) => {
    const fixture = await createSharedBinderFixture();
    updateRecord(fixture.ownerDevice.binderStore, 'profile', 'profile', ownerFields);
    updateRecord(fixture.memberDevice.binderStore, 'profile', 'profile', memberFields);

    await syncBothDevices(fixture);

    expect(listOpenConflicts(fixture.ownerDevice.binderStore)).toEqual([]);
  });

  test('raises no conflict between a device and its own unacknowledged save', async () => {
    const { memberDevice, editAllergy } = await createAllergyFixture();
    const error = { code: 'serverResponseLost' };
    memberDevice.platform.cloud.failNextRequest('saveRecords', error, { isCommitted: true });
    editAllergy(memberDevice, { reaction: 'rash' });
    await memberDevice.sync.syncNow();

    editAllergy(memberDevice, { reaction: 'swelling' });
    await memberDevice.sync.syncNow();

    expect(listOpenConflicts(memberDevice.binderStore)).toEqual([]);
  });

  test('sends an edit that was made while the previous save was in flight', async () => {
    const { ownerDevice, memberDevice, editAllergy, findAllergy } = await createAllergyFixture();
    editAllergy(memberDevice, { reaction: 'rash' });
    memberDevice.platform.cloud.interceptRequest = (_method, send) => {
      editAllergy(memberDevice, { reaction: 'swelling' });
      return send();
    };

    await syncDevices([memberDevice, ownerDevice]);

    expect(findAllergy(ownerDevice).reaction).toBe('swelling');
  });

  test.each(['ownerDevice', 'memberDevice'])(
    'keeps an edited record that %s deleted, and lists the deletion',
    async (deletingName) => {
      const fixture = await createAllergyFixture();
      const editingName = deletingName === 'ownerDevice' ? 'memberDevice' : 'ownerDevice';
      fixture.deleteAllergy(fixture[deletingName]);
      fixture.editAllergy(fixture[editingName], { reaction: 'rash' });

      await syncBothDevices(fixture);

      expect(listOpenConflicts(fixture.ownerDevice.binderStore)).toMatchObject([
        { fieldName: 'deletedAt', target: { reaction: 'rash', deletedAt: null } },
      ]);
    },
  );
});

describe('records that this version cannot read', () => {
  test('writes back a field from a newer version', async () => {
    const { cloudServer, ownerDevice, allergy, editAllergy } = await createAllergyFixture();
    editAllergy(ownerDevice, { reaction: 'rash' });
    saveCloudPayload(
      cloudServer,
      ownerDevice,
      allergy.id,
      JSON.stringify({ ...allergy, severity: 3 }),
    );

    await ownerDevice.sync.syncNow();

    const { payload } = getCloudZone(cloudServer, ownerDevice).records.get(allergy.id).record;
    expect(JSON.parse(payload)).toMatchObject({ reaction: 'rash', severity: 3 });
  });

  test('counts a malformed record and syncs the others', async () => {
    const fixture = await createSharedBinderFixture();
    saveCloudPayload(fixture.cloudServer, fixture.ownerDevice, 'damaged', '{"id":');
    addRecord(fixture.ownerDevice.binderStore, 'allergy');

    await syncBothDevices(fixture);

    expect(getSyncStatus(fixture.memberDevice).unreadableRecordCount).toBe(1);
    expect(fixture.memberDevice.binderStore.listRecords('allergy')).toHaveLength(1);
  });
});

describe('changedAt', () => {
  test('stays the same through an acknowledgement and an echo', async () => {
    const { ownerDevice, allergy, editAllergy } = await createAllergyFixture();
    const { clock } = ownerDevice.platform;
    const editedAt = clock.getNow();
    editAllergy(ownerDevice, { reaction: 'rash' });
    clock.advanceBy(1000);

    await ownerDevice.sync.syncNow();

    expect(ownerDevice.binderStore.table.findRow(allergy.id).changedAt).toBe(editedAt);
  });

  test('becomes the time at which another member’s edit arrives', async () => {
    const fixture = await createAllergyFixture();
    const { binderStore, platform } = fixture.memberDevice;
    fixture.editAllergy(fixture.ownerDevice, { reaction: 'rash' });
    platform.clock.advanceBy(1000);

    await syncBothDevices(fixture);

    expect(binderStore.table.findRow(fixture.allergy.id).changedAt).toBe(platform.clock.getNow());
  });
});
