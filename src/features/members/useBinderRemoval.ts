import { when } from 'mobx';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useRequest } from '../../components/useRequest';
import type { SharingResult } from '../../sync/sharingResult';
import { usePlatform } from '../../ui/PlatformContext';
import { describeSharingFailure } from './sharingText';
import { useFailureAlert } from './useFailureAlert';

interface BinderRemovalOptions {
  /** Starts the title of the failure alert. */
  actionName: string;
  successMessage: string;
  removeBinder: () => Promise<SharingResult>;
}

/** Leaves or deletes the current binder, and returns to Home. */
export function useBinderRemoval({
  actionName,
  successMessage,
  removeBinder,
}: BinderRemovalOptions): ReturnType<typeof useRequest> {
  const navigation = useAppNavigation();
  const { store, binderId } = useBinderStore();
  const { toasts } = usePlatform();
  const showFailure = useFailureAlert();

  return useRequest(async () => {
    // The binder is hidden before `removeBinder` resolves, because deleting its rows takes time.
    const disposeReaction = when(
      () => store.findBinder(binderId) === null,
      () => {
        navigation.popTo('Home');
        toasts.show({ message: successMessage });
      },
    );
    const result = await removeBinder().finally(disposeReaction);
    if (result.kind !== 'done') showFailure(describeSharingFailure(actionName, result));
  });
}
