import { LIMITS } from '@debris/core/limits';
import { USUAL_DEBRIS_TYPES, type Project, type SetupValues } from '@debris/core/setup/rows';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../accounts/caller';
import { Refusal } from '../errors';
import { lockProject } from '../ledger/project-write';
import type { ServerParts } from '../services';
import { logChange } from './change-log';
import { readSetup } from './read-setup';
import { saveRow } from './save-row';

interface NewProject {
  id: string;
  shortCode: string;
  values: SetupValues<'project'>;
}

/** Its creator becomes its first admin. Sending the same id again gives the same project. */
export function createProject(
  { db, now }: ServerParts,
  creator: Caller,
  { id, shortCode, values }: NewProject,
): Promise<Project> {
  return db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('projects')
      .values({ ...values, id, shortCode, createdAt: new Date(now()), version: 1, seq: 1 })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      await trx.insertInto('projectCounters').values({ projectId: id, seq: 1 }).execute();
      await lockProject(trx, now, id, async (write) => {
        const authorId = randomUUID();
        const { email, userId: userSub } = creator;
        const displayName = email.slice(0, Math.min(email.indexOf('@'), LIMITS.name));
        const admin = { email, userSub, displayName, role: 'admin', active: true } as const;
        await logChange(write, { authorId, entity: 'project', rowId: id, after: values });
        await saveRow(write, { authorId, entity: 'member', rowId: authorId, values: admin });
        for (const type of USUAL_DEBRIS_TYPES) {
          const row = { rowId: randomUUID(), values: { ...type, active: true } };
          await saveRow(write, { authorId, entity: 'debrisType', ...row });
        }
      });
    } else if (!creator.memberships.some(({ projectId, active }) => projectId === id && active)) {
      throw new Refusal('CONFLICT', `Another project already has the short code ${shortCode}.`);
    }
    return (await readSetup(trx, id)).project;
  });
}
