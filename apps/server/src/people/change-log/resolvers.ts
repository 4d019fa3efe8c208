import { z } from 'zod';
import { requireMember } from '../../accounts/access';
import { checked } from '../../errors';
import { builder } from '../../graphql/builder';
import type { ChangedValue } from './describe-change';
import { readLog, type LogEntry, type LogPage } from './read-log';

const cursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Not a cursor of the change log')
  .transform(Number);

const ValueType = builder.objectRef<ChangedValue>('ChangedValue').implement({
  fields: (t) => ({
    label: t.exposeString('label'),
    before: t.exposeString('before', { nullable: true }),
    after: t.exposeString('after'),
  }),
});

const EntryType = builder.objectRef<LogEntry>('ChangeLogEntry').implement({
  fields: (t) => ({
    id: t.expose('id', { type: 'UUID' }),
    at: t.expose('at', { type: 'Instant' }),
    author: t.exposeString('author'),
    summary: t.exposeString('summary'),
    values: t.expose('values', { type: [ValueType] }),
    notApplied: t.exposeString('notApplied', {
      nullable: true,
      description: 'Why it was refused.',
    }),
  }),
});

const PageType = builder.objectRef<LogPage>('ChangeLogPage').implement({
  fields: (t) => ({
    entries: t.expose('entries', { type: [EntryType] }),
    older: t.exposeString('older', { nullable: true, description: 'The next page’s cursor.' }),
  }),
});

builder.queryField('changeLog', (t) =>
  t.field({
    description: 'What admins did, newest first, 50 entries a page.',
    type: PageType,
    args: { projectId: t.arg({ type: 'UUID' }), cursor: t.arg.string({ required: false }) },
    resolve(_root, { projectId, cursor }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      return readLog(services.db, projectId, cursor ? checked(cursorSchema, cursor) : null);
    },
  }),
);
