import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, useState, type ReactElement } from 'react';

import { AppRoot } from './AppRoot';
import { ErrorBoundary } from './components/ErrorBoundary';
import type { PlatformServices } from './platform';
import { AppServices } from './services/AppServices';
import { EmptyState } from './ui/EmptyState';
import { PlatformContext } from './ui/PlatformContext';
import { Screen } from './ui/Screen';
import { ThemeProvider } from './ui/theme';

interface AppProps {
  platform: PlatformServices;
}

function LaunchedApp({ platform }: AppProps): ReactElement {
  const [services] = useState(() => new AppServices(platform));
  return <AppRoot services={services} />;
}

function LaunchFailure({ platform, onRetry }: AppProps & { onRetry: () => void }): ReactElement {
  const { SafeAreaProvider } = platform.views;
  const { device } = platform;
  const [deviceState, setDeviceState] = useState(() => device.getState());
  useEffect(() => device.onStateChange(() => setDeviceState(device.getState())), [device]);
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider>
        <ThemeProvider {...deviceState}>
          <Screen barLeft={null}>
            <EmptyState
              icon={LifeBuoy}
              tone="warning"
              title="Your binders didn’t open"
              message="Nothing was erased. Check that this iPhone has free storage and that the app is up to date."
              action={{ label: 'Try again', onPress: onRetry }}
            />
          </Screen>
        </ThemeProvider>
      </SafeAreaProvider>
    </PlatformContext>
  );
}

export function App({ platform }: AppProps): ReactElement {
  return (
    <ErrorBoundary
      renderFallback={(retry) => <LaunchFailure platform={platform} onRetry={retry} />}
    >
      <LaunchedApp platform={platform} />
    </ErrorBoundary>
  );
}
