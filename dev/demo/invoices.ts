import { amountOf, formatMoney } from '@debris/core/billing/money';
import { pricing, type PriceOf } from '@debris/core/billing/price';
import { isPayable, type Ticket } from '@debris/core/tickets/ticket';
import { addDays, DAY, dayOf, formatDate, type Day } from '@debris/core/time';
import { addInvoice } from '@debris/server/billing/add-invoice';
import { decide } from '@debris/server/billing/decide';
import { readInvoiceFile } from '@debris/server/billing/file/read-invoice';
import { readInvoice } from '@debris/server/billing/invoices';
import { linesOf } from '@debris/server/billing/lines';
import { saveRate } from '@debris/server/billing/rates';
import { summarise } from '@debris/server/billing/summary';
import { createLedger } from '@debris/server/ledger/ledger';
import type { ServerParts } from '@debris/server/services';
import { randomUUID } from 'node:crypto';
import { createJournal, type Stage } from './journal';
import { createDemoRates } from './rates';

const HAULER = 'Prime Hauling';
/** What the hauler bills for a ticket that has no quantity or price. */
const FALLBACK = { quantity: 4000, rateCents: 885 };

/** A ticket with the hauler's optional billing errors. */
type BilledTicket = Ticket & { extraCy?: number; rateCents?: number };

function buildInvoiceCsv(tickets: BilledTicket[], getPrice: PriceOf, timeZone: string): Buffer {
  const quoteMoney = (cents: number) => `"${formatMoney(cents)}"`;
  const lines = [HAULER, '', 'Date,Ticket #,Truck #,Qty,Unit Price,Amount'];
  let totalCents = 0;
  for (const ticket of tickets) {
    const price = getPrice(ticket);
    const basis = price.is === 'priced' ? price : FALLBACK;
    const quantity = basis.quantity + (ticket.extraCy ?? 0) * 100;
    const rateCents = ticket.rateCents ?? basis.rateCents;
    const amountCents = amountOf(quantity, rateCents);
    totalCents += amountCents;
    const identifiers = [
      formatDate(ticket.at, timeZone),
      ticket.ticketNo,
      ticket.truck?.truckNumber,
    ];
    lines.push(
      [...identifiers, quantity / 100, quoteMoney(rateCents), quoteMoney(amountCents)].join(),
    );
  }
  lines.push(`Total,,,,,${quoteMoney(totalCents)}`);
  return Buffer.from(lines.join('\r\n'));
}

function addBillingErrors(billable: Ticket[], paid: Ticket[], all: Ticket[]): BilledTicket[] {
  const errorsByIndex: Record<number, Partial<BilledTicket>> = {
    2: { extraCy: 6 },
    7: { rateCents: 1125 },
    11: { extraCy: 2.5 },
    14: { ticketNo: billable[14]?.ticketNo.replace('-000', '-900') },
  };
  const unpayable = [
    billable[4],
    paid.at(-1),
    all.find(({ status }) => status === 'void'),
    all.find(({ status, contractor }) => status === 'open' && contractor === HAULER),
    all.find(({ held, contractor }) => held && contractor === HAULER),
    all.find(
      (ticket) => isPayable(ticket) && ticket.kind === 'load' && ticket.contractor !== HAULER,
    ),
  ].filter((ticket) => ticket !== undefined);
  return [
    ...billable.map((ticket, index) => ({ ...ticket, ...errorsByIndex[index] })),
    ...unpayable,
  ];
}

/** Moves `ticket` into the second mileage band, so that its invoice lists a change. */
async function correctDistance(parts: ServerParts, stage: Stage, ticket: Ticket): Promise<void> {
  const correction = createJournal(stage).record('Admin', stage.now, {
    type: 'corrected',
    ticketId: ticket.id,
    changes: { distance: 172 },
    reason: 'Detour while the causeway was closed',
  });
  await createLedger(parts).submit(stage.projectId, stage.staff.Admin, [correction]);
}

/** Saves the rates, one approved invoice, and one invoice with errors that awaits approval. */
export async function seedBilling(parts: ServerParts, stage: Stage): Promise<void> {
  const { db } = parts;
  const { projectId, timeZone } = stage;
  const author = { projectId, authorId: stage.staff.Admin.memberId };
  const backdateParts = (days: number) => ({ db, now: () => stage.now - days * DAY });
  const rates = createDemoRates(stage.debrisTypeId);
  for (const values of rates) {
    await saveRate(backdateParts(8), author, { id: randomUUID(), baseVersion: 0, values });
  }

  const ticketRows = await db
    .selectFrom('tickets')
    .select('data')
    .where('projectId', '=', projectId)
    .orderBy('at')
    .execute();
  const tickets = ticketRows.map(({ data }) => data);
  const getPastDay = (daysAgo: number) => addDays(dayOf(stage.now, timeZone), -daysAgo);
  const listPayableThrough = (day: Day) =>
    tickets.filter(
      (ticket) =>
        isPayable(ticket) && ticket.contractor === HAULER && dayOf(ticket.at, timeZone) <= day,
    );

  /** The invoice covers work through the day before its import. */
  async function importInvoice(number: string, daysAgo: number, billed: BilledTicket[]) {
    const id = randomUUID();
    const file = buildInvoiceCsv(billed, pricing(rates), timeZone);
    const { rows } = await readInvoiceFile(file);
    const header = { id, number, contractor: HAULER, through: getPastDay(daysAgo + 1) };
    await addInvoice(backdateParts(daysAgo), author, {
      ...header,
      fileName: `${number}.csv`,
      file,
      rows,
    });
    return readInvoice(db, projectId, id);
  }

  const paid = listPayableThrough(getPastDay(4));
  const firstInvoice = await importInvoice('PH-1041', 3, paid);
  const { fingerprint } = await summarise(linesOf(db, firstInvoice));
  await decide(backdateParts(2), author, {
    id: randomUUID(),
    invoiceId: firstInvoice.id,
    type: 'approved',
    fingerprint,
  });
  const paidLoad = paid.find(({ kind }) => kind === 'load');
  if (paidLoad) await correctDistance(parts, stage, paidLoad);

  // The last two tickets are omitted, so that they are listed as not billed.
  const billable = listPayableThrough(getPastDay(1)).slice(paid.length, -2);
  await importInvoice('PH-1042', 0, addBillingErrors(billable, paid, tickets));
}
