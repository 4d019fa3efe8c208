import { photoKey } from '@debris/core/facts/photos';
import { LIMITS } from '@debris/core/limits';
import { requireEverMember } from '../accounts/access';
import { Refusal } from '../errors';
import { builder } from '../graphql/builder';

builder.queryField('missingPhotos', (t) =>
  t.field({
    description: 'Which of these photos the server lacks, so that a phone resends no others.',
    type: ['UUID'],
    args: { projectId: t.arg({ type: 'UUID' }), photoIds: t.arg({ type: ['UUID'] }) },
    async resolve(_root, { projectId, photoIds }, { services: { photos }, caller }) {
      requireEverMember(caller, projectId);
      if (photoIds.length > LIMITS.pushItems) {
        throw new Refusal('TOO_LARGE', `Ask about at most ${LIMITS.pushItems} photos at a time.`);
      }
      const stored = await Promise.all(photoIds.map((id) => photos.has(photoKey(projectId, id))));
      return photoIds.filter((_id, index) => !stored[index]);
    },
  }),
);
