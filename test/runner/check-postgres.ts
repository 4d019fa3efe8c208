import pg from 'pg';
import { Remedy } from '../../dev/host/remedy';
import { executeAdminQuery } from '../support/database';

const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/debris_dev';

function describeConnectionError(error: NodeJS.ErrnoException): string {
  if (error.code === 'ERR_INVALID_URL') return `DATABASE_URL is not a URL. Write it as ${EXAMPLE}`;
  // pg reports a missing password itself, with a message that starts with "SASL".
  return error instanceof pg.DatabaseError || error.message.startsWith('SASL')
    ? `PostgreSQL refused the connection (${error.message}). Set ${EXAMPLE}`
    : `No PostgreSQL answers (${error.message || error.code}). Start it, or set ${EXAMPLE}`;
}

/** Throws a `Remedy` unless the user in `DATABASE_URL` can connect and create databases. */
export async function checkPostgres(): Promise<void> {
  const [role] = await executeAdminQuery(
    'select rolname, rolcreatedb, rolsuper from pg_roles where rolname = current_user',
  ).catch((error) => {
    throw new Remedy(describeConnectionError(error));
  });
  if (!role.rolcreatedb && !role.rolsuper) {
    const statement = `alter role ${pg.escapeIdentifier(role.rolname)} createdb`;
    throw new Remedy(`The tests create databases. As a PostgreSQL superuser, run: ${statement}`);
  }
}
