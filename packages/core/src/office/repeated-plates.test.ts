import { expect, test } from 'vitest';
import { minute, offlinePhone } from '../../../../test/support/offline-crew';
import { deriveTruck } from '../trucks/truck';
import { findRepeatedPlates } from './repeated-plates';

const certifier = offlinePhone('AAAA');
const createCertification = (minutes: number, overrides = {}) =>
  certifier.certified({ ...minute(minutes), plate: 'FL 123', ...overrides });
const first = createCertification(0);

/** Each argument is the facts of one truck. */
function findNotedIds(...records) {
  const certifications = records.flatMap((facts) => deriveTruck(facts).certifications);
  return findRepeatedPlates(certifications).map(({ certificationId }) => certificationId);
}

test('the later of two trucks with one plate is noted, however it is typed', () => {
  const second = createCertification(1, { plate: 'fl-123', bodyType: 'knuckleboom' });
  expect(findNotedIds([second], [first])).toEqual([second.id]);
});

test('a trailer may share its truck’s plate', () => {
  expect(findNotedIds([first], [createCertification(1, { bodyType: 'trailer' })])).toEqual([]);
});

test('a second trailer with the same plate is noted', () => {
  const trailers = [1, 2].map((minutes) => createCertification(minutes, { bodyType: 'trailer' }));
  expect(findNotedIds([trailers[0]], [trailers[1]])).toEqual([trailers[1].id]);
});

test('a recertification is not a second truck', () => {
  expect(findNotedIds([first, createCertification(1, { truckId: first.truckId })])).toEqual([]);
});

test('a plate is free once its truck is recertified with another', () => {
  const newPlate = createCertification(1, { truckId: first.truckId, plate: 'FL 999' });
  expect(findNotedIds([first, newPlate], [createCertification(2)])).toEqual([]);
});

test('an accepted plate is not noted again on recertification', () => {
  const second = createCertification(1);
  const { truckId, id: certificationId } = second;
  const accepted = [`repeatedPlate:${first.truckId}`];
  const review = certifier.any({
    type: 'certificationReviewed',
    truckId,
    certificationId,
    accepted,
  });
  expect(findNotedIds([first], [second, review, createCertification(2, { truckId })])).toEqual([]);
});
