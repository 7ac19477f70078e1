import { addRecord } from '../../test/support/recordFixtures';
import { createBinderFixture } from '../../test/support/storeFixtures';
import { describeField, describeFields } from './fieldText';

const context = {
  display: { timeZone: 'America/New_York', today: '2027-01-12', uses24HourClock: true },
  now: { date: '2027-01-12', time: '09:41' },
  getMemberName: () => 'David',
  getContactName: () => 'Dr. Okafor',
};

const createRecord = (type, fields) => addRecord(createBinderFixture().binderStore, type, fields);

test.each([
  ['appointment', 'driverId', 'member-1', 'David'],
  ['medication', 'prescriberId', 'contact-1', 'Dr. Okafor'],
  ['task', 'dueDate', '2027-01-20', 'January 20'],
  ['task', 'dueDate', null, 'Left blank'],
  ['logEntry', 'painScore', 0, '0 of 10'],
  ['contact', 'isEmergencyContact', false, 'No'],
  ['medication', 'schedule', [{ kind: 'hourly' }], 'Update the app to read this'],
  ['allergy', 'severity', 3, 'Update the app to read this'],
])('describes %s.%s with value %j as %j', (type, fieldName, value, expected) => {
  expect(describeField(createRecord(type), fieldName, value, context).value).toBe(expected);
});

test('describes only the filled-in fields of a whole record', () => {
  const entry = createRecord('logEntry', { text: 'Slipped.', hasFall: true });

  expect(describeFields(entry, null, context)).toEqual([
    { label: 'Text', value: 'Slipped.' },
    { label: 'When', value: 'Jan 12, 09:41' },
    { label: 'Fall', value: 'Yes' },
  ]);
});
