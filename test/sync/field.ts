import { compareText } from '@debris/core/facts/history';
import type { Ticket } from '@debris/core/tickets/ticket';
import { afterAll, afterEach, expect } from 'vitest';
import { createCrew } from '../support/crew';
import type { Phone } from '../support/phone';
import { workFor } from '../support/phone-work';
import { createWorld } from '../support/phone-world';

const byId = (tickets: readonly Ticket[]) => [...tickets].sort((a, b) => compareText(a.id, b.id));

export const statusOf = ({ client }: Phone) => client.sync.store.getState();
export const sessionOf = ({ client }: Phone) => client.session.store.getState();

export function goOffline(...phones: Phone[]): void {
  for (const { link } of phones) link.setOnline(false);
}

/** Each phone in turn gets signal and syncs. */
export async function sync(...phones: Phone[]): Promise<void> {
  for (const { link, client } of phones) {
    link.setOnline(true);
    await client.sync.syncNow();
  }
}

/** One server for a test file. `newCrew` gives each test a project of its own. */
export async function openField() {
  const world = await createWorld();
  afterEach(world.retirePhones);
  afterAll(world.stop);

  async function newCrew() {
    const crew = await createCrew(world.server);
    const work = workFor(crew);
    const certifier = await world.phoneOf(crew.certifier);
    const truckId = await work.certify(certifier);
    await sync(certifier);
    return {
      crew,
      ...work,
      truckId,
      certifier,
      loader: await world.phoneOf(crew.loader),
      tower: await world.phoneOf(crew.tower),

      /** Syncs until all have everything, checks them against the server, and gives its tickets. */
      async agreed(...phones: Phone[]): Promise<Ticket[]> {
        await sync(...phones, ...phones);
        const tickets = await crew.tickets();
        for (const phone of phones) {
          expect(statusOf(phone)).toMatchObject({ pending: 0, photos: 0, problem: null });
          expect(byId(phone.client.data.tickets())).toEqual(byId(tickets));
        }
        return tickets;
      },
    };
  }

  return { world, newCrew };
}
