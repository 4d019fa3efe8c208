import { afterAll, expect, test } from 'vitest';
import {
  buildInvoiceCsv,
  createBillingProject,
  createTicket,
  voidTicket,
} from '../../../../test/support/billing';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);
const { crew, admin } = await createBillingProject(server);

/** Approves an invoice of one row, and returns the approved cents. */
async function approveRow(ticket, amount: string) {
  const invoiceId = await admin.importInvoice(buildInvoiceCsv([ticket], amount));
  return (await admin.approveInvoice(invoiceId)).amountCents;
}

test('a credit for a rejected overcharge is not deducted', async () => {
  const ticket = await createTicket(crew);
  await approveRow(ticket, '354.00');
  expect(await approveRow(ticket, '-35.40')).toBe(0);
});

test('a credit is deducted as far as it exceeds the rejected overcharge', async () => {
  const ticket = await createTicket(crew);
  await approveRow(ticket, '354.00');
  expect(await approveRow(ticket, '-45.40')).toBe(-1000);
});

test('a credit for a rejected second billing leaves the first payment', async () => {
  const ticket = await createTicket(crew);
  await approveRow(ticket, '318.60');
  await approveRow(ticket, '318.60');
  expect(await approveRow(ticket, '-318.60')).toBe(0);
});

test('a credit for a void ticket is deducted even if it was billed twice', async () => {
  const ticket = await createTicket(crew);
  await approveRow(ticket, '318.60');
  await approveRow(ticket, '318.60');
  await voidTicket(crew, ticket);
  expect(await approveRow(ticket, '-318.60')).toBe(-31_860);
});

test('a credit that reverses a mistyped ticket number is not deducted', async () => {
  const unknownTicket = { ticketNo: `${crew.shortCode}-ZZZZ-000001` };
  await approveRow(unknownTicket, '318.60');
  expect(await approveRow(unknownTicket, '-318.60')).toBe(0);
});

test('a credit for an unknown number that was never billed is deducted in full', async () => {
  expect(await approveRow({ ticketNo: `${crew.shortCode}-ZZZZ-000002` }, '-318.60')).toBe(-31_860);
});
