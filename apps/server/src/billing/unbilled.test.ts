import { DAY, dayOf } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import {
  buildInvoiceCsv,
  correctTicket,
  createBillingProject,
  createTicket,
} from '../../../../test/support/billing';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);

const { crew, admin, rateId } = await createBillingProject(server);
await admin.saveRate({ debrisTypeId: crew.debrisTypeIds.VEG }, rateId, 1);
const invoiceCsv = buildInvoiceCsv([await createTicket(crew)]);
const firstBand = await createTicket(crew, { ageMs: 5 * DAY });
const secondBand = await createTicket(crew, { ageMs: 4 * DAY });
const unpriced = await createTicket(crew, { load: { debrisTypeId: crew.debrisTypeIds.SAND } });
await createTicket(crew, { contractor: 'Bay Grapple' });
await correctTicket(crew, firstBand, { distance: 150 });
await correctTicket(crew, secondBand, { distance: 151 });

test.each([
  ['one contractor', {}, { tickets: 3, unpriced: 1, amountCents: 31_860 + 35_820 }],
  [
    'all contractors',
    { contractor: '' },
    { tickets: 4, unpriced: 1, amountCents: 2 * 31_860 + 35_820 },
  ],
  [
    'an earlier period',
    { through: dayOf(Date.now() - 2 * DAY, 'UTC') },
    { tickets: 2, unpriced: 0, amountCents: 31_860 + 35_820 },
  ],
])('unbilled tickets are totalled for %s', async (_name, header, expected) => {
  const invoiceId = await admin.importInvoice(invoiceCsv, header);
  expect(
    await admin.queryField('unbilledTotal', { invoiceId }, 'tickets unpriced amountCents'),
  ).toEqual(expected);
});

test('unbilled tickets are paginated oldest first', async () => {
  const args = { invoiceId: await admin.importInvoice(invoiceCsv), afterId: firstBand.ticketId };
  expect(await admin.queryField('unbilledTickets', args, 'ticketNo price { rateCents }')).toEqual([
    { ticketNo: secondBand.ticketNo, price: { rateCents: 995 } },
    { ticketNo: unpriced.ticketNo, price: null },
  ]);
});
