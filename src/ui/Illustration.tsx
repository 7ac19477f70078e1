import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from './theme';
import { COLORS, TONES, type Tone } from './tokens';

// The drawn objects keep their own colors in dark mode; only the backdrop follows the theme.
const PALETTE = { ...COLORS.light, line: '#D3D6D4', tabs: ['#E9B44C', '#8B7BD0', '#5B9BD5'] };
const HEART_PATH =
  'M0 19C-9 13-19 4-19-7c0-6 5-10 10-10 4 0 7 2 9 5 2-3 5-5 9-5 5 0 10 4 10 10C19 4 9 13 0 19Z';

interface IllustrationProps {
  size?: number;
  /** Replaces the heart on the cover. */
  icon?: LucideIcon;
  /** The color of the backdrop and the cover. */
  tone?: Exclude<Tone, 'danger'>;
}

export const Illustration = memo(function Illustration({
  size = 160,
  icon: Glyph,
  tone = 'accent',
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const scale = size / 180;
  return (
    <View aria-hidden style={{ width: size, height: size, alignSelf: 'center' }}>
      <Svg width={size} height={size} viewBox="0 0 180 180">
        <Circle cx={90} cy={90} r={88} fill={colors[background]} />
        <G transform="rotate(7 120 82)">
          <Rect
            x={76}
            y={24}
            width={88}
            height={120}
            rx={10}
            fill={PALETTE.surface}
            stroke={PALETTE.separator}
          />
          <Path d="M76 44V34a10 10 0 0 1 10-10h68a10 10 0 0 1 10 10v10Z" fill={PALETTE.emergency} />
          {[58, 75, 92, 109].map((y, index) => (
            <Rect
              key={y}
              x={100}
              y={y}
              width={index % 2 ? 42 : 52}
              height={5}
              rx={2.5}
              fill={PALETTE.line}
            />
          ))}
        </G>
        <G transform="rotate(-6 68 94)">
          {PALETTE.tabs.map((fill, index) => (
            <Rect
              key={fill}
              x={108}
              y={52 + index * 29}
              width={18}
              height={23}
              rx={5}
              fill={fill}
            />
          ))}
          <Rect x={17} y={32} width={100} height={125} rx={14} fill={PALETTE[foreground]} />
          <Path
            d="M35 32v125h-4a14 14 0 0 1-14-14V46a14 14 0 0 1 14-14Z"
            fill={PALETTE.text}
            opacity={0.28}
          />
          {!Glyph && <Path d={HEART_PATH} transform="translate(76 93)" fill={PALETTE.background} />}
        </G>
      </Svg>
      {Glyph && (
        <View
          style={{
            position: 'absolute',
            left: 54 * scale,
            top: 71 * scale,
            transform: [{ rotate: '-6deg' }],
          }}
        >
          <Glyph color={PALETTE.background} size={44 * scale} />
        </View>
      )}
    </View>
  );
});
