import type { Medication, RecordFields } from '../domain/records';
import { PROFILE_RECORD_ID } from '../domain/records/binder';
import type { Quantity } from '../domain/refillForecast';
import type { BinderStore } from './BinderStore';
import { recordInventoryCount } from './inventory';
import type { WriteResult } from './writeResult';

type MedicationFields = RecordFields<'medication'>;

interface Count extends Quantity {
  strength: string;
}

/** Stores the medication and its optional `count` in one transaction. */
export function createMedication(
  binderStore: BinderStore,
  fields: MedicationFields,
  count: Count | null,
): WriteResult<Medication> {
  return binderStore.write((writer) => {
    const medication = writer.createRecord('medication', fields);
    if (count) recordInventoryCount(writer, binderStore, { ...count, medicationId: medication.id });
    return medication;
  });
}

/** Stores `changedFields` and the optional `count` in one transaction. */
export function updateMedication(
  binderStore: BinderStore,
  medicationId: string,
  changedFields: Partial<MedicationFields>,
  count: Count | null = null,
): WriteResult<Medication> {
  return binderStore.write((writer) => {
    const medication = writer.updateRecord('medication', medicationId, changedFields);
    if (count) recordInventoryCount(writer, binderStore, { ...count, medicationId });
    return medication;
  });
}

/** Sets the date that the packet prints as "Last reviewed". */
export function completeMedicationReview(binderStore: BinderStore): WriteResult {
  return binderStore.write((writer) => {
    writer.updateRecord('profile', PROFILE_RECORD_ID, {
      reviewedAt: writer.nowMs,
      medicationsReviewedAt: writer.nowMs,
    });
  });
}
