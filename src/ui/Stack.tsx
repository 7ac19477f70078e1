import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { SPACING } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function VerticalStack({ gap = 'md', style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

interface HorizontalStackProps extends StackProps {
  /** `wrap` flows onto further lines; `stack` becomes a column at the accessibility text sizes. */
  overflow?: 'wrap' | 'stack';
}

export function HorizontalStack({
  gap = 'sm',
  overflow,
  style,
  ...props
}: HorizontalStackProps): ReactElement {
  const { isLargeText } = useTheme();
  const isStacked = overflow === 'stack' && isLargeText;
  return (
    <View
      style={[
        { gap: SPACING[gap] },
        !isStacked && { flexDirection: 'row', alignItems: 'center' },
        overflow === 'wrap' && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  );
}
