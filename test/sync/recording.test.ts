import { DAY } from '@debris/core/time';
import { expect, test } from 'vitest';
import { PROJECT_VALUES } from '../support/county';
import { openField, statusOf, sync } from './field';

const { world, newCrew } = await openField();

test('an expired or revoked truck is refused, and no number is used up', async () => {
  const { crew, certifier, loader, truckId, certify, load } = await newCrew();
  const expired = await certify(certifier, { validityDays: 1 });
  const revoked = await certify(certifier);
  await crew.admin.push(
    crew.admin.facts.any({ type: 'revoked', truckId: revoked, reason: 'Sideboards' }),
  );
  world.clock.set(world.clock.now() + 2 * DAY);
  await sync(certifier, loader);

  await expect(load(loader, expired)).rejects.toThrow('Truck certification expired');
  await expect(load(loader, revoked)).rejects.toThrow('Truck certification revoked');
  await expect(load(loader, truckId, { notes: 'x'.repeat(501) })).rejects.toThrow(
    'At most 500 characters',
  );
  expect(loader.client.data.ticket(await load(loader, truckId))?.ticketNo).toMatch(/-000001$/);
});

test('a closed or void ticket, a closed project and the wrong role are refused', async () => {
  const { crew, loader, tower, truckId, load, close } = await newCrew();
  const [closed, voided, open] = [
    await load(loader, truckId),
    await load(loader, truckId),
    await load(loader, truckId),
  ];
  await crew.admin.push(
    crew.admin.facts.any({ type: 'voided', ticketId: voided, reason: 'Twice' }),
  );
  await sync(loader, tower);
  const twoCloses = await Promise.allSettled([close(tower, closed, 80), close(tower, closed, 90)]);

  expect(twoCloses.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  await expect(close(tower, voided, 80)).rejects.toThrow('no longer open');
  await expect(close(loader, open, 80)).rejects.toThrow('Your role cannot do this');
  await crew.admin.push(
    crew.admin.edit('project', crew.projectId, { ...PROJECT_VALUES, status: 'closed' }, 1),
  );
  await sync(loader, tower);
  await expect(load(loader, truckId)).rejects.toThrow('This project is closed');
  await expect(close(tower, open, 80)).rejects.toThrow('This project is closed');
});

test('many facts are saved together or not at all', async () => {
  const { crew, truckId, load, agreed } = await newCrew();
  const admin = await world.phoneOf(crew.admin);
  const { recorder, newId } = admin.client;
  const ids = [await load(admin, truckId), await load(admin, truckId)];
  await sync(admin);
  const voids = (...reasons: string[]) =>
    ids.map((ticketId, n) => ({
      id: newId(),
      body: { type: 'voided', ticketId, reason: reasons[n]! } as const,
    }));

  await expect(recorder.recordMany(voids('Twice', ''))).rejects.toThrow('Required');
  expect(statusOf(admin).pending).toBe(0);
  await recorder.recordMany(voids('Twice', 'Twice'));
  expect(await agreed(admin)).toMatchObject([{ status: 'void' }, { status: 'void' }]);
});

test('a getter gives the same object until that object changes', async () => {
  const { certifier, loader, truckId, certify, load } = await newCrew();
  const otherTruckId = await certify(certifier, { truckNumber: '99' });
  await sync(certifier, loader);
  const id = await load(loader, truckId);
  await sync(loader);
  const { data } = loader.client;
  const read = () => [
    data.setup(),
    data.boundary(),
    data.trucks(),
    data.ticket(id),
    data.trips(truckId),
    data.facts(id),
  ];
  const [before, list] = [read(), data.tickets()];
  await world.pass(1000);
  const otherId = await load(loader, otherTruckId);
  await sync(loader);

  read().forEach((value, n) => expect(value).toBe(before[n]));
  expect([list, data.tickets()]).toMatchObject([[{ id }], [{ id: otherId }, { id }]]);
  expect(data.trucks().map(({ current }) => current.truckNumber)).toEqual(['99', '101']);
});
