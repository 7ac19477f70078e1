import type { ReactNode } from 'react';

import type { ScreenProps } from '../ui/Screen';
import { BinderBackButton } from './BinderBackButton';

/** The bar and pull-to-refresh that the four tabs share. `action` is the tab's own bar button. */
export function useTabScreenProps(action?: ReactNode): ScreenProps {
  return { barLeft: <BinderBackButton />, barRight: action };
}
