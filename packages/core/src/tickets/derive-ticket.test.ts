import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { CURB } from '../../../../test/support/county';
import { bedOf, placardOf, positionAt } from '../../../../test/support/facts';
import { minute, offlinePhone, ticketsFrom } from '../../../../test/support/offline-crew';
import { codeOf } from '../findings/finding';
import { DAY, HOUR } from '../time';
import { findingsAt, isPayable } from './ticket';

const [admin, certifier, loader, tower, otherTower] = ['AAAA', 'CCCC', '7F2A', 'TTTT', 'VVVV'].map(
  offlinePhone,
);
const truck = certifier.certified();
const { truckId } = truck;
const load = loader.opened(truck, minute(10));
const { ticketId } = load;
const close = tower.closed(load, 80, minute(40));

const ticketOf = (...facts) => ticketsFrom(facts).find(({ id }) => id === ticketId);
const codesOf = (ticket) => ticket.findings.map(codeOf);
const byAdmin = (body, at = 500) => admin.any({ ticketId, ...body }, minute(at));
const total = (...facts) =>
  ticketsFrom(facts)
    .filter(isPayable)
    .reduce((sum, t) => sum + t.quantity, 0);

function trip(from, to, changes) {
  const opened = loader.opened(truck, { ...minute(from), ...changes });
  return [opened, tower.closed(opened, 80, minute(to))];
}

test('a usual trip is open, then closed and payable with no finding', () => {
  expect(ticketOf(truck, load)).toMatchObject({ ticketNo: 'CNTY-7F2A-000001', status: 'open' });
  expect(ticketOf(truck, load, close)).toMatchObject({
    status: 'closed',
    distance: 47,
    findings: [],
  });
  expect(total(truck, load, close)).toBe(2000);
});

test('order and repeats change nothing', () => {
  const facts = [
    ...[truck, load, close, ...trip(30, 70), ...trip(90, 120)],
    otherTower.closed(load, 50, minute(40)),
    certifier.certified({ truckId, bed: bedOf(20, 8, 5), ...minute(80) }),
    loader.any({ type: 'printed', ticketId, copy: 'load', reprint: false }),
    byAdmin({ type: 'corrected', changes: { distance: 61 }, reason: 'By road' }),
    byAdmin({ type: 'corrected', changes: { distance: 62 }, reason: 'By road' }),
  ];
  const length = facts.length * 2;
  fc.assert(
    fc.property(fc.shuffledSubarray([...facts, ...facts], { minLength: length }), (shuffled) => {
      expect(ticketsFrom(shuffled)).toEqual(ticketsFrom(facts));
    }),
  );
});

describe('two closes', () => {
  const earlier = otherTower.closed(load, 40, { at: minute(35).at + HOUR, offset: -HOUR });

  test('keep the first by the corrected clock, flagged', () => {
    expect(ticketOf(truck, load, close, earlier)).toMatchObject({
      quantity: 1000,
      held: false,
      findings: ['closedTwice'],
    });
  });

  test('follow an admin’s choice, even against an earlier one that comes later', () => {
    const choice = byAdmin({ type: 'closeChosen', closeId: close.id });
    expect(total(truck, load, close, choice, earlier)).toBe(2000);
  });

  test('lose to a void made before either', () => {
    const voided = byAdmin({ type: 'voided', reason: 'Ineligible' }, 15);
    expect(ticketOf(truck, load, voided, close)).toMatchObject({
      status: 'void',
      voidReason: 'Ineligible',
    });
    expect(total(truck, load, voided, close)).toBe(0);
  });

  test('leave one when the other is moved away', () => {
    const moved = byAdmin({
      type: 'closeMoved',
      closeId: earlier.id,
      toTicketId: ticketId,
      reason: 'Stray',
    });
    expect(ticketOf(truck, load, close, earlier, moved)).toMatchObject({
      quantity: 2000,
      findings: [],
    });
  });
});

describe('paper', () => {
  const smaller = certifier.certified({ truckId, bed: bedOf(18, 6, 5), ...minute(5) });

  test('gives an offline tower the whole ticket, held until the records arrive', () => {
    const summary = { ...load, work: 'load', monitorId: load.authorId, point: CURB };
    const scanned = tower.closed(load, 80, {
      ...minute(40),
      paper: { truck: placardOf(truck), load: summary },
    });
    const { findings, held, version, loadAccuracyM, deviceId, closeId, ...whole } = ticketOf(
      truck,
      load,
      close,
    );
    expect(ticketOf(scanned)).toMatchObject({ ...whole, held: true });
  });

  test('from an old, larger certification is held, and once accepted pays the true capacity', () => {
    const ticket = ticketOf(truck, smaller, load, close);
    expect(codesOf(ticket)).toEqual(['capacityMismatch']);
    expect(total(truck, smaller, load, close)).toBe(0);
    const accepted = byAdmin({ type: 'reviewed', accepted: ticket.findings, note: '' });
    expect(total(truck, smaller, load, close, accepted)).toBe(1600);
  });

  test.each([{}, { certificationId: randomUUID() }])(
    'that is forged (%#) never sets the quantity',
    (more) => {
      const forged = {
        ...load,
        job: { work: 'load', truck: { ...load.job.truck, capacityCy: 90, ...more } },
      };
      const ticket = ticketOf(truck, forged, close);
      expect(ticket.held).toBe(true);
      expect(
        total(
          truck,
          forged,
          close,
          byAdmin({ type: 'reviewed', accepted: ticket.findings, note: '' }),
        ),
      ).toBe(2000);
    },
  );
});

