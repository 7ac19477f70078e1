import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import type { ReminderData } from '../../domain/reminderPlan';
import { usePlatform } from '../../ui/PlatformContext';

function listTargetRoutes(data: Exclude<ReminderData, { kind: 'renewal' }>) {
  const { binderId } = data;
  if (data.kind === 'dose') return [{ name: 'BinderTabs', params: { binderId, screen: 'Today' } }];
  const { medicationId } = data;
  return [
    { name: 'BinderTabs', params: { binderId, screen: 'Medications' } },
    ...(medicationId ? [{ name: 'MedicationDetail', params: { binderId, medicationId } }] : []),
  ];
}

/** Opens the screen of a tapped reminder. A form with unsaved changes asks before it closes. */
export function ReminderEffects(): null {
  const container = useContext(NavigationContainerRefContext);
  const { notifications } = usePlatform();

  useEffect(
    () =>
      notifications.onOpen((notificationData) => {
        const data = notificationData as ReminderData;
        if (!container || (data.kind !== 'dose' && data.kind !== 'refill')) return;
        const rootState = container.getRootState();
        const homeRoute = { name: 'Home', key: rootState?.routes[0]?.key };
        const action = CommonActions.reset({ routes: [homeRoute, ...listTargetRoutes(data)] });
        container.dispatch({ ...action, target: rootState?.key });
      }),
    [container, notifications],
  );
  return null;
}
