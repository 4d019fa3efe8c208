import { password as passwordSchema } from '@debris/core/input/fields';
import { accessCode } from '@debris/core/people/access-code';
import { setPassword } from '../accounts/change-password';
import { deviceFor, type DeviceClaim } from '../accounts/devices';
import { startSession, type Account, type SignedIn } from '../accounts/sessions';
import { signIn } from '../accounts/sign-in';
import { ALLOWANCES, throttled } from '../accounts/throttle';
import { accounts, insertUser } from '../accounts/users';
import type { Db } from '../database/database';
import { checked, Refusal } from '../errors';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import type { ServerParts } from '../services';
import { logChange } from '../setup/change-log';
import { hashOfCode, liveCodes, type LiveCode } from './codes';
import { join } from './join';
import { resettableAccount } from './resettable';

export interface Offer extends LiveCode {
  hasAccount: boolean;
}

const notValid = () =>
  new Refusal(
    'NOT_FOUND',
    'This code is mistyped, used or expired. If you already chose a password, sign in. If not, ask your admin for a new code.',
  );

const find = (db: Db, at: number, hash: string) =>
  liveCodes(db, at).where('hash', '=', hash).executeTakeFirst();

/** What a typed code is for. Looking does not use it up. */
export async function readCode(parts: ServerParts, typed: string, address: string): Promise<Offer> {
  const { db, now } = parts;
  const hash = hashOfCode(checked(accessCode, typed));
  const code = await throttled(parts, ALLOWANCES.codes(address), () => find(db, now(), hash));
  if (!code) throw notValid();
  const account = await accounts(db).where('email', '=', code.email).executeTakeFirst();
  return { ...code, hasAccount: account !== undefined };
}

/** Under the project's lock, so that only one of two who redeem a code together succeeds. */
async function requireLive({ trx, at }: ProjectWrite, { hash }: Offer): Promise<void> {
  if (!(await find(trx, at, hash))) throw notValid();
}

export async function joinAs(parts: ServerParts, offer: Offer, account: Account): Promise<void> {
  if (offer.purpose !== 'invitation') {
    throw new Refusal('BAD_INPUT', 'This code resets a password. It is not an invitation.');
  }
  if (offer.email !== account.email) {
    throw new Refusal('FORBIDDEN', `This invitation is for ${offer.email}.`);
  }
  await writeProject(parts, offer.projectId, async (write) => {
    await requireLive(write, offer);
    await join(write, offer.memberId, account.userId);
  });
}

async function openAccount(write: ProjectWrite, offer: Offer, passwordHash: string) {
  await requireLive(write, offer);
  const user = { email: offer.email, isServerAdmin: false };
  const { id } = await insertUser(write.trx, { ...user, passwordHash, invitedBy: offer.projectId });
  await join(write, offer.memberId, id);
  return { ...user, userId: id };
}

async function resetAccount(write: ProjectWrite, offer: Offer, passwordHash: string) {
  const account = await resettableAccount(write, offer.email);
  await requireLive(write, offer);
  await setPassword(write.trx, account, passwordHash);
  const after = { summary: `${offer.displayName} chose a new password with a reset code` };
  await logChange(write, {
    authorId: offer.memberId,
    entity: 'code',
    rowId: offer.memberId,
    after,
  });
  return account;
}

export async function redeem(
  parts: ServerParts,
  attempt: { code: string; password: string; device: DeviceClaim; address: string },
): Promise<SignedIn> {
  const offer = await readCode(parts, attempt.code, attempt.address);
  // An invitation never opens an account that exists: its owner must sign in.
  if (offer.purpose === 'invitation' && offer.hasAccount) {
    const signedIn = await signIn(parts, { ...attempt, email: offer.email });
    await joinAs(parts, offer, signedIn.account);
    return signedIn;
  }
  const passwordHash = await parts.passwords.hash(checked(passwordSchema, attempt.password));
  const enter = offer.purpose === 'invitation' ? openAccount : resetAccount;
  return writeProject(parts, offer.projectId, async (write) => {
    const account = await enter(write, offer, passwordHash);
    const device = await deviceFor(write.trx, attempt.device);
    return startSession({ ...parts, db: write.trx }, account, device);
  });
}
