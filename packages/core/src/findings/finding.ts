import { z } from 'zod';
import { FINDINGS, type FindingCode } from './table';

/**
 * A code, then what it is about: `clockWrong:<device>`, `unknownSite:<site>`. Tickets with the same
 * finding have one cause and can be settled together.
 */
export type Finding = FindingCode | `${FindingCode}:${string}`;

export const codeOf = (finding: Finding) => finding.split(':', 1)[0] as FindingCode;
export const subjectOf = (finding: Finding): string | null => finding.split(':')[1] ?? null;

/** A newer server may know findings that this app does not. */
export const isKnown = (finding: string): finding is Finding =>
  Object.hasOwn(FINDINGS, codeOf(finding as Finding));

export const findingSchema = z.custom<Finding>(
  (value) => typeof value === 'string' && /^\w+(:[\w-]{1,40})?$/.test(value) && isKnown(value),
  'Not a finding',
);

export const holds = (finding: Finding): boolean => FINDINGS[codeOf(finding)].effect === 'hold';

export interface Standing {
  /** Findings that nobody has accepted. */
  findings: Finding[];
  /** Everything an admin has accepted. */
  accepted: Finding[];
  held: boolean;
}

export function standingOf(
  found: Finding[],
  reviews: readonly { accepted: Finding[] }[],
): Standing {
  const accepted = [...new Set(reviews.flatMap((review) => review.accepted))].filter(isKnown);
  const findings = [...new Set(found)].filter((f) => isKnown(f) && !accepted.includes(f)).sort();
  return { findings, accepted, held: findings.some(holds) };
}
