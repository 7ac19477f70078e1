import type { Unsubscribe } from './subscription';

type ColorScheme = 'light' | 'dark';
export type AppearancePreference = ColorScheme | 'system';

export interface DeviceState {
  colorScheme: ColorScheme;
  /** Dynamic Type multiplier: 1 at the default size, 3.571 at the largest. */
  fontScale: number;
  isForeground: boolean;
  isOnline: boolean;
  isReduceMotionEnabled: boolean;
  /** ISO 3166 code, such as `US`. */
  regionCode: string | null;
  /** IANA name, such as `America/New_York`. */
  timeZone: string;
  uses24HourClock: boolean;
}

export interface Device {
  readonly appVersion: string;
  getState(): DeviceState;
  onStateChange(listener: () => void): Unsubscribe;
  /** Overrides the color scheme of the app and its native controls. */
  setAppearance(preference: AppearancePreference): void;
}
