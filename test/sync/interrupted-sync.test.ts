import { MINUTE } from '@debris/core/time';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import type { Phone } from '../support/phone';
import { goOffline, openField, statusOf, sync } from './field';

const { world, newCrew } = await openField();

test('a push whose transaction fails at commit is not acknowledged', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  const { db } = world.server;
  await sql`
    create function fail_commit() returns trigger language plpgsql
      as $$ begin raise exception 'Injected commit failure' using errcode = '08006'; end $$;
    create constraint trigger fail_commit after insert on facts initially deferred
      for each row execute function fail_commit()`.execute(db);
  onTestFinished(async () => void (await sql`drop function fail_commit cascade`.execute(db)));

  await load(loader, truckId);
  await sync(loader);

  expect(await crew.tickets()).toEqual([]);
  expect(statusOf(loader)).toMatchObject({ pending: 1, problem: { code: 'UNAVAILABLE' } });
});

test.each<[string, (phone: Phone) => unknown]>([
  ['“Sync now”', ({ client }) => client.sync.syncNow()],
  [
    'a reconnect',
    (phone) => {
      goOffline(phone);
      phone.link.setOnline(true);
    },
  ],
])('%s immediately retries an item that has used all 8 retries', async (_name, triggerSync) => {
  const { loader, truckId, load } = await newCrew();
  loader.link.interference = async () => new Response('', { status: 502 });
  const ticketId = await load(loader, truckId);
  await world.pass(5 * MINUTE);
  expect(loader.client.data.syncState(ticketId)).toBe('failed');

  loader.link.interference = null;
  await triggerSync(loader);
  await world.settle();

  expect(loader.client.data.syncState(ticketId)).toBe('synced');
});

test.each(['initial', 'incremental'])(
  'a kill at any write of a multi-page %s pull skips no ticket',
  async (pullType) => {
    const { loader, tower, truckId, load, agreed } = await newCrew();
    const cacheSnapshot = new Map(pullType === 'incremental' ? tower.contents.cache : []);
    for (let index = 0; index < 3; index++) await load(loader, truckId);
    await sync(loader);
    tower.link.interference = ({ init }, deliver) => {
      init.body = String(init.body).replace(/"limit":\d+/, '"limit":2');
      return deliver();
    };

    for (let writeCount = 0, isComplete = false; !isComplete; writeCount++) {
      tower.contents.cache = new Map(cacheSnapshot);
      tower.restart();
      tower.killAfterWrites(writeCount);
      await sync(tower);
      isComplete = tower.isAlive();
      tower.restart();

      expect(await agreed(tower)).toHaveLength(3);
    }
  },
);
