import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING, TONES, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  maxScale?: number;
}

export function Badge({ label, tone, icon, maxScale }: BadgeProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && !isLargeText && <Icon icon={icon} color={foreground} size={14} strokeWidth={2.4} />}
      <Text variant="caption" color={foreground} maxScale={maxScale}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
