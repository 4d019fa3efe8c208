import { can } from '@debris/core/permissions';
import { PUSH_OUTCOMES } from '@debris/core/sync/wire';
import pLimit from 'p-limit';
import { requireCaller, requireEverMember, requireMember } from '../accounts/access';
import { renewedToken } from '../accounts/sessions';
import { builder } from '../graphql/builder';
import type { ItemResult, PushResult } from '../ledger/submission';
import { checkIn } from './check-in';
import { pageSize } from './cursor';
import { readPullPage, type Page } from './pull';

/** Thousands of simultaneous pulls must leave pool connections free for sign-in checks and pushes. */
const limitPullConcurrency = pLimit(4);

const Outcome = builder.enumType('PushOutcome', { values: PUSH_OUTCOMES });

const ItemResultType = builder.objectRef<ItemResult>('ItemResult').implement({
  fields: (t) => ({
    outcome: t.expose('outcome', { type: Outcome }),
    message: t.exposeString('message', { nullable: true }),
  }),
});

const PushResultType = builder.objectRef<PushResult>('PushResult').implement({
  fields: (t) => ({
    results: t.expose('results', { type: [ItemResultType], description: 'In the items’ order.' }),
    epoch: t.exposeString('epoch', { description: 'Changes when the server is restored.' }),
    deviceIsCloned: t.exposeBoolean('deviceIsCloned'),
    serverTime: t.field({ type: 'Instant', resolve: (_result, _args, c) => c.services.now() }),
  }),
});

const PullResultType = builder.objectRef<Page & { epoch: string }>('PullResult').implement({
  fields: (t) => ({
    changes: t.field({
      type: 'Changes',
      resolve: (page, _args, { embedJson }) => embedJson(page.changesJson),
    }),
    cursor: t.exposeString('cursor'),
    hasMore: t.exposeBoolean('hasMore'),
    reset: t.exposeBoolean('reset', {
      description: 'The cursor was no longer good, so this page starts from nothing.',
    }),
    epoch: t.exposeString('epoch'),
    serverTime: t.field({ type: 'Instant', resolve: (_page, _args, c) => c.services.now() }),
    token: t.string({
      description: 'A renewed token, about once a day.',
      nullable: true,
      resolve: (_page, _args, { services, caller }) =>
        renewedToken(services, requireCaller(caller)),
    }),
  }),
});

builder.mutationField('push', (t) =>
  t.field({
    description: 'Takes a phone’s queue of facts and edits. Repeating an item is a success.',
    type: PushResultType,
    args: { projectId: t.arg({ type: 'UUID' }), items: t.arg({ type: ['JSON'] }) },
    resolve(_root, { projectId, items }, { services, caller }) {
      const memberId = requireEverMember(caller, projectId).id;
      const { deviceId } = requireCaller(caller);
      return services.ledger.submit(projectId, { memberId, deviceId }, items);
    },
  }),
);

builder.queryField('pull', (t) =>
  t.field({
    description:
      'What changed after a cursor. Without one: set-up, trucks, open and recent tickets.',
    type: PullResultType,
    args: {
      projectId: t.arg({ type: 'UUID' }),
      updatedAfter: t.arg.string({ required: false }),
      limit: t.arg.int({ defaultValue: 400, description: 'Trucks or tickets in one page.' }),
      unsent: t.arg.int({ required: false, description: 'How many items wait on the phone.' }),
    },
    async resolve(_root, args, { services: { db, ledger, now }, caller, waitForAcceptBacklog }) {
      const { projectId, updatedAfter, unsent } = args;
      const member = requireMember(caller, projectId, 'readProject');
      // Pushes take priority, because a phone holds the only copy of its unsent facts.
      await ledger.waitForSubmissions(projectId);
      return limitPullConcurrency(async () => {
        await waitForAcceptBacklog();
        const counter = await checkIn(db, {
          projectId,
          deviceId: requireCaller(caller).deviceId,
          memberId: member.id,
          syncedAt: new Date(now()),
          unsent: Math.max(0, unsent ?? 0),
        });
        const withEmails = can(member.role, 'readOffice');
        const page = await readPullPage(db, {
          projectId,
          counter,
          withEmails,
          updatedAfter: updatedAfter ?? null,
          limit: pageSize(args.limit),
        });
        return { ...page, epoch: counter.epoch };
      });
    },
  }),
);
