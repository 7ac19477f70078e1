import { formatDoseQuantity, formatDoseTime, OUTCOME_LABELS } from '../../domain/doseText';
import { formatQuantity } from '../../domain/quantity';
import type { DoseEvent } from '../../domain/records';
import type { ScheduleStep } from '../../domain/records/medication';
import { isDosingStep } from '../../domain/schedule';
import { describeStep, formatStepStart } from '../../domain/scheduleText';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { getLocalDate, type LocalDate } from '../../domain/time';
import { formatRelativeInstant, type TimeDisplay } from '../../domain/timeFormat';
import type { BinderStore } from '../../store/BinderStore';
import type { HistoryEntry } from '../../store/doseHistory';

interface HistoryText {
  title: string;
  subtitle: string;
  /** The typed note, and who recorded, corrected or removed the event. */
  details: string[];
}

/** `due 8:00 AM`, `due yesterday, 11:00 PM` or `as needed`. */
export function formatDueTime(
  { doseDate: date, doseTime: time }: DoseEvent,
  contextDate: LocalDate,
  display: TimeDisplay,
): string {
  return time === null
    ? 'as needed'
    : `due ${formatDoseTime({ date, time }, contextDate, display)}`;
}

function listAttributions(binderStore: BinderStore, event: DoseEvent, display: TimeDisplay) {
  const formatAction = (verb: string, memberId: string | null, instant: number) =>
    `${verb} by ${binderStore.getMemberName(memberId)}, ${formatRelativeInstant(instant, display)}`;
  const { createdAt, createdBy, deletedAt, fieldTimestamps } = event;
  const attributions: string[] = [];
  if (event.replacesEventId !== null)
    attributions.push(formatAction('Corrected', createdBy, createdAt));
  else if (createdBy !== event.givenBy)
    attributions.push(formatAction('Recorded', createdBy, createdAt));
  if (deletedAt !== null) {
    attributions.push(
      formatAction('Removed', fieldTimestamps.deletedAt?.memberId ?? null, deletedAt),
    );
  }
  return attributions;
}

function describeDoseEvent(
  binderStore: BinderStore,
  event: DoseEvent,
  display: TimeDisplay,
): HistoryText {
  const { status, givenAt, givenBy, note } = event;
  return {
    title: `${OUTCOME_LABELS[status]} ${formatRelativeInstant(givenAt, display)}`,
    subtitle: joinDetails([
      `by ${binderStore.getMemberName(givenBy)}`,
      status === 'given' && formatDoseQuantity(event),
      formatDueTime(event, getLocalDate(givenAt, display.timeZone), display),
    ]),
    details: [...(note === '' ? [] : [note]), ...listAttributions(binderStore, event, display)],
  };
}

function getStepVerb(step: ScheduleStep, previousStep: ScheduleStep | undefined): string {
  if (!isDosingStep(step)) return capitalizeFirst(step.kind);
  if (!previousStep) return 'Started';
  return isDosingStep(previousStep) ? 'Changed' : 'Resumed';
}

export function describeHistoryEntry(
  binderStore: BinderStore,
  entry: HistoryEntry,
  display: TimeDisplay,
): HistoryText {
  switch (entry.kind) {
    case 'dose':
      return describeDoseEvent(binderStore, entry.event, display);
    case 'adjustment': {
      const { kind, quantityThousandths, unit, createdBy, occurredAt } = entry.adjustment;
      return {
        title: `${kind === 'count' ? 'Counted' : 'Refill of'} ${formatQuantity(quantityThousandths, unit)}`,
        subtitle: joinDetails([
          `by ${binderStore.getMemberName(createdBy)}`,
          formatRelativeInstant(occurredAt, display),
        ]),
        details: [],
      };
    }
    case 'step': {
      const { step, previousStep } = entry;
      return {
        title: `${getStepVerb(step, previousStep)} ${formatStepStart(step, display)}`,
        subtitle: isDosingStep(step)
          ? joinDetails([step.strength, describeStep(step, display).summary])
          : '',
        details: [],
      };
    }
  }
}
