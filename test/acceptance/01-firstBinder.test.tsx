import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp } from '../support/renderApp';
import { createDevice } from '../support/testDevice';

test('a fresh install signs in, creates one binder and shows an empty Today', async () => {
  await renderApp(createDevice({ tier: 'free' }));

  await pressButton('Continue with iCloud');
  await pressButton('Create a binder for someone you care for');
  await enterText('What you call them', 'Mom');
  await enterText('What the family calls you', 'Anna');
  await pressButton('Save');
  expect(screen.getAllByRole('button', { name: /^Open binder/ })).toHaveLength(1);
  await pressButton('Open binder for Mom');

  expect(screen.getByRole('heading', { name: 'No doses yet' })).toBeOnTheScreen();
  expect(screen.getByText('Fill in the emergency page')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});
