import type { InvoiceStatus } from '@debris/core/billing/invoice';
import { paysTicket, type Line } from '@debris/core/billing/line';
import { formatMoney } from '@debris/core/billing/money';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import { writeBilling, type Author, type Parts } from './billing-write';
import { readInvoice, type Invoice } from './invoices';
import { linesOf } from './lines';
import { summarise } from './summary';

/** `id` is made by the caller, so that a repeat does nothing. */
export type Request = { id: string; invoiceId: string } & (
  | { type: 'approved'; fingerprint: string }
  | { type: 'withdrawn'; approvalId: string; reason: string }
  | { type: 'discarded'; reason: string }
);

const IS_ALREADY: Record<InvoiceStatus, string> = {
  approved: 'This invoice is already approved.',
  waiting: 'This invoice has no approval to withdraw.',
  discarded: 'This invoice was discarded.',
};

const SUMMARIES = {
  approved: 'Approved invoice',
  withdrawn: 'Withdrew the approval of invoice',
  discarded: 'Discarded invoice',
};

async function keepLines(trx: Db, invoice: Invoice, decisionId: string, lines: Line[]) {
  await sql`insert into approved_lines
    select ${decisionId}::uuid, * from rows from (
      unnest(${lines.map(({ row }) => row)}::integer[]), json_array_elements(${JSON.stringify(lines)}))`.execute(
    trx,
  );
  const shares = {
    paidTickets: lines.filter(paysTicket),
    ticketCredits: lines.filter(({ ticketId, approvedCents }) => ticketId && approvedCents < 0),
  };
  for (const [table, some] of Object.entries(shares)) {
    const column = (key: keyof Line) => some.map((line) => line[key]);
    await sql`insert into ${sql.table(table)}
      select ${invoice.projectId}::uuid, ticket_id, ${invoice.id}::uuid, row, cents from unnest(
        ${column('ticketId')}::uuid[], ${column('row')}::integer[], ${column('approvedCents')}::bigint[]
      ) share(ticket_id, row, cents)`.execute(trx);
  }
}

async function approve(trx: Db, invoice: Invoice, id: string, fingerprint: string) {
  const found = await summarise(linesOf(trx, invoice), (lines) =>
    keepLines(trx, invoice, id, lines),
  );
  if (found.fingerprint === fingerprint) return found.approvedCents;
  throw new Refusal(
    'CONFLICT',
    `Nothing was approved, because tickets, rates or other invoices have changed. The amount is now ${formatMoney(found.approvedCents)}. Look it over, then approve.`,
  );
}

async function release(trx: Db, { id, projectId }: Invoice) {
  const crediting = await trx
    .selectFrom('ticketCredits as c')
    .innerJoin('paidTickets as p', (join) =>
      join.onRef('p.projectId', '=', 'c.projectId').onRef('p.ticketId', '=', 'c.ticketId'),
    )
    .innerJoin('invoices', 'invoices.id', 'c.invoiceId')
    .select('number')
    .where('c.projectId', '=', projectId)
    .where('p.invoiceId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (crediting) {
    throw new Refusal(
      'CONFLICT',
      `Invoice ${crediting.number} has a credit against this one. Withdraw its approval first.`,
    );
  }
  for (const table of ['paidTickets', 'ticketCredits'] as const) {
    await trx.deleteFrom(table).where('invoiceId', '=', id).execute();
  }
}

export function decide(parts: Parts, author: Author, request: Request) {
  const { projectId, authorId } = author;
  const { id, invoiceId, type } = request;
  return writeBilling(parts, author, async (trx) => {
    const invoice = await readInvoice(trx, projectId, invoiceId);
    if (invoice.decisions.some((made) => made.id === id && made.type === type)) return null;
    if (
      await trx.selectFrom('invoiceDecisions').select('id').where('id', '=', id).executeTakeFirst()
    ) {
      throw new Refusal('BAD_INPUT', 'id: Already used for another decision');
    }
    if (invoice.status !== (type === 'withdrawn' ? 'approved' : 'waiting')) {
      throw new Refusal('CONFLICT', IS_ALREADY[invoice.status]);
    }
    // Read before the check, so that a ticket which changes during it counts as changed since.
    const marks = await trx
      .selectFrom('projectCounters')
      .select('seq as ticketsSeq')
      .select(
        sql<number>`(select coalesce(max(number), 0) from rates where project_id = ${projectId})`.as(
          'ratesNumber',
        ),
      )
      .where('projectId', '=', projectId)
      .executeTakeFirstOrThrow();

    let amountCents = invoice.approval?.amountCents ?? null;
    if (request.type === 'approved')
      amountCents = await approve(trx, invoice, id, request.fingerprint);
    if (request.type === 'withdrawn') {
      if (request.approvalId !== invoice.approval?.id) {
        throw new Refusal('CONFLICT', 'This invoice has been approved anew. Look it over first.');
      }
      await release(trx, invoice);
    }

    const reason = 'reason' in request ? request.reason : null;
    const made = { at: new Date(parts.now()), authorId, position: invoice.decisions.length };
    await trx
      .insertInto('invoiceDecisions')
      .values({ id, invoiceId, type, reason, amountCents, ...made, ...marks })
      .execute();
    const after = {
      summary: `${SUMMARIES[type]} ${invoice.number}`,
      ...(invoice.contractor && { contractor: invoice.contractor }),
      ...(amountCents !== null && { amount: formatMoney(amountCents) }),
      ...(reason && { reason }),
    };
    return { entity: 'invoice', rowId: invoiceId, after };
  });
}
