import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { PropsWithChildren, ReactElement } from 'react';

import { EmergencyPacketButton } from '../components/EmergencyPacketButton';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useAppNavigation } from '../components/routes';
import { useSession } from '../components/ServicesContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface ScreenBoundaryProps {
  binderId: string | undefined;
}

function ScreenFailure({
  binderId,
  onRetry,
}: ScreenBoundaryProps & { onRetry: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const binderStores = useSession()
    .store.listReadyBinders()
    .filter((binderStore) => binderId === undefined || binderStore.binderId === binderId);
  return (
    <Screen barLeft={navigation.canGoBack() ? undefined : null}>
      <EmptyState
        icon={LifeBuoy}
        tone="warning"
        title="This screen didn’t open"
        message="Everything you saved is still here."
        action={{ label: 'Try again', onPress: onRetry }}
      />
      {binderStores.map((binderStore) => (
        <EmergencyPacketButton
          key={binderStore.binderId}
          binderId={binderStore.binderId}
          label={`Emergency packet for ${binderStore.binder.name}`}
        />
      ))}
    </Screen>
  );
}

/** Confines a rendering failure to one screen and keeps the packet reachable from it. */
export function ScreenBoundary({
  binderId,
  children,
}: PropsWithChildren<ScreenBoundaryProps>): ReactElement {
  return (
    <ErrorBoundary
      renderFallback={(retry) => <ScreenFailure binderId={binderId} onRetry={retry} />}
    >
      {children}
    </ErrorBoundary>
  );
}
