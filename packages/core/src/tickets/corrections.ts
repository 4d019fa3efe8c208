import type { Fact } from '../facts/fact';
import { ofType, receivedAt } from '../facts/history';
import type { Correction } from '../facts/ticket-facts';
import { halvesOf } from './halves';
import { measureFits } from './measure';
import type { Work } from './work';

/** True if an admin moved or overruled the close that counted when `correction` was recorded. */
function isCloseReplaced(history: readonly Fact[], correction: Fact): boolean {
  const index = history.indexOf(correction);
  const hasLaterDecision = history
    .slice(index)
    .some(({ type }) => type === 'closeMoved' || type === 'closeChosen');
  if (!hasLaterDecision) return false;
  const knownFacts = history
    .slice(0, index)
    .filter((fact) => receivedAt(fact) <= receivedAt(correction));
  const correctedClose = halvesOf(knownFacts).closed;
  return correctedClose !== undefined && correctedClose !== halvesOf(history).closed;
}

/**
 * Merges the corrections in `history`; the latest value of each field wins. A correction of one
 * close's values does not apply to another close that an admin puts in its place.
 */
export function mergeCorrections(history: readonly Fact[], work: Work): Correction {
  const merged: Correction = {};
  for (const correction of ofType(history, 'corrected')) {
    const { measure, disposalSiteId, distance, ...loadChanges } = correction.changes;
    if (measure && !measureFits(work, measure)) continue;
    Object.assign(merged, isCloseReplaced(history, correction) ? loadChanges : correction.changes);
  }
  return merged;
}
