import { expect, test } from 'vitest';
import { DUMP, PROJECT_VALUES, SITE_VALUES } from '../../../../../test/support/county';
import { bedOf, placardOf, positionAt } from '../../../../../test/support/facts';
import { minute, offlinePhone, ticketsFrom } from '../../../../../test/support/offline-crew';
import { codeOf, subjectOf } from '../../findings/finding';
import { deriveTruck } from '../../trucks/truck';
import { getFindingEvidence } from './finding-evidence';

const [certifier, loader, tower] = ['AAAA', 'BBBB', 'CCCC'].map(offlinePhone);
// minute(0) is 7:00 AM in the project's time zone.
const certified = certifier.certified(minute(0));
const load = loader.opened(certified, minute(10));
const close = tower.closed(load, 80, minute(40));
const setup = {
  project: PROJECT_VALUES,
  sites: new Map([[close.siteId, SITE_VALUES.dump]]),
  members: new Map([[load.authorId, { displayName: 'Loader' }]]),
};

/** Returns, by label, the evidence for the finding with `code` on the last ticket in `facts`. */
function getEvidence(code, ...facts) {
  const tickets = ticketsFrom([certified, ...facts]);
  const ticket = tickets.at(-1);
  const finding = ticket.findings.find((candidate) => codeOf(candidate) === code);
  const items = getFindingEvidence({
    finding,
    ticket,
    facts: facts.filter(({ ticketId }) => ticketId === ticket.id),
    setup,
    trucks: [deriveTruck([certified, ...facts.filter(({ ticketId }) => !ticketId)])],
    subjectTicket: tickets.find(({ id }) => id === subjectOf(finding)) ?? null,
  });
  return Object.fromEntries(items.map(({ label, value }) => [label, value]));
}

test('an impossible speed shows distance, duration and speed', () => {
  expect(getEvidence('impossibleSpeed', load, tower.closed(load, 80, minute(11)))).toEqual({
    'Straight line': '4.7 mi',
    'Time taken': '1 min',
    Speed: expect.stringMatching(/^28\d mph$/),
  });
});

test('a close before its load shows both times and no speed', () => {
  expect(getEvidence('impossibleSpeed', load, tower.closed(load, 80, minute(5)))).toEqual({
    Opened: '10/01/2026 7:10 AM',
    Closed: '10/01/2026 7:05 AM',
  });
});

test('a close away from its site shows the distance and the radius', () => {
  const position = positionAt({ ...DUMP, lat: DUMP.lat + 0.01 });
  const receipt = { ...minute(41), marks: [`awayFromSite:${close.siteId}`] };
  expect(getEvidence('awayFromSite', load, { ...close, position, receipt })).toEqual({
    'From the site': '1,112 m',
    'Site radius': '400 m',
    'GPS accuracy': '±5 m',
  });
});

test('an altered placard shows the claimed and the certified capacity', () => {
  const job = { work: 'load', truck: { ...placardOf(certified), capacityCy: 40 } };
  expect(getEvidence('capacityMismatch', { ...load, job })).toEqual({
    'Written for': '40 CY',
    Certified: '25 CY',
  });
});

test('a recertification shows the capacity before and after', () => {
  const { truckId } = certified;
  const larger = certifier.certified({ ...minute(5), truckId, bed: bedOf(18, 8, 6, 2) });
  expect(getEvidence('capacityGrew', larger, loader.opened(larger, minute(10)))).toMatchObject({
    Before: '25 CY',
    After: '30 CY',
  });
});

test('an overlap shows this load and the earlier close', () => {
  expect(getEvidence('overlap', load, close, loader.opened(certified, minute(20)))).toEqual({
    'This load': '10/01/2026 7:20 AM',
    'Earlier load dumped': '10/01/2026 7:40 AM',
  });
});

test('a wrong clock shows no previous sync for a device that had never synced', () => {
  const neverSynced = { ...load, syncedAt: 0, receipt: minute(0) };
  expect(Object.keys(getEvidence('clockWrong', neverSynced))).toEqual([
    'Time recorded',
    'Reached the server',
    'Recorded by',
  ]);
});

test('a wrong clock shows the recorded time and the interval that excludes it', () => {
  const backdated = { ...load, syncedAt: minute(30).at, receipt: minute(50) };
  expect(getEvidence('clockWrong', backdated)).toEqual({
    'Previous sync': '10/01/2026 7:30 AM',
    'Time recorded': '10/01/2026 7:10 AM',
    'Reached the server': '10/01/2026 7:50 AM',
    'Recorded by': 'Loader, phone BBBB',
  });
});
