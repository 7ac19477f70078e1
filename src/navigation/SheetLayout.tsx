import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../ui/PlatformContext';
import { SPACING } from '../ui/tokens';

/** A sheet starts below the status bar, so the window's top inset does not apply inside it. */
export function SheetLayout({ children }: PropsWithChildren): ReactElement {
  const { SheetContainer } = usePlatform().views;
  const windowInsets = useSafeAreaInsets();
  const sheetInsets = useMemo(() => ({ ...windowInsets, top: SPACING.sm }), [windowInsets]);
  return (
    <SheetContainer>
      <SafeAreaInsetsContext value={sheetInsets}>{children}</SafeAreaInsetsContext>
    </SheetContainer>
  );
}
