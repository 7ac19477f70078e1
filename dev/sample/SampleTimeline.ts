import {
  addDays,
  getLocalDate,
  resolveInstant,
  type LocalDate,
  type LocalTime,
} from '../../src/domain/time';
import type { Clock } from '../../src/platform/clock';
import type { BinderStore } from '../../src/store/BinderStore';
import type { RecordWriter } from '../../src/store/RecordWriter';
import { requireSaved } from '../../src/store/writeResult';

const SETUP_DAY_OFFSET = -90;

/** Makes writes appear to have happened earlier, and by other members. */
export class SampleTimeline {
  readonly nowMs: number;
  /** Reads the time of the current write, and otherwise the day that the binder was set up. */
  readonly clock: Clock;
  private overriddenNowMs: number | null;

  constructor(
    realClock: Clock,
    readonly timeZone: string,
  ) {
    this.nowMs = realClock.getNow();
    this.overriddenNowMs = this.getInstant(SETUP_DAY_OFFSET, '07:00');
    this.clock = {
      getNow: () => this.overriddenNowMs ?? realClock.getNow(),
      startTimer: (callback, delayMs) => realClock.startTimer(callback, delayMs),
      yieldToEventLoop: () => realClock.yieldToEventLoop(),
    };
  }

  getDate(dayOffset: number): LocalDate {
    return addDays(getLocalDate(this.nowMs, this.timeZone), dayOffset);
  }

  getInstant(dayOffset: number, time: LocalTime): number {
    return resolveInstant(this.getDate(dayOffset), time, this.timeZone);
  }

  /** Each setup write is a millisecond after the previous one, which keeps lists in order. */
  writeSetup<Value>(binderStore: BinderStore, operation: (writer: RecordWriter) => Value): Value {
    this.overriddenNowMs = this.clock.getNow() + 1;
    return requireSaved(binderStore.write(operation));
  }

  /** Skips the write when `instant` is still in the future. */
  writeAs(
    binderStore: BinderStore,
    memberId: string,
    instant: number,
    operation: (writer: RecordWriter) => unknown,
  ): void {
    if (instant > this.nowMs) return;
    const { access, binderId, store } = binderStore;
    const setupNowMs = this.overriddenNowMs;
    this.overriddenNowMs = instant;
    store.setBinderAccess(binderId, { role: access.role, memberId });
    requireSaved(binderStore.write(operation));
    store.setBinderAccess(binderId, access);
    this.overriddenNowMs = setupNowMs;
  }

  restoreRealTime(): void {
    this.overriddenNowMs = null;
  }
}
