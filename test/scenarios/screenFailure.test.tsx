import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { flushPromises, pressButton, renderBinderTab } from '../support/renderApp';
import { createDeviceWithBinder } from '../support/testDevice';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

function throwError() {
  throw new Error('Simulated failure');
}

describe('a screen that fails to render', () => {
  async function renderFailingScreen() {
    const device = await createDeviceWithBinder();
    const switchIndicator = jest
      .spyOn(device.platform.views, 'SwitchIndicator')
      .mockImplementation(throwError);
    await renderBinderTab(device, 'More');
    await pressButton('Binder settings');
    expect(screen.getByRole('heading', { name: 'This screen didn’t open' })).toBeVisible();
    return { switchIndicator };
  }

  test('keeps its back button', async () => {
    await renderFailingScreen();

    await pressButton('Back to More');

    expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
  });

  test('still opens the emergency packet', async () => {
    await renderFailingScreen();

    await pressButton('Emergency packet for Mom');

    expect(await screen.findByRole('img', { name: 'Emergency packet preview' })).toBeVisible();
  });

  test('opens on a retry once the cause is gone', async () => {
    const { switchIndicator } = await renderFailingScreen();
    switchIndicator.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Binder settings' })).toBeVisible();
  });
});

describe('a database that fails to open at launch', () => {
  async function renderFailingLaunch() {
    const { platform } = await createDeviceWithBinder();
    const openDatabase = jest.spyOn(platform.databases, 'open').mockImplementation(throwError);
    await render(<App platform={platform} />);
    await flushPromises();
    return { openDatabase };
  }

  test('is explained', async () => {
    await renderFailingLaunch();

    expect(screen.getByRole('heading', { name: 'Your binders didn’t open' })).toBeVisible();
  });

  test('opens with its binders on a retry once the cause is gone', async () => {
    const { openDatabase } = await renderFailingLaunch();
    openDatabase.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Open binder for Mom/ })).toBeVisible();
  });
});
