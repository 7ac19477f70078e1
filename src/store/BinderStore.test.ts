import { autorun } from 'mobx';

import { addRecord, updateRecord, writeRecord } from '../../test/support/recordFixtures';
import { addBinder, createBinderFixture, setRole } from '../../test/support/storeFixtures';
import { classifyJson } from '../domain/records/classifyRecord';
import { createBinder } from './createBinder';

function replaceWithServerJson(binderStore, id, json) {
  const row = binderStore.table.findRow(id);
  binderStore.table.putRow({ ...row, json, isPending: 0 }, classifyJson(json), row);
}

describe('write', () => {
  test('stores a new record as pending', () => {
    const { binderStore } = createBinderFixture();

    const allergy = addRecord(binderStore, 'allergy');

    expect(binderStore.table.findRow(allergy.id).isPending).toBe(1);
  });

  test('rejects a write by a viewer', () => {
    const { binderStore } = createBinderFixture();
    setRole(binderStore, 'viewer');

    expect(writeRecord(binderStore, 'allergy')).toEqual({ kind: 'forbidden' });
  });

  test('rejects a member record written by an editor', () => {
    const { binderStore } = createBinderFixture();
    setRole(binderStore, 'editor');

    expect(writeRecord(binderStore, 'member')).toEqual({ kind: 'forbidden' });
  });

  test('rejects a write to an archived binder', () => {
    const { binderStore } = createBinderFixture();
    updateRecord(binderStore, 'binder', 'binder', { archivedAt: 1 });

    expect(writeRecord(binderStore, 'task')).toEqual({ kind: 'archived' });
  });

  test('names the invalid field', () => {
    const { binderStore } = createBinderFixture();

    const result = writeRecord(binderStore, 'logEntry', { painScore: 11 });

    expect(result).toEqual({ kind: 'invalid', fieldNames: ['painScore'] });
  });

  test('rolls back earlier changes when a later one is rejected', () => {
    const { binderStore } = createBinderFixture();

    binderStore.write((writer) => {
      writer.createRecord('condition', { name: 'Glaucoma' });
      binderStore.listRecords('condition');
      writer.createRecord('condition', { name: '' });
    });

    expect(binderStore.listRecords('condition')).toEqual([]);
  });

  test('reports a full disk', () => {
    const { binderStore, store } = createBinderFixture();
    store.database.getAll('PRAGMA max_page_count = 1');

    const result = writeRecord(binderStore, 'logEntry', { text: 'x'.repeat(10_000) });

    expect(result).toEqual({ kind: 'diskFull' });
  });

  test('keeps the saved records when the disk is full', () => {
    const { binderStore, store } = createBinderFixture();
    const savedEntry = addRecord(binderStore, 'logEntry');
    store.database.getAll('PRAGMA max_page_count = 1');

    writeRecord(binderStore, 'logEntry', { text: 'x'.repeat(10_000) });

    expect(binderStore.queryRecords('logEntry', {})).toEqual([savedEntry]);
  });

  test('timestamps only the fields that changed', () => {
    const { binderStore } = createBinderFixture();
    const { id, substance } = addRecord(binderStore, 'allergy');

    const allergy = updateRecord(binderStore, 'allergy', id, { substance, reaction: 'rash' });

    expect(Object.keys(allergy.fieldTimestamps)).toEqual(['reaction']);
  });

  test('increases a field timestamp when the clock has moved back', () => {
    const { binderStore, clock } = createBinderFixture();
    const { id } = addRecord(binderStore, 'allergy');
    const first = updateRecord(binderStore, 'allergy', id, { reaction: 'rash' });
    clock.advanceBy(-60_000);

    const second = updateRecord(binderStore, 'allergy', id, { reaction: 'swelling' });

    expect(second.fieldTimestamps.reaction.updatedAt).toBeGreaterThan(
      first.fieldTimestamps.reaction.updatedAt,
    );
  });

  test('keeps the server copy across several pending edits', () => {
    const { binderStore } = createBinderFixture();
    const allergy = addRecord(binderStore, 'allergy');
    replaceWithServerJson(binderStore, allergy.id, JSON.stringify(allergy));

    updateRecord(binderStore, 'allergy', allergy.id, { reaction: 'rash' });
    updateRecord(binderStore, 'allergy', allergy.id, { reaction: 'swelling' });

    expect(JSON.parse(binderStore.table.findRow(allergy.id).serverJson)).toEqual(allergy);
  });

  test('preserves a field from a newer app version', () => {
    const { binderStore } = createBinderFixture();
    const allergy = addRecord(binderStore, 'allergy');
    replaceWithServerJson(binderStore, allergy.id, JSON.stringify({ ...allergy, severity: 3 }));

    expect(updateRecord(binderStore, 'allergy', allergy.id, { reaction: 'rash' }).severity).toBe(3);
  });
});

