import type { Feature } from '../../components/routes';
import type { TierLimit } from '../../domain/tier';
import { PaywallSheet } from './PaywallSheet';
import { SubscriptionScreen } from './SubscriptionScreen';

declare module '../../components/routes' {
  interface Routes {
    /** `binderId` names the binder whose owner's plan sets `limit`. */
    Paywall: { limit?: TierLimit; binderId?: string };
    Subscription: undefined;
  }
}

export const subscriptionFeature: Feature = {
  screens: [
    { name: 'Paywall', component: PaywallSheet, presentation: 'sheet' },
    { name: 'Subscription', component: SubscriptionScreen },
  ],
};
