import { parseInstant } from '../../test/support/storeFixtures';
import { findAwayPeriodAt, groupAwayStays } from './awayPeriod';

function getNoon(day) {
  return day === null ? null : parseInstant(`2027-01-${String(day).padStart(2, '0')} 12:00`);
}

function createPeriod(startDay, endDay, fields = {}) {
  const startsAt = getNoon(startDay);
  const id = `period-${startDay}`;
  return {
    id,
    createdAt: startsAt,
    startsAt,
    endsAt: getNoon(endDay),
    reason: 'away',
    note: '',
    ...fields,
  };
}

describe('findAwayPeriodAt', () => {
  test('excludes the instant of the return', () => {
    expect(findAwayPeriodAt([createPeriod(2, 4)], getNoon(4))).toBeNull();
  });

  test('ends an open period at the return of an overlapping one', () => {
    const periods = [createPeriod(2, 5), createPeriod(3, null)];

    expect(findAwayPeriodAt(periods, getNoon(6))).toBeNull();
  });

  test('keeps open a period that starts after the last return', () => {
    const periods = [createPeriod(2, 5), createPeriod(6, null)];

    expect(findAwayPeriodAt(periods, getNoon(7))).toMatchObject({ endsAt: null });
  });

  test('keeps a period open across an archived span', () => {
    const periods = [createPeriod(2, null), createPeriod(3, 5, { reason: 'archived' })];

    expect(findAwayPeriodAt(periods, getNoon(6))).toMatchObject({ endsAt: null });
  });
});

describe('groupAwayStays', () => {
  test('merges overlapping periods and keeps both notes', () => {
    const periods = [
      createPeriod(3, null, { reason: 'hospital', note: 'Room 412' }),
      createPeriod(2, null, { note: 'St. Mary’s' }),
    ];

    expect(groupAwayStays(periods)).toEqual([
      {
        periodIds: ['period-2', 'period-3'],
        startsAt: getNoon(2),
        endsAt: null,
        reason: 'hospital',
        note: 'St. Mary’s\nRoom 412',
      },
    ]);
  });

  test('keeps consecutive stays separate', () => {
    expect(groupAwayStays([createPeriod(2, 4), createPeriod(4, null)])).toHaveLength(2);
  });

  test('omits archived spans', () => {
    expect(groupAwayStays([createPeriod(2, 4, { reason: 'archived' })])).toEqual([]);
  });
});
