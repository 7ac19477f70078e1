import { act, screen } from '@testing-library/react-native';
import { spy } from 'mobx';

import {
  countMedication,
  createDailySchedule,
  createDeviceWithMedications,
  getDose,
  getQuantity,
  receiveCheckOffByDavid,
  recordDoseAt,
  setNow,
  TODAY,
  VARIABLE_SCHEDULE,
} from '../support/doseFixtures';
import { addRecord, createStep } from '../support/recordFixtures';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  renderBinderTab,
} from '../support/renderApp';
import { parseInstant, setRole } from '../support/storeFixtures';

const FIVE_MEDICATIONS = ['Apixaban', 'B12', 'Calcium', 'Digoxin', 'Estradiol'].map((name) => ({
  name,
}));
const INSULIN = { name: 'Insulin', schedule: VARIABLE_SCHEDULE, instructions: 'By the scale' };

async function openToday(fieldSets = [{}], time = '09:41') {
  const device = await createDeviceWithMedications(fieldSets, `${TODAY} ${time}`);
  await renderBinderTab(device);
  return device;
}

const pressDoseCheckbox = (name = 'Apixaban') =>
  pressControl('checkbox', new RegExp(`^Check off ${name}`));
const advanceClock = (device, dateTime) => act(() => setNow(device, dateTime));

test('a check-off shows its time and member', async () => {
  await openToday();

  await pressDoseCheckbox();

  expect(screen.getByText('Given 9:41 AM by Anna')).toBeOnTheScreen();
});

test('a check-off reduces the quantity from 10 to 9', async () => {
  const device = await openToday([{ quantity: 10 }]);

  await pressDoseCheckbox();

  expect(getQuantity(device)).toBe(9);
});

test('a check-off renders only its row and the totals', async () => {
  await openToday([...FIVE_MEDICATIONS, { name: 'Zinc', schedule: createDailySchedule('18:00') }]);
  const reactionNames = [];
  const stopSpy = spy((event) => event.type === 'reaction' && reactionNames.push(event.name));

  await pressDoseCheckbox();
  stopSpy();

  const countRenders = (name) =>
    reactionNames.filter((reactionName) => reactionName === `observer${name}`).length;
  const names = ['DoseRow', 'DayRing', 'DoseDayTitle', 'CollapsibleDoseGroup', 'ScheduledDoses'];
  expect(names.map(countRenders)).toEqual([1, 1, 1, 0, 0]);
});

test('a double tap leaves the dose given', async () => {
  const device = await openToday();

  await pressDoseCheckbox();
  await pressDoseCheckbox();

  expect(getDose(device).status).toBe('given');
});

test('the checkbox offers an undo for 10 minutes', async () => {
  const device = await openToday();
  await pressDoseCheckbox();
  await advanceClock(device, `${TODAY} 09:51`);

  await pressDoseCheckbox();
  await pressButton('Undo check-off');

  expect(screen.getByRole('checkbox', { name: /^Check off/ })).not.toBeChecked();
});

