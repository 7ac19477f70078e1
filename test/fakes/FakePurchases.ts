import type { Tier } from '../../src/domain/tier';
import { DAY_MS } from '../../src/domain/time';
import type { Clock } from '../../src/platform/clock';
import type {
  ActiveSubscription,
  PlanPeriod,
  PurchaseResult,
  Purchases,
  SubscriptionPlan,
} from '../../src/platform/purchases';
import type { Unsubscribe } from '../../src/platform/subscription';
import { Emitter } from './Emitter';

const PERIOD_DAY_COUNTS = { monthly: 30, annual: 365 };

export class FakePurchases implements Purchases {
  isReachable = true;
  purchaseResult: PurchaseResult = 'purchased';
  subscription: ActiveSubscription | null = null;
  plans: SubscriptionPlan[] = [
    { period: 'annual', displayPrice: '$39.99', trialDayCount: 7 },
    { period: 'monthly', displayPrice: '$4.99', trialDayCount: null },
  ];
  private readonly transactions = new Emitter();

  constructor(private readonly clock: Clock) {}

  setTier(tier: Tier, period: PlanPeriod = 'annual'): void {
    const expiresAt = this.clock.getNow() + PERIOD_DAY_COUNTS[period] * DAY_MS;
    this.subscription = tier === 'family' ? { period, expiresAt, willRenew: true } : null;
    this.transactions.emit();
  }

  async listPlans(): Promise<SubscriptionPlan[]> {
    this.checkReachable();
    return this.plans;
  }

  async getActiveSubscription(): Promise<ActiveSubscription | null> {
    this.checkReachable();
    return this.subscription;
  }

  async purchasePlan(period: PlanPeriod): Promise<PurchaseResult> {
    if (this.purchaseResult === 'purchased') this.setTier('family', period);
    return this.purchaseResult;
  }

  async restorePurchases(): Promise<void> {
    this.checkReachable();
  }

  async showManageSubscriptions(): Promise<void> {
    this.checkReachable();
  }

  onTransaction(listener: () => void): Unsubscribe {
    return this.transactions.subscribe(listener);
  }

  private checkReachable(): void {
    if (!this.isReachable) throw new Error('App Store request failed because isReachable is false');
  }
}
