import { email as emailSchema, password as passwordSchema } from '@debris/core/input/fields';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import type { ServerParts } from '../services';
import type { Caller } from './caller';
import { deviceFor, issueDevice, provenDevice, type DeviceClaim } from './devices';
import { holdSession, startSession, type SignedIn } from './sessions';
import { ALLOWANCES, throttled } from './throttle';
import { accounts } from './users';

const failed = () => new Refusal('SIGN_IN_FAILED', 'Sign-in failed, try again');

/** The account, if this is its password. */
export async function unlock({ db, passwords }: ServerParts, email: string, password: string) {
  if (!passwordSchema.safeParse(password).success) return undefined;
  const user = await accounts(db)
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown address costs the same work as a wrong password, so timing tells nothing.
  if (!user) await passwords.hash(password);
  return user && (await passwords.verify(user.passwordHash, password)) ? user : undefined;
}

async function hasSignedInOn(db: Db, email: string, deviceId: string): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select('sessions.id')
    .where((where) => where.and({ email, deviceId }))
    .limit(1)
    .executeTakeFirst();
  return session !== undefined;
}

export async function signIn(
  parts: ServerParts,
  attempt: { email: string; password: string; device: DeviceClaim; address: string },
): Promise<SignedIn> {
  const email = emailSchema.safeParse(attempt.email).data ?? '';
  const device = await provenDevice(parts.db, attempt.device);
  const allowances =
    device && (await hasSignedInOn(parts.db, email, device.deviceId))
      ? ALLOWANCES.onKnownDevice(email, device.deviceId)
      : ALLOWANCES.onNewDevice(email, attempt.address);
  const user = await throttled(parts, allowances, () => unlock(parts, email, attempt.password));
  if (!user) throw failed();

  return parts.db.transaction().execute(async (db) => {
    // The password may have been reset while the old one was being checked.
    const account = await accounts(db)
      .where((where) => where.and({ id: user.userId, passwordHash: user.passwordHash }))
      .forShare()
      .executeTakeFirstOrThrow(failed);
    return startSession({ ...parts, db }, account, device ?? (await deviceFor(db, attempt.device)));
  });
}

export function renewDevice(parts: ServerParts, caller: Caller): Promise<SignedIn> {
  return parts.db.transaction().execute(async (db) => {
    await holdSession(db, caller);
    const { name } = await db
      .selectFrom('devices')
      .select('name')
      .where('id', '=', caller.deviceId)
      .executeTakeFirstOrThrow();
    return startSession({ ...parts, db }, caller, await issueDevice(db, name));
  });
}
