import { HOUR, MINUTE } from '@debris/core/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { PUSH } from '../../../../test/support/api';
import { CURB, PROJECT_VALUES, SITE_VALUES } from '../../../../test/support/county';
import { createCrew, signInAs } from '../../../../test/support/crew';
import { bedOf, positionAt } from '../../../../test/support/facts';
import { startServer } from '../../../../test/support/server';
import { afterRestore } from '../sync/after-restore';

const server = await startServer();
afterAll(server.stop);

const dawn = Date.now() - 12 * HOUR;
const minute = (n) => ({ at: dawn + n * MINUTE });
const outcomes = ({ results }) => results.map(({ outcome }) => outcome);

let crew, admin, certifier, loader, tower, truck, load, close;
beforeEach(async () => {
  crew = await createCrew(server);
  ({ admin, certifier, loader, tower } = crew);
  truck = certifier.facts.certified(minute(0));
  load = loader.facts.opened(truck, minute(10));
  close = tower.facts.closed(load, 80, minute(40));
});

const ticket = () => crew.ticket(load.ticketId);
const setAside = () =>
  server.db.selectFrom('setAside').selectAll().where('projectId', '=', crew.projectId).execute();
const setMember = (member, values) =>
  admin.push(admin.edit('member', member.memberId, { displayName: 'M', ...values }, 1));

async function completeTrip() {
  await certifier.push(truck);
  await loader.push(load);
  await tower.push(close);
}

describe('records that arrive out of order', () => {
  test('are held, and clear by themselves', async () => {
    await tower.push(close);
    expect(await ticket()).toMatchObject({
      held: true,
      quantity: null,
      findings: [`missingCertification:${truck.truckId}`, 'missingLoad'],
    });
    await loader.push(load);
    expect((await ticket()).findings).toEqual([`missingCertification:${truck.id}`]);
    await certifier.push(truck);
    expect(await ticket()).toMatchObject({ held: false, quantity: 2000, findings: [] });
  });

  test('wait for a site that an offline admin made', async () => {
    const siteId = randomUUID();
    await certifier.push(truck);
    await loader.push({ ...load, siteId });
    expect((await ticket()).findings).toEqual([`unknownSite:${siteId}`]);
    await admin.push(admin.edit('site', siteId, SITE_VALUES.curb));
    expect((await ticket()).findings).toEqual([]);
  });
});

describe('repeats', () => {
  test('are stored once, also when they arrive together', async () => {
    const answers = await Promise.all(Array.from({ length: 16 }, () => loader.push(load, load)));
    expect(new Set(answers.flatMap(outcomes))).toEqual(new Set(['stored']));
    expect(await crew.tickets()).toMatchObject([{ version: 1 }]);
  });

  test('of an id with other content keep both loads, and hold the later', async () => {
    const other = loader.facts.opened(truck, { id: load.id, ...minute(60) });
    await certifier.push(truck);
    await loader.push(load);
    await loader.push(other);
    expect(await crew.tickets()).toMatchObject([
      { findings: ['sharedId'], held: false },
      { findings: ['reusedId'], held: true },
    ]);
  });

  test('of a number on another truck flag both, and reveal the clone', async () => {
    const second = certifier.facts.certified(minute(0));
    const ticketId = second.truckId.slice(0, 13) + load.ticketId.slice(13);
    await certifier.push(truck, second);
    expect((await loader.push(load)).deviceIsCloned).toBe(false);
    const answer = await loader.push(loader.facts.opened(second, { ticketId }));
    expect(answer.deviceIsCloned).toBe(true);
    expect(await crew.tickets()).toMatchObject([
      { findings: ['sharedId'] },
      { findings: ['sharedId'] },
    ]);
  });

  test('of a number on the same truck become two tickets, each with its own close', async () => {
    await completeTrip();
    const twin = loader.facts.opened(truck, { ticketId: load.ticketId, ...minute(60) });
    await loader.push(twin);
    await tower.push(tower.facts.closed(twin, 40, minute(90)));
    expect(await crew.tickets()).toMatchObject([
      { quantity: 2000, findings: ['sharedId'] },
      { quantity: 1000, findings: ['reusedId'] },
    ]);
  });
});

