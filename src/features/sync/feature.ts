import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    SyncStatus: BinderParams;
  }
}

export const syncFeature: Feature = { screens: [] };
