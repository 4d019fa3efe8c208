import { readFileSync } from 'node:fs';

/** Packages that may ship only ES modules or untranspiled source. */
const TRANSFORMED = [
  '@?(react-native|expo)[^/]*',
  '@react-navigation|standard-navigation|@sentry|@maplibre|yocto-queue',
  ...['core', 'client', 'ui'].flatMap((name) => {
    const manifest = readFileSync(new URL(`../../packages/${name}/package.json`, import.meta.url));
    return Object.keys(JSON.parse(manifest).dependencies);
  }),
];

export default {
  // With an empty cache, the first `beforeAll` transforms the whole app.
  testTimeout: 300_000,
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
      `/node_modules/(?!(jest-expo|${TRANSFORMED.join('|')})/)`,
      '/node_modules/(zod|graphql|@react-native/babel-preset|.*/cjs)/',
    ],
  })),
};
