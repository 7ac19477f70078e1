require('../../src/configureArktype');
require('@shopify/flash-list/jestSetup');
