import { transformSync } from 'esbuild';

/** A Jest transformer that converts an ES module to CommonJS. */
export default {
  process: (source) => ({
    code: transformSync(source, {
      loader: 'jsx',
      format: 'cjs',
      supported: { 'dynamic-import': false },
    }).code,
  }),
};
