import type { BinderParams, Feature } from '../../components/routes';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

declare module '../../components/routes' {
  interface Routes {
    RecentlyDeleted: BinderParams;
  }
}

export const recentlyDeletedFeature: Feature = {
  screens: [{ name: 'RecentlyDeleted', component: RecentlyDeletedScreen }],
};
