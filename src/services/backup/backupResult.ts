import type { Clock } from '../../platform/clock';
import { isStorageFailure } from '../../sync/storageFailure';

export type BackupFailure =
  | 'canceled'
  | 'diskFull'
  | 'tooLarge'
  // Saving.
  | 'forbidden'
  | 'firstDownloadPending'
  // Restoring.
  | 'notBackup'
  | 'truncated'
  | 'damaged'
  | 'unsupportedZip'
  | 'newerVersion'
  | 'limitReached';

export type BackupResult<Value> =
  { kind: 'completed'; value: Value } | { kind: 'failed'; failure: BackupFailure };

/** Aborts the enclosing operation; `captureBackupResult` converts it to a result. */
export class BackupRejection extends Error {
  constructor(readonly failure: BackupFailure) {
    super(`Backup operation rejected with failure ${failure}`);
  }
}

export async function captureBackupResult<Value>(
  operation: () => Promise<Value>,
): Promise<BackupResult<Value>> {
  try {
    return { kind: 'completed', value: await operation() };
  } catch (error) {
    if (error instanceof BackupRejection) return { kind: 'failed', failure: error.failure };
    if (isStorageFailure(error)) return { kind: 'failed', failure: 'diskFull' };
    throw error;
  }
}

export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Ends a synchronous block, and rejects once the task is canceled. */
export type YieldControl = () => Promise<void>;

/** The number of bytes that are checksummed or inflated in one synchronous block. */
export const BLOCK_BYTE_COUNT = 128 * 1024;

export function createYieldControl(clock: Clock, { signal }: TaskOptions): YieldControl {
  return async () => {
    await clock.yieldToEventLoop();
    if (signal?.aborted) throw new BackupRejection('canceled');
  };
}
