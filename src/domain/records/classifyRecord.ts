import {
  envelopeSchema,
  fieldSchemas,
  isRecordType,
  type BinderRecord,
  type RecordEnvelope,
} from '.';

export type ClassifiedRecord =
  | { validity: 'valid'; record: BinderRecord }
  /** `invalidFields` has a valid envelope, so it can still be merged and written back. */
  | { validity: 'purged' | 'unknownType' | 'invalidFields'; record: RecordEnvelope }
  | { validity: 'malformed'; record: null };

/** Validates `value` without copying it, so fields from a newer app version are preserved. */
export function classifyRecord(value: unknown): ClassifiedRecord {
  if (!envelopeSchema.allows(value)) return { validity: 'malformed', record: null };
  const record: RecordEnvelope = value;
  if (record.isPurged) return { validity: 'purged', record };
  if (!isRecordType(record.type)) return { validity: 'unknownType', record };
  const isValid: boolean = fieldSchemas[record.type].allows(record);
  return isValid
    ? { validity: 'valid', record: record as BinderRecord }
    : { validity: 'invalidFields', record };
}

export function classifyJson(json: string): ClassifiedRecord {
  try {
    return classifyRecord(JSON.parse(json));
  } catch (error) {
    if (error instanceof SyntaxError) return { validity: 'malformed', record: null };
    throw error;
  }
}
