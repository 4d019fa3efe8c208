import { sql } from 'kysely';
import type { TestServer } from '../support/server';

/** Returns every database row that belongs to `projectId` as text, for before-and-after checks. */
export async function dumpProject({ db }: TestServer, projectId: string): Promise<string[]> {
  const tables = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'project_id'`.execute(db);
  const selects = [
    ...tables.rows.map(
      ({ name }) => sql`select t::text from ${sql.table(name)} t where project_id = ${projectId}`,
    ),
    sql`select t::text from projects t where id = ${projectId}`,
    sql`select t::text from invoice_decisions t
      where invoice_id in (select id from invoices where project_id = ${projectId})`,
    sql`select t::text from invoice_rows t
      where invoice_id in (select id from invoices where project_id = ${projectId})`,
    sql`select t::text from sessions t
      where user_id in (select user_sub from members where project_id = ${projectId})`,
  ];
  const { rows } = await sql<{ t: string }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows.map((row) => row.t).sort();
}
