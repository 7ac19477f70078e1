import { isLogEntryFlagged } from './records/care';
import type {
  Appointment,
  AwayPeriod,
  LogEntry,
  Medication,
  RecordEnvelope,
  Task,
} from './records';

interface Authorship {
  memberId: string;
  /** By the author's clock, which can be long before the change reached this device. */
  changedAt: number;
}

type ChangeSubject =
  | { kind: 'flaggedNote' | 'note'; record: LogEntry }
  | {
      kind: 'medicationAdded' | 'scheduleChanged' | 'directionsChanged' | 'medicationDeleted';
      record: Medication;
    }
  | { kind: 'appointmentNotes'; record: Appointment }
  | { kind: 'taskAdded' | 'taskChanged' | 'taskDone'; record: Task }
  | { kind: 'awayPeriod'; record: AwayPeriod };

/** `id` identifies one version of one fact, so an edit to another field leaves it the same. */
export type RecordChange = ChangeSubject & Authorship & { id: string };

export type ReportedRecord = LogEntry | Medication | Appointment | Task | AwayPeriod;

function getCreationAuthorship({ createdBy, createdAt }: RecordEnvelope): Authorship {
  return { memberId: createdBy, changedAt: createdAt };
}

function findLastEdit<Edited extends RecordEnvelope>(
  { fieldTimestamps }: Edited,
  fieldNames: (keyof Edited & string)[],
): Authorship | null {
  const [timestamp] = fieldNames
    .flatMap((name) => fieldTimestamps[name] ?? [])
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return timestamp ? { memberId: timestamp.memberId, changedAt: timestamp.updatedAt } : null;
}

function createChanges(subject: ChangeSubject, authorship: Authorship | null): RecordChange[] {
  if (!authorship) return [];
  const id = `${subject.record.id}/${subject.kind}/${authorship.changedAt}`;
  return [{ ...subject, ...authorship, id }];
}

function listMedicationChanges(record: Medication): RecordChange[] {
  if (record.deletedAt !== null) {
    const deletion = findLastEdit(record, ['deletedAt']);
    return createChanges({ kind: 'medicationDeleted', record }, deletion);
  }
  const addition = findLastEdit(record, ['deletedAt']) ?? getCreationAuthorship(record);
  const directionsEdit = findLastEdit(record, ['name', 'form', 'route', 'instructions']);
  return [
    ...createChanges({ kind: 'medicationAdded', record }, addition),
    ...createChanges({ kind: 'scheduleChanged', record }, findLastEdit(record, ['schedule'])),
    ...createChanges({ kind: 'directionsChanged', record }, directionsEdit),
  ];
}

function listTaskChanges(record: Task): RecordChange[] {
  if (record.completion) {
    const { doneBy: memberId, doneAt: changedAt } = record.completion;
    return createChanges({ kind: 'taskDone', record }, { memberId, changedAt });
  }
  const edit = findLastEdit(record, ['title', 'assigneeId', 'dueDate', 'completion']);
  return createChanges(
    { kind: edit ? 'taskChanged' : 'taskAdded', record },
    edit ?? getCreationAuthorship(record),
  );
}

/** Lists the latest version of each fact in `record` that the activity feed reports. */
export function listRecordChanges(record: ReportedRecord): RecordChange[] {
  switch (record.type) {
    case 'medication':
      return listMedicationChanges(record);
    case 'task':
      return listTaskChanges(record);
    case 'logEntry':
      return createChanges(
        { kind: isLogEntryFlagged(record) ? 'flaggedNote' : 'note', record },
        findLastEdit(record, ['text', 'occurredAt', 'hasFall', 'painScore', 'hasConfusion']) ??
          getCreationAuthorship(record),
      );
    case 'appointment':
      if (record.notesAfter === '') return [];
      return createChanges(
        { kind: 'appointmentNotes', record },
        findLastEdit(record, ['notesAfter']) ?? getCreationAuthorship(record),
      );
    case 'awayPeriod':
      return createChanges(
        { kind: 'awayPeriod', record },
        findLastEdit(record, ['startsAt', 'endsAt', 'reason', 'note']) ??
          getCreationAuthorship(record),
      );
  }
}
