import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DEFAULT_DATABASE_URL } from '../../dev/host/database';

/** `DATABASE_URL` with its database name replaced. The one that it names need not exist. */
function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs `statement` in the `postgres` maintenance database and returns its rows. */
export async function executeAdminQuery(statement: string) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 30_000,
  });
  try {
    await client.connect();
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Identifies the scratch databases of one test run. `npm test` sets `TEST_RUN_ID`. */
const getNamePrefix = () => `debris_test_${process.env.TEST_RUN_ID ?? 'single'}_`;

async function dropDatabase(name: string): Promise<void> {
  await executeAdminQuery(`drop database if exists ${name} with (force)`);
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database, or a copy of `template`, which must have no connections. */
export async function createScratchDatabase(template?: ScratchDatabase): Promise<ScratchDatabase> {
  const name = getNamePrefix() + randomBytes(6).toString('hex');
  await executeAdminQuery(
    `create database ${name} encoding 'UTF8' template ${template?.name ?? 'template0'}`,
  );
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Drops the scratch databases of this test run that a failed setup or a killed worker left. */
export async function dropRemainingDatabases(): Promise<void> {
  const rows = await executeAdminQuery(
    `select datname from pg_database where starts_with(datname, '${getNamePrefix()}')`,
  );
  for (const { datname } of rows) await dropDatabase(datname);
}
