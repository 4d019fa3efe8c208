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

/** Packages that need the Babel preset, for Flow, native codegen or inlined platform checks. */
const BABEL_PACKAGES = '@?(react-native|expo)[^/]*|jest-expo|@[^/]+/[^/]*react-native';

export default {
  // With an empty cache, the first `beforeAll` transforms the whole app.
  testTimeout: 300_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/../../test/phone'],
    testMatch: ['**/*.test.tsx'],
    // Other packages need only a module conversion, for which esbuild is many times faster.
    transform: {
      [`/node_modules/(?!(${BABEL_PACKAGES})/).*\\.m?js$`]:
        '<rootDir>/../../test/phone/esbuild-transformer.mjs',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(jest-expo|${TRANSFORMED.join('|')})/)`,
      '/node_modules/(zod|graphql|@react-native/babel-preset|.*/cjs)/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  })),
};
