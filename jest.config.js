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

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/plugins'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  transform: { '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  // The default leaves one core idle, which on two cores means a single worker.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
