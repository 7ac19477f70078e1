import { ActionSheetIOS, Alert } from 'react-native';

import type { Dialogs } from '../feedback';
import type { ModalTransitions } from './ModalTransitions';

export function createDialogs(transitions: ModalTransitions): Dialogs {
  return {
    // An alert has its own window, so a sheet transition cannot block it.
    showAlert: ({ title, message, actions, cancelLabel }) =>
      new Promise((resolve) => {
        Alert.alert(title, message, [
          ...actions.map(({ value, label, isDestructive }) => ({
            text: label,
            style: isDestructive ? ('destructive' as const) : ('default' as const),
            onPress: () => resolve(value),
          })),
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
        ]);
      }),

    async showActionSheet({ title, message, actions, cancelLabel }) {
      await transitions.waitUntilIdle();
      const selectedIndex = await new Promise<number>((resolve) => {
        ActionSheetIOS.showActionSheetWithOptions(
          {
            title,
            message,
            options: [...actions.map(({ label }) => label), cancelLabel],
            cancelButtonIndex: actions.length,
            destructiveButtonIndex: actions.flatMap(({ isDestructive }, index) =>
              isDestructive ? [index] : [],
            ),
          },
          resolve,
        );
      });
      return actions[selectedIndex]?.value ?? null;
    },
  };
}
