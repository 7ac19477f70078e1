import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { RADII, type ColorName } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 8, borderRadius: RADII.pill, backgroundColor: colors.separator }}
    >
      <View
        style={{
          flex: 1,
          width: `${percent}%`,
          borderRadius: RADII.pill,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
