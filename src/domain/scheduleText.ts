import type { Schedule, ScheduleStep } from './records/medication';
import {
  findDosingStep,
  findStepAt,
  getDisplayedStep,
  getIntervalCount,
  isDosingStep,
  isIntervalStep,
  isTimedStep,
  listStepsAfter,
  WEEKDAYS,
  type TimedStep,
} from './schedule';
import { formatStepAmount, getWeekdayName, hasAmountPerTime } from './scheduleAmountText';
import { listStepWeekdays, listUsedDoseTimes } from './scheduleDoseTimes';
import { findNextDoseDate } from './scheduleNextDose';
import { capitalizeFirst, formatList, joinDetails } from './text';
import { addDays, MIDNIGHT, type LocalDateTime } from './time';
import { formatShortDate, formatShortTime, type ClockStyle, type TimeDisplay } from './timeFormat';

const DAILY_TEXT = 'Daily';

/** Whether today has a dose left to record. Text says that a dose is due only for `open`. */
type TodayStatus = 'open' | 'recorded' | 'unknown';

export interface StepText {
  /** `1 tablet`, `2 tablets at 8 AM, 1 tablet at 6 PM`. Empty for a paused or stopped step. */
  amount: string;
  /** `Daily`, `Sundays only`, `Every 3 days`, `As needed`, `Paused` or `Stopped`. */
  frequency: string;
  /** False when `frequency` needs emphasis. */
  isDaily: boolean;
  /** `8 AM and 6 PM`. Empty for a step without dose times. */
  times: string;
  /** The parts on one line, without the strength: `1 tablet · Daily · 8 AM and 6 PM`. */
  summary: string;
}

export interface ScheduleText extends StepText {
  /** The step in force, or the first step when `status` is `notStarted`. */
  step: ScheduleStep;
  status: 'notStarted' | 'active' | 'paused' | 'stopped';
  /** `Starts Jan 20`, `Paused since Jan 12` or `Stopped Nov 3`. Null when `status` is `active`. */
  statusNote: string | null;
  /** `Next dose Jan 15`. Null unless the step is an interval. */
  nextDoseNote: string | null;
  /** One line for each later step: `From Jan 14: …`, `Resumes Jan 16: …`, `Last day Jan 27`. */
  upcomingChanges: string[];
  /** `statusNote`, `nextDoseNote` and `upcomingChanges`, in that order. All dates are absolute. */
  notes: string[];
}

function formatWeekdayFrequency(step: TimedStep): string {
  const weekdays = listStepWeekdays(step);
  if (weekdays.length === WEEKDAYS.length) return DAILY_TEXT;
  if (weekdays.length === 0) return 'No doses';
  return `${formatList(weekdays.map((weekday) => `${getWeekdayName(weekday)}s`))} only`;
}

function formatFrequency(step: ScheduleStep): string {
  if (!isTimedStep(step)) {
    return { asNeeded: 'As needed', paused: 'Paused', stopped: 'Stopped' }[step.kind];
  }
  const weekdayText = formatWeekdayFrequency(step);
  if (!isIntervalStep(step) || (step.kind === 'dayInterval' && step.intervalDays === 1)) {
    return weekdayText;
  }
  const count = getIntervalCount(step);
  const unitName = step.kind === 'dayInterval' ? 'day' : 'month';
  const intervalText = count === 1 ? `Every ${unitName}` : `Every ${count} ${unitName}s`;
  return weekdayText === DAILY_TEXT ? intervalText : `${intervalText}, ${weekdayText}`;
}

export function describeStep(step: ScheduleStep, clockStyle: ClockStyle): StepText {
  const amount = isDosingStep(step) ? capitalizeFirst(formatStepAmount(step, clockStyle)) : '';
  const frequency = formatFrequency(step);
  const doseTimes = isTimedStep(step) ? listUsedDoseTimes(step) : [];
  const times = formatList(doseTimes.map(({ time }) => formatShortTime(time, clockStyle)));
  const amountNamesTimes = isTimedStep(step) && hasAmountPerTime(step);
  return {
    amount,
    frequency,
    isDaily: frequency === DAILY_TEXT,
    times,
    summary: joinDetails([amount, frequency, !amountNamesTimes && times]),
  };
}

/** `Jan 14`, or `Jan 14, 9:30 AM` for a step that starts during a day. */
export function formatStepStart(step: ScheduleStep, display: TimeDisplay): string {
  const dateText = formatShortDate(step.startDate, display);
  return step.startTime === MIDNIGHT
    ? dateText
    : `${dateText}, ${formatShortTime(step.startTime, display)}`;
}

