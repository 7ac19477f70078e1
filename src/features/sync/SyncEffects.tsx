import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useContext, useEffect } from 'react';

import { useSession } from '../../components/ServicesContext';
import { listRejectedChanges } from '../../store/rejectedChanges';
import { usePlatform } from '../../ui/PlatformContext';

/** Shows a toast when sync rolls a change back, whichever screen is open. */
export function SyncEffects(): null {
  const container = useContext(NavigationContainerRefContext);
  const { store } = useSession();
  const { haptics, toasts } = usePlatform();

  useEffect(
    () =>
      reaction(
        () =>
          store.listReadyBinders().map((binderStore) => ({
            binderId: binderStore.binderId,
            changeCount: listRejectedChanges(binderStore).length,
          })),
        (counts, previousCounts) => {
          const getPreviousCount = (binderId: string) =>
            previousCounts.find((count) => count.binderId === binderId)?.changeCount ?? 0;
          const binderId = counts.find(
            (count) => count.changeCount > getPreviousCount(count.binderId),
          )?.binderId;
          if (binderId === undefined) return;
          haptics.play('warning');
          toasts.show({
            message: 'A change you made couldn’t be saved, so it was undone.',
            isError: true,
            action: {
              label: 'View',
              onPress: () =>
                container?.dispatch(CommonActions.navigate('SyncStatus', { binderId })),
            },
          });
        },
      ),
    [container, haptics, store, toasts],
  );
  return null;
}
