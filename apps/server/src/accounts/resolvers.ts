import type { Role } from '@debris/core/permissions';
import type { Project } from '@debris/core/setup/rows';
import { builder, RoleType } from '../graphql/builder';
import { toProject } from '../setup/read-setup';
import { ProjectType } from '../setup/resolvers';
import { requireCaller } from './access';
import { changePassword } from './change-password';
import { endSessions, type Account, type SignedIn } from './sessions';
import { renewDevice, signIn } from './sign-in';

const MembershipType = builder
  .objectRef<{ memberId: string; role: Role; project: Project }>('Membership')
  .implement({
    fields: (t) => ({
      memberId: t.expose('memberId', { type: 'UUID' }),
      role: t.expose('role', { type: RoleType }),
      project: t.expose('project', { type: ProjectType }),
    }),
  });

const MeType = builder.objectRef<Account>('Me').implement({
  fields: (t) => ({
    userId: t.expose('userId', { type: 'UUID' }),
    email: t.exposeString('email'),
    isServerAdmin: t.exposeBoolean('isServerAdmin'),
    memberships: t.field({
      type: [MembershipType],
      async resolve({ userId }, _args, { services }) {
        const rows = await services.db
          .selectFrom('members')
          .innerJoin('projects', 'projects.id', 'members.projectId')
          .selectAll('projects')
          .select(['members.id as memberId', 'role'])
          .where('userSub', '=', userId)
          .where('active', '=', true)
          .orderBy('createdAt', 'desc')
          .execute();
        return rows.map(({ memberId, role, ...row }) => ({
          memberId,
          role,
          project: toProject(row),
        }));
      },
    }),
  }),
});

export const SignedInType = builder.objectRef<SignedIn>('SignedIn').implement({
  fields: (t) => ({
    token: t.exposeString('token'),
    deviceId: t.exposeString('deviceId'),
    deviceSecret: t.exposeString('deviceSecret'),
    serverTime: t.field({ type: 'Instant', resolve: (_signedIn, _args, c) => c.services.now() }),
    me: t.expose('account', { type: MeType }),
  }),
});

export const DeviceInput = builder.inputType('DeviceInput', {
  description: 'Without the id and secret of an earlier sign-in, a new device is issued.',
  fields: (t) => ({
    id: t.string({ required: false }),
    secret: t.string({ required: false }),
    name: t.string(),
  }),
});

builder.queryField('me', (t) =>
  t.field({ type: MeType, resolve: (_root, _args, { caller }) => requireCaller(caller) }),
);

builder.mutationFields((t) => ({
  signIn: t.field({
    type: SignedInType,
    args: { email: t.arg.string(), password: t.arg.string(), device: t.arg({ type: DeviceInput }) },
    resolve: (_root, attempt, { services, address }) => signIn(services, { ...attempt, address }),
  }),
  renewDevice: t.field({
    description: 'Gives a phone that turned out to be a copy of another an identity of its own.',
    type: SignedInType,
    resolve: (_root, _args, { services, caller }) => renewDevice(services, requireCaller(caller)),
  }),
  changePassword: t.boolean({
    description: 'Ends the account’s other sign-ins.',
    args: { currentPassword: t.arg.string(), newPassword: t.arg.string() },
    async resolve(_root, passwords, { services, caller }) {
      await changePassword(services, requireCaller(caller), passwords);
      return true;
    },
  }),
  signOut: t.boolean({
    async resolve(_root, _args, { services, caller }) {
      await endSessions(services.db, { id: requireCaller(caller).sessionId });
      return true;
    },
  }),
}));
