import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { BAR_MAX_SCALE, MIN_TARGET_SIZE, RADII, SPACING, type ColorName } from './tokens';

/** `emergency` is reserved for the emergency packet. */
export const BUTTON_VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  emergency: { foreground: 'onEmergency', background: 'emergency' },
  onTint: { foreground: 'text', background: 'surface' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface CommonButtonProps {
  label: string;
  /** Replaces `label` for VoiceOver when the visible text does not stand alone. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ButtonProps extends CommonButtonProps {
  variant?: keyof typeof BUTTON_VARIANTS;
  isCompact?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  isDisabled,
  onPress,
  style,
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      label={accessibilityLabel}
      isBusy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && (
        <Icon icon={icon} color={foreground} size={isCompact ? 18 : 22} />
      )}
      <Text variant="button" color={foreground} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

interface TextButtonProps extends CommonButtonProps {
  color?: ColorName;
  /** Limits text scaling, for a navigation bar. */
  isInBar?: boolean;
  /** Uses the regular weight, as Cancel does beside Save. */
  isSubdued?: boolean;
  /** Centers the lines of a label that wraps. */
  isCentered?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  color = 'accent',
  isInBar,
  isSubdued,
  isCentered,
  isDisabled,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.textButton}
    >
      {icon && <Icon icon={icon} color={color} size={20} isScalable={!isInBar} />}
      <Text
        variant={isSubdued ? 'body' : 'bodyStrong'}
        color={color}
        isCentered={isCentered}
        maxScale={isInBar ? BAR_MAX_SCALE : undefined}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, color = 'accent', ...props }: IconButtonProps): ReactElement {
  return (
    <Pressable {...props} style={styles.iconButton}>
      <Icon icon={icon} color={color} size={24} isScalable />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: RADII.tile, paddingHorizontal: 14 },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  iconButton: { alignItems: 'center' },
});
