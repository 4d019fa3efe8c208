import type { Db } from '@debris/server/database/database';
import { sql } from 'kysely';

/**
 * Inserts `count` copies of a ticket row by SQL, `intervalMs` apart, for large exports.
 * The copies have no facts and are not added to `totals`.
 */
export async function copyTicket(db: Db, ticketId: string, count: number, intervalMs = 1) {
  await sql`
    insert into tickets
    select new_row.*
    from tickets t, generate_series(1, ${count}::bigint) n,
      lateral (
        select md5(t.id::text || n)::uuid as id, t.ticket_no || '-' || n as number,
          (date_part('epoch', t.at) * 1000)::bigint + n * ${intervalMs} as at) copy,
      json_populate_record(t, json_build_object(
        'id', copy.id, 'record_id', copy.id, 'ticket_no', copy.number, 'truck_id', null,
        'at', to_timestamp(copy.at / 1000.0),
        'data', t.data::jsonb || jsonb_build_object(
          'id', copy.id, 'ticketNo', copy.number, 'at', copy.at, 'closeAt', copy.at,
          'loadAt', copy.at - 1800000))) new_row
    where t.id = ${ticketId}`.execute(db);
}
