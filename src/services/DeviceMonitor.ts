import {
  compareStructural,
  createAtom,
  observable,
  runInAction,
  type IObservableValue,
} from 'mobx';

import { MINUTE_MS } from '../domain/time';
import type { PlatformServices } from '../platform';
import type { CancelTimer } from '../platform/clock';
import type { DeviceState } from '../platform/device';
import type { Unsubscribe } from '../platform/subscription';

/** Makes the device's settings and the current time observable. */
export class DeviceMonitor {
  private readonly stateBox: IObservableValue<DeviceState>;
  private readonly timeAtom = createAtom('time');

  constructor(private readonly platform: Pick<PlatformServices, 'clock' | 'device'>) {
    this.stateBox = observable.box(platform.device.getState(), {
      deep: false,
      equals: compareStructural,
    });
  }

  get state(): DeviceState {
    return this.stateBox.get();
  }

  /** The exact time. Observers run again each minute and when the device's state changes. */
  get nowMs(): number {
    this.timeAtom.reportObserved();
    return this.platform.clock.getNow();
  }

  start(): Unsubscribe {
    const { clock, device } = this.platform;
    let cancelTimer: CancelTimer | undefined;
    const refreshState = () => {
      cancelTimer?.();
      cancelTimer = clock.startTimer(refreshState, MINUTE_MS - (clock.getNow() % MINUTE_MS));
      runInAction(() => {
        this.stateBox.set(device.getState());
        this.timeAtom.reportChanged();
      });
    };
    const unsubscribe = device.onStateChange(refreshState);
    refreshState();
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }
}
