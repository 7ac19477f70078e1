import { type } from 'arktype';
import { parseInstant, TIME_ZONE } from '../../test/support/storeFixtures';
import { createAwayDraft, createAwayDraftSchema } from './awayDraft';

const DISPLAY = { timeZone: TIME_ZONE, today: '2027-01-12', uses24HourClock: true };

function getNoon(day) {
  return parseInstant(`2027-01-${String(day).padStart(2, '0')} 12:00`);
}

function createStay(startDay, endDay) {
  const endsAt = endDay === null ? null : getNoon(endDay);
  return { startsAt: getNoon(startDay), endsAt, reason: 'away', note: '' };
}

function findError(stay, otherStay) {
  const schema = createAwayDraftSchema([otherStay], DISPLAY, () => getNoon(12));
  const result = schema(createAwayDraft(stay, TIME_ZONE));
  return result instanceof type.errors
    ? { fieldName: result[0].path[0], message: result[0].message }
    : null;
}

test.each([
  ['a future start', 13, null, 'start', 'That time is still ahead. Choose now or earlier.'],
  ['a future end', 10, 13, 'end', 'That time is still ahead. Choose now or earlier.'],
  ['an end before the start', 10, 9, 'end', 'Choose a time after it began, Jan 10, 12:00.'],
  [
    'a start before the last return',
    5,
    null,
    'start',
    'This overlaps a stay that ended Jan 6, 12:00.',
  ],
  ['an end inside the next stay', 2, 5, 'end', 'This overlaps a stay that began Jan 4, 12:00.'],
])('rejects %s', (_title, startDay, endDay, fieldName, message) => {
  const error = findError(createStay(startDay, endDay), createStay(4, 6));

  expect(error).toEqual({ fieldName, message });
});

test('accepts a start at the last return', () => {
  expect(findError(createStay(6, null), createStay(4, 6))).toBeNull();
});

test('accepts a second open stay', () => {
  expect(findError(createStay(6, null), createStay(4, null))).toBeNull();
});
