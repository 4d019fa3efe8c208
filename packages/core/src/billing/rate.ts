import { z } from 'zod';
import { id, requiredText } from '../input/fields';
import { LIMITS } from '../limits';
import { ALL_KINDS, isUnitWork, KINDS, UNIT_RULES, type Kind } from '../tickets/work';
import { getNameKey } from '../trucks/summary';

export const MAX_RATES = 500;
export const MAX_BANDS = 12;

/** What a kind's bands go by: tenths of a mile, inches, or nothing. */
export function bandedBy(kind: Kind): 'distance' | 'size' | null {
  const { work } = KINDS[kind];
  if (!isUnitWork(work)) return 'distance';
  return UNIT_RULES[work].size && 'size';
}

const bandSchema = z.object({
  /**
   * The band's upper bound, which belongs to it, or null for none. It starts where the one before
   * ends, so nothing falls between a contract's "0–15" and "16–30".
   */
  upTo: z.int().min(1, 'More than 0').max(10_000, 'Too large').nullable(),
  cents: z.int().min(0).max(10_000_000, 'At most $100,000'),
});
export type Band = z.infer<typeof bandSchema>;

export const rateSchema = z
  .object({
    kind: z.enum(ALL_KINDS),
    /** Null for any. */
    debrisTypeId: id.nullable(),
    contractor: requiredText(LIMITS.name).nullable(),
    /** Pays each stump alike, rather than its cubic yards. */
    perStump: z.boolean(),
    bands: z.array(bandSchema).min(1).max(MAX_BANDS),
  })
  .superRefine(({ kind, bands }, context) => {
    bands.forEach(({ upTo }, index) => {
      const refuse = (message: string) =>
        context.addIssue({ code: 'custom', path: ['bands', index, 'upTo'], message });
      if (upTo === null) {
        if (index < bands.length - 1) refuse('Only the last band can have no limit');
      } else if (!bandedBy(kind)) refuse('This kind of work has no bands');
      else if (upTo <= (bands[index - 1]?.upTo ?? 0)) refuse('More than the band before');
    });
  })
  .overwrite((rate) => ({ ...rate, perStump: rate.perStump && rate.kind === 'stump' }));

export type RateValues = z.infer<typeof rateSchema>;
export type Rate = RateValues & { id: string; version: number };

/** No two rates may be for the same work, so at most one is the closest fit for a ticket. */
export const scopeOf = (rate: Pick<Rate, 'kind' | 'debrisTypeId' | 'contractor'>): string =>
  `${rate.kind}/${rate.debrisTypeId}${rate.contractor === null ? '' : `/${getNameKey(rate.contractor)}`}`;
