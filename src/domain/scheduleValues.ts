import type { Schedule } from './records/medication';
import {
  createDosingValues,
  getDosingValues,
  setUnit,
  type DosingValues,
} from './scheduleDosingValues';
import { getSchedulePlan, type Suspension } from './schedulePlan';
import {
  addDays,
  compareLocalDateTimes,
  countDaysBetween,
  MIDNIGHT,
  type LocalDate,
  type LocalDateTime,
} from './time';

const DEFAULT_STEP_DAY_COUNT = 7;

export type EditStart = 'now' | 'tomorrow';

export interface LaterDosingValues extends DosingValues {
  /** False for a change that was added in this form. */
  isStored: boolean;
  /** Null while it shares the instructions of the first dosing. */
  instructions: string | null;
}

export interface SuspensionValues extends Suspension {
  /** True for the stored pause or stop that is in force, whose start cannot change. */
  isInForce: boolean;
}

/** The form's input for the present and future of a schedule. */
export interface ScheduleValues {
  dosing: DosingValues;
  laterDosings: LaterDosingValues[];
  suspensions: SuspensionValues[];
  /** The start of the final stop. */
  end: LocalDateTime | null;
  /** Null until the user overrides the default. */
  editStart: EditStart | null;
}

export function getMidnight(date: LocalDate): LocalDateTime {
  return { date, time: MIDNIGHT };
}

/** Pass an empty `schedule` for a new medication. */
export function getScheduleValues(schedule: Schedule, now: LocalDateTime): ScheduleValues {
  const { dosingSteps, suspensions, end } =
    schedule.length === 0
      ? { dosingSteps: [], suspensions: [], end: null }
      : getSchedulePlan(schedule, now);
  const [dosing = createDosingValues(getMidnight(now.date)), ...laterDosings] = dosingSteps.map(
    (step) => getDosingValues(step, now.date),
  );
  return {
    dosing,
    laterDosings: laterDosings.map((laterDosing) => ({
      ...laterDosing,
      isStored: true,
      instructions: null,
    })),
    suspensions: suspensions.map((suspension) => ({
      ...suspension,
      isInForce: compareLocalDateTimes(suspension.start, now) <= 0,
    })),
    end,
    editStart: null,
  };
}

/** True when the schedule is stopped and the values do not restart it. */
export function isStoppedWithoutRestart({ suspensions }: ScheduleValues): boolean {
  return suspensions.some(({ kind, end, isInForce }) => isInForce && kind === 'stopped' && !end);
}

/** A change added in this form follows the first step's strength and unit until it has its own. */
export function setDosing(values: ScheduleValues, dosing: DosingValues): ScheduleValues {
  const laterDosings = values.laterDosings.map((later) => {
    if (later.isStored) return later;
    const strength = later.strength === values.dosing.strength ? dosing.strength : later.strength;
    const unit = later.unit === values.dosing.unit ? dosing.unit : later.unit;
    return { ...later, ...setUnit(later, unit), strength };
  });
  return { ...values, dosing, laterDosings };
}

/** Proposes a start for one more step, assuming that the last step is as long as the one before. */
function proposeNextStartDate(values: ScheduleValues, today: LocalDate): LocalDate {
  const startDates = [values.dosing, ...values.laterDosings]
    .map(({ start }) => (start.date > today ? start.date : today))
    .sort();
  const lastDate = startDates.at(-1) ?? today;
  const previousDayCount = countDaysBetween(startDates.at(-2) ?? lastDate, lastDate);
  return addDays(lastDate, previousDayCount || DEFAULT_STEP_DAY_COUNT);
}

export function proposeLastDay(values: ScheduleValues, today: LocalDate): LocalDate {
  return addDays(proposeNextStartDate(values, today), -1);
}

export function addLaterDosing(values: ScheduleValues, today: LocalDate): ScheduleValues {
  const laterDosing = {
    instructions: null,
    ...(values.laterDosings.at(-1) ?? values.dosing),
    start: getMidnight(proposeNextStartDate(values, today)),
    isStored: false,
  };
  return { ...values, laterDosings: [...values.laterDosings, laterDosing] };
}

export function addPause(values: ScheduleValues, today: LocalDate): ScheduleValues {
  const start = getMidnight(today);
  const pause = { kind: 'paused', start, end: null, isInForce: false } as const;
  return { ...values, suspensions: [...values.suspensions, pause] };
}

/** Ends the pause or stop in force. An interval's next dose must be chosen again. */
export function endSuspension(values: ScheduleValues, today: LocalDate): ScheduleValues {
  return {
    ...values,
    dosing: { ...values.dosing, nextDoseDate: null },
    suspensions: values.suspensions.map((suspension) =>
      suspension.isInForce ? { ...suspension, end: getMidnight(today) } : suspension,
    ),
  };
}

export function getLastDay({ end }: ScheduleValues): LocalDate | null {
  if (end === null) return null;
  return end.time === MIDNIGHT ? addDays(end.date, -1) : end.date;
}

export function setLastDay(values: ScheduleValues, lastDay: LocalDate | null): ScheduleValues {
  return { ...values, end: lastDay === null ? null : getMidnight(addDays(lastDay, 1)) };
}
