import type { RateValues } from '@debris/core/billing/rate';
import type { Kind } from '@debris/core/tickets/work';

/** `upperBounds` has one entry fewer than `bandCents`, so the last band is unbounded. */
function createRate(
  kind: Kind,
  upperBounds: number[],
  bandCents: number[],
  overrides?: Partial<RateValues>,
): RateValues {
  const bands = bandCents.map((cents, index) => ({ upTo: upperBounds[index] ?? null, cents }));
  return { kind, debrisTypeId: null, contractor: null, perStump: false, bands, ...overrides };
}

/** A fictional contract. It omits white goods, so that the demo has a ticket without a rate. */
export const createDemoRates = (getDebrisTypeId: (code: string) => string): RateValues[] => [
  createRate('load', [150, 300], [885, 995, 1125]),
  createRate('load', [150, 300], [965, 1075, 1240], { debrisTypeId: getDebrisTypeId('C&D') }),
  createRate('loadByWeight', [], [7200]),
  createRate('haulOut', [150], [450, 575], { contractor: 'Long Haul Transfer' }),
  createRate('haulOutByWeight', [], [2850], { contractor: 'Long Haul Transfer' }),
  createRate('leaner', [12, 24], [9500, 18_500, 32_500]),
  createRate('hanger', [], [8500]),
  createRate('stump', [36, 48], [22_500, 35_000, 47_500], { perStump: true }),
];
