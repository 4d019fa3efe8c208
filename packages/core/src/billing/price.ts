import { isPayable, type Ticket } from '../tickets/ticket';
import { amountOf } from './money';
import { bandedBy, scopeOf, type RateValues } from './rate';
import { formatBandName, milesText, paidPer } from './rate-words';

/** The parts of a ticket that decide its price. */
export type Priceable = Pick<
  Ticket,
  'kind' | 'status' | 'held' | 'quantity' | 'debrisTypeId' | 'contractor' | 'distance' | 'measure'
>;

export interface Priced {
  is: 'priced';
  rateCents: number;
  /** What the rate is for, such as `CY`. */
  per: string;
  /** In hundredths of `per`: the ticket's quantity, or one stump. */
  quantity: number;
  amountCents: number;
  band: string;
}

export type Price = Priced | { is: 'noRate'; why: string } | { is: 'notPayable' };
export type PriceOf = (ticket: Priceable) => Price;

export const NO_RATE = 'No rate';

export const sizeOf = ({ measure }: Priceable): number | null =>
  measure?.by === 'unit' ? measure.sizeIn : null;

function applyRate(rate: RateValues, ticket: Priceable): Price {
  const by = bandedBy(ticket.kind);
  const measured = by === 'size' ? sizeOf(ticket) : ticket.distance;
  if (measured === null && rate.bands[0]?.upTo !== null) {
    return { is: 'noRate', why: `Its rate goes by ${by}, which is not known.` };
  }
  const reach = measured ?? 0;
  const index = rate.bands.findIndex(({ upTo }) => upTo === null || reach <= upTo);
  const band = rate.bands[index];
  if (!band) {
    const words = by === 'size' ? `${reach} in` : milesText(reach);
    return { is: 'noRate', why: `${words} is beyond the last band of its rate.` };
  }
  const quantity = rate.perStump ? 100 : (ticket.quantity ?? 0);
  return {
    is: 'priced',
    rateCents: band.cents,
    per: paidPer(rate),
    quantity,
    amountCents: amountOf(quantity, band.cents),
    band: formatBandName(rate, index),
  };
}

/**
 * The one way from a ticket to money. A contractor's own rate beats a general one, and then one
 * for the debris type beats one for any. A gap in the closest rate is never filled from another.
 */
export function pricing(rates: readonly RateValues[]): PriceOf {
  const byScope = new Map(rates.map((rate) => [scopeOf(rate), rate]));
  return (ticket) => {
    if (!isPayable(ticket)) return { is: 'notPayable' };
    for (const contractor of [ticket.contractor, null]) {
      for (const debrisTypeId of [ticket.debrisTypeId, null]) {
        const rate = byScope.get(scopeOf({ kind: ticket.kind, debrisTypeId, contractor }));
        if (rate) return applyRate(rate, ticket);
      }
    }
    return { is: 'noRate', why: 'No rate covers this work, debris type and contractor.' };
  };
}
