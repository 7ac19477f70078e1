import {
  ErrorCode,
  finishTransaction,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  showManageSubscriptionsIOS,
} from 'expo-iap';

import type { PurchaseResult, Purchases } from '../purchases';
import { getErrorCode } from './errorCode';
import { fetchActiveSubscription, fetchPlans, type ProductIds } from './subscriptionPlans';

function classifyError(error: unknown): PurchaseResult {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return 'canceled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'awaitingApproval';
    case ErrorCode.AlreadyOwned:
      return 'purchased';
    default:
      return 'failed';
  }
}

/** On iOS, `requestPurchase` settles with the outcome that it also sends to the listeners. */
async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  const result = await requestPurchase({ request: { apple: { sku: productId } }, type: 'subs' });
  const [purchase] = [result].flat();
  if (!purchase) return 'failed';
  return purchase.purchaseState === 'pending' ? 'awaitingApproval' : 'purchased';
}

/** StoreKit verifies transactions on the device; nothing is sent to another service. */
export function createPurchases(productIds: ProductIds): Purchases {
  const listeners = new Set<() => void>();
  let connection: Promise<unknown> | null = null;

  async function runConnected<Value>(request: () => Promise<Value>): Promise<Value> {
    connection ??= initConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    await connection;
    return request();
  }

  purchaseUpdatedListener((purchase) => {
    if (purchase.purchaseState === 'pending') return;
    listeners.forEach((listener) => listener());
    // StoreKit delivers an unfinished transaction again at the next launch.
    finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  });

  return {
    listPlans: () => runConnected(() => fetchPlans(productIds)),
    getActiveSubscription: () => runConnected(() => fetchActiveSubscription(productIds)),
    purchasePlan: (period) =>
      runConnected(() => purchaseProduct(productIds[period])).catch(classifyError),
    restorePurchases: () => runConnected(() => restorePurchases()),
    async showManageSubscriptions() {
      await runConnected(() => showManageSubscriptionsIOS());
    },
    onTransaction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
