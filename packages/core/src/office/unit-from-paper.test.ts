import { expect, test } from 'vitest';
import { COUNTY } from '../../../../test/support/county';
import { minute, offlinePhone, ticketsFrom } from '../../../../test/support/offline-crew';
import { factSchema } from '../facts/fact';
import { createUnitPaperSchema } from './unit-from-paper';

const [office, monitor] = ['AAAA', 'BBBB'].map(offlinePhone);
const lostFact = monitor.unit('stump', { sizeIn: 36 }, minute(60));
const { beforePhotoId, afterPhotoId, ...jobWithoutPhotos } = lostFact.job;
const schema = createUnitPaperSchema({
  project: { shortCode: 'CNTY', timeZone: 'America/New_York' },
  boundary: COUNTY,
  now: minute(600).at,
});
const FORM = {
  ...jobWithoutPhotos,
  id: '0a0a0a0a-0a0a-4a0a-8a0a-0a0a0a0a0a0a',
  number: 'bbbb 1',
  end: { siteId: null, monitorId: lostFact.authorId, day: '2026-10-01', time: '8 am', point: '' },
  debrisTypeId: lostFact.debrisTypeId,
  address: '1 Main St',
  reason: 'Phone lost',
};

function enterTicket(overrides = {}) {
  const { id, body } = schema.parse({ ...FORM, ...overrides });
  return ticketsFrom([office.any(body, { id, ...minute(600) })])[0];
}

test('a unit ticket from paper has the number, time, monitor and quantity of the lost one', () => {
  expect(enterTicket()).toMatchObject({
    ticketNo: 'CNTY-BBBB-000001',
    at: lostFact.at,
    closeBy: lostFact.authorId,
    kind: 'stump',
    quantity: 930,
  });
});

test('it is held unless it has both photos', () => {
  expect(enterTicket({ beforePhotoId })).toMatchObject({ held: true, findings: ['noPhotos'] });
  expect(enterTicket({ beforePhotoId, afterPhotoId })).toMatchObject({ held: false, findings: [] });
});

test('a unit ticket from a phone still requires its photos', () => {
  expect(factSchema.safeParse({ ...lostFact, job: jobWithoutPhotos }).success).toBe(false);
});

test.each([
  [{ measure: { ...FORM.measure, sizeIn: null } }, 'measure.sizeIn: Required'],
  [{ address: '' }, 'address: Give an address or a position'],
  [{ end: { ...FORM.end, time: '11 pm' } }, 'end.time: That is in the future'],
])('invalid input is reported on its field (%#)', (overrides, expected) => {
  const { issues } = schema.safeParse({ ...FORM, ...overrides }).error;
  expect(issues.map(({ path, message }) => `${path.join('.')}: ${message}`)).toEqual([expected]);
});
