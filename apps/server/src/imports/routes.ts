import { importChoicesSchema } from '@debris/core/imports/preview';
import { id } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import pLimit from 'p-limit';
import { z } from 'zod';
import { requireCaller, requireMember, requireServerAdmin } from '../accounts/access';
import { checked, Refusal } from '../errors';
import type { Routes } from '../services';
import { assertImportSize } from './import-file';
import { readApart } from './read-apart';
import { IMPORT_KINDS } from './readers';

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
const paramsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
const querySchema = z.object({
  projectId: id.optional(),
  choices: jsonText.pipe(importChoicesSchema).default({}),
});

export const importRoutes: Routes = async (app) => {
  const inTurn = pLimit(1);
  let uploads = 0;

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post<{ Body: Buffer | undefined }>('/imports/:kind', {
    bodyLimit: LIMITS.importBytes,
    // Runs before the body is read, so that only an admin can make the server hold a file.
    async onRequest(request, reply) {
      const caller = requireCaller(request.caller);
      const { kind } = checked(paramsSchema, request.params);
      const { projectId } = checked(querySchema, request.query);
      if (projectId) requireMember(caller, projectId, 'manage');
      else if (kind === 'boundary') requireServerAdmin(caller);
      else throw new Refusal('BAD_INPUT', 'projectId: Required');
      assertImportSize(Number(request.headers['content-length']));
      if (uploads >= MAX_UPLOADS) {
        throw new Refusal('TOO_MANY', 'The server is reading other files. Try again in a minute.');
      }
      // A caller who left during the checks above will never be heard to close.
      if (reply.raw.destroyed) return;
      uploads++;
      reply.raw.once('close', () => uploads--);
    },
    async handler(request, reply) {
      const { kind } = checked(paramsSchema, request.params);
      const { choices } = checked(querySchema, request.query);
      const bytes = request.body ?? new Uint8Array();
      const json = await inTurn(() =>
        reply.raw.destroyed ? '' : readApart({ kind, bytes, choices }),
      );
      return reply.type('application/json').send(json);
    },
  });
};
