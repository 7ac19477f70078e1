import {
  fetchProducts,
  getActiveSubscriptions,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionIOS,
} from 'expo-iap';

import type { ActiveSubscription, PlanPeriod, SubscriptionPlan } from '../purchases';

export type ProductIds = Record<PlanPeriod, string>;

const PERIODS: PlanPeriod[] = ['annual', 'monthly'];
const DAY_COUNTS = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };

async function fetchTrialDayCount(product: ProductSubscriptionIOS): Promise<number | null> {
  const trial = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const groupId = product.subscriptionGroupIdIOS;
  if (!trial?.period || !groupId || !(await isEligibleForIntroOfferIOS(groupId))) return null;
  return DAY_COUNTS[trial.period.unit] * trial.period.value * (trial.periodCount ?? 1) || null;
}

export async function fetchPlans(productIds: ProductIds): Promise<SubscriptionPlan[]> {
  const skus = Object.values(productIds);
  const products = (await fetchProducts({ skus, type: 'subs' })) as ProductSubscriptionIOS[] | null;
  const plans: SubscriptionPlan[] = [];
  for (const period of PERIODS) {
    const product = products?.find(({ id }) => id === productIds[period]);
    if (!product) continue;
    const trialDayCount = await fetchTrialDayCount(product);
    plans.push({ period, displayPrice: product.displayPrice, trialDayCount });
  }
  if (plans.length === 0) throw new Error(`The App Store has no product in skus ${skus.join()}`);
  return plans;
}

export async function fetchActiveSubscription(
  productIds: ProductIds,
): Promise<ActiveSubscription | null> {
  const entitlements = await getActiveSubscriptions(Object.values(productIds));
  const subscriptions = entitlements.flatMap((entitlement) => {
    const period = PERIODS.find((candidate) => productIds[candidate] === entitlement.productId);
    const gracePeriodEndsAt = entitlement.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
    if (!period || !(entitlement.isActive || gracePeriodEndsAt > Date.now())) return [];
    return {
      period,
      expiresAt: Math.round(Math.max(entitlement.expirationDateIOS ?? 0, gracePeriodEndsAt)),
      willRenew: entitlement.renewalInfoIOS?.willAutoRenew ?? false,
    };
  });
  return subscriptions.sort((first, second) => second.expiresAt - first.expiresAt)[0] ?? null;
}
