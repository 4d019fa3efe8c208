import { afterAll, expect, test } from 'vitest';
import { buildInvoiceCsv, createBillingProject, createTicket } from '../support/billing';
import { officeOf } from '../support/office';
import { createReportsClient, parseCsvRows } from '../support/reports';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);
const { crew, admin: billing } = await createBillingProject(server);
const office = officeOf(crew.admin, crew.projectId);

const DISPLAY_NAME = "Peña's Hauling, Inc.";
const billedTicket = await createTicket(crew, { contractor: 'PEÑAS  HAULING INC' });
await createTicket(crew, { contractor: DISPLAY_NAME });
await createTicket(crew, { contractor: DISPLAY_NAME });
await createTicket(crew, { contractor: 'peñas-hauling (inc)', percentFull: null });
await createTicket(crew, { contractor: 'Gulf Hauling' });

test('the overview totals a contractor under its most frequent spelling', async () => {
  expect((await office.overview()).contractors).toMatchObject([
    { key: 'Gulf Hauling', tickets: 1, quantity: 3600 },
    { key: DISPLAY_NAME, tickets: 3, quantity: 10_800 },
  ]);
});

test('search finds every spelling of a contractor', async () => {
  expect(await office.search({ contractor: DISPLAY_NAME })).toHaveLength(4);
});

test('an export gives every ticket of a contractor the same name', async () => {
  const reports = createReportsClient(server, crew.admin, crew.projectId);
  const rows = parseCsvRows(
    await reports.exportTickets('csv', { contractor: 'peñas hauling inc' }),
  );
  expect(rows.map((row) => row.Contractor)).toEqual(Array(4).fill(DISPLAY_NAME));
});

test('an invoice lists the unbilled tickets of every spelling', async () => {
  const invoiceId = await billing.importInvoice(buildInvoiceCsv([billedTicket]), {
    contractor: 'PEÑAS HAULING INC',
  });
  expect(await billing.queryField('unbilledTotal', { invoiceId }, 'tickets')).toEqual({
    tickets: 2,
  });
});
