import { sql } from 'kysely';
import type { Db } from '../database/database';
import { CannotStart } from '../errors';

const MIN_POSTGRESQL_VERSION = 15;
/** Any other encoding rejects a push that contains, for example, an emoji. */
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

function describeConnectionError({ code, message }: NodeJS.ErrnoException): string {
  if (code === 'ERR_INVALID_URL') return 'it is not a URL. Percent-encode #, / and ? in a password';
  // A host with several addresses fails with an AggregateError, whose message is empty.
  return message || String(code);
}

/** Throws `CannotStart` unless `db` is reachable and has a supported version and encoding. */
export async function checkDatabase(db: Db): Promise<void> {
  const createError = (cause: string) => new CannotStart(`Check DATABASE_URL: ${cause}.`);
  const { version, encoding } = await db
    .selectNoFrom([
      sql<number>`current_setting('server_version_num')::int / 10000`.as('version'),
      sql<string>`current_setting('server_encoding')`.as('encoding'),
    ])
    .executeTakeFirstOrThrow()
    .catch((error) => {
      throw createError(describeConnectionError(error));
    });
  if (version < MIN_POSTGRESQL_VERSION) {
    throw createError(`PostgreSQL ${MIN_POSTGRESQL_VERSION} or newer is required, not ${version}`);
  }
  if (!SUPPORTED_ENCODINGS.includes(encoding)) {
    throw createError(
      `the database's encoding is ${encoding}. Create it with \`createdb -E UTF8 -T template0\``,
    );
  }
}
