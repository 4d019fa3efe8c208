import { schema } from '@debris/server/graphql/schema';
import { printSchema } from 'graphql';
import { writeFile } from 'node:fs/promises';

await writeFile(new URL('../docs/schema.graphql', import.meta.url), `${printSchema(schema)}\n`);
