import { getChangeSinceApproval, type Change } from '@debris/core/billing/change';
import type { Basis, BilledTicket } from '@debris/core/billing/line';
import { pricing } from '@debris/core/billing/price';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { readSetup } from '../setup/read-setup';
import { BILLED_TICKET, TICKET_DETAILS } from './billed-tickets';
import { readInvoices, type Invoice } from './invoices';
import { inSlices, SLICE } from './pace';
import { readRates } from './rates';
import { PAGE } from './summary';

export interface ChangedTicket extends Change {
  row: number;
  ticketId: string;
  ticketNo: string;
  /** Less any credits on later invoices. */
  approvedCents: number;
  differenceCents: number | null;
}

type Suspect = BilledTicket & { row: number; paidCents: number; creditCents: number; basis: Basis };

/** In slices. Only tickets that were written, or whose kind was repriced, since the approval are read. */
export async function* changedTickets(db: Db, invoice: Invoice): AsyncIterable<ChangedTicket[]> {
  const { id, projectId, approval } = invoice;
  if (!approval) return;
  const priceOf = pricing(await readRates(db, projectId));
  const { debrisTypes } = await readSetup(db, projectId);
  const repricedKinds = sql`array(
    select data->>'kind' from rates where project_id = ${projectId} and id in (
      select id from rates where project_id = ${projectId} and number > ${approval.ratesNumber}))`;
  const slices = inSlices<Suspect>(async (last) => {
    const { rows } = await sql<Suspect>`
      select ${BILLED_TICKET}, t.row, t.approved_cents as paid_cents,
        (select line->'basis' from approved_lines l
         where decision_id = ${approval.id} and l.row = t.row) as basis,
        (select coalesce(sum(c.approved_cents), 0)::bigint from ticket_credits c
         where c.project_id = t.project_id and c.ticket_id = t.id) as credit_cents
      from (
        select t.*, p.row, p.approved_cents
        from (select * from paid_tickets
              where invoice_id = ${id} and row > ${last?.row ?? 0} order by row offset 0) p,
          lateral (select * from tickets
                   where project_id = p.project_id and id = p.ticket_id offset 0) t
        where t.seq > ${approval.ticketsSeq} or t.kind = any(${repricedKinds})
        order by p.row limit ${SLICE}) t, ${TICKET_DETAILS}
      order by t.row`.execute(db);
    return rows;
  });
  for await (const suspects of slices) {
    yield suspects.flatMap((ticket) => {
      const change = getChangeSinceApproval(ticket.basis, ticket, {
        invoice,
        priceOf,
        debrisTypes,
      });
      if (!change) return [];
      const approvedCents = ticket.paidCents + ticket.creditCents;
      const differenceCents = change.nowCents === null ? null : change.nowCents - approvedCents;
      const settled = ticket.creditCents !== 0 && differenceCents === 0;
      const { row, ticketNo } = ticket;
      return settled
        ? []
        : { ...change, row, ticketNo, ticketId: ticket.id, approvedCents, differenceCents };
    });
  }
}

export interface Changed {
  invoiceId: string;
  number: string;
  tickets: number;
  /** Of those, the ones that have lost their rate and so are not in the difference. */
  unpriced: number;
  differenceCents: number;
  page: ChangedTicket[];
}

export async function readChanged(db: Db, invoice: Invoice, afterRow = 0): Promise<Changed> {
  const sums = { tickets: 0, unpriced: 0, differenceCents: 0 };
  const page: ChangedTicket[] = [];
  for await (const slice of changedTickets(db, invoice)) {
    for (const ticket of slice) {
      sums.tickets++;
      if (ticket.differenceCents === null) sums.unpriced++;
      sums.differenceCents += ticket.differenceCents ?? 0;
      if (ticket.row > afterRow && page.length < PAGE) page.push(ticket);
    }
  }
  return { invoiceId: invoice.id, number: invoice.number, ...sums, page };
}

/** The approved invoices whose tickets have changed since. */
export async function readChangedInvoices(db: Db, projectId: string): Promise<Changed[]> {
  const all: Changed[] = [];
  for (const invoice of await readInvoices(db, projectId)) all.push(await readChanged(db, invoice));
  return all.filter(({ tickets }) => tickets > 0);
}
