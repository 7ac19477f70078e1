import { embedInstructions, normalizeInstructions } from '../domain/medicationInstructions';
import {
  isRecordType,
  type BinderRecord,
  type FieldConflict,
  type RecordType,
} from '../domain/records';
import { scheduleSchema } from '../domain/records/medication';
import type { BinderStore } from './BinderStore';
import { WriteRejection, type WriteResult } from './writeResult';

interface ConflictVersion {
  /** For the field `deletedAt`, an instant means deleted and null means kept. */
  value: unknown;
  memberId: string;
  updatedAt: number;
}

export interface OpenConflict {
  id: string;
  target: BinderRecord;
  fieldName: string;
  /** The value that the record holds now. */
  current: ConflictVersion;
  losing: ConflictVersion;
  /** True for a conflict that affects doses or code status. */
  isUrgent: boolean;
}

const URGENT_FIELDS: Partial<Record<RecordType, string[]>> = {
  medication: ['schedule', 'instructions', 'deletedAt'],
  profile: ['codeStatus'],
};

/** Each version of a schedule holds its instructions, because a choice applies to both. */
function getVersionValue(target: BinderRecord, value: unknown): unknown {
  return target.type === 'medication' && scheduleSchema.allows(value)
    ? embedInstructions({ instructions: target.instructions, schedule: value }, '')
    : value;
}

function getChosenFields(target: BinderRecord, fieldName: string, value: unknown): object {
  return target.type === 'medication' && scheduleSchema.allows(value)
    ? normalizeInstructions({ instructions: '', schedule: value })
    : { [fieldName]: value };
}

function describeConflict(binderStore: BinderStore, conflict: FieldConflict): OpenConflict | null {
  const { id, targetType, targetId, fieldName } = conflict;
  if (!isRecordType(targetType)) return null;
  const target = binderStore.findRecord(targetType, targetId) as BinderRecord | null;
  if (!target) return null;
  const timestamp = target.fieldTimestamps[fieldName];
  return {
    id,
    target,
    fieldName,
    current: {
      value: getVersionValue(target, (target as Record<string, unknown>)[fieldName]),
      memberId: timestamp?.memberId ?? target.createdBy,
      updatedAt: timestamp?.updatedAt ?? target.createdAt,
    },
    losing: {
      value: getVersionValue(target, conflict.losingValue),
      memberId: conflict.losingMemberId,
      updatedAt: conflict.losingUpdatedAt,
    },
    isUrgent: URGENT_FIELDS[targetType]?.includes(fieldName) ?? false,
  };
}

/** Lists the unsettled conflicts of live records, or only those of `targetId`. */
export function listOpenConflicts(binderStore: BinderStore, targetId?: string): OpenConflict[] {
  return binderStore
    .listRecords('fieldConflict')
    .filter((conflict) => targetId === undefined || conflict.targetId === targetId)
    .flatMap((conflict) => describeConflict(binderStore, conflict) ?? []);
}

/** Keeps the chosen value and closes the conflict for every member. */
export function resolveFieldConflict(
  binderStore: BinderStore,
  conflictId: string,
  choice: 'current' | 'losing',
): WriteResult {
  return binderStore.write((writer) => {
    const conflict = listOpenConflicts(binderStore).find(({ id }) => id === conflictId);
    if (!conflict) throw new WriteRejection({ kind: 'notFound' });
    const { target, fieldName, losing } = conflict;
    writer.deleteRecord('fieldConflict', conflictId);
    if (choice === 'current') return;
    if (fieldName === 'deletedAt') writer.deleteRecord(target.type, target.id);
    else
      writer.updateRecord(target.type, target.id, getChosenFields(target, fieldName, losing.value));
  });
}
