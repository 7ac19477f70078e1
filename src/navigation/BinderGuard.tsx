import Eye from 'lucide-react-native/icons/eye';
import { observer } from 'mobx-react-lite';
import { useState, type PropsWithChildren } from 'react';

import { BinderProvider } from '../components/BinderContext';
import { useAppNavigation } from '../components/routes';
import { useSession } from '../components/ServicesContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface BinderGuardProps {
  binderId: string;
  requiresEditAccess: boolean;
}

export const BinderGuard = observer(function BinderGuard({
  binderId,
  requiresEditAccess,
  children,
}: PropsWithChildren<BinderGuardProps>) {
  const navigation = useAppNavigation();
  const binderStore = useSession().store.findBinder(binderId);
  // Checked once, so that a role change during editing does not discard the typed text.
  const [isAccessDenied] = useState(() => requiresEditAccess && !binderStore?.canEdit);

  if (!binderStore?.isReady) {
    return (
      <Screen barLeft={null}>
        <EmptyState
          tone="neutral"
          title="This binder isn’t on this iPhone"
          message="It was deleted, or it’s no longer shared with you."
          action={{ label: 'Go to your binders', onPress: () => navigation.popTo('Home') }}
        />
      </Screen>
    );
  }
  if (isAccessDenied) {
    return (
      <Screen>
        <EmptyState
          icon={Eye}
          tone="blue"
          title="View only"
          message="You can read this binder but not change it."
        />
      </Screen>
    );
  }
  return (
    <BinderProvider key={binderId} binderStore={binderStore}>
      {children}
    </BinderProvider>
  );
});
