import type { OutputResult } from '../platform/output';
import { usePlatform } from '../ui/PlatformContext';

/** Returns a function that opens the share sheet with `text` and shows a toast when that fails. */
export function useShareText(): (text: string) => Promise<OutputResult | 'failed'> {
  const { shareSheet, toasts } = usePlatform();
  return async (text) => {
    try {
      return await shareSheet.shareText(text);
    } catch {
      toasts.show({ message: 'That couldn’t be shared. Please try again.', isError: true });
      return 'failed';
    }
  };
}
