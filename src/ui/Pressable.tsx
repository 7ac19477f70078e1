import type { ReactElement, ReactNode } from 'react';
import { Pressable as NativePressable, type StyleProp, type ViewStyle } from 'react-native';

import { getErrorMessage } from './errorMessage';
import { usePlatform } from './PlatformContext';
import { MIN_TARGET_SIZE } from './tokens';

export interface PressableProps {
  /** Read by VoiceOver instead of the children, so it must stand alone. */
  label: string;
  /** Read by VoiceOver after a pause. */
  hint?: string;
  role?: 'button' | 'checkbox' | 'link' | 'radio' | 'switch';
  isChecked?: boolean;
  isSelected?: boolean;
  isExpanded?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a required label, a role, a 44 pt target and a pressed state. */
export function Pressable({
  label,
  hint,
  role = 'button',
  isChecked,
  isSelected,
  isExpanded,
  isBusy,
  isDisabled,
  onPress,
  style,
  children,
}: PressableProps): ReactElement {
  const { toasts } = usePlatform();
  // An exception in an event handler bypasses error boundaries and terminates a release build.
  const handlePress = () => {
    try {
      onPress();
    } catch (error) {
      console.error(error);
      toasts.show({ message: getErrorMessage(error), isError: true });
    }
  };
  return (
    <NativePressable
      aria-label={label}
      accessibilityHint={hint}
      role={role}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
        style,
        (pressed || isDisabled) && { opacity: 0.55 },
      ]}
    >
      {children}
    </NativePressable>
  );
}
