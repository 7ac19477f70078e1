export type CancelTimer = () => void;

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Resolves after pending input and rendering have had a turn on the JavaScript thread. */
  yieldToEventLoop(): Promise<void>;
}

export const systemClock: Clock = {
  getNow: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};

/** Resolves when `promise` settles or `timeoutMs` passes, whichever is first. Never rejects. */
export function waitUntilSettled(
  clock: Clock,
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(resolve, timeoutMs);
    void Promise.allSettled([promise]).then(() => {
      cancelTimer();
      resolve();
    });
  });
}
