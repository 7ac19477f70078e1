import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../test/support/renderApp';
import { createSignedInDevice } from '../../test/support/testDevice';

afterEach(() => jest.restoreAllMocks());

test('reports a full disk instead of throwing from a press handler', async () => {
  const device = await createSignedInDevice();
  await renderApp(device);
  await pressButton('Settings');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(device.services.preferences, 'set').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  await pressControl('radio', 'Dark');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});
