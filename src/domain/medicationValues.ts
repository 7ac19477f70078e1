import { type, type Out, type Type } from 'arktype';

import { createNameRule, createNoteRule } from './formRules';
import { MAX_REFILL_WARNING_DAYS } from './limits';
import { getInstructionErrors, getInstructionValues } from './medicationInstructionEdit';
import { parseQuantity } from './quantity';
import type { Medication, RecordFields } from './records';
import { MEDICATION_FORMS } from './records/medication';
import type { ScheduleValues } from './scheduleValues';
import type { LocalDateTime } from './time';

const DEFAULT_REFILL_WARNING_DAYS = 7;

export type MedicationDetails = Omit<RecordFields<'medication'>, 'instructions' | 'schedule'>;

export interface MedicationValues extends Omit<MedicationDetails, 'refillWarningDays'> {
  instructions: string;
  refillWarningDays: string;
  /** Blank records no count. */
  quantityOnHand: string;
  schedule: ScheduleValues;
}

export interface ParsedMedicationValues extends MedicationDetails {
  instructions: string;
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
    const { instructions: message, ...laterErrors } = getInstructionErrors(values);
    if (message) return context.error({ message, path: ['instructions'] });
    if (Object.keys(laterErrors).length === 0 && isScheduleValid(values.schedule)) return values;
    return context.error({ message: 'Check the schedule.', path: ['schedule'] });
  });
}

/** Pass null for a new medication. */
export function getMedicationValues(
  medication: Medication | null,
  schedule: ScheduleValues,
  now: LocalDateTime,
): MedicationValues {
  return {
    name: medication?.name ?? '',
    form: medication?.form ?? 'tablet',
    route: medication?.route ?? '',
    purpose: medication?.purpose ?? '',
    refillWarningDays: String(medication?.refillWarningDays ?? DEFAULT_REFILL_WARNING_DAYS),
    quantityOnHand: '',
    prescriberId: medication?.prescriberId ?? null,
    pharmacyId: medication?.pharmacyId ?? null,
    ...(medication
      ? getInstructionValues(medication, schedule, now)
      : { instructions: '', schedule }),
  };
}
