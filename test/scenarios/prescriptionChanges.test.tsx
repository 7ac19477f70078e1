import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  createDailySchedule,
  createDeviceWithMedications,
  getDose,
  recordDoseAt,
  TODAY,
} from '../support/doseFixtures';
import { createDoseTime, createStep, updateRecord } from '../support/recordFixtures';
import { enterText, pressButton, pressControl, renderBinderTab } from '../support/renderApp';
import { listDoseSummaries } from '../support/scheduleFixtures';

const TAPER_SCHEDULE = [
  createStep({ doseTimes: [createDoseTime('08:00', 4000)] }),
  createStep({ startDate: '2027-01-14', doseTimes: [createDoseTime('08:00', 3000)] }),
];
const STOP_STEP = createStep({ kind: 'stopped', startDate: TODAY, startTime: '08:20' });

async function openDetail(schedule) {
  const device = await createDeviceWithMedications([{ schedule }], `${TODAY} 07:00`);
  await renderBinderTab(device, 'Meds');
  await pressButton(/^Apixaban/);
  const getSchedule = () =>
    device.binderStore.findRecord('medication', device.medication.id).schedule;
  return {
    getSchedule,
    listDoses: (lastDate) => listDoseSummaries(getSchedule(), TODAY, lastDate),
  };
}

