import { act, screen } from '@testing-library/react-native';

import { getQuantityOnHand } from '../../src/store/inventory';
import {
  addRecord,
  createDoseTime,
  createStep,
  deleteRecord,
  updateRecord,
} from '../support/recordFixtures';
import { enterText, pressButton, pressControl, renderBinderTab } from '../support/renderApp';
import { listDoseSummaries } from '../support/scheduleFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

describe('a new medication', () => {
  async function openForm(name, device = null) {
    device ??= await createDeviceWithBinder();
    await renderBinderTab(device, 'Meds');
    await pressButton('Add medication');
    await enterText('Name', name);
    return { ...device, getMedication: () => device.binderStore.listRecords('medication')[0] };
  }

  test('is saved with only a name and a time', async () => {
    await openForm('Apixaban');
    await enterText('Time', '18:00');

    await pressButton('Save');

    expect(screen.getByText('1 tablet · Daily · 6 PM')).toBeOnTheScreen();
  });

  test('previews a weekly schedule before Save', async () => {
    await openForm('Alendronate');

    await pressControl('radio', 'Certain days');
    await pressControl('checkbox', 'Sunday');

    expect(screen.getByText('1 tablet, Sundays only at 8 AM.')).toBeOnTheScreen();
  });

  test('schedules an interval from the chosen next dose', async () => {
    const { getMedication } = await openForm('Fentanyl');
    await pressControl('radio', 'Every few days');
    await enterText('Number of days between doses', '3');
    await pressControl('radio', 'Tomorrow');

    await pressButton('Save');

    expect(listDoseSummaries(getMedication().schedule, '2027-01-12', '2027-01-17')).toEqual([
      '01-13 08:00 1',
      '01-16 08:00 1',
    ]);
  });

  test('saves a taper with a last day', async () => {
    const { getMedication } = await openForm('Prednisone');
    await enterText('Amount', '2');
    await pressButton('Start, end, taper or pause');
    await pressButton('Add a dose change');
    await enterText('Change 1 starts', '2027-01-13');
    await enterText('Amount, change 1', '1/2');
    await pressButton('Add: Last day');

    await pressButton('Save');

    expect(listDoseSummaries(getMedication().schedule, '2027-01-12', '2027-01-31')).toEqual([
      '01-12 08:00 2',
      '01-13 08:00 0.5',
    ]);
  });

  test('requires instructions for a variable amount', async () => {
    await openForm('Insulin lispro');
    await pressButton(/^The amount/);
    await pressButton('Varies each time');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /write how much to give/ })).toBeOnTheScreen();
  });

  test('shows the error of an ambiguous amount beside it', async () => {
    await openForm('Vitamin D');
    await enterText('Amount', '1,000');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /could mean 1000 or 1/ })).toBeOnTheScreen();
  });

  test('records the quantity on hand', async () => {
    const { binderStore, getMedication } = await openForm('Apixaban');
    await pressButton('Supply and refills');
    await enterText('On hand (tablets)', '12 1/2');

    await pressButton('Save');

    expect(getQuantityOnHand(binderStore, getMedication())?.quantityThousandths).toBe(12_500);
  });

  test('names a current medication with the same name before saving', async () => {
    const device = await createDeviceWithBinder();
    addRecord(device.binderStore, 'medication');
    await openForm('apixaban ', device);

    await pressButton('Save');

    expect(screen.getByText('apixaban is already on the list')).toBeOnTheScreen();
    expect(device.binderStore.listRecords('medication')).toHaveLength(1);
  });
});

describe('an edit', () => {
  const STOPPED_SCHEDULE = [
    createStep(),
    createStep({ kind: 'stopped', startDate: '2027-01-12', startTime: '09:40' }),
  ];

  async function openForm(schedule = [createStep()]) {
    const device = await createDeviceWithBinder();
    const { binderStore } = device;
    const medication = addRecord(binderStore, 'medication', { schedule });
    await renderBinderTab(device, 'Meds');
    await pressButton(/^Apixaban/);
    await pressButton('Edit Apixaban');
    return {
      medication,
      getMedication: () => binderStore.findRecord('medication', medication.id),
      updateMedication: (fields) =>
        act(() => updateRecord(binderStore, 'medication', medication.id, fields)),
      deleteMedication: () => act(() => deleteRecord(binderStore, 'medication', medication.id)),
    };
  }

  test('writes nothing when no field changed', async () => {
    const { medication, getMedication } = await openForm([
      createStep({ kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-01' }),
      createStep({ kind: 'paused', startDate: '2027-01-20' }),
    ]);

    await pressButton('Save');

    expect(screen.queryByText('Edit medication')).not.toBeOnTheScreen();
    expect(getMedication()).toEqual(medication);
  });

  test('lists today’s doses when a new time starts now', async () => {
    await openForm();
    await enterText('Time', '10:00');

    await pressControl('radio', 'Start now');

    expect(screen.getByText('Today: 1 tablet at 8 AM and 1 tablet at 10 AM')).toBeOnTheScreen();
  });

  test('asks before it discards an upcoming change', async () => {
    await openForm([
      createStep(),
      createStep({ startDate: '2027-01-20', doseTimes: [createDoseTime('08:00', 500)] }),
    ]);
    await pressButton('Add: Last day');
    await enterText('Last day', '2027-01-15');

    await pressButton('Save');

    expect(screen.getByText('This replaces a coming change')).toBeOnTheScreen();
  });

  test.each([
    ['Keep their schedule', []],
    ['Replace it with mine', ['01-13 08:00 2']],
  ])('follows "%s" after another member stopped the medication', async (choice, expected) => {
    const { getMedication, updateMedication } = await openForm();
    await enterText('Amount', '2');
    await updateMedication({ schedule: STOPPED_SCHEDULE });

    await pressButton('Save');
    await pressButton(choice);

    expect(listDoseSummaries(getMedication().schedule, '2027-01-13')).toEqual(expected);
  });

  test('keeps the changes of another member to the fields that it did not edit', async () => {
    const { getMedication, updateMedication } = await openForm();
    await enterText('Name', 'Eliquis');
    await updateMedication({ schedule: STOPPED_SCHEDULE, purpose: 'Heart' });

    await pressButton('Save');

    expect(getMedication()).toMatchObject({
      name: 'Eliquis',
      schedule: STOPPED_SCHEDULE,
      purpose: 'Heart',
    });
  });

  test('keeps the typed text after another member deletes the medication', async () => {
    const { deleteMedication } = await openForm();
    await enterText('Name', 'Eliquis');
    await deleteMedication();

    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eliquis');
  });
});
