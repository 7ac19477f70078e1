import type { RecordEnvelope } from '../domain/records';
import { isLaterTimestamp, listLaterFieldNames } from './fieldTimestamps';

/** What remains of a purged record. */
export interface Tombstone extends RecordEnvelope {
  /** Set when the record was purged because its parent was. */
  purgedParentId?: string;
  /** The `updatedAt` of the parent's deletion, which a later restore exceeds. */
  parentDeletionTime?: number;
}

export function getDeletionTime(record: RecordEnvelope): number {
  return record.fieldTimestamps.deletedAt?.updatedAt ?? 0;
}

export function createTombstone(record: RecordEnvelope, parent: RecordEnvelope | null): Tombstone {
  const { id, type, createdAt, createdBy, deletedAt, fieldTimestamps } = record;
  const tombstone: Tombstone = {
    id,
    type,
    createdAt,
    createdBy,
    deletedAt,
    fieldTimestamps,
    isPurged: true,
  };
  if (!parent) return tombstone;
  return { ...tombstone, purgedParentId: parent.id, parentDeletionTime: getDeletionTime(parent) };
}

/** True when `local` undoes the deletion that led to `tombstone` and has missed no other edit. */
export function isRestoredAfter(local: RecordEnvelope, tombstone: Tombstone): boolean {
  return (
    local.deletedAt === null &&
    isLaterTimestamp(local.fieldTimestamps.deletedAt, tombstone.fieldTimestamps.deletedAt) &&
    listLaterFieldNames(tombstone, local).length === 0
  );
}
