/** Everything else is transformed, as Metro does. These are large and run as they are. */
const PLAIN =
  'zod|graphql|react|react-reconciler|@babel|@testing-library|@react-native/babel-preset';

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
    transformIgnorePatterns: [`/node_modules/(${PLAIN})/`, '/node_modules/.*/cjs/'],
  })),
};
