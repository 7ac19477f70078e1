import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { useTheme } from '../theme';
import { MIN_TARGET_SIZE, SPACING } from '../tokens';
import { FieldMessage, type FieldProps } from './Field';

/** A label beside a compact control. The control wraps below when both do not fit. */
export function InlineField({
  label,
  children,
  ...message
}: PropsWithChildren<FieldProps>): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.field, isLargeText && styles.largeField]}>
      <View style={styles.line}>
        <Text>{label}</Text>
        <View style={styles.controls}>{children}</View>
      </View>
      <FieldMessage label={label} {...message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // Keeps a wrapped control closer to its own label than to the next field's.
  largeField: { paddingVertical: SPACING.sm },
  line: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
