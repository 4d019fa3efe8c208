import { photoKey } from '@debris/core/facts/photos';
import { codeOf } from '@debris/core/findings/finding';
import { LIMITS } from '@debris/core/limits';
import { serialOf } from '@debris/core/tickets/ticket-id';
import { DAY, HOUR, MINUTE, SECOND } from '@debris/core/time';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { dropped, type Interference } from '../support/phone-link';
import { pictureOf } from '../support/picture';
import { goOffline, openField, statusOf, sync } from './field';

const { world, newCrew } = await openField();

/** 200 kbit/s, and whatever is under way dies every 30 s. The system notices nothing. */
function poorLink(delivered: string[]): Interference {
  const { clock } = world;
  async function carry(bytes: number) {
    const [needs, has] = [150 + (bytes * 8) / 200, 30 * SECOND - (clock.elapsed() % (30 * SECOND))];
    await new Promise<void>((resume) => clock.after(Math.min(needs, has), resume));
    if (needs >= has) dropped();
  }
  return async ({ name, size }, deliver) => {
    await carry(size);
    const reply = await deliver();
    delivered.push(name);
    await carry(gzipSync(await reply.clone().text()).length);
    return reply;
  };
}

test('2,000 tickets and 200 photos cross a slow link that keeps dropping, tickets first', async () => {
  const { crew, certifier, loader, certify, load } = await newCrew();
  const truckIds: string[] = [];
  for (let n = 0; n < 40; n++) truckIds.push(await certify(certifier));
  await sync(certifier, loader);
  await world.retirePhones();
  const phone = await world.phoneOf(crew.loader, { photoBytes: 400_000 });
  goOffline(phone);
  for (let n = 0; n < 2000; n++) {
    const photoId = n % 10 === 0 ? (await phone.client.photos.take())! : undefined;
    await load(phone, truckIds[n % 40]!, { photoId });
  }
  expect(statusOf(phone)).toMatchObject({ pending: 2000, photos: 200 });

  const delivered: string[] = [];
  phone.link.interference = poorLink(delivered);
  phone.link.setOnline(true);
  await world.pass(3 * MINUTE);
  expect(await crew.tickets()).toHaveLength(2000);
  expect(delivered.lastIndexOf('Push')).toBeLessThan(delivered.indexOf('PUT'));

  const laterTicketId = await load(phone, truckIds[0]!);
  await world.pass(30 * SECOND);
  expect(await crew.ticket(laterTicketId)).toBeTruthy();
  expect(statusOf(phone).photos).toBeGreaterThan(190);

  await world.pass(2 * HOUR);
  expect(statusOf(phone)).toMatchObject({ pending: 0, photos: 0, problem: null });
  expect(phone.photoFiles.size).toBe(200);
  for (const id of phone.photoFiles.keys()) {
    const stored = await world.server.photos.get(photoKey(crew.projectId, id));
    expect(stored?.equals(pictureOf(id, 400_000))).toBe(true);
  }
});

test('the cache keeps open and recent tickets, and an older one can still be fetched and reviewed', async () => {
  const { crew } = await newCrew();
  await world.retirePhones();
  const admin = await world.phoneOf(crew.admin);
  const { data, recorder, newId } = admin.client;
  const { loader, tower } = crew;
  const at = world.clock.now() - 10 * DAY;
  const certified = crew.certifier.facts.certified({ at });
  const [first, overlapping, leftOpen] = [1, 2, 5].map((n) =>
    loader.facts.opened(certified, { at: at + n * HOUR }),
  );
  await crew.certifier.push(certified);
  await loader.push(first, overlapping, leftOpen);
  await tower.push(
    ...[first!, overlapping!].map((load) => tower.facts.closed(load, 80, { at: at + 3 * HOUR })),
  );
  for (let batch = 0; batch < 27; batch++) {
    await loader.push(...Array.from({ length: 200 }, () => loader.facts.unit('whiteGoods', {})));
  }
  await sync(admin);

  const ticketId = overlapping!.ticketId;
  expect(data.store.getState()).toMatchObject({ partial: true, loading: false });
  expect(data.tickets().length).toBeGreaterThan(LIMITS.recentTickets);
  expect(data.tickets().length).toBeLessThan(5300);
  expect(data.ticketsNumbered(serialOf(leftOpen!.ticketId))).toMatchObject([{ status: 'open' }]);
  expect(data.ticket(ticketId)).toBeNull();

  const fetched = (await data.fetchTicket(ticketId))!;
  expect(fetched).toEqual(await crew.ticket(ticketId));
  expect([fetched.findings.map(codeOf), data.facts(ticketId).length]).toEqual([['overlap'], 2]);
  await recorder.record(newId(), {
    type: 'reviewed',
    ticketId,
    accepted: fetched.findings,
    note: '',
  });
  expect(data.ticket(ticketId)).toMatchObject({ held: false });
  await sync(admin);
  expect(data.ticket(ticketId)).toEqual(await crew.ticket(ticketId));
});
