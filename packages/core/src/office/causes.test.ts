import { expect, test } from 'vitest';
import { sumReleasedQuantities } from './causes';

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
