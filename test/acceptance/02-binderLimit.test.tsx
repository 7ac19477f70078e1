import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import { createDeviceWithBinder } from '../support/testDevice';

test('opens the Paywall when the free tier adds a second binder', async () => {
  await renderApp(await createDeviceWithBinder({ tier: 'free' }));

  await pressButton('Add binder');

  expect(screen.getByText('The free plan covers 1 binder.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Annual.*7 days free/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});
