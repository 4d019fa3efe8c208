import { readFile } from 'node:fs/promises';
import { printSchema } from 'graphql';
import { expect, test } from 'vitest';
import { schema } from './schema';

test('the committed schema is the served one (npm run schema rewrites it)', async () => {
  expect(await readFile('docs/schema.graphql', 'utf8')).toBe(`${printSchema(schema)}\n`);
});
