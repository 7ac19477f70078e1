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
  const descriptionText = Boolean(description) && (
    <Text variant="secondary" color="textSecondary">
      {description}
    </Text>
  );
  return (
    <Pressable
      label={accessibilityLabel ?? label}
      hint={description}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <Text>{label}</Text>
          {!isLargeText && descriptionText}
        </View>
        <View aria-hidden style={styles.indicator}>
          <SwitchIndicator value={value} onColor={colors.accent} offColor={colors.controlBorder} />
        </View>
      </View>
      {isLargeText && descriptionText}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
