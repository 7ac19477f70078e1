import * as ExpoIap from 'expo-iap';

import { createPurchases } from './purchases';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(async () => undefined),
  getActiveSubscriptions: jest.fn(async () => []),
  initConnection: jest.fn(async () => true),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));
jest.useFakeTimers({ now: 1_000 });

const productIds = { monthly: 'family.monthly', annual: 'family.annual' };
const annualProduct = {
  id: 'family.annual',
  displayPrice: '$39.99',
  subscriptionGroupIdIOS: 'group',
  subscriptionOffers: [
    { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
  ],
};

test.each([
  [true, 7],
  [false, null],
])('with trial eligibility %s, lists trialDayCount %s', async (isEligible, trialDayCount) => {
  ExpoIap.fetchProducts.mockResolvedValue([annualProduct]);
  ExpoIap.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

  const plans = await createPurchases(productIds).listPlans();

  expect(plans).toEqual([{ period: 'annual', displayPrice: '$39.99', trialDayCount }]);
});

test('rejects when the App Store returns no product', async () => {
  ExpoIap.fetchProducts.mockResolvedValue([]);

  await expect(createPurchases(productIds).listPlans()).rejects.toThrow('no product');
});

test('extends a subscription through its billing grace period', async () => {
  const renewalInfoIOS = { gracePeriodExpirationDate: 5_000, willAutoRenew: true };
  ExpoIap.getActiveSubscriptions.mockResolvedValueOnce([
    { productId: 'family.monthly', isActive: false, expirationDateIOS: 500, renewalInfoIOS },
  ]);

  const subscription = await createPurchases(productIds).getActiveSubscription();

  expect(subscription).toEqual({ period: 'monthly', expiresAt: 5_000, willRenew: true });
});

test('ignores an expired subscription', async () => {
  ExpoIap.getActiveSubscriptions.mockResolvedValueOnce([
    { productId: 'family.monthly', isActive: false, expirationDateIOS: 500 },
  ]);

  expect(await createPurchases(productIds).getActiveSubscription()).toBeNull();
});

test('connects again after a failed connection', async () => {
  const purchases = createPurchases(productIds);
  ExpoIap.initConnection.mockRejectedValueOnce(new Error('offline'));

  await expect(purchases.getActiveSubscription()).rejects.toThrow('offline');

  await expect(purchases.getActiveSubscription()).resolves.toBeNull();
});

test('purchases the product of the given period', async () => {
  ExpoIap.requestPurchase.mockResolvedValue({ purchaseState: 'purchased' });

  expect(await createPurchases(productIds).purchasePlan('annual')).toBe('purchased');
  expect(ExpoIap.requestPurchase.mock.lastCall[0].request.apple.sku).toBe('family.annual');
});

test.each([
  ['user-cancelled', 'canceled'],
  ['deferred-payment', 'awaitingApproval'],
  ['already-owned', 'purchased'],
  ['network-error', 'failed'],
])('maps the purchase error %s to %s', async (code, expectedResult) => {
  ExpoIap.requestPurchase.mockRejectedValue({ code });

  expect(await createPurchases(productIds).purchasePlan('annual')).toBe(expectedResult);
});

test('reports and finishes a renewal', () => {
  const listener = jest.fn();
  const purchase = { purchaseState: 'purchased' };
  createPurchases(productIds).onTransaction(listener);

  ExpoIap.purchaseUpdatedListener.mock.lastCall[0](purchase);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(ExpoIap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});
