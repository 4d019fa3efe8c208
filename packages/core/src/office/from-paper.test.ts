import { expect, test } from 'vitest';
import { COUNTY } from '../../../../test/support/county';
import { bedOf } from '../../../../test/support/facts';
import { minute, offlinePhone, ticketsFrom } from '../../../../test/support/offline-crew';
import { deriveTruck } from '../trucks/truck';
import { clockTimeSchema, instantOf } from './clock-time';
import { correctionFormSchema } from './correction';
import { createPaperFormSchema } from './from-paper';

const [office, loader, tower] = ['AAAA', 'BBBB', 'CCCC'].map(offlinePhone);
const certified = office.certified(minute(0));
const larger = office.certified({
  ...minute(300),
  truckId: certified.truckId,
  bed: bedOf(20, 8, 8),
});
const opened = loader.opened(certified, minute(60));
const closed = tower.closed(opened, 80, minute(100));

const end = { day: '2026-10-01', point: '', debrisTypeId: opened.debrisTypeId, address: '' };
const PAPER = {
  number: 'cnty bbbb 1',
  truckId: certified.truckId,
  work: 'load',
  load: { ...end, siteId: opened.siteId, monitorId: opened.authorId, time: '8:00 am' },
  close: {
    ...end,
    siteId: closed.siteId,
    monitorId: closed.authorId,
    time: '0840',
    measure: closed.measure,
  },
  reason: 'Phone lost',
};

function enter(onRecord, changes = {}) {
  const { data, error } = createPaperFormSchema({
    project: { shortCode: 'CNTY', timeZone: 'America/New_York' },
    boundary: COUNTY,
    trucks: [deriveTruck([certified, larger])],
    ticket: ticketsFrom([certified, ...onRecord])[0] ?? null,
    facts: onRecord,
    now: minute(600).at,
  }).safeParse({ ...PAPER, ...changes });
  const entered = data?.facts.map((body) => office.any(body, minute(600))) ?? [];
  const errors = error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  return { facts: [certified, larger, ...onRecord, ...entered], entered, errors };
}

test.each([
  ['both halves', [], ['opened', 'closed']],
  ['the close', [opened], ['closed']],
  ['the load', [closed], ['opened']],
])('%s from paper gives the ticket that the phones would have, once', (_, onRecord, types) => {
  const { facts, entered } = enter(onRecord);
  const expected = {
    id: opened.ticketId,
    loadAt: opened.at,
    loadBy: opened.authorId,
    closeAt: closed.at,
    closeBy: closed.authorId,
    quantity: 2000,
    held: false,
  };
  expect(entered.map(({ type }) => type)).toEqual(types);
  expect(ticketsFrom(facts)).toMatchObject([{ ...expected, findings: [] }]);
  expect(ticketsFrom([...facts, opened, closed])).toMatchObject([expected]);
});

test('a position typed from paper is checked against the boundary', () => {
  const { facts } = enter([], { load: { ...PAPER.load, point: '26.9, -81.87' } });
  expect(ticketsFrom(facts)).toMatchObject([{ loadLat: 26.9, findings: ['outOfBoundaryLoad'] }]);
});

test.each([
  [{ number: 'CITY-BBBB-1' }, 'number: This project’s numbers begin with CNTY'],
  [{ number: '1' }, 'number: Type the whole ticket number'],
  [
    { close: { ...PAPER.close, time: '7:30 am' } },
    'close.time: A load is dumped after it is loaded',
  ],
  [{ close: { ...PAPER.close, time: '11 pm' } }, 'close.time: That is in the future'],
  [{ load: { ...PAPER.load, time: '6 am' } }, 'load.time: The truck was not certified yet'],
  [{ load: { ...PAPER.load, time: '8:00' } }, 'load.time: Add AM or PM'],
  [{ load: { ...PAPER.load, time: '14:00 am' } }, 'load.time: Type a time, such as 2:35 PM'],
])('a slip is named beside its field: %#', (changes, error) => {
  expect(enter([], changes).errors).toEqual([error]);
});

test('a time is read as people type it, in the project’s zone', () => {
  const typed = ['2:35 PM', '235p', '14:35', '2.35 p.m.', '1435', '12:05 am', '12 PM', '00:05'];
  expect(typed.map((time) => clockTimeSchema.parse(time))).toEqual([
    875, 875, 875, 875, 875, 5, 720, 5,
  ]);
  expect(instantOf('2026-11-01', 875, 'America/New_York')).toBe(Date.parse('2026-11-01T19:35Z'));
});

test('a correction records only what differs', () => {
  const [ticket] = ticketsFrom([certified, opened, closed]);
  const changesOf = (typed) =>
    correctionFormSchema(ticket).parse({ ...ticket, reason: 'Photo', ...typed }).changes;
  expect(changesOf({ measure: { ...ticket.measure, grossLb: null } })).toEqual({});
  expect(changesOf({ distance: 0, address: ' 1 Main St ' })).toEqual({
    distance: 0,
    address: '1 Main St',
  });
});
