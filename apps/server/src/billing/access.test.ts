import { afterAll, describe, expect, test } from 'vitest';
import {
  buildInvoiceCsv,
  createBillingClient,
  createBillingProject,
  createTicket,
} from '../../../../test/support/billing';
import { createCrew } from '../../../../test/support/crew';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);

const crew = await createCrew(server);
const invoiceCsv = buildInvoiceCsv([await createTicket(crew)]);
const pullBeforeBilling = await crew.loader.pull();
const admin = createBillingClient(server, crew, crew.admin);
const rateId = await admin.saveRate();
const invoiceId = await admin.importInvoice(invoiceCsv);
const approval = await admin.approveInvoice(invoiceId);
const pullAfterBilling = await crew.loader.pull();
const auditor = createBillingClient(server, crew, await crew.add('auditor'));
const otherProject = await createBillingProject(server);

const QUERY_ARGUMENTS = {
  rates: {},
  invoices: {},
  changedInvoices: {},
  changeLog: {},
  invoice: { invoiceId },
  invoiceCheck: { invoiceId },
  invoiceChanges: { invoiceId },
  invoiceLines: { invoiceId, verdict: 'match' },
  unbilledTotal: { invoiceId },
  unbilledTickets: { invoiceId },
};
const READS = [
  ...Object.entries(QUERY_ARGUMENTS).map(([field, args]) => [
    field,
    (client) => client.queryField(field, args, '__typename'),
  ]),
  ['result.csv', (client) => client.fetchText(`${invoiceId}/result.csv`)],
  ['the uploaded file', (client) => client.fetchText(`${invoiceId}/file`)],
];
const WRITES = Object.entries({
  saveRate: (client) => client.saveRate({ kind: 'haulOut' }),
  removeRate: (client) => client.removeRate(rateId, 1),
  importInvoice: (client) => client.importInvoice(invoiceCsv),
  approveInvoice: (client) =>
    client.submitDecision('approveInvoice', { invoiceId, fingerprint: '' }),
  withdrawApproval: (client) =>
    client.submitDecision('withdrawApproval', {
      invoiceId,
      approvalId: approval.id,
      reason: 'Test',
    }),
  discardInvoice: (client) =>
    client.submitDecision('discardInvoice', { invoiceId, reason: 'Test' }),
});

test('rates, invoices and approvals add nothing to a monitor’s sync', () => {
  expect(pullAfterBilling.changes).toEqual(pullBeforeBilling.changes);
});

describe('an auditor', () => {
  test.each(READS)('can read %s', async (_name, sendRequest) => {
    await expect(sendRequest(auditor)).resolves.toBeTruthy();
  });
  test.each(WRITES)('is denied %s', async (_name, sendRequest) => {
    await expect(sendRequest(auditor)).rejects.toThrow('FORBIDDEN');
  });
});

describe.each([
  ['a loading monitor', crew.loader],
  ['a disposal monitor', crew.tower],
  ['a certifier', crew.certifier],
  ['another project’s admin', otherProject.crew.admin],
])('%s', (_role, member) => {
  test.each([...READS, ...WRITES])('is denied %s', async (_name, sendRequest) => {
    await expect(sendRequest(createBillingClient(server, crew, member))).rejects.toThrow(
      'FORBIDDEN',
    );
  });
});

describe('another project', () => {
  test('cannot read the invoice by its id', async () => {
    await expect(otherProject.admin.checkInvoice(invoiceId)).rejects.toThrow('NOT_FOUND');
  });
  test('cannot reuse the invoice id', async () => {
    await expect(otherProject.admin.importInvoice(invoiceCsv, {}, invoiceId)).rejects.toThrow(
      'CONFLICT',
    );
  });
  test('cannot bill the tickets', async () => {
    const otherInvoiceId = await otherProject.admin.importInvoice(invoiceCsv);
    const { groups } = await otherProject.admin.checkInvoice(otherInvoiceId);
    expect(groups[0].verdict).toBe('unknown');
  });
});
