import { screen } from '@testing-library/react-native';

import { AppServices } from '../../src/services/AppServices';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { createDevice, createDeviceWithBinder, createSignedInDevice } from '../support/testDevice';

test('shows the medical advice notice on a fresh install', async () => {
  await renderApp(createDevice());

  expect(screen.getByText(/It is not medical advice/)).toBeOnTheScreen();
});

test('blocks onboarding when the device has no iCloud account', async () => {
  const device = createDevice();
  device.platform.cloud.accountStatus = 'noAccount';
  await renderApp(device);

  await pressButton('Continue with iCloud');

  expect(screen.getByRole('heading', { name: 'Sign in to iCloud first' })).toBeOnTheScreen();
});

test('opens the last account without waiting for iCloud', async () => {
  const { platform } = await createDeviceWithBinder();
  platform.cloud.accountStatus = 'couldNotDetermine';

  await renderApp({ platform, services: new AppServices(platform) });

  expect(screen.getByRole('button', { name: 'Emergency packet for Mom' })).toBeOnTheScreen();
});

describe('new binder form', () => {
  async function openForm() {
    const device = await createSignedInDevice();
    await renderApp(device);
    await pressButton('Add binder');
    return device;
  }

  test('shows an error beside a blank name', async () => {
    await openForm();
    await enterText('What you call them', '   ');

    await pressButton('Save');

    expect(screen.getByText('Enter what you call them, like Mom.')).toBeOnTheScreen();
  });

  test('names the length limit', async () => {
    await openForm();

    await enterText('What you call them', 'x'.repeat(201));
    await pressButton('Save');

    expect(screen.getByText('Use 200 characters or fewer. This has 201.')).toBeOnTheScreen();
  });

  test('keeps text that exceeds the length limit', async () => {
    await openForm();

    await enterText('What you call them', 'x'.repeat(201));
    await pressButton('Save');

    expect(screen.getByLabelText('What you call them')).toHaveDisplayValue('x'.repeat(201));
  });

  test('asks before discarding typed text', async () => {
    await openForm();
    await enterText('What you call them', 'Mom');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('saves trimmed text', async () => {
    const { store } = await openForm();

    await enterText('What you call them', ' Mom ');
    await enterText('What the family calls you', 'Anna');
    await pressButton('Save');

    expect(store.listBinders()[0].binder.name).toBe('Mom');
  });

  test('returns to Home after saving', async () => {
    await openForm();

    await enterText('What you call them', 'Mom');
    await enterText('What the family calls you', 'Anna');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Binders' })).toBeOnTheScreen();
  });
});
