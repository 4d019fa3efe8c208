import { divideHalfUp } from '../rounding';
import type { Ticket } from '../tickets/ticket';
import type { Unit } from '../tickets/units';
import { isUnitWork, KINDS, type HauledWork } from '../tickets/work';

/** About what percentage of the volume each way of reducing debris leaves. */
export const LEFT_AFTER = { grinding: 25, burning: 5 } as const;

type Flow = Pick<Ticket, 'kind' | 'loadSiteId' | 'disposalSiteId'> & { quantity: number };

type Direction = 'in' | 'out';

/** The direction of each kind of hauled work, relative to a temporary site. */
const DIRECTIONS: Record<HauledWork, Direction> = { load: 'in', haulOut: 'out' };

/** Sums what entered and left the temporary site `siteId`, in hundredths of each unit. */
export function getSiteBalance(siteId: string, flows: readonly Flow[]) {
  function sumQuantity(direction: Direction, unit: Unit): number {
    const siteKey = direction === 'in' ? 'disposalSiteId' : 'loadSiteId';
    let total = 0;
    for (const flow of flows) {
      const kind = KINDS[flow.kind];
      if (isUnitWork(kind.work) || DIRECTIONS[kind.work] !== direction) continue;
      if (kind.unit === unit && flow[siteKey] === siteId) total += flow.quantity;
    }
    return total;
  }

  const inCy = sumQuantity('in', 'cy');
  const getRemainder = (percent: number) => divideHalfUp(inCy * percent, 1000) * 10;
  return {
    siteId,
    inCy,
    inTons: sumQuantity('in', 'ton'),
    outCy: sumQuantity('out', 'cy'),
    outTons: sumQuantity('out', 'ton'),
    groundCy: getRemainder(LEFT_AFTER.grinding),
    burnedCy: getRemainder(LEFT_AFTER.burning),
  };
}
export type SiteBalance = ReturnType<typeof getSiteBalance>;
