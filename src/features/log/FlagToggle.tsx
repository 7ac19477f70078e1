import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LOG_FLAG_STYLES } from '../../components/LogFlagBadges';
import { LOG_FLAG_LABELS, type LogFlag } from '../../domain/labels';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING, TONES } from '../../ui/tokens';

/** Above this scale, "Confusion" no longer fits a third of a 375 pt screen. */
const INLINE_MAX_SCALE = 1.2;

interface FlagToggleProps {
  kind: LogFlag['kind'];
  value: boolean;
  onChange: (value: boolean) => void;
}

export function FlagToggle({ kind, value, onChange }: FlagToggleProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { icon, tone } = LOG_FLAG_STYLES[kind];
  const { foreground, background } = TONES[tone];
  const contentColor = value ? foreground : 'textSecondary';
  return (
    <Pressable
      label={LOG_FLAG_LABELS[kind]}
      role="checkbox"
      isChecked={value}
      onPress={() => onChange(!value)}
      style={[
        styles.toggle,
        !isLargeText && styles.inlineToggle,
        value
          ? { backgroundColor: colors[background], borderColor: colors[foreground] }
          : { backgroundColor: colors.surface, borderColor: colors.surface },
      ]}
    >
      <Icon icon={icon} color={contentColor} size={24} />
      <Text
        variant="bodyStrong"
        color={contentColor}
        maxScale={isLargeText ? undefined : INLINE_MAX_SCALE}
      >
        {LOG_FLAG_LABELS[kind]}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.button,
  },
  inlineToggle: { flex: 1 },
});
