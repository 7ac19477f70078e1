import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { createLogDraft, groupLogEntriesByDay } from '../domain/logEntry';
import { listLogEntries, saveLogEntry, searchLogEntries } from './logEntries';
import { PAGE_SIZE } from './recordPages';

async function searchTexts(binderStore, filter) {
  const matches = await searchLogEntries(binderStore, { searchText: '', flagKinds: [], ...filter });
  return matches.map(({ text }) => text);
}

function addEntries(binderStore, entryCount, fields = {}) {
  return Array.from({ length: entryCount }, () => addRecord(binderStore, 'logEntry', fields));
}

describe('listing', () => {
  test('returns each entry once across pages when all have the same time', () => {
    const { binderStore } = createBinderFixture();
    const addedIds = addEntries(binderStore, 95).map(({ id }) => id);

    const entries = listLogEntries(binderStore, 120);

    expect(entries.map(({ id }) => id).sort()).toEqual(addedIds.sort());
  });

  test('queries only the next page when the limit grows', () => {
    const { binderStore } = createBinderFixture();
    addEntries(binderStore, 130);
    listLogEntries(binderStore, 2 * PAGE_SIZE);
    const querySpy = jest.spyOn(binderStore, 'queryRecords');

    listLogEntries(binderStore, 3 * PAGE_SIZE);

    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  test('reflects an edit to an entry that was already listed', () => {
    const { binderStore } = createBinderFixture();
    const { id } = addRecord(binderStore, 'logEntry');
    listLogEntries(binderStore, 40);

    updateRecord(binderStore, 'logEntry', id, { text: 'Edited' });

    expect(listLogEntries(binderStore, 40)[0].text).toBe('Edited');
  });

  test('groups entries by the date in the binder time zone, newest first', () => {
    const { binderStore } = createBinderFixture();
    for (const dateTime of ['2027-01-10 23:30', '2027-01-11 00:10', '2027-01-10 08:00']) {
      addRecord(binderStore, 'logEntry', { occurredAt: parseInstant(dateTime) });
    }

    const days = groupLogEntriesByDay(listLogEntries(binderStore, 40), binderStore.timeZone);

    expect(days.map(({ date, entries }) => [date, entries.length])).toEqual([
      ['2027-01-11', 1],
      ['2027-01-10', 2],
    ]);
  });
});

describe('search', () => {
  test.each([
    ['case', 'Saw the NURSE', 'nurse'],
    ['diacritics in the entry', 'José visited', 'jose'],
    ['diacritics in the search text', 'Jose visited', 'JOSÉ'],
    ['a curly apostrophe in the entry', 'Didn’t eat', "didn't"],
    ['a curly apostrophe in the search text', "Didn't eat", 'didn’t'],
    ['word order and spacing', 'Left hip\nis sore', '  sore   hip '],
  ])('ignores %s', async (_difference, text, searchText) => {
    const { binderStore } = createBinderFixture();
    addRecord(binderStore, 'logEntry', { text });
    addRecord(binderStore, 'logEntry', { text: 'Unrelated' });

    expect(await searchTexts(binderStore, { searchText })).toEqual([text]);
  });

  test.each(['%', '_', '.*', '\\'])('treats %s as literal text', async (searchText) => {
    const { binderStore } = createBinderFixture();
    addRecord(binderStore, 'logEntry', { text: `Has ${searchText}` });
    addRecord(binderStore, 'logEntry', { text: 'Unrelated' });

    expect(await searchTexts(binderStore, { searchText })).toEqual([`Has ${searchText}`]);
  });

  test('does not match stored field names', async () => {
    const { binderStore } = createBinderFixture();
    addRecord(binderStore, 'logEntry');

    expect(await searchTexts(binderStore, { searchText: 'fall' })).toEqual([]);
  });

  test('matches a pain score of 0 with the pain filter', async () => {
    const { binderStore } = createBinderFixture();
    addRecord(binderStore, 'logEntry', { text: 'No pain', painScore: 0 });
    addRecord(binderStore, 'logEntry', { text: 'Slipped', hasFall: true });

    expect(await searchTexts(binderStore, { flagKinds: ['pain'] })).toEqual(['No pain']);
  });

  test('finds matches in every batch', async () => {
    const { binderStore } = createBinderFixture();
    addEntries(binderStore, 520);

    expect(await searchTexts(binderStore, { searchText: 'breakfast' })).toHaveLength(520);
  });

  test('yields within one batch of long entries', async () => {
    const { binderStore, clock } = createBinderFixture();
    addEntries(binderStore, 50, { text: 'x'.repeat(10_000) });
    const yieldSpy = jest.spyOn(clock, 'yieldToEventLoop');

    await searchTexts(binderStore, { searchText: 'hip' });

    expect(yieldSpy.mock.calls.length).toBeGreaterThanOrEqual(5);
  });

  test('returns null after an abort', async () => {
    const { binderStore } = createBinderFixture();
    const controller = new AbortController();
    const filter = { searchText: 'hip', flagKinds: [] };
    const search = searchLogEntries(binderStore, filter, controller.signal);

    controller.abort();

    expect(await search).toBeNull();
  });
});

describe('saving', () => {
  test('keeps a concurrent edit to a field that the form did not change', () => {
    const { binderStore } = createBinderFixture();
    const entry = addRecord(binderStore, 'logEntry');
    updateRecord(binderStore, 'logEntry', entry.id, { hasFall: true });

    const { value } = saveLogEntry(binderStore, entry, { ...createLogDraft(entry), text: 'New' });

    expect(value).toMatchObject({ text: 'New', hasFall: true });
  });

  test('keeps the time of an edited entry', () => {
    const { binderStore, clock } = createBinderFixture();
    const entry = addRecord(binderStore, 'logEntry');
    clock.advanceBy(90_000);

    const { value } = saveLogEntry(binderStore, entry, { ...createLogDraft(entry), text: 'New' });

    expect(value.occurredAt).toBe(entry.occurredAt);
  });

  test('drops the pain score when pain is turned off', () => {
    const { binderStore } = createBinderFixture();
    const entry = addRecord(binderStore, 'logEntry', { painScore: 6 });

    const draft = { ...createLogDraft(entry), hasPain: false };

    expect(saveLogEntry(binderStore, entry, draft).value.painScore).toBeNull();
  });
});
