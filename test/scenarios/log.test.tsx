import { act, screen } from '@testing-library/react-native';

import { addRecord, deleteRecord } from '../support/recordFixtures';
import {
  enterText,
  flushPromises,
  pressButton,
  pressControl,
  renderBinderTab,
} from '../support/renderApp';
import { parseInstant, setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function openLog(entries = [], role = 'owner') {
  const device = await createDeviceWithBinder();
  entries.forEach((fields) => addRecord(device.binderStore, 'logEntry', fields));
  setRole(device.binderStore, role);
  await renderBinderTab(device, 'Log');
  return device;
}

const listSavedEntries = ({ binderStore }) => binderStore.queryRecords('logEntry', {});

describe('composer', () => {
  async function openComposer() {
    const device = await openLog();
    await pressButton('Log a note');
    return device;
  }

  test('lists a saved note', async () => {
    await openComposer();
    await enterText('Note', ' Walked to the mailbox. ');

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: /^Note by Anna, 9:41\sAM, Walked/ }),
    ).toBeOnTheScreen();
  });

  test('saves a flag without text', async () => {
    const device = await openComposer();
    await pressControl('checkbox', 'Fall');

    await pressButton('Save');

    expect(listSavedEntries(device)).toMatchObject([{ text: '', hasFall: true }]);
  });

  test('rejects a note with only whitespace and no flag', async () => {
    await openComposer();
    await enterText('Note', '  ');

    await pressButton('Save');

    expect(screen.getByText('Write a note, or choose something to flag.')).toBeOnTheScreen();
  });

  test('requires a score when pain is on', async () => {
    await openComposer();
    await pressControl('checkbox', 'Pain');

    await pressButton('Save');

    expect(screen.getByText('Choose a number from 0 to 10.')).toBeOnTheScreen();
  });

  test('uses the moment of saving when the time is unchanged', async () => {
    const device = await openComposer();
    await enterText('Note', 'Napping.');
    await pressButton('When: Now');
    await act(() => device.platform.clock.setNow(parseInstant('2027-01-12 10:05')));

    await pressButton('Save');

    expect(listSavedEntries(device)[0].occurredAt).toBe(parseInstant('2027-01-12 10:05'));
  });

  test('saves a chosen earlier time', async () => {
    const device = await openComposer();
    await enterText('Note', 'Slipped.');
    await pressButton('When: Now');
    await enterText('When, date', '2027-01-11');
    await enterText('When, time', '21:15');

    await pressButton('Save');

    expect(listSavedEntries(device)[0].occurredAt).toBe(parseInstant('2027-01-11 21:15'));
  });

  test('rejects a future time', async () => {
    await openComposer();
    await enterText('Note', 'Slipped.');
    await pressButton('When: Now');
    await enterText('When, time', '09:42');

    await pressButton('Save');

    expect(screen.getByText('That time is still ahead. Choose now or earlier.')).toBeOnTheScreen();
  });

  test('states that a flagged note alerts nobody', async () => {
    await openComposer();

    await pressControl('checkbox', 'Confusion');

    expect(screen.getByText('A flagged note doesn’t alert anyone')).toBeOnTheScreen();
  });

  test('shares a flagged note as text', async () => {
    const { platform } = await openComposer();
    await enterText('Note', 'Slipped.');
    await pressControl('checkbox', 'Pain');
    await pressControl('radio', 'Pain 4 of 10');

    await pressButton('Share this note');

    expect(platform.shareSheet.sharedTexts).toEqual([
      'Note about Mom, Jan 12, 9:41\u00A0AM\nPain 4 of 10\nSlipped.',
    ]);
  });
});

describe('editing', () => {
  test('restores a deleted note with Undo', async () => {
    await openLog([{ text: 'Slept well.' }]);
    await pressButton(/Slept well/);
    await pressButton('Delete note');
    await screen.findByText('No notes yet');

    await pressButton('Undo');

    expect(screen.getByText('Slept well.')).toBeOnTheScreen();
  });

  test('keeps typed text when another member deleted the note', async () => {
    const device = await openLog([{ text: 'Slept well.' }]);
    const [{ id }] = listSavedEntries(device);
    await pressButton(/Slept well/);
    await enterText('Note', 'Slept until nine.');
    await act(() => deleteRecord(device.binderStore, 'logEntry', id));

    await pressButton('Save');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept until nine.');
  });

  test('shows a viewer the notes without edit controls', async () => {
    await openLog([{ text: 'Slept well.' }], 'viewer');

    expect(screen.getByText('Slept well.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Log a note|Slept well/ })).toBeNull();
  });
});

describe('filtering', () => {
  async function openSearch() {
    const device = await openLog([{ text: 'Sore hip.', hasFall: true }, { text: 'Slept well.' }]);
    await pressButton('Search and filter notes');
    return device;
  }

  test('hides notes that do not match the search text', async () => {
    await openSearch();

    await enterText('Search notes', 'HIP');

    expect(screen.getByText('Sore hip.')).toBeOnTheScreen();
    expect(screen.queryByText('Slept well.')).toBeNull();
  });

  test('updates the matches when a note arrives', async () => {
    const { binderStore } = await openSearch();
    await pressControl('checkbox', 'Show notes flagged Fall');

    await act(() => addRecord(binderStore, 'logEntry', { hasFall: true }));
    await flushPromises();

    expect(screen.getByText('2 notes found')).toBeOnTheScreen();
  });

  test('clears a filter that has no matches', async () => {
    await openSearch();
    await pressControl('checkbox', 'Show notes flagged Confusion');

    await pressButton('Show all notes');

    expect(screen.getByText('Slept well.')).toBeOnTheScreen();
  });
});
