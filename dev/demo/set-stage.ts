import { randomUUID } from 'node:crypto';
import { DEFAULT_VALIDITY_DAYS, type SetupValues } from '@debris/core/setup/rows';
import { ALL_WORK } from '@debris/core/tickets/work';
import { createAuthenticator } from '@debris/server/accounts/caller';
import { issueDevice } from '@debris/server/accounts/devices';
import { startSession } from '@debris/server/accounts/sessions';
import { createUser } from '@debris/server/accounts/users';
import { writeProject } from '@debris/server/ledger/project-write';
import type { ServerParts } from '@debris/server/services';
import { createProject } from '@debris/server/setup/create-project';
import { readSetup } from '@debris/server/setup/read-setup';
import { saveRow } from '@debris/server/setup/save-row';
import { COUNTY, SITES } from './county';
import type { Stage } from './journal';
import { DEMO_PASSWORD } from './passwords';
import { emailOf, JOBS, STAFF, type Job } from './staff';

export const DEMO_CODE = 'DEMO';

const PROJECT: SetupValues<'project'> = {
  name: 'Coquina County',
  eventName: 'Hurricane exercise',
  timeZone: 'America/New_York',
  applicant: 'Coquina County Public Works',
  disasterNo: 'DR-0000-FL',
  contractNo: 'PW-0417',
  certValidityDays: DEFAULT_VALIDITY_DAYS,
  status: 'active',
  work: [...ALL_WORK],
  minimumSizesIn: {},
};

async function hire(parts: ServerParts, job: Job) {
  const account = { email: emailOf(job), isServerAdmin: job === 'Admin' };
  const { id: userId } = await createUser(parts, { ...account, password: DEMO_PASSWORD });
  return startSession(parts, { ...account, userId }, await issueDevice(parts.db, 'Field phone'));
}

/** Creates the project with its boundary and sites, and its staff, each signed in on a phone. */
export async function setStage(parts: ServerParts): Promise<Omit<Stage, 'now'>> {
  const projectId = randomUUID();
  const admin = await hire(parts, 'Admin');
  const creator = await createAuthenticator(parts)(`Bearer ${admin.token}`);
  await createProject(parts, creator!, { id: projectId, shortCode: DEMO_CODE, values: PROJECT });
  const { members, debrisTypes } = await readSetup(parts.db, projectId);
  const authorId = [...members.keys()][0]!;

  const staff = { Admin: { memberId: authorId, deviceId: admin.deviceId } } as Stage['staff'];
  const siteIds = new Map(Object.values(SITES).map((site) => [site, randomUUID()]));
  await writeProject(parts, projectId, async (write) => {
    await saveRow(write, {
      authorId,
      entity: 'member',
      rowId: authorId,
      values: { displayName: 'Admin' },
    });
    await saveRow(write, {
      authorId,
      entity: 'boundary',
      rowId: projectId,
      values: { geometry: COUNTY },
    });
    for (const [values, rowId] of siteIds)
      await saveRow(write, { authorId, entity: 'site', rowId, values });
    for (const job of JOBS.filter((each) => each !== 'Admin')) {
      const { account, deviceId } = await hire(parts, job);
      const { email, userId: userSub } = account;
      const values = { email, userSub, displayName: job, role: STAFF[job], active: true };
      staff[job] = { memberId: randomUUID(), deviceId };
      await saveRow(write, { authorId, entity: 'member', rowId: staff[job].memberId, values });
    }
  });

  return {
    projectId,
    timeZone: PROJECT.timeZone,
    staff,
    siteId: (site) => siteIds.get(SITES[site])!,
    debrisTypeId: (code) => [...debrisTypes.values()].find((type) => type.code === code)!.id,
  };
}
