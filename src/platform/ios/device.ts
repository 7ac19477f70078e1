import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AccessibilityInfo, Appearance, AppState, Dimensions } from 'react-native';

import type { Device } from '../device';

/** The returned device observes the system until the process ends. */
export function createDevice(appVersion: string): Device {
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  let isOnline = true;
  let isReduceMotionEnabled = false;

  function updateReduceMotion(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
    notifyListeners();
  }

  // The time zone, region and hour cycle change in Settings, so they are read on return.
  AppState.addEventListener('change', notifyListeners);
  Appearance.addChangeListener(notifyListeners);
  Dimensions.addEventListener('change', notifyListeners);
  AccessibilityInfo.addEventListener('reduceMotionChanged', updateReduceMotion);
  void AccessibilityInfo.isReduceMotionEnabled().then(updateReduceMotion);
  // NWPathMonitor reports the current state as soon as it starts.
  addNetworkStateListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    notifyListeners();
  });

  return {
    appVersion,
    getState() {
      const [calendar] = getCalendars();
      return {
        colorScheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
        fontScale: Dimensions.get('window').fontScale,
        // The state is `inactive` during launch and under a system prompt.
        isForeground: AppState.currentState !== 'background',
        isOnline,
        isReduceMotionEnabled,
        regionCode: getLocales()[0].regionCode,
        timeZone: calendar.timeZone ?? 'UTC',
        uses24HourClock: calendar.uses24hourClock ?? false,
      };
    },
    onStateChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // The override applies to the window, which the status bar and native controls follow.
    setAppearance(preference) {
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
      notifyListeners();
    },
  };
}
