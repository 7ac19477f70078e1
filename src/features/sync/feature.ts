import type { BinderParams, Feature } from '../../components/routes';
import { SyncEffects } from './SyncEffects';
import { SyncStatusScreen } from './SyncStatusScreen';

declare module '../../components/routes' {
  interface Routes {
    SyncStatus: BinderParams;
  }
}

export const syncFeature: Feature = {
  screens: [{ name: 'SyncStatus', component: SyncStatusScreen }],
  Effects: SyncEffects,
};
