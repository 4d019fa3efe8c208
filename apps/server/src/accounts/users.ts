import { email, password } from '@debris/core/input/fields';
import { z } from 'zod';
import type { Db } from '../database/database';
import { checked, Refusal } from '../errors';
import type { ServerParts } from '../services';
import type { Account } from './sessions';

const accountSchema = z.object({ email, password, isServerAdmin: z.boolean() });

export const accounts = (db: Db) =>
  db.selectFrom('users').select(['id as userId', 'email', 'isServerAdmin']);

export function insertUser(
  db: Db,
  user: Omit<Account, 'userId'> & { passwordHash: string; invitedBy?: string },
) {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow(
      () => new Refusal('CONFLICT', `${user.email} already has an account.`),
    );
}

/** An account that a server admin vouches for. */
export async function createUser(
  { db, passwords }: Pick<ServerParts, 'db' | 'passwords'>,
  account: z.input<typeof accountSchema>,
) {
  const { password, ...user } = checked(accountSchema, account);
  return insertUser(db, { ...user, passwordHash: await passwords.hash(password) });
}
