import fc from 'fast-check';

import {
  dateArbitrary,
  dosingStepArbitrary,
  scheduleArbitrary,
} from '../../test/support/scheduleArbitraries';
import { createEditedDraft, NOW } from '../../test/support/scheduleFixtures';
import { scheduleSchema } from './records/medication';
import { isDosingStep, isTimedStep, listDoseOccurrences } from './schedule';
import { listDoseWeekdays } from './scheduleDoseTimes';
import { getDosingValues } from './scheduleDosingValues';
import { pauseSchedule, restartSchedule, stopSchedule } from './scheduleEdit';
import { findNextDoseDate } from './scheduleNextDose';
import { addPause, endSuspension, setLastDay } from './scheduleValues';
import { addDays, compareLocalDateTimes, listDates } from './time';

const PARAMETERS = { seed: 20270112, numRuns: 300 };

function listDosesBeforeNow(schedule) {
  return listDates(addDays(NOW.date, -41), NOW.date)
    .flatMap((date) => listDoseOccurrences(schedule, date))
    .filter((dose) => compareLocalDateTimes(dose, NOW) < 0);
}

/** The form rejects a time whose quantity is zero on every weekday. */
function hasNoEmptyDoseTime(schedule) {
  return schedule
    .filter(isTimedStep)
    .every((step) => step.doseTimes.every((dose) => listDoseWeekdays(step, dose).length > 0));
}

const valuesEditArbitrary = fc.oneof(
  fc
    .tuple(dosingStepArbitrary, fc.constantFrom(null, 'now', 'tomorrow'))
    .map(([step, editStart]) => (values) => ({
      ...values,
      editStart,
      dosing: { ...getDosingValues(step, NOW.date), start: values.dosing.start },
    })),
  dosingStepArbitrary.map((step) => (values) => ({
    ...values,
    laterDosings: [...values.laterDosings, { ...getDosingValues(step, NOW.date), isStored: false }],
  })),
  dateArbitrary.map((date) => (values) => setLastDay(values, date)),
  dateArbitrary.map((date) => (values) => addPause(values, date)),
  dateArbitrary.map((date) => (values) => endSuspension(values, date)),
);

const editArbitrary = fc.oneof(
  fc.constantFrom(stopSchedule, pauseSchedule, restartSchedule),
  fc
    .array(valuesEditArbitrary, { minLength: 1, maxLength: 3 })
    .map(
      (edits) => (schedule) =>
        createEditedDraft(schedule, (values) =>
          edits.reduce((result, edit) => edit(result), values),
        ).schedule,
    ),
);

const editedScheduleArbitrary = fc
  .tuple(scheduleArbitrary, editArbitrary)
  .map(([schedule, editSchedule]) => ({ schedule, edited: editSchedule(schedule, NOW) }))
  .filter(({ edited }) => Boolean(edited));

test('no edit changes a dose before its time of saving', () => {
  fc.assert(
    fc.property(editedScheduleArbitrary, ({ schedule, edited }) => {
      expect(listDosesBeforeNow(edited)).toEqual(listDosesBeforeNow(schedule));
    }),
    PARAMETERS,
  );
});

test('every edit yields a schedule that the record schema accepts', () => {
  fc.assert(
    fc.property(editedScheduleArbitrary, ({ edited }) => scheduleSchema.allows(edited)),
    PARAMETERS,
  );
});

test('untouched form values write no schedule change', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      expect(createEditedDraft(schedule, (values) => values)).toEqual({ kind: 'unchanged' });
    }),
    PARAMETERS,
  );
});

test('form values that are parsed again give the same doses as the stored schedule', () => {
  const listDoses = (schedule) =>
    listDates(NOW.date, addDays(NOW.date, 100))
      .flatMap((date) => listDoseOccurrences(schedule, date))
      .map(({ step, ...dose }) => ({ ...dose, strength: step.strength, unit: step.unit }));
  // Trailing whitespace makes the values count as edited without changing their meaning.
  const appendSpace = (values) => ({
    ...values,
    dosing: { ...values.dosing, strength: `${values.dosing.strength} ` },
  });
  fc.assert(
    fc.property(
      scheduleArbitrary.filter(
        (schedule) => schedule.some(isDosingStep) && hasNoEmptyDoseTime(schedule),
      ),
      (schedule) => {
        const draft = createEditedDraft(schedule, appendSpace);

        expect(draft.errors).toBeUndefined();
        expect(listDoses(draft.schedule ?? schedule)).toEqual(listDoses(schedule));
      },
    ),
    PARAMETERS,
  );
});

test('findNextDoseDate agrees with a search of every date', () => {
  const dates = listDates(NOW.date, addDays(NOW.date, 100));
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const expected = dates.find((date) => listDoseOccurrences(schedule, date).length > 0);
      fc.pre(expected !== undefined);

      expect(findNextDoseDate(schedule, NOW.date)).toBe(expected);
    }),
    PARAMETERS,
  );
});
