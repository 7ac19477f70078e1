import type { WriteFailure, WriteResult } from '../store/writeResult';
import { DISK_FULL_MESSAGE } from '../ui/errorMessage';
import { usePlatform } from '../ui/PlatformContext';

const FAILURE_MESSAGES: Record<WriteFailure['kind'], string> = {
  forbidden: 'Not saved. You don’t have permission to change this.',
  archived: 'Not saved. This binder is archived.',
  limitReached: 'Not saved. The free plan has no room for another.',
  notFound: 'Not saved. This was deleted by someone in your circle.',
  invalid: 'Not saved. Check what you entered and try again.',
  diskFull: DISK_FULL_MESSAGE,
};

type ReportWrite = <Value>(result: WriteResult<Value>) => result is { kind: 'saved'; value: Value };

/** Returns a function that shows a toast for a failed write and returns whether it was saved. */
export function useWriteFeedback(): ReportWrite {
  const { haptics, toasts } = usePlatform();
  return <Value>(result: WriteResult<Value>): result is { kind: 'saved'; value: Value } => {
    if (result.kind === 'saved') return true;
    haptics.play('warning');
    toasts.show({ message: FAILURE_MESSAGES[result.kind], isError: true });
    return false;
  };
}
