import { compareStructural } from 'mobx';

import type { FieldTimestamp, RecordEnvelope } from '.';

/** Returns the entries of `values` that differ from `baseline`. */
export function getChangedFields<Values extends object>(
  baseline: object,
  values: Values,
): Partial<Values> {
  const baselineValues = baseline as Record<string, unknown>;
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== undefined && !compareStructural(baselineValues[name], value),
    ),
  ) as Partial<Values>;
}

/** Applies `changedFields`. Each new timestamp exceeds the one it replaces, even on a slow clock. */
export function editRecord<Edited extends RecordEnvelope>(
  record: Edited,
  changedFields: object,
  timestamp: FieldTimestamp,
): Edited {
  const fieldTimestamps = { ...record.fieldTimestamps };
  for (const name of Object.keys(changedFields)) {
    const previousUpdatedAt = fieldTimestamps[name]?.updatedAt ?? record.createdAt;
    const updatedAt = Math.max(timestamp.updatedAt, previousUpdatedAt + 1);
    fieldTimestamps[name] = { ...timestamp, updatedAt };
  }
  return { ...record, ...changedFields, fieldTimestamps };
}
