import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCrewedYard, TAG_UID } from '../../../../test/support/scanning';

test('placards, load copies and evidence outlast a restart', async () => {
  const { yard, loader, truck } = createCrewedYard();
  const stranger = yard.phone('disposalMonitor');
  const { ticketId, copy } = await loader.load(truck);
  stranger.scan.resolve(copy);
  loader.tap(truck);
  stranger.restart();
  loader.restart();
  expect(loader.type('T-12').to).toBe('newTicket');
  expect(loader.scan.resolve({ is: 'blankTag', uid: TAG_UID }).to).toBe('repairTag');
  const route = stranger.type('A001-1');
  expect(route).toMatchObject({ to: 'closeTicket', ticketId });
  expect(stranger.scan.incoming(route)).toMatchObject({ truck, load: copy.load });
});

test('evidence in the first stored format is read', () => {
  const { yard, loader } = createCrewedYard();
  const truckId = '11111111-2222-4333-8444-555555555555';
  loader.store.set(
    `${yard.setup.project.id}/truck/${truckId}`,
    '{"v":1,"placard":{"contractor":"Hauler C","truckNumber":"9","plate":"AL 9","driverName":"Driver 9","handLoaded":false,"noTailgate":false,"truckId":"11111111-2222-4333-8444-555555555555","certificationId":"66666666-2222-4333-8444-555555555555","capacityCy":30,"certifiedAt":1799000000000,"expiresAt":1806776000000},"sightings":[{"ticketId":"11111111-2222-8500-8010-000007000000","firstSeenAt":1799300000000,"tripAt":null,"wasOnTag":true,"ended":false}]}',
  );
  loader.store.set(`${yard.setup.project.id}/name/AL9`, truckId);
  expect(loader.type('AL9').message).toBe('Truck already has open ticket #LEE-A001-000007');
});

test('a damaged or full store stops no ticket', async () => {
  const { yard, loader, truck } = createCrewedYard();
  loader.store.set(`${yard.setup.project.id}/truck/${truck.truckId}`, '{"v":1,"pla');
  loader.store.set = () => {
    throw new Error('Full');
  };
  await loader.load(truck);
  loader.tap(truck);
  expect((await loader.open(truck)).to).toBe('saved');
});

test('a double tap saves once, and two forms at once make one ticket', async () => {
  const { loader, tower, truck } = createCrewedYard();
  const id = randomUUID();
  const [first, repeat, other] = await Promise.all(
    [id, id, randomUUID()].map((factId) => loader.open(truck, {}, factId)),
  );
  expect(repeat).toEqual(first);
  expect(other.to).toBe('blocked');

  const route = tower.tap(truck, first.ticketId);
  expect(await Promise.all([tower.close(route, id), tower.close(route, id)])).toEqual([
    first,
    first,
  ]);
  expect(tower.data.facts(first.ticketId)).toHaveLength(1);
});

test('a ticket that arrives while the form is open blocks only if it is newer than the tap', async () => {
  const { yard, loader, second, admin, truck } = createCrewedYard();
  admin.tap(truck);
  yard.wait(1);
  await second.load(truck);
  yard.wait(60);
  loader.tap(truck);
  loader.hears(second);
  admin.hears(second);
  expect((await loader.open(truck)).to).toBe('saved');
  expect((await admin.open(truck)).to).toBe('blocked');
});
