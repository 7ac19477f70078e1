import { usePlatform } from '../ui/PlatformContext';
import { useAppNavigation } from './routes';

/**
 * UIKit ignores a presentation while a sheet is closing, and the navigator reports no transition
 * to the screen under a sheet. The system's closing animation takes about 500 ms.
 */
export const SHEET_CLOSE_DURATION_MS = 650;

/** Returns a function that runs `action` once the sheet above this screen has finished closing. */
export function useAfterSheetCloses(): (action: () => void) => void {
  const navigation = useAppNavigation();
  const { clock } = usePlatform();
  return (action) => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      clock.startTimer(() => {
        if (navigation.isFocused()) action();
      }, SHEET_CLOSE_DURATION_MS);
    });
  };
}
