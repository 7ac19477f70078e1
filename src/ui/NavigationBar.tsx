import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { BAR_MAX_SCALE, MIN_TARGET_SIZE, SPACING } from './tokens';

interface NavigationBarProps {
  left?: ReactNode;
  title?: string;
  right?: ReactNode;
}

export function NavigationBar({ left, title, right }: NavigationBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[styles.side, title ? styles.balancedSide : styles.flexibleSide]}>{left}</View>
      {Boolean(title) && (
        <Text variant="bodyStrong" role="heading" maxScale={BAR_MAX_SCALE} isCentered>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right, Boolean(title) && styles.balancedSide]}>
        {right}
      </View>
    </View>
  );
}

/** The name of the screen that the back button returns to. */
export const PreviousScreenNameContext = createContext<string | null>(null);

interface BackButtonProps {
  accessibilityLabel?: string;
  /** Replaces the previous screen's name. Null shows only the chevron. */
  children?: ReactNode;
  /** Defaults to going back one screen. */
  onPress?: () => void;
}

export function BackButton({
  accessibilityLabel,
  children,
  onPress,
}: BackButtonProps): ReactElement {
  const navigation = useNavigation();
  const screenName = useContext(PreviousScreenNameContext);
  return (
    <Pressable
      label={accessibilityLabel ?? (screenName ? `Back to ${screenName}` : 'Back')}
      onPress={onPress ?? (() => navigation.goBack())}
      style={styles.backButton}
    >
      <Icon icon={ChevronLeft} color="accent" size={26} />
      {children === undefined ? (
        <Text variant="bodyStrong" color="accent" maxScale={BAR_MAX_SCALE}>
          {screenName ?? 'Back'}
        </Text>
      ) : (
        children
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexibleSide: { flex: 1 },
  balancedSide: { flexGrow: 1, flexBasis: 76, flexShrink: 0 },
  right: { justifyContent: 'flex-end' },
  backButton: {
    flexShrink: 1,
    justifyContent: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: -SPACING.sm,
  },
});
