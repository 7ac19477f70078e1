import { reaction } from 'mobx';

import { MINUTE_MS } from '../domain/time';
import type { PlatformServices } from '../platform';
import type { CancelTimer } from '../platform/clock';
import type { Unsubscribe } from '../platform/subscription';
import type { Store } from '../store/Store';
import type { SyncMode } from './SyncEngine';
import type { SyncRunner } from './SyncRunner';

export const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Decides when to sync: after a write, on a change of the device's state, and on a timer. */
export class SyncScheduler {
  private isStarted = false;
  private onOtherAccount: (() => void) | null = null;
  private failureCount = 0;
  /** A full sync that fails is repeated in full, because a poll would not find new binders. */
  private needsFullSync = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly platform: Pick<PlatformServices, 'clock' | 'device'>,
    private readonly store: Store,
    private readonly runner: SyncRunner,
  ) {}

  async runSync(requestedMode: SyncMode): Promise<void> {
    const mode = this.escalateMode(requestedMode);
    let needsRetry = true;
    try {
      needsRetry = await this.runner.runSync(mode);
    } finally {
      if (mode === 'full') this.needsFullSync = this.runner.problem !== null;
      if (needsRetry) this.failureCount += 1;
      else if (mode !== 'push') this.failureCount = 0;
      if (needsRetry || mode !== 'push') this.startTimer();
    }
    if (this.runner.problem === 'otherAccount') this.onOtherAccount?.();
  }

  /** Does nothing unless the scheduler is started. */
  requestSync(mode: SyncMode): void {
    if (this.isStarted) void this.runSync(mode);
  }

  start(onOtherAccount: () => void): Unsubscribe {
    const { device } = this.platform;
    let previousState = device.getState();
    const disposers = [
      reaction(
        () => this.store.localWriteCount,
        () => this.requestSync('push'),
      ),
      device.onStateChange(() => {
        const { isForeground, isOnline } = previousState;
        const state = device.getState();
        previousState = state;
        const hasResumed = state.isForeground && !isForeground;
        if (hasResumed || state.isOnline !== isOnline) this.requestSync('full');
      }),
    ];
    this.isStarted = true;
    this.onOtherAccount = onOtherAccount;
    this.requestSync('full');
    return () => {
      this.isStarted = false;
      this.onOtherAccount = null;
      this.cancelTimer?.();
      disposers.forEach((dispose) => dispose());
    };
  }

  /** After a failure, a write also pulls, which clears the problem as soon as iCloud answers. */
  private escalateMode(mode: SyncMode): SyncMode {
    if (this.needsFullSync) return 'full';
    return mode === 'push' && this.runner.problem !== null ? 'poll' : mode;
  }

  private startTimer(): void {
    this.cancelTimer?.();
    if (!this.isStarted) return;
    const { clock, device } = this.platform;
    const isRetry = this.failureCount > 0;
    this.cancelTimer = clock.startTimer(
      () => {
        if (isRetry || device.getState().isForeground) this.requestSync('poll');
      },
      isRetry ? getRetryDelayMs(this.failureCount) : POLL_INTERVAL_MS,
    );
  }
}
