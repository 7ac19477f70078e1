import { observable, runInAction } from 'mobx';

import { FREE_TIER_COUNTS, type Tier } from '../domain/tier';
import type { PlatformServices } from '../platform';
import type { Clock } from '../platform/clock';
import type { Files } from '../platform/files';
import { BinderStore, type BinderAccess } from './BinderStore';
import { LocalValues } from './LocalValues';
import { ACCOUNT_MIGRATIONS, migrateDatabase } from './migrations';
import { ObservableDatabase } from './ObservableDatabase';

const BINDERS_TOPIC = 'binders';
const DELETE_BATCH_ROW_COUNT = 100;
const NO_ACCESS: BinderAccess = { role: 'viewer', memberId: null };

export interface StoreOptions {
  platform: Pick<PlatformServices, 'clock' | 'databases' | 'files' | 'generateId'>;
  /** The iCloud user record name. */
  accountName: string;
  deviceId: string;
  /** The tier of this device's App Store account. */
  getOwnTier: () => Tier;
}

interface BinderRow extends BinderAccess {
  binderKey: number;
  binderId: string;
  ownerName: string;
}

/** The database file of one iCloud account, with every binder that the account can open. */
export class Store {
  readonly accountName: string;
  readonly clock: Clock;
  readonly database: ObservableDatabase;
  readonly deviceId: string;
  readonly files: Files;
  readonly generateId: () => string;
  readonly getOwnTier: () => Tier;
  readonly localValues: LocalValues;

  private readonly fileName: string;
  private readonly binderStores = new Map<number, BinderStore>();
  private readonly stagedBinderKeys = new Set<number>();
  private readonly localWriteCounter = observable.box(0);

  constructor({ platform, accountName, deviceId, getOwnTier }: StoreOptions) {
    this.accountName = accountName;
    this.clock = platform.clock;
    this.deviceId = deviceId;
    this.files = platform.files;
    this.generateId = platform.generateId;
    this.getOwnTier = getOwnTier;
    this.fileName = `account-${accountName.replace(/\W/g, '-')}`;

    const connection = platform.databases.open(`${this.fileName}.db`);
    migrateDatabase(connection, ACCOUNT_MIGRATIONS);
    this.database = new ObservableDatabase(connection);
    this.localValues = new LocalValues(this.database, 'account');
  }

  /** Increases after each saved user edit. Records received by sync do not change it. */
  get localWriteCount(): number {
    return this.localWriteCounter.get();
  }

  get isBinderLimitReached(): boolean {
    const ownedCount = this.listBinderRows().filter(({ role }) => role === 'owner').length;
    return this.getOwnTier() === 'free' && ownedCount >= FREE_TIER_COUNTS.binders;
  }

  notifyLocalWrite(): void {
    runInAction(() => this.localWriteCounter.set(this.localWriteCounter.get() + 1));
  }

  /** Includes joined binders that are not `isReady` yet. */
  listBinders(): BinderStore[] {
    return this.listBinderRows().map((row) => this.getBinderStore(row));
  }

  listReadyBinders(): BinderStore[] {
    return this.listBinders().filter((binderStore) => binderStore.isReady);
  }

  findBinder(binderId: string): BinderStore | null {
    return this.listBinders().find((binderStore) => binderStore.binderId === binderId) ?? null;
  }

  getBinderAccess(binderKey: number): BinderAccess {
    return this.listBinderRows().find((row) => row.binderKey === binderKey) ?? NO_ACCESS;
  }

  getAssetDirectoryUri(binderKey: number): string {
    return `${this.files.documentDirectoryUri}/${this.fileName}/${binderKey}`;
  }

  /** Registers an empty binder. `createBinder` makes a new one; sync registers existing ones. */
  addBinder(binderId: string, ownerName: string, access: BinderAccess): BinderStore {
    const [inserted] = this.database.getAll<{ binderKey: number }>(
      `INSERT INTO binders (binder_id, owner_name, role, member_id) VALUES (?, ?, ?, ?)
       RETURNING binder_key AS binderKey`,
      [binderId, ownerName, access.role, access.memberId],
    );
    if (!inserted) throw new Error(`Inserting binderId ${binderId} returned no row`);
    // A rolled-back insert leaves an instance under the key that this insert reuses.
    this.binderStores.delete(inserted.binderKey);
    this.database.invalidateTopic(BINDERS_TOPIC);
    return this.getBinderStore({ ...access, binderKey: inserted.binderKey, binderId, ownerName });
  }

