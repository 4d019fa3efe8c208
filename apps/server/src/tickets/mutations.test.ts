import { HOUR } from '@debris/core/time';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { CURB, DUMP } from '../../../../test/support/county';
import { createCrew } from '../../../../test/support/crew';
import { bedOf } from '../../../../test/support/facts';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);
const { projectId, shortCode, siteIds, debrisTypeIds, admin, certifier, loader, tower } =
  await createCrew(server);
const truck = certifier.facts.certified({ at: Date.now() - 9 * HOUR });
await certifier.push(truck);

const FIELDS = '{ id ticketNo status quantityCy findings version }';

const create = (input) =>
  loader.ask(
    `mutation ($input: CreateTicketInput!) { ticket: createTicket(input: $input) ${FIELDS} }`,
    { input },
  );
const update = (person, input) =>
  person.attempt(
    `mutation ($input: UpdateTicketInput!) { ticket: updateTicket(input: $input) ${FIELDS} }`,
    {
      input: { requestId: randomUUID(), projectId, at: Date.now(), ...input },
    },
  );
const list = async (variables) =>
  tower.attempt(
    `query ($projectId: UUID!, $updatedAfter: String, $first: Int) {
      page: listTickets(projectId: $projectId, updatedAfter: $updatedAfter, first: $first) { items { id } cursor hasMore }
    }`,
    { projectId, ...variables },
  );

const loadInput = (deviceSeq) => ({
  requestId: randomUUID(),
  projectId,
  deviceSeq,
  truckId: truck.truckId,
  debrisTypeId: debrisTypeIds.VEG,
  loadSiteId: siteIds.curb,
  loadLat: CURB.lat,
  loadLng: CURB.lng,
  loadAccuracyM: 5,
  loadAt: Date.now() - HOUR,
  outOfBoundaryLoad: false,
});
const closeAt = (percentFull) => ({
  disposalSiteId: siteIds.dump,
  percentFull,
  closeLat: DUMP.lat,
  closeLng: DUMP.lng,
  closeAccuracyM: 5,
  outOfBoundaryClose: false,
});

test('a ticket is created once, closed, and voided only at its current version', async () => {
  const input = loadInput(1);
  const { ticket } = await create(input);
  expect(ticket).toMatchObject({
    ticketNo: `${shortCode}-${loader.deviceId.slice(-4)}-000001`,
    version: 1,
  });
  expect(await create(input)).toEqual({ ticket });

  const stale = { id: ticket.id, version: 1 };
  await update(tower, { ...stale, close: closeAt(80) });
  const twice = await update(tower, { ...stale, close: closeAt(100) });
  expect(twice.data.ticket).toMatchObject({
    status: 'closed',
    quantityCy: 20,
    findings: ['closedTwice'],
  });

  expect((await update(admin, { ...stale, voidReason: 'Test' })).code).toBe('CONFLICT');
  expect(
    (await update(admin, { ...stale, version: 3, voidReason: 'Test' })).data.ticket.status,
  ).toBe('void');
});

test('a list is paged by its cursor, and names what is wrong with a bad request', async () => {
  const { cursor } = (await list()).data.page;
  const created = [(await create(loadInput(2))).ticket.id, (await create(loadInput(3))).ticket.id];
  const first = (await list({ updatedAfter: cursor, first: 1 })).data.page;
  expect(first).toMatchObject({ items: [{ id: created[0] }], hasMore: true });
  expect((await list({ updatedAfter: first.cursor })).data.page).toMatchObject({
    items: [{ id: created[1] }],
    hasMore: false,
  });
  expect((await list({ updatedAfter: '2026-10-01' })).errors[0].message).toContain('Not a cursor');
  expect((await list({ first: 1001 })).errors[0].message).toBe('A page holds 1 to 1000 records.');
});

test('a retry of createTicket adds no ticket after the certification is corrected', async () => {
  const certified = certifier.facts.certified({ at: Date.now() - 9 * HOUR });
  const { truckId, id: certificationId } = certified;
  await certifier.push(certified);
  const input = { ...loadInput(4), truckId };
  await create(input);
  const correction = {
    bed: bedOf(18, 6, 5),
    handLoaded: false,
    noTailgate: false,
    reason: 'Remeasured',
  };
  await admin.push(
    admin.facts.any({ type: 'certificationCorrected', truckId, certificationId, ...correction }),
  );
  const { cursor } = (await list()).data.page;

  await create(input);

  expect((await list({ updatedAfter: cursor })).data.page.items).toEqual([]);
});

test('a ticket that has a twin is voided at the version that it reports', async () => {
  await create(loadInput(5));
  const { ticket } = await create(loadInput(5));
  expect(ticket.findings).toContain('sharedId');

  const result = await update(admin, {
    id: ticket.id,
    version: ticket.version,
    voidReason: 'Test',
  });

  expect(result.data?.ticket.status).toBe('void');
});
