import { codeOf } from '@debris/core/findings/finding';
import type { TicketFilter } from '@debris/core/office/ticket-filter';
import { findingsAt, isPayable, type Ticket } from '@debris/core/tickets/ticket';
import { dayOf, HOUR, MINUTE } from '@debris/core/time';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { PROJECT_VALUES } from '../../../../test/support/county';
import { createCrew } from '../../../../test/support/crew';
import { officeOf, SEARCH } from '../../../../test/support/office';
import { startServer } from '../../../../test/support/server';
import { readProject } from './read-project';
import { readSearchTotals } from './search-totals';

const NOW = Date.parse('2026-11-12T17:00Z');
const server = await startServer({ now: () => NOW });
afterAll(server.stop);

const crew = await createCrew(server);
const { projectId, admin, certifier, loader, tower, siteIds, debrisTypeIds } = crew;
const { search } = officeOf(await crew.add('auditor'), projectId);
const early = await crew.add('loadMonitor');

// A ticket an hour, across the end of daylight saving and for more hours than one request covers.
const START = NOW - 400 * HOUR;
const trucks = ['Gulf Hauling', 'Peña & Sons'].map((contractor) =>
  certifier.facts.certified({ at: START, contractor }),
);
await certifier.push(...trucks);
const loads = Array.from({ length: 400 }, (_, n) =>
  (n < 3 ? early : loader).facts.opened(trucks[n % 2], {
    at: START + n * HOUR,
    debrisTypeId: n % 7 ? debrisTypeIds.VEG : debrisTypeIds.MIXED,
    outOfBoundary: n % 11 === 0,
    ...(n % 37 === 0 && { position: null }),
  }),
);
const closes = loads
  .filter((_, n) => n % 50 !== 49)
  .map((load) => tower.facts.closed(load, 80, { at: load.at + 30 * MINUTE }));
await early.push(...loads.slice(0, 3));
await loader.push(...loads.slice(3, 200), loader.facts.unit('stump', { sizeIn: 30 }));
await loader.push(...loads.slice(200));
// Searched while they are open, so that what was noted then has to be brought up to date.
await search({ flag: 'waiting' });
await tower.push(...closes.slice(0, 200));
await tower.push(...closes.slice(200));
await admin.push(
  admin.facts.any({ type: 'voided', ticketId: loads[5].ticketId, reason: 'Test' }),
  admin.facts.any({
    type: 'reviewed',
    ticketId: loads[49].ticketId,
    accepted: ['leftOpen'],
    note: '',
  }),
);
const all = (await crew.tickets()).sort((a, b) => b.at - a.at);
const numbers = (tickets: Ticket[]) => tickets.map(({ ticketNo }) => ticketNo);

function matches(ticket: Ticket, { from = '0', to = '9', ...wanted }: TicketFilter) {
  const day = dayOf(ticket.at, PROJECT_VALUES.timeZone);
  const findings = findingsAt(ticket, NOW);
  const standing = [
    findings.length && 'waiting',
    ticket.held && 'held',
    ticket.accepted.length && 'accepted',
  ];
  const has = {
    ...ticket,
    monitorId: [ticket.loadBy, ticket.closeBy],
    siteId: [ticket.loadSiteId, ticket.disposalSiteId],
    flag: [...findings, ...findings.map(codeOf), ...standing],
  };
  const every = Object.entries(wanted).every(([part, value]) => [has[part]].flat().includes(value));
  return every && day >= from && day <= to;
}

const CHOICES = {
  truckId: trucks.map(({ truckId }) => truckId),
  contractor: ['Peña & Sons', 'Gulf Hauling', "'; --"],
  monitorId: [early.memberId, loader.memberId, tower.memberId, admin.memberId],
  from: ['2026-10-28', '2026-11-01'],
  to: ['2026-11-01', '2026-11-11'],
  siteId: Object.values(siteIds),
  debrisTypeId: [debrisTypeIds.VEG, debrisTypeIds.MIXED],
  kind: ['load', 'stump'],
  status: ['open', 'closed', 'void'],
  flag: ['waiting', 'held', 'accepted', 'leftOpen', 'noFix', 'noFix:opened', 'outOfBoundaryLoad'],
};

async function expectSameAsScan(filter: TicketFilter, limit: number) {
  expect(numbers(await search(filter, limit)), JSON.stringify(filter)).toEqual(
    numbers(all.filter((ticket) => matches(ticket, filter))),
  );
}

