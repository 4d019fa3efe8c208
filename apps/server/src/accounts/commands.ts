import { email as emailSchema } from '@debris/core/input/fields';
import { withDatabase, type Commands } from '../commands';
import type { Db } from '../database/database';
import { checked, Refusal } from '../errors';
import { joinWhereInvited } from '../people/join';
import { askPassword } from './ask-password';
import { setPassword } from './change-password';
import { passwords } from './passwords';
import { accounts, createUser } from './users';

async function create(db: Db, email: string, isServerAdmin: boolean): Promise<string> {
  const password = await askPassword();
  await db.transaction().execute(async (trx) => {
    const user = await createUser({ db: trx, passwords }, { email, password, isServerAdmin });
    await joinWhereInvited(trx, Date.now, user);
  });
  return isServerAdmin
    ? `${email} can now sign in and create projects.`
    : `${email} can now sign in, and joins a project as soon as its admin adds this address.`;
}

async function reset(db: Db, email: string): Promise<string> {
  const account = await accounts(db)
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', `${email} has no account.`));
  const passwordHash = await passwords.hash(await askPassword());
  await db.transaction().execute((trx) => setPassword(trx, account, passwordHash));
  return `${email} has a new password, and is signed out everywhere.`;
}

export const accountCommands: Commands = ({ admin }) => {
  const addCommand = (name: string, summary: string, run: (email: string) => Promise<string>) =>
    admin
      .command(name)
      .summary(summary)
      .description(`${summary}. The password is asked for, or read from standard input.`)
      .argument('<email>', 'the account’s e-mail address', (typed) => checked(emailSchema, typed))
      .action(async (email: string) => console.log(await run(email)));

  addCommand('create-admin', 'make an account that can create projects', (email) =>
    withDatabase((db) => create(db, email, true), { allowEmpty: true }),
  );
  addCommand('create-user', 'make an account that joins projects without a code', (email) =>
    withDatabase((db) => create(db, email, false), { allowEmpty: true }),
  );
  addCommand('reset-password', 'set an account’s password and end its sign-ins', (email) =>
    withDatabase((db) => reset(db, email)),
  );
};
