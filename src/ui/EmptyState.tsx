import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

interface EmptyStateProps extends Pick<ComponentProps<typeof Illustration>, 'icon' | 'tone'> {
  title: string;
  message: string;
  /** Omitted for a viewer. */
  action?: ComponentProps<typeof Button>;
  /** Shown between the title and the message. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  action,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.inset]}>
      <Illustration icon={icon} tone={tone} size={isLargeText ? 96 : 150} />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {children}
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  inset: { paddingHorizontal: SPACING.lg },
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
});
