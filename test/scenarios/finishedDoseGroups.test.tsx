import { act, screen } from '@testing-library/react-native';

import {
  createDailySchedule,
  createDeviceWithMedications,
  receiveCheckOffByDavid,
  recordDoseAt,
  setNow,
  TODAY,
} from '../support/doseFixtures';
import { pressButton, pressControl, renderBinderTab } from '../support/renderApp';

const MORNING_CHECKBOX = /^Check off Apixaban, 8\sAM/;
const MORNING_SUMMARY = /^8:00\sAM, 1 given by Anna$/;

/** Calls `recordMorning` at 08:05, then opens Today at `time`. */
async function openToday(time, recordMorning = recordDoseAt) {
  const schedule = createDailySchedule('08:00', '18:00');
  const device = await createDeviceWithMedications([{ schedule }], `${TODAY} 08:05`);
  recordMorning(device);
  setNow(device, `${TODAY} ${time}`);
  await renderBinderTab(device);
  return device;
}

const queryMorningRow = () => screen.queryByRole('checkbox', { name: MORNING_CHECKBOX });

test('a finished morning group is one line in the evening', async () => {
  await openToday('18:00');

  expect(screen.getByRole('button', { name: MORNING_SUMMARY })).toBeCollapsed();
  expect(queryMorningRow()).not.toBeOnTheScreen();
});

test('a collapsed group expands to its rows', async () => {
  await openToday('18:00');

  await pressButton(MORNING_SUMMARY);

  expect(queryMorningRow()).toBeChecked();
});

test('a group with a duplicate check-off stays expanded', async () => {
  await openToday('18:00', (device) =>
    receiveCheckOffByDavid(device.binderStore, recordDoseAt(device)),
  );

  expect(screen.getByText(/^Also checked off/)).toBeOnTheScreen();
});

test('a group that was just finished stays expanded, with its undo', async () => {
  await openToday('18:00', () => {});
  await pressControl('checkbox', MORNING_CHECKBOX);
  await pressButton(/^When due/);
  await pressButton('Meds tab');
  await pressButton('Today tab');

  await pressControl('checkbox', MORNING_CHECKBOX);

  expect(screen.getByRole('button', { name: 'Undo check-off' })).toBeOnTheScreen();
});

test('no group collapses while Today stays in view', async () => {
  const device = await openToday('15:59');

  await act(() => setNow(device, `${TODAY} 18:00`));

  expect(queryMorningRow()).toBeOnTheScreen();
});

test('a finished group collapses when the app returns to the foreground', async () => {
  const device = await openToday('09:00');
  await act(() => device.platform.device.setState({ isForeground: false }));
  await act(() => setNow(device, `${TODAY} 18:00`));

  await act(() => device.platform.device.setState({ isForeground: true }));

  expect(queryMorningRow()).not.toBeOnTheScreen();
});
