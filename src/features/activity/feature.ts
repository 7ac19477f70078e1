import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    ActivityFeed: BinderParams;
  }
}

export const activityFeature: Feature = { screens: [] };
