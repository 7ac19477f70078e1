// Runs as a child process, because a process reads its TZ variable outside Jest's sandbox.
import { listScheduledDoses } from '../../src/domain/schedule';
import {
  addCalendarMonths,
  calculateAge,
  getLocalDateTime,
  getWeekday,
  listDates,
} from '../../src/domain/time';
import { formatDatePattern } from '../../src/domain/timeFormat';
import { createDoseTime, createStep } from './recordFixtures';

const TIME_ZONE = 'America/New_York';

function listInstants(stepFields, firstDate, lastDate = firstDate) {
  const medication = { id: 'medication', schedule: [createStep(stepFields)] };
  return listDates(firstDate, lastDate)
    .flatMap((date) => listScheduledDoses(medication, date, TIME_ZONE))
    .map(({ scheduledAt }) => `${new Date(scheduledAt).toISOString().slice(0, 16)}Z`);
}

const everyTwoDays = { kind: 'dayInterval', intervalDays: 2, anchorDate: '2027-03-13' };
const monthly = { kind: 'monthInterval', intervalMonths: 1, anchorDate: '2027-01-31' };

console.log(
  JSON.stringify({
    processOffsetMinutes: new Date('2027-01-12T12:00Z').getTimezoneOffset(),
    dailyAcrossTransition: listInstants({}, '2027-03-13', '2027-03-14'),
    skippedTime: listInstants({ doseTimes: [createDoseTime('02:30')] }, '2027-03-14'),
    repeatedTime: listInstants({ doseTimes: [createDoseTime('01:30')] }, '2027-11-07'),
    intervalAcrossTransition: listInstants(everyTwoDays, '2027-03-13', '2027-03-16'),
    monthEnd: listInstants(monthly, '2027-02-01', '2027-03-31'),
    weekdays: listInstants({ kind: 'weekdays', weekdays: [1, 4] }, '2027-01-11', '2027-01-18'),
    localDateTime: getLocalDateTime(Date.parse('2027-01-12T04:30Z'), TIME_ZONE),
    birthDate: formatDatePattern('1947-10-14', 'MMMM d, yyyy'),
    ages: ['2027-10-13', '2027-10-14'].map((today) => calculateAge('1947-10-14', today)),
    clampedMonth: addCalendarMonths('2027-01-31', 1),
    weekday: getWeekday('2027-01-12'),
  }),
);
