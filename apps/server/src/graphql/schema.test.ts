import { readFile } from 'node:fs/promises';
// The copy that Pothos loads: Vitest would resolve the bare name to a second one.
import { printSchema } from 'graphql/index.js';
import { expect, test } from 'vitest';
import { schema } from './schema';

test('the committed schema is the served one (npm run schema rewrites it)', async () => {
  expect(await readFile('docs/schema.graphql', 'utf8')).toBe(`${printSchema(schema)}\n`);
});
