import { photoKey } from '@debris/core/facts/photos';
import { id } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { can } from '@debris/core/permissions';
import type { FastifyRequest } from 'fastify';
import { JPG } from 'image-size/types/jpg';
import { z } from 'zod';
import { requireEverMember, requireMember } from '../accounts/access';
import { checked, Refusal } from '../errors';
import type { Routes } from '../services';

const PATH = '/projects/:projectId/photos/:photoId';
const paramsSchema = z.object({ projectId: id, photoId: id });

function target({ params }: FastifyRequest) {
  const { projectId, photoId } = checked(paramsSchema, params);
  return { projectId, key: photoKey(projectId, photoId) };
}

/** Zero for anything that is not a JPEG. */
function longerSide(bytes: Buffer): number {
  try {
    const { width, height } = JPG.validate(bytes) ? JPG.calculate(bytes) : { width: 0, height: 0 };
    return Math.max(width, height);
  } catch {
    return 0;
  }
}

export const photoRoutes: Routes = async (app, { photos }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.put<{ Body?: Buffer }>(PATH, {
    bodyLimit: LIMITS.photoMaxBytes,
    async onRequest(request) {
      // Photos follow their facts, which a member who has lost the role may still hand in.
      const { rolesHeld } = requireEverMember(request.caller, target(request).projectId);
      if (!rolesHeld.some((role) => can(role, 'addPhoto'))) {
        throw new Refusal('FORBIDDEN', 'Your role does not allow adding photos.');
      }
    },
    async handler(request) {
      const { body = Buffer.alloc(0) } = request;
      const { key } = target(request);
      const side = longerSide(body);
      if (side === 0 || side > LIMITS.photoPx) {
        throw new Refusal('BAD_INPUT', `A photo must be a JPEG of at most ${LIMITS.photoPx} px.`);
      }
      if (!(await photos.put(key, body)) && !(await photos.get(key))?.equals(body)) {
        throw new Refusal('CONFLICT', 'Another photo is already stored under this id.');
      }
      return { stored: key };
    },
  });

  app.get(PATH, async (request, reply) => {
    const { projectId, key } = target(request);
    requireMember(request.caller, projectId, 'readProject');
    const photo = await photos.get(key);
    if (!photo) throw new Refusal('NOT_FOUND', 'This photo has not been uploaded yet.');
    return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(photo);
  });
};
