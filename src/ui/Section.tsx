import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, SPACING } from './tokens';

interface SectionHeaderProps {
  title: string;
  /** A `TextButton` or a short summary. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.header, isLargeText && styles.largeHeader]}>
      <Text variant="section" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

export function Section({
  children,
  ...header
}: PropsWithChildren<SectionHeaderProps>): ReactElement {
  return (
    <View>
      <SectionHeader {...header} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  largeHeader: { paddingBottom: SPACING.sm },
  title: { paddingVertical: SPACING.xs },
  body: { gap: SPACING.md },
  footnote: { paddingHorizontal: SPACING.xs },
});