/** Describes the change from `previousStep` to `step`. Names the strength only when it changes. */
function formatStepChange(
  step: ScheduleStep,
  previousStep: ScheduleStep | undefined,
  display: TimeDisplay,
): string {
  const start = formatStepStart(step, display);
  if (step.kind === 'paused') return `Paused from ${start}`;
  if (step.kind === 'stopped') {
    return step.startTime === MIDNIGHT
      ? `Last day ${formatShortDate(addDays(step.startDate, -1), display)}`
      : `Stops ${start}`;
  }
  const firstDoseDate = isIntervalStep(step) ? findNextDoseDate([step], step.startDate) : null;
  const details = joinDetails([
    step.strength !== previousStep?.strength && step.strength && `${step.strength} strength`,
    describeStep(step, display).summary,
    firstDoseDate && `first dose ${formatShortDate(firstDoseDate, display)}`,
  ]);
  const isResuming = previousStep !== undefined && !isDosingStep(previousStep);
  return `${isResuming ? 'Resumes' : 'From'} ${start}: ${details}`;
}

/** Describes each of `steps` as a change from the step that precedes it in `schedule`. */
export function formatStepChanges(
  steps: readonly ScheduleStep[],
  schedule: Schedule,
  display: TimeDisplay,
): string[] {
  return steps.map((step) => formatStepChange(step, schedule[schedule.indexOf(step) - 1], display));
}

/** `Next dose Jan 15`, or `Due Jan 12, then Jan 15` when `display.today` has an open dose. */
export function formatNextDose(
  schedule: Schedule,
  display: TimeDisplay,
  todayStatus: TodayStatus = 'unknown',
): string | null {
  const fromDate = todayStatus === 'recorded' ? addDays(display.today, 1) : display.today;
  const date = findNextDoseDate(schedule, fromDate);
  if (date === null) return null;
  const dateText = formatShortDate(date, display);
  if (date !== display.today) return `Next dose ${dateText}`;
  const followingDate = findNextDoseDate(schedule, addDays(date, 1));
  const todayText = `${todayStatus === 'open' ? 'Due' : 'Scheduled'} ${dateText}`;
  return followingDate === null
    ? todayText
    : `${todayText}, then ${formatShortDate(followingDate, display)}`;
}

function getScheduleStatus(schedule: Schedule, now: LocalDateTime): ScheduleText['status'] {
  const step = getDisplayedStep(schedule, now);
  if (!isDosingStep(step)) return step.kind;
  return findStepAt(schedule, now) ? 'active' : 'notStarted';
}

export function describeSchedule(
  schedule: Schedule,
  now: LocalDateTime,
  display: TimeDisplay,
  todayStatus: TodayStatus = 'unknown',
): ScheduleText {
  const step = getDisplayedStep(schedule, now);
  const status = getScheduleStatus(schedule, now);
  const startDate = formatShortDate(step.startDate, display);
  const statusNote = {
    notStarted: `Starts ${formatStepStart(step, display)}`,
    active: null,
    paused: `Paused since ${startDate}`,
    stopped: `Stopped ${startDate}`,
  }[status];
  const nextDoseNote = isIntervalStep(step) ? formatNextDose(schedule, display, todayStatus) : null;
  const laterSteps = listStepsAfter(schedule, now).filter((laterStep) => laterStep !== step);
  const upcomingChanges = formatStepChanges(laterSteps, schedule, display);
  return {
    ...describeStep(step, display),
    step,
    status,
    statusNote,
    nextDoseNote,
    upcomingChanges,
    notes: [statusNote, nextDoseNote, ...upcomingChanges].filter((note) => note !== null),
  };
}

/** The summary and the notes as sentences, for a dialog or a conflict. Includes the strength. */
export function formatSchedule(
  schedule: Schedule,
  now: LocalDateTime,
  display: TimeDisplay,
): string {
  const { step, summary, notes } = describeSchedule(schedule, now, display);
  const lines = isDosingStep(step)
    ? [joinDetails([step.strength, summary, step.instructions]), ...notes]
    : notes;
  return lines.join('. ');
}

/** The dosing that a paused or stopped schedule had before, or null when it had none. */
export function formatLastDosing(
  schedule: Schedule,
  now: LocalDateTime,
  clockStyle: ClockStyle,
): string | null {
  const step = findDosingStep(schedule, now);
  return step && describeStep(step, clockStyle).summary;
}
