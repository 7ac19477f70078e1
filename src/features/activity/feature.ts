import type { BinderParams, Feature } from '../../components/routes';
import { ActivityFeedScreen } from './ActivityFeedScreen';

declare module '../../components/routes' {
  interface Routes {
    ActivityFeed: BinderParams;
  }
}

export const activityFeature: Feature = {
  screens: [{ name: 'ActivityFeed', component: ActivityFeedScreen }],
};
