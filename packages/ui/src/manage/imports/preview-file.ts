import type { Client } from '@debris/client/client';
import type { NamedFile } from '@debris/client/ports/files';
import type { ImportChoices, ImportKind, ImportPreviews } from '@debris/core/imports/preview';

interface Upload<Kind> {
  kind: Kind;
  file: NamedFile;
  /** Null for the boundary of a project that is still to be created. */
  projectId: string | null;
  choices?: ImportChoices;
}

/** Has the server read a file. The server keeps nothing, so a changed choice sends it again. */
export async function previewFile<Kind extends ImportKind>(
  client: Client,
  { kind, file, projectId, choices = {} }: Upload<Kind>,
): Promise<ImportPreviews[Kind]> {
  const query = new URLSearchParams({
    ...(projectId && { projectId }),
    choices: JSON.stringify(choices),
  });
  const response = await client.api.fetch(`/imports/${kind}?${query.toString()}`, {
    method: 'POST',
    headers: { 'content-type': 'application/octet-stream' },
    body: file.bytes,
  });
  return (await response.json()) as ImportPreviews[Kind];
}
