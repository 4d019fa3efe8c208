import type { Db } from '../database/database';
import { lockProject, type ProjectWrite } from '../ledger/project-write';
import { saveRow } from '../setup/save-row';
import { endCodes } from './codes';

/** Gives an invited member's place to an account. */
export async function join(write: ProjectWrite, memberId: string, userSub: string): Promise<void> {
  await endCodes(write, memberId);
  await saveRow(write, {
    authorId: memberId,
    entity: 'member',
    rowId: memberId,
    values: { userSub },
  });
}

/** An account that a server admin makes needs no code, even for invitations that came before it. */
export async function joinWhereInvited(
  trx: Db,
  now: () => number,
  user: { id: string; email: string },
): Promise<void> {
  const invited = await trx
    .selectFrom('members')
    .select(['projectId', 'id'])
    .where('email', '=', user.email)
    .where('userSub', 'is', null)
    .orderBy('projectId')
    .execute();
  for (const { projectId, id } of invited) {
    await lockProject(trx, now, projectId, (write) => join(write, id, user.id));
  }
}
