import { Repeater } from '@repeaterjs/repeater';
import { requireCaller, requireMember } from '../accounts/access';
import { Refusal } from '../errors';
import { builder } from '../graphql/builder';

interface Change {
  projectId: string;
  ticketIds: string[];
}

const ChangeType = builder.objectRef<Change>('TicketChange').implement({
  fields: (t) => ({
    projectId: t.expose('projectId', { type: 'UUID' }),
    ticketIds: t.expose('ticketIds', {
      type: ['UUID'],
      description: 'Up to 100 of the tickets that changed. Empty if only trucks or set-up did.',
    }),
  }),
});

builder.subscriptionField('onTicketChanged', (t) =>
  t.field({
    description: 'A prompt to read from your cursor. It ends when your access does.',
    type: ChangeType,
    args: { projectId: t.arg({ type: 'UUID' }) },
    async subscribe(_root, { projectId }, { services, caller }) {
      const { authorization, userId } = requireCaller(caller);
      const checkAccess = async () =>
        requireMember(await services.authenticate(authorization), projectId, 'readProject');
      await checkAccess();

      return new Repeater<Change>(async (push, stop) => {
        // While the database is away nothing is sent, and nothing is ended.
        const endIfRefused = (error: unknown) => error instanceof Refusal && stop();
        const recheck = () => void checkAccess().catch(endIfRefused);
        const unfollow = services.changeFeed.follow(projectId, (ticketIds) => {
          checkAccess()
            .then(() => push({ projectId, ticketIds }))
            .catch(endIfRefused);
        });
        services.notifications.events.on(`user:${userId}`, recheck);
        await stop;
        services.notifications.events.off(`user:${userId}`, recheck);
        unfollow();
      });
    },
    resolve: (change: Change) => change,
  }),
);
