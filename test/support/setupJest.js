require('../../src/configureArktype');
require('@shopify/flash-list/jestSetup');

// Like the fake clock, this one stands still. React then captures a debugging stack for only the
// first 10,000 elements of a file, not 10,000 a second, which took a fifth of a screen test's time.
performance.now = () => 0;
