import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createBillingProject } from '../../../../test/support/billing';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);

const UPDATE = {
  bands: [
    { upTo: 150, cents: 900 },
    { upTo: null, cents: 995 },
  ],
};

test('a retried update creates one version', async () => {
  const { admin, rateId } = await createBillingProject(server);
  await Promise.all([admin.saveRate(UPDATE, rateId, 1), admin.saveRate(UPDATE, rateId, 1)]);
  expect(await admin.queryField('rates', {}, 'version')).toEqual([{ version: 2 }]);
});

test('an update from a stale version is rejected', async () => {
  const { admin, rateId } = await createBillingProject(server);
  await admin.saveRate(UPDATE, rateId, 1);
  await expect(admin.saveRate({}, rateId, 1)).rejects.toThrow('CONFLICT: Someone else has changed');
});

test.each([
  ['a duplicate scope', {}, 'already a rate for Load'],
  ['an unknown debris type', { debrisTypeId: randomUUID() }, 'BAD_INPUT'],
  ['fractional cents', { bands: [{ upTo: null, cents: 8.85 }] }, 'BAD_INPUT'],
])('a rate with %s is rejected', async (_name, values, message) => {
  const { admin } = await createBillingProject(server);
  await expect(admin.saveRate(values)).rejects.toThrow(message);
});

test('a removed rate is not listed', async () => {
  const { admin, rateId } = await createBillingProject(server);
  await admin.removeRate(rateId, 1);
  expect(await admin.queryField('rates', {}, 'id')).toEqual([]);
});

test('the change log records each edit with its previous prices', async () => {
  const { admin, rateId } = await createBillingProject(server);
  await admin.saveRate(UPDATE, rateId, 1);
  await admin.removeRate(rateId, 2);
  const { entries } = await admin.queryField(
    'changeLog',
    {},
    'entries { summary values { label before after } }',
  );
  expect(entries.slice(0, 3).map(({ summary }) => summary)).toEqual([
    'Removed the rate for Load',
    'Changed the rate for Load',
    'Added the rate for Load',
  ]);
  expect(entries[1].values).toEqual([
    { label: 'Up to 15 miles', before: '$8.85 per CY', after: '$9.00 per CY' },
    { label: 'Over 15 miles', before: 'None', after: '$9.95 per CY' },
    { label: 'Over 15 to 30 miles', before: '$9.95 per CY', after: 'None' },
  ]);
});
