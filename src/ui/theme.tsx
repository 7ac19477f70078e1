import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import type { DeviceState } from '../platform/device';
import { COLORS, type Colors } from './tokens';
import { useRequiredContext } from './useRequiredContext';

const ACCESSIBILITY_FONT_SCALE = 1.6;

type ThemeSettings = Pick<DeviceState, 'colorScheme' | 'fontScale' | 'isReduceMotionEnabled'>;

export interface Theme extends ThemeSettings {
  colors: Colors;
  /** True at the accessibility text sizes, where rows stack and grids become one column. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  colorScheme,
  fontScale,
  isReduceMotionEnabled,
  children,
}: PropsWithChildren<ThemeSettings>): ReactElement {
  const theme = useMemo(
    () => ({
      colorScheme,
      colors: COLORS[colorScheme],
      fontScale,
      isLargeText: fontScale >= ACCESSIBILITY_FONT_SCALE,
      isReduceMotionEnabled,
    }),
    [colorScheme, fontScale, isReduceMotionEnabled],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
