import type { Fact, FactOf } from '../facts/fact';
import { arrivalFindings, historyOf, ofType, recordedAt } from '../facts/history';
import { standingOf, type Finding, type Standing } from '../findings/finding';
import { volumeQuantity } from '../tickets/quantity';
import { DAY } from '../time';
import { capacityOf, type Bed } from './capacity';
import type { BodyType, TruckSummary } from './summary';

/** What decides how much a full load pays for. */
export type Rating = Pick<TruckSummary, 'capacityCy' | 'handLoaded' | 'noTailgate'>;

export interface Certification extends TruckSummary, Standing {
  bodyType: BodyType;
  bed: Bed;
  photoIds: string[];
  certifiedBy: string;
  /** As first measured, then after each correction. A true placard may show any of them. */
  ratings: Rating[];
  lifts: string[];
}

export interface Revocation {
  id: string;
  at: number;
  by: string;
  reason: string;
}

export interface Truck {
  id: string;
  projectId: string;
  current: Certification;
  /** Oldest first. */
  certifications: Certification[];
  revocations: Revocation[];
  tagUid: string | null;
  tagBoundAt: number | null;
  /** How many facts it has. */
  version: number;
}

export type TruckStatus = 'certified' | 'expired' | 'revoked';

const ratingOf = (measured: FactOf<'certified' | 'certificationCorrected'>): Rating => ({
  capacityCy: capacityOf(measured.bed),
  handLoaded: measured.handLoaded,
  noTailgate: measured.noTailgate,
});

function deriveCertification(
  fact: FactOf<'certified'>,
  history: Fact[],
  previous: Certification | undefined,
): Certification {
  const relatedFacts = history.filter(
    (f) => 'certificationId' in f && f.certificationId === fact.id,
  );
  const corrections = ofType(relatedFacts, 'certificationCorrected');
  const measured = corrections.at(-1) ?? fact;
  const rating = ratingOf(measured);
  const notedFindings = ofType(relatedFacts, 'certificationNoted').map(({ finding }) => finding);
  const findings: Finding[] = [...arrivalFindings(fact), ...notedFindings];
  if (previous && volumeQuantity(rating, 100) > volumeQuantity(previous, 100)) {
    findings.push(`capacityGrew:${fact.id}`);
  }
  return {
    truckId: fact.truckId,
    certificationId: fact.id,
    contractor: fact.contractor,
    truckNumber: fact.truckNumber,
    plate: fact.plate,
    driverName: fact.driverName,
    bodyType: fact.bodyType,
    bed: measured.bed,
    ...rating,
    ratings: corrections.length > 0 ? [fact, ...corrections].map(ratingOf) : [rating],
    photoIds: fact.photoIds,
    certifiedBy: fact.authorId,
    certifiedAt: recordedAt(fact),
    expiresAt: recordedAt(fact) + fact.validityDays * DAY,
    lifts: fact.lifts,
    ...standingOf(findings, ofType(relatedFacts, 'certificationReviewed')),
  };
}

/** A held certification displaces no good one. */
function latest(certifications: Certification[]): Certification | undefined {
  return certifications.filter(({ held }) => !held).at(-1) ?? certifications.at(-1);
}

/** A truck from its facts, in any order and with any repeats. Null until one certifies it. */
export function deriveTruck(facts: readonly Fact[]): Truck | null {
  const history = historyOf(facts);
  const certified = ofType(history, 'certified');
  const certifications: Certification[] = [];
  for (const fact of certified) {
    certifications.push(deriveCertification(fact, history, latest(certifications)));
  }
  const current = latest(certifications);
  if (!current || !certified[0]) return null;
  const binding = ofType(history, 'tagBound').at(-1);
  return {
    id: current.truckId,
    projectId: certified[0].projectId,
    current,
    certifications,
    revocations: ofType(history, 'revoked').map((fact) => ({
      id: fact.id,
      at: recordedAt(fact),
      by: fact.authorId,
      reason: fact.reason,
    })),
    tagUid: binding?.tagUid ?? null,
    tagBoundAt: binding ? recordedAt(binding) : null,
    version: history.length,
  };
}

export function inForceAt(truck: Truck, at: number): Certification | undefined {
  return latest(truck.certifications.filter(({ certifiedAt }) => certifiedAt <= at));
}

/** The revocation that stands at `at` against this certification and those before it. */
export function revocationAt(
  truck: Truck,
  at: number,
  under: TruckSummary = truck.current,
): Revocation | undefined {
  if (truck.revocations.length === 0) return undefined;
  const lifted = truck.certifications
    .filter(
      (c) =>
        c.certificationId === under.certificationId ||
        (!c.held && c.certifiedAt <= under.certifiedAt),
    )
    .flatMap(({ lifts }) => lifts);
  return truck.revocations.find(
    (revocation) => revocation.at <= at && !lifted.includes(revocation.id),
  );
}

export const hasExpired = (certification: TruckSummary, at: number): boolean =>
  at > certification.expiresAt;

/** Computed wherever it is read, so no daily job can be missed. */
export function truckStatus(truck: Truck, now: number): TruckStatus {
  // A revocation that is already known counts, even on a phone whose clock runs behind.
  if (revocationAt(truck, Infinity)) return 'revoked';
  return hasExpired(truck.current, now) ? 'expired' : 'certified';
}
