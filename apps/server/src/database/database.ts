import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import type { Socket } from 'node:net';
import pg from 'pg';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/** How long a statement may go without a response before its connection is closed. 0 is no limit. */
export interface QueryTimeouts {
  /** For prepared statements and transaction control, which other requests queue behind. */
  shortMs: number;
  longMs: number;
}

const TRANSACTION_CONTROL = ['begin', 'commit', 'rollback'];

/** Its clients prepare each statement that opens with `-- prepare: name`, so that it is planned once. */
function createClientClass({ shortMs, longMs }: QueryTimeouts) {
  return class PreparingClient extends pg.Client {
    constructor(config?: pg.ClientConfig) {
      super(config);
      // A dropped connection fails its query. Without a listener, it would also end the process.
      this.on('error', () => undefined);
      // The driver's `query_timeout` would return the stalled connection to the pool.
      this.once('connect', () => {
        const socket = this.connection.stream;
        socket.once('timeout', () => socket.destroy());
      });
    }

    override query = (async (text: string, values?: unknown[]) => {
      const name = /^-- prepare: (.+)\n/.exec(text)?.[1];
      const socket = this.connection.stream as Socket;
      socket.setTimeout(name || TRANSACTION_CONTROL.includes(text) ? shortMs : longMs);
      try {
        return await super.query({ text, values, name });
      } finally {
        socket.setTimeout(0);
      }
    }) as pg.Client['query'];
  };
}

export function openDatabase(
  url: string,
  connections = 10,
  timeouts: QueryTimeouts = { shortMs: 0, longMs: 0 },
): Db {
  const pool = new pg.Pool({
    Client: createClientClass(timeouts),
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
