import { observable, runInAction } from 'mobx';

import type { Tier } from '../domain/tier';
import type { PlatformServices } from '../platform';
import type { AccountStatus } from '../platform/cloud';
import type { Unsubscribe } from '../platform/subscription';
import type { LocalKey, LocalValues } from '../store/LocalValues';
import { AccountSession } from './AccountSession';
import { startForEachValue } from './startForEachValue';

const ACCOUNT_NAME_KEY: LocalKey<string | null> = { name: 'accountName', defaultValue: null };
const DEVICE_ID_KEY: LocalKey<string | null> = { name: 'deviceId', defaultValue: null };

/** The previous account's binders stay on the device, and return when it signs in again. */
export interface AccountSwitchNotice {
  binderCount: number;
  unsentChangeCount: number;
}

const SWITCH_NOTICE_KEY: LocalKey<AccountSwitchNotice | null> = {
  name: 'accountSwitchNotice',
  defaultValue: null,
};

/** Opens the last account's data at once, so that only onboarding waits for iCloud. */
export class AccountService {
  /** One session for each account, so that a database file never has two connections. */
  private readonly sessions = new Map<string, AccountSession>();
  private readonly sessionBox = observable.box<AccountSession | null>(null, { deep: false });

  constructor(
    private readonly platform: PlatformServices,
    private readonly preferences: LocalValues,
    private readonly getOwnTier: () => Tier,
  ) {
    const accountName = preferences.get(ACCOUNT_NAME_KEY);
    if (accountName !== null) this.openSession(accountName);
  }

  /** Null until onboarding is complete. */
  get session(): AccountSession | null {
    return this.sessionBox.get();
  }

  /** Set when the device changed to another iCloud account and binders were left behind. */
  get switchNotice(): AccountSwitchNotice | null {
    return this.preferences.get(SWITCH_NOTICE_KEY);
  }

  dismissSwitchNotice(): void {
    this.preferences.set(SWITCH_NOTICE_KEY, null);
  }

  /** Opens the data of the device's iCloud account when the result is `available`. */
  async signIn(): Promise<AccountStatus> {
    const status = await this.platform.cloud.getAccountStatus();
    if (status !== 'available') return status;
    const result = await this.platform.cloud.getUserRecordName();
    if (result.kind === 'failure') return 'couldNotDetermine';
    if (result.value !== this.session?.store.accountName) {
      this.recordSwitch();
      this.openSession(result.value);
    }
    return status;
  }

  start(): Unsubscribe {
    return startForEachValue(
      () => this.session,
      (session) => session.start(() => void this.signIn()),
    );
  }

  private recordSwitch(): void {
    const binders = this.session?.store.listReadyBinders() ?? [];
    const unsentChangeCount = binders.reduce((sum, { table }) => sum + table.countPendingRows(), 0);
    const notice = { binderCount: binders.length, unsentChangeCount };
    this.preferences.set(SWITCH_NOTICE_KEY, binders.length > 0 ? notice : null);
  }

  private openSession(accountName: string): void {
    const { platform, preferences, getOwnTier } = this;
    const deviceId = preferences.get(DEVICE_ID_KEY) ?? platform.generateId();
    preferences.set(DEVICE_ID_KEY, deviceId);
    preferences.set(ACCOUNT_NAME_KEY, accountName);
    const session =
      this.sessions.get(accountName) ??
      new AccountSession({ platform, accountName, deviceId, getOwnTier });
    this.sessions.set(accountName, session);
    runInAction(() => this.sessionBox.set(session));
  }
}
