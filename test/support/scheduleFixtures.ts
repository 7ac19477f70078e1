import { listDoseOccurrences } from '../../src/domain/schedule';
import { createScheduleDraft } from '../../src/domain/scheduleDraft';
import { getScheduleValues } from '../../src/domain/scheduleValues';
import { listDates } from '../../src/domain/time';

/** A Tuesday. */
export const NOW = { date: '2027-01-12', time: '09:00' };
export const DISPLAY = { timeZone: 'America/New_York', today: NOW.date, uses24HourClock: false };

export function replaceNoBreakSpaces(text) {
  return text.replaceAll('\u00A0', ' ');
}

/** Lists each dose as `01-12 08:00 1.5`. */
export function listDoseSummaries(schedule, firstDate, lastDate = firstDate) {
  return listDates(firstDate, lastDate)
    .flatMap((date) => listDoseOccurrences(schedule, date))
    .map(({ date, time, quantityThousandths }) => {
      const quantity = quantityThousandths === null ? 'variable' : quantityThousandths / 1000;
      return `${date.slice(5)} ${time} ${quantity}`;
    });
}

/** Opens `schedule` in the form at `now`, applies `editValues` and returns the draft. */
export function createEditedDraft(schedule, editValues, now = NOW) {
  const values = editValues(getScheduleValues(schedule, now));
  return createScheduleDraft(values, { schedule, openedAt: now }, now);
}

export function editDosing(changes) {
  return (values) => ({ ...values, dosing: { ...values.dosing, ...changes } });
}

export function editFirstDose(changes) {
  return (values) =>
    editDosing({ doses: values.dosing.doses.with(0, { ...values.dosing.doses[0], ...changes }) })(
      values,
    );
}
