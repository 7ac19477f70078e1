import { screen } from '@testing-library/react-native';

import { addRecord, createDoseTime, createStep } from '../support/recordFixtures';
import { enterText, pressButton, renderBinderTab } from '../support/renderApp';
import { listDoseSummaries } from '../support/scheduleFixtures';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

const STOPPED_SCHEDULE = [createStep(), createStep({ kind: 'stopped', startDate: '2027-01-05' })];

async function openMedsTab(medications, role = 'owner') {
  const device = await createDeviceWithBinder();
  const { binderStore } = device;
  medications.forEach((fields) => addRecord(binderStore, 'medication', fields));
  setRole(binderStore, role);
  await renderBinderTab(device, 'Meds');
  const listTomorrowsDoses = () =>
    listDoseSummaries(binderStore.listRecords('medication')[0].schedule, '2027-01-13');
  return { ...device, listTomorrowsDoses };
}

describe('the Meds tab', () => {
  test('opens the form from the empty state', async () => {
    await openMedsTab([]);

    await pressButton('Add a medication');

    expect(screen.getByRole('heading', { name: 'New medication' })).toBeOnTheScreen();
  });

  test('lists scheduled, then as-needed, then stopped medications', async () => {
    await openMedsTab([
      { name: 'Aspirin', schedule: STOPPED_SCHEDULE },
      { name: 'Ibuprofen', schedule: [createStep({ kind: 'asNeeded' })] },
      { name: 'Warfarin' },
    ]);

    const rows = screen.getAllByRole('button', { name: /^(Aspirin|Ibuprofen|Warfarin)/ });

    expect(rows).toHaveLength(3);
    [/^Warfarin/, /^Ibuprofen/, /^Aspirin.*Stopped Jan 5/].forEach((name, index) =>
      expect(rows[index]).toHaveAccessibleName(name),
    );
  });

  test('shows a viewer no control that edits', async () => {
    await openMedsTab([{ schedule: [createStep({ kind: 'asNeeded' })] }], 'viewer');

    expect(screen.queryByRole('button', { name: /^(Add|Give now|Review)/ })).not.toBeOnTheScreen();
  });
});

describe('medication actions', () => {
  async function openDetail(schedule = [createStep()]) {
    const fixture = await openMedsTab([{ schedule }]);
    await pressButton(/^Apixaban/);
    return fixture;
  }

  test.each([
    ['Stop Apixaban', 'Stop now'],
    ['Pause Apixaban', 'Pause until I resume it'],
  ])('"%s" removes the upcoming doses', async (action, confirmation) => {
    const { listTomorrowsDoses } = await openDetail();

    await pressButton(action);
    await pressButton(confirmation);

    expect(listTomorrowsDoses()).toEqual([]);
  });

  test('a restart restores the last dosing', async () => {
    const { listTomorrowsDoses } = await openDetail(STOPPED_SCHEDULE);

    await pressButton('Restart Apixaban');
    await pressButton('Restart now');

    expect(listTomorrowsDoses()).toEqual(['01-13 08:00 1']);
  });

  test('a restart can change the amount first', async () => {
    const { listTomorrowsDoses } = await openDetail(STOPPED_SCHEDULE);
    await pressButton('Restart Apixaban');
    await pressButton('Change it first');
    await enterText('Amount', '2');

    await pressButton('Save');

    expect(listTomorrowsDoses()).toEqual(['01-13 08:00 2']);
  });

  test('a pause of a taper asks for its dates', async () => {
    await openDetail([
      createStep(),
      createStep({ startDate: '2027-01-20', doseTimes: [createDoseTime('08:00', 500)] }),
    ]);

    await pressButton('Pause Apixaban');

    expect(screen.getByRole('button', { name: 'Add: Resumes on' })).toBeOnTheScreen();
  });

  test('a deletion returns to the list', async () => {
    await openDetail();

    await pressButton('Delete Apixaban');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'No medications yet' })).toBeOnTheScreen();
  });
});

describe('the medication review', () => {
  async function openReview() {
    const fixture = await openMedsTab([{ name: 'Apixaban' }, { name: 'Metformin' }]);
    await pressButton(/^Review medications/);
    return fixture;
  }

  test('sets reviewedAt once each medication has a decision', async () => {
    const { binderStore, platform } = await openReview();
    await pressButton(/^Keep Apixaban/);
    await pressButton(/^Stop Metformin/);
    await pressButton('Stop now');

    await pressButton('Finish review');

    expect(binderStore.profile.reviewedAt).toBe(platform.clock.getNow());
  });

  test('counts a saved change as reviewed', async () => {
    await openReview();
    await pressButton(/^Change Apixaban/);
    await enterText('Amount', '2');

    await pressButton('Save');

    expect(screen.getByText('1 of 2 reviewed')).toBeOnTheScreen();
  });

  test('keeps its decisions after the screen is closed', async () => {
    await openReview();
    await pressButton(/^Keep Apixaban/);
    await pressButton(/^Change Metformin/);
    await enterText('Amount', '2');
    await pressButton('Save');

    await pressButton(/^Back/);
    await pressButton('Review medications, Continue: 2 of 2 reviewed');

    expect(screen.getByText('2 of 2 reviewed')).toBeOnTheScreen();
  });

  test('asks before finishing with a medication that has no decision', async () => {
    const { binderStore } = await openReview();
    await pressButton(/^Keep Apixaban/);

    await pressButton('Finish review');

    expect(screen.getByText('1 medication not reviewed yet')).toBeOnTheScreen();
    expect(binderStore.profile.reviewedAt).toBeNull();
  });
});
