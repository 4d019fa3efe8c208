import { acceptOnCertifications, acceptOnTickets } from '@debris/core/office/causes';
import { moveClose } from '@debris/core/office/move-close';
import { DAY, HOUR, MINUTE } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import { apiAt } from '../../../../test/support/api';
import { createCrew } from '../../../../test/support/crew';
import { bedOf } from '../../../../test/support/facts';
import { officeOf, OVERVIEW, REVIEW_QUEUE, SEARCH } from '../../../../test/support/office';
import { startServer } from '../../../../test/support/server';

const NOW = Date.parse('2026-11-12T22:00Z');
const server = await startServer({ now: () => NOW });
afterAll(server.stop);

const ago = (hours: number) => ({ at: NOW - hours * HOUR });
const SET_ASIDE = `query ($projectId: UUID!) {
  setAside(projectId: $projectId) { digest title details reason sent sentBy note }
}`;
const DEALT_WITH = `mutation ($projectId: UUID!, $digest: String!, $note: String!) {
  markDealtWith(projectId: $projectId, digest: $digest, note: $note)
}`;

async function openOffice() {
  const crew = await createCrew(server);
  const truck = crew.certifier.facts.certified({ at: NOW - 9 * DAY });
  await crew.certifier.push(truck);
  const office = officeOf(crew.admin, crew.projectId);
  return {
    ...crew,
    ...office,
    certified: truck,
    record: (bodies) => crew.admin.push(...bodies.map((body) => crew.admin.facts.any(body))),
    total: async () => (await office.overview()).sites[0]?.quantity ?? 0,
  };
}

test('one cause is settled in one step, and what else is wrong goes on waiting', async () => {
  const { loader, tower, certified, queue, search, record } = await openOffice();
  const loads = [9, 8, 7].map((hours) =>
    loader.facts.opened(certified, { ...ago(hours), syncedAt: NOW, outOfBoundary: hours === 8 }),
  );
  await loader.push(
    ...loads,
    loader.facts.opened(certified, ago(30)),
    loader.facts.opened(certified, ago(1)),
  );
  await tower.push(
    ...loads.map((load) => tower.facts.closed(load, 80, { at: load.at + 90 * MINUTE })),
  );
  const cause = `clockWrong:${loader.deviceId}` as const;
  expect(await queue()).toEqual({ [cause]: 3, overlap: 2, outOfBoundaryLoad: 1, leftOpen: 1 });

  for (const flag of [cause, 'overlap', 'leftOpen'] as const) {
    await record(acceptOnTickets(flag, await search({ flag }), { note: 'Seen', now: NOW }));
  }
  expect(await queue()).toEqual({ outOfBoundaryLoad: 1 });
});

test('accepting a certification settles the tickets that were loaded under it', async () => {
  const { certifier, loader, certified, truck, queue, record } = await openOffice();
  const larger = certifier.facts.certified({
    ...ago(9),
    truckId: certified.truckId,
    bed: bedOf(20, 8, 7),
  });
  await certifier.push(larger);
  await loader.push(loader.facts.opened(larger, ago(2)));
  const cause = `capacityGrew:${larger.id}` as const;
  expect(await queue()).toEqual({ [cause]: 1 });
  await record(acceptOnCertifications(cause, [await truck(larger.truckId)], 'Remeasured'));
  expect(await queue()).toEqual({});
});

test('a moved close is paid once, and the ticket it left still takes its own load', async () => {
  const { loader, tower, certified, ticket, queue, record, total } = await openOffice();
  const right = loader.facts.opened(certified, ago(5));
  const wrong = loader.facts.opened(certified, ago(2));
  const stray = tower.facts.closed(wrong, 80, ago(4));
  await loader.push(right);
  await tower.push(stray);
  await record([
    { type: 'reviewed', ticketId: wrong.ticketId, accepted: ['missingLoad'], note: '' },
  ]);
  expect(await total()).toBe(2000);

  await record(
    Object.values(moveClose(stray, await ticket(wrong.ticketId), right.ticketId, 'Mistyped')),
  );
  expect(await ticket(right.ticketId)).toMatchObject({
    quantity: 2000,
    closeAt: stray.at,
    closeBy: tower.memberId,
  });
  expect(await ticket(wrong.ticketId)).toMatchObject({
    status: 'void',
    voidReason: 'Mistyped',
    quantity: null,
  });
  expect([await total(), await queue()]).toEqual([2000, {}]);

  await loader.push(wrong);
  expect(await ticket(wrong.ticketId)).toMatchObject({ status: 'open', voidReason: null });
  await tower.push(tower.facts.closed(wrong, 100, ago(1)));
  expect([await total(), await queue()]).toEqual([4500, {}]);
});

