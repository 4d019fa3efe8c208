import { expect, test } from 'vitest';
import { SITE_VALUES } from '../../../../test/support/county';
import { getAcceptError, sumReleasedQuantities } from './causes';

const HELD_TICKET = {
  kind: 'load',
  status: 'closed',
  quantity: 2000,
  held: true,
  findings: ['projectClosed'],
};

test('released quantities are summed by kind', () => {
  const tickets = [HELD_TICKET, HELD_TICKET, { ...HELD_TICKET, kind: 'haulOut' }];
  expect(sumReleasedQuantities('projectClosed', tickets)).toEqual([
    { kind: 'load', quantity: 4000 },
    { kind: 'haulOut', quantity: 2000 },
  ]);
});

test('a ticket with a second hold releases no quantity', () => {
  const ticket = { ...HELD_TICKET, findings: ['projectClosed', 'wrongTruck'] };
  expect(sumReleasedQuantities('projectClosed', [ticket])).toEqual([]);
});

const CLOSE_ONLY_TICKET = {
  ticketNo: 'CNTY-AAAA-000001',
  loadAt: null,
  disposalSiteId: 'landfill',
};

function getMissingLoadError(overrides, work = ['load', 'haulOut']) {
  const setup = { project: { work }, sites: new Map(Object.entries(SITE_VALUES)) };
  return getAcceptError('missingLoad', [{ ...CLOSE_ONLY_TICKET, ...overrides }], setup);
}

test('a close that may be a haul-out cannot be accepted without its load', () => {
  expect(getMissingLoadError({})).toContain('CNTY-AAAA-000001 may be a haul-out');
});

test.each([
  ['it is at a temporary site', { disposalSiteId: 'dump' }, undefined],
  ['the tower scanned the load copy', { loadAt: 1 }, undefined],
  ['the project has no haul-outs', {}, ['load']],
])('a close can be accepted without its load if %s', (_, overrides, work) => {
  expect(getMissingLoadError(overrides, work)).toBeNull();
});
