import type { Role } from '@debris/core/permissions';
import type { SetupEntity, SetupValues } from '@debris/core/setup/rows';
import { createUser } from '@debris/server/accounts/users';
import { writeProject } from '@debris/server/ledger/project-write';
import { readSetup } from '@debris/server/setup/read-setup';
import { saveRow } from '@debris/server/setup/save-row';
import { findIn } from '@debris/server/tickets/find';
import { randomBytes, randomUUID } from 'node:crypto';
import { apiAt, PULL, PUSH, SIGN_IN } from './api';
import { COUNTY, PROJECT_VALUES, SITE_VALUES } from './county';
import { factsBy } from './facts';
import type { TestServer } from './server';

export const PASSWORD = 'correct horse battery';

type Server = Pick<TestServer, 'db' | 'passwords' | 'now' | 'url'>;
type Phone = { deviceId: string; deviceSecret: string };

export async function signInAs(server: Pick<Server, 'url'>, email: string, phone?: Phone) {
  const device = { id: phone?.deviceId, secret: phone?.deviceSecret, name: 'Test phone' };
  const { signIn } = await apiAt(server.url).ask(SIGN_IN, { email, password: PASSWORD, device });
  const { me, ...session } = signIn as Phone & { token: string; me: { userId: string } };
  return { email, userId: me.userId, ...session, ...apiAt(server.url, session.token) };
}

/** A new account that belongs to no project, signed in. */
export async function createAccount(server: Server, isServerAdmin = false, phone?: Phone) {
  const email = `${randomBytes(6).toString('hex')}@example.org`;
  await createUser(server, { email, password: PASSWORD, isServerAdmin });
  return signInAs(server, email, phone);
}

/** A new project in the test county, with its sites and an admin. `add` brings in more people. */
export async function createProject(server: Server, values: Partial<SetupValues<'project'>> = {}) {
  const projectId = randomUUID();
  const shortCode = `T${randomBytes(3).toString('hex').slice(1).toUpperCase()}`;
  const founder = await createAccount(server, true);
  await founder.ask(
    `mutation ($projectId: UUID!, $shortCode: String!, $values: JSON!) {
      createProject(id: $projectId, shortCode: $shortCode, values: $values) { id }
    }`,
    { projectId, shortCode, values: { ...PROJECT_VALUES, ...values } },
  );
  const setup = await readSetup(server.db, projectId);
  const debrisTypeIds = Object.fromEntries(
    [...setup.debrisTypes.values()].map((t) => [t.code, t.id]),
  );
  const siteIds = { curb: randomUUID(), dump: randomUUID(), landfill: randomUUID() };

  function asMember(account: typeof founder, memberId: string) {
    const envelope = { type: 'edit', v: 1, projectId, authorId: memberId };
    return {
      ...account,
      memberId,
      /** Builds facts as this person's phone would. */
      facts: factsBy({
        projectId,
        authorId: memberId,
        deviceId: account.deviceId,
        siteIds,
        debrisTypeId: debrisTypeIds.VEG ?? '',
        now: server.now,
      }),
      edit: <E extends SetupEntity>(
        entity: E,
        rowId: string,
        values: SetupValues<E>,
        baseVersion = 0,
      ) => ({ ...envelope, id: randomUUID(), entity, rowId, baseVersion, values }),
      push: async (...items: unknown[]) => (await account.ask(PUSH, { projectId, items })).push,
      pull: async (updatedAfter?: string) =>
        (await account.ask(PULL, { projectId, updatedAfter })).pull,
    };
  }

  const admin = asMember(founder, [...setup.members.keys()][0] ?? '');
  await admin.push(
    admin.edit('boundary', projectId, { geometry: COUNTY }),
    admin.edit('site', siteIds.curb, SITE_VALUES.curb),
    admin.edit('site', siteIds.dump, SITE_VALUES.dump),
    admin.edit('site', siteIds.landfill, SITE_VALUES.landfill),
  );

  let added = 0;
  async function add(role: Role, phone?: Phone) {
    const displayName = `Monitor ${++added}`;
    const account = await createAccount(server, false, phone);
    const values = {
      email: account.email,
      userSub: account.userId,
      displayName,
      role,
      active: true,
    };
    const rowId = randomUUID();
    await writeProject(server, projectId, (write) =>
      saveRow(write, { authorId: admin.memberId, entity: 'member', rowId, values }),
    );
    return asMember(account, rowId);
  }

  return {
    projectId,
    shortCode,
    siteIds,
    debrisTypeIds,
    admin,
    add,
    /** The server's own rows. */
    ticket: (id: string) => findIn(server.db, 'tickets', projectId, id),
    truck: (id: string) => findIn(server.db, 'trucks', projectId, id),
    async tickets() {
      const all = server.db.selectFrom('tickets').select('data').where('projectId', '=', projectId);
      return (await all.orderBy('tripAt').orderBy('id').execute()).map(({ data }) => data);
    },
  };
}

/** A project with one person in each field role. */
export async function createCrew(server: Server, values?: Partial<SetupValues<'project'>>) {
  const project = await createProject(server, values);
  return {
    ...project,
    certifier: await project.add('certifier'),
    loader: await project.add('loadMonitor'),
    tower: await project.add('disposalMonitor'),
  };
}
export type Crew = Awaited<ReturnType<typeof createCrew>>;
