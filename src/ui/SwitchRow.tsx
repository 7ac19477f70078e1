import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from './PlatformContext';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

interface SwitchRowProps {
  label: string;
  accessibilityLabel?: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the native switch alone is under 44 pt tall. */
export function SwitchRow({
  label,
  accessibilityLabel,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { SwitchIndicator } = usePlatform().views;
  return (
    <Pressable
      label={accessibilityLabel ?? label}
      hint={description}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      style={isLargeText ? styles.stackedRow : styles.row}
    >
      <View style={!isLargeText && styles.text}>
        <Text>{label}</Text>
        {Boolean(description) && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <SwitchIndicator value={value} onColor={colors.accent} offColor={colors.controlBorder} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedRow: { gap: SPACING.sm },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none', alignItems: 'flex-start' },
});
