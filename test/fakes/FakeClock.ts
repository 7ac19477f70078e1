import type { CancelTimer, Clock } from '../../src/platform/clock';

interface Timer {
  firesAt: number;
  callback: () => void;
}

/** A clock whose timers fire only when a test advances it. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private nowMs: number) {}

  getNow(): number {
    return this.nowMs;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { firesAt: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  /** Jumps to `nowMs` and fires each overdue timer once, as resuming a suspended app does. */
  setNow(nowMs: number): void {
    this.nowMs = nowMs;
    const dueTimers = [...this.timers]
      .filter(({ firesAt }) => firesAt <= nowMs)
      .sort((first, second) => first.firesAt - second.firesAt);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }

  advanceBy(durationMs: number): void {
    this.setNow(this.nowMs + durationMs);
  }
}
