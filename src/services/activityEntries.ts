import { CHANGE_CATEGORIES, type Activity, type ActivityCategory } from '../domain/activitySummary';
import { formatAppointmentName } from '../domain/appointment';
import { formatAwayStay } from '../domain/awayPeriod';
import { listLogFlags, type LogFlag } from '../domain/labels';
import { embedInstructions, getInstructionsAt } from '../domain/medicationInstructions';
import type { RecordChange } from '../domain/recordChanges';
import type { Medication, Task } from '../domain/records';
import { getDisplayedStep, isDosingStep } from '../domain/schedule';
import { describeStep, formatSchedule } from '../domain/scheduleText';
import { joinDetails } from '../domain/text';
import { getLocalDate, getLocalDateTime, type LocalDate } from '../domain/time';
import { formatInstant, formatShortDate, type TimeDisplay } from '../domain/timeFormat';
import { findProvider } from '../store/appointments';
import { findStayByPeriodId } from '../store/awayStays';
import type { BinderStore } from '../store/BinderStore';
import { listInstructionNotes } from '../store/medicationText';

export type ActivityTarget =
  | { kind: 'medication'; medicationId: string }
  | { kind: 'appointment'; appointmentId: string }
  | { kind: 'doseDay'; date: LocalDate }
  | { kind: 'tasks' };

/** Every date in an entry is absolute, so its text stays true after it is shared. */
export interface ActivityEntry {
  id: string;
  category: ActivityCategory;
  title: string;
  /** Who and when. */
  attribution: string;
  text: string;
  flags?: LogFlag[];
  target?: ActivityTarget;
}

type EntryContent = Omit<ActivityEntry, 'id' | 'category'>;

export interface EntryContext {
  binderStore: BinderStore;
  display: TimeDisplay;
  nowMs: number;
}

const CHANGE_VERBS: Record<RecordChange['kind'], string> = {
  flaggedNote: 'Edited',
  note: 'Edited',
  medicationAdded: 'Added',
  scheduleChanged: 'Changed',
  directionsChanged: 'Details changed',
  medicationDeleted: 'Deleted',
  appointmentNotes: 'Written',
  taskAdded: 'Added',
  taskChanged: 'Changed',
  taskDone: 'Done',
  awayPeriod: 'Recorded',
};

/** Adds the previous step when the change is in force. `formatSchedule` lists later steps. */
function formatScheduleChange(medication: Medication, changedAt: number, context: EntryContext) {
  const { schedule } = medication;
  const { display, nowMs } = context;
  const now = getLocalDateTime(nowMs, display.timeZone);
  const step = getDisplayedStep(schedule, now);
  const previousStep = schedule[schedule.indexOf(step) - 1];
  const text = formatSchedule(schedule, now, display);
  if (!previousStep || step.startDate < getLocalDate(changedAt, display.timeZone)) return text;
  const previousStrength = isDosingStep(previousStep) && previousStep.strength;
  const previousText = joinDetails([previousStrength, describeStep(previousStep, display).summary]);
  return `${text}\nBefore: ${previousText}`;
}

/** The schedule, then the route with the instructions in force, then the later instructions. */
function formatDirections(medication: Medication, { display, nowMs }: EntryContext): string {
  const now = getLocalDateTime(nowMs, display.timeZone);
  const instructions = getInstructionsAt(medication, now);
  const lines = [
    formatSchedule(embedInstructions(medication, instructions), now, display),
    joinDetails([medication.route, instructions]),
    ...listInstructionNotes(medication, now, display),
  ];
  return lines.filter(Boolean).join('\n');
}

function formatOpenTask({ assigneeId, dueDate }: Task, { binderStore, display }: EntryContext) {
  return joinDetails([
    assigneeId && `For ${binderStore.getMemberName(assigneeId)}`,
    dueDate && `Due ${formatShortDate(dueDate, display)}`,
  ]);
}

function describeChange(change: RecordChange, context: EntryContext): EntryContent {
  const { binderStore, display } = context;
  const { kind, record, changedAt } = change;
  const action = `${CHANGE_VERBS[kind]} by ${binderStore.getMemberName(change.memberId)}`;
  const attribution = joinDetails([action, formatInstant(changedAt, display)]);

  switch (record.type) {
    case 'logEntry': {
      const isEdited = changedAt !== record.createdAt;
      return {
        title: binderStore.getMemberName(record.createdBy),
        attribution: joinDetails([formatInstant(record.occurredAt, display), isEdited && action]),
        text: record.text,
        flags: listLogFlags(record),
      };
    }
    case 'medication': {
      const title = record.name;
      if (kind === 'medicationDeleted') return { title, attribution, text: '' };
      const target = { kind: 'medication', medicationId: record.id } as const;
      if (kind === 'scheduleChanged') {
        const text = formatScheduleChange(record, changedAt, context);
        return { title, attribution, text, target };
      }
      return { title, attribution, text: formatDirections(record, context), target };
    }
    case 'appointment': {
      const provider = findProvider(binderStore, record);
      const date = formatShortDate(getLocalDate(record.startsAt, display.timeZone), display);
      return {
        title: joinDetails([formatAppointmentName(record, provider), date]),
        attribution,
        text: record.notesAfter,
        target: { kind: 'appointment', appointmentId: record.id },
      };
    }
    case 'task': {
      const text = record.completion ? '' : formatOpenTask(record, context);
      return { title: record.title, attribution, text, target: { kind: 'tasks' } };
    }
    case 'awayPeriod': {
      const stay = findStayByPeriodId(binderStore, record.id);
      if (!stay) throw new Error(`awayPeriod ${record.id} must belong to a stay`);
      return { title: formatAwayStay(stay, display), attribution, text: stay.note };
    }
  }
}

export function listChangeEntries({ changes }: Activity, context: EntryContext): ActivityEntry[] {
  return changes.map((change) => ({
    id: change.id,
    category: CHANGE_CATEGORIES[change.kind],
    ...describeChange(change, context),
  }));
}
