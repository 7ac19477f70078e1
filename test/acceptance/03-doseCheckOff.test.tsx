import { act, screen } from '@testing-library/react-native';

import { addMedication, getQuantity, recordDoseAt, setNow, TODAY } from '../support/doseFixtures';
import { flushPromises, pressControl, renderBinderTab } from '../support/renderApp';
import { createSharedBinderFixture, setOnline, syncDevices } from '../support/sharedBinderFixtures';

/** Both devices hold 10 tablets of a medication that is due at 08:00, and it is 08:04. */
async function createDevices() {
  const fixture = await createSharedBinderFixture({ now: `${TODAY} 07:00` });
  const medication = addMedication(fixture.ownerDevice.binderStore, { quantity: 10 });
  const devices = [fixture.ownerDevice, fixture.memberDevice];
  await syncDevices(devices);
  devices.forEach((device) => setNow(device, `${TODAY} 08:04`));
  return devices.map((device) => ({ ...device, medication }));
}

test('a check-off leaves 9 and shows on a second device as given by the same member', async () => {
  const [ownerDevice, memberDevice] = await createDevices();
  await renderBinderTab(ownerDevice);

  await pressControl('checkbox', /^Check off Apixaban/);
  await screen.unmount();
  await renderBinderTab(memberDevice);

  expect(screen.getByText('Given 8:04 AM by Anna')).toBeOnTheScreen();
  expect([ownerDevice, memberDevice].map(getQuantity)).toEqual([9, 9]);
});

test('the member whose check-off syncs second is told who already gave the dose', async () => {
  const [ownerDevice, memberDevice] = await createDevices();
  setOnline(memberDevice, false);
  setNow(memberDevice, `${TODAY} 08:20`);
  await renderBinderTab(memberDevice);
  await pressControl('checkbox', /^Check off Apixaban/);
  recordDoseAt(ownerDevice);
  await ownerDevice.sync.syncNow();

  await act(() => setOnline(memberDevice, true));
  await flushPromises();

  expect(screen.getByText('Already given by Anna at 8:04 AM')).toBeOnTheScreen();
  expect(getQuantity(memberDevice)).toBe(9);
});
