import type { RecordFields } from '../../src/domain/records';
import type { BinderStore } from '../../src/store/BinderStore';
import type { SamplePeople } from './samplePeople';
import type { SampleTimeline } from './SampleTimeline';

const QUESTIONS = [
  'Does the fall change anything about the blood thinner?',
  'Why are her ankles swollen in the evening?',
  'When is the next pacemaker check?',
];
const DONE_TASK_TITLES = [
  'Renew parking permit',
  'Order groceries',
  'Refill the pill organizer',
  'Pay the water bill',
  'Change hearing aid batteries',
];

function addLogEntries(
  binderStore: BinderStore,
  timeline: SampleTimeline,
  { annaId, davidId }: SamplePeople,
): void {
  const addEntry = (
    memberId: string,
    dayOffset: number,
    time: string,
    text: string,
    flags: Partial<RecordFields<'logEntry'>> = {},
  ) =>
    timeline.writeAs(binderStore, memberId, timeline.getInstant(dayOffset, time), (writer) =>
      writer.createRecord('logEntry', {
        text,
        occurredAt: writer.nowMs,
        hasFall: false,
        painScore: null,
        hasConfusion: false,
        ...flags,
      }),
    );
  addEntry(davidId, -11, '19:20', 'Knee was sore after the stairs at church.', { painScore: 3 });
  addEntry(annaId, -6, '13:05', 'Lunch with Joan. Laughed a lot and napped after.');
  addEntry(annaId, -3, '16:40', 'Asked twice what day it was.', { hasConfusion: true });
  addEntry(
    davidId,
    -3,
    '21:15',
    'Slipped getting out of the tub. Bruised left hip, did not hit her head.',
    { hasFall: true, painScore: 4 },
  );
  addEntry(
    davidId,
    -1,
    '20:10',
    'Hip is less tender. Watched her quiz show and went to bed at eight.',
  );
  addEntry(annaId, 0, '08:30', 'Ate all of breakfast and walked to the mailbox. In good spirits.');
}

function addAppointments(
  binderStore: BinderStore,
  timeline: SampleTimeline,
  people: SamplePeople,
): void {
  const addAppointment = (
    fields: Omit<RecordFields<'appointment'>, 'notesAfter'>,
    notesAfter = '',
  ) =>
    timeline.writeSetup(binderStore, (writer) =>
      writer.createRecord('appointment', { ...fields, notesAfter }),
    ).id;
  const cardiology = {
    providerId: people.cardiologistId,
    location: 'Riverside Heart Center, suite 210',
  };

  addAppointment(
    {
      ...cardiology,
      title: 'Heart check',
      startsAt: timeline.getInstant(-70, '14:00'),
      driverId: people.annaId,
    },
    'Stopping warfarin. Come back in ten weeks with a list of morning weights.',
  );
  const appointmentId = addAppointment({
    ...cardiology,
    title: 'Follow-up',
    startsAt: timeline.getInstant(2, '10:30'),
    driverId: people.davidId,
  });
  addAppointment({
    title: 'Yearly physical',
    providerId: people.primaryDoctorId,
    location: 'Alder Family Practice',
    startsAt: timeline.getInstant(16, '09:15'),
    driverId: null,
  });
  for (const text of QUESTIONS) {
    timeline.writeSetup(binderStore, (writer) =>
      writer.createRecord('question', { appointmentId, text, isAsked: false }),
    );
  }
}

function addTasks(
  binderStore: BinderStore,
  timeline: SampleTimeline,
  { annaId, davidId }: SamplePeople,
): void {
  const addTask = (fields: RecordFields<'task'>) =>
    timeline.writeSetup(binderStore, (writer) => writer.createRecord('task', fields));
  addTask({
    title: 'Call about the hearing aid',
    assigneeId: annaId,
    dueDate: timeline.getDate(-4),
    completion: null,
  });
  addTask({
    title: 'Pick up apixaban',
    assigneeId: annaId,
    dueDate: timeline.getDate(1),
    completion: null,
  });
  addTask({ title: 'Put up a grab bar', assigneeId: null, dueDate: null, completion: null });
  DONE_TASK_TITLES.forEach((title, index) => {
    const doneBy = index % 3 === 0 ? davidId : annaId;
    const doneAt = timeline.getInstant(-1 - index * 2, '15:00');
    addTask({ title, assigneeId: doneBy, dueDate: null, completion: { doneAt, doneBy } });
  });
}

export function addSampleCare(
  binderStore: BinderStore,
  timeline: SampleTimeline,
  people: SamplePeople,
): void {
  addLogEntries(binderStore, timeline, people);
  addAppointments(binderStore, timeline, people);
  addTasks(binderStore, timeline, people);
}
