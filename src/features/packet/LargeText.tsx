import type { ReactElement } from 'react';

import { Text, useTextStyle, type TextProps } from '../../ui/Text';

const SIZE_MULTIPLIER = 1.2;
/** Keeps a phone number or a long drug name on one line of the narrowest screen. */
const MAX_FONT_SCALE = 1.95;

/** Body text that can be read at arm's length, also at the default system size. */
export function LargeText({ variant = 'body', ...props }: Omit<TextProps, 'style'>): ReactElement {
  const { fontSize = 0, lineHeight = 0 } = useTextStyle(variant, MAX_FONT_SCALE);
  const style = { fontSize: fontSize * SIZE_MULTIPLIER, lineHeight: lineHeight * SIZE_MULTIPLIER };
  return <Text variant={variant} style={style} {...props} />;
}
