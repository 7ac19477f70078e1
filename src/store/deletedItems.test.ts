import { addDocument } from '../../test/support/documentFixtures';
import { receiveRecord } from '../../test/support/doseFixtures';
import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import { createBinderFixture, setRole } from '../../test/support/storeFixtures';
import { DAY_MS } from '../domain/time';
import { listDeletedItems, restoreDeletedItem } from './deletedItems';

function deleteRecord(binderStore, record) {
  binderStore.write((writer) => writer.deleteRecord(record.type, record.id));
  return binderStore.findRecordIncludingDeleted(record.type, record.id);
}

function addDeletedRecord(binderStore, type, fields = {}) {
  return deleteRecord(binderStore, addRecord(binderStore, type, fields));
}

function listItems({ binderStore, clock }) {
  return listDeletedItems(binderStore, clock.getNow());
}

function listTypes(fixture) {
  return listItems(fixture).map(({ record }) => record.type);
}

test('lists the latest deletion first', () => {
  const fixture = createBinderFixture();
  addDeletedRecord(fixture.binderStore, 'allergy');
  fixture.clock.advanceBy(1);
  addDeletedRecord(fixture.binderStore, 'task');

  expect(listTypes(fixture)).toEqual(['task', 'allergy']);
});

test.each([
  [0, [30]],
  [30 * DAY_MS - 1, [1]],
  [30 * DAY_MS, []],
])('%i ms after a deletion, the remaining days are %j', (elapsedMs, expectedDayCounts) => {
  const fixture = createBinderFixture();
  addDeletedRecord(fixture.binderStore, 'task');

  fixture.clock.advanceBy(elapsedMs);

  expect(listItems(fixture).map((item) => item.remainingDayCount)).toEqual(expectedDayCounts);
});

test('counts from the server’s date when the deleter’s clock was wrong', () => {
  const fixture = createBinderFixture();
  const task = addDeletedRecord(fixture.binderStore, 'task');

  receiveRecord(fixture.binderStore, { ...task, deletedAt: 1 }, task.deletedAt - 2 * DAY_MS);

  expect(listItems(fixture)).toMatchObject([{ remainingDayCount: 28 }]);
});

test('omits a purged record', () => {
  const fixture = createBinderFixture();
  const task = addDeletedRecord(fixture.binderStore, 'task');

  receiveRecord(fixture.binderStore, { ...task, isPurged: true }, task.deletedAt);

  expect(listItems(fixture)).toEqual([]);
});

test.each(['doseEvent', 'inventoryAdjustment', 'member', 'awayPeriod'])(
  'omits a deleted %s that is an undo or still in force',
  (type) => {
    const fixture = createBinderFixture();

    addDeletedRecord(fixture.binderStore, type, { medicationId: 'medication' });

    expect(listItems(fixture)).toEqual([]);
  },
);

test('lists a question only after its appointment is restored', () => {
  const fixture = createBinderFixture();
  const appointment = addDeletedRecord(fixture.binderStore, 'appointment');
  addDeletedRecord(fixture.binderStore, 'question', { appointmentId: appointment.id });
  expect(listTypes(fixture)).toEqual(['appointment']);

  restoreDeletedItem(fixture.binderStore, appointment);

  expect(listTypes(fixture)).toEqual(['question']);
});

test('restoring an allergy resets hasNoKnownAllergies', () => {
  const { binderStore } = createBinderFixture();
  const allergy = addDeletedRecord(binderStore, 'allergy');
  updateRecord(binderStore, 'profile', 'profile', { hasNoKnownAllergies: true });

  restoreDeletedItem(binderStore, allergy);

  expect(binderStore.profile.hasNoKnownAllergies).toBe(false);
});

test('restores a document outside a packet that is full', () => {
  const { binderStore } = createBinderFixture();
  const document = addDeletedRecord(binderStore, 'document', { isInPacket: true, pageCount: 11 });
  addDocument(binderStore, { isInPacket: true, pageCount: 50 });

  restoreDeletedItem(binderStore, document);

  expect(binderStore.findRecord('document', document.id).isInPacket).toBe(false);
});

test('rejects a restore by a viewer', () => {
  const { binderStore } = createBinderFixture();
  const task = addDeletedRecord(binderStore, 'task');
  setRole(binderStore, 'viewer');

  expect(restoreDeletedItem(binderStore, task)).toEqual({ kind: 'forbidden' });
});
