import type { Fact, FactOf } from '../facts/fact';
import { arrivalFindings, compareText, happenedAt, ofType } from '../facts/history';
import { holds } from '../findings/finding';

export type Opened = FactOf<'opened'>;
export type Closed = FactOf<'closed'>;

export interface Halves {
  opened: Opened | undefined;
  /** The close that counts. */
  closed: Closed | undefined;
  otherCloses: Closed[];
  chosenByAdmin: boolean;
}

export const monitorOf = (half: Opened | Closed): string =>
  half.entered?.monitorId ?? half.authorId;

/** A close that arrived held, as from a dismissed monitor, displaces no good one. */
const rank = (close: Closed) => Number(arrivalFindings(close).some(holds));

/** Picks the load and the close that count from a ticket's history. */
export function halvesOf(history: readonly Fact[]): Halves {
  const loads = ofType(history, 'opened');
  const moved = ofType(history, 'closeMoved').map(({ closeId }) => closeId);
  const closes = ofType(history, 'closed')
    .filter(({ id }) => !moved.includes(id))
    .sort((a, b) => rank(a) - rank(b) || happenedAt(a) - happenedAt(b) || compareText(a.id, b.id));
  const choice = ofType(history, 'closeChosen').at(-1);
  const chosen = closes.find(({ id }) => id === choice?.closeId);
  const closed = chosen ?? closes[0];
  return {
    // The monitor's own record replaces one that was entered from paper.
    opened: loads.find((load) => !load.entered) ?? loads[0],
    closed,
    otherCloses: closes.filter((close) => close !== closed),
    chosenByAdmin: chosen !== undefined,
  };
}
