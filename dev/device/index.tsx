import '../../src/configureArktype';

import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import publisher from '../../publisher.json';
import { App } from '../../src/App';
import { systemClock } from '../../src/platform/clock';
import { createIosPlatform } from '../../src/platform/ios/createIosPlatform';
import { FakePurchases } from '../../test/fakes/FakePurchases';

// Fake purchases need no App Store Connect products. Every other service is the real one.
const purchases = new FakePurchases(systemClock);
const platform = createIosPlatform({ appVersion: publisher.version, purchases });

void registerDevMenuItems([
  { name: 'Use the free tier', callback: () => purchases.setTier('free') },
  { name: 'Use the family tier', callback: () => purchases.setTier('family') },
]);

registerRootComponent(() => <App platform={platform} />);
