import { act, screen } from '@testing-library/react-native';

import {
  createDeviceWithMedications,
  getDose,
  receiveCheckOffByDavid,
  recordDoseAt,
  setNow,
  TODAY,
} from '../support/doseFixtures';
import { createStep, deleteRecord } from '../support/recordFixtures';
import { enterText, pressButton, pressControl, renderBinderTab } from '../support/renderApp';
import { setRole } from '../support/storeFixtures';

async function openDetail(fields = { quantity: 10 }, arrange = (_device) => {}) {
  const device = await createDeviceWithMedications([fields]);
  arrange(device);
  await renderBinderTab(device, 'Meds');
  await pressButton(/^Apixaban/);
  return device;
}

async function addRefill(quantityText) {
  await pressButton('Add refill');
  await enterText(/^Amount in the refill/, quantityText);
  await pressButton('Save');
}

test('shows the quantity, the days left and the run-out date', async () => {
  await openDetail();

  expect(screen.getByText('10 tablets')).toBeOnTheScreen();
  expect(screen.getByText('10 days left')).toBeOnTheScreen();
  expect(screen.getByText('Runs out Friday, January 22')).toBeOnTheScreen();
});

test('a refill adds to the quantity', async () => {
  await openDetail();

  await addRefill('30');

  expect(screen.getByText('40 tablets')).toBeOnTheScreen();
});

test('a refill is listed in the history', async () => {
  await openDetail();

  await addRefill('30');

  expect(screen.getByText('Refill of 30 tablets')).toBeOnTheScreen();
});

test('a first count starts tracking the quantity', async () => {
  await openDetail({});

  await pressButton('Add count');
  await enterText(/^Amount on hand/, '1 1/2');
  await pressButton('Save');

  expect(screen.getByText('1.5 tablets')).toBeOnTheScreen();
});

test('an ambiguous recount names the ambiguity', async () => {
  await openDetail();

  await pressButton('Recount');
  await enterText(/^Amount on hand/, '1,000');
  await pressButton('Save');

  expect(screen.getByText(/could mean 1000 or 1/)).toBeOnTheScreen();
});

test('a correction is attributed in the history', async () => {
  await openDetail({}, (device) => {
    recordDoseAt(device);
    setNow(device, `${TODAY} 10:41`);
  });

  await pressButton(/^Given today/);
  await pressControl('radio', 'Skipped');
  await pressButton('Save');

  expect(screen.getByText('Corrected by Anna, today, 10:41 AM')).toBeOnTheScreen();
});

test('saving an unchanged dose adds no correction', async () => {
  const { binderStore } = await openDetail({}, recordDoseAt);

  await pressButton(/^Given today/);
  await pressButton('Save');

  expect(binderStore.countRecords('doseEvent', { deleted: 'include' })).toBe(1);
});

test('removing a record reopens the dose', async () => {
  const device = await openDetail({}, recordDoseAt);

  await pressButton(/^Given today/);
  await pressButton('Remove this record');
  await pressButton('Remove');

  expect(getDose(device).status).toBe('due');
});

test('the history shows both check-offs of a dose', async () => {
  await openDetail({}, (device) =>
    receiveCheckOffByDavid(device.binderStore, recordDoseAt(device)),
  );

  expect(screen.getByRole('button', { name: /^Given.*by David/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Given.*by Anna.*Recorded twice/ })).toBeOnTheScreen();
});

test('the full history includes schedule changes', async () => {
  const schedule = [createStep(), createStep({ startDate: '2027-01-02', strength: '10 mg' })];
  await openDetail({ schedule }, (device) =>
    [3, 4, 5, 6, 7].forEach((day) => recordDoseAt(device, `2027-01-0${day} 08:00`)),
  );

  await pressButton('See all history');

  expect(screen.getByText('Changed Jan 2')).toBeOnTheScreen();
});

test('the 14-day chart has a text equivalent', async () => {
  await openDetail({}, recordDoseAt);

  expect(screen.getByRole('img', { name: '8 AM: 1 given, 11 missed' })).toBeOnTheScreen();
});

test('an as-needed dose can be recorded for last night', async () => {
  await openDetail({ schedule: [createStep({ kind: 'asNeeded' })] });

  await pressButton('Record an earlier dose');
  await enterText('When, date', '2027-01-11');
  await enterText('When, time', '23:30');
  await pressButton('Save');

  expect(screen.getByText('Given yesterday, 11:30 PM')).toBeOnTheScreen();
});

test('a viewer has no edit controls', async () => {
  await openDetail({ quantity: 10 }, (device) => {
    recordDoseAt(device);
    setRole(device.binderStore, 'viewer');
  });

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Back to Meds',
  ]);
});

test('a deletion of the medication keeps the text typed in an open form', async () => {
  const { binderStore, medication } = await openDetail();
  await pressButton('Add refill');
  await enterText(/^Amount in the refill/, '30');

  await act(() => deleteRecord(binderStore, 'medication', medication.id));

  expect(screen.getByDisplayValue('30')).toBeOnTheScreen();
});
