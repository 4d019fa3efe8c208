import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Node gives the server's libraries this entry of graphql; Vite alone would load a second copy.
  resolve: { alias: [{ find: /^graphql$/, replacement: 'graphql/index.js' }] },
  test: {
    include: ['{apps,packages,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
