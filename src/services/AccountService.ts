import { autorun, observable, runInAction } from 'mobx';

import type { Tier } from '../domain/tier';
import type { PlatformServices } from '../platform';
import type { AccountStatus } from '../platform/cloud';
import type { Unsubscribe } from '../platform/subscription';
import type { LocalKey, LocalValues } from '../store/LocalValues';
import { AccountSession } from './AccountSession';

const ACCOUNT_NAME_KEY: LocalKey<string | null> = { name: 'accountName', defaultValue: null };
const DEVICE_ID_KEY: LocalKey<string | null> = { name: 'deviceId', defaultValue: null };

/** Opens the last account's data at once, so that only onboarding waits for iCloud. */
export class AccountService {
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

  /** Opens the data of the device's iCloud account when the result is `available`. */
  async signIn(): Promise<AccountStatus> {
    const status = await this.platform.cloud.getAccountStatus();
    if (status !== 'available') return status;
    const result = await this.platform.cloud.getUserRecordName();
    if (result.kind === 'failure') return 'couldNotDetermine';
    if (result.value !== this.session?.store.accountName) this.openSession(result.value);
    return status;
  }

  start(): Unsubscribe {
    let stopSession: Unsubscribe | undefined;
    const dispose = autorun(() => {
      const { session } = this;
      stopSession?.();
      stopSession = runInAction(() => session?.start());
    });
    return () => {
      dispose();
      stopSession?.();
    };
  }

  private openSession(accountName: string): void {
    const { platform, preferences, getOwnTier } = this;
    const deviceId = preferences.get(DEVICE_ID_KEY) ?? platform.generateId();
    preferences.set(DEVICE_ID_KEY, deviceId);
    preferences.set(ACCOUNT_NAME_KEY, accountName);
    const session = new AccountSession({ platform, accountName, deviceId, getOwnTier });
    runInAction(() => this.sessionBox.set(session));
  }
}
