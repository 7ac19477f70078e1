import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

/** The tinted area of a binder's card that holds its status. */
export function CardPanel({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.background }}
    >
      {children}
    </View>
  );
}
