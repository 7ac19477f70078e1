import { type as arktype } from 'arktype';

import {
  fieldSchemas,
  hasAsset,
  type BinderRecord,
  type FieldTimestamp,
  type RecordEnvelope,
  type RecordFields,
  type RecordOf,
  type RecordType,
} from '../domain/records';
import { classifyRecord } from '../domain/records/classifyRecord';
import { editRecord, getChangedFields } from '../domain/records/editRecord';
import { createRecordId } from '../domain/records/recordId';
import type { BinderStore } from './BinderStore';
import type { StoredRow } from './RecordTable';
import { WriteRejection } from './writeResult';

const OWNER_ONLY_BINDER_FIELDS = ['ownerMemberId', 'entitlement', 'archivedAt'];
const ARCHIVE_EXEMPT_BINDER_FIELDS = ['entitlement', 'archivedAt'];

function listInvalidFieldNames(record: BinderRecord): string[] {
  const result = fieldSchemas[record.type](record);
  return result instanceof arktype.errors ? result.map((error) => String(error.path[0])) : [];
}

/** The operations available inside `BinderStore.write`. A failed check aborts the transaction. */
export class RecordWriter {
  constructor(
    private readonly binderStore: BinderStore,
    private readonly timestamp: FieldTimestamp,
  ) {}

  get memberId(): string {
    return this.timestamp.memberId;
  }

  get nowMs(): number {
    return this.timestamp.updatedAt;
  }

  /** For a type with an asset, store the file at `getAssetUri(id)` before calling this. */
  createRecord<Type extends RecordType>(
    type: Type,
    fields: RecordFields<Type>,
    id?: string,
  ): RecordOf<Type> {
    this.checkPermission(type, Object.keys(fields));
    this.checkTierLimit(type);
    if (id !== undefined && this.binderStore.table.findRow(id)) {
      throw new RangeError(`id must be unused, received ${id}`);
    }
    const envelope: RecordEnvelope & { type: Type } = {
      id: id ?? createRecordId(this.nowMs, this.binderStore.store.generateId()),
      type,
      createdAt: this.nowMs,
      createdBy: this.memberId,
      deletedAt: null,
      fieldTimestamps: {},
    };
    const record = Object.assign({}, fields, envelope) as RecordOf<Type>;
    this.storeRecord(record as BinderRecord, null);
    return record;
  }

  /** Writes only the entries of `fields` that differ from the stored record. */
  updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordFields<Type>>,
  ): RecordOf<Type> {
    if (!this.binderStore.findRecord(type, id)) throw new WriteRejection({ kind: 'notFound' });
    return this.writeChangedFields(type, id, fields);
  }

  deleteRecord(type: RecordType, id: string): void {
    if (this.binderStore.findRecord(type, id))
      this.writeChangedFields(type, id, { deletedAt: this.nowMs });
  }

  /** Tier limits do not apply, so undoing a deletion after a downgrade loses nothing. */
  restoreRecord(type: RecordType, id: string): void {
    this.writeChangedFields(type, id, { deletedAt: null });
  }

  private writeChangedFields<Type extends RecordType>(
    type: Type,
    id: string,
    fields: object,
  ): RecordOf<Type> {
    const row = this.binderStore.table.findRow(id);
    if (row?.type !== type || row.validity !== 'valid')
      throw new WriteRejection({ kind: 'notFound' });
    const record = JSON.parse(row.json) as RecordOf<Type>;
    const changedFields = getChangedFields(record, fields);
    const fieldNames = Object.keys(changedFields);
    if (fieldNames.length === 0) return record;
    this.checkPermission(type, fieldNames, id);
    const editedRecord = editRecord(record, changedFields, this.timestamp);
    this.storeRecord(editedRecord as BinderRecord, row);
    return editedRecord;
  }

  private checkPermission(type: RecordType, fieldNames: string[], id?: string): void {
    const isOwnName = id === this.memberId && fieldNames.every((name) => name === 'displayName');
    const isOwnerOnly =
      (type === 'member' && !isOwnName) ||
      (type === 'binder' && fieldNames.some((name) => OWNER_ONLY_BINDER_FIELDS.includes(name)));
    if (isOwnerOnly && !this.binderStore.isOwner) throw new WriteRejection({ kind: 'forbidden' });

    const isAllowedWhileArchived =
      type === 'member' ||
      (type === 'binder' &&
        fieldNames.every((name) => ARCHIVE_EXEMPT_BINDER_FIELDS.includes(name)));
    if (this.binderStore.isArchived && !isAllowedWhileArchived) {
      throw new WriteRejection({ kind: 'archived' });
    }
  }

  private checkTierLimit(type: RecordType): void {
    if (type !== 'document' && type !== 'member') return;
    const limit = type === 'document' ? 'documents' : 'members';
    if (this.binderStore.isLimitReached(limit))
      throw new WriteRejection({ kind: 'limitReached', limit });
  }

  private storeRecord(record: BinderRecord, previousRow: StoredRow | null): void {
    const classified = classifyRecord(record);
    if (classified.validity !== 'valid') {
      throw new WriteRejection({ kind: 'invalid', fieldNames: listInvalidFieldNames(record) });
    }
    const syncState = previousRow
      ? {
          ...previousRow,
          serverJson: previousRow.isPending ? previousRow.serverJson : previousRow.json,
        }
      : {
          assetState: hasAsset(record.type) ? ('local' as const) : null,
          serverJson: null,
          serverCreatedAt: null,
          serverModifiedAt: null,
          changeTag: null,
          systemFields: null,
        };
    this.binderStore.table.putRow(
      {
        ...syncState,
        id: record.id,
        json: JSON.stringify(record),
        changedAt: this.nowMs,
        isPending: 1,
      },
      classified,
      previousRow,
    );
  }
}
