import type { DayDose, DoseStatus } from '../domain/doseStatus';
import { formatDoseDirections, formatDoseQuantity, formatEventTime } from '../domain/doseText';
import type { DoseEvent } from '../domain/records';
import { joinDetails } from '../domain/text';
import { formatTime, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { listDoseEvents } from '../store/doseEvents';

const OPEN_STATUS_LABELS: Partial<Record<DoseStatus, string>> = {
  missed: 'Missed',
  beforeAdded: 'Before it was added',
  away: 'While away',
};

export interface DoseRowText {
  /** The outcome of a recorded dose, or the directions of an open one. */
  summary: string;
  statusLabel: string | null;
  note: string;
  /** Other doses that may also have been given. */
  warnings: string[];
}

export function describeDoseRow(
  binderStore: BinderStore,
  dose: DayDose,
  display: TimeDisplay,
): DoseRowText {
  const formatGiven = (event: DoseEvent) =>
    `${formatEventTime(event, dose.date, display)} by ${binderStore.getMemberName(event.givenBy)}`;
  const { outcome } = dose;

  if (!outcome) {
    const formatUnlisted = (event: DoseEvent) =>
      event.doseTime === null
        ? `An as-needed dose was given ${formatGiven(event)}.`
        : `The ${formatTime(event.doseTime, display)} dose of an earlier schedule was given ${formatGiven(event)}.`;
    return {
      summary: formatDoseDirections(dose, dose.medication),
      statusLabel:
        OPEN_STATUS_LABELS[dose.status] ?? (binderStore.canEdit ? null : 'Not recorded yet'),
      note: '',
      warnings: dose.unlistedGivenEvents.map(formatUnlisted),
    };
  }

  return {
    summary:
      outcome.status === 'given'
        ? joinDetails([
            `Given ${formatGiven(outcome)}`,
            !dose.hasScheduledQuantity && formatDoseQuantity(dose),
          ])
        : `Skipped by ${binderStore.getMemberName(outcome.givenBy)}`,
    statusLabel: null,
    note: outcome.note,
    warnings: listDoseEvents(binderStore, dose)
      .filter(({ id, status }) => id !== outcome.id && status === 'given')
      .map((event) => `Also checked off ${formatGiven(event)}.`),
  };
}
