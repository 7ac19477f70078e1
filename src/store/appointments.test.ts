import { addRecord, updateRecord } from '../../test/support/recordFixtures';
import { createBinderFixture, parseInstant, TIME_ZONE } from '../../test/support/storeFixtures';
import { createAppointmentDraft } from '../domain/appointmentDraft';
import { listAppointments, listNextAppointments, listQuestions } from './appointments';
import { addQuestion, saveAppointment } from './appointmentWrites';

const DISPLAY = { timeZone: TIME_ZONE, today: '2027-01-12' };

/** Each appointment's title is its local start time. */
function createFixture(...startTimes) {
  const { binderStore } = createBinderFixture();
  for (const title of startTimes) {
    addRecord(binderStore, 'appointment', { title, startsAt: parseInstant(title) });
  }
  return binderStore;
}

describe('listing', () => {
  test('lists upcoming appointments ascending, then past ones descending, up to the limit', () => {
    const binderStore = createFixture(
      '2026-12-01 09:00',
      '2027-02-01 09:00',
      '2027-01-05 09:00',
      '2027-01-14 09:00',
    );

    const items = listAppointments(binderStore, parseInstant('2027-01-12 09:41'), 3);

    expect(items.map(({ appointment }) => appointment.title)).toEqual([
      '2027-01-14 09:00',
      '2027-02-01 09:00',
      '2027-01-05 09:00',
    ]);
  });

  test.each([
    ['2027-01-12 08:00', '2027-01-12 23:59', true],
    ['2027-01-12 08:00', '2027-01-13 00:00', false],
    ['2027-01-12 23:30', '2027-01-13 00:15', true],
  ])('for a start of %s at %s, isUpcoming is %s', (startTime, now, expected) => {
    const [item] = listAppointments(createFixture(startTime), parseInstant(now), 40);

    expect(item.isUpcoming).toBe(expected);
  });

  test('returns the appointment in progress with the next one', () => {
    const binderStore = createFixture(
      '2027-01-12 06:00',
      '2027-01-12 09:00',
      '2027-01-12 10:30',
      '2027-01-14 09:00',
    );

    const appointments = listNextAppointments(binderStore, parseInstant('2027-01-12 09:41'));

    expect(appointments.map(({ title }) => title)).toEqual([
      '2027-01-12 09:00',
      '2027-01-12 10:30',
    ]);
  });
});

describe('saving', () => {
  function openForm() {
    const binderStore = createFixture();
    const appointment = addRecord(binderStore, 'appointment');
    const question = addRecord(binderStore, 'question', { appointmentId: appointment.id });
    const original = { appointment, questions: [question] };
    const saveDraft = (changes) =>
      saveAppointment(binderStore, original, {
        ...createAppointmentDraft(original, DISPLAY),
        ...changes,
      });
    const listTexts = () => listQuestions(binderStore, appointment.id).map(({ text }) => text);
    return { binderStore, appointment, question, saveDraft, listTexts };
  }

  test('keeps the order of questions that are added together', () => {
    const { saveDraft, listTexts } = openForm();
    const texts = ['H', 'B', 'F', 'A', 'E', 'C', 'G', 'D'];

    saveDraft({ questions: texts.map((text) => ({ questionId: null, text })) });

    expect(listTexts()).toEqual(texts);
  });

  test('deletes a question whose text was cleared', () => {
    const { question, saveDraft, listTexts } = openForm();

    saveDraft({ questions: [{ questionId: question.id, text: '' }] });

    expect(listTexts()).toEqual([]);
  });

  test('keeps a question that was added while the form was open', () => {
    const { binderStore, appointment, saveDraft, listTexts } = openForm();
    addQuestion(binderStore, appointment.id, 'Concurrent');

    saveDraft({ questions: [] });

    expect(listTexts()).toEqual(['Concurrent']);
  });

  test('keeps the edited text of a question that was deleted while the form was open', () => {
    const { binderStore, question, saveDraft, listTexts } = openForm();
    binderStore.write((writer) => writer.deleteRecord('question', question.id));

    saveDraft({ questions: [{ questionId: question.id, text: 'Edited' }] });

    expect(listTexts()).toEqual(['Edited']);
  });

  test('keeps a start time that was changed while the form was open', () => {
    const { binderStore, appointment, saveDraft } = openForm();
    const startsAt = parseInstant('2027-03-01 11:00');
    updateRecord(binderStore, 'appointment', appointment.id, { startsAt });

    expect(saveDraft({ location: 'Suite 210' }).value.startsAt).toBe(startsAt);
  });

  test.each([
    ['Mine', 'Theirs\n\nMine'],
    ['', 'Theirs'],
  ])('saving notes %j keeps notes that arrived while the form was open', (notesAfter, expected) => {
    const { binderStore, appointment, saveDraft } = openForm();
    updateRecord(binderStore, 'appointment', appointment.id, { notesAfter: 'Theirs' });

    expect(saveDraft({ notesAfter }).value.notesAfter).toBe(expected);
  });

  test('rejects a question for a deleted appointment', () => {
    const { binderStore, appointment } = openForm();
    binderStore.write((writer) => writer.deleteRecord('appointment', appointment.id));

    expect(addQuestion(binderStore, appointment.id, 'Late')).toEqual({ kind: 'notFound' });
  });
});
