import { FakeCalendar } from '../../test/fakes/FakeCalendar';
import { addRecord } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant } from '../../test/support/storeFixtures';
import { addAppointmentToCalendar, getCalendarStatus } from './appointmentCalendar';

function createFixture() {
  const { binderStore } = createBinderFixture();
  const appointment = addRecord(binderStore, 'appointment', {
    title: 'Biopsy results',
    startsAt: parseInstant('2027-01-14 10:30'),
    providerId: addRecord(binderStore, 'contact').id,
    driverId: addRecord(binderStore, 'member').id,
    location: 'Suite 210',
    notesAfter: 'Stop warfarin.',
  });
  addRecord(binderStore, 'question', { appointmentId: appointment.id });
  return { binderStore, appointment, calendar: new FakeCalendar() };
}

test('adds an event without the reason, questions or notes', async () => {
  const { calendar, binderStore, appointment } = createFixture();

  await addAppointmentToCalendar(calendar, binderStore, appointment);

  expect(calendar.events).toEqual([
    {
      title: 'Mom: Dr. Okafor',
      startsAt: parseInstant('2027-01-14 10:30'),
      endsAt: parseInstant('2027-01-14 11:30'),
      timeZone: 'America/New_York',
      location: 'Suite 210',
      notes: 'Driving: David\nPhone: (555) 010-0119',
    },
  ]);
});

test.each([
  [{ startsAt: 0 }, 'outdated'],
  [{ location: 'Suite 300' }, 'outdated'],
  [{ notesAfter: 'Edited' }, 'added'],
])('after the change %j, the status is %s', async (changedFields, expectedStatus) => {
  const { calendar, binderStore, appointment } = createFixture();
  await addAppointmentToCalendar(calendar, binderStore, appointment);

  expect(getCalendarStatus(binderStore, { ...appointment, ...changedFields })).toBe(expectedStatus);
});

test('does not mark an appointment as added after a failure', async () => {
  const { calendar, binderStore, appointment } = createFixture();
  calendar.result = 'failed';

  await addAppointmentToCalendar(calendar, binderStore, appointment);

  expect(getCalendarStatus(binderStore, appointment)).toBe('notAdded');
});
