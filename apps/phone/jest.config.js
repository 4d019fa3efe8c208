/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@maplibre',
  '@scure',
  '@shopify/flash-list',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/../../test/phone'],
    testMatch: ['**/*.test.tsx'],
    // The preset does not transform the .mjs files that this package offers to phones.
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
