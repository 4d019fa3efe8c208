import type { NamedFile } from '@debris/client/ports/files';
import type { ColumnChoice, ImportRows, TablePreview } from '@debris/core/imports/preview';
import { LIMITS } from '@debris/core/limits';
import { useRef, useState } from 'react';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { messageOf } from '../../kit/failure';
import { previewFile } from './preview-file';

export interface TableSource {
  file: NamedFile;
  columns: ColumnChoice;
}

interface FileState<Row> extends TableSource {
  /** While `busy`, the preview from before the last choice of column. */
  preview: TablePreview<Row> | null;
  busy: boolean;
  failure?: string;
}

/** Holds the picked file and its latest server preview. Responses to superseded requests are ignored. */
export function useTableFile<Kind extends keyof ImportRows>(kind: Kind) {
  type Preview = TablePreview<ImportRows[Kind]>;
  const client = useClient();
  const projectId = useProject().id;
  const [fileState, setFileState] = useState<FileState<ImportRows[Kind]> | null>(null);
  const latestRequestId = useRef(0);

  async function loadPreview(
    file: NamedFile,
    columns: ColumnChoice,
    previousPreview: Preview | null = null,
  ) {
    const requestId = ++latestRequestId.current;
    setFileState({ file, columns, preview: previousPreview, busy: true });
    const outcome = await previewFile(client, { kind, file, projectId, choices: { columns } }).then(
      (preview) => ({ preview: preview as Preview }),
      (error: unknown) => ({ preview: null, failure: messageOf(error) }),
    );
    if (requestId === latestRequestId.current)
      setFileState({ file, columns, busy: false, ...outcome });
  }

  return {
    fileState,
    async pickFile() {
      const file = await client.ports.files.pick(LIMITS.importBytes);
      if (file) await loadPreview(file, {});
    },
    retryPreview: () => fileState && loadPreview(fileState.file, fileState.columns),
    selectColumn(key: string, index: number | null) {
      if (fileState)
        void loadPreview(fileState.file, { ...fileState.columns, [key]: index }, fileState.preview);
    },
  };
}
