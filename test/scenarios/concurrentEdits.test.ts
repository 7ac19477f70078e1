import { DAY_MS } from '../../src/domain/time';
import { readPacketContent } from '../../src/print/packetContent';
import { listOpenConflicts, resolveFieldConflict } from '../../src/store/conflicts';
import { getTimeArguments, updateProfile } from '../support/printoutFixtures';
import { addRecord } from '../support/recordFixtures';
import {
  createSharedBinderFixture,
  getCloudZone,
  getSyncStatus,
  syncBothDevices,
  syncDevices,
} from '../support/sharedBinderFixtures';

function readPacket({ binderStore }) {
  return readPacketContent(binderStore, ...getTimeArguments(binderStore));
}

describe('the packet', () => {
  async function createCodeStatusFixture() {
    const fixture = await createSharedBinderFixture();
    const setCodeStatus = ({ binderStore }, kind, note) =>
      updateProfile(binderStore, { codeStatus: { kind, note, orderLocation: '' } });
    fixture.memberDevice.platform.clock.advanceBy(DAY_MS);
    setCodeStatus(fixture.memberDevice, 'full', 'From David');
    setCodeStatus(fixture.ownerDevice, 'dnr', 'From Anna');
    await syncBothDevices(fixture);
    return fixture;
  }

  test('prints both code statuses when one clock is a day fast', async () => {
    const { ownerDevice } = await createCodeStatusFixture();

    expect(readPacket(ownerDevice).codeStatus).toMatchObject({
      details: ['From David'],
      conflicts: [expect.stringContaining('From Anna')],
    });
  });

  test('prints the code status that an editor chooses, even on the slower clock', async () => {
    const fixture = await createCodeStatusFixture();
    const { binderStore } = fixture.ownerDevice;

    resolveFieldConflict(binderStore, listOpenConflicts(binderStore)[0].id, 'losing');
    await syncBothDevices(fixture);

    expect(readPacket(fixture.memberDevice).codeStatus).toMatchObject({
      details: ['From Anna'],
      conflicts: [],
    });
  });

  test('prints the allergies that two members added offline', async () => {
    const fixture = await createSharedBinderFixture();
    addRecord(fixture.ownerDevice.binderStore, 'allergy', { substance: 'Latex' });
    addRecord(fixture.memberDevice.binderStore, 'allergy', { substance: 'Sulfa' });

    await syncBothDevices(fixture);

    const allergyText = JSON.stringify(readPacket(fixture.ownerDevice).allergies);
    expect(allergyText).toContain('Latex');
    expect(allergyText).toContain('Sulfa');
  });
});

describe('the owner’s full iCloud', () => {
  async function createFullStorageFixture() {
    const fixture = await createSharedBinderFixture();
    fixture.cloudServer.fullAccountNames.add('_anna');
    addRecord(fixture.memberDevice.binderStore, 'logEntry');
    await fixture.memberDevice.sync.syncNow();
    return fixture;
  }

  test('is reported with the owner’s name', async () => {
    const { memberDevice } = await createFullStorageFixture();

    expect(getSyncStatus(memberDevice).problem).toEqual({
      kind: 'quotaExceeded',
      ownerDisplayName: 'Anna',
    });
  });

  test('keeps the pending change', async () => {
    const fixture = await createFullStorageFixture();
    fixture.cloudServer.fullAccountNames.clear();

    await syncBothDevices(fixture);

    expect(fixture.ownerDevice.binderStore.countRecords('logEntry')).toBe(1);
  });
});

test('a new record reaches the cloud with one that conflicts in the same batch', async () => {
  const fixture = await createSharedBinderFixture();
  const { cloudServer, ownerDevice, memberDevice } = fixture;
  updateProfile(ownerDevice.binderStore, { language: 'Polish' });
  updateProfile(memberDevice.binderStore, { mobility: 'Uses a walker.' });
  const { id } = addRecord(memberDevice.binderStore, 'logEntry');

  await syncDevices([ownerDevice, memberDevice]);

  const { records } = getCloudZone(cloudServer, ownerDevice);
  expect(records.has(id)).toBe(true);
  expect(records.get('profile').record.payload).toMatch(/Polish.*Uses a walker/);
});
