import { formatMedicationName } from '../domain/medicationName';
import { formatQuantity } from '../domain/quantity';
import type { DoseEvent, Medication } from '../domain/records';
import type { ScheduleStep } from '../domain/records/medication';
import { isTimedStep } from '../domain/schedule';
import { formatLastDosing } from '../domain/scheduleText';
import { capitalizeFirst } from '../domain/text';
import { getLocalDateTime } from '../domain/time';
import { formatInstant, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { findLastGivenDose } from '../store/doses';
import { listCurrentMedications } from '../store/medications';
import { describeMedication } from '../store/medicationText';
import { listMedicationConflictTexts } from './conflictText';

export interface MedicationLine {
  id: string;
  /** With the strength. */
  name: string;
  /** The amount and the route. */
  dose: string;
  instructions: string;
  frequency: string;
  isDaily: boolean;
  times: string;
  purpose: string;
  /** A pause, the next dose of an interval, and coming changes. */
  notes: string[];
  /** `amount` is null when it is the schedule's one fixed amount. */
  lastDose: { time: string; amount: string | null } | null;
}

export interface MedicationList {
  lines: MedicationLine[];
  conflicts: string[];
}

function isOnlyAmountOfStep(event: DoseEvent, step: ScheduleStep): boolean {
  return (
    isTimedStep(step) &&
    event.strength === step.strength &&
    event.unit === step.unit &&
    step.doseTimes.every(
      ({ quantity }) =>
        quantity.kind === 'fixed' && quantity.quantityThousandths === event.quantityThousandths,
    )
  );
}

function formatLastDoseAmount(event: DoseEvent, step: ScheduleStep): string | null {
  if (event.quantityThousandths === null || isOnlyAmountOfStep(event, step)) return null;
  const amount = formatQuantity(event.quantityThousandths, event.unit);
  const hasOtherStrength = event.strength !== '' && event.strength !== step.strength;
  return hasOtherStrength ? `${amount} (${event.strength})` : amount;
}

function createMedicationLine(
  binderStore: BinderStore,
  medication: Medication,
  display: TimeDisplay,
  nowMs: number,
): MedicationLine {
  const { id, name, route, purpose, schedule } = medication;
  const now = getLocalDateTime(nowMs, display.timeZone);
  const text = describeMedication(binderStore, medication, now, display);
  const { step, status, amount, times, instructions } = text;
  const lastDosing = status === 'paused' ? formatLastDosing(schedule, now, display) : null;
  const event = findLastGivenDose(binderStore, id);
  const hasNotStarted = status === 'notStarted';
  return {
    id,
    name: formatMedicationName(name, step.strength),
    dose: capitalizeFirst([amount, route].filter(Boolean).join(', ')),
    instructions,
    frequency: hasNotStarted ? `Not started yet. ${text.frequency}` : text.frequency,
    isDaily: text.isDaily && !hasNotStarted,
    times,
    purpose,
    notes: lastDosing ? [...text.notes, `Before the pause: ${lastDosing}`] : text.notes,
    lastDose: event && {
      time: formatInstant(event.givenAt, display),
      amount: formatLastDoseAmount(event, step),
    },
  };
}

export function readMedicationList(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
): MedicationList {
  return {
    lines: listCurrentMedications(binderStore, nowMs).map(({ medication }) =>
      createMedicationLine(binderStore, medication, display, nowMs),
    ),
    conflicts: listMedicationConflictTexts(binderStore, display, nowMs),
  };
}
