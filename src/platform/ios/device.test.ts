import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';

import { createDevice } from './device';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York', uses24hourClock: false }]),
  getLocales: () => [{ regionCode: 'US' }],
}));

function changeAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

test('reports a new time zone and hour cycle on return to the foreground', () => {
  const device = createDevice('1.0.0');
  const states = [];
  device.onStateChange(() => states.push(device.getState()));
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Paris', uses24hourClock: true }]);

  changeAppState('active');

  expect(states).toMatchObject([{ timeZone: 'Europe/Paris', uses24HourClock: true }]);
});

test.each([
  ['inactive', true],
  ['background', false],
])('maps the app state %s to isForeground %s', (state, isForeground) => {
  const device = createDevice('1.0.0');

  changeAppState(state);

  expect(device.getState().isForeground).toBe(isForeground);
});

test('reports a lost connection', () => {
  const device = createDevice('1.0.0');

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(device.getState().isOnline).toBe(false);
});

test('reports Reduce Motion', () => {
  const device = createDevice('1.0.0');

  AccessibilityInfo.addEventListener.mock.lastCall[1](true);

  expect(device.getState().isReduceMotionEnabled).toBe(true);
});

test('removes the appearance override for the system preference', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDevice('1.0.0').setAppearance('system');

  expect(setColorScheme).toHaveBeenCalledWith('auto');
});
