import { listCacheFiles } from '../../test/support/printoutFixtures';
import { addRecord } from '../../test/support/recordFixtures';
import {
  addSharedRecord,
  createSharedBinderFixture,
  waitForSync,
} from '../../test/support/sharedBinderFixtures';
import { parseInstant } from '../../test/support/storeFixtures';
import { PrintoutController } from './PrintoutController';
import { createPacketPrintout } from './printoutPacket';
import { updateReminderSettings } from './reminderSettings';

/** David's app is running with dose reminders on, five minutes before the 08:00 dose. */
async function createRunningMemberFixture() {
  const fixture = await createSharedBinderFixture({ now: '2027-01-12 07:55' });
  const medication = await addSharedRecord(fixture, 'medication');
  const { binderStore, platform, services } = fixture.memberDevice;
  platform.notifications.permission = 'granted';
  updateReminderSettings(binderStore, { hasDoseReminders: true });
  services.start();
  await waitForSync();
  return { ...fixture, medication };
}

function listReminderTimes({ platform }) {
  return [...platform.notifications.scheduledRequests.values()].map(({ firesAt }) => firesAt);
}

async function removeMember({ ownerDevice, memberDevice }) {
  await ownerDevice.sync.members.removeMember(ownerDevice.binderStore, memberDevice.memberId);
  await waitForSync();
}

test('cancels the reminder of a dose when another member’s check-off arrives', async () => {
  const { ownerDevice, memberDevice, medication } = await createRunningMemberFixture();
  expect(Math.min(...listReminderTimes(memberDevice))).toBe(parseInstant('2027-01-12 08:00'));

  addRecord(ownerDevice.binderStore, 'doseEvent', { medicationId: medication.id });
  await ownerDevice.sync.syncNow();
  await waitForSync();

  expect(Math.min(...listReminderTimes(memberDevice))).toBe(parseInstant('2027-01-13 08:00'));
});

describe('removal from a binder', () => {
  test('cancels its reminders', async () => {
    const fixture = await createRunningMemberFixture();
    expect(listReminderTimes(fixture.memberDevice)).not.toEqual([]);

    await removeMember(fixture);

    expect(listReminderTimes(fixture.memberDevice)).toEqual([]);
  });

  test('deletes its PDFs', async () => {
    const fixture = await createRunningMemberFixture();
    const { binderStore, platform, services } = fixture.memberDevice;
    const printout = createPacketPrintout(binderStore, services.device);
    new PrintoutController(platform, binderStore, printout).start();
    await waitForSync();
    expect(listCacheFiles(platform)).toHaveLength(1);

    await removeMember(fixture);

    expect(listCacheFiles(platform)).toEqual([]);
  });
});