describe('what is not the sender’s to record', () => {
  test('is set aside whole and blocks nothing', async () => {
    const bad = [
      { ...load, v: 99, notes: 'NUL \0 and half \ud83d' },
      { ...load, projectId: randomUUID() },
      { ...load, authorId: admin.memberId },
      { ...load, authorId: randomUUID() },
      loader.facts.opened(truck, { ticketId: admin.facts.opened(truck).ticketId }),
      admin.facts.opened(truck, { authorId: loader.memberId }),
      loader.facts.closed(load, 100),
      loader.facts.any({ type: 'voided', ticketId: load.ticketId, reason: 'No' }),
      loader.facts.any({ type: 'noted', ticketId: load.ticketId, finding: 'overlap' }),
      'text',
    ];
    expect(outcomes(await loader.push(...bad, load))).toEqual([
      ...bad.map(() => 'setAside'),
      'stored',
    ]);
    expect((await setAside()).map(({ body }) => JSON.parse(body))).toEqual(
      expect.arrayContaining(bad),
    );
    expect(await crew.tickets()).toMatchObject([{ status: 'open', version: 1 }]);
  });

  test('includes a quantity and a receipt', async () => {
    await certifier.push(truck);
    await loader.push(load);
    const away = { position: positionAt(CURB), receipt: { at: 0, marks: [] }, quantity: 9900 };
    await tower.push({ ...close, ...away });
    expect(await ticket()).toMatchObject({
      quantity: 2000,
      findings: [`awayFromSite:${crew.siteIds.dump}`],
    });
  });
});

describe('a shared phone', () => {
  test('hands in the last person’s field facts, flagged', async () => {
    const next = await crew.add('certifier', loader);
    await certifier.push(truck);
    expect(outcomes(await next.push(load))).toEqual(['stored']);
    expect(await ticket()).toMatchObject({
      loadBy: loader.memberId,
      held: false,
      findings: [`handedIn:${loader.deviceId}`],
    });
  });

  test('keeps an admin’s void and edit for that admin', async () => {
    const next = await crew.add('admin', admin);
    const voided = admin.facts.any({ type: 'voided', ticketId: load.ticketId, reason: 'Test' });
    const edit = admin.edit('site', randomUUID(), SITE_VALUES.curb);
    expect(outcomes(await next.push(voided, edit))).toEqual(['needsAuthor', 'needsAuthor']);
  });
});

describe('late work', () => {
  test('from a deactivated member is held, and leaves earlier work untouched', async () => {
    await completeTrip();
    await setMember(tower, { role: 'disposalMonitor', active: false });
    const second = loader.facts.opened(truck, minute(60));
    await loader.push(second);
    await tower.push(
      close,
      tower.facts.closed(load, 100, minute(30)),
      tower.facts.closed(second, 50, minute(90)),
    );
    expect(await crew.tickets()).toMatchObject([
      { held: false, quantity: 2000 },
      { held: true, findings: [`roleLost:${tower.memberId}`] },
    ]);
  });

  test('on a closed project is held until an admin accepts it', async () => {
    await certifier.push(truck);
    await admin.push(
      admin.edit('project', crew.projectId, { ...PROJECT_VALUES, status: 'closed' }, 1),
    );
    await loader.push(load);
    expect((await ticket()).findings).toEqual(['projectClosed']);
    const { ticketId } = load;
    await admin.push(
      admin.facts.any({ type: 'reviewed', ticketId, accepted: ['projectClosed'], note: '' }),
    );
    expect((await ticket()).held).toBe(false);
  });
});

test('a corrected certification recomputes its tickets, and a recertification does not', async () => {
  await completeTrip();
  const { truckId } = truck;
  await certifier.push(certifier.facts.certified({ truckId, bed: bedOf(9, 9, 5), ...minute(50) }));
  expect((await ticket()).quantity).toBe(2000);
  const measured = {
    bed: bedOf(18, 6, 5),
    handLoaded: false,
    noTailgate: false,
    reason: 'Remeasured',
  };
  await admin.push(
    admin.facts.any({
      type: 'certificationCorrected',
      truckId,
      certificationId: truck.id,
      ...measured,
    }),
  );
  expect(await ticket()).toMatchObject({ quantity: 1600, findings: [] });
});

test.each([
  'update facts set position = 9',
  'delete from facts',
  'truncate facts',
  'delete from changes',
])('the database refuses to %s', async (statement) => {
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
});

test('after a restore, work from a phone and a person that the backup lacks is kept and held', async () => {
  await certifier.push(truck);
  await afterRestore(server);
  expect((await loader.attempt('{ me { email } }')).status).toBe(401);
  const stranger = { authorId: randomUUID(), deviceId: 'AAAA-BBBB-0001' };
  const again = await signInAs(server, tower.email, tower);
  await again.ask(PUSH, { projectId: crew.projectId, items: [{ ...close, ...stranger }] });
  expect((await ticket()).findings).toEqual([
    'missingLoad',
    `unknownAuthor:${stranger.authorId}`,
    `unknownDevice:${stranger.deviceId}`,
  ]);
});
