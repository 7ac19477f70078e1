import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckControl } from './CheckControl';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

interface CheckRowProps {
  title: string;
  /** Read by VoiceOver instead of `title` and `children`. */
  label: string;
  isChecked: boolean;
  /** Omitted for a read-only row, whose `children` must then state whether it is checked. */
  check?: { label: string; onPress: () => void };
  /** Moves below the text at the accessibility text sizes. */
  trailing?: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
}

/** A row that starts with a square checkbox. */
export function CheckRow({
  title,
  label,
  isChecked,
  check,
  trailing,
  children,
  onPress,
}: CheckRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const content = (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {children}
    </>
  );
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {check && (
          <View style={[styles.check, isLargeText && styles.topAlignedCheck]}>
            <CheckControl shape="square" isChecked={isChecked} {...check} />
          </View>
        )}
        {onPress ? (
          <Pressable label={label} onPress={onPress} style={styles.content}>
            {content}
          </Pressable>
        ) : (
          <View accessible aria-label={label} style={styles.content}>
            {content}
          </View>
        )}
        {!isLargeText && trailing}
      </View>
      {isLargeText && Boolean(trailing) && <View style={styles.stackedTrailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  check: { marginLeft: -SPACING.xs },
  topAlignedCheck: { alignSelf: 'flex-start', marginTop: SPACING.lg },
  content: {
    flex: 1,
    minHeight: 67,
    justifyContent: 'center',
    gap: 1,
    paddingVertical: SPACING.md,
  },
  stackedTrailing: { paddingBottom: SPACING.lg },
});
