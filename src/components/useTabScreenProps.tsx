import type { ReactNode } from 'react';

import type { ScreenProps } from '../ui/Screen';
import { BinderBackButton } from './BinderBackButton';
import { PendingSyncChip } from './PendingSyncChip';
import { useSession } from './ServicesContext';

/** The bar and pull-to-refresh that the four tabs share. `action` is the tab's own bar button. */
export function useTabScreenProps(action?: ReactNode): ScreenProps {
  const { sync } = useSession();
  return {
    barLeft: <BinderBackButton />,
    barRight: (
      <>
        <PendingSyncChip isBesideButton={Boolean(action)} />
        {action}
      </>
    ),
    onRefresh: () => sync.syncNow(),
  };
}
