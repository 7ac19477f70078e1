import { MINUTE_MS } from '../domain/time';
import type { CloudScope } from '../platform/cloud';
import type { BinderStore } from '../store/BinderStore';
import type { Store } from '../store/Store';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import { downloadAssets } from './assetDownload';
import { deleteObsoleteAssets } from './assetFiles';
import { BinderSync } from './BinderSync';
import type { CloudConnection } from './CloudConnection';
import { isAccessError, isTransientError, RequestFailure } from './cloudErrors';
import { discoverChanges } from './discovery';
import { handleLostZone } from './lostZone';
import { pullChanges } from './pull';
import { purgeDeletedRecords } from './purge';
import { pushChanges } from './push';
import { isStorageFailure } from './storageFailure';

/**
 * `push` only sends. `poll` also pulls from the databases in which this device holds a binder.
 * `full` pulls from both databases and retries whatever was refused. `resume` continues a pass
 * that paused.
 */
export type SyncMode = 'push' | 'resume' | 'poll' | 'full';

export interface PassResult {
  hasMoreWork: boolean;
  needsRetry: boolean;
}

const QUOTA_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Runs sync passes over every binder of one account. Passes must not overlap. */
export class SyncEngine {
  private readonly binderSyncs = new WeakMap<BinderStore, BinderSync>();

  constructor(
    readonly store: Store,
    readonly connection: CloudConnection,
  ) {}

  getBinderSync(binderStore: BinderStore): BinderSync {
    const sync = this.binderSyncs.get(binderStore) ?? new BinderSync(binderStore, this.connection);
    this.binderSyncs.set(binderStore, sync);
    return sync;
  }

  /** Throws a `ConnectionFailure` when no binder can sync. Other failures affect one binder. */
  async runPass(mode: SyncMode): Promise<PassResult> {
    const result = { hasMoreWork: false, needsRetry: false };
    const failedSyncs = new Set<BinderSync>();
    const runStep = async (sync: BinderSync, step: () => Promise<boolean | void>) => {
      try {
        if (sync.isRegistered && (await step())) result.hasMoreWork = true;
      } catch (error) {
        failedSyncs.add(sync);
        if (await this.handleFailure(sync, error)) result.needsRetry = true;
      }
    };

    for (const sync of this.listSyncs()) {
      if (mode === 'full') sync.updateActivity({ refusedRecordIds: [] });
      if (mode === 'full' || mode === 'poll') sync.failedAssetIds.clear();
      if (!this.isWaitingForQuota(sync, mode)) await runStep(sync, () => pushChanges(sync));
    }
    for (const scope of this.listScopes(mode)) {
      if (mode !== 'resume') await discoverChanges(this.store, this.connection, scope);
      for (const sync of this.listSyncs().filter(({ zone }) => zone.scope === scope)) {
        await runStep(sync, () => this.receiveChanges(sync, !failedSyncs.has(sync)));
      }
    }
    for (const sync of this.listSyncs()) {
      await deleteObsoleteAssets(sync.binderStore);
      if (mode !== 'push' && !failedSyncs.has(sync)) sync.updateActivity({ failure: null });
    }
    return result;
  }

  private listSyncs(): BinderSync[] {
    return this.store.listBinders().map((binderStore) => this.getBinderSync(binderStore));
  }

  private listScopes(mode: SyncMode): CloudScope[] {
    if (mode === 'push') return [];
    const binderScopes = this.listSyncs().map(({ zone }) => zone.scope);
    const shouldDiscoverAll = mode === 'full' || binderScopes.length === 0;
    const otherScopes: CloudScope[] = shouldDiscoverAll ? ['private', 'shared'] : [];
    return [...new Set([...binderScopes, ...otherScopes])];
  }

  private isWaitingForQuota({ activity }: BinderSync, mode: SyncMode): boolean {
    if (activity.quotaExceededAt === null || mode === 'push' || mode === 'full') return false;
    return Math.abs(this.store.clock.getNow() - activity.quotaExceededAt) < QUOTA_RETRY_DELAY_MS;
  }

  /** Returns true when it paused with more to download. */
  private async receiveChanges(sync: BinderSync, canPush: boolean): Promise<boolean> {
    if (sync.state.status !== 'present') return false;
    if (sync.state.needsPull && (await pullChanges(sync))) return true;
    this.store.database.runTransaction(() =>
      sync.binderStore.localValues.set(SYNC_PROGRESS_KEY, {
        lastSyncedAt: this.store.clock.getNow(),
        isFirstDownloadPending: false,
      }),
    );
    if (await downloadAssets(sync)) return true;
    if (canPush && sync.activity.quotaExceededAt === null) {
      if (sync.zone.scope === 'private') await purgeDeletedRecords(sync);
      await pushChanges(sync);
    }
    return false;
  }

  /** Returns whether the work should be retried with backoff. */
  private async handleFailure(sync: BinderSync, failure: unknown): Promise<boolean> {
    if (isStorageFailure(failure)) {
      sync.updateActivity({ failure: 'diskFull' });
      return true;
    }
    if (!(failure instanceof RequestFailure)) throw failure;
    const { error } = failure;
    if (error.code === 'quotaExceeded') {
      sync.updateActivity({ quotaExceededAt: this.store.clock.getNow() });
      return false;
    }
    if (isAccessError(error)) return !(await handleLostZone(sync, error));
    if (!isTransientError(error)) sync.updateActivity({ failure: 'failed' });
    return true;
  }
}
