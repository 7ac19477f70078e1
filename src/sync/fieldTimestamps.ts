import type { FieldTimestamp, RecordEnvelope } from '../domain/records';

/** An absent timestamp belongs to a field that has not been edited since creation. */
type OptionalTimestamp = FieldTimestamp | undefined;

export function isLaterTimestamp(first: OptionalTimestamp, second: OptionalTimestamp): boolean {
  if (!first || !second) return first !== undefined;
  return first.updatedAt === second.updatedAt
    ? first.deviceId > second.deviceId
    : first.updatedAt > second.updatedAt;
}

/** Moves `timestamp` past `replaced` when needed, so a field's timestamp never decreases. */
export function advanceTimestamp(
  timestamp: FieldTimestamp,
  replaced: OptionalTimestamp,
): FieldTimestamp {
  return replaced && !isLaterTimestamp(timestamp, replaced)
    ? { ...timestamp, updatedAt: replaced.updatedAt + 1 }
    : timestamp;
}

/** Lists the fields whose timestamp in `record` is later than in `baseline`. */
export function listLaterFieldNames(
  record: RecordEnvelope,
  baseline: RecordEnvelope | null,
): string[] {
  return Object.keys(record.fieldTimestamps).filter((name) =>
    isLaterTimestamp(record.fieldTimestamps[name], baseline?.fieldTimestamps[name]),
  );
}

export function getFieldValue(record: RecordEnvelope, fieldName: string): unknown {
  return (record as Record<string, unknown>)[fieldName];
}
