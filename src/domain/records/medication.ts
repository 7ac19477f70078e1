import { type } from 'arktype';

import {
  MAX_DOSE_TIMES_PER_DAY,
  MAX_INTERVAL_DAYS,
  MAX_INTERVAL_MONTHS,
  MAX_REFILL_WARNING_DAYS,
} from '../limits';
import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  positiveQuantitySchema,
  quantitySchema,
  shortTextSchema,
  timeSchema,
} from './primitives';

export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'mL',
  'mg',
  'drop',
  'unit',
  'patch',
  'puff',
  'spray',
  'injection',
  'application',
  'packet',
  'dose',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const MEDICATION_FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'drops',
  'injection',
  'patch',
  'inhaler',
  'spray',
  'cream',
  'powder',
  'other',
] as const;
export type MedicationForm = (typeof MEDICATION_FORMS)[number];

const doseUnitSchema = type.enumerated(...DOSE_UNITS);

const fixedQuantitySchema = type({ kind: "'fixed'", quantityThousandths: positiveQuantitySchema });
/** The amount follows the typed instructions and is entered at each check-off. */
const variableQuantitySchema = type({ kind: "'variable'" });
/** Indexed from Sunday. Zero means no dose on that weekday. */
const weekdayQuantitySchema = type({
  kind: "'byWeekday'",
  quantitiesThousandths: quantitySchema.array().exactlyLength(7),
});

const doseTimeSchema = type({
  time: timeSchema,
  quantity: type.or(fixedQuantitySchema, variableQuantitySchema, weekdayQuantitySchema),
});

const doseTimesSchema = doseTimeSchema
  .array()
  .atLeastLength(1)
  .atMostLength(MAX_DOSE_TIMES_PER_DAY)
  .narrow((doseTimes) => new Set(doseTimes.map(({ time }) => time)).size === doseTimes.length);

const stepBaseSchema = type({
  startDate: dateSchema,
  startTime: timeSchema,
  strength: shortTextSchema,
  unit: doseUnitSchema,
  /** Overrides the medication's instructions. Read both through `getInstructionsAt`. */
  'instructions?': noteSchema,
});

const scheduleStepSchema = type.or(
  stepBaseSchema.and({ kind: "'daily'", doseTimes: doseTimesSchema }),
  stepBaseSchema.and({
    kind: "'weekdays'",
    /** 0 is Sunday. */
    weekdays: type('0 <= number.integer <= 6').array().atLeastLength(1),
    doseTimes: doseTimesSchema,
  }),
  stepBaseSchema.and({
    kind: "'dayInterval'",
    intervalDays: type('number.integer >= 1').atMost(MAX_INTERVAL_DAYS),
    /** The first dose date of the series. It may precede `startDate`. */
    anchorDate: dateSchema,
    doseTimes: doseTimesSchema,
  }),
  stepBaseSchema.and({
    kind: "'monthInterval'",
    intervalMonths: type('number.integer >= 1').atMost(MAX_INTERVAL_MONTHS),
    anchorDate: dateSchema,
    doseTimes: doseTimesSchema,
  }),
  stepBaseSchema.and({
    kind: "'asNeeded'",
    quantity: fixedQuantitySchema.or(variableQuantitySchema),
  }),
  stepBaseSchema.and({ kind: "'paused'" }),
  stepBaseSchema.and({ kind: "'stopped'" }),
);

export type DoseTime = typeof doseTimeSchema.infer;
export type DoseQuantity = DoseTime['quantity'];
export type ScheduleStep = typeof scheduleStepSchema.infer;
export type Schedule = ScheduleStep[];

function hasAscendingStarts(steps: Schedule): boolean {
  const starts = steps.map((step) => step.startDate + step.startTime);
  return starts.every((start, index) => start > (starts[index - 1] ?? ''));
}

/** Each step applies from its start until the next step's start. Past steps are kept. */
export const scheduleSchema = scheduleStepSchema
  .array()
  .atLeastLength(1)
  .narrow((steps) => hasAscendingStarts(steps));

export const medicationSchema = type({
  name: nameSchema,
  form: type.enumerated(...MEDICATION_FORMS),
  /** Free text, such as `by mouth` or `left eye`. */
  route: shortTextSchema,
  purpose: shortTextSchema,
  /** Applies to each step that has no `instructions` of its own, the latest dosing included. */
  instructions: noteSchema,
  schedule: scheduleSchema,
  refillWarningDays: type('number.integer >= 0').atMost(MAX_REFILL_WARNING_DAYS),
  prescriberId: idSchema.or('null'),
  pharmacyId: idSchema.or('null'),
});

/** Immutable except for `deletedAt`. The member who recorded it is `createdBy`. */
export const doseEventSchema = type({
  medicationId: idSchema,
  status: "'given' | 'skipped'",
  /** The scheduled dose's local date, or the local date of `givenAt` for an as-needed dose. */
  doseDate: dateSchema,
  /** The scheduled dose's local time; null for an as-needed dose. */
  doseTime: timeSchema.or('null'),
  /** When the dose was given or skipped. */
  givenAt: instantSchema,
  givenBy: idSchema,
  strength: shortTextSchema,
  unit: doseUnitSchema,
  /** Null only for a skipped variable dose. */
  quantityThousandths: quantitySchema.or('null'),
  note: noteSchema,
  /** The event that this one corrects. */
  replacesEventId: idSchema.or('null'),
  /** Set by a restore: when the server of the original binder created the event. */
  'firstSyncedAt?': 'number',
  /** On a corrected as-needed dose, the first event of the dose. It identifies the dose. */
  'originalEventId?': idSchema,
});

export const inventoryAdjustmentSchema = type({
  medicationId: idSchema,
  kind: "'count' | 'refill'",
  quantityThousandths: quantitySchema,
  unit: doseUnitSchema,
  occurredAt: instantSchema,
  /** For a count: the unsuperseded counts that its device held, whatever their `occurredAt`. */
  supersededCountIds: idSchema.array(),
  /** The strength that was counted. When absent, it is the schedule's at `occurredAt`. */
  'strength?': shortTextSchema,
});
