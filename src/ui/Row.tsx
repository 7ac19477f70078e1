import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING, type ColorName } from './tokens';

interface RowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Labels a row with `onPress`. Set it when `children` add to the title and subtitle. */
  accessibilityLabel?: string;
  /** Decorative; hidden at the accessibility text sizes. */
  leading?: ReactNode;
  /** A separate control or value; moves below the text at the accessibility text sizes. */
  trailing?: ReactNode;
  /** Further lines or badges below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  leading,
  trailing,
  children,
  onPress,
}: RowProps): ReactElement {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {onPress && !trailing && !isLargeText && (
        <Icon icon={ChevronRight} color="controlBorder" size={20} />
      )}
    </>
  );
  const contentStyle = [styles.content, !isLargeText && styles.inlineContent];

  // `trailing` is a sibling of the pressable area because VoiceOver cannot reach nested controls.
  return (
    <View style={isLargeText ? styles.stackedRow : styles.row}>
      {onPress ? (
        <Pressable label={accessibilityLabel} onPress={onPress} style={contentStyle}>
          {content}
        </Pressable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {Boolean(trailing) && (
        <View style={isLargeText ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  stackedRow: { paddingHorizontal: SPACING.lg },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  inlineContent: { flex: 1 },
  text: { flex: 1, gap: 1 },
  trailing: { paddingVertical: 10 },
  stackedTrailing: { paddingBottom: SPACING.lg },
});
