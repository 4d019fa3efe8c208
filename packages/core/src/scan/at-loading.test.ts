import { describe, expect, test } from 'vitest';
import { createCrewedYard } from '../../../../test/support/scanning';

describe('an open ticket', () => {
  test('refuses a second, naming the first', async () => {
    const { loader, truck } = createCrewedYard();
    expect(loader.tap(truck)).toEqual({ to: 'newTicket', truck, oldPlacard: false });
    const { ticketId } = await loader.load(truck);
    const refusal = { to: 'blocked', message: 'Truck already has open ticket #LEE-A001-000001' };
    expect(loader.tap(truck, ticketId)).toMatchObject({ ...refusal, close: null });
    expect(loader.type('t12')).toMatchObject(refusal);
    expect(await loader.open(truck)).toMatchObject(refusal);
  });

  test('refuses an admin too, who may close it instead', async () => {
    const { admin, truck } = createCrewedYard();
    const { ticketId } = await admin.load(truck);
    const route = admin.tap(truck, ticketId);
    expect(route).toMatchObject({ to: 'blocked', close: { ticketId, via: 'tag' } });
    await admin.close(route.close);
    expect(admin.tap(truck).to).toBe('newTicket');
  });

  test('blocks on a phone that knows it only from the tag', async () => {
    const { yard, loader, second, truck } = createCrewedYard();
    const { ticketId } = await loader.load(truck);
    const blocked = { to: 'blocked', ticketId, backEmptyFrom: yard.now() };
    expect(second.tap(truck, ticketId)).toMatchObject(blocked);
    expect(second.type('T-12')).toMatchObject(blocked);
    expect(second.tap(truck).to).toBe('newTicket');
  });

  test('stops blocking when the tag that named it no longer does', async () => {
    const { loader, truck } = createCrewedYard();
    const { ticketId } = await loader.load(truck);
    expect(loader.tap(truck).to).toBe('newTicket');
    expect(loader.data.ticket(ticketId).status).toBe('open');
  });

  test('that never reached the tag blocks until its final copy is scanned', async () => {
    const { yard, loader, truck } = createCrewedYard();
    const trip = await loader.load(truck, { tagged: false });
    expect(loader.tap(truck).to).toBe('blocked');
    expect(loader.scan.resolve(yard.finalCopy(trip)).to).toBe('newTicket');
  });

  test('is ended by the final copy of a later trip, never of an earlier one', async () => {
    const { yard, loader, second, truck } = createCrewedYard();
    const earlier = yard.finalCopy(await second.load(truck));
    yard.wait(60);
    await loader.load(truck, { tagged: false });
    yard.wait(60);
    second.tap(truck);
    const later = yard.finalCopy(await second.load(truck));
    expect(loader.scan.resolve(earlier).to).toBe('blocked');
    expect(loader.scan.resolve(later).to).toBe('newTicket');
  });

  test('gives way to a later trip, unless that is void', async () => {
    const { yard, loader, second, admin, truck } = createCrewedYard();
    const first = await loader.load(truck, { tagged: false });
    yard.wait(60);
    const { ticketId } = await second.load(truck, { tagged: false });
    loader.hears(second);
    expect(loader.tap(truck)).toMatchObject({ to: 'blocked', ticketId });
    admin.record({ type: 'voided', ticketId, reason: 'Written twice' });
    loader.hears(admin);
    expect(loader.tap(truck)).toMatchObject({ to: 'blocked', ticketId: first.ticketId });
  });

  test('is not ended by a trip that a wrong clock dated in the future', async () => {
    const { yard, loader, admin, truck } = createCrewedYard();
    yard.wait(600);
    await admin.close(admin.scan.resolve((await admin.load(truck)).copy));
    yard.wait(-600);
    loader.hears(admin);
    const { ticketId } = await loader.load(truck);
    expect(loader.tap(truck, ticketId).to).toBe('blocked');
  });

  test('blocks after the phone’s own clock is set back', async () => {
    const { yard, loader, truck } = createCrewedYard();
    await loader.load(truck);
    loader.tap(truck);
    yard.wait(-1);
    const { ticketId } = await loader.load(truck);
    expect(loader.tap(truck, ticketId)).toMatchObject({ to: 'blocked', ticketId });
  });

  test('that is known to be closed does not block through a stale tag', async () => {
    const { loader, tower, truck } = createCrewedYard();
    const { ticketId } = await loader.load(truck);
    await tower.close(tower.tap(truck, ticketId));
    loader.hears(tower);
    expect(loader.tap(truck, ticketId).to).toBe('newTicket');
  });

  test('can be passed over after ten minutes, which holds the new one', async () => {
    const { yard, loader, truck } = createCrewedYard();
    const { ticketId } = await loader.load(truck);
    const backEmpty = { ticketId, reason: 'The tower’s printer was down' };
    yard.wait(9);
    expect((await loader.open(truck, { backEmpty })).to).toBe('blocked');
    yard.wait(1);
    const saved = await loader.open(truck, { backEmpty });
    expect(loader.data.ticket(saved.ticketId).findings).toEqual([`backEmpty:${ticketId}`]);
    yard.wait(30);
    const again = await loader.open(truck, { backEmpty });
    expect(again).toMatchObject({ to: 'blocked', ticketId: saved.ticketId });
  });
});

