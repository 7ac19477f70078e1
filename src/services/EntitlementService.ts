import type { Tier } from '../domain/tier';
import type { PlatformServices } from '../platform';
import type { ActiveSubscription } from '../platform/purchases';
import type { Unsubscribe } from '../platform/subscription';
import type { LocalKey, LocalValues } from '../store/LocalValues';
import type { DeviceMonitor } from './DeviceMonitor';

const SUBSCRIPTION_KEY: LocalKey<ActiveSubscription | null> = {
  name: 'subscription',
  defaultValue: null,
};

export class EntitlementService {
  constructor(
    private readonly platform: PlatformServices,
    private readonly preferences: LocalValues,
    private readonly device: DeviceMonitor,
  ) {}

  get tier(): Tier {
    return this.preferences.get(SUBSCRIPTION_KEY) ? 'family' : 'free';
  }

  async refresh(): Promise<void> {
    this.preferences.set(SUBSCRIPTION_KEY, await this.platform.purchases.getActiveSubscription());
  }

  start(): Unsubscribe {
    void this.refresh();
    return this.platform.purchases.onTransaction(() => void this.refresh());
  }
}
