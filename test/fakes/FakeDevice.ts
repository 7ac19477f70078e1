import type { AppearancePreference, Device, DeviceState } from '../../src/platform/device';
import type { Unsubscribe } from '../../src/platform/subscription';
import { Emitter } from './Emitter';

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  private readonly changes = new Emitter();
  private appearance: AppearancePreference = 'system';
  private state: DeviceState = {
    colorScheme: 'light',
    fontScale: 1,
    isForeground: true,
    isOnline: true,
    isReduceMotionEnabled: true,
    regionCode: 'US',
    timeZone: 'America/New_York',
    uses24HourClock: false,
  };

  getState(): DeviceState {
    return this.appearance === 'system'
      ? this.state
      : { ...this.state, colorScheme: this.appearance };
  }

  setState(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  onStateChange(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setAppearance(preference: AppearancePreference): void {
    this.appearance = preference;
    this.changes.emit();
  }
}
