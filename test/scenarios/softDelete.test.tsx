import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/time';
import { addRecord, deleteRecord, updateRecord } from '../support/recordFixtures';
import { pressButton, renderMoreEntry } from '../support/renderApp';
import {
  addSharedRecord,
  createSharedBinderFixture,
  syncDevices,
} from '../support/sharedBinderFixtures';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function createDeviceWithDeletedRecord(type) {
  const device = await createDeviceWithBinder();
  const { id } = addRecord(device.binderStore, type);
  deleteRecord(device.binderStore, type, id);
  return device;
}

test('explains the empty list', async () => {
  await renderMoreEntry(await createDeviceWithBinder(), 'Recently deleted');

  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
});

test('shows who deleted an item and the days left', async () => {
  const device = await createDeviceWithDeletedRecord('task');
  device.platform.clock.advanceBy(3 * DAY_MS);

  await renderMoreEntry(device, 'Recently deleted');

  expect(screen.getByText('Deleted by Anna')).toBeOnTheScreen();
  expect(screen.getByText('27 days left')).toBeOnTheScreen();
});

test('an editor restores for everyone an item that the owner deleted', async () => {
  const fixture = await createSharedBinderFixture();
  const { ownerDevice, memberDevice } = fixture;
  const { id } = await addSharedRecord(fixture, 'task');
  deleteRecord(ownerDevice.binderStore, 'task', id);
  await syncDevices([ownerDevice, memberDevice]);
  await renderMoreEntry(memberDevice, 'Recently deleted');

  await pressButton('Restore Pick up apixaban');
  await act(() => syncDevices([memberDevice, ownerDevice]));

  expect(screen.getByText('Nothing deleted lately')).toBeOnTheScreen();
  expect(ownerDevice.binderStore.findRecord('task', id)).not.toBeNull();
});

test('shows the stored schedule before restoring a medication', async () => {
  const device = await createDeviceWithDeletedRecord('medication');
  await renderMoreEntry(device, 'Recently deleted');

  await pressButton(/^Restore Apixaban/);

  expect(screen.getByText(/this schedule: 5 mg.*1 tablet.*8 AM/)).toBeOnTheScreen();
  expect(device.binderStore.listRecords('medication')).toEqual([]);
});

test('restores a medication after the confirmation', async () => {
  const device = await createDeviceWithDeletedRecord('medication');
  await renderMoreEntry(device, 'Recently deleted');
  await pressButton(/^Restore Apixaban/);

  await pressButton('Restore');

  expect(device.binderStore.listRecords('medication')).toHaveLength(1);
});

test('says that a medication which was added again would be listed twice', async () => {
  const device = await createDeviceWithDeletedRecord('medication');
  addRecord(device.binderStore, 'medication', { name: 'apixaban' });
  await renderMoreEntry(device, 'Recently deleted');

  await pressButton(/^Restore Apixaban/);

  expect(screen.getByText(/already in Meds, so it would be listed twice/)).toBeOnTheScreen();
});

test('says that a restored allergy replaces "No known allergies"', async () => {
  const device = await createDeviceWithDeletedRecord('allergy');
  updateRecord(device.binderStore, 'profile', 'profile', { hasNoKnownAllergies: true });
  await renderMoreEntry(device, 'Recently deleted');

  await pressButton('Restore Penicillin');

  expect(screen.getByText(/It replaces “No known allergies”/)).toBeOnTheScreen();
});

test('shows a viewer the list without Restore', async () => {
  const device = await createDeviceWithDeletedRecord('task');
  await renderMoreEntry(device, 'Recently deleted');

  await act(() => setRole(device.binderStore, 'viewer'));

  expect(screen.getByText('Pick up apixaban')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
});
