import { billsFor } from '@debris/core/billing/invoice';
import type { BilledTicket } from '@debris/core/billing/line';
import { pricing, type Priceable, type Priced } from '@debris/core/billing/price';
import { dayRange } from '@debris/core/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { readContractorNames } from '../ledger/contractor-names';
import { readProject } from '../office/read-project';
import { BILLED_TICKET, TICKET_DETAILS } from './billed-tickets';
import type { Invoice } from './invoices';
import { inSlices, SLICE } from './pace';
import { readRates } from './rates';
import { PAGE } from './summary';

export type UnbilledTicket = BilledTicket & { price: Priced | null };

/** The contractor's payable tickets that this invoice leaves out and no approval pays for. */
async function buildUnbilledCondition(db: Db, invoice: Invoice) {
  const { id, projectId, contractor, through } = invoice;
  const { timeZone } = await readProject(db, projectId);
  const contractorNames = await readContractorNames(db, projectId);
  const spellings = contractorNames.spellings.filter((spelling) => billsFor(invoice, spelling));
  return sql`t.project_id = ${projectId} and t.payable
    and (${contractor} = '' or t.contractor = any(${spellings}::text[]))
    and t.at < ${through ? new Date(dayRange(through, timeZone).to) : 'infinity'}
    and not exists (select from paid_tickets p
                    where p.project_id = t.project_id and p.ticket_id = t.id offset 0)
    and ${id}::uuid not in (select invoice_id from invoice_rows where ticket_no = t.ticket_no)`;
}

/** Oldest first, in slices, from after the ticket `afterId`. */
export async function* streamUnbilledTickets(db: Db, invoice: Invoice, afterId?: string | null) {
  const unbilled = await buildUnbilledCondition(db, invoice);
  const priceOf = pricing(await readRates(db, invoice.projectId));
  const slices = inSlices<BilledTicket>(async (last) => {
    const from = last?.id ?? afterId;
    const later = sql`(t.at, t.id) > (
      (select at from tickets where project_id = ${invoice.projectId} and id = ${from}), ${from})`;
    const { rows } = await sql<BilledTicket>`
      select ${BILLED_TICKET} from (
        select * from tickets t where ${unbilled} and ${from ? later : sql`true`}
        order by t.at, t.id limit ${SLICE}) t, ${TICKET_DETAILS}
      order by t.at, t.id`.execute(db);
    return rows;
  });
  for await (const tickets of slices) {
    yield tickets.map((ticket): UnbilledTicket => {
      const price = priceOf(ticket);
      return { ...ticket, price: price.is === 'priced' ? price : null };
    });
  }
}

export async function unbilledPage(db: Db, invoice: Invoice, afterId?: string | null) {
  const { value } = await streamUnbilledTickets(db, invoice, afterId).next();
  return value ? value.slice(0, PAGE) : [];
}

export interface UnbilledTotal {
  tickets: number;
  /** Of those, the ones that have no rate and so are not in the amount. */
  unpriced: number;
  amountCents: number;
}

/** Tickets that are priced alike leave the database as one row. */
export async function readUnbilledTotal(db: Db, invoice: Invoice): Promise<UnbilledTotal> {
  const rates = await readRates(db, invoice.projectId);
  const priceOf = pricing(rates);
  const bandStarts = rates
    .flatMap(({ bands }) => bands.map(({ upTo }) => (upTo ?? 0) + 1))
    .sort((a, b) => a - b);
  const { rows } = await sql<Priceable & { tickets: number }>`
    select t.kind, t.status, t.held, t.quantity, t.debris_type_id, t.contractor,
      case when t.truck_id is null then d.measure::jsonb end as measure,
      max(d.distance) as distance, count(*) as tickets
    from tickets t, ${TICKET_DETAILS} where ${await buildUnbilledCondition(db, invoice)}
    group by 1, 2, 3, 4, 5, 6, 7, width_bucket(d.distance, ${bandStarts}::integer[])`.execute(db);
  const total = { tickets: 0, unpriced: 0, amountCents: 0 };
  for (const alike of rows) {
    const price = priceOf(alike);
    total.tickets += alike.tickets;
    if (price.is === 'priced') total.amountCents += alike.tickets * price.amountCents;
    else total.unpriced += alike.tickets;
  }
  return total;
}
