import type { Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Subscription: undefined;
  }
}

export const subscriptionFeature: Feature = { screens: [] };
