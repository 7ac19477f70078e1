import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './Icon';
import { HorizontalStack, VerticalStack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING, type Tone } from './tokens';

export interface Benefit {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
}

export function BenefitList({ benefits }: { benefits: readonly Benefit[] }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <VerticalStack gap="lg" style={{ paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm }}>
      {benefits.map(({ icon, tone, title, description }) => (
        <HorizontalStack key={title} gap="lg">
          {!isLargeText && <IconTile icon={icon} tone={tone} />}
          <View accessible style={{ flex: 1 }}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          </View>
        </HorizontalStack>
      ))}
    </VerticalStack>
  );
}
