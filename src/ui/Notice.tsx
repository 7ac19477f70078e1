import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announcement } from './Announcement';
import { Button, IconButton, TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING, TONES, type Tone } from './tokens';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  actions?: { label: string; accessibilityLabel?: string; onPress: () => void }[];
  /** Set it when the notice appears as the result of an action. */
  isAnnounced?: boolean;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = Info,
  actions = [],
  isAnnounced,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONES[tone];
  const dismissLabel = `Dismiss: ${title}`;
  // At large sizes a corner button would sit above the title, and VoiceOver would read it first.
  const listedActions =
    isLargeText && onDismiss
      ? [...actions, { label: 'Dismiss', accessibilityLabel: dismissLabel, onPress: onDismiss }]
      : actions;
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      {isAnnounced && <Announcement message={title} />}
      {!isLargeText && <Icon icon={icon} color={foreground} />}
      <View style={styles.body}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {Boolean(message) && <Text variant="secondary">{message}</Text>}
        {children}
        {listedActions.length > 0 && (
          <View style={isLargeText ? styles.stackedActions : styles.actions}>
            {listedActions.map((action) =>
              isLargeText ? (
                <Button key={action.label} variant="onTint" {...action} />
              ) : (
                <TextButton key={action.label} color={foreground} {...action} />
              ),
            )}
          </View>
        )}
      </View>
      {onDismiss && !isLargeText && (
        <View style={styles.dismiss}>
          <IconButton label={dismissLabel} icon={X} color={foreground} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginBottom: -10 },
  stackedActions: { gap: SPACING.sm, paddingTop: SPACING.sm },
  dismiss: { margin: -11, alignItems: 'flex-end' },
});
