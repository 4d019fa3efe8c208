import { acceptOnCertifications } from '@debris/core/office/causes';
import { DAY, HOUR, MINUTE } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import {
  buildInvoiceCsv,
  correctTicket,
  createBillingProject,
  voidTicket,
} from '../support/billing';
import { officeOf } from '../support/office';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);
const { crew, admin: billing } = await createBillingProject(server);
const { admin, certifier, loader, tower, siteIds } = crew;
const office = officeOf(admin, crew.projectId);

let loadAt = Date.now() - 2 * DAY;
const truck = certifier.facts.certified({ at: loadAt });
await certifier.push(truck);

const buildWeighing = (receiptNo: string) => ({
  by: 'weight',
  grossLb: 50_000,
  tareLb: 30_000,
  receiptNo,
});

async function recordTrip(certification, closeOverrides = {}) {
  loadAt += HOUR;
  const load = loader.facts.opened(certification, { at: loadAt });
  await loader.push(load);
  await tower.push(tower.facts.closed(load, 80, { at: loadAt + 30 * MINUTE, ...closeOverrides }));
  return { ticketId: load.ticketId, ticketNo: (await crew.ticket(load.ticketId)).ticketNo };
}

const recordWeighing = (receiptNo: string, siteId = siteIds.dump) =>
  recordTrip(truck, { siteId, measure: buildWeighing(receiptNo) });

/** Reading the review queue runs the checks. */
async function fetchChecked({ ticketId }) {
  await office.queue();
  return crew.ticket(ticketId);
}

test('the second ticket with a receipt number is held, however it is typed', async () => {
  const tickets = [await recordWeighing('0041-a'), await recordWeighing('#41 A')];
  expect(await office.queue()).toEqual({ repeatedReceipt: 1 });
  expect(await fetchChecked(tickets[1])).toMatchObject({
    held: true,
    findings: [`repeatedReceipt:${tickets[0].ticketId}`],
  });
});

test('two sites may use the same receipt number', async () => {
  await recordWeighing('42');
  expect((await fetchChecked(await recordWeighing('42', siteIds.landfill))).held).toBe(false);
});

test('a void ticket releases its receipt number', async () => {
  const original = await recordWeighing('43');
  await office.queue();
  await voidTicket(crew, original);
  expect((await fetchChecked(await recordWeighing('43'))).held).toBe(false);
});

test('a correction to a used receipt number holds the corrected ticket', async () => {
  const tickets = [await recordWeighing('44'), await recordWeighing('45')];
  await office.queue();
  await correctTicket(crew, tickets[0], { measure: buildWeighing('45') });
  expect((await fetchChecked(tickets[0])).held).toBe(true);
});

test('an accepted receipt is not noted again', async () => {
  await recordWeighing('46');
  const ticket = await recordWeighing('46');
  const { findings: accepted, version } = await fetchChecked(ticket);
  await admin.push(
    admin.facts.any({ type: 'reviewed', ticketId: ticket.ticketId, accepted, note: '' }),
  );
  expect(await fetchChecked(ticket)).toMatchObject({ held: false, version: version + 1 });
});

test('an invoice check holds a repeated receipt before the queue is read', async () => {
  await billing.saveRate({ kind: 'loadByWeight' });
  const tickets = [await recordWeighing('47'), await recordWeighing('47')];
  const invoiceId = await billing.importInvoice(buildInvoiceCsv(tickets, '88.50'));
  expect((await billing.checkInvoice(invoiceId)).approvedCents).toBe(8850);
});

test('a second truck with a plate flags its tickets until its certification is accepted', async () => {
  const secondTruck = certifier.facts.certified({ at: loadAt + MINUTE, truckNumber: '102' });
  await certifier.push(secondTruck);
  const ticket = await recordTrip(secondTruck);
  const cause = `repeatedPlate:${truck.truckId}` as const;
  expect(await fetchChecked(ticket)).toMatchObject({ held: false, findings: [cause] });

  const [review] = acceptOnCertifications(cause, [await crew.truck(secondTruck.truckId)], 'Typo');
  await admin.push(admin.facts.any(review));
  expect((await fetchChecked(ticket)).findings).toEqual([]);
});
