import { requireNativeModule } from 'expo';

import type { QuickAction, QuickActions } from '../notifications';

interface NativeQuickActions {
  setActions(actions: QuickAction[]): Promise<void>;
  takeSelectedActionIds(): Promise<string[]>;
  addListener(eventName: 'onActionSelected', listener: () => void): { remove(): void };
}

export function createQuickActions(): QuickActions {
  const native = requireNativeModule<NativeQuickActions>('QuickActions');
  return {
    setActions: (actions) => native.setActions(actions),
    onOpen(listener) {
      const reportSelections = () => {
        void native.takeSelectedActionIds().then((ids) => ids.forEach((id) => listener(id)));
      };
      const subscription = native.addListener('onActionSelected', reportSelections);
      reportSelections();
      return () => subscription.remove();
    },
  };
}
