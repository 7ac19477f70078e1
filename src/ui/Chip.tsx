import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function Chip({ label, accessibilityLabel = label, ...props }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = props.isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.background, borderColor: colors.separator };
  return (
    <Pressable label={accessibilityLabel} {...props} style={[styles.chip, colorStyle]}>
      <Text variant="secondaryStrong" color={props.isChecked ? 'onAccent' : 'text'} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
});
