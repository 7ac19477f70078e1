import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../feedback';

export const haptics: Haptics = {
  play(kind) {
    if (kind === 'selection') void selectionAsync();
    else if (kind === 'success') void notificationAsync(NotificationFeedbackType.Success);
    else void notificationAsync(NotificationFeedbackType.Warning);
  },
};