describe('only loading checks the certification', () => {
  const revoke = (at) => admin.any({ type: 'revoked', truckId, reason: 'Altered' }, minute(at));

  test('a truck revoked before loading is held, and after it is not', () => {
    expect(codesOf(ticketOf(truck, revoke(5), load, close))).toEqual(['truckRevoked']);
    expect(total(truck, revoke(20), load, close)).toBe(2000);
  });

  test('a truck that expires on the road may still dump', () => {
    const expiry = 90 * 24 * 60;
    expect(total(truck, ...trip(expiry - 5, expiry + 25))).toBe(2000);
    expect(ticketsFrom([truck, ...trip(expiry + 5, expiry + 35)]).map(codesOf)).toEqual([
      ['truckExpired'],
    ]);
  });
});

describe('one load on several tickets', () => {
  test('is paid once', () => {
    expect(total(truck, load, close, ...trip(15, 45))).toBe(2000);
    expect(total(truck, load, close, trip(12, 0)[0], ...trip(15, 45))).toBe(2000);
    expect(total(truck, ...trip(1, 1.5), ...trip(1.2, 1.7))).toBe(2000);
  });

  test('is not suspected over a minute between two clocks', () => {
    expect(total(truck, load, close, ...trip(39, 70))).toBe(4000);
  });

  test('after “back empty” is held until the earlier ticket is void or was closed in time', () => {
    const again = trip(60, 90, {
      job: { ...load.job, backEmpty: { ticketId, reason: 'Lost copy' } },
    });
    expect(total(truck, load, ...again)).toBe(0);
    expect(total(truck, load, ...again, byAdmin({ type: 'voided', reason: 'Never dumped' }))).toBe(
      2000,
    );
    expect(total(truck, load, ...again, close)).toBe(4000);
    expect(total(truck, load, ...again, tower.closed(load, 80, minute(95)))).toBe(2000);
  });
});

test.each([
  ['noFix', true, { position: null }, {}],
  ['mockLocation', true, { position: { ...positionAt(CURB), mocked: true } }, {}],
  ['wrongTruck', true, {}, { truckId: randomUUID() }],
  ['roughPosition', false, { position: { ...positionAt(CURB), approximate: true } }, {}],
  ['outOfBoundaryLoad', false, { outOfBoundary: true }, {}],
  ['outOfBoundaryClose', false, {}, { outOfBoundary: true }],
  ['samePerson', false, {}, { authorId: load.authorId }],
  ['impossibleSpeed', false, {}, minute(11)],
  ['clockWrong', false, { syncedAt: minute(20).at }, {}],
  ['clockWrong', false, {}, { receipt: minute(30) }],
])('%s is found, and holds the ticket: %s', (code, held, atLoad, atClose) => {
  const ticket = ticketOf(truck, { ...load, ...atLoad }, { ...close, ...atClose });
  expect([codesOf(ticket), ticket.held]).toEqual([[code], held]);
});

test('a ticket still open after a day is flagged', () => {
  expect(findingsAt(ticketOf(truck, load), load.at + DAY)).toEqual([]);
  expect(findingsAt(ticketOf(truck, load), load.at + DAY + 1)).toEqual(['leftOpen']);
});

test('the monitor’s own load replaces one entered from paper', () => {
  const entered = { ...minute(12), monitorId: load.authorId, reason: 'Phone lost' };
  const fromPaper = admin.opened(truck, { ticketId, position: null, entered, ...minute(500) });
  expect(ticketOf(truck, fromPaper, close)).toMatchObject({
    loadAt: entered.at,
    loadBy: load.authorId,
    findings: [],
  });
  expect(ticketsFrom([truck, fromPaper, close, load])).toMatchObject([
    { loadAt: load.at, findings: [] },
  ]);
});

test.each([
  ['leaner', { sizeIn: 14 }, 100],
  ['hanger', { sizeIn: 3, count: 4 }, 100],
  ['stump', { sizeIn: 36 }, 930],
  ['whiteGoods', { count: 3 }, 300],
])('a %s ticket is complete as one fact', (kind, measured, quantity) => {
  expect(ticketsFrom([loader.unit(kind, measured)])).toMatchObject([
    { kind, status: 'closed', quantity, findings: [] },
  ]);
});
