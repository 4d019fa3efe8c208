import { describeRowError } from '@debris/core/imports/preview';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Commands } from '../commands';
import { assertImportSize, UnreadableFile } from './import-file';
import { IMPORT_KINDS, readImport } from './readers';

export const importCommands: Commands = ({ preview }) => {
  for (const kind of IMPORT_KINDS) {
    preview
      .command(`${kind} <file>`)
      .description(kind === 'boundary' ? 'GeoJSON, KML, KMZ or a zipped shapefile' : 'CSV or XLSX')
      .action(async (argument: string) => {
        // npm runs scripts in the repository root, and passes the caller's directory as INIT_CWD.
        const path = resolve(process.env.INIT_CWD ?? '', argument);
        const file = await stat(path).catch(() => null);
        if (!file || file.isDirectory()) throw new UnreadableFile(`There is no file at ${path}.`);
        assertImportSize(file.size);
        const read = await readImport({
          kind,
          bytes: await readFile(path),
          choices: { areas: 'all' },
        });
        if ('boundary' in read) return console.log(JSON.stringify(read.boundary));
        if (read.errors.length > 0) {
          throw new UnreadableFile(read.errors.map(describeRowError).join('\n'));
        }
        const rows = read.rows.map(({ values }) => values);
        console.log(JSON.stringify(rows, null, 2));
      });
  }
};
