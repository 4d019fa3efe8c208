import type { Site } from '../setup/rows';
import { stumpQuantity } from './quantity';
import type { Unit } from './units';

/** Work that a truck carries from one monitor to another. */
export const HAULED_WORK = ['load', 'haulOut'] as const;
/** Work that one monitor completes for a crew. */
export const UNIT_WORK = ['leaner', 'hanger', 'stump', 'whiteGoods'] as const;
export const ALL_WORK = [...HAULED_WORK, ...UNIT_WORK] as const;

export type HauledWork = (typeof HAULED_WORK)[number];
export type UnitWork = (typeof UNIT_WORK)[number];
export type Work = HauledWork | UnitWork;

interface KindRule {
  label: string;
  work: Work;
  unit: Unit;
}

/**
 * A kind of ticket is a kind of work paid in one unit. Totals and rates go by kind and never add
 * two kinds, so a haul-out cannot be counted as collected debris.
 */
export const KINDS = {
  load: { label: 'Load', work: 'load', unit: 'cy' },
  loadByWeight: { label: 'Load by weight', work: 'load', unit: 'ton' },
  haulOut: { label: 'Haul-out', work: 'haulOut', unit: 'cy' },
  haulOutByWeight: { label: 'Haul-out by weight', work: 'haulOut', unit: 'ton' },
  leaner: { label: 'Leaning tree', work: 'leaner', unit: 'tree' },
  hanger: { label: 'Hanging limbs', work: 'hanger', unit: 'tree' },
  stump: { label: 'Stump', work: 'stump', unit: 'cy' },
  whiteGoods: { label: 'White goods', work: 'whiteGoods', unit: 'item' },
} as const satisfies Record<Work | `${HauledWork}ByWeight`, KindRule>;

export type Kind = keyof typeof KINDS;
export const ALL_KINDS = Object.keys(KINDS) as Kind[];

interface HauledRule {
  startsAt(site: Site): boolean;
  endsAt(site: Site): boolean;
}

export const HAULED_RULES: Record<HauledWork, HauledRule> = {
  load: {
    startsAt: (site) => site.kind === 'loading',
    endsAt: (site) => site.kind === 'disposal',
  },
  haulOut: {
    startsAt: (site) => site.kind === 'disposal' && site.temporary,
    endsAt: (site) => site.kind === 'disposal' && !site.temporary,
  },
};

interface UnitRule {
  /** What is measured, in inches, and the usual smallest size that is paid. */
  size: { label: string; usualMinimumIn: number } | null;
  /** What is counted. */
  count: { label: string } | null;
  /** The code of the debris type that it usually is. */
  debrisCode: string;
  /** In hundredths of the kind's unit. */
  quantity(measured: { sizeIn: number | null; count: number }): number;
}

const oneTree = () => 100;

export const UNIT_RULES: Record<UnitWork, UnitRule> = {
  leaner: {
    size: { label: 'Trunk diameter', usualMinimumIn: 6 },
    count: null,
    debrisCode: 'VEG',
    quantity: oneTree,
  },
  hanger: {
    size: { label: 'Largest limb diameter', usualMinimumIn: 2 },
    count: { label: 'Limbs cut' },
    debrisCode: 'VEG',
    quantity: oneTree,
  },
  stump: {
    size: { label: 'Stump diameter', usualMinimumIn: 25 },
    count: null,
    debrisCode: 'VEG',
    quantity: ({ sizeIn }) => stumpQuantity(sizeIn ?? 0),
  },
  whiteGoods: {
    size: null,
    count: { label: 'Appliances' },
    debrisCode: 'WHITE',
    quantity: ({ count }) => count * 100,
  },
};

export const isUnitWork = (work: Work): work is UnitWork => work in UNIT_RULES;

/** The kinds that a project's screens offer. */
export function kindsInUse(work: readonly Work[], sites: readonly Site[]): Kind[] {
  const weighs = sites.some((site) => site.weighs);
  return ALL_KINDS.filter(
    (kind) => work.includes(KINDS[kind].work) && (weighs || KINDS[kind].unit !== 'ton'),
  );
}
