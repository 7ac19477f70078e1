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
import {
  useAppNavigation,
  type BinderParams,
  type RouteParams,
  type ScreenDefinition,
} from '../components/routes';
import { PreviousScreenNameContext } from '../ui/NavigationBar';
import { useTheme } from '../ui/theme';
import { BinderGuard } from './BinderGuard';
import { BinderTabs } from './BinderTabs';
import { FEATURES } from './features';
import { ScreenBoundary } from './ScreenBoundary';
import { SheetLayout } from './SheetLayout';
import { usePreviousScreenName } from './usePreviousScreenName';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREENS: ScreenDefinition[] = [
  { name: 'BinderTabs', component: BinderTabs },
  ...FEATURES.flatMap(({ screens }) => screens),
];

/** iOS presents every route above a sheet as a sheet, such as the packet from a quick action. */
function hasSheetBelow(
  routes: readonly { key: string; name: string }[],
  routeKey: string,
): boolean {
  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  const routeNames = routes.slice(0, routeIndex).map(({ name }) => name);
  return SCREENS.some(
    ({ name, presentation }) => presentation === 'sheet' && routeNames.includes(name),
  );
}

interface ScreenLayoutProps {
  screen: ScreenDefinition;
  route: { key: string; params?: object };
}

function ScreenLayout({
  screen,
  route,
  children,
}: PropsWithChildren<ScreenLayoutProps>): ReactElement {
  const { binderId } = (route.params ?? {}) as Partial<BinderParams>;
  const previousScreenName = usePreviousScreenName(route.key);
  const navigation = useAppNavigation();
  const [isAboveSheet] = useState(() => hasSheetBelow(navigation.getState().routes, route.key));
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
  return (
    <PreviousScreenNameContext value={previousScreenName}>
      {screen.presentation === 'sheet' || isAboveSheet ? (
        <SheetLayout>{content}</SheetLayout>
      ) : (
        content
      )}
    </PreviousScreenNameContext>
  );
}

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
