import type { Unsubscribe } from './subscription';

export type PlanPeriod = 'monthly' | 'annual';

export interface SubscriptionPlan {
  period: PlanPeriod;
  /** Localized by the App Store, such as `$39.99`. */
  displayPrice: string;
  /** Null when the plan has no free trial or this account is not eligible. */
  trialDayCount: number | null;
}

export interface ActiveSubscription {
  period: PlanPeriod;
  /** Includes any billing grace period. */
  expiresAt: number;
  willRenew: boolean;
}

export type PurchaseResult = 'purchased' | 'canceled' | 'awaitingApproval' | 'failed';

/** Methods other than `purchasePlan` reject when the App Store is unreachable. */
export interface Purchases {
  listPlans(): Promise<SubscriptionPlan[]>;
  getActiveSubscription(): Promise<ActiveSubscription | null>;
  purchasePlan(period: PlanPeriod): Promise<PurchaseResult>;
  /** May prompt for the App Store password. Read `getActiveSubscription` afterwards. */
  restorePurchases(): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  /** Reports renewals and approvals that arrive outside `purchasePlan`. */
  onTransaction(listener: () => void): Unsubscribe;
}
