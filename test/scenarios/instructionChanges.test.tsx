import { act, screen } from '@testing-library/react-native';

import { getInstructionsAt } from '../../src/domain/medicationInstructions';
import { createDeviceWithMedications, setNow, TODAY } from '../support/doseFixtures';
import { createDoseTime, createStep, updateRecord } from '../support/recordFixtures';
import { enterText, pressButton, pressControl, renderBinderTab } from '../support/renderApp';

const FOUR_TABLET_STEP = createStep({ doseTimes: [createDoseTime('08:00', 4000)] });
const MEDICATION = { instructions: 'Take 4', schedule: [FOUR_TABLET_STEP] };

function createDoseChange(startDate, startTime) {
  return {
    instructions: 'Take 1',
    schedule: [
      { ...FOUR_TABLET_STEP, instructions: 'Take 4' },
      createStep({ startDate, startTime }),
    ],
  };
}

const PENDING_CHANGE = createDoseChange('2027-01-13', '00:00');
const STARTED_CHANGE = createDoseChange(TODAY, '06:00');

async function openDetail(fields) {
  const device = await createDeviceWithMedications([fields], `${TODAY} 07:00`);
  const { binderStore, medication } = device;
  await renderBinderTab(device, 'Meds');
  await pressButton(/^Apixaban/);
  const getMedication = () => binderStore.findRecord('medication', medication.id);
  return {
    device,
    getMedication,
    getInstructions: (date) => getInstructionsAt(getMedication(), { date, time: '08:00' }),
    receiveEdit: (edit) => act(() => updateRecord(binderStore, 'medication', medication.id, edit)),
  };
}

async function openForm(fields) {
  const fixture = await openDetail(fields);
  await pressButton(/^Edit/);
  return fixture;
}

describe('replacing another member’s schedule', () => {
  test('does not leave their instructions on today’s dose', async () => {
    const { receiveEdit, getInstructions } = await openForm(MEDICATION);
    await enterText('Amount', '2');
    await enterText('Instructions', 'Take 2');
    await pressControl('radio', 'Start tomorrow');
    await receiveEdit(STARTED_CHANGE);

    await pressButton('Save');
    await pressButton('Replace it with mine');

    expect(getInstructions(TODAY)).toBe('Take 4');
  });

  test('saves the typed instructions when both entered the same dose', async () => {
    const { receiveEdit, getInstructions } = await openForm(MEDICATION);
    await enterText('Amount', '1');
    await enterText('Instructions', 'Take 1 with food');
    await receiveEdit(STARTED_CHANGE);

    await pressButton('Save');
    await pressButton('Replace it with mine');

    expect(getInstructions(TODAY)).toBe('Take 1 with food');
  });
});

describe('asks before replacing instructions that another member just saved', () => {
  test('for the dose before a pending change', async () => {
    const { receiveEdit } = await openForm(PENDING_CHANGE);
    await enterText('Instructions', 'Take four');
    const [step, laterStep] = PENDING_CHANGE.schedule;
    await receiveEdit({ schedule: [{ ...step, instructions: 'Take 4 with food' }, laterStep] });

    await pressButton('Save');

    expect(screen.getByText('Someone else just changed the instructions')).toBeOnTheScreen();
  });

  test('when the dose is edited too', async () => {
    const { receiveEdit } = await openForm(MEDICATION);
    await enterText('Amount', '1');
    await enterText('Instructions', 'Take 1');
    await receiveEdit({ instructions: 'Take 4 with food' });

    await pressButton('Save');

    expect(screen.getByText('Someone else just changed the instructions')).toBeOnTheScreen();
  });
});

test('a change that starts while the form is open keeps its instructions', async () => {
  const { device, getInstructions } = await openForm(PENDING_CHANGE);
  await enterText('Instructions', 'Take four');
  await act(() => setNow(device, '2027-01-13 00:01'));

  await pressButton('Save');

  expect(getInstructions('2027-01-13')).toBe('Take 1');
});

describe('stopping before a pending change', () => {
  async function stopMedication() {
    const fixture = await openDetail(PENDING_CHANGE);
    await pressButton('Stop Apixaban');
    await pressButton('Stop now');
    return fixture;
  }

  test('discards the instructions of that change', async () => {
    const { getMedication } = await stopMedication();

    expect(getMedication().instructions).toBe('Take 4');
  });

  test('is undone with both sets of instructions', async () => {
    const { getMedication } = await stopMedication();

    await pressButton('Undo');

    expect(getMedication()).toMatchObject(PENDING_CHANGE);
  });
});

test('an open dose that a later edit kept shows the edited instructions', async () => {
  const scaleDose = { time: '08:00', quantity: { kind: 'variable' } };
  const schedule = [
    createStep({ doseTimes: [scaleDose, createDoseTime('21:00')], instructions: 'Old scale' }),
    createStep({
      startDate: TODAY,
      startTime: '08:10',
      doseTimes: [scaleDose, createDoseTime('21:00', 2000)],
    }),
  ];

  await renderBinderTab(
    await createDeviceWithMedications([{ schedule, instructions: 'New scale' }]),
  );

  expect(screen.getByText('Amount varies · New scale')).toBeOnTheScreen();
});