  /**
   * Runs `populate` on a new binder that this account owns. Until `populate` calls `publish`, the
   * binder is stored as a removed one: it is not listed, and the next launch would delete it.
   */
  async stageBinder(
    memberId: string,
    populate: (binderStore: BinderStore, publish: () => void) => Promise<void>,
  ): Promise<BinderStore> {
    const binderId = this.generateId();
    const binderStore = this.database.runTransaction(() => {
      const added = this.addBinder(binderId, this.accountName, { role: 'owner', memberId });
      this.setBinderId(added.table.binderKey, null);
      return added;
    });
    const { binderKey } = binderStore.table;
    this.stagedBinderKeys.add(binderKey);
    try {
      await populate(binderStore, () => this.setBinderId(binderKey, binderId));
      return binderStore;
    } finally {
      this.stagedBinderKeys.delete(binderKey);
      await this.deleteRemovedBinders();
    }
  }

  setBinderAccess(binderId: string, { role, memberId }: BinderAccess): void {
    const changedRowCount = this.database.run(
      `UPDATE binders SET role = ?, member_id = ?
       WHERE binder_id = ? AND (role <> ? OR member_id IS NOT ?)`,
      [role, memberId, binderId, role, memberId],
    );
    if (changedRowCount > 0) this.database.invalidateTopic(BINDERS_TOPIC);
  }

  /** Hides the binder at once, then deletes its rows and files from this device. */
  async removeBinder(binderStore: BinderStore): Promise<void> {
    this.database.runTransaction(() => {
      this.setBinderId(binderStore.table.binderKey, null);
      binderStore.localValues.clear();
    });
    await this.deleteRemovedBinders();
  }

  /** Also runs at launch, to finish a removal that was interrupted. */
  async deleteRemovedBinders(): Promise<void> {
    const removedRows = this.database.getAll<{ binderKey: number }>(
      'SELECT binder_key AS binderKey FROM binders WHERE binder_id IS NULL',
    );
    const unstagedRows = removedRows.filter((row) => !this.stagedBinderKeys.has(row.binderKey));
    for (const { binderKey } of unstagedRows) {
      await this.files.delete(this.getAssetDirectoryUri(binderKey));
      while (this.deleteRecordBatch(binderKey) > 0) await this.clock.yieldToEventLoop();
      this.database.run('DELETE FROM binders WHERE binder_key = ?', [binderKey]);
      this.binderStores.delete(binderKey);
    }
  }

  private setBinderId(binderKey: number, binderId: string | null): void {
    const sql = 'UPDATE binders SET binder_id = ? WHERE binder_key = ?';
    if (this.database.run(sql, [binderId, binderKey]) === 0 && binderId !== null) {
      throw new RangeError(`binderKey must be registered, received ${binderKey}`);
    }
    this.database.invalidateTopic(BINDERS_TOPIC);
  }

  private deleteRecordBatch(binderKey: number): number {
    return this.database.run(
      'DELETE FROM records WHERE rowid IN (SELECT rowid FROM records WHERE binder_key = ? LIMIT ?)',
      [binderKey, DELETE_BATCH_ROW_COUNT],
    );
  }

  private listBinderRows(): BinderRow[] {
    return this.database.getCached(BINDERS_TOPIC, '', () =>
      this.database.getAll<BinderRow>(
        `SELECT binder_key AS binderKey, binder_id AS binderId, owner_name AS ownerName, role,
           member_id AS memberId
         FROM binders WHERE binder_id IS NOT NULL ORDER BY binder_key`,
      ),
    );
  }

  private getBinderStore({ binderKey, binderId, ownerName }: BinderRow): BinderStore {
    const binderStore =
      this.binderStores.get(binderKey) ?? new BinderStore(this, binderId, ownerName, binderKey);
    this.binderStores.set(binderKey, binderStore);
    return binderStore;
  }
}
