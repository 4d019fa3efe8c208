import { email, password } from '@debris/core/input/fields';
import { z } from 'zod';
import { checked, Refusal } from '../errors';
import type { ServerParts } from '../services';

const accountSchema = z.object({ email, password, isServerAdmin: z.boolean() });

export async function createUser(
  { db, passwords }: Pick<ServerParts, 'db' | 'passwords'>,
  account: z.input<typeof accountSchema>,
) {
  const { password, ...user } = checked(accountSchema, account);
  return db
    .insertInto('users')
    .values({ ...user, passwordHash: await passwords.hash(password) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow(
      () => new Refusal('CONFLICT', `${user.email} already has an account.`),
    );
}
