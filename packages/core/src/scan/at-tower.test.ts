import { expect, test } from 'vitest';
import { createCrewedYard } from '../../../../test/support/scanning';

test('the tag alone closes a ticket that the tower never heard of', async () => {
  const { loader, tower, truck } = createCrewedYard();
  const { ticketId } = await loader.load(truck);
  const route = tower.tap(truck, ticketId);
  expect(route).toEqual({ to: 'closeTicket', ticketId, truckId: truck.truckId, via: 'tag' });
  await tower.close(route);
  expect(tower.data.ticket(ticketId)).toMatchObject({ quantity: 2000, findings: ['missingLoad'] });
});

test('the load copy gives a tower that knows nothing the whole ticket', async () => {
  const { yard, loader, truck } = createCrewedYard();
  const tower = yard.phone('disposalMonitor');
  const { ticketId, copy } = await loader.load(truck);
  await tower.close(tower.scan.resolve(copy));
  const { debrisTypeId, loadSiteId, loadAt, loadBy } = loader.data.ticket(ticketId);
  const whole = { truck, debrisTypeId, loadSiteId, loadAt, loadBy, quantity: 2000 };
  expect(tower.data.ticket(ticketId)).toMatchObject(whole);
});

test('an altered load copy shows the capacity on record', async () => {
  const { loader, tower, truck } = createCrewedYard();
  const { copy } = await loader.load(truck);
  const route = tower.scan.resolve({ ...copy, truck: { ...truck, capacityCy: 60 } });
  expect(tower.scan.incoming(route).truck.capacityCy).toBe(25);
});

test('a load copy outranks the tag while its truck is at the tower', async () => {
  const { yard, loader, second, tower, truck } = createCrewedYard();
  const onTag = await second.load(truck);
  yard.wait(60);
  const { ticketId, copy } = await loader.load(truck, { tagged: false });
  yard.wait(20);
  tower.scan.resolve(copy);
  expect(tower.tap(truck, onTag.ticketId)).toMatchObject({ ticketId, via: 'loadCopy' });
  yard.wait(60);
  expect(tower.tap(truck, onTag.ticketId)).toMatchObject({ ticketId: onTag.ticketId });
});

test('a stale tag leads to the open ticket if one is known, and else asks for paper', async () => {
  const { yard, loader, second, tower, truck } = createCrewedYard();
  const first = await loader.load(truck);
  await tower.close(tower.tap(truck, first.ticketId));
  yard.wait(60);
  const { ticketId } = await second.load(truck, { tagged: false });
  expect(tower.tap(truck, first.ticketId)).toMatchObject({ to: 'needTicket', choices: [] });
  tower.hears(second);
  expect(tower.tap(truck, first.ticketId)).toMatchObject({ ticketId, via: 'truck' });
});

test('an open ticket that left the tag is offered, not assumed', async () => {
  const { loader, tower, truck } = createCrewedYard();
  const { ticketId } = await loader.load(truck);
  tower.hears(loader);
  const { choices } = tower.tap(truck);
  expect(choices).toMatchObject([{ title: 'LEE-A001-000001' }]);
  expect(tower.scan.resolve(choices[0].pick)).toMatchObject({ to: 'closeTicket', ticketId });
});

test('a truck and a typed number name the ticket, in either order', async () => {
  const { loader, tower, truck } = createCrewedYard();
  const { ticketId } = await loader.load(truck, { tagged: false });
  const close = { to: 'closeTicket', ticketId, via: 'number' };
  expect(tower.type('a001 1', tower.tap(truck))).toMatchObject(close);
  expect(tower.type('fl123', tower.type('LEE-A001-000001'))).toMatchObject(close);
});

test('a truck that expired on the road may still dump', async () => {
  const { yard, loader, tower, admin, truck } = createCrewedYard();
  const { ticketId } = await loader.load(truck);
  yard.wait(91 * 24 * 60);
  expect(admin.tap(truck, ticketId)).toMatchObject({ close: { ticketId }, backEmptyFrom: null });
  expect(await tower.close(tower.tap(truck, ticketId))).toEqual({ to: 'saved', ticketId });
});

test('a ticket closed while the form was open is not closed again', async () => {
  const { loader, tower, admin, truck } = createCrewedYard();
  const { ticketId, copy } = await loader.load(truck);
  const route = tower.scan.resolve(copy);
  await admin.close(route);
  tower.hears(admin);
  expect(await tower.close(route)).toMatchObject({ because: 'alreadyClosed' });
  expect(tower.scan.resolve(copy)).toEqual({ to: 'ticket', ticketId });
});

test('scanning a truck again after its close reports the close time', async () => {
  const { loader, tower, truck } = createCrewedYard();
  const { ticketId } = await loader.load(truck);
  await tower.close(tower.tap(truck, ticketId));
  expect(tower.tap(truck).advice).toMatch(/closed 01\/07\/2027 10:01\sAM/);
});
