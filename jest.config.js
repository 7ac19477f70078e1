const iosPreset = require('jest-expo/ios/jest-preset');

// These packages publish ES modules, which Jest cannot load untransformed.
const esModulePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'mobx',
  'arktype',
  '@scure/',
  'arkregex',
  '@ark/',
];

// Compiles for Hermes, as Metro does. The preset's default also rewrites classes and async functions.
const [babelJestPath, babelOptions] = iosPreset.transform['\\.[jt]sx?$'];
const hermesTransform = [
  babelJestPath,
  { ...babelOptions, caller: { ...babelOptions.caller, engine: 'hermes' } },
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/plugins'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  transform: { '\\.[jt]sx?$': hermesTransform, '\\.mjs$': hermesTransform },
  transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  // Reading a global through Jest's sandbox is much slower than reading a module's parameter.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'String',
  ],
  // The default leaves one core idle, which on two cores means a single worker.
  maxWorkers: '100%',
  // A worker that has run many screen tests can take longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 3000,
  testTimeout: 60_000,
};
