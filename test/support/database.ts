import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** The address of another database on the PostgreSQL that `DATABASE_URL` names. */
function addressOf(database: string): string {
  const local = `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432`;
  return Object.assign(new URL(process.env.DATABASE_URL ?? local), { pathname: database }).href;
}

/** Runs a statement outside any scratch database, such as one that copies or cuts one off. */
export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(addressOf('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** An empty database, or a copy of one that nobody is connected to. */
export async function createScratchDatabase(copyOf?: ScratchDatabase): Promise<ScratchDatabase> {
  const name = `debris_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `create database ${name} encoding 'UTF8' template ${copyOf?.name ?? 'template0'}`,
  );
  return {
    name,
    url: addressOf(name),
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}
