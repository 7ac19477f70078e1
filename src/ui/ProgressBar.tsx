import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING, type ColorName } from './tokens';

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

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl }}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}
