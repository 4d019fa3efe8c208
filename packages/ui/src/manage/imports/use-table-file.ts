import type { NamedFile } from '@debris/client/ports/files';
import type { ColumnChoice, ImportRows, TablePreview } from '@debris/core/imports/preview';
import { LIMITS } from '@debris/core/limits';
import { useRef, useState } from 'react';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { messageOf } from '../../kit/failure';
import { previewFile } from './preview-file';

interface Reading<Row> {
  file: NamedFile;
  columns: ColumnChoice;
  /** While `busy`, the preview from before the last choice of column. */
  preview: TablePreview<Row> | null;
  busy: boolean;
  failure?: string;
}

/** The file that an admin picked, and what the server last made of it. */
export function useTableFile<Kind extends keyof ImportRows>(kind: Kind) {
  type Preview = TablePreview<ImportRows[Kind]>;
  const client = useClient();
  const projectId = useProject().id;
  const [reading, setReading] = useState<Reading<ImportRows[Kind]> | null>(null);
  const turns = useRef(0);

  async function read(file: NamedFile, columns: ColumnChoice, meanwhile: Preview | null = null) {
    const turn = ++turns.current;
    setReading({ file, columns, preview: meanwhile, busy: true });
    const outcome = await previewFile(client, { kind, file, projectId, choices: { columns } }).then(
      (preview) => ({ preview: preview as Preview }),
      (error: unknown) => ({ preview: null, failure: messageOf(error) }),
    );
    if (turn === turns.current) setReading({ file, columns, busy: false, ...outcome });
  }

  return {
    reading,
    async pick() {
      const file = await client.ports.files.pick(LIMITS.importBytes);
      if (file) await read(file, {});
    },
    retry: () => reading && read(reading.file, reading.columns),
    choose(key: string, index: number | null) {
      if (reading) void read(reading.file, { ...reading.columns, [key]: index }, reading.preview);
    },
  };
}
