import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import type { RouteParams } from '../components/routes';
import { useTheme } from '../ui/theme';
import { FEATURES } from './features';
import { ScreenLayout } from './ScreenLayout';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  const { colors, colorScheme, isReduceMotionEnabled } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{
          headerShown: false,
          animation: isReduceMotionEnabled ? 'fade' : 'default',
        }}
      >
        {SCREENS.map((screen) => (
          <Stack.Screen
            key={screen.name}
            name={screen.name}
            component={screen.component as ComponentType}
            options={screen.presentation === 'sheet' ? { presentation: 'modal' } : undefined}
            layout={({ route, children }) => (
              <ScreenLayout screen={screen} route={route}>
                {children}
              </ScreenLayout>
            )}
          />
        ))}
      </Stack.Navigator>
      {isReady &&
        FEATURES.map(
          ({ Effects }, index) =>
            Effects && (
              <ErrorBoundary key={index} renderFallback={() => null}>
                <Effects />
              </ErrorBoundary>
            ),
        )}
    </NavigationContainer>
  );
}
