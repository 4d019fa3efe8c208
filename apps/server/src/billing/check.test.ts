import { parse } from 'csv-parse/sync';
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

// One read-only fixture: an invoice with a row for every verdict.
const { crew, admin, rateId } = await createBillingProject(server);
await admin.saveRate({ debrisTypeId: crew.debrisTypeIds.VEG }, rateId, 1);
const [matching, overbilled, wrongBand, underbilled, paid, voided, unbilled] = await Promise.all(
  Array.from({ length: 7 }, () => createTicket(crew)),
);
const open = await createTicket(crew, { percentFull: null });
const held = await createTicket(crew, { load: { position: null } });
const otherContractor = await createTicket(crew, { contractor: 'Peña & Nguyễn' });
const unpriced = await createTicket(crew, { load: { debrisTypeId: crew.debrisTypeIds.SAND } });
const unknown = { ticketNo: '@SUM(A1)' };
await voidTicket(crew, voided, '=1+1');
await admin.approveInvoice(await admin.importInvoice(buildInvoiceCsv([paid]), { number: '1041' }));

const abbreviatedTicketNo = matching.ticketNo.slice(crew.shortCode.length + 1).toLowerCase();
const invoiceCsv = [
  'Ticket,Truck,Miles,Quantity,Rate,Amount',
  `${abbreviatedTicketNo},0${matching.truckNumber},5.5,36,8.85,318.60`,
  `${overbilled.ticketNo},9,,48,8.85,424.80`,
  `${wrongBand.ticketNo},,17,36,9.95,358.20`,
  `${underbilled.ticketNo},,,,,300`,
  ...[matching, paid, voided, open, held, otherContractor, unpriced, unknown].map(
    ({ ticketNo }) => `${ticketNo},,,36,8.85,318.60`,
  ),
  'Discount,,,,,-10',
].join('\n');
const invoiceId = await admin.importInvoice(invoiceCsv, { contractor: 'GULF HAULING' });
const check = await admin.checkInvoice(invoiceId);
const resultRows = parse(await admin.fetchText(`${invoiceId}/result.csv`), {
  columns: true,
  bom: true,
});
const rowsByResult = Object.fromEntries(resultRows.map((row) => [row.Result, row]));

test.each([
  [2, 'match', 31_860, []],
  [
    3,
    'differs',
    31_860,
    [
      'Quantity: billed 48, ticket 36.0 CY.',
      'Amount: $106.20 over the ticket’s $318.60.',
      `Truck: billed 9, ticket ${overbilled.truckNumber}.`,
    ],
  ],
  [
    4,
    'differs',
    31_860,
    [
      'Rate: billed $9.95, contract $8.85 for 4.7 miles in a straight line, billed as 17.0 miles.',
      'Amount: $39.60 over the ticket’s $318.60.',
    ],
  ],
  [5, 'differs', 30_000, ['Amount: $18.60 under the ticket’s $318.60.']],
  [6, 'repeat', 0, ['Already billed on row 2.']],
  [7, 'earlier', 0, ['$318.60 was approved on invoice 1041.']],
  [8, 'void', 0, ['=1+1']],
  [9, 'open', 0, ['The load has not been closed.']],
  [10, 'held', 0, [expect.stringMatching(/GPS|location|position/i)]],
  [11, 'otherContractor', 0, ['The ticket names Peña & Nguyễn.']],
  [12, 'noRate', 0, ['No rate covers this work, debris type and contractor.']],
  [13, 'unknown', 0, ['No ticket has this number.']],
  [14, 'credit', -1000, ['Taken off in full.']],
])('row %i has the verdict %s and approves %i cents', (row, verdict, approvedCents, notes) => {
  const { lines } = check.groups.find((group) => group.verdict === verdict);
  expect(lines.find((line) => line.row === row)).toMatchObject({ approvedCents, notes });
});

test('the totals are the sums of the rows', () => {
  expect(check).toMatchObject({ billedCents: 394_040, approvedCents: 124_580 });
});

test('the result CSV has every row, the total and the unbilled tickets', () => {
  expect(resultRows).toHaveLength(15);
  expect(rowsByResult).toMatchObject({
    Matches: { 'Invoice row': '2', 'Ticket number': matching.ticketNo, 'Contract rate': '8.85' },
    'No rate': { 'Ticket amount': 'No rate' },
    Credit: { 'Amount to approve': '-10.00' },
    Total: { 'Billed amount': '3940.40', 'Amount to approve': '1245.80' },
    'Not billed': { 'Ticket number': unbilled.ticketNo, 'Ticket amount': '318.60' },
  });
});

test('the result CSV escapes formulas', () => {
  expect(rowsByResult.Void.Explanation).toBe("'=1+1");
  expect(rowsByResult.Unknown['Ticket number']).toBe("'@SUM(A1)");
});

test('the result CSV preserves diacritics', () => {
  expect(rowsByResult['Another contractor’s'].Explanation).toContain('Peña & Nguyễn');
});

test('the uploaded file is stored unchanged', async () => {
  expect(await admin.fetchText(`${invoiceId}/file`)).toBe(invoiceCsv);
});
