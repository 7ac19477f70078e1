import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatform } from './PlatformContext';
import { Text } from './Text';
import { useTheme } from './theme';
import { TONES, type Tone } from './tokens';

interface AvatarProps {
  name: string;
  tone: Tone;
  photoUri?: string | null;
  size?: number;
}

export function Avatar({ name, tone, photoUri, size = 32 }: AvatarProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { FileImage } = usePlatform().views;
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (photoUri) return <FileImage uri={photoUri} label={null} contentFit="cover" style={shape} />;

  // Dividing by fontScale keeps the initial inside a circle of fixed size.
  const fontSize = (size * 0.42) / fontScale;
  return (
    <View
      aria-hidden
      style={[
        shape,
        {
          backgroundColor: colors[TONES[tone].background],
          alignItems: 'center',
          justifyContent: 'center',
        },
      ]}
    >
      <Text
        variant="button"
        color={TONES[tone].foreground}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {[...name.trim()][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
