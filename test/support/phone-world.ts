import { afterRestore } from '@debris/server/sync/after-restore';
import { once } from 'node:events';
import { request } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createVirtualClock } from '../../dev/stand-ins/clock';
import { PASSWORD } from './crew';
import { createScratchDatabase, type ScratchDatabase } from './database';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { dropped, HOME_SERVER, type Call } from './phone-link';
import { createMemoryPhotos, startServer } from './server';

interface Backup {
  database: ScratchDatabase;
  photos: Map<string, Buffer>;
}

/** The real server on a database of its own, and phones that share its virtual clock. */
export async function createWorld() {
  const clock = createVirtualClock();
  const inFlight = new Set<Promise<unknown>>();
  const phones: Phone[] = [];
  let live: Backup = { database: await createScratchDatabase(), photos: new Map() };
  const databases = [live.database];
  let isUp = true;
  const start = () =>
    startServer({
      databaseUrl: live.database.url,
      photos: createMemoryPhotos(live.photos),
      now: clock.now,
    });

  async function exchange({ url, init }: Call): Promise<Response> {
    if (!isUp || url.origin !== HOME_SERVER) dropped();
    // Once sent, a request reaches the server whether or not the phone still wants the answer.
    // `request` is lighter than `fetch`, which matters to a simulation.
    const sent = request(world.server.url + url.pathname, {
      method: init.method,
      headers: init.headers as Record<string, string>,
    });
    const [reply] = await once(sent.end(init.body), 'response');
    const body = Buffer.concat(await reply.toArray());
    return new Response(body, { status: reply.statusCode, headers: reply.headers });
  }

  /** Holds the clock still until some real work is done. */
  function track<T>(work: Promise<T>): Promise<T> {
    const tracked = work.finally(() => inFlight.delete(tracked));
    inFlight.add(tracked);
    return tracked;
  }
  const deliver = (call: Call) => track(exchange(call));

  /** Waits until every phone is idle or waiting for the clock. Real requests take no virtual time. */
  async function settle(): Promise<void> {
    do {
      await Promise.allSettled(inFlight);
      await nextTurn();
    } while (inFlight.size > 0);
  }

  const world = {
    clock,
    server: await start(),
    settle,
    track,
    pass: (ms: number) => clock.advance(ms, settle),

    /** A fresh install. */
    newPhone(options?: PhoneOptions): Phone {
      const phone = createPhone(clock, deliver, options);
      phones.push(phone);
      return phone;
    },

    /** Signs in, opens the person's project and syncs. */
    async signIn(phone: Phone, { email }: { email: string }): Promise<Phone> {
      const { session, sync } = phone.client;
      await session.signIn(email, PASSWORD);
      const { current, memberships } = session.store.getState();
      session.selectProject((current ?? memberships[0])?.project.id ?? null);
      await sync.syncNow();
      return phone;
    },

    phoneOf: (person: { email: string }, options?: PhoneOptions) =>
      world.signIn(world.newPhone(options), person),

    async restartServer<T>(whileDown?: () => Promise<T>): Promise<T | undefined> {
      await settle();
      isUp = false;
      await world.server.stop();
      const result = await whileDown?.();
      // In place, so that a crew made earlier reads the new server.
      Object.assign(world.server, await start());
      isUp = true;
      return result;
    },

    async backUp(): Promise<Backup> {
      const database = (await world.restartServer(() => createScratchDatabase(live.database)))!;
      databases.push(database);
      return { database, photos: new Map(live.photos) };
    },

    async restore(backup: Backup): Promise<void> {
      await world.restartServer(async () => (live = backup));
      await afterRestore(world.server);
    },

    /** Switches every phone off, and fails if one met a fault in the app. */
    async retirePhones(): Promise<void> {
      const retired = phones.splice(0);
      for (const phone of retired) phone.kill();
      await settle();
      for (const { crashes } of retired) if (crashes.length > 0) throw crashes[0];
    },

    async stop(): Promise<void> {
      try {
        await world.retirePhones().finally(() => isUp && world.server.stop());
      } finally {
        for (const database of databases) await database.drop();
      }
    },
  };
  return world;
}
export type World = Awaited<ReturnType<typeof createWorld>>;
