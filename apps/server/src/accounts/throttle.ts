import { MINUTE, SECOND } from '@debris/core/time';
import ipaddr from 'ipaddr.js';
import { sql, type RawBuilder } from 'kysely';
import { hash } from 'node:crypto';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import type { ServerParts } from '../services';

/** So many wrong guesses at once, and then one more in each interval. */
interface Allowance {
  key: string;
  guesses: number;
  interval: number;
}

/** Hashed, because people type passwords into the e-mail field. */
const accountKey = (email: string) => hash('sha256', email, 'base64url');

/** One IPv6 customer has a whole /64 to choose addresses from. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Roomy, because a whole crew signs in from one staging yard. */
const crowd = (guessing: string, address: string): Allowance => ({
  key: `${guessing} from ${networkOf(address)}`,
  guesses: 1000,
  interval: 10 * SECOND,
});

/** A group has three times what each source in it has, so that no one source can use it up. */
const account = (email: string, group: string, source: string): Allowance[] => [
  { key: `${accountKey(email)} ${group} ${source}`, guesses: 10, interval: 6 * MINUTE },
  { key: `${accountKey(email)} ${group}`, guesses: 30, interval: 2 * MINUTE },
];

export const ALLOWANCES = {
  /** Shares nothing with the others, so a stranger cannot lock anyone out of their own phone. */
  onKnownDevice: (email: string, deviceId: string) => account(email, 'known', deviceId),
  onNewDevice: (email: string, address: string) => [
    ...account(email, 'new', networkOf(address)),
    crowd('passwords', address),
  ],
  codes: (address: string) => [crowd('codes', address)],
};

/** Rows are locked in the order of their keys, so that two attempts cannot deadlock. */
async function count(db: Db, at: number, allowances: Allowance[], guesses: 1 | -1) {
  const values = allowances
    .toSorted((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ key, interval }) => sql`(${key}, ${at + guesses * interval})`);
  const { rows } = await sql<{ key: string; forgivenAt: number }>`
    insert into guesses values ${sql.join(values)}
    on conflict (key) do update
    set forgiven_at = greatest(guesses.forgiven_at, ${at}) + excluded.forgiven_at - ${at}
    returning key, forgiven_at`.execute(db);
  return new Map(rows.map(({ key, forgivenAt }) => [key, forgivenAt - at]));
}

async function forget(db: Db, which: RawBuilder<unknown>): Promise<void> {
  await sql`delete from guesses where key in (
    select key from guesses where ${which} for update skip locked)`.execute(db);
}

export const forgiveAccount = (db: Db, email: string): Promise<void> =>
  forget(db, sql`starts_with(key, ${accountKey(email)})`);

/**
 * Runs `guess`, which gives nothing if it was wrong. It is counted as wrong first and pardoned
 * after, so that guesses sent together cannot all pass the check.
 */
export async function throttled<T>(
  { db, now }: Pick<ServerParts, 'db' | 'now'>,
  allowances: Allowance[],
  guess: () => Promise<T | undefined>,
): Promise<T | undefined> {
  const at = now();
  await db.transaction().execute(async (trx) => {
    const owed = await count(trx, at, allowances, 1);
    const waits = allowances.map((a) => (owed.get(a.key) ?? 0) - a.guesses * a.interval);
    const minutes = Math.ceil(Math.max(...waits) / MINUTE);
    if (minutes <= 0) return;
    const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    throw new Refusal('TOO_MANY', `Too many wrong tries. Try again in ${wait}.`);
  });
  const found = await guess();
  await (found ? count(db, at, allowances, -1) : forget(db, sql`forgiven_at < ${at}`));
  return found;
}
