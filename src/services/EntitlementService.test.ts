import { updateRecord } from '../../test/support/recordFixtures';
import { addBinder, setRole } from '../../test/support/storeFixtures';
import { createDeviceWithBinder } from '../../test/support/testDevice';
import { BINDER_RECORD_ID } from '../domain/records/binder';
import { DAY_MS } from '../domain/time';
import { startPublishingEntitlement } from './publishedEntitlement';

describe('cached entitlement', () => {
  test.each([
    [7 * DAY_MS, 'family'],
    [7 * DAY_MS + 1, 'free'],
  ])('with the App Store unreachable after %i ms, is %s', async (elapsedMs, expectedTier) => {
    const { platform, services } = await createDeviceWithBinder();
    platform.purchases.isReachable = false;
    platform.clock.advanceBy(elapsedMs);

    await services.entitlement.refresh();

    expect(services.entitlement.tier).toBe(expectedTier);
  });

  test('is kept after an empty response on an offline device', async () => {
    const { platform, services } = await createDeviceWithBinder();
    services.device.start();
    platform.device.setState({ isOnline: false });
    platform.purchases.subscription = null;

    await services.entitlement.refresh();

    expect(services.entitlement.tier).toBe('family');
  });

  test('is kept after an empty response when the App Store lists no plans either', async () => {
    const { platform, services } = await createDeviceWithBinder();
    Object.assign(platform.purchases, { subscription: null, plans: [] });

    await services.entitlement.refresh();

    expect(services.entitlement.tier).toBe('family');
  });

  test('is refreshed when the app returns to the foreground', async () => {
    const { platform, services } = await createDeviceWithBinder();
    services.device.start();
    services.entitlement.start();
    platform.device.setState({ isForeground: false });
    await services.entitlement.refresh();
    platform.purchases.subscription = null;

    platform.device.setState({ isForeground: true });
    await new Promise((resolve) => setImmediate(resolve));

    expect(services.entitlement.tier).toBe('free');
  });
});

describe('published entitlement', () => {
  async function createPublishingDevice(options = {}) {
    const device = await createDeviceWithBinder(options);
    startPublishingEntitlement(device.store, () => device.services.entitlement.subscription);
    return device;
  }

  function receiveEntitlement(binderStore, expiresAt) {
    updateRecord(binderStore, 'binder', BINDER_RECORD_ID, {
      entitlement: { tier: 'family', expiresAt },
    });
  }

  test('is written to a new binder', async () => {
    const { platform, store } = await createPublishingDevice();

    const { binder } = addBinder(store, { name: 'Dad' });

    expect(binder.entitlement).toEqual({
      tier: 'family',
      expiresAt: platform.purchases.subscription.expiresAt,
    });
  });

  test('is not written again when nothing changed', async () => {
    const { services, store } = await createPublishingDevice();
    const writeCount = store.localWriteCount;

    await services.entitlement.refresh();

    expect(store.localWriteCount).toBe(writeCount);
  });

  test('moves forward after a renewal', async () => {
    const { platform, services, binderStore } = await createPublishingDevice();
    platform.clock.advanceBy(365 * DAY_MS);
    platform.purchases.setTier('family');

    await services.entitlement.refresh();

    expect(binderStore.binder.entitlement.expiresAt).toBe(
      platform.purchases.subscription.expiresAt,
    );
  });

  test.each(['free', 'family'])(
    'keeps the later expiry of another device when this one is %s',
    async (tier) => {
      const { platform, services, binderStore } = await createPublishingDevice({ tier });
      const expiresAt = platform.clock.getNow() + 700 * DAY_MS;

      receiveEntitlement(binderStore, expiresAt);
      await services.entitlement.refresh();

      expect(binderStore.binder.entitlement.expiresAt).toBe(expiresAt);
    },
  );

  test('is withdrawn after a refund', async () => {
    const { platform, services, binderStore } = await createPublishingDevice();
    platform.purchases.setTier('free');

    await services.entitlement.refresh();

    expect(binderStore.binder.entitlement).toBeNull();
  });

  test('is withdrawn only once when another device publishes it again', async () => {
    const { platform, services, binderStore } = await createPublishingDevice();
    const { expiresAt } = platform.purchases.subscription;
    platform.purchases.setTier('free');
    await services.entitlement.refresh();

    receiveEntitlement(binderStore, expiresAt);
    await services.entitlement.refresh();

    expect(binderStore.binder.entitlement.expiresAt).toBe(expiresAt);
  });

  test('is not written to a binder that another account owns', async () => {
    const { platform, services, binderStore } = await createPublishingDevice({ tier: 'free' });
    setRole(binderStore, 'editor');
    platform.purchases.setTier('family');

    await services.entitlement.refresh();

    expect(binderStore.tier).toBe('free');
  });
});