async function openForm(schedule) {
  const fixture = await openDetail(schedule);
  await pressButton(/^Edit/);
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('Today', () => {
  test('says that an open dose was stopped', async () => {
    await renderBinderTab(
      await createDeviceWithMedications([{ schedule: [createStep(), STOP_STEP] }]),
    );

    expect(screen.getByText('Stopped at 8:20 AM.')).toBeOnTheScreen();
  });

  test('does not record a stopped medication with Check off all', async () => {
    const device = await createDeviceWithMedications([
      { schedule: [createStep(), STOP_STEP] },
      { name: 'Digoxin' },
    ]);
    await renderBinderTab(device);

    await pressButton(/^Check off all/);

    expect(getDose(device).outcome).toBeNull();
  });

  test('says on an open dose that one was given under an earlier schedule', async () => {
    const device = await createDeviceWithMedications();
    recordDoseAt(device);
    const schedule = createDailySchedule('10:00');
    updateRecord(device.binderStore, 'medication', device.medication.id, { schedule });

    await renderBinderTab(device);

    expect(
      screen.getByText(/^The 8:00 AM dose of an earlier schedule was given/),
    ).toBeOnTheScreen();
  });

  test('asks when a missed dose was given', async () => {
    await renderBinderTab(await createDeviceWithMedications([{}], `${TODAY} 17:30`));

    await pressControl('checkbox', /^Check off Apixaban/);

    expect(screen.getByText('When was it given?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test.each([
    ['Replace the later doses', '01-14 08:00 1'],
    ['Keep the later doses', '01-14 08:00 3'],
  ])('a taper applies the choice "%s"', async (choice, expectedDose) => {
    const { listDoses } = await openForm(TAPER_SCHEDULE);
    await enterText('Amount', '1');

    await pressButton('Save');
    await pressButton(choice);

    expect(listDoses('2027-01-14').at(-1)).toBe(expectedDose);
  });

  test('postponing today’s interval dose leaves none today', async () => {
    const { listDoses } = await openForm([
      createStep({ kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-09' }),
    ]);
    await enterText('Next dose', '2027-01-13');

    await pressButton('Save');

    expect(listDoses('2027-01-14')).toEqual(['01-13 08:00 1']);
  });

  test('changing a measured unit clears the amount', async () => {
    await openForm([createStep({ unit: 'mL', doseTimes: [createDoseTime('08:00', 10_000)] })]);

    await pressButton(/^Measured in/);
    await pressButton('tablets');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('one time can vary while another stays fixed', async () => {
    const { getSchedule } = await openForm(createDailySchedule('08:00', '18:00'));
    await pressButton(/^The amount/);
    await pressButton('Depends on the time');
    await pressButton(/^At 6\sPM/);
    await pressButton('Varies each time');
    await enterText('Instructions', 'By the scale');

    await pressButton('Save');

    expect(
      getSchedule()
        .at(-1)
        .doseTimes.map(({ quantity }) => quantity.kind),
    ).toEqual(['fixed', 'variable']);
  });

  test('previews the schedule in an alert when the keyboard covers the summary', async () => {
    await openForm([createStep()]);
    await enterText('Amount', '2');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

    await pressButton('Save');

    expect(screen.getByText(/^2 tablets, daily at 8 AM\. Today/)).toBeOnTheScreen();
  });
});

describe('instructions', () => {
  async function editInstructions() {
    const device = await createDeviceWithMedications([
      { schedule: [TAPER_SCHEDULE[0]], instructions: 'Take 4' },
    ]);
    await renderBinderTab(device, 'Meds');
    await pressButton(/^Apixaban/);
    await pressButton(/^Edit/);
    await enterText('Instructions', 'Take 1');
    return device;
  }

  test('stay with today’s dose when the edited dose starts tomorrow', async () => {
    await editInstructions();
    await enterText('Amount', '1');
    await pressControl('radio', 'Start tomorrow');

    await pressButton('Save');
    await pressButton(/^Back/);
    await pressButton('Today tab');

    expect(screen.getByText('4 tablets · Take 4')).toBeOnTheScreen();
  });

  test('can start with a dose change that was added for a later date', async () => {
    await editInstructions();
    await pressButton('Start, end, taper or pause');
    await pressButton('Add a dose change');
    await enterText('Amount, change 1', '1');

    await pressButton('Save');
    await pressButton('With the change on Jan 19');

    expect(screen.getByText('Take 4')).toBeOnTheScreen();
    expect(screen.getByText('Instructions from Jan 19: Take 1')).toBeOnTheScreen();
  });

  test('are not saved without their dose when another member’s schedule is kept', async () => {
    const { binderStore, medication } = await editInstructions();
    await enterText('Amount', '1');
    await act(() =>
      updateRecord(binderStore, 'medication', medication.id, { schedule: TAPER_SCHEDULE }),
    );

    await pressButton('Save');
    await pressButton('Keep their schedule');

    expect(screen.getByText('Take 4')).toBeOnTheScreen();
  });
});

describe('a strength change', () => {
  async function editStrength() {
    await renderBinderTab(await createDeviceWithMedications([{ quantity: 60 }]), 'Meds');
    await pressButton(/^Apixaban/);
    await pressButton(/^Edit/);
    await enterText('Strength', '50 mg');
  }

  test.each([
    ['Count the new supply later', 'Needs a new count'],
    ['Same supply, keep the count', '60 days left'],
  ])('follows the answer "%s"', async (answer, expectedText) => {
    await editStrength();

    await pressButton('Save');
    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('takes a count that is entered with it', async () => {
    await editStrength();
    await enterText('On hand (tablets of 50 mg)', '30');

    await pressButton('Save');

    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });
});

test('undoing a stop restores a taper’s later steps', async () => {
  const { getSchedule } = await openDetail(TAPER_SCHEDULE);
  await pressButton('Stop Apixaban');
  await pressButton('Stop now');

  await pressButton('Undo');

  expect(getSchedule()).toEqual(TAPER_SCHEDULE);
});

test('restarting an interval opens the form for its next dose', async () => {
  const interval = createStep({ kind: 'dayInterval', intervalDays: 3, anchorDate: '2027-01-01' });
  await openDetail([interval, createStep({ kind: 'stopped', startDate: '2027-01-05' })]);

  await pressButton('Restart Apixaban');

  expect(screen.getByRole('radio', { name: 'Tomorrow' })).not.toBeChecked();
});
