import { userInfo } from 'node:os';
import pg from 'pg';
import { Remedy } from './remedy';

export const DEFAULT_DATABASE_URL = `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432/debris_dev`;

const NO_SUCH_DATABASE = '3D000';
const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/debris_dev';

async function run(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(address: string): Promise<void> {
  if (!/^postgres(ql)?:/.test(address) || !URL.canParse(address)) {
    throw new Remedy(`DATABASE_URL is not a PostgreSQL address. Write it as ${EXAMPLE}`);
  }
  const url = new URL(address);
  try {
    await run(url, 'select').catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
      return run(new URL(`/postgres${url.search}`, url), `create database ${name}`);
    });
  } catch (error) {
    const { message } = error as Error;
    throw new Remedy(
      error instanceof pg.DatabaseError || message.startsWith('SASL')
        ? `PostgreSQL refused (${message}). Name a user who may create databases: ${EXAMPLE}`
        : `No PostgreSQL answers at ${url.host}. Start it, or set DATABASE_URL to where it runs.`,
    );
  }
}
