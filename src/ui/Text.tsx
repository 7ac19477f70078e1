import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from './theme';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Lowers the variant's limit, for text inside a container of fixed size. */
  maxScale?: number;
}

const HEADING_VARIANTS: TextVariant[] = ['title', 'section'];

/** The system multiplies the returned sizes by `fontScale`. */
export function useTextStyle(variant: TextVariant, maxScale?: number): TextStyle {
  const { fontScale } = useTheme();
  const { fontFamily, fontSize, lineHeight, maxScale: variantMaxScale } = TEXT_VARIANTS[variant];
  const ratio = Math.min(1, (maxScale ?? variantMaxScale) / fontScale);
  return { fontFamily, fontSize: fontSize * ratio, lineHeight: lineHeight * ratio };
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  maxScale,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, maxScale);
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      style={[
        textStyle,
        { color: colors[color], flexShrink: 1, minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
