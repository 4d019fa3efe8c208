import { email as emailSchema, text } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { DEVICE_ID } from '@debris/core/tickets/ticket-id';
import type { Db } from '../database/database';
import { checked, Refusal } from '../errors';
import type { ServerParts } from '../services';
import { isGenuine, issueDevice, type Device } from './devices';
import { startSession, type SignedIn } from './sessions';

export interface DeviceClaim {
  id?: string | null;
  secret?: string | null;
  name: string;
}

/** The device that the phone claims to be, or a new one if it cannot prove that. */
export async function deviceFor(db: Db, claim: DeviceClaim): Promise<Device> {
  const device = { deviceId: claim.id ?? '', deviceSecret: claim.secret ?? '' };
  if (DEVICE_ID.test(device.deviceId) && (await isGenuine(db, device))) return device;
  return issueDevice(db, checked(text(LIMITS.name), claim.name.slice(0, LIMITS.name)));
}

export async function signIn(
  parts: ServerParts,
  attempt: { email: string; password: string; device: DeviceClaim },
): Promise<SignedIn> {
  const { db, passwords } = parts;
  const user = await db
    .selectFrom('users')
    .select(['id as userId', 'email', 'isServerAdmin', 'passwordHash'])
    .where('email', '=', emailSchema.safeParse(attempt.email).data ?? '')
    .executeTakeFirst();
  // An unknown address costs the same work as a wrong password, so timing tells nothing.
  if (!user) await passwords.hash(attempt.password);
  if (!user || !(await passwords.verify(user.passwordHash, attempt.password))) {
    throw new Refusal('SIGN_IN_FAILED', 'Sign-in failed, try again');
  }
  const { passwordHash, ...account } = user;
  return startSession(parts, account, await deviceFor(db, attempt.device));
}
