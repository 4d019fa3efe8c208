import type { BilledTicket } from '@debris/core/billing/line';
import { sql } from 'kysely';

/** Joins to `tickets t`. It parses a ticket's JSON once, for the parts that have no column. */
export const TICKET_DETAILS = sql`json_to_record(t.data) d(
  at bigint, distance integer, measure json, truck json, "voidReason" text, "distanceCorrected" boolean)`;

export const BILLED_TICKET = sql<BilledTicket>`t.id, t.ticket_no, t.kind, t.status, t.held,
  t.quantity, t.debris_type_id, t.contractor, t.findings, d.at, d.distance, d.measure,
  d."voidReason", d."distanceCorrected", d.truck->>'truckNumber' as truck_number`;
