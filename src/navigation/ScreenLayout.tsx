import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useAppNavigation, type BinderParams, type ScreenDefinition } from '../components/routes';
import { PreviousScreenNameContext } from '../ui/NavigationBar';
import { BinderGuard } from './BinderGuard';
import { ScreenBoundary } from './ScreenBoundary';
import { SCREENS } from './screens';
import { SheetLayout } from './SheetLayout';
import { usePreviousScreenName } from './usePreviousScreenName';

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

/** Wraps a stack screen in its error boundary, its binder and, in a sheet, the sheet's insets. */
export function ScreenLayout({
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