describe('the certification', () => {
  const placard = (truck) => ({ is: 'placard', truck });

  test('of an unknown truck comes from its placard, once', () => {
    const { certifier, loader, admin } = createCrewedYard();
    const truck = certifier.certify({ truckNumber: '77' });
    expect(loader.tap(truck)).toMatchObject({ to: 'needPlacard', canCertify: false });
    expect(admin.tap(truck)).toMatchObject({ to: 'needPlacard', canCertify: true });
    for (const route of [
      loader.scan.resolve(placard(truck)),
      loader.tap(truck),
      loader.type('77'),
    ]) {
      expect(route).toEqual({ to: 'newTicket', truck, oldPlacard: false });
    }
  });

  test('is the newer of the placard and the record', () => {
    const { yard, certifier, loader, second, truck: old } = createCrewedYard();
    const smaller = certifier.certify({ truckId: old.truckId, heightFt: 4 });
    yard.wait(1);
    second.hears(certifier);
    expect(loader.scan.resolve(placard(smaller))).toMatchObject({ truck: smaller });
    for (const phone of [loader, second]) {
      expect(phone.scan.resolve(placard(old))).toMatchObject({ truck: smaller, oldPlacard: true });
    }
  });

  test('is not taken from an altered or future-dated placard', () => {
    const { loader, truck } = createCrewedYard();
    const altered = { ...truck, capacityCy: 60 };
    const future = { ...altered, certificationId: truck.truckId, certifiedAt: truck.expiresAt };
    for (const shown of [altered, future]) {
      expect(loader.scan.resolve(placard(shown))).toMatchObject({ truck, oldPlacard: true });
    }
  });

  test('blocks loading once expired or revoked, until a newer placard is shown', () => {
    const { yard, certifier, loader, second, admin, truck } = createCrewedYard();
    admin.record({ type: 'revoked', truckId: truck.truckId, reason: 'Sideboards removed' });
    second.hears(admin);
    expect(second.scan.resolve(placard(truck)).message).toBe('Truck certification revoked');
    yard.wait(91 * 24 * 60);
    expect(loader.tap(truck).message).toBe('Truck certification expired');
    const renewed = placard(certifier.certify({ truckId: truck.truckId }));
    expect(loader.scan.resolve(renewed).to).toBe('newTicket');
    expect(second.scan.resolve(renewed).to).toBe('newTicket');
  });
});

test('the refusal of an expired truck includes its truck number', () => {
  const { yard, loader, truck } = createCrewedYard();
  yard.wait(91 * 24 * 60);
  expect(loader.tap(truck).advice).toContain('Truck T-12 cannot haul');
});
