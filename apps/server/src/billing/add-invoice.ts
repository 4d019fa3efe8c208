import {
  totalBilled,
  ALL_CONTRACTORS,
  type InvoiceHead,
  type InvoiceRow,
} from '@debris/core/billing/invoice';
import { formatMoney } from '@debris/core/billing/money';
import type { TablePreview } from '@debris/core/imports/preview';
import { getNameKey } from '@debris/core/trucks/summary';
import { sql } from 'kysely';
import { Refusal } from '../errors';
import { readProject } from '../office/read-project';
import { writeBilling, type Author, type Parts } from './billing-write';
import { readInvoices } from './invoices';
import { SLICE } from './pace';

interface NewInvoice extends InvoiceHead {
  id: string;
  fileName: string;
  file: Uint8Array;
  rows: TablePreview<InvoiceRow>['rows'];
}

const WITHOUT_PROJECT = /^\w{4}-\d{6,}$/;

/** Keeps the hauler's file and its rows, neither of which ever changes. */
export function addInvoice(parts: Parts, author: Author, { rows, ...invoice }: NewInvoice) {
  const { projectId, authorId } = author;
  return writeBilling(parts, author, async (trx) => {
    const others = await readInvoices(trx, projectId);
    const namesakes = others.filter(
      ({ number, contractor }) =>
        getNameKey(number) === getNameKey(invoice.number) &&
        getNameKey(contractor) === getNameKey(invoice.contractor),
    );
    if (namesakes.some(({ id }) => id === invoice.id)) return null;
    if (namesakes.some(({ status }) => status !== 'discarded')) {
      throw new Refusal(
        'CONFLICT',
        `Invoice ${invoice.number} is already here. Discard that one first, or give this one another number.`,
      );
    }

    const billedCents = totalBilled(rows.map(({ values }) => values));
    const imported = { importedAt: new Date(parts.now()), importedBy: authorId };
    const added = await trx
      .insertInto('invoices')
      .values({ ...invoice, ...imported, projectId, rowCount: rows.length, billedCents })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw new Refusal('CONFLICT', 'This file was already imported. Look in Invoices.');

    const { shortCode } = await readProject(trx, projectId);
    for (let start = 0; start < rows.length; start += SLICE) {
      const slice = rows.slice(start, start + SLICE).map(({ row, values }) => ({
        ...values,
        row,
        ticketNo: values.ticketNo.replace(WITHOUT_PROJECT, `${shortCode}-$&`),
      }));
      await sql`insert into invoice_rows
        select ${invoice.id}::uuid, * from json_to_recordset(${JSON.stringify(slice)}) r(
          row integer, "ticketNo" text, truck text, quantity bigint, distance bigint,
          "rateCents" bigint, "amountCents" bigint)`.execute(trx);
    }
    const after = {
      summary: `Imported invoice ${invoice.number}`,
      contractor: invoice.contractor || ALL_CONTRACTORS,
      file: invoice.fileName,
      rows: rows.length,
      ...(billedCents !== null && { billed: formatMoney(billedCents) }),
    };
    return { entity: 'invoice', rowId: invoice.id, after };
  });
}
