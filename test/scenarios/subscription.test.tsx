import { act, screen } from '@testing-library/react-native';

import { SHEET_CLOSE_DURATION_MS } from '../../src/components/useAfterSheetCloses';
import { TERMS_URL } from '../../src/domain/legalLinks';
import {
  flushPromises,
  pressButton,
  pressControl,
  renderApp,
  renderBinderTab,
} from '../support/renderApp';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

const TRIAL_LABEL = 'Start 7-day free trial';

async function openPaywall(purchasesState = {}) {
  const device = await createDeviceWithBinder({ tier: 'free' });
  Object.assign(device.platform.purchases, purchasesState);
  await renderApp(device);
  await pressButton('Add binder');
  return device.platform;
}

const finishClosingSheet = (clock) => act(async () => clock.advanceBy(SHEET_CLOSE_DURATION_MS));
const queryNewBinderForm = () => screen.queryByRole('heading', { name: 'New binder' });

describe('Paywall', () => {
  test('continues the action only after the sheet has closed', async () => {
    const { clock } = await openPaywall();

    await pressButton(TRIAL_LABEL);

    expect(queryNewBinderForm()).toBeNull();
    await finishClosingSheet(clock);
    expect(queryNewBinderForm()).toBeOnTheScreen();
  });

  test('continues the action after a restore', async () => {
    const { clock, purchases } = await openPaywall();
    purchases.subscription = { period: 'annual', expiresAt: clock.getNow() + 1e9, willRenew: true };

    await pressButton('Restore purchases');
    await finishClosingSheet(clock);

    expect(queryNewBinderForm()).toBeOnTheScreen();
  });

  test('continues the action when an approval arrives', async () => {
    const { clock, purchases } = await openPaywall({ purchaseResult: 'awaitingApproval' });
    await pressButton(TRIAL_LABEL);

    await act(async () => purchases.setTier('family'));
    await flushPromises();
    await finishClosingSheet(clock);

    expect(queryNewBinderForm()).toBeOnTheScreen();
  });

  test('cancels the action when it is closed without a purchase', async () => {
    const { clock } = await openPaywall();

    await pressButton('Close');
    await finishClosingSheet(clock);

    expect(queryNewBinderForm()).toBeNull();
  });

  test('purchases the selected plan', async () => {
    const { purchases } = await openPaywall();

    await pressControl('radio', /^Monthly, \$4.99 a month/);
    await pressButton('Subscribe');

    expect(purchases.subscription.period).toBe('monthly');
  });

  test('offers no trial to an ineligible account', async () => {
    await openPaywall({
      plans: [{ period: 'annual', displayPrice: '€44,99', trialDayCount: null }],
    });

    expect(screen.getByText(/^€44,99 a year\. .*renews until you cancel/)).toBeOnTheScreen();
    expect(screen.queryByText(/trial|days free/)).toBeNull();
  });

  test.each([
    ['canceled', 'Purchase canceled'],
    ['awaitingApproval', 'Waiting for approval'],
    ['failed', 'The purchase didn’t go through'],
  ])('reports a purchase whose result is %s', async (purchaseResult, expectedText) => {
    await openPaywall({ purchaseResult });

    await pressButton(TRIAL_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reports that there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('reports a restore that did not finish', async () => {
    const { purchases } = await openPaywall();
    purchases.isReachable = false;

    await pressButton('Restore purchases');

    expect(screen.getByText('Restore didn’t finish')).toBeOnTheScreen();
  });

  test('shows a loading state until the prices arrive', async () => {
    await openPaywall({ listPlans: () => new Promise(() => undefined) });

    expect(screen.getByText('Getting prices from the App Store…')).toBeOnTheScreen();
  });

  test('loads the plans again after the App Store was unreachable', async () => {
    const { purchases } = await openPaywall({ isReachable: false });
    expect(screen.getByText('Can’t reach the App Store')).toBeOnTheScreen();
    purchases.isReachable = true;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeOnTheScreen();
  });

  test('opens the terms of use', async () => {
    const { links } = await openPaywall();

    await pressControl('link', 'Terms of use');

    expect(links.openedUrls).toEqual([TERMS_URL]);
  });

  test('shows another member the owner’s name instead of plans', async () => {
    const device = await createDeviceWithBinder({ tier: 'free' });
    setRole(device.binderStore, 'editor');
    await renderBinderTab(device, 'Log');

    await pressButton(/^Export/);

    expect(
      screen.getByRole('heading', { name: 'This binder follows Anna’s plan' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /trial|Subscribe|Restore/ })).toBeNull();
  });
});

describe('subscription screen', () => {
  async function openSubscriptionScreen(tier) {
    const device = await createDeviceWithBinder({ tier });
    await renderApp(device);
    await pressButton('Settings');
    await pressButton(/^Subscription/);
    return device.platform;
  }

  test('shows the renewal date after a purchase', async () => {
    await openSubscriptionScreen('free');

    await pressButton('See the Family plan');
    await pressButton(TRIAL_LABEL);

    expect(screen.getByText('Annual, renews January 12, 2028')).toBeOnTheScreen();
  });

  test('shows the end date after a cancellation in the App Store', async () => {
    const { purchases } = await openSubscriptionScreen('family');
    purchases.subscription = { ...purchases.subscription, willRenew: false };

    await pressButton('Manage subscription');

    expect(screen.getByText('Annual, ends January 12, 2028')).toBeOnTheScreen();
  });
});
