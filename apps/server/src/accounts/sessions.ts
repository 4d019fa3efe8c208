import { sql } from 'kysely';
import type { Db } from '../database/database';
import { buildNotification } from '../database/notifications';
import type { ServerParts } from '../services';
import { requireCaller } from './access';
import type { Caller } from './caller';
import type { Device } from './devices';
import { RENEW_AFTER } from './tokens';

type Parts = Pick<ServerParts, 'db' | 'tokens' | 'now'>;

export interface Account {
  userId: string;
  email: string;
  isServerAdmin: boolean;
}

export interface SignedIn extends Device {
  token: string;
  account: Account;
}

export async function startSession(
  { db, tokens, now }: Parts,
  account: Account,
  device: Device,
): Promise<SignedIn> {
  const { id: sessionId } = await db
    .insertInto('sessions')
    .values({ userId: account.userId, deviceId: device.deviceId })
    .returning('id')
    .executeTakeFirstOrThrow();
  const claims = { sub: account.userId, email: account.email, sessionId, issuedAt: now() };
  return { ...device, token: await tokens.sign(claims), account };
}

/** A fresh token for the same sign-in, once the caller's is a day old. */
export async function renewedToken({ tokens, now }: Parts, caller: Caller): Promise<string | null> {
  if (now() - caller.tokenIssuedAt < RENEW_AFTER) return null;
  const { userId: sub, email, sessionId } = caller;
  return tokens.sign({ sub, email, sessionId, issuedAt: now() });
}

/** Refuses a sign-in that has just ended, and makes a password reset wait for the transaction. */
export async function holdSession(trx: Db, caller: Caller): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', caller.userId)
    .forNoKeyUpdate()
    .execute();
  const { endedAt } = await trx
    .selectFrom('sessions')
    .select('endedAt')
    .where('id', '=', caller.sessionId)
    .executeTakeFirstOrThrow();
  requireCaller(endedAt ? null : caller);
}

/** Ends the matching sign-ins at once on every server, open subscriptions included. */
export async function endSessions(
  db: Db,
  matching: { id?: string; userId?: string; deviceId?: string },
  exceptId?: string,
): Promise<void> {
  const ended = await db
    .updateTable('sessions')
    .set({ endedAt: sql`now()` })
    .where((where) => where.and(matching))
    .where('id', 'is distinct from', exceptId ?? null)
    .where('endedAt', 'is', null)
    .returning('userId')
    .execute();
  for (const userId of new Set(ended.map((session) => session.userId))) {
    await sql`select ${buildNotification(`user:${userId}`)}`.execute(db);
  }
}
