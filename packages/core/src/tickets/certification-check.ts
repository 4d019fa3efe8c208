import { codeOf, holds, type Finding } from '../findings/finding';
import { summaryOf, type TruckSummary } from '../trucks/summary';
import { hasExpired, inForceAt, revocationAt, type Rating, type Truck } from '../trucks/truck';

const sameRating = (a: Rating, b: Rating) =>
  a.capacityCy === b.capacityCy && a.handLoaded === b.handLoaded && a.noTailgate === b.noTailgate;

/** True for a certification's finding that every ticket loaded under it inherits. */
const appliesToTickets = (finding: Finding) =>
  holds(finding) || ['capacityGrew', 'repeatedPlate'].includes(codeOf(finding));

interface Loading {
  truckId: string;
  truck: Truck | null;
  /** What the monitor's phone believed. A hauler can alter the paper that it came from. */
  claimed: TruckSummary | undefined;
  /** Null while only the close is known; `at` is then the time of the close. */
  loadAt: number | null;
  at: number;
  accepted: readonly Finding[];
}

/** Finds the certification that a load is paid under, and what is wrong with it. */
export function checkCertification({ truckId, truck, claimed, loadAt, at, accepted }: Loading): {
  summary: TruckSummary | null;
  findings: Finding[];
} {
  const cited = truck?.certifications.find((c) => c.certificationId === claimed?.certificationId);
  const inForce = truck ? inForceAt(truck, at) : undefined;
  // The cited one existed at loading, whatever the two clocks say.
  const superseded = cited && inForce && !inForce.held && inForce.certifiedAt > cited.certifiedAt;
  const onRecord = superseded ? inForce : (cited ?? inForce ?? truck?.certifications[0]);

  const missing: Finding = `missingCertification:${claimed?.certificationId ?? truckId}`;
  if (!truck || !onRecord) return { summary: claimed ?? null, findings: [missing] };

  const findings = onRecord.findings.filter(appliesToTickets);
  if (claimed && !onRecord.ratings.some((rating) => sameRating(rating, claimed))) {
    findings.push(`capacityMismatch:${onRecord.certificationId}`);
  }
  // While held, the ticket shows what the driver's copy does. Once it counts, the record decides.
  const awaited = claimed && !cited;
  if (awaited) findings.push(missing);
  const summary = awaited && !accepted.includes(missing) ? claimed : summaryOf(onRecord);

  if (loadAt !== null) {
    const revocation = revocationAt(truck, loadAt, onRecord);
    if (revocation) findings.push(`truckRevoked:${revocation.id}`);
    if (hasExpired(summary, loadAt)) findings.push(`truckExpired:${summary.certificationId}`);
  }
  return { summary, findings };
}
