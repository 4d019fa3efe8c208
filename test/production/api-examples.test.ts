import { HOUR } from '@debris/core/time';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { apiAt } from '../support/api';
import { createCrew, PASSWORD } from '../support/crew';
import { examplesIn } from '../support/manual';
import { startServer } from '../support/server';
import { subscribe } from '../support/subscribe';

const server = await startServer();
afterAll(server.stop);

test('the API page’s examples take a ticket from sign-in to a payable row', async () => {
  const [signIn, list, onChanged, create, close, ...untested] = await examplesIn(
    'api.md',
    'graphql',
  );
  expect(untested).toEqual([]);
  const { projectId, siteIds, debrisTypeIds, certifier, loader, tower } = await createCrew(server);
  const truck = certifier.facts.certified({ at: Date.now() - 2 * HOUR });
  await certifier.push(truck);

  const { token } = (
    await apiAt(server.url).ask(signIn, { email: loader.email, password: PASSWORD })
  ).signIn;
  const api = apiAt(server.url, token);
  const { messages } = subscribe({ url: server.url, token }, onChanged, { projectId });
  await vi.waitUntil(
    () => server.notifications.events.listenerCount(`project:${projectId}`),
    30_000,
  );

  const { createTicket: ticket } = await api.ask(create, {
    projectId,
    requestId: randomUUID(),
    truckId: truck.truckId,
    debrisTypeId: debrisTypeIds.VEG,
    loadSiteId: siteIds.curb,
    at: Date.now() - HOUR,
  });
  await tower.ask(close, {
    ...ticket,
    projectId,
    requestId: randomUUID(),
    disposalSiteId: siteIds.dump,
    at: Date.now(),
  });

  expect((await api.ask(list, { projectId })).listTickets.items).toEqual([
    {
      ticketNo: ticket.ticketNo,
      kind: 'load',
      status: 'closed',
      quantity: 20,
      payable: true,
      findings: [],
    },
  ]);
  await vi.waitFor(() => expect(JSON.stringify(messages)).toContain(ticket.id), 30_000);
});
