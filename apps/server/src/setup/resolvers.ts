import { SETUP_VALUES, shortCodeSchema, type Project } from '@debris/core/setup/rows';
import { requireServerAdmin } from '../accounts/access';
import { checked } from '../errors';
import { builder } from '../graphql/builder';
import { createProject } from './create-project';

const ProjectStatus = builder.enumType('ProjectStatus', {
  values: SETUP_VALUES.project.shape.status.options,
});

export const ProjectType = builder.objectRef<Project>('Project').implement({
  fields: (t) => ({
    id: t.expose('id', { type: 'UUID' }),
    name: t.exposeString('name'),
    eventName: t.exposeString('eventName'),
    shortCode: t.exposeString('shortCode'),
    timeZone: t.exposeString('timeZone'),
    certValidityDays: t.exposeInt('certValidityDays'),
    status: t.expose('status', { type: ProjectStatus }),
    createdAt: t.expose('createdAt', { type: 'Instant' }),
  }),
});

builder.mutationField('createProject', (t) =>
  t.field({
    description: 'For server admins. The project starts with the usual debris types.',
    type: ProjectType,
    args: {
      id: t.arg({ type: 'UUID' }),
      shortCode: t.arg.string(),
      values: t.arg({ type: 'JSON' }),
    },
    resolve: (_root, { id, shortCode, values }, { services, caller }) =>
      createProject(services, requireServerAdmin(caller), {
        id,
        shortCode: checked(shortCodeSchema, shortCode),
        values: checked(SETUP_VALUES.project, values),
      }),
  }),
);
