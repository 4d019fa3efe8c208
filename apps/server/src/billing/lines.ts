import { createRowChecker, type Candidate } from '@debris/core/billing/check-rows';
import type { NumberedRow } from '@debris/core/billing/invoice';
import type { Line } from '@debris/core/billing/line';
import { pricing } from '@debris/core/billing/price';
import { groupBy } from '@debris/core/group-by';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { BILLED_TICKET, TICKET_DETAILS } from './billed-tickets';
import { readInvoices, type Invoice } from './invoices';
import { inSlices, SLICE } from './pace';
import { readRates } from './rates';

/** `offset 0` keeps each look-up on its index, whatever the statistics say of a new invoice. */
async function readCandidates(db: Db, projectId: string, ticketNos: string[]) {
  const { rows } = await sql<Candidate>`
    select ${BILLED_TICKET}, (
      select json_build_object(
        'invoiceNo', (select number from invoices where id = p.invoice_id),
        'cents', p.approved_cents + (select coalesce(sum(c.approved_cents), 0) from ticket_credits c
                                     where c.project_id = p.project_id and c.ticket_id = p.ticket_id))
      from paid_tickets p where p.project_id = t.project_id and p.ticket_id = t.id) as paid
    from unnest(${[...new Set(ticketNos)]}::text[]) keys(no),
      lateral (select * from tickets where ticket_no = keys.no offset 0) t, ${TICKET_DETAILS}
    where t.project_id = ${projectId} order by t.id`.execute(db);
  return groupBy(rows, ({ ticketNo }) => ticketNo);
}

/** Sums the rows of each ticket number that has a credit on `invoice`. */
async function readCreditedTotals(db: Db, invoice: Invoice) {
  const invoices = await readInvoices(db, invoice.projectId);
  const approvedIds = invoices.filter(({ approval }) => approval).map(({ id }) => id);
  const { rows } = await sql<{ ticketNo: string; netCents: number; previousCents: number }>`
    select ticket_no, sum(amount_cents)::bigint as net_cents, (
      select coalesce(sum(amount_cents), 0)::bigint from invoice_rows
      where ticket_no = credited.ticket_no and invoice_id = any(${approvedIds}::uuid[])
    ) as previous_cents
    from invoice_rows credited
    where invoice_id = ${invoice.id} group by ticket_no having min(amount_cents) < 0`.execute(db);
  return {
    netOfCredits: new Map(rows.map((row) => [row.ticketNo, row.netCents])),
    previouslyBilled: new Map(rows.map((row) => [row.ticketNo, row.previousCents])),
  };
}

async function* checkNow(db: Db, invoice: Invoice) {
  const check = createRowChecker({
    invoice,
    priceOf: pricing(await readRates(db, invoice.projectId)),
    ...(await readCreditedTotals(db, invoice)),
  });
  const slices = inSlices<NumberedRow>((last) =>
    db
      .selectFrom('invoiceRows')
      .select(['row', 'ticketNo', 'truck', 'quantity', 'distance', 'rateCents', 'amountCents'])
      .where('invoiceId', '=', invoice.id)
      .where('row', '>', last?.row ?? 0)
      .orderBy('row')
      .limit(SLICE)
      .execute(),
  );
  for await (const rows of slices) {
    const tickets = await readCandidates(
      db,
      invoice.projectId,
      rows.map((row) => row.ticketNo),
    );
    yield rows.map((row) => check(row, tickets.get(row.ticketNo) ?? []));
  }
}

/** An invoice's rows in slices: as they were approved, or else checked against today's tickets. */
export function linesOf(db: Db, invoice: Invoice): AsyncIterable<Line[]> {
  const { approval } = invoice;
  if (!approval) return checkNow(db, invoice);
  return inSlices<Line>(async (last) => {
    const rows = await db
      .selectFrom('approvedLines')
      .select('line')
      .where('decisionId', '=', approval.id)
      .where('row', '>', last?.row ?? 0)
      .orderBy('row')
      .limit(SLICE)
      .execute();
    return rows.map(({ line }) => line);
  });
}
