import { formatRecordTitle } from './recordTitle';

const LOG_ENTRY = { type: 'logEntry', hasFall: false, painScore: null, hasConfusion: false };

test('joins the lines of a note', () => {
  expect(formatRecordTitle({ ...LOG_ENTRY, text: 'Slept well.\n\nAte.' })).toBe('Slept well. Ate.');
});

test('truncates a long note between code points', () => {
  expect(formatRecordTitle({ ...LOG_ENTRY, text: '😀'.repeat(81) })).toBe(`${'😀'.repeat(79)}…`);
});

test('names a note without text by its flags', () => {
  const entry = { ...LOG_ENTRY, text: '', hasFall: true, painScore: 4 };

  expect(formatRecordTitle(entry)).toBe('Fall, Pain 4 of 10');
});

test('names a record without a title by its kind', () => {
  expect(formatRecordTitle({ type: 'appointment', title: '' })).toBe('Appointment');
});
