import {
  MAX_IMPORTED_SITES,
  siteIdentity,
  siteImportSchema,
} from '@debris/core/imports/site-import';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import { checked, Refusal } from '../errors';
import { builder } from '../graphql/builder';
import { writeProject } from '../ledger/project-write';
import { saveSites } from './save-sites';

const listSchema = z.object({
  sites: z
    .array(siteImportSchema)
    .refine(
      (sites) => new Set(sites.map(siteIdentity)).size === sites.length,
      'A site is listed twice',
    ),
});

builder.mutationField('importSites', (t) =>
  t.int({
    description:
      'Adds or updates all of these sites, matched by kind and name, or none. Gives how many changed.',
    args: { projectId: t.arg({ type: 'UUID' }), sites: t.arg({ type: ['JSON'] }) },
    resolve(_root, { projectId, sites }, { services, caller }) {
      const authorId = requireMember(caller, projectId, 'manage').id;
      if (sites.length > MAX_IMPORTED_SITES) {
        throw new Refusal('TOO_LARGE', `Import at most ${MAX_IMPORTED_SITES} sites at a time.`);
      }
      const rows = checked(listSchema, { sites }).sites;
      return writeProject(services, projectId, (write) => saveSites(write, authorId, rows));
    },
  }),
);
