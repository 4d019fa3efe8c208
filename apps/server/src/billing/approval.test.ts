import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import {
  buildInvoiceCsv,
  createBillingClient,
  createBillingProject,
  createTicket,
  voidTicket,
} from '../../../../test/support/billing';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);

async function createPendingInvoice() {
  const { crew, admin } = await createBillingProject(server);
  const ticket = await createTicket(crew);
  const invoiceId = await admin.importInvoice(buildInvoiceCsv([ticket]));
  const { fingerprint } = await admin.checkInvoice(invoiceId);
  return { crew, admin, ticket, invoiceId, fingerprint };
}

async function createApprovedInvoice() {
  const fixture = await createPendingInvoice();
  const { admin, invoiceId, fingerprint } = fixture;
  const approval = { id: randomUUID(), invoiceId, fingerprint };
  await admin.submitDecision('approveInvoice', approval);
  const withdrawal = { id: randomUUID(), invoiceId, approvalId: approval.id, reason: 'Wrong week' };
  return { ...fixture, approval, withdrawal };
}

test('concurrent approvals of two invoices by two admins pay a ticket once', async () => {
  const { crew, admin, ticket, invoiceId, fingerprint } = await createPendingInvoice();
  const secondAdmin = createBillingClient(server, crew, await crew.add('admin'));
  const invoiceIds = [invoiceId, await admin.importInvoice(buildInvoiceCsv([ticket]))];

  const results = await Promise.allSettled(
    [admin, secondAdmin].flatMap((client) =>
      invoiceIds.map((id) =>
        client.submitDecision('approveInvoice', { invoiceId: id, fingerprint }),
      ),
    ),
  );

  const outcomes = results.map(
    ({ value, reason }) => value?.status ?? reason.message.split(':')[0],
  );
  expect(outcomes.sort()).toEqual(['CONFLICT', 'CONFLICT', 'CONFLICT', 'approved']);
  const checks = await Promise.all(invoiceIds.map(admin.checkInvoice));
  expect(checks.map(({ groups }) => groups[0].verdict).sort()).toEqual(['earlier', 'match']);
});

test('an approval is rejected if the amount changed after the check', async () => {
  const { crew, admin, ticket, invoiceId, fingerprint } = await createPendingInvoice();
  await voidTicket(crew, ticket);
  await expect(admin.submitDecision('approveInvoice', { invoiceId, fingerprint })).rejects.toThrow(
    'The amount is now $0.00',
  );
});

test('an approved invoice cannot be discarded', async () => {
  const { admin, invoiceId } = await createApprovedInvoice();
  await expect(
    admin.submitDecision('discardInvoice', { invoiceId, reason: 'Replaced' }),
  ).rejects.toThrow('already approved');
});

test('a discarded invoice cannot be approved', async () => {
  const { admin, invoiceId } = await createPendingInvoice();
  await admin.submitDecision('discardInvoice', { invoiceId, reason: 'Replaced' });
  await expect(admin.approveInvoice(invoiceId)).rejects.toThrow('This invoice was discarded.');
});

test('a withdrawal requires a reason', async () => {
  const { admin, withdrawal } = await createApprovedInvoice();
  await expect(
    admin.submitDecision('withdrawApproval', { ...withdrawal, reason: ' ' }),
  ).rejects.toThrow('reason: Required');
});

test('a withdrawal releases the tickets for another invoice', async () => {
  const { admin, ticket, withdrawal } = await createApprovedInvoice();
  await admin.submitDecision('withdrawApproval', withdrawal);
  const nextInvoiceId = await admin.importInvoice(buildInvoiceCsv([ticket]));
  expect((await admin.approveInvoice(nextInvoiceId)).amountCents).toBe(31_860);
});

test('a retried approval does not undo a later withdrawal', async () => {
  const { admin, approval, withdrawal } = await createApprovedInvoice();
  await admin.submitDecision('withdrawApproval', withdrawal);
  expect((await admin.submitDecision('approveInvoice', approval)).status).toBe('waiting');
});

test('a retried or stale withdrawal does not undo a later approval', async () => {
  const { admin, invoiceId, withdrawal } = await createApprovedInvoice();
  await admin.submitDecision('withdrawApproval', withdrawal);
  await admin.approveInvoice(invoiceId);
  expect((await admin.submitDecision('withdrawApproval', withdrawal)).status).toBe('approved');
  await expect(
    admin.submitDecision('withdrawApproval', { ...withdrawal, id: randomUUID() }),
  ).rejects.toThrow('approved anew');
});

test('decisions are recorded in the change log', async () => {
  const { admin, withdrawal } = await createApprovedInvoice();
  await admin.submitDecision('withdrawApproval', withdrawal);
  const { entries } = await admin.queryField(
    'changeLog',
    {},
    'entries { summary values { after } }',
  );
  expect(entries.slice(0, 3).map(({ summary }) => summary.split(' ')[0])).toEqual([
    'Withdrew',
    'Approved',
    'Imported',
  ]);
  expect(entries[0].values.map(({ after }) => after)).toEqual([
    'Gulf Hauling',
    '$318.60',
    'Wrong week',
  ]);
});

test('approved lines remain in their stored format after a withdrawal', async () => {
  const { crew, admin, ticket, approval, withdrawal } = await createApprovedInvoice();
  await admin.submitDecision('withdrawApproval', withdrawal);
  const { line } = await server.db
    .selectFrom('approvedLines')
    .select('line')
    .where('decisionId', '=', approval.id)
    .executeTakeFirstOrThrow();
  expect(line).toEqual({
    row: 2,
    ticketNo: ticket.ticketNo,
    truck: '',
    quantity: null,
    distance: null,
    rateCents: null,
    amountCents: 31_860,
    verdict: 'match',
    notes: [],
    ticketId: ticket.ticketId,
    approvedCents: 31_860,
    basis: {
      rateCents: 885,
      per: 'CY',
      quantity: 3600,
      amountCents: 31_860,
      band: 'Up to 15 miles',
      debrisTypeId: crew.debrisTypeIds.VEG,
      contractor: 'Gulf Hauling',
      distance: 47,
      sizeIn: null,
    },
  });
});

test.each(['rates', 'invoice_rows', 'invoice_decisions', 'approved_lines'])(
  'the %s table is append-only',
  async (table) => {
    await expect(sql`delete from ${sql.table(table)}`.execute(server.db)).rejects.toThrow(
      'append-only',
    );
  },
);
