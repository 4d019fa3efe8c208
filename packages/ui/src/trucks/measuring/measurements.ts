import { bedSchema, type Bed, type Shape } from '@debris/core/trucks/capacity';
import type { Reducible } from '@debris/core/trucks/reductions';
import { z } from 'zod';

type Unmeasured<T> = { [K in keyof T]: T[K] extends number ? number | null : T[K] };

export type TypedShape = Unmeasured<Shape>;
type TypedBed = Unmeasured<Omit<Bed, 'shapes'>> & { shapes: TypedShape[] };

/** What certifying and correcting both ask for, as far as it has been typed. */
export interface Measurements extends Reducible {
  bed: TypedBed;
}

/** Where a form keeps them. */
export const MEASUREMENTS = {
  bed: 'bed',
  handLoaded: 'handLoaded',
  noTailgate: 'noTailgate',
} as const;

export const NO_SIDES = { length: null, width: null, height: null };
export const SIDES = { length: 'Length', width: 'Width', height: 'Height' } as const;

export function measurementsOf(certified?: Measurements): Measurements {
  return {
    bed: certified?.bed ?? { style: 'feet', ...NO_SIDES, shapes: [], deduction: null },
    handLoaded: certified?.handLoaded ?? false,
    noTailgate: certified?.noTailgate ?? false,
  };
}

/** The deduction may be left empty. */
export const typedBedSchema = z.preprocess(
  (bed: TypedBed) => ({ ...bed, deduction: bed.deduction ?? 0 }),
  bedSchema,
);

/** Null until every measurement is there and makes a capacity. */
export const bedOf = (typed: TypedBed): Bed | null => typedBedSchema.safeParse(typed).data ?? null;
