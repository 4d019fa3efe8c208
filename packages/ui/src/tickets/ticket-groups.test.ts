import { expect, test } from 'vitest';
import { groupTickets, NO_FILTER } from './ticket-groups';

const tickets = [
  { id: 'tomorrow', status: 'closed', at: 200 },
  { id: 'stump', status: 'closed', at: 150, kind: 'stump', debrisTypeId: 'veg' },
  { id: 'dumped', status: 'closed', at: 100, disposalSiteId: 'yard', debrisTypeId: 'veg' },
  { id: 'voided', status: 'void', at: 100 },
  { id: 'forgotten', status: 'open', at: 1, loadSiteId: 'yard' },
];
const listed = (filter) =>
  groupTickets(tickets, { from: 100, to: 200 }, { ...NO_FILTER, ...filter })
    .map((row) => row.id ?? row)
    .join(', ');

test('a day lists its own tickets, and every open one', () => {
  expect(listed({})).toBe('Open · 1, forgotten, Closed · 2, stump, dumped, Void · 1, voided');
});

test('filters combine, and a site matches either end of a trip', () => {
  expect(listed({ siteId: 'yard' })).toBe('Open · 1, forgotten, Closed · 1, dumped');
  expect(listed({ debrisTypeId: 'veg', kind: 'stump' })).toBe('Closed · 1, stump');
});
