import type { Binder, RecordFields, RecordOf, RecordType } from '../domain/records';
import { BINDER_RECORD_ID, PROFILE_RECORD_ID, type Role } from '../domain/records/binder';
import { EMPTY_PROFILE_FIELDS } from '../domain/records/profile';
import { FREE_TIER_COUNTS, getPublishedTier, type Tier, type TierLimit } from '../domain/tier';
import { LocalValues } from './LocalValues';
import type { RecordQuery } from './recordQuery';
import { RecordTable } from './RecordTable';
import { RecordWriter } from './RecordWriter';
import type { Store } from './Store';
import { captureWriteResult, WriteRejection, type WriteResult } from './writeResult';

export interface BinderAccess {
  /** Comes from the database scope and the share's permission, never from a member record. */
  role: Role;
  /** Null until this account's member record has been downloaded. */
  memberId: string | null;
}

/** Observable reads and the write path of one binder. Returned records must not be mutated. */
export class BinderStore {
  readonly table: RecordTable;
  /** Deleted with the binder. */
  readonly localValues: LocalValues;

  constructor(
    readonly store: Store,
    /** Also the name of the binder's CloudKit zone. */
    readonly binderId: string,
    /** The user record name of the owner's iCloud account. */
    readonly ownerName: string,
    binderKey: number,
  ) {
    this.table = new RecordTable(store.database, binderKey);
    this.localValues = new LocalValues(store.database, `binder-${binderKey}`);
  }

  get access(): BinderAccess {
    return this.store.getBinderAccess(this.table.binderKey);
  }

  get isOwner(): boolean {
    return this.access.role === 'owner';
  }

  get isArchived(): boolean {
    return (this.findBinder()?.archivedAt ?? null) !== null;
  }

  /** Whether screens show edit controls. */
  get canEdit(): boolean {
    const { role, memberId } = this.access;
    return role !== 'viewer' && memberId !== null && !this.isArchived;
  }

  /** False while a joined binder's `binder` record has not been downloaded. */
  get isReady(): boolean {
    return this.findBinder() !== null;
  }

  /** Requires `isReady`. */
  get binder(): Binder {
    const binder = this.findBinder();
    if (!binder) throw new Error(`binderId ${this.binderId} has no readable binder record`);
    return binder;
  }

  get timeZone(): string {
    return this.binder.timeZone;
  }

  get profile(): RecordFields<'profile'> {
    return this.findRecord('profile', PROFILE_RECORD_ID) ?? EMPTY_PROFILE_FIELDS;
  }

  /** The owner's tier, which sets this binder's limits. */
  get tier(): Tier {
    if (this.isOwner) return this.store.getOwnTier();
    return getPublishedTier(this.findBinder()?.entitlement ?? null, this.store.clock.getNow());
  }

  get assetDirectoryUri(): string {
    return this.store.getAssetDirectoryUri(this.table.binderKey);
  }

  isLimitReached(limit: Exclude<TierLimit, 'binders'>): boolean {
    if (this.tier === 'family') return false;
    switch (limit) {
      case 'documents':
        return this.listRecords('document').length >= FREE_TIER_COUNTS.documents;
      case 'members': {
        const members = this.listRecords('member').filter(({ status }) => status !== 'removed');
        return members.length >= FREE_TIER_COUNTS.members;
      }
      case 'logExport':
        return true;
    }
  }

  /** Returns null for a deleted, unreadable or absent record. */
  findRecord<Type extends RecordType>(
    type: Type,
    id: string | null | undefined,
  ): RecordOf<Type> | null {
    const record = this.findRecordIncludingDeleted(type, id);
    return record?.deletedAt === null ? record : null;
  }

  findRecordIncludingDeleted<Type extends RecordType>(
    type: Type,
    id: string | null | undefined,
  ): RecordOf<Type> | null {
    if (!id) return null;
    return this.store.database.getCached(this.table.getTopicName(type), `id:${id}`, () =>
      this.table.findRecord(type, id),
    );
  }

  /** Caches the result until a record of `type` changes. A type with a history needs a `query`. */
  listRecords<Type extends RecordType>(type: Type, query?: RecordQuery): readonly RecordOf<Type>[] {
    const cacheKey = query ? JSON.stringify(query) : 'all';
    return this.store.database.getCached(this.table.getTopicName(type), cacheKey, () =>
      this.table.selectRecords(type, query ?? {}),
    );
  }

  queryRecords<Type extends RecordType>(type: Type, query: RecordQuery): RecordOf<Type>[] {
    return this.table.selectRecords(type, query);
  }

  countRecords(type: RecordType, query: RecordQuery = {}): number {
    return (
      this.table.selectRows<{ count: number }>('count(*) AS count', type, query)[0]?.count ?? 0
    );
  }

  /** Includes removed members, whose names stay on their history. */
  getMemberName(memberId: string | null): string {
    return this.findRecordIncludingDeleted('member', memberId)?.displayName ?? 'Someone';
  }

  getAssetUri(recordId: string): string {
    return `${this.assetDirectoryUri}/${recordId}.jpg`;
  }

  /** Returns null until the record's asset is on this device. */
  findAssetUri(type: 'documentPage' | 'photo', recordId: string | null): string | null {
    if (recordId === null) return null;
    const assetState = this.store.database.getCached(
      this.table.getTopicName(type),
      `asset:${recordId}`,
      () => this.table.findRow(recordId)?.assetState,
    );
    return assetState === 'local' || assetState === 'synced' ? this.getAssetUri(recordId) : null;
  }

  /**
   * The one path for user edits. In one transaction, each change is checked against the role and
   * the tier limits, validated, stored and marked as pending.
   */
  write<Value>(operation: (writer: RecordWriter) => Value): WriteResult<Value> {
    const { database, clock, deviceId } = this.store;
    const result = captureWriteResult(() =>
      database.runTransaction(() => {
        const { role, memberId } = this.access;
        if (role === 'viewer' || memberId === null) throw new WriteRejection({ kind: 'forbidden' });
        return operation(new RecordWriter(this, { updatedAt: clock.getNow(), deviceId, memberId }));
      }),
    );
    if (result.kind === 'saved') this.store.notifyLocalWrite();
    return result;
  }

  private findBinder(): Binder | null {
    return this.findRecordIncludingDeleted('binder', BINDER_RECORD_ID);
  }
}
