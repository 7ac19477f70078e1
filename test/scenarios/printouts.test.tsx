import { act, screen } from '@testing-library/react-native';

import { getPrintedText } from '../support/printoutFixtures';
import { addRecord, deleteRecord, updateRecord } from '../support/recordFixtures';
import {
  enterText,
  pressButton,
  pressControl,
  renderBinderTab,
  renderMoreEntry,
} from '../support/renderApp';
import { parseInstant } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

describe('weekly dose chart', () => {
  async function openDoseChart() {
    const device = await createDeviceWithBinder({ tier: 'free' });
    addRecord(device.binderStore, 'medication');
    await renderMoreEntry(device, 'Weekly dose chart');
    return device;
  }

  test('prints the seven days from today', async () => {
    const { platform } = await openDoseChart();

    await pressButton('Print');

    expect(getPrintedText(platform)).toMatch(/Jan 12, 2027 to Jan 18, 2027.*Apixaban 5 mg/);
  });

  test('prints a later week', async () => {
    const { platform } = await openDoseChart();
    await enterText('First day', '2027-01-18');

    await pressButton('Print');

    expect(getPrintedText(platform)).toContain('Jan 18, 2027 to Jan 24, 2027');
  });
});

describe('visit sheet', () => {
  async function openVisitSheet() {
    const device = await createDeviceWithBinder({ tier: 'free' });
    const startsAt = parseInstant('2027-01-14 10:30');
    const appointment = addRecord(device.binderStore, 'appointment', { startsAt });
    addRecord(device.binderStore, 'question', { appointmentId: appointment.id });
    await renderMoreEntry(device, 'Appointments');
    await pressButton(/Checkup/);
    await pressButton(/^Visit sheet/);
    return { ...device, appointment };
  }

  test('prints the appointment with its questions', async () => {
    const { platform } = await openVisitSheet();

    await pressButton('Print');

    expect(getPrintedText(platform)).toMatch(/Checkup Thursday, January 14.*Can the dose be lower/);
  });

  test('prints an edit that arrives while it is open', async () => {
    const { binderStore, appointment, platform } = await openVisitSheet();
    await act(async () => {
      updateRecord(binderStore, 'appointment', appointment.id, { location: 'Room 204' });
    });

    await pressButton('Print');

    expect(getPrintedText(platform)).toContain('Room 204');
  });

  test('says when the appointment is deleted', async () => {
    const { binderStore, appointment } = await openVisitSheet();

    await act(async () => {
      deleteRecord(binderStore, 'appointment', appointment.id);
    });

    expect(screen.getByText('There’s no visit sheet to print for it.')).toBeOnTheScreen();
  });
});

describe('log export', () => {
  async function openLogExport(
    dateTimes = ['2025-06-01 12:00', '2027-01-05 12:00', '2027-01-06 12:00'],
  ) {
    const device = await createDeviceWithBinder();
    for (const dateTime of dateTimes) {
      addRecord(device.binderStore, 'logEntry', { occurredAt: parseInstant(dateTime) });
    }
    await renderBinderTab(device, 'Log');
    await pressButton('Export PDF');
    return device;
  }

  test.each([
    ['Last 7 days', '1 note will be included.'],
    ['All notes', '3 notes will be included.'],
  ])('counts the notes of "%s"', async (rangeLabel, expectedText) => {
    await openLogExport();

    await pressControl('radio', rangeLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('rejects a last day before the first day', async () => {
    await openLogExport();

    await enterText('Last day', '2026-01-01');

    expect(screen.getByText('Choose a last day on or after the first day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make PDF' })).toBeDisabled();
  });

  test('shows progress until the PDF is ready', async () => {
    const { platform } = await openLogExport();
    platform.printer.suspendRendering();

    await pressButton('Make PDF');

    expect(screen.getByRole('progressbar', { name: 'Making the PDF…' })).toBeOnTheScreen();
  });

  test('says when the log is empty', async () => {
    await openLogExport([]);

    expect(screen.getByText('No notes to export yet')).toBeOnTheScreen();
  });
});
