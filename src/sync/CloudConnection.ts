import type { CancelTimer, Clock } from '../platform/clock';
import type { AccountStatus, Cloud, CloudError, CloudResult } from '../platform/cloud';
import {
  ConnectionFailure,
  findConnectionProblem,
  requireSuccess,
  type ConnectionProblem,
} from './cloudErrors';

const DEFAULT_THROTTLE_SECONDS = 30;

const ACCOUNT_PROBLEMS: Record<Exclude<AccountStatus, 'available'>, ConnectionProblem> = {
  couldNotDetermine: 'offline',
  noAccount: 'signedOut',
  restricted: 'accountRestricted',
  temporarilyUnavailable: 'accountUnavailable',
};

export type CloudRequest<Value> = (cloud: Cloud) => Promise<CloudResult<Value>>;

/** Sends requests only while the device uses `accountName` and the server is not throttling. */
export class CloudConnection {
  private accountVersion = 0;
  private verifiedAccountVersion: number | null = null;
  private cancelThrottleTimer: CancelTimer | null = null;

  constructor(
    private readonly cloud: Cloud,
    private readonly clock: Clock,
    private readonly accountName: string,
    private readonly onThrottleEnd: () => void,
  ) {}

  /** Makes the next request, or the response to the current one, wait for an account check. */
  invalidateAccount(): void {
    this.accountVersion += 1;
  }

  cancelThrottle(): void {
    this.cancelThrottleTimer?.();
    this.cancelThrottleTimer = null;
  }

  /** Throws a `ConnectionFailure` for an error of the whole account, and returns other errors. */
  async tryRequest<Value>(request: CloudRequest<Value>): Promise<CloudResult<Value>> {
    if (this.cancelThrottleTimer) throw new ConnectionFailure('busy');
    await this.verifyAccount();
    const result = await request(this.cloud);
    // Another account's answer, such as zoneNotFound, says nothing about this account's data.
    await this.verifyAccount();
    if (result.kind === 'failure') this.checkError(result.error);
    return result;
  }

  async request<Value>(request: CloudRequest<Value>): Promise<Value> {
    return requireSuccess(await this.tryRequest(request));
  }

  /** Throws a `ConnectionFailure` when `error`, of a request or an item, stops all requests. */
  checkError(error: CloudError): void {
    const hasRetryDelay = error.code === 'zoneBusy' && error.retryAfterSeconds !== undefined;
    const problem = hasRetryDelay ? 'busy' : findConnectionProblem(error);
    if (!problem) return;
    if (problem === 'busy') this.startThrottle(error.retryAfterSeconds ?? DEFAULT_THROTTLE_SECONDS);
    else if (problem !== 'offline') this.invalidateAccount();
    throw new ConnectionFailure(problem);
  }

  private startThrottle(durationSeconds: number): void {
    this.cancelThrottle();
    this.cancelThrottleTimer = this.clock.startTimer(() => {
      this.cancelThrottleTimer = null;
      this.onThrottleEnd();
    }, durationSeconds * 1000);
  }

  private async verifyAccount(): Promise<void> {
    while (this.verifiedAccountVersion !== this.accountVersion) {
      const version = this.accountVersion;
      const status = await this.cloud.getAccountStatus();
      if (status !== 'available') throw new ConnectionFailure(ACCOUNT_PROBLEMS[status]);
      const result = await this.cloud.getUserRecordName();
      if (result.kind === 'failure') this.checkError(result.error);
      if (requireSuccess(result) !== this.accountName) throw new ConnectionFailure('otherAccount');
      this.verifiedAccountVersion = version;
    }
  }
}
