import { id } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { z } from 'zod';
import { requireCaller, requireMember, requireServerAdmin } from '../accounts/access';
import { checked, Refusal } from '../errors';
import type { Routes } from '../services';
import { IMPORT_KINDS } from './readers';
import { choicesInQuery, takeUploads } from './uploads';

const paramsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
const querySchema = z.object({
  projectId: id.optional(),
  choices: choicesInQuery,
});

export const importRoutes: Routes = async (app, services) => {
  const uploads = takeUploads(app, services);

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
      uploads.admit(request, reply);
    },
    async handler(request, reply) {
      const { kind } = checked(paramsSchema, request.params);
      const { choices } = checked(querySchema, request.query);
      const bytes = request.body ?? new Uint8Array();
      return reply
        .type('application/json')
        .send(await uploads.read({ kind, bytes, choices }, reply));
    },
  });
};
