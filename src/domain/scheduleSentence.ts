import type { Schedule } from './records/medication';
import {
  isDosingStep,
  isTimedStep,
  listDoseOccurrences,
  findStepAt,
  type DosingStep,
} from './schedule';
import { formatDoseAmount, hasAmountPerTime } from './scheduleAmountText';
import { listReplacedSteps } from './scheduleEdit';
import { resolveEditStart } from './scheduleEditStart';
import { describeSchedule, describeStep, formatNextDose, formatStepChanges } from './scheduleText';
import type { EditStart } from './scheduleValues';
import { formatList } from './text';
import type { LocalDateTime } from './time';
import { formatShortTime, type TimeDisplay } from './timeFormat';

/** `1 tablet, daily at 8 AM and 6 PM.` */
function formatStepSentence(step: DosingStep, display: TimeDisplay): string {
  const { amount, frequency, times } = describeStep(step, display);
  const timeText = isTimedStep(step) && !hasAmountPerTime(step) ? ` at ${times}` : '';
  if (/[,;:]/.test(amount)) return `${frequency}${timeText}. ${amount}.`;
  const frequencyText = frequency.replace(/^(Daily|Every|As needed)/, (word) => word.toLowerCase());
  return `${amount}, ${frequencyText}${timeText}.`;
}

/** `Today: 1 tablet at 8 AM and 2 tablets at 6 PM`. Null when only as-needed doses apply today. */
function formatTodaysDoses(
  schedule: Schedule,
  now: LocalDateTime,
  display: TimeDisplay,
): string | null {
  const occurrences = listDoseOccurrences(schedule, now.date);
  if (occurrences.length === 0) {
    const step = findStepAt(schedule, now);
    return step && isDosingStep(step) && !isTimedStep(step) ? null : 'Today: no doses';
  }
  const hasSeveralStrengths = new Set(occurrences.map(({ step }) => step.strength)).size > 1;
  const doses = occurrences.map(({ time, step, quantityThousandths }) => {
    const amount =
      quantityThousandths === null ? 'a dose' : formatDoseAmount(quantityThousandths, step.unit);
    const strengthText = hasSeveralStrengths && step.strength ? ` (${step.strength})` : '';
    return `${amount}${strengthText} at ${formatShortTime(time, display)}`;
  });
  return `Today: ${formatList(doses)}`;
}

export interface SchedulePreviewText {
  sentence: string;
  /** Today's doses, the status and the next dose date. */
  notes: string[];
  upcomingChanges: string[];
}

/** Describes `schedule` from `editStart` on, and the doses that today holds. */
export function describeSchedulePreview(
  schedule: Schedule,
  now: LocalDateTime,
  editStart: EditStart | null,
  display: TimeDisplay,
): SchedulePreviewText {
  const start = resolveEditStart(editStart, now);
  const { step, frequency, isDaily, statusNote, upcomingChanges } = describeSchedule(
    schedule,
    start,
    display,
  );
  const notes = [
    formatTodaysDoses(schedule, now, display),
    statusNote,
    isTimedStep(step) && !isDaily ? formatNextDose(schedule, display) : null,
  ];
  const sentence = isDosingStep(step) ? formatStepSentence(step, display) : `${frequency}.`;
  return {
    sentence: editStart === 'tomorrow' ? `From tomorrow: ${sentence}` : sentence,
    notes: notes.filter((note) => note !== null),
    upcomingChanges,
  };
}

/** One line for each coming change of `schedule` that `editedSchedule` replaces. */
export function listReplacedChanges(
  schedule: Schedule,
  editedSchedule: Schedule,
  now: LocalDateTime,
  display: TimeDisplay,
): string[] {
  return formatStepChanges(listReplacedSteps(schedule, editedSchedule, now), schedule, display);
}
