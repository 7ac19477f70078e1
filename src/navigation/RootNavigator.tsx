import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import type { BinderParams, RouteParams, ScreenDefinition } from '../components/routes';
import { useTheme } from '../ui/theme';
import { BinderGuard } from './BinderGuard';
import { BinderTabs } from './BinderTabs';
import { FEATURES } from './features';
import { ScreenBoundary } from './ScreenBoundary';
import { SheetLayout } from './SheetLayout';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREENS: ScreenDefinition[] = [
  { name: 'BinderTabs', component: BinderTabs },
  ...FEATURES.flatMap(({ screens }) => screens),
];

interface ScreenLayoutProps {
  screen: ScreenDefinition;
  params: object | undefined;
}

function ScreenLayout({
  screen,
  params,
  children,
}: PropsWithChildren<ScreenLayoutProps>): ReactElement {
  const { binderId } = (params ?? {}) as Partial<BinderParams>;
  const content = (
    <ScreenBoundary binderId={binderId}>
      {binderId === undefined ? (
        children
      ) : (
        <BinderGuard binderId={binderId} requiresEditAccess={screen.requiresEditAccess ?? false}>
          {children}
        </BinderGuard>
      )}
    </ScreenBoundary>
  );
  return screen.presentation === 'sheet' ? <SheetLayout>{content}</SheetLayout> : content;
}

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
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
      <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
        {SCREENS.map((screen) => (
          <Stack.Screen
            key={screen.name}
            name={screen.name}
            component={screen.component as ComponentType}
            options={screen.presentation === 'sheet' ? { presentation: 'modal' } : undefined}
            layout={({ route, children }) => (
              <ScreenLayout screen={screen} params={route.params}>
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
