import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    RecentlyDeleted: BinderParams;
  }
}

export const recentlyDeletedFeature: Feature = { screens: [] };
