import './src/configureArktype';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import publisher from './publisher.json';
import { App } from './src/App';
import { createIosPlatform } from './src/platform/ios/createIosPlatform';
import { createPurchases } from './src/platform/ios/purchases';

const platform = createIosPlatform({
  appVersion: publisher.version,
  purchases: createPurchases(publisher.productIds),
});

registerRootComponent(() => createElement(App, { platform }));
