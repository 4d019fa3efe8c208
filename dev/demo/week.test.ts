import { randomUUID } from 'node:crypto';
import { isTicketFact, recordIdOf } from '@debris/core/facts/fact';
import { codeOf } from '@debris/core/findings/finding';
import { isOutside } from '@debris/core/places/boundary';
import { deriveRecord } from '@debris/core/tickets/derive-ticket';
import { checkTrips } from '@debris/core/tickets/trips';
import { ALL_KINDS } from '@debris/core/tickets/work';
import { dayOf } from '@debris/core/time';
import { deriveTruck, truckStatus } from '@debris/core/trucks/truck';
import { expect, test } from 'vitest';
import { COUNTY } from './county';
import { JOBS } from './staff';
import { workWeek } from './week';

const timeZone = 'America/New_York';

function weekEnding(now) {
  const ids = {};
  const idOf = (name) => (ids[name] ??= randomUUID());
  const staff = Object.fromEntries(
    JOBS.map((job, n) => [job, { memberId: idOf(job), deviceId: `${2000 + n}` }]),
  );
  const stage = {
    projectId: idOf('project'),
    now,
    timeZone,
    staff,
    siteId: idOf,
    debrisTypeId: idOf,
  };
  const { facts } = workWeek(stage);
  const recordsOf = (some) =>
    [...new Set(some.map(recordIdOf))].map((id) => some.filter((fact) => recordIdOf(fact) === id));
  const trucks = recordsOf(facts.filter((fact) => !isTicketFact(fact))).map(deriveTruck);
  const known = new Map(Object.values(ids).map((id) => [id, {}]));
  const context = {
    setup: { project: { shortCode: 'DEMO' }, sites: known, debrisTypes: known },
    truck: (id) => trucks.find((truck) => truck.id === id),
  };
  const all = recordsOf(facts.filter(isTicketFact)).flatMap((record) =>
    deriveRecord(record, context),
  );
  const tickets = [null, ...trucks.map(({ id }) => id)].flatMap((truckId) =>
    checkTrips(all.filter((ticket) => ticket.truckId === truckId)),
  );
  return { facts, trucks, tickets };
}

test.each([
  '2026-10-12T00:00:00-04:00',
  '2026-10-12T06:30:00-04:00',
  '2026-11-01T12:00:00-05:00',
  '2027-03-14T23:59:59-04:00',
])('a week ending at %s has every kind of ticket that day, and only the intended faults', (end) => {
  const now = Date.parse(end);
  const { facts, trucks, tickets } = weekEnding(now);
  const today = tickets.filter(({ at }) => dayOf(at, timeZone) === dayOf(now, timeZone));

  expect(new Set(today.map(({ kind }) => kind))).toEqual(new Set(ALL_KINDS));
  expect(new Set(today.map(({ status }) => status))).toEqual(new Set(['open', 'closed', 'void']));
  expect(
    trucks.map((truck) => truckStatus(truck, now)).filter((status) => status !== 'certified'),
  ).toEqual(['expired', 'revoked']);
  expect(tickets.flatMap(({ findings }) => findings.map(codeOf)).sort()).toEqual([
    'closedTwice',
    'debrisTypeChanged',
    'impossibleSpeed',
    'missingLoad',
    'noFix',
    'outOfBoundaryLoad',
    'outOfBoundaryLoad',
  ]);
  expect(facts.filter(({ at }) => at > now)).toEqual([]);
  expect(
    facts.filter((f) => f.position && isOutside(COUNTY, f.position) !== f.outOfBoundary),
  ).toEqual([]);
});