test('a dose becomes missed as the clock advances', async () => {
  const device = await openToday();
  expect(screen.queryByText('Missed')).not.toBeOnTheScreen();

  await advanceClock(device, `${TODAY} 10:01`);

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('an open 23:00 dose can be checked off after midnight', async () => {
  const device = await openToday([{ schedule: createDailySchedule('23:00') }], '23:50');
  await advanceClock(device, '2027-01-13 00:20');

  await pressDoseCheckbox('Apixaban, yesterday');

  expect(getDose(device, `${TODAY} 23:00`).status).toBe('given');
});

test('a dose can be skipped with a reason', async () => {
  const device = await openToday();

  await pressButton(/^Apixaban/);
  await pressControl('radio', 'Skipped');
  await pressControl('radio', 'Asleep');
  await pressButton('Save');

  expect(getDose(device).outcome).toMatchObject({ status: 'skipped', note: 'Asleep' });
});

test('a skip ignores the member chosen in the hidden "Given by" field', async () => {
  const { binderStore } = await openToday();
  await act(() => addRecord(binderStore, 'member'));
  await pressButton(/^Apixaban/);
  await pressButton('Given by: Anna');
  await pressButton('David');

  await pressControl('radio', 'Skipped');
  await pressButton('Save');

  expect(screen.getByText('Skipped by Anna')).toBeOnTheScreen();
});

test('"Check off all" records five late doses at one earlier time', async () => {
  await openToday(FIVE_MEDICATIONS, '10:30');

  await pressButton(/^Check off all/);
  await pressButton('Another time');
  await enterText('When, time', '08:05');
  await pressButton('Save');

  expect(screen.getAllByText('Given 8:05 AM by Anna')).toHaveLength(5);
});

test('"Check off all" leaves out a variable dose', async () => {
  await openToday([{}, INSULIN]);

  await pressButton(/^Check off all/);

  expect(screen.getByRole('checkbox', { name: /^Check off Apixaban/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Check off Insulin/ })).not.toBeChecked();
});

test('a variable dose shows its instructions', async () => {
  await openToday([INSULIN]);

  expect(screen.getByText('Amount varies · By the scale')).toBeOnTheScreen();
});

test('a variable dose asks for the amount given', async () => {
  await openToday([INSULIN]);

  await pressDoseCheckbox('Insulin');
  await enterText('Amount given, in units', '4');
  await pressButton('Save');

  expect(screen.getByText('Given 9:41 AM by Anna · 4 units')).toBeOnTheScreen();
});

test('a future time is rejected beside its field', async () => {
  await openToday();

  await pressButton(/^Apixaban/);
  await enterText('When, time', '11:00');
  await pressButton('Save');

  expect(screen.getByText(/That time hasn’t come yet/)).toBeOnTheScreen();
});

test('a dose that is hours early needs a confirmation', async () => {
  const device = await openToday([{}], '05:00');

  await pressDoseCheckbox();

  expect(screen.getByText('Not due until 8:00 AM')).toBeOnTheScreen();
  expect(getDose(device).outcome).toBeNull();
});

test('a check-off after a later recount asks when the dose was given', async () => {
  const device = await openToday([{ quantity: 10 }], '09:00');
  await act(() => countMedication(device.binderStore, device.medication, 9));
  await advanceClock(device, `${TODAY} 10:30`);

  await pressDoseCheckbox();
  await pressButton(/^When due/);

  expect([getDose(device).status, getQuantity(device)]).toEqual(['given', 9]);
});

test('a check-off with none on hand is saved and offers a recount', async () => {
  const device = await openToday([{ quantity: 0 }]);

  await pressDoseCheckbox();
  await pressButton('Recount');

  expect(getDose(device).status).toBe('given');
  expect(screen.getByText('0 tablets on hand')).toBeOnTheScreen();
});

test('"Give now" lists the doses of the last 24 hours before it records another', async () => {
  const device = await openToday([{ schedule: [createStep({ kind: 'asNeeded' })] }]);
  await pressButton(/^Give now/);

  await pressButton(/^Give now/);

  expect(screen.getByText('Today, 9:41 AM · 1 tablet · Anna')).toBeOnTheScreen();
  expect(device.binderStore.countRecords('doseEvent')).toBe(1);
});

describe('the notice of a check-off that synced second', () => {
  async function openTodayWithDuplicate() {
    const device = await openToday();
    const givenAt = parseInstant(`${TODAY} 08:04`);
    await act(() => receiveCheckOffByDavid(device.binderStore, recordDoseAt(device), { givenAt }));
  }

  test('names who gave the dose', async () => {
    await openTodayWithDuplicate();

    expect(screen.getByText('Already given by David at 8:04 AM')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await openTodayWithDuplicate();

    await pressButton(/^Dismiss: Already given/);

    expect(screen.queryByText(/^Already given/)).not.toBeOnTheScreen();
  });
});

test('a ring opens its day, where a check-off asks for the time', async () => {
  const device = await openToday();

  await pressButton(/^Friday, January 8/);
  await pressDoseCheckbox('Apixaban, Friday');
  await pressButton(/^When due/);

  expect(getDose(device, '2027-01-08 08:00').outcome.givenAt).toBe(
    parseInstant('2027-01-08 08:00'),
  );
});

test('a viewer reads "Not recorded yet" and has no controls', async () => {
  const device = await createDeviceWithMedications([{}, { name: 'B12' }]);
  setRole(device.binderStore, 'viewer');

  await renderBinderTab(device);

  expect(screen.getAllByText('Not recorded yet')).toHaveLength(2);
  expect(screen.queryByLabelText(/^(Check off|Log a note)/)).not.toBeOnTheScreen();
});

test('a device in Los Angeles lists the dose in New York time', async () => {
  const device = await createDeviceWithMedications();
  device.platform.device.setState({ timeZone: 'America/Los_Angeles' });

  await renderBinderTab(device);

  expect(screen.getByRole('heading', { name: '8:00 AM' })).toBeOnTheScreen();
  expect(screen.getByText('Times are in New York time.')).toBeOnTheScreen();
});

test('at the accessibility text sizes a dose has a "Check off" button', async () => {
  const device = await createDeviceWithMedications();
  device.platform.device.setState({ fontScale: 2 });
  await renderBinderTab(device);

  await pressButton('Check off Apixaban, 8 AM');

  expect(getDose(device).status).toBe('given');
});

test('Home shows the next dose', async () => {
  await renderApp(await createDeviceWithMedications(FIVE_MEDICATIONS, `${TODAY} 07:00`));

  expect(screen.getByText('Next dose · 8:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('Apixaban and 4 more')).toBeOnTheScreen();
});
