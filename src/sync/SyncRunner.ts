import { observable, runInAction } from 'mobx';

import type { Cloud } from '../platform/cloud';
import {
  ConnectionFailure,
  isTransientError,
  RequestFailure,
  type ConnectionProblem,
} from './cloudErrors';
import { isStorageFailure } from './storageFailure';
import type { PassResult, SyncEngine, SyncMode } from './SyncEngine';
import { TaskQueue } from './TaskQueue';

export type AccountProblem = ConnectionProblem | 'diskFull' | 'failed';

/** Rethrows an error that is a defect rather than an expected failure. */
export function getAccountProblem(error: unknown): AccountProblem {
  if (error instanceof ConnectionFailure) return error.problem;
  if (error instanceof RequestFailure) return isTransientError(error.error) ? 'busy' : 'failed';
  if (isStorageFailure(error)) return 'diskFull';
  throw error;
}

/** Runs sync passes and sharing operations one at a time, each inside a background task. */
export class SyncRunner {
  private readonly problemBox = observable.box<AccountProblem | null>(null);
  private readonly waitingPasses = new Map<SyncMode, Promise<PassResult>>();
  private readonly queue = new TaskQueue();

  constructor(
    private readonly engine: SyncEngine,
    private readonly cloud: Cloud,
  ) {}

  /** Why the latest pass could not reach iCloud. */
  get problem(): AccountProblem | null {
    return this.problemBox.get();
  }

  /** `operation` must not wait for another call of this method. */
  runExclusive<Value>(operation: () => Promise<Value>): Promise<Value> {
    const taskIdPromise = this.cloud.beginBackgroundTask();
    return this.queue.runTask(async () => {
      try {
        return await operation();
      } finally {
        await this.cloud.endBackgroundTask(await taskIdPromise);
      }
    });
  }

  /** Resolves with whether a retry is needed, once no pass has more to download. */
  async runSync(mode: SyncMode): Promise<boolean> {
    let result = await this.queuePass(mode);
    while (result.hasMoreWork) result = await this.queuePass('resume');
    return result.needsRetry;
  }

  /** Requests that arrive before a pass of the same `mode` has started share that pass. */
  private queuePass(mode: SyncMode): Promise<PassResult> {
    const pass =
      this.waitingPasses.get(mode) ??
      this.runExclusive(() => {
        this.waitingPasses.delete(mode);
        return this.runPass(mode);
      });
    this.waitingPasses.set(mode, pass);
    return pass;
  }

  private async runPass(mode: SyncMode): Promise<PassResult> {
    if (mode === 'full') this.engine.connection.invalidateAccount();
    try {
      const result = await this.engine.runPass(mode);
      // A push with nothing to send makes no request, so it does not test the connection.
      if (mode !== 'push') this.setProblem(null);
      return result;
    } catch (error) {
      this.setProblem(getAccountProblem(error));
      return { hasMoreWork: false, needsRetry: true };
    }
  }

  private setProblem(problem: AccountProblem | null): void {
    runInAction(() => this.problemBox.set(problem));
  }
}
