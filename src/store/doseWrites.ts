import { findAsNeededQuantity } from '../domain/doseAsNeeded';
import { findOutcome } from '../domain/doseOutcome';
import type { DoseEvent, Medication, RecordFields } from '../domain/records';
import { getDisplayedStep, type ScheduledDose } from '../domain/schedule';
import { getLocalDate, getLocalDateTime } from '../domain/time';
import type { BinderStore } from './BinderStore';
import { listDoseEvents } from './doseEvents';
import type { RecordWriter } from './RecordWriter';
import { WriteRejection, type WriteResult } from './writeResult';

type DoseEventFields = RecordFields<'doseEvent'>;

/** The default is a dose given now, by this member, in the scheduled quantity. */
export type DoseDetails = Partial<
  Pick<DoseEventFields, 'status' | 'givenAt' | 'givenBy' | 'quantityThousandths' | 'note'>
>;

/** `doseEvent` is the dose's outcome: the new event, or the earlier one that takes precedence. */
export interface RecordDoseResult {
  kind: 'recorded' | 'alreadyGiven' | 'alreadySkipped';
  doseEvent: DoseEvent;
}

function getDefaultDetails({ nowMs, memberId }: RecordWriter) {
  return { status: 'given', givenAt: nowMs, givenBy: memberId, note: '' } as const;
}

function createDoseEvent(writer: RecordWriter, fields: DoseEventFields): DoseEvent {
  if (fields.givenAt > writer.nowMs) {
    throw new WriteRejection({ kind: 'invalid', fieldNames: ['givenAt'] });
  }
  if (fields.status === 'given' && fields.quantityThousandths === null) {
    throw new WriteRejection({ kind: 'invalid', fieldNames: ['quantityThousandths'] });
  }
  return writer.createRecord('doseEvent', fields);
}

function writeDose(
  writer: RecordWriter,
  binderStore: BinderStore,
  dose: ScheduledDose,
  details: DoseDetails,
): RecordDoseResult {
  const events = listDoseEvents(binderStore, dose);
  const outcome = findOutcome(events);
  const hasOwnGivenEvent = events.some(
    ({ status, createdBy }) => status === 'given' && createdBy === writer.memberId,
  );
  if (outcome && (hasOwnGivenEvent || details.status === 'skipped')) {
    const kind = outcome.status === 'given' ? 'alreadyGiven' : 'alreadySkipped';
    return { kind, doseEvent: outcome };
  }

  const replacesEventId = outcome?.status === 'skipped' ? outcome.id : null;
  if (replacesEventId !== null) writer.deleteRecord('doseEvent', replacesEventId);
  const doseEvent = createDoseEvent(writer, {
    ...getDefaultDetails(writer),
    medicationId: dose.medicationId,
    doseDate: dose.date,
    doseTime: dose.time,
    strength: dose.strength,
    unit: dose.unit,
    quantityThousandths: dose.quantityThousandths,
    replacesEventId,
    ...details,
  });
  return outcome?.status === 'given'
    ? { kind: 'alreadyGiven', doseEvent: outcome }
    : { kind: 'recorded', doseEvent };
}

/**
 * Records every dose or none. Repeating a call writes nothing. A check-off that follows another
 * member's is stored as a duplicate, because both may have given the dose. A check-off after a
 * skip corrects the skip.
 */
export function recordDoses(
  binderStore: BinderStore,
  doses: readonly ScheduledDose[],
  details: DoseDetails = {},
): WriteResult<RecordDoseResult[]> {
  return binderStore.write((writer) =>
    doses.map((dose) => writeDose(writer, binderStore, dose, details)),
  );
}

export function recordAsNeededDose(
  binderStore: BinderStore,
  medication: Medication,
  details: Omit<DoseDetails, 'status'> = {},
): WriteResult<DoseEvent> {
  return binderStore.write((writer) => {
    const { timeZone } = binderStore;
    // The current step applies to a backdated dose too, since the user entered it in that unit.
    const step = getDisplayedStep(medication.schedule, getLocalDateTime(writer.nowMs, timeZone));
    return createDoseEvent(writer, {
      ...getDefaultDetails(writer),
      medicationId: medication.id,
      doseDate: getLocalDate(details.givenAt ?? writer.nowMs, timeZone),
      doseTime: null,
      strength: step.strength,
      unit: step.unit,
      quantityThousandths: findAsNeededQuantity(step),
      replacesEventId: null,
      ...details,
    });
  });
}

export function undoDose(binderStore: BinderStore, doseEventId: string): WriteResult {
  return undoDoses(binderStore, [doseEventId]);
}

export function undoDoses(binderStore: BinderStore, doseEventIds: readonly string[]): WriteResult {
  return binderStore.write((writer) =>
    doseEventIds.forEach((id) => writer.deleteRecord('doseEvent', id)),
  );
}

/** Deletes the event and adds one that differs by `details`, so the history keeps both. */
export function correctDose(
  binderStore: BinderStore,
  doseEventId: string,
  details: DoseDetails,
): WriteResult<DoseEvent> {
  return binderStore.write((writer) => {
    const original = binderStore.findRecord('doseEvent', doseEventId);
    if (!original) throw new WriteRejection({ kind: 'notFound' });
    writer.deleteRecord('doseEvent', doseEventId);
    // createRecord replaces the envelope of the copied event.
    const corrected = { ...original, ...details, replacesEventId: doseEventId };
    if (corrected.doseTime === null) {
      corrected.doseDate = getLocalDate(corrected.givenAt, binderStore.timeZone);
      corrected.originalEventId ??= original.id;
    }
    return createDoseEvent(writer, corrected);
  });
}
