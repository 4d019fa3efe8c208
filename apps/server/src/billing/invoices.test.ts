import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  buildInvoiceCsv,
  createBillingProject,
  createTicket,
} from '../../../../test/support/billing';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);

const INVOICE_CSV = 'Ticket,Amount\nZZZZ-1,5';

test('a retried import creates one invoice', async () => {
  const { admin } = await createBillingProject(server);
  const id = await admin.importInvoice(INVOICE_CSV);
  await admin.importInvoice(INVOICE_CSV, {}, id);
  expect(await admin.queryField('invoices', {}, 'id')).toEqual([{ id }]);
});

test('an invoice number is unique until its invoice is discarded', async () => {
  const { admin } = await createBillingProject(server);
  const invoiceId = await admin.importInvoice(INVOICE_CSV, { number: 'A-7' });
  await expect(admin.importInvoice(INVOICE_CSV, { number: 'a7' })).rejects.toThrow(
    'CONFLICT: Invoice a7 is already here',
  );
  await admin.submitDecision('discardInvoice', { invoiceId, reason: 'Replaced' });
  await admin.importInvoice(INVOICE_CSV, { number: 'A-7' });
  expect(await admin.queryField('invoices', {}, 'status')).toEqual([
    { status: 'waiting' },
    { status: 'discarded' },
  ]);
});

test('one invalid row rejects the whole import', async () => {
  const { admin } = await createBillingProject(server);
  await expect(admin.importInvoice(`${INVOICE_CSV}\nZZZZ-2,five`)).rejects.toThrow(
    'Row 3: Amount “five” is not a number.',
  );
  expect(await admin.queryField('invoices', {}, 'id')).toEqual([]);
});

test('a row with only a quantity is billed at the contract rate', async () => {
  const { crew, admin } = await createBillingProject(server);
  const { ticketNo } = await createTicket(crew);
  const invoiceId = await admin.importInvoice(`Ticket,Quantity\n${ticketNo},36`);
  expect(await admin.checkInvoice(invoiceId)).toMatchObject({
    approvedCents: 31_860,
    groups: [{ verdict: 'match' }],
  });
});

test('a flagged ticket is approved, but listed separately with its flag', async () => {
  const { crew, admin } = await createBillingProject(server);
  const ticket = await createTicket(crew, { load: { outOfBoundary: true } });
  expect(
    await admin.checkInvoice(await admin.importInvoice(buildInvoiceCsv([ticket]))),
  ).toMatchObject({
    approvedCents: 31_860,
    groups: [{ verdict: 'flagged', lines: [{ notes: ['Flagged: Loaded outside the boundary.'] }] }],
  });
});

describe('an invoice that spans several batches', () => {
  let admin, invoiceId, check;
  beforeAll(async () => {
    const project = await createBillingProject(server);
    admin = project.admin;
    const ticketRow = `${(await createTicket(project.crew)).ticketNo},318.60`;
    const unknownRows = Array.from({ length: 2500 }, (_, index) => `ZZZZ-${index},0.10`);
    invoiceId = await admin.importInvoice(
      ['Ticket,Amount', ticketRow, ...unknownRows, ticketRow].join('\n'),
    );
    check = await admin.checkInvoice(invoiceId);
  });

  test('has its duplicate detected across batches', () => {
    expect(check.groups.map(({ verdict, rows }) => [verdict, rows])).toEqual([
      ['match', 1],
      ['repeat', 1],
      ['unknown', 2500],
    ]);
  });

  test('is totalled to the cent', () => {
    expect(check.billedCents).toBe(2 * 31_860 + 25_000);
  });

  test('is paginated by 50 rows', async () => {
    const page = await admin.queryField(
      'invoiceLines',
      { invoiceId, verdict: 'unknown', afterRow: 990 },
      'row',
    );
    expect(check.groups.at(-1).lines).toHaveLength(50);
    expect(page).toEqual(Array.from({ length: 50 }, (_, index) => ({ row: 991 + index })));
  });

  test('has the same result after approval', async () => {
    await admin.approveInvoice(invoiceId);
    expect(await admin.checkInvoice(invoiceId)).toEqual(check);
  });
});
