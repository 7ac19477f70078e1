import { compareStructural, reaction } from 'mobx';
import { useEffect } from 'react';

import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import type { QuickAction } from '../../platform/notifications';
import { PACKET_TITLE } from '../../print/packetPdf';
import type { Store } from '../../store/Store';
import { usePlatform } from '../../ui/PlatformContext';

/** The number of quick actions that iOS shows. */
const MAX_QUICK_ACTION_COUNT = 4;

/** Each action's `id` is a binder ID. */
function listQuickActions(store: Store): QuickAction[] {
  return store
    .listReadyBinders()
    .filter(({ isArchived }) => !isArchived)
    .slice(0, MAX_QUICK_ACTION_COUNT)
    .map(({ binderId, binder }) => ({ id: binderId, title: PACKET_TITLE, subtitle: binder.name }));
}

/** Offers each binder's packet as a Home Screen quick action. */
export function PacketEffects(): null {
  const navigation = useAppNavigation();
  const { quickActions } = usePlatform();
  const { store } = useSession();

  useEffect(
    () =>
      reaction(
        () => listQuickActions(store),
        (actions) => void quickActions.setActions(actions),
        { equals: compareStructural, fireImmediately: true },
      ),
    [quickActions, store],
  );
  useEffect(
    () => quickActions.onOpen((binderId) => navigation.navigate('Packet', { binderId })),
    [navigation, quickActions],
  );
  return null;
}