test('each filter, alone or with others, finds what a look at every ticket finds', async () => {
  const parts = Object.entries(CHOICES).flatMap(([part, values]) =>
    values.map((value) => [part, value]),
  );
  await expectSameAsScan({}, 90);
  for (const part of parts) await expectSameAsScan(Object.fromEntries([part]), 150);
  const several = fc.subarray(parts, { minLength: 2, maxLength: 3 }).map(Object.fromEntries);
  await fc.assert(fc.asyncProperty(several, fc.integer({ min: 20, max: 200 }), expectSameAsScan), {
    numRuns: 40,
  });
});

test('a request that stops short says where to go on, and nothing is missed', async () => {
  const filter = { kind: 'load' } as const;
  const { searchTickets } = await admin.ask(SEARCH, { projectId, filter, limit: 1000 });
  expect(searchTickets.tickets).toHaveLength(360);
  expect(await search(filter)).toHaveLength(400);
});

test('a number is found however it is typed', async () => {
  const { ticketNo } = await crew.ticket(loads[14].ticketId);
  const [, phone] = ticketNo.split('-');
  for (const number of [ticketNo, ` ${ticketNo.toLowerCase()} `, `${phone} 12`, '#12', '000012']) {
    expect(numbers(await search({ number })), number).toEqual([ticketNo]);
  }
  expect(await search({ number: '2' })).toHaveLength(2);
  expect(await search({ number: '2', monitorId: early.memberId })).toHaveLength(1);
  expect(await search({ number: `OTHER-${phone}-000012` })).toEqual([]);
});

test('another project’s tickets stay out, even when a filter names its truck', async () => {
  const other = await createCrew(server);
  const theirs = officeOf(other.admin, other.projectId);
  expect(await theirs.search({ truckId: trucks[0].truckId })).toEqual([]);
  expect(await theirs.search({ number: '12' })).toEqual([]);
});

test.each([
  [{ filter: { from: '2026-02-30' } }, 'filter.from: Choose a day'],
  [{ filter: { from: '2026-11-02', to: '2026-11-01' } }, 'The last day is before the first'],
  [{ filter: { number: 'truck' } }, 'Type a whole ticket number'],
  [{ filter: { flag: 'odd' } }, 'filter.flag'],
  [{ filter: { truck: '101' } }, 'truck'],
  [{ filter: {}, cursor: 'next' }, 'Not a cursor'],
  [{ filter: {}, limit: 5000 }, '1–1,000'],
])('%j is refused with its cause', async (search, cause) => {
  const { code, errors } = await admin.attempt(SEARCH, { projectId, ...search });
  expect([code, errors[0].message]).toEqual(['BAD_INPUT', expect.stringContaining(cause)]);
});

const project = await readProject(server.db, projectId);
const fetchTotals = (filter: TicketFilter, scanLimit?: number) =>
  readSearchTotals(server.db, { project, filter, now: NOW }, scanLimit);

function getExpectedTotals(filter: TicketFilter) {
  const tickets = all.filter((ticket) => matches(ticket, filter));
  const payable = CHOICES.kind.flatMap((kind) => {
    const group = tickets.filter((ticket) => ticket.kind === kind && isPayable(ticket));
    const quantity = group.reduce((sum, ticket) => sum + ticket.quantity, 0);
    return group.length > 0 ? { kind, tickets: group.length, quantity } : [];
  });
  return { ticketCount: tickets.length, payable };
}

const buildFilters = (keys: string[]): TicketFilter[] => [
  {},
  ...keys.flatMap((key) => CHOICES[key].map((value) => ({ [key]: value }))),
];

test('the totals of a filter are the sums of the tickets that it matches', async () => {
  for (const filter of buildFilters(Object.keys(CHOICES))) {
    expect(await fetchTotals(filter), JSON.stringify(filter)).toEqual(getExpectedTotals(filter));
  }
});

test('over the scan limit, the payable sums come from the totals table', async () => {
  for (const filter of buildFilters([
    'contractor',
    'from',
    'to',
    'siteId',
    'debrisTypeId',
    'kind',
  ])) {
    const expected = { ...getExpectedTotals(filter), ticketCount: null };
    expect(await fetchTotals(filter, 10), JSON.stringify(filter)).toEqual(expected);
  }
});

test('over the scan limit, a filter that the totals table cannot serve has no sums', async () => {
  expect(await fetchTotals({ monitorId: early.memberId }, 10)).toEqual({
    ticketCount: null,
    payable: null,
  });
});
