import type { ImportKind, ImportPreviews } from '@debris/core/imports/preview';
import { UnreadableFile } from './import-file';
import { readImport, type ImportJob } from './readers';

/** A preview travels as JSON text, so that the server passes it on without parsing it. */
export type ReaderReply = { json: string } | { unreadable: string } | { failure: unknown };

const asReply = (preview: ImportPreviews[ImportKind]): ReaderReply => ({
  json: JSON.stringify(preview),
});

const asRefusal = (error: unknown): ReaderReply =>
  error instanceof UnreadableFile ? { unreadable: error.message } : { failure: error };

process.once('message', (job: ImportJob) => {
  void readImport(job)
    .then(asReply, asRefusal)
    .then((reply) => process.send?.(reply));
});
