import type { Activity } from '../domain/activitySummary';
import type { DayDose } from '../domain/doseStatus';
import { formatMedicationName } from '../domain/medicationName';
import type { DoseEvent } from '../domain/records';
import { compareNames, formatCount, formatList, joinDetails } from '../domain/text';
import { getLocalDate, resolveInstant } from '../domain/time';
import { formatInstant, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { getEventOutcome } from '../store/doseEvents';
import type { ActivityEntry, EntryContext } from './activityEntries';

function describeDoseEvent(
  event: DoseEvent,
  action: string,
  context: EntryContext,
): Omit<ActivityEntry, 'category'> {
  const { binderStore, display } = context;
  const { id, medicationId, doseDate, doseTime } = event;
  const name = binderStore.findRecord('medication', medicationId)?.name ?? '';
  const doseAt = doseTime ? resolveInstant(doseDate, doseTime, display.timeZone) : event.givenAt;
  return {
    id,
    title: formatMedicationName(name, event.strength),
    attribution: joinDetails([action, `${formatInstant(doseAt, display)} dose`]),
    text: event.note,
    target: { kind: 'medication', medicationId },
  };
}

function describeSkippedDose(event: DoseEvent, context: EntryContext): ActivityEntry {
  const action = `Skipped by ${context.binderStore.getMemberName(event.givenBy)}`;
  return { ...describeDoseEvent(event, action, context), category: 'skippedDose' };
}

function describeDuplicateDose(event: DoseEvent, context: EntryContext): ActivityEntry {
  const { binderStore } = context;
  const names = [getEventOutcome(binderStore, event), event].map(({ givenBy }) =>
    binderStore.getMemberName(givenBy),
  );
  const action = `Checked off by ${formatList([...new Set(names)])}`;
  return { ...describeDoseEvent(event, action, context), category: 'duplicateDose' };
}

/** One entry for each dose time, newest first. */
function describeMissedDoses(doses: readonly DayDose[], display: TimeDisplay): ActivityEntry[] {
  const scheduledTimes = [...new Set(doses.map(({ scheduledAt }) => scheduledAt))].reverse();
  return scheduledTimes.map((scheduledAt) => {
    const names = doses
      .filter((dose) => dose.scheduledAt === scheduledAt)
      .map(({ medication, strength }) => formatMedicationName(medication.name, strength));
    const date = getLocalDate(scheduledAt, display.timeZone);
    return {
      id: `missed/${scheduledAt}`,
      category: 'missedDose',
      title: formatList(names),
      attribution: joinDetails(['Not checked off', formatInstant(scheduledAt, display)]),
      text: '',
      target: date < display.today ? { kind: 'doseDay', date } : undefined,
    };
  });
}

function describeGivenDoses(
  events: readonly DoseEvent[],
  binderStore: BinderStore,
): ActivityEntry[] {
  const givenEvents = events.filter(({ status }) => status === 'given');
  if (givenEvents.length === 0) return [];
  const memberIds = [...new Set(givenEvents.map(({ givenBy }) => givenBy))];
  const names = memberIds.map((id) => binderStore.getMemberName(id)).sort(compareNames);
  const asNeededCount = givenEvents.filter(({ doseTime }) => doseTime === null).length;
  const title = `${formatCount(givenEvents.length, 'dose')} given`;
  const attribution = joinDetails([
    `By ${formatList(names)}`,
    asNeededCount > 0 && `Includes ${asNeededCount} as needed`,
  ]);
  return [{ id: 'givenDoses', category: 'givenDoses', title, attribution, text: '' }];
}

export function listDoseEntries(
  { doseEvents, duplicateEvents, missedDoses }: Activity,
  context: EntryContext,
): ActivityEntry[] {
  const skippedEvents = doseEvents.filter(({ status }) => status === 'skipped');
  return [
    ...duplicateEvents.map((event) => describeDuplicateDose(event, context)),
    ...skippedEvents.map((event) => describeSkippedDose(event, context)),
    ...describeMissedDoses(missedDoses, context.display),
    ...describeGivenDoses(doseEvents, context.binderStore),
  ];
}
