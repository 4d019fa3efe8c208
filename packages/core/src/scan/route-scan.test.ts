import { expect, test } from 'vitest';
import { createCrewedYard, TAG_UID } from '../../../../test/support/scanning';
import { can, ROLES } from '../permissions';

test.each(['T-12', ' t12 ', 'fl-123'])('%j finds the truck', (typed) => {
  const { loader, truck } = createCrewedYard();
  expect(loader.type(typed)).toMatchObject({ to: 'newTicket', truck });
});

test('two trucks with one number give a choice', () => {
  const { certifier, loader } = createCrewedYard();
  const truck = certifier.certify({ contractor: 'Hauler B', plate: 'GA 9' });
  loader.hears(certifier);
  const { choices } = loader.type('T12');
  expect(choices.map(({ detail }) => detail)).toEqual([
    'Hauler A · FL 123 · 25 CY',
    'Hauler B · GA 9 · 25 CY',
  ]);
  expect(loader.scan.resolve(choices[1].pick)).toMatchObject({ truck });
});

test.each([
  ['', 'noMatch'],
  ['https://example.com/menu', 'noMatch'],
  ['BAY-A001-000001', 'otherProject'],
])('%j is refused as %s', (typed, because) => {
  expect(createCrewedYard().tower.type(typed)).toMatchObject({ to: 'refused', because });
});

test.each(['blankTag', 'damagedTag', 'foreignTag'])(
  'a %s is repaired if its UID is known',
  (is) => {
    const { certifier, loader, truck } = createCrewedYard();
    const tag = { is, uid: TAG_UID };
    expect(certifier.scan.resolve(tag)).toMatchObject({ to: 'unknownTag', canCertify: true });
    expect(loader.scan.resolve(tag)).toMatchObject({ to: 'unknownTag', canCertify: false });
    certifier.record({ type: 'tagBound', truckId: truck.truckId, tagUid: TAG_UID });
    loader.tap(truck);
    for (const phone of [certifier, loader]) {
      expect(phone.scan.resolve(tag)).toMatchObject({ to: 'repairTag', truckId: truck.truckId });
    }
  },
);

test('a blanked tag is no evidence that the trip ended', async () => {
  const { loader, truck } = createCrewedYard();
  loader.tap(truck);
  const { ticketId } = await loader.load(truck);
  expect(loader.scan.resolve({ is: 'blankTag', uid: TAG_UID })).toMatchObject({ ticketId });
  expect(loader.type('T-12').to).toBe('blocked');
});

test('every code gives every role an answer, and only what it may do', async () => {
  for (const status of ['active', 'closed']) {
    for (const role of ROLES) {
      for (const informed of [true, false]) {
        const { yard, loader, truck } = createCrewedYard();
        const trip = await loader.load(truck);
        const phone = yard.phone(role);
        if (informed) phone.hears(loader);
        yard.setup.project.status = status;
        const tag = { is: 'tag', uid: TAG_UID, truckId: truck.truckId };
        const codes = [
          { is: 'text', text: 'A001-1' },
          { ...tag, ticketId: trip.ticketId },
          { is: 'placard', truck },
          trip.copy,
          { is: 'blankTag', uid: TAG_UID },
          { ...tag, ticketId: null },
          yard.finalCopy(trip),
          { is: 'unreadable', because: 'newerFormat' },
        ];
        for (const route of codes.map((code) => phone.scan.resolve(code))) {
          const needs = {
            newTicket: 'openTicket',
            closeTicket: 'closeTicket',
            repairTag: 'updateTag',
          };
          if (route.to in needs)
            expect([can(role, needs[route.to]), status]).toEqual([true, 'active']);
          else if (route.to === 'ticket' || route.to === 'truck') expect(informed).toBe(true);
          else expect(route.message && route.advice).toBeTruthy();
        }
      }
    }
  }
});
