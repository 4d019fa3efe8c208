import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/** Prepares each statement that opens with a `-- prepare: name` line, so that it is planned once. */
class PreparingClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super(config);
    // A dropped connection fails the query that uses it. Unheard, it would also end the process.
    this.on('error', () => undefined);
  }

  override query = ((text: string, values?: unknown[]) =>
    super.query({
      text,
      values,
      name: /^-- prepare: (.+)\n/.exec(text)?.[1],
    })) as pg.Client['query'];
}

export function openDatabase(url: string, connections = 10): Db {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    types,
  });
  // The pool replaces an idle connection that drops.
  pool.on('error', () => undefined);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool,
      async onCreateConnection(connection) {
        // A server that freezes mid-write must not keep a project's lock from the others.
        const settings = `set jit = off; set idle_in_transaction_session_timeout = '60s'`;
        await connection.executeQuery(CompiledQuery.raw(settings));
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
