import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig, type TestUserConfig } from 'vitest/config';

/** A worker holds up to 15 PostgreSQL connections, and PostgreSQL's default limit is 100. */
const MAX_WORKERS = 4;

/** These files replace timers or other globals, so each gets a new process. */
const ISOLATED_TESTS = [
  'apps/{phone,web}/**/*.test.ts',
  'packages/client/**/*.test.ts',
  'apps/server/src/production/error-reports.test.ts',
];

const createProject = (options: TestUserConfig) => ({
  // Node gives the server's libraries this entry of graphql; Vite alone would load a second copy.
  resolve: { alias: [{ find: /^graphql$/, replacement: 'graphql/index.js' }] },
  test: {
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    ...options,
  },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
    projects: [
      createProject({ name: 'isolated', include: ISOLATED_TESTS }),
      createProject({
        name: 'shared',
        include: ['{apps,packages,dev,test}/**/*.test.ts'],
        exclude: [...defaultExclude, ...ISOLATED_TESTS],
        // Each worker imports the server once, which takes longer than most files take to run.
        isolate: false,
        unstubEnvs: true,
        unstubGlobals: true,
      }),
    ],
  },
});
