import type { NamedFile } from '@debris/client/ports/files';
import type { BoundaryPreview } from '@debris/core/imports/preview';
import { LIMITS } from '@debris/core/limits';
import type { Boundary } from '@debris/core/places/boundary';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { previewFile } from '../imports/preview-file';
import { AreaSheet } from './area-sheet';
import { withShape } from './draft';

interface Options {
  projectId: string | null;
  boundary: Boundary | null;
  onImported(boundary: Boundary): void;
}

/** `start` picks a file. Where there is a choice to make, `sheet` then asks it. */
export function useBoundaryImport({ projectId, boundary, onImported }: Options) {
  const client = useClient();
  const [open, setOpen] = useState<{ file: NamedFile; preview: BoundaryPreview } | null>(null);
  const read = (file: NamedFile, areas?: string) =>
    previewFile(client, { kind: 'boundary', file, projectId, choices: { areas } });

  async function start() {
    const file = await client.ports.files.pick(LIMITS.importBytes);
    if (!file) return;
    const preview = await read(file);
    if (preview.boundary && !boundary) onImported(preview.boundary);
    else setOpen({ file, preview });
  }

  const sheet = open && (
    <AreaSheet
      preview={open.preview}
      hasBoundary={boundary !== null}
      onClose={() => setOpen(null)}
      onUse={async (chosen, use) => {
        const shape =
          open.preview.boundary ?? (await read(open.file, chosen.map(Number).join(''))).boundary;
        onImported(withShape(boundary, shape, use));
        setOpen(null);
      }}
    />
  );
  return { start, sheet };
}
