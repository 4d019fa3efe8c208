import { requireMember } from '../accounts/access';
import { builder } from '../graphql/builder';
import { listDevices, signOutDevice, type ProjectDevice } from './project-devices';

const DeviceType = builder.objectRef<ProjectDevice>('Device').implement({
  fields: (t) => ({
    id: t.exposeString('id'),
    name: t.exposeString('name'),
    signedIn: t.stringList({
      description: 'The names of this project’s members who are signed in on it.',
      resolve: ({ signedIn }) => signedIn.map(({ name }) => name),
    }),
    lastSyncBy: t.exposeString('lastSyncBy', { nullable: true }),
    lastSyncAt: t.field({
      type: 'Instant',
      nullable: true,
      resolve: (device) => device.lastSyncAt?.getTime(),
    }),
    unsent: t.exposeInt('unsent', { nullable: true, description: 'As of its last sync.' }),
  }),
});

builder.queryField('devices', (t) =>
  t.field({
    type: [DeviceType],
    args: { projectId: t.arg({ type: 'UUID' }) },
    resolve(_root, { projectId }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      return listDevices(services.db, projectId);
    },
  }),
);

builder.mutationField('signOutDevice', (t) =>
  t.boolean({
    description: 'Ends the sign-ins of this project’s members on a device.',
    args: { projectId: t.arg({ type: 'UUID' }), deviceId: t.arg.string() },
    async resolve(_root, { projectId, deviceId }, { services, caller }) {
      await signOutDevice(services, requireMember(caller, projectId, 'manage'), deviceId);
      return true;
    },
  }),
);
