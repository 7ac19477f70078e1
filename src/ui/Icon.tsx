import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { RADII, TONES, type ColorName, type Tone } from './tokens';

const LARGE_TEXT_SCALE = 1.4;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  /** Grows at the accessibility text sizes. */
  isScalable?: boolean;
}

/** Decorative: the enclosing control or text carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  strokeWidth = 2,
  isScalable,
}: IconProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const scale = isScalable && isLargeText ? LARGE_TEXT_SCALE : 1;
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * scale} strokeWidth={strokeWidth} />
    </View>
  );
});

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: (RADII.tile * size) / 44,
        backgroundColor: colors[TONES[tone].background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={size / 2} />
    </View>
  );
}
