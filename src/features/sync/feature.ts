import type { BinderParams, Feature } from '../../components/routes';
import { RejectedDocumentScreen } from './RejectedDocumentScreen';
import { SyncEffects } from './SyncEffects';
import { SyncStatusScreen } from './SyncStatusScreen';

declare module '../../components/routes' {
  interface Routes {
    SyncStatus: BinderParams;
    RejectedDocument: BinderParams & { changeId: string };
  }
}

export const syncFeature: Feature = {
  screens: [
    { name: 'SyncStatus', component: SyncStatusScreen },
    { name: 'RejectedDocument', component: RejectedDocumentScreen },
  ],
  Effects: SyncEffects,
};
