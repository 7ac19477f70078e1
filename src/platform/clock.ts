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
