import { EXPORT_FORMATS } from '@debris/core/reports/report';
import { isPayable } from '@debris/core/tickets/ticket';
import { unzipSync } from 'fflate';

import { afterAll, expect, test } from 'vitest';
import { createBillingClient } from '../../../../test/support/billing';
import { LANDFILL } from '../../../../test/support/county';
import { createCrew } from '../../../../test/support/crew';
import { bedOf, positionAt } from '../../../../test/support/facts';
import { createReportsClient, parseCsvRows, ROW_PARSERS } from '../../../../test/support/reports';
import { startServer } from '../../../../test/support/server';

// New York's clocks go back at 06:00 UTC on 1 November 2026, so that day has 25 hours.
const server = await startServer({ now: () => Date.parse('2026-11-02T20:00Z') });
afterAll(server.stop);

/** Expected quantities, independent of the code. Truck 1 is 27 CY; truck 2 is 20 CY, no tailgate. */
const LOADS = [
  { closed: '2026-10-31T15:00:00Z', day: '2026-10-31', truck: 0, percentFull: 85, cy: 23.0 },
  { closed: '2026-11-01T03:59:59Z', day: '2026-10-31', truck: 0, percentFull: 100, cy: 27.0 },
  { closed: '2026-11-01T04:00:00Z', day: '2026-11-01', truck: 1, percentFull: 85, cy: 14.5 },
  { closed: '2026-11-01T05:30:00Z', day: '2026-11-01', truck: 0, percentFull: 55, cy: 14.9 },
  { closed: '2026-11-01T06:30:00Z', day: '2026-11-01', truck: 0, percentFull: 75, cy: 20.3 },
  { closed: '2026-11-02T04:59:59Z', day: '2026-11-01', truck: 1, percentFull: 65, cy: 11.1 },
  { closed: '2026-11-02T05:00:00Z', day: '2026-11-02', truck: 0, percentFull: 45, cy: 12.2 },
];
const DAYS = ['2026-10-31', '2026-11-01', '2026-11-02'];
const WEIGHED = { closed: '2026-11-01T20:00Z', day: '2026-11-01', tons: 10.26 };

const sumDecimals = (values: unknown[]) =>
  values.reduce<number>((total, value) => total + Math.round(Number(value) * 100), 0) / 100;
const getLoadsOn = (day: string) => LOADS.filter((load) => load.day === day);
const sumCy = (loads: typeof LOADS) => sumDecimals(loads.map(({ cy }) => cy));
const formatTotal = (loads: typeof LOADS) => `${loads.length} ${sumCy(loads).toFixed(1)} CY`;

async function createThreeDayProject() {
  const crew = await createCrew(server);
  const { admin, certifier, loader, tower } = crew;
  const at = Date.parse('2026-10-30');
  const trucks = [
    certifier.facts.certified({ at, truckNumber: '1', bed: bedOf(18, 8, 5) }),
    certifier.facts.certified({ at, truckNumber: '2', bed: bedOf(15, 9, 4), noTailgate: true }),
  ];
  await certifier.push(...trucks);
  async function recordTrip(truck, closed: string, percentFull: number, changes = {}) {
    const opened = loader.facts.opened(truck, { at: Date.parse(closed) - 30 * 60_000 });
    await loader.push(opened);
    await tower.push(
      tower.facts.closed(opened, percentFull, { at: Date.parse(closed), ...changes }),
    );
    return opened.ticketId;
  }
  for (const { truck, closed, percentFull } of LOADS)
    await recordTrip(trucks[truck], closed, percentFull);
  await recordTrip(trucks[1], WEIGHED.closed, 0, {
    siteId: crew.siteIds.landfill,
    position: positionAt(LANDFILL),
    measure: { by: 'weight', grossLb: 50_510, tareLb: 30_000, receiptNo: 'R-1' },
  });

  // Not payable: a void ticket, a ticket of an uncertified truck, and an open ticket.
  const ticketId = await recordTrip(trucks[0], '2026-11-01T15:00Z', 90);
  await admin.push(admin.facts.any({ type: 'voided', ticketId, reason: 'Written twice' }));
  await recordTrip(certifier.facts.certified({ at }), '2026-11-01T16:00Z', 90);
  await loader.push(loader.facts.opened(trucks[0], { at: Date.parse('2026-11-02T19:00Z') }));
  return crew;
}

const RATE_CENTS = 850;
const crew = await createThreeDayProject();
const { admin, projectId, siteIds } = crew;
const reports = createReportsClient(server, admin, projectId);
const billing = createBillingClient(server, crew, admin);
await billing.saveRate({ bands: [{ upTo: null, cents: RATE_CENTS }] });

function expectExportTotals(rows: Record<string, unknown>[]) {
  const sumQuantity = (kind: string, day: string) =>
    sumDecimals(
      rows
        .filter((row) => row.Kind === kind && row.Day === day)
        .map((row) => row['Payable quantity']),
    );
  for (const day of DAYS) expect(sumQuantity('Load', day)).toBe(sumCy(getLoadsOn(day)));
  expect(sumQuantity('Load by weight', WEIGHED.day)).toBe(WEIGHED.tons);
  const amounts = rows.filter((row) => row.Kind === 'Load').map((row) => row['Amount ($)']);
  expect(sumDecimals(amounts)).toBe((sumCy(LOADS) * RATE_CENTS) / 100);
}

