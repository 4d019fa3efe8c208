import { byTrip } from '@debris/core/tickets/trips';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createCrew } from '../../../../test/support/crew';
import { bedOf } from '../../../../test/support/facts';
import { minute, ticketsFrom } from '../../../../test/support/offline-crew';
import { startServer } from '../../../../test/support/server';
import { readSetup } from '../setup/read-setup';

const server = await startServer();
afterAll(server.stop);

const time = fc.nat(12).map((step) => minute(step * 10));
const plannedTrip = fc.record({
  loaded: time,
  closes: fc.array(time, { maxLength: 2 }),
  voided: fc.nat(4).map((n) => n === 0),
  passesOver: fc.option(fc.nat(), { freq: 2 }),
});

// The server reads only a ticket's neighbours; a phone reads all of the truck's trips.
test('rows kept up one fact at a time equal those computed from everything at once', async () => {
  const crew = await createCrew(server);
  const { admin, certifier, loader, tower } = crew;
  const setup = await readSetup(server.db, crew.projectId);
  const plans = fc.array(plannedTrip, { minLength: 3, maxLength: 7 });

  const property = fc.asyncProperty(plans, time, fc.gen(), async (trips, recertified, generate) => {
    const truck = certifier.facts.certified(minute(0));
    const { truckId } = truck;
    const loads = trips.map(({ loaded }) => loader.facts.opened(truck, loaded));
    const facts = [
      truck,
      certifier.facts.certified({ truckId, bed: bedOf(18, 6, 5), ...recertified }),
    ];
    trips.forEach(({ closes, voided, passesOver }, index) => {
      const load = loads[index];
      if (passesOver !== null && index > 0) {
        load.job.backEmpty = { ticketId: loads[passesOver % index].ticketId, reason: 'Empty' };
      }
      facts.push(load, ...closes.map((at) => tower.facts.closed(load, 80, at)));
      if (voided)
        facts.push(admin.facts.any({ type: 'voided', ticketId: load.ticketId, reason: 'Test' }));
    });

    for (const fact of generate(fc.shuffledSubarray, facts, { minLength: facts.length })) {
      await [admin, certifier, loader, tower].find((p) => p.memberId === fact.authorId).push(fact);
    }
    const stored = (await crew.tickets()).filter((ticket) => ticket.truckId === truckId);
    expect(stored.sort(byTrip)).toEqual(ticketsFrom(facts, setup));
  });
  await fc.assert(property, { numRuns: 50, endOnFailure: true });
});
