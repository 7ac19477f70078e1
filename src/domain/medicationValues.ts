import { type, type Out, type Type } from 'arktype';

import { createNameRule, createNoteRule } from './formRules';
import { MAX_REFILL_WARNING_DAYS } from './limits';
import { parseQuantity } from './quantity';
import type { Medication, RecordFields } from './records';
import { MEDICATION_FORMS } from './records/medication';
import { hasVariableDose, isStoppedWithoutRestart, type ScheduleValues } from './scheduleValues';

const DEFAULT_REFILL_WARNING_DAYS = 7;

export type MedicationDetails = Omit<RecordFields<'medication'>, 'schedule'>;

export interface MedicationValues extends Omit<MedicationDetails, 'refillWarningDays'> {
  refillWarningDays: string;
  /** Blank records no count. */
  quantityOnHand: string;
  schedule: ScheduleValues;
}

export interface ParsedMedicationValues extends MedicationDetails {
  /** In thousandths. */
  quantityOnHand: number | null;
  schedule: ScheduleValues;
}

export type MedicationValuesSchema = Type<
  (values: MedicationValues) => Out<ParsedMedicationValues>
>;

const quantityOnHandRule = type('string').pipe((text, context) => {
  if (text.trim() === '') return null;
  const result = parseQuantity(text);
  return result.kind === 'valid'
    ? result.quantityThousandths
    : context.error({ message: result.reason });
});

const refillWarningDaysRule = type('string').pipe((text, context) =>
  /^\d+$/.test(text.trim()) && Number(text) <= MAX_REFILL_WARNING_DAYS
    ? Number(text)
    : context.error({ message: `Enter a whole number from 0 to ${MAX_REFILL_WARNING_DAYS}.` }),
);

const fieldsSchema = type({
  name: createNameRule('Enter the medication’s name.'),
  form: type.enumerated(...MEDICATION_FORMS),
  route: createNameRule(),
  purpose: createNameRule(),
  instructions: createNoteRule(),
  refillWarningDays: refillWarningDaysRule,
  quantityOnHand: quantityOnHandRule,
  prescriberId: 'string | null',
  pharmacyId: 'string | null',
  schedule: type('object').as<ScheduleValues>(),
});

/** The schedule's validity depends on the time and the stored schedule, so the caller decides it. */
export function createMedicationSchema(
  isScheduleValid: (schedule: ScheduleValues) => boolean,
): MedicationValuesSchema {
  return fieldsSchema.pipe((values, context) => {
    const { schedule, instructions } = values;
    if (instructions === '' && hasVariableDose(schedule) && !isStoppedWithoutRestart(schedule)) {
      const message = 'The amount varies, so write how much to give, as the prescriber told you.';
      return context.error({ message, path: ['instructions'] });
    }
    if (isScheduleValid(schedule)) return values;
    return context.error({ message: 'Check the schedule.', path: ['schedule'] });
  });
}

/** Pass null for a new medication. */
export function getMedicationValues(
  medication: Medication | null,
  schedule: ScheduleValues,
): MedicationValues {
  return {
    name: medication?.name ?? '',
    form: medication?.form ?? 'tablet',
    route: medication?.route ?? '',
    purpose: medication?.purpose ?? '',
    instructions: medication?.instructions ?? '',
    refillWarningDays: String(medication?.refillWarningDays ?? DEFAULT_REFILL_WARNING_DAYS),
    quantityOnHand: '',
    prescriberId: medication?.prescriberId ?? null,
    pharmacyId: medication?.pharmacyId ?? null,
    schedule,
  };
}
