import { DOWNLOAD_STATES, reportSchema, type DownloadProgress } from '@debris/core/reports/report';
import { UNFINISHED_KINDS } from '@debris/core/reports/unfinished';
import { requireCaller, requireMember } from '../accounts/access';
import type { Caller } from '../accounts/caller';
import { checked } from '../errors';
import { builder } from '../graphql/builder';
import { checkDuplicates } from '../office/duplicates';
import { checkCalls } from '../office/high-calls';
import { checkPhotos } from './close-out/photo-check';
import { readUnfinished, type UnfinishedItem } from './close-out/unfinished';
import { issueGrant, readProgress, saveProgress } from './downloads/grants';
import { resolveReportFile } from './report-file';
import { readSnapshot } from './snapshot';

function requireGrantOwner(caller: Caller | null, projectId: string) {
  requireMember(caller, projectId, 'readOffice');
  return { projectId, sessionId: requireCaller(caller).sessionId };
}

const PreparedDownload = builder
  .objectRef<{ id: string; name: string; path: string }>('PreparedDownload')
  .implement({
    fields: (t) => ({
      id: t.expose('id', { type: 'UUID' }),
      name: t.exposeString('name'),
      path: t.exposeString('path', {
        description: 'A secret single-use GET path. It expires in two minutes and needs no header.',
      }),
    }),
  });

const DownloadState = builder.enumType('DownloadState', { values: DOWNLOAD_STATES });
const ProgressType = builder.objectRef<DownloadProgress>('DownloadProgress').implement({
  fields: (t) => ({
    state: t.expose('state', { type: DownloadState }),
    done: t.exposeInt('done'),
    total: t.exposeInt('total', { description: 'Zero until the work is counted, and for a PDF.' }),
    message: t.exposeString('message', {
      nullable: true,
      description: 'The error message if `state` is `failed`.',
    }),
  }),
});

const UnfinishedKind = builder.enumType('UnfinishedKind', { values: UNFINISHED_KINDS });
const UnfinishedType = builder.objectRef<UnfinishedItem>('Unfinished').implement({
  fields: (t) => ({
    kind: t.expose('kind', { type: UnfinishedKind }),
    count: t.exposeInt('count'),
    examples: t.exposeStringList('examples'),
  }),
});

builder.queryFields((t) => ({
  download: t.field({
    type: ProgressType,
    args: { projectId: t.arg({ type: 'UUID' }), id: t.arg({ type: 'UUID' }) },
    resolve: (_root, { projectId, id }, { services, caller }) =>
      readProgress(services, { ...requireGrantOwner(caller, projectId), id }),
  }),
  unfinished: t.field({
    type: [UnfinishedType],
    nullable: true,
    description: 'Null while the photo check is incomplete. Repeat the query to continue it.',
    args: { projectId: t.arg({ type: 'UUID' }) },
    async resolve(_root, { projectId }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      await checkCalls(services, projectId);
      await checkDuplicates(services, projectId);
      if (!(await checkPhotos(services, projectId))) return null;
      return readSnapshot({ db: services.db, projectId, now: services.now() }, readUnfinished);
    },
  }),
}));

builder.mutationFields((t) => ({
  prepareDownload: t.field({
    type: PreparedDownload,
    args: { projectId: t.arg({ type: 'UUID' }), report: t.arg({ type: 'JSON' }) },
    async resolve(_root, { projectId, ...args }, { services, caller }) {
      const owner = requireGrantOwner(caller, projectId);
      const report = checked(reportSchema, args.report);
      const { name } = await resolveReportFile(services, projectId, report);
      const { id, secret } = await issueGrant(services, owner, report);
      return { id, name, path: `/projects/${projectId}/downloads/${secret}` };
    },
  }),
  cancelDownload: t.boolean({
    description: 'False if it had already ended.',
    args: { projectId: t.arg({ type: 'UUID' }), id: t.arg({ type: 'UUID' }) },
    resolve: (_root, { projectId, id }, { services, caller }) =>
      saveProgress(
        services,
        { ...requireGrantOwner(caller, projectId), id },
        { state: 'cancelled' },
      ),
  }),
}));
