import { reaction } from 'mobx';

import type { PlatformServices } from '../platform';
import type { Unsubscribe } from '../platform/subscription';
import type { LocalValues } from '../store/LocalValues';
import { AccountService } from './AccountService';
import { DeviceMonitor } from './DeviceMonitor';
import { EntitlementService } from './EntitlementService';
import { APPEARANCE_KEY, openPreferences } from './preferences';
import { startPrintoutCleanup } from './printoutFiles';
import { startPublishingEntitlement, withdrawEntitlement } from './publishedEntitlement';
import { ReminderService } from './ReminderService';
import { startForEachValue } from './startForEachValue';

/** The state of one running app. Several instances can run in one process. */
export class AppServices {
  readonly preferences: LocalValues;
  readonly device: DeviceMonitor;
  readonly entitlement: EntitlementService;
  readonly account: AccountService;
  readonly reminders: ReminderService;

  constructor(readonly platform: PlatformServices) {
    this.preferences = openPreferences(platform.databases);
    this.device = new DeviceMonitor(platform);
    this.entitlement = new EntitlementService(
      platform,
      this.preferences,
      this.device,
      (revoked) => {
        if (this.account.session) withdrawEntitlement(this.account.session.store, revoked);
      },
    );
    this.account = new AccountService(platform, this.preferences, () => this.entitlement.tier);
    this.reminders = new ReminderService(platform, this.preferences, this.device);
  }

  start(): Unsubscribe {
    const getSession = () => this.account.session;
    const disposers = [
      this.device.start(),
      this.entitlement.start(),
      this.account.start(),
      startForEachValue(getSession, ({ store }) =>
        startPublishingEntitlement(store, () => this.entitlement.subscription),
      ),
      startForEachValue(getSession, ({ store }) => this.reminders.start(store)),
      startForEachValue(getSession, ({ store }) => startPrintoutCleanup(store)),
      reaction(
        () => this.preferences.get(APPEARANCE_KEY),
        (appearance) => this.platform.device.setAppearance(appearance),
        { fireImmediately: true },
      ),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }
}
