import { divideHalfUp } from '../rounding';
import type { Ticket } from '../tickets/ticket';
import type { Kind } from '../tickets/work';

/** About what percentage of the volume each way of reducing debris leaves. */
export const LEFT_AFTER = { grinding: 25, burning: 5 } as const;

type Flow = Pick<Ticket, 'kind' | 'loadSiteId' | 'disposalSiteId'> & { quantity: number };

/** What went into and out of a temporary site, in hundredths. Tons and CY are never added. */
export function balanceOf(siteId: string, flows: readonly Flow[]) {
  const sum = (kind: Kind, end: 'loadSiteId' | 'disposalSiteId') =>
    flows
      .filter((flow) => flow.kind === kind && flow[end] === siteId)
      .reduce((total, { quantity }) => total + quantity, 0);
  const inCy = sum('load', 'disposalSiteId');
  const left = (percent: number) => divideHalfUp(inCy * percent, 1000) * 10;
  return {
    siteId,
    inCy,
    inTons: sum('loadByWeight', 'disposalSiteId'),
    outCy: sum('haulOut', 'loadSiteId'),
    outTons: sum('haulOutByWeight', 'loadSiteId'),
    groundCy: left(LEFT_AFTER.grinding),
    burnedCy: left(LEFT_AFTER.burning),
  };
}
export type SiteBalance = ReturnType<typeof balanceOf>;
