import { expect, test } from 'vitest';
import { PROJECT_VALUES } from '../../../../test/support/county';
import { offlinePhone } from '../../../../test/support/offline-crew';
import { checkAgainstSetup } from './setup-checks';

test.each([
  { minimumSizesIn: {}, sizeIn: 24, expected: ['undersize'] },
  { minimumSizesIn: {}, sizeIn: 25, expected: [] },
  { minimumSizesIn: { stump: 30 }, sizeIn: 29, expected: ['undersize'] },
  { minimumSizesIn: { stump: 30 }, sizeIn: 30, expected: [] },
])(
  'a $sizeIn in stump with minimumSizesIn $minimumSizesIn has the findings $expected',
  ({ minimumSizesIn, sizeIn, expected }) => {
    const setup = { project: { ...PROJECT_VALUES, minimumSizesIn }, sites: new Map() };
    const stump = offlinePhone('7F2A').unit('stump', { sizeIn });

    expect(checkAgainstSetup(stump, setup)).toEqual(expected);
  },
);
