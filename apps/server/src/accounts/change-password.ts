import { password } from '@debris/core/input/fields';
import type { Db } from '../database/database';
import { checked, Refusal } from '../errors';
import type { ServerParts } from '../services';
import type { Caller } from './caller';
import { endSessions, holdSession, type Account } from './sessions';
import { unlock } from './sign-in';
import { ALLOWANCES, forgiveAccount, throttled } from './throttle';

/** Also ends every other way into the account: its sign-ins and its reset codes. */
export async function setPassword(
  trx: Db,
  { userId, email }: Account,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx
    .deleteFrom('codes')
    .using('members')
    .whereRef('members.projectId', '=', 'codes.projectId')
    .whereRef('members.id', '=', 'codes.memberId')
    .where('userSub', '=', userId)
    .execute();
  await endSessions(trx, { userId }, keptSessionId);
  await forgiveAccount(trx, email);
}

export async function changePassword(
  parts: ServerParts,
  caller: Caller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const { email, deviceId, sessionId } = caller;
  checked(password, newPassword);
  const allowances = ALLOWANCES.onKnownDevice(email, deviceId);
  if (!(await throttled(parts, allowances, () => unlock(parts, email, currentPassword)))) {
    throw new Refusal('SIGN_IN_FAILED', 'That is not your current password.');
  }
  const passwordHash = await parts.passwords.hash(newPassword);
  await parts.db.transaction().execute(async (trx) => {
    await holdSession(trx, caller);
    await setPassword(trx, caller, passwordHash, sessionId);
  });
}
