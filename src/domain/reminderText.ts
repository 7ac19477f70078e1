import { formatCount, formatList } from './text';
import type { LocalTime } from './time';
import { formatTime } from './timeFormat';

const MAX_LISTED_NAME_COUNT = 4;

export interface ReminderText {
  title: string;
  body: string;
}

export interface ReminderStyle {
  showsMedicationNames: boolean;
  uses24HourClock: boolean;
}

export const RENEWAL_REMINDER_TEXT: ReminderText = {
  title: 'Open the app to keep your reminders',
  body: 'This is the last reminder until you do. Check what’s scheduled while you’re there.',
};

function formatMedications(names: readonly string[], style: ReminderStyle): string {
  if (!style.showsMedicationNames) return formatCount(names.length, 'medication');
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  const unlistedCount = names.length - listedNames.length;
  return formatList(unlistedCount > 0 ? [...listedNames, `${unlistedCount} more`] : listedNames);
}

interface DoseReminderSubject {
  binderName: string;
  medicationNames: readonly string[];
  time: LocalTime;
  /** Names the binder's time zone when the device is in another one. */
  zoneLabel: string | null;
}

/** Says "check", never "give": another member may have given the dose since the last sync. */
export function formatDoseReminder(
  { binderName, medicationNames, time, zoneLabel }: DoseReminderSubject,
  style: ReminderStyle,
): ReminderText {
  const timeText = [formatTime(time, style), zoneLabel].filter(Boolean).join(' ');
  return {
    title: `Check ${binderName}’s ${medicationNames.length === 1 ? 'dose' : 'doses'}`,
    body: `${formatMedications(medicationNames, style)} scheduled for ${timeText}. See what’s been recorded first.`,
  };
}

export function formatRefillReminder(
  binderName: string,
  medicationNames: readonly string[],
  style: ReminderStyle,
): ReminderText {
  const verb = medicationNames.length === 1 ? 'is' : 'are';
  return {
    title: `Check ${binderName}’s refills`,
    body: `${formatMedications(medicationNames, style)} ${verb} running low.`,
  };
}