describe('free tier', () => {
  test('rejects a second owned binder', () => {
    const { store } = createBinderFixture({ tier: 'free' });

    const result = createBinder(store, {
      name: 'Dad',
      fullName: '',
      ownerDisplayName: 'Anna',
      timeZone: 'UTC',
    });

    expect(result).toEqual({ kind: 'limitReached', limit: 'binders' });
  });

  test('rejects a third member', () => {
    const { binderStore } = createBinderFixture({ tier: 'free' });
    addRecord(binderStore, 'member', { status: 'invited' });

    expect(writeRecord(binderStore, 'member')).toEqual({ kind: 'limitReached', limit: 'members' });
  });

  test('rejects a sixth document', () => {
    const { binderStore } = createBinderFixture({ tier: 'free' });
    for (let index = 0; index < 5; index += 1) addRecord(binderStore, 'document');

    expect(writeRecord(binderStore, 'document')).toEqual({
      kind: 'limitReached',
      limit: 'documents',
    });
  });
});

describe('reads', () => {
  test('notifies an observer once for a transaction with several changes', () => {
    const { binderStore } = createBinderFixture();
    const observedCounts = [];
    autorun(() => observedCounts.push(binderStore.listRecords('condition').length));

    binderStore.write((writer) => {
      writer.createRecord('condition', { name: 'Glaucoma' });
      writer.createRecord('condition', { name: 'Osteoporosis' });
    });

    expect(observedCounts).toEqual([0, 2]);
  });

  test('pages through records that share a sort time', () => {
    const { binderStore } = createBinderFixture();
    const ids = [1, 2, 3]
      .map(() => addRecord(binderStore, 'logEntry').id)
      .sort()
      .reverse();
    const [first] = binderStore.queryRecords('logEntry', { order: 'descending', limit: 1 });

    const cursor = { sortTime: first.occurredAt, id: first.id };
    const rest = binderStore.queryRecords('logEntry', { order: 'descending', cursor });

    expect([first, ...rest].map(({ id }) => id)).toEqual(ids);
  });

  test('counts an invalid record as unreadable', () => {
    const { binderStore } = createBinderFixture();
    const allergy = addRecord(binderStore, 'allergy');

    replaceWithServerJson(binderStore, allergy.id, JSON.stringify({ ...allergy, substance: 7 }));

    expect(binderStore.table.countUnreadableRows()).toBe(1);
  });

  test('separates the records of two binders', () => {
    const { binderStore, store } = createBinderFixture();
    addRecord(binderStore, 'allergy');

    expect(addBinder(store, { name: 'Dad' }).listRecords('allergy')).toEqual([]);
  });
});

describe('removing a binder', () => {
  test('deletes its rows', async () => {
    const { binderStore, store } = createBinderFixture();

    await store.removeBinder(binderStore);

    expect(store.database.getAll('SELECT id FROM records')).toHaveLength(0);
  });

  test('deletes its files', async () => {
    const { binderStore, store, files } = createBinderFixture();
    await files.writeBytes(binderStore.getAssetUri('page'), new Uint8Array([1]));

    await store.removeBinder(binderStore);

    expect(files.contents.size).toBe(0);
  });
});
