import { isPayable } from '@debris/core/tickets/ticket';
import { makeTicketId, serialOf } from '@debris/core/tickets/ticket-id';
import { MINUTE } from '@debris/core/time';
import { summaryOf } from '@debris/core/trucks/summary';
import { expect, test } from 'vitest';
import { goOffline, openField, sync } from './field';

const { world, newCrew } = await openField();

/** Records a whole trip on a phone that is offline. `enterFromPaper` enters it in the office. */
async function recordUnsentTrip() {
  const { crew, certifier, truckId, certify, load, close, atCurb, atTower } = await newCrew();
  const otherTruckId = await certify(certifier);
  await sync(certifier);
  const monitor = await crew.add('admin');
  const lostPhone = await world.phoneOf(monitor);
  goOffline(lostPhone);
  const originalId = await load(lostPhone, truckId);
  world.clock.set(world.clock.now() + 20 * MINUTE);
  await close(lostPhone, originalId, 80);
  const { loadAt, closeAt } = lostPhone.client.data.ticket(originalId)!;

  async function enterFromPaper(enteredTruckId: string) {
    const { facts, push } = crew.admin;
    const ticketId = makeTicketId(enteredTruckId, serialOf(originalId));
    const job = { work: 'load', truck: summaryOf((await crew.truck(enteredTruckId))!.current) };
    const entered = { monitorId: monitor.memberId, reason: 'Phone lost' };
    const closeDetails = { ...atTower(80), truckId: enteredTruckId, via: 'number' };
    const { results } = await push(
      facts.any({ type: 'opened', ticketId, ...atCurb, job, entered: { ...entered, at: loadAt } }),
      facts.any({
        type: 'closed',
        ticketId,
        ...closeDetails,
        entered: { ...entered, at: closeAt },
      }),
    );
    expect(results).toMatchObject([{ outcome: 'stored' }, { outcome: 'stored' }]);
  }

  const countPayableTickets = async () => (await crew.tickets()).filter(isPayable).length;

  return {
    lostPhone,
    truckIds: { same: truckId, wrong: otherTruckId },
    enterFromPaper,
    countPayableTickets,
  };
}

test.each(['same', 'wrong'] as const)(
  'a load entered from paper under the %s truck counts once when its phone syncs later',
  async (truck) => {
    const { lostPhone, truckIds, enterFromPaper, countPayableTickets } = await recordUnsentTrip();

    await enterFromPaper(truckIds[truck]);
    await sync(lostPhone);

    expect(await countPayableTickets()).toBe(1);
  },
);

test.each(['same', 'wrong'] as const)(
  'a load entered from paper under the %s truck counts once when its phone synced first',
  async (truck) => {
    const { lostPhone, truckIds, enterFromPaper, countPayableTickets } = await recordUnsentTrip();

    await sync(lostPhone);
    await enterFromPaper(truckIds[truck]);

    expect(await countPayableTickets()).toBe(1);
  },
);
