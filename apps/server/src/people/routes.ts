import { id } from '@debris/core/input/fields';
import { accessCode } from '@debris/core/people/access-code';
import { MAX_NEW_MEMBERS } from '@debris/core/people/new-member';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import { checked, Refusal } from '../errors';
import type { Routes } from '../services';
import { hashOfCode, liveCodes } from './codes';
import { renderInvitationSheet } from './invitation-sheet';

const paramsSchema = z.object({ projectId: id });

/** The server knows neither the codes nor, behind a proxy, its own address. */
const sheetSchema = z.object({
  serverUrl: z
    .url({ protocol: /^https?$/ })
    .max(200)
    .transform((url) => new URL(url).origin),
  codes: z.array(accessCode).min(1).max(MAX_NEW_MEMBERS),
});

export const peopleRoutes: Routes = async (app, { db, now }) => {
  app.post('/projects/:projectId/invitations.pdf', {
    bodyLimit: 50_000,
    async onRequest({ caller, params }) {
      requireMember(caller, checked(paramsSchema, params).projectId, 'manage');
    },
    async handler({ params, body }, reply) {
      const { serverUrl, codes } = checked(sheetSchema, body);
      const live = await liveCodes(db, now())
        .where('codes.projectId', '=', checked(paramsSchema, params).projectId)
        .where('purpose', '=', 'invitation')
        .where('hash', 'in', codes.map(hashOfCode))
        .execute();
      const byHash = new Map(live.map((invitation) => [invitation.hash, invitation]));
      const invitations = codes.flatMap((code) => {
        const invitation = byHash.get(hashOfCode(code));
        return invitation ? { ...invitation, code } : [];
      });
      if (invitations.length === 0) {
        throw new Refusal('NOT_FOUND', 'These invitations are used or expired.');
      }
      const sheet = await renderInvitationSheet(serverUrl, invitations);
      return reply.type('application/pdf').header('cache-control', 'no-store').send(sheet);
    },
  });
};
