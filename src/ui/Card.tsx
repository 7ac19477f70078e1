import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

export function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  };
}

export function Card({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  return (
    <View style={[useCardStyle(), { padding: SPACING.lg, gap: SPACING.md }, style]}>
      {children}
    </View>
  );
}

function Separator(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: SPACING.lg, backgroundColor: colors.separator }} />;
}

/** A card whose children are rows, with a separator between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={useCardStyle()}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualized list that is drawn like a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirst && { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
        isLast && { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
      ]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}
