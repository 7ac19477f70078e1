import { useEffect, useRef, useState } from 'react';

import type { BackupResult, TaskOptions } from '../../services/backup/backupResult';
import { usePlatform } from '../../ui/PlatformContext';
import { FAILURE_TEXTS, type BackupTaskFailure } from './backupMessages';

export interface BackupTask {
  /** Null while no operation runs. */
  percent: number | null;
  failure: BackupTaskFailure | null;
  /** Resolves with null after a failure or a cancellation, and while another operation runs. */
  run: <Value>(
    operation: (options: TaskOptions) => Promise<BackupResult<Value>>,
  ) => Promise<Value | null>;
  cancel: () => void;
  /** For work that continues after its operation has ended. */
  reportError: (error: unknown) => void;
}

/** Runs one operation at a time, and cancels it when the screen closes. */
export function useBackupTask(cancellationMessage: string): BackupTask {
  const { haptics, toasts } = usePlatform();
  const [percent, setPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<BackupTaskFailure | null>(null);
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const reportFailure = (newFailure: BackupTaskFailure) => {
    setFailure(newFailure);
    haptics.play('warning');
    // The notice may be scrolled out of view, and only the toast is announced.
    toasts.show({ message: `${FAILURE_TEXTS[newFailure].title}.`, isError: true });
  };

  const reportError = (error: unknown) => {
    console.error(error);
    reportFailure('unexpected');
  };

  const run: BackupTask['run'] = async (operation) => {
    if (controller.current) return null;
    controller.current = new AbortController();
    setFailure(null);
    setPercent(0);
    try {
      const result = await operation({
        signal: controller.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      });
      if (result.kind === 'completed') return result.value;
      if (result.failure === 'canceled') toasts.show({ message: cancellationMessage });
      else reportFailure(result.failure);
    } catch (error) {
      reportError(error);
    } finally {
      controller.current = null;
      setPercent(null);
    }
    return null;
  };

  return { percent, failure, run, reportError, cancel: () => controller.current?.abort() };
}
