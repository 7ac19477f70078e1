import { mergeVisitNotes } from '../domain/appointment';
import type { AppointmentDraft, AppointmentWithQuestions } from '../domain/appointmentDraft';
import type { Appointment, Question } from '../domain/records';
import { getChangedFields } from '../domain/records/editRecord';
import { compareLocalDateTimes, getLocalDateTime, resolveInstant } from '../domain/time';
import type { BinderStore } from './BinderStore';
import type { RecordWriter } from './RecordWriter';
import { WriteRejection, type WriteResult } from './writeResult';

/** An appointment's notes as they were when the form opened. */
type OriginalNotes = Pick<Appointment, 'id' | 'notesAfter'>;

function createQuestions(
  binderStore: BinderStore,
  writer: RecordWriter,
  appointmentId: string,
  texts: string[],
): void {
  // Records of one write share `createdAt` and then sort by ID, so ascending IDs keep the order.
  const ids = texts.map(() => binderStore.store.generateId()).sort();
  texts.forEach((text, index) =>
    writer.createRecord('question', { appointmentId, text, isAsked: false }, ids[index]),
  );
}

/** Applies only the differences from `originalQuestions`, so concurrent additions survive. */
function saveQuestions(
  binderStore: BinderStore,
  writer: RecordWriter,
  appointmentId: string,
  originalQuestions: readonly Question[],
  drafts: AppointmentDraft['questions'],
): void {
  for (const { id, text: originalText } of originalQuestions) {
    const text = drafts.find(({ questionId }) => questionId === id)?.text ?? '';
    if (text === '') {
      writer.deleteRecord('question', id);
    } else if (text !== originalText) {
      // Another member may have deleted the question while this one was editing its text.
      writer.restoreRecord('question', id);
      writer.updateRecord('question', id, { text });
    }
  }
  const addedTexts = drafts
    .filter(({ questionId, text }) => questionId === null && text !== '')
    .map(({ text }) => text);
  createQuestions(binderStore, writer, appointmentId, addedTexts);
}

function mergeWithStoredNotes(
  binderStore: BinderStore,
  original: OriginalNotes,
  editedNotes: string,
): string {
  const storedNotes = binderStore.findRecord('appointment', original.id)?.notesAfter ?? '';
  return mergeVisitNotes(original.notesAfter, editedNotes, storedNotes);
}

export function saveVisitNotes(
  binderStore: BinderStore,
  original: OriginalNotes,
  editedNotes: string,
): WriteResult<Appointment> {
  return binderStore.write((writer) =>
    writer.updateRecord('appointment', original.id, {
      notesAfter: mergeWithStoredNotes(binderStore, original, editedNotes),
    }),
  );
}

/** `original` holds the records as they were when the form opened, or is null to create them. */
export function saveAppointment(
  binderStore: BinderStore,
  original: AppointmentWithQuestions | null,
  { start, questions, notesAfter, ...otherFields }: AppointmentDraft,
): WriteResult<Appointment> {
  const { timeZone } = binderStore;
  const previous = original?.appointment;
  const isStartUnchanged =
    previous && compareLocalDateTimes(start, getLocalDateTime(previous.startsAt, timeZone)) === 0;
  const startsAt = isStartUnchanged
    ? previous.startsAt
    : resolveInstant(start.date, start.time, timeZone);
  const fields = { ...otherFields, startsAt };

  return binderStore.write((writer) => {
    const appointment = previous
      ? writer.updateRecord('appointment', previous.id, {
          ...getChangedFields(previous, fields),
          notesAfter: mergeWithStoredNotes(binderStore, previous, notesAfter),
        })
      : writer.createRecord('appointment', { ...fields, notesAfter });
    saveQuestions(binderStore, writer, appointment.id, original?.questions ?? [], questions);
    return appointment;
  });
}

export function addQuestion(
  binderStore: BinderStore,
  appointmentId: string,
  text: string,
): WriteResult {
  return binderStore.write((writer) => {
    if (!binderStore.findRecord('appointment', appointmentId)) {
      throw new WriteRejection({ kind: 'notFound' });
    }
    createQuestions(binderStore, writer, appointmentId, [text]);
  });
}

export function setQuestionAsked(
  binderStore: BinderStore,
  questionId: string,
  isAsked: boolean,
): WriteResult<Question> {
  return binderStore.write((writer) => writer.updateRecord('question', questionId, { isAsked }));
}
