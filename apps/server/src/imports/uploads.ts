import { importChoicesSchema } from '@debris/core/imports/preview';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Refusal } from '../errors';
import type { Services } from '../services';
import { assertImportSize } from './import-file';
import type { ImportJob } from './readers';

/** Each holds its file in memory while it waits for the one reader. */
const MAX_UPLOADS = 4;

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Not JSON');
    return z.NEVER;
  }
});

export const choicesInQuery = jsonText.pipe(importChoicesSchema).default({});

/** Makes every request body in this scope a file, and bounds how many are held and read at once. */
export function takeUploads(app: FastifyInstance, { readUpload }: Services) {
  const inTurn = pLimit(1);
  let uploads = 0;

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  return {
    /** For `onRequest`, once the caller is known to be allowed. */
    admit(request: FastifyRequest, reply: FastifyReply): void {
      assertImportSize(Number(request.headers['content-length']));
      if (uploads >= MAX_UPLOADS) {
        throw new Refusal('TOO_MANY', 'The server is reading other files. Try again in a minute.');
      }
      // A caller who has already left will never be heard to close.
      if (reply.raw.destroyed) return;
      uploads++;
      reply.raw.once('close', () => uploads--);
    },
    /** The preview as JSON text, or nothing for a caller who left while waiting. */
    read: (job: ImportJob, reply: FastifyReply): Promise<string> =>
      inTurn(() => (reply.raw.destroyed ? '' : readUpload(job))),
  };
}