test('high calls are noted once however many ask, reach phones, and stay accepted', async () => {
  const { add, loader, tower, certified, queue, search, record } = await openOffice();
  const generous = await add('disposalMonitor');
  const loads = Array.from({ length: 60 }, (_, n) =>
    loader.facts.opened(certified, ago(40 - n / 2)),
  );
  await loader.push(...loads);
  for (const [turn, monitor] of [tower, generous].entries()) {
    const calls = loads
      .filter((_, n) => n % 2 === turn)
      .map((load, n) =>
        monitor.facts.closed(load, 70 + 20 * turn + 5 * (n % 3), { at: load.at + 20 * MINUTE }),
      );
    await monitor.push(...calls);
  }
  const flag = `highCalls:${generous.memberId}` as const;
  expect(await Promise.all([queue(), queue()])).toEqual([{ [flag]: 30 }, { [flag]: 30 }]);
  const flagged = await search({ flag: 'highCalls' });
  expect(flagged.map(({ closeBy, version }) => [closeBy, version])).toEqual(
    Array(30).fill([generous.memberId, 3]),
  );
  expect(JSON.stringify((await loader.pull()).changes)).toContain(flag);

  await record(acceptOnTickets(flag, flagged, { note: 'Photos agree', now: NOW }));
  expect(await queue()).toEqual({});
  expect((await search({ flag: 'accepted' })).map(({ version }) => version)).toEqual(
    Array(30).fill(4),
  );
});

test('an item that was set aside is told in plain words, and waits until it is dealt with', async () => {
  const { projectId, admin, loader, certified } = await openOffice();
  const forbidden = loader.facts.closed(loader.facts.opened(certified), 95);
  await loader.push(forbidden, { type: 'later', note: 'a\0b' }, 7);
  const items = async () => (await admin.ask(SET_ASIDE, { projectId })).setAside;
  const waiting = async () => (await admin.ask(REVIEW_QUEUE, { projectId })).reviewQueue.setAside;

  const [close, ...others] = (await items()).sort((a, b) => b.sent.length - a.sent.length);
  expect(close).toMatchObject({
    title: expect.stringMatching(/-000001: Closed at the tower$/),
    details: expect.arrayContaining(['95% full at Fairground']),
    reason: 'Its author’s role does not allow it.',
    sentBy: 'Monitor 2',
  });
  expect(others.map(({ title }) => title)).toEqual(['Unreadable item', 'Unreadable item']);
  expect(await waiting()).toBe(3);

  for (const note of ['Entered from paper', 'A second tap']) {
    await admin.ask(DEALT_WITH, { projectId, digest: close.digest, note });
  }
  expect(await waiting()).toBe(2);
  expect((await items()).at(-1)).toEqual({ ...close, note: 'Entered from paper' });
  const absent = { projectId, digest: '0'.repeat(64), note: 'None' };
  expect((await admin.attempt(DEALT_WITH, absent)).code).toBe('NOT_FOUND');
});

test('auditors read the office and change nothing; others do neither', async () => {
  const { projectId, add, tower } = await openOffice();
  const people = [await add('auditor'), tower, (await openOffice()).admin, apiAt(server.url)];
  const variables = { projectId, filter: {}, digest: '0'.repeat(64), note: 'Test' };
  const codes = (call: string) =>
    Promise.all(people.map(async (who) => (await who.attempt(call, variables)).code));
  const refused = ['FORBIDDEN', 'FORBIDDEN', 'UNAUTHENTICATED'];
  const small = [
    'contractors(projectId: $projectId)',
    'towerCalls(projectId: $projectId, day: "2026-11-12") { calls }',
  ];
  const queries = small.map((field) => `query ($projectId: UUID!) { ${field} }`);
  for (const query of [OVERVIEW, SEARCH, REVIEW_QUEUE, SET_ASIDE, ...queries]) {
    expect(await codes(query), query).toEqual([undefined, ...refused]);
  }
  expect(await codes(DEALT_WITH)).toEqual(['FORBIDDEN', ...refused]);
});
