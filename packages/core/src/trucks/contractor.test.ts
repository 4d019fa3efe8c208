import { expect, test } from 'vitest';
import { resolveContractorName } from './contractor';

const KNOWN_NAMES = ['Sabal Grapple', 'Prime Hauling, Inc.'];

test.each(['prime hauling inc', 'PRIME  HAULING, INC.'])(
  'resolves %j to the known name',
  (name) => {
    expect(resolveContractorName(name, KNOWN_NAMES)).toBe('Prime Hauling, Inc.');
  },
);

test('returns an unknown name unchanged', () => {
  expect(resolveContractorName('Prime Hauling II', KNOWN_NAMES)).toBe('Prime Hauling II');
});
