import { setImmediate } from 'node:timers/promises';

import { createQuickActions } from './quickActions';

const mockSelectedIds = [];
const mockNative = {
  addListener: jest.fn(),
  takeSelectedActionIds: async () => mockSelectedIds.splice(0),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockNative }));

test('reports the action that launched the app', async () => {
  const listener = jest.fn();
  mockSelectedIds.push('packet');

  createQuickActions().onOpen(listener);
  await setImmediate();

  expect(listener.mock.calls).toEqual([['packet']]);
});

test('reports an action that is selected while the app is running', async () => {
  const listener = jest.fn();
  createQuickActions().onOpen(listener);

  mockSelectedIds.push('packet');
  mockNative.addListener.mock.lastCall[1]();
  await setImmediate();

  expect(listener.mock.calls).toEqual([['packet']]);
});