test('overview totals match', async () => {
  const { overview } = await admin.ask(
    `query ($projectId: UUID!) { overview(projectId: $projectId) {
      days { day kind quantity } contractors { kind tickets quantity quantityToday }
    } }`,
    { projectId },
  );
  expect(overview.contractors).toEqual([
    { kind: 'load', tickets: LOADS.length, quantity: sumCy(LOADS) * 100, quantityToday: 1220 },
    { kind: 'loadByWeight', tickets: 1, quantity: 1026, quantityToday: 0 },
  ]);
  for (const day of DAYS) {
    const total = overview.days.find((row) => row.day === day && row.kind === 'load');
    expect(total.quantity / 100).toBe(sumCy(getLoadsOn(day)));
  }
});

test.for(DAYS)('search results match on %s', async (day) => {
  const { searchTickets } = await admin.ask(
    `query ($projectId: UUID!, $filter: JSON!) {
      searchTickets(projectId: $projectId, filter: $filter) { tickets }
    }`,
    { projectId, filter: { from: day, to: day, kind: 'load' } },
  );
  const quantities = searchTickets.tickets.filter(isPayable).map(({ quantity }) => quantity / 100);
  expect(sumDecimals(quantities)).toBe(sumCy(getLoadsOn(day)));
});

test('an invoice that bills every ticket is approved for the payable loads only', async () => {
  const rows = (await crew.tickets()).map(({ ticketNo }) => `${ticketNo},1000.00`);
  const invoiceId = await billing.importInvoice(['Ticket,Amount', ...rows].join('\n'));
  expect((await billing.checkInvoice(invoiceId)).approvedCents).toBe(sumCy(LOADS) * RATE_CENTS);
});

test.for(DAYS)('daily report totals match on %s', async (day) => {
  const text = await reports.downloadPdfText({ is: 'daily', day });
  const loadsToDate = LOADS.filter((load) => load.day <= day);
  const expected = `${formatTotal(getLoadsOn(day))} ${formatTotal(loadsToDate)}`;
  for (const group of ['Load', 'Vegetative', 'Zone 1', 'Fairground', 'Gulf Hauling']) {
    expect(text).toContain(`${group} ${expected}`);
  }
  expect(text.includes('Load by weight 1 10.26 tons 1 10.26 tons')).toBe(day === WEIGHED.day);
});

test.for(DAYS)('tower log rows and total match on %s', async (day) => {
  const text = await reports.downloadPdfText({ is: 'towerLog', siteId: siteIds.dump, day });
  const quantities = [...text.matchAll(/% full ([\d.]+) CY/g)].map((match) => Number(match[1]));
  expect(quantities).toEqual(getLoadsOn(day).map(({ cy }) => cy));
  expect(text).toContain(`Load ${formatTotal(getLoadsOn(day))}`);
});

test.for([
  ['distinguishes the repeated hour', /1:30 AM EDT.*1:30 AM EST/],
  ['marks void and held loads', /VOID.*HELD/],
] as const)('the tower log %s', async ([, expected]) => {
  const request = { is: 'towerLog', siteId: siteIds.dump, day: '2026-11-01' } as const;
  expect(await reports.downloadPdfText(request)).toMatch(expected);
});

test.for(EXPORT_FORMATS)('%s export totals match', async (format) => {
  expectExportTotals(await ROW_PARSERS[format](await reports.exportTickets(format)));
});

test.for(EXPORT_FORMATS)('%s export marks the tickets that are not payable', async (format) => {
  const rows = await ROW_PARSERS[format](await reports.exportTickets(format));
  const statuses = rows.filter((row) => row.Payable === 'No').map((row) => row.Status);
  expect(statuses).toEqual(['Void', 'Held', 'Open']);
});

test('a payable ticket without a rate exports "No rate" instead of zero', async () => {
  const rows = parseCsvRows(await reports.exportTickets('csv', { kind: 'loadByWeight' }));
  expect(rows).toMatchObject([{ 'Amount ($)': 'No rate' }]);
});

test.for(DAYS)('an export filtered to %s matches', async (day) => {
  const rows = parseCsvRows(
    await reports.exportTickets('csv', { from: day, to: day, kind: 'load' }),
  );
  expect(sumDecimals(rows.map((row) => row['Payable quantity']))).toBe(sumCy(getLoadsOn(day)));
});

test('close-out archive totals match', async () => {
  const archive = unzipSync(await reports.downloadReport({ is: 'closeOut' }));
  expectExportTotals(ROW_PARSERS.csv(archive['tickets.csv']));
  expectExportTotals(await ROW_PARSERS.xlsx(archive['tickets.xlsx']));
  expect(String(Buffer.from(archive['README.txt']))).toContain('Load: 123.0 CY (tickets: 7)');
});
