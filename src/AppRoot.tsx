import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { ServicesContext, SessionContext } from './components/ServicesContext';
import { OnboardingScreen } from './features/onboarding/OnboardingScreen';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { PlatformContext } from './ui/PlatformContext';
import { ThemeProvider } from './ui/theme';
import { Toast } from './ui/Toast';

/** Starts `services` and renders onboarding or the open account's screens. */
export const AppRoot = observer(function AppRoot({ services }: { services: AppServices }) {
  useEffect(() => services.start(), [services]);
  const { platform, device, account } = services;
  const { SafeAreaProvider, ToastHost } = platform.views;

  return (
    <PlatformContext value={platform}>
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <ThemeProvider {...device.state}>
            {account.session ? (
              <SessionContext key={account.session.store.accountName} value={account.session}>
                <RootNavigator />
              </SessionContext>
            ) : (
              <OnboardingScreen />
            )}
            <ToastHost renderToast={(request) => <Toast {...request} />} />
          </ThemeProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </PlatformContext>
  );
});
