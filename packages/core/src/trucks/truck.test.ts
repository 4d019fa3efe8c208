import { expect, test } from 'vitest';
import { bedOf } from '../../../../test/support/facts';
import { minute, offlinePhone } from '../../../../test/support/offline-crew';
import { DAY } from '../time';
import { deriveTruck, truckStatus } from './truck';

const certifier = offlinePhone('CCCC');
const first = certifier.certified();
const { truckId } = first;
const revoked = offlinePhone('AAAA').any(
  { type: 'revoked', truckId, reason: 'Altered' },
  minute(10),
);
const recertified = (changes) => certifier.certified({ truckId, ...minute(20), ...changes });
const statusOf = (facts, days = 1) => truckStatus(deriveTruck(facts), first.at + days * DAY);

test('a certification lasts its validity and no longer, until recertified', () => {
  expect(statusOf([first], 90)).toBe('certified');
  expect(statusOf([first], 90.001)).toBe('expired');
  expect(statusOf([first, recertified()], 90.001)).toBe('certified');
});

test('a recertification lifts only a revocation that it knew of', () => {
  expect(statusOf([first, revoked])).toBe('revoked');
  expect(statusOf([first, revoked, recertified()])).toBe('revoked');
  expect(statusOf([first, revoked, recertified({ lifts: [revoked.id] })])).toBe('certified');
});

test('a recertification that pays more is flagged, and both are kept', () => {
  const larger = recertified({ bed: bedOf(18, 8, 6) });
  expect(deriveTruck([larger, first]).certifications).toMatchObject([
    { capacityCy: 25, findings: [] },
    { capacityCy: 32, findings: [`capacityGrew:${larger.id}`] },
  ]);
});

test('a certification from a dismissed certifier displaces no good one', () => {
  const receipt = { at: minute(30).at, marks: ['roleLost:someone'] };
  expect(deriveTruck([first, { ...recertified(), receipt }]).current.certificationId).toBe(
    first.id,
  );
});
