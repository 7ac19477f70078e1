import type { ScreenDefinition } from '../components/routes';
import { BinderTabs } from './BinderTabs';
import { FEATURES } from './features';

/** Every screen of the root stack. */
export const SCREENS: ScreenDefinition[] = [
  { name: 'BinderTabs', component: BinderTabs },
  ...FEATURES.flatMap(({ screens }) => screens),
];
