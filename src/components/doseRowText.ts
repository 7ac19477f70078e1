import type { DayDose, DoseStatus } from '../domain/doseStatus';
import {
  formatDoseDirections,
  formatDoseQuantity,
  formatEventTime,
  getReplacementLabel,
} from '../domain/doseText';
import { getInstructionsAt, getInstructionsTime } from '../domain/medicationInstructions';
import type { DoseEvent } from '../domain/records';
import type { ScheduleStep } from '../domain/records/medication';
import { isDosingStep } from '../domain/schedule';
import { describeStep } from '../domain/scheduleText';
import { joinDetails } from '../domain/text';
import { formatTime, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { findRecentGivenDose, hasDuplicateMedication } from '../store/doseCautions';
import { listDoseEvents } from '../store/doseEvents';

const OPEN_STATUS_LABELS: Partial<Record<DoseStatus, string>> = {
  missed: 'Missed',
  beforeAdded: 'Before it was added',
  away: 'While away',
  replaced: 'Before the change',
};

interface DoseRowText {
  /** The outcome of a recorded dose, or the directions of an open one. */
  summary: string;
  statusLabel: string | null;
  note: string;
  /** Schedule changes, and other doses that may also have been given. */
  warnings: string[];
}

function formatReplacement(step: ScheduleStep, display: TimeDisplay): string {
  const change = `${getReplacementLabel(step)} at ${formatTime(step.startTime, display)}`;
  if (!isDosingStep(step)) return `${change}.`;
  return `${change}. New schedule: ${joinDetails([step.strength, describeStep(step, display).summary])}`;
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
    const { replacingStep, medication } = dose;
    const directions = formatDoseDirections(dose, medication, getInstructionsTime(dose));
    const formatUnlisted = (event: DoseEvent) =>
      event.doseTime === null
        ? `An as-needed dose was given ${formatGiven(event)}.`
        : `The ${formatTime(event.doseTime, display)} dose of an earlier schedule was given ${formatGiven(event)}.`;
    const recentEvent = findRecentGivenDose(binderStore, dose);
    const warnings = [
      replacingStep && formatReplacement(replacingStep, display),
      ...dose.unlistedGivenEvents.map(formatUnlisted),
      recentEvent && `Last given ${formatGiven(recentEvent)}.`,
      hasDuplicateMedication(binderStore, dose) && 'Listed twice at this time.',
    ];
    return {
      summary: replacingStep
        ? joinDetails([
            `Was ${formatDoseQuantity(dose) ?? 'an amount that varies'}`,
            getInstructionsAt(medication, dose),
          ])
        : directions,
      statusLabel:
        OPEN_STATUS_LABELS[dose.status] ?? (binderStore.canEdit ? null : 'Not recorded yet'),
      note: '',
      warnings: warnings.filter((warning) => typeof warning === 'string'),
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
