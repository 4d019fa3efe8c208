import { dequal } from 'dequal/lite';
import { isKnown, type Finding } from '../findings/finding';
import { MINUTE } from '../time';
import type { Fact, FactOf, FactType } from './fact';

/** How far two corrected clocks may honestly differ. */
export const CLOCK_TOLERANCE = 2 * MINUTE;

/** When it was recorded, corrected to the server's clock. */
export const recordedAt = (fact: Fact): number => fact.at + fact.offset;

/** When it happened, which is earlier than that for a half entered from paper. */
export const happenedAt = (fact: Fact): number =>
  'entered' in fact && fact.entered ? fact.entered.at : recordedAt(fact);

export function sameFact(a: Fact, b: Fact): boolean {
  return a.id === b.id && dequal({ ...a, receipt: null }, { ...b, receipt: null });
}

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const receivedAt = (fact: Fact): number => fact.receipt?.at ?? Number.MAX_SAFE_INTEGER;

/** One order whatever order they came in, and each fact once, with its receipt if a copy has it. */
export function historyOf<F extends Fact>(facts: readonly F[]): F[] {
  const sorted = [...facts].sort(
    (a, b) =>
      recordedAt(a) - recordedAt(b) ||
      compareText(a.id, b.id) ||
      receivedAt(a) - receivedAt(b) ||
      compareText(JSON.stringify(a), JSON.stringify(b)),
  );
  return sorted.filter((fact, index) => {
    for (let earlier = index - 1; sorted[earlier]?.id === fact.id; earlier--) {
      if (sameFact(sorted[earlier] as F, fact)) return false;
    }
    return true;
  });
}

export function ofType<T extends FactType>(facts: readonly Fact[], type: T): FactOf<T>[] {
  return facts.filter((fact): fact is FactOf<T> => fact.type === type);
}

/** What is wrong with how or when a fact arrived. */
export function arrivalFindings(fact: Fact): Finding[] {
  const at = recordedAt(fact);
  const marks = fact.receipt?.marks?.filter(isKnown) ?? [];
  const plausible =
    at + CLOCK_TOLERANCE >= fact.syncedAt && at - CLOCK_TOLERANCE <= receivedAt(fact);
  return plausible ? marks : [...marks, `clockWrong:${fact.deviceId}`];
}
