import { photoKey } from '@debris/core/facts/photos';
import { id } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireEverMember, requireMember } from '../accounts/access';
import { checked, Refusal } from '../errors';
import type { Routes } from '../services';

const PATH = '/projects/:projectId/photos/:photoId';
const paramsSchema = z.object({ projectId: id, photoId: id });
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export const photoRoutes: Routes = async (app, { authenticate, photos }) => {
  function target({ params }: FastifyRequest) {
    const { projectId, photoId } = checked(paramsSchema, params);
    return { projectId, key: photoKey(projectId, photoId) };
  }

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.put<{ Body: Buffer | undefined }>(PATH, {
    bodyLimit: LIMITS.photoMaxBytes,
    async onRequest(request) {
      // Photos are handed in like facts, by whoever has the phone.
      requireEverMember(
        await authenticate(request.headers.authorization),
        target(request).projectId,
      );
    },
    async handler(request, reply) {
      const { body } = request;
      const { key } = target(request);
      if (!body?.subarray(0, 3).equals(JPEG_START)) {
        throw new Refusal('BAD_INPUT', 'A photo must be a JPEG image.');
      }
      if (!(await photos.put(key, body)) && !(await photos.get(key))?.equals(body)) {
        throw new Refusal('CONFLICT', 'Another photo is already stored under this id.');
      }
      return reply.send({ stored: key });
    },
  });

  app.get(PATH, async (request, reply) => {
    const { projectId, key } = target(request);
    requireMember(await authenticate(request.headers.authorization), projectId, 'readProject');
    const photo = await photos.get(key);
    if (!photo) throw new Refusal('NOT_FOUND', 'This photo has not been uploaded yet.');
    return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(photo);
  });
};
