import { reaction } from 'mobx';

import { ENTITLEMENT_GRACE_PERIOD_MS, type Tier } from '../domain/tier';
import type { PlatformServices } from '../platform';
import type {
  ActiveSubscription,
  PlanPeriod,
  PurchaseResult,
  SubscriptionPlan,
} from '../platform/purchases';
import type { Unsubscribe } from '../platform/subscription';
import type { LocalKey, LocalValues } from '../store/LocalValues';
import { TaskQueue } from '../sync/TaskQueue';
import type { DeviceMonitor } from './DeviceMonitor';

const SUBSCRIPTION_KEY: LocalKey<ActiveSubscription | null> = {
  name: 'subscription',
  defaultValue: null,
};
const VERIFIED_AT_KEY: LocalKey<number> = { name: 'subscriptionVerifiedAt', defaultValue: 0 };

export type RestoreResult = 'restored' | 'nothingToRestore' | 'restoreFailed';

/** The subscription of this device's App Store account. */
export class EntitlementService {
  private readonly refreshQueue = new TaskQueue();

  constructor(
    private readonly platform: PlatformServices,
    private readonly preferences: LocalValues,
    private readonly device: DeviceMonitor,
    /** Called once when the App Store stops listing a subscription before its expiry. */
    private readonly onRevoked: (subscription: ActiveSubscription) => void,
  ) {}

  get subscription(): ActiveSubscription | null {
    return this.preferences.get(SUBSCRIPTION_KEY);
  }

  get tier(): Tier {
    return this.subscription ? 'family' : 'free';
  }

  /** Never rejects. Calls run in order, so an earlier answer cannot overwrite a purchase. */
  refresh(): Promise<void> {
    return this.refreshQueue.runTask(() => this.updateCache()).catch(console.error);
  }

  /** Returns an empty list when the App Store is unreachable. */
  listPlans(): Promise<SubscriptionPlan[]> {
    return this.platform.purchases.listPlans().catch(() => []);
  }

  async purchasePlan(period: PlanPeriod): Promise<PurchaseResult> {
    const result = await this.platform.purchases.purchasePlan(period);
    await this.refresh();
    return result;
  }

  async restorePurchases(): Promise<RestoreResult> {
    try {
      await this.platform.purchases.restorePurchases();
    } catch {
      return 'restoreFailed';
    }
    await this.refresh();
    return this.subscription ? 'restored' : 'nothingToRestore';
  }

  start(): Unsubscribe {
    const unsubscribe = this.platform.purchases.onTransaction(() => void this.refresh());
    const dispose = reaction(
      () => this.device.state.isForeground && this.device.state.isOnline,
      () => void this.refresh(),
      { fireImmediately: true },
    );
    return () => {
      unsubscribe();
      dispose();
    };
  }

  private async updateCache(): Promise<void> {
    const { preferences, subscription: cachedSubscription } = this;
    const subscription = await this.fetchSubscription();
    const nowMs = this.platform.clock.getNow();
    if (subscription === 'unreachable') {
      const cacheAgeMs = nowMs - preferences.get(VERIFIED_AT_KEY);
      if (cacheAgeMs > ENTITLEMENT_GRACE_PERIOD_MS) preferences.set(SUBSCRIPTION_KEY, null);
      return;
    }
    preferences.set(VERIFIED_AT_KEY, nowMs);
    preferences.set(SUBSCRIPTION_KEY, subscription);
    if (!subscription && cachedSubscription && cachedSubscription.expiresAt > nowMs) {
      this.onRevoked(cachedSubscription);
    }
  }

  private async fetchSubscription(): Promise<ActiveSubscription | null | 'unreachable'> {
    const subscription = await this.platform.purchases
      .getActiveSubscription()
      .catch(() => 'unreachable' as const);
    if (subscription !== null || this.subscription === null) return subscription;
    // StoreKit can report no subscription instead of an error when it has no connection.
    const isReachable = this.device.state.isOnline && (await this.listPlans()).length > 0;
    return isReachable ? null : 'unreachable';
  }
}
