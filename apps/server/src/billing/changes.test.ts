import { MINUTE } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import {
  buildInvoiceCsv,
  correctTicket,
  createBillingProject,
  createTicket,
  voidTicket,
} from '../../../../test/support/billing';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);

async function createPaidTicket() {
  const { crew, admin, rateId } = await createBillingProject(server);
  const ticket = await createTicket(crew);
  const invoiceId = await admin.importInvoice(buildInvoiceCsv([ticket]));
  const approval = await admin.approveInvoice(invoiceId);
  const listChanges = async () =>
    (await admin.queryField('invoiceChanges', { invoiceId }, 'page { differenceCents notes }'))
      .page;
  const importCredit = () => admin.importInvoice(buildInvoiceCsv([ticket], '(318.60)'));
  return { crew, admin, rateId, ticket, invoiceId, approval, listChanges, importCredit };
}

test('a correction after approval is listed with each changed value', async () => {
  const { crew, ticket, listChanges } = await createPaidTicket();
  await correctTicket(crew, ticket, { measure: { by: 'volume', percentFull: 50 }, distance: 154 });
  expect(await listChanges()).toEqual([
    {
      differenceCents: -7980,
      notes: [
        'Quantity: 24.0 CY, was 36.0 CY.',
        'Distance: 15.4 miles, was 4.7 miles.',
        'Rate: $9.95 per CY, was $8.85 per CY.',
      ],
    },
  ]);
});

test('a void after approval is listed on the invoice and the project', async () => {
  const { crew, admin, ticket, listChanges } = await createPaidTicket();
  await voidTicket(crew, ticket, 'Private property');
  expect(await listChanges()).toEqual([
    { differenceCents: -31_860, notes: ['Voided: Private property'] },
  ]);
  expect(await admin.queryField('changedInvoices', {}, 'tickets differenceCents')).toEqual([
    { tickets: 1, differenceCents: -31_860 },
  ]);
});

test('a hold after approval is listed', async () => {
  const { crew, ticket, listChanges } = await createPaidTicket();
  const { truckId, loadAt } = await crew.ticket(ticket.ticketId);
  await crew.admin.push(
    crew.admin.facts.any(
      { type: 'revoked', truckId, reason: 'Sideboards gone' },
      { at: loadAt - 20 * MINUTE },
    ),
  );
  expect(await listChanges()).toEqual([
    { differenceCents: -31_860, notes: [expect.stringMatching(/^Held: .*revoked/i)] },
  ]);
});

test('a rate change after approval is listed', async () => {
  const { admin, rateId, listChanges } = await createPaidTicket();
  await admin.saveRate({ bands: [{ upTo: null, cents: 900 }] }, rateId, 1);
  expect(await listChanges()).toEqual([
    { differenceCents: 540, notes: ['Rate: $9.00 per CY, was $8.85 per CY.'] },
  ]);
});

test('a ticket that loses its rate is listed without a difference', async () => {
  const { admin, rateId, listChanges } = await createPaidTicket();
  await admin.saveRate({ kind: 'haulOut' }, rateId, 1);
  expect(await listChanges()).toEqual([
    { differenceCents: null, notes: [expect.stringContaining('No rate')] },
  ]);
});

test('a reprint after approval is not a change', async () => {
  const { crew, admin, ticket } = await createPaidTicket();
  await crew.tower.push(
    crew.tower.facts.any({
      type: 'printed',
      ticketId: ticket.ticketId,
      copy: 'final',
      reprint: true,
    }),
  );
  expect(await admin.queryField('changedInvoices', {}, 'tickets')).toEqual([]);
});

test('the approved check is immutable', async () => {
  const { crew, admin, ticket, invoiceId } = await createPaidTicket();
  const approvedCheck = await admin.checkInvoice(invoiceId);
  await voidTicket(crew, ticket);
  expect(await admin.checkInvoice(invoiceId)).toEqual(approvedCheck);
});

test('an approved credit resolves a change', async () => {
  const { crew, admin, ticket, listChanges, importCredit } = await createPaidTicket();
  await voidTicket(crew, ticket);
  expect((await admin.approveInvoice(await importCredit())).amountCents).toBe(-31_860);
  expect(await listChanges()).toEqual([]);
});

test('a payment cannot be credited twice', async () => {
  const { admin, importCredit } = await createPaidTicket();
  await admin.approveInvoice(await importCredit());
  expect((await admin.checkInvoice(await importCredit())).approvedCents).toBe(0);
});

test('an approval with a credit against it cannot be withdrawn', async () => {
  const { admin, invoiceId, approval, importCredit } = await createPaidTicket();
  await admin.approveInvoice(await importCredit());
  const withdrawal = { invoiceId, approvalId: approval.id, reason: 'Void' };
  await expect(admin.submitDecision('withdrawApproval', withdrawal)).rejects.toThrow(
    'has a credit against this one',
  );
});
