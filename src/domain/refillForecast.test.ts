import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { calculateRefillStatus, formatRefillStatus } from './refillForecast';

const NOW = { date: '2027-01-12', time: '09:41' };
const twiceDaily = createStep({ doseTimes: [createDoseTime('08:00'), createDoseTime('18:00')] });

function getStatus(schedule, quantityThousandths) {
  const quantity = { quantityThousandths, unit: schedule[0].unit };
  return calculateRefillStatus({ schedule, refillWarningDays: 7 }, quantity, NOW);
}

test('a daily schedule counts all of today', () => {
  expect(getStatus([twiceDaily], 12_000)).toMatchObject({
    daysRemaining: 6,
    runOutDate: '2027-01-18',
  });
});

test.each([
  [15_000, true],
  [16_000, false],
])('%d thousandths twice daily has isLow %s at a 7-day threshold', (quantityThousandths, isLow) => {
  expect(getStatus([twiceDaily], quantityThousandths).isLow).toBe(isLow);
});

test('warningDate is the date on which the forecast reaches the threshold', () => {
  expect(getStatus([twiceDaily], 20_000).warningDate).toBe('2027-01-15');
});

test('0.3 mL at 0.1 mL daily lasts 3 days', () => {
  const step = createStep({ unit: 'mL', doseTimes: [createDoseTime('08:00', 100)] });

  expect(getStatus([step], 300).daysRemaining).toBe(3);
});

test('80 tablets at 2 every 3 days last 120 days', () => {
  const doseTimes = [createDoseTime('08:00', 2000)];
  const step = createStep({
    kind: 'dayInterval',
    intervalDays: 3,
    anchorDate: NOW.date,
    doseTimes,
  });

  expect(getStatus([step], 80_000).daysRemaining).toBe(120);
});

test('a course that ends before its quantity has no warning', () => {
  const stop = createStep({ kind: 'stopped', startDate: '2027-01-15' });

  expect(getStatus([twiceDaily, stop], 6000)).toMatchObject({ isLow: false, warningDate: null });
});

test('a pause extends the forecast', () => {
  const pause = createStep({ kind: 'paused', startDate: '2027-01-13' });
  const resume = createStep({ startDate: '2027-01-20' });

  expect(getStatus([createStep(), pause, resume], 2000).runOutDate).toBe('2027-01-21');
});

test('doses in a coming unit do not consume the quantity', () => {
  const liquidStep = createStep({ startDate: '2027-01-14', unit: 'mL' });

  expect(getStatus([createStep(), liquidStep], 3000).daysRemaining).toBeNull();
});

test('a variable dose has no forecast', () => {
  const step = createStep({ doseTimes: [{ time: '08:00', quantity: { kind: 'variable' } }] });

  expect(getStatus([step], 1000)).toMatchObject({ daysRemaining: null, isLow: false });
});

test('a medication that was stopped today has no warning', () => {
  const stop = createStep({ kind: 'stopped', startDate: NOW.date, startTime: '09:00' });

  expect(getStatus([twiceDaily, stop], 0).isLow).toBe(false);
});

test.each([
  [3000, 'Running low'],
  [3001, null],
])(
  'an as-needed medication with %d thousandths has the label %s',
  (quantityThousandths, expected) => {
    const status = getStatus([createStep({ kind: 'asNeeded' })], quantityThousandths);

    expect(formatRefillStatus(status)).toBe(expected);
  },
);

test.each([
  [0, 'None left'],
  [1000, 'Less than a day left'],
  [2000, '1 day left'],
])('%d thousandths twice daily has the label %s', (quantityThousandths, expected) => {
  expect(formatRefillStatus(getStatus([twiceDaily], quantityThousandths))).toBe(expected);
});
