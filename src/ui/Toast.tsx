import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToastRequest } from '../platform/feedback';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { usePlatform } from './PlatformContext';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

const TOAST_MAX_SCALE = 1.8;

export function Toast({ message, isError, action }: ToastRequest): ReactElement {
  const { colors } = useTheme();
  const { toasts } = usePlatform();
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
      {isError && <Icon icon={CircleAlert} color="background" />}
      <View style={styles.message}>
        <Text color="background" maxScale={TOAST_MAX_SCALE}>
          {message}
        </Text>
      </View>
      {action && (
        <TextButton
          label={action.label}
          color="accentTint"
          isInBar
          onPress={() => {
            toasts.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    marginHorizontal: SPACING.lg,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
  },
  // An action that would leave the message less room than this wraps below it.
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: SPACING.md },
});
