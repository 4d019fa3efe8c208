import { encodeTag } from '@debris/core/codes/tag-code';
import { ROLES, type Role } from '@debris/core/permissions';
import type { Db } from '@debris/server/database/database';
import type { Conditions, Demo, NamedTag, PhoneProfile } from '../page/profile';
import { createTag } from '../stand-ins/nfc/simulated-tag';
import { PLACES } from './county';
import { DEMO_PASSWORD } from './passwords';
import { emailOf, JOBS, STAFF } from './staff';

/** Where each role stands, and what it photographs. */
const POSTS: Record<Role, Partial<Conditions>> = {
  admin: { position: PLACES.curb },
  auditor: { position: PLACES.curb },
  certifier: { position: PLACES.tower, subject: 'emptyTruck' },
  loadMonitor: { position: PLACES.curb },
  disposalMonitor: { position: PLACES.tower },
};

const emailFor = (role: Role) => emailOf(JOBS.find((job) => STAFF[job] === role)!);

export function demoPhones(projectId: string): Map<string, PhoneProfile> {
  return new Map(
    ROLES.map((role) => [
      role,
      {
        serial: `${projectId}-${role}`,
        deviceName: 'Simulated phone',
        account: { email: emailFor(role), password: DEMO_PASSWORD, projectId },
        paired: true,
        conditions: POSTS[role],
      },
    ]),
  );
}

/** Each truck's tag, as it would read if every write had succeeded. */
async function readTags(db: Db, projectId: string): Promise<NamedTag[]> {
  const trucks = await db
    .selectFrom('trucks')
    .select('data')
    .where('projectId', '=', projectId)
    .orderBy('truckNumber')
    .execute();
  const open = await db
    .selectFrom('tickets')
    .select(['id', 'truckId'])
    .where((where) => where.and({ projectId, status: 'open' }))
    .execute();
  return trucks.flatMap(({ data: { id, tagUid, current } }) => {
    if (!tagUid) return [];
    const text = encodeTag(id, open.find(({ truckId }) => truckId === id)?.id ?? null);
    return { name: `Truck ${current.truckNumber}`, tag: createTag({ uid: tagUid, text }) };
  });
}

export async function describeDemo(db: Db, projectId: string): Promise<Demo> {
  return {
    projectId,
    officeEmails: [emailFor('admin'), emailFor('auditor')],
    password: DEMO_PASSWORD,
    tags: await readTags(db, projectId),
  };
}
