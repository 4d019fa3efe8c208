import type { FactBody } from '../facts/fact';
import { compareText } from '../facts/history';
import { getNameKey } from '../trucks/summary';
import type { Certification } from '../trucks/truck';

/** A trailer is often recorded under its truck's plate, so trailers are compared only with trailers. */
const getContainerKey = ({ plate, bodyType }: Certification) =>
  `${bodyType === 'trailer' ? 'trailer' : 'truck'}/${getNameKey(plate)}`;

/**
 * Returns a note for each certification whose plate another truck had at the time, unless it is
 * already noted or an admin accepted that finding on the same truck.
 */
export function findRepeatedPlates(
  certifications: readonly Certification[],
): FactBody<'certificationNoted'>[] {
  const keysByTruckId = new Map<string, string>();
  const truckIdsByKey = new Map<string, Set<string>>();
  const acceptedKeys = new Set<string>();
  const notes: FactBody<'certificationNoted'>[] = [];
  const oldestFirst = [...certifications].sort(
    (a, b) => a.certifiedAt - b.certifiedAt || compareText(a.certificationId, b.certificationId),
  );

  for (const certification of oldestFirst) {
    const { truckId, certificationId, findings, accepted } = certification;
    const key = getContainerKey(certification);
    const previousKey = keysByTruckId.get(truckId);
    if (previousKey && previousKey !== key) truckIdsByKey.get(previousKey)?.delete(truckId);
    const truckIds = (truckIdsByKey.get(key) ?? new Set<string>()).add(truckId);
    keysByTruckId.set(truckId, key);
    truckIdsByKey.set(key, truckIds);
    for (const finding of accepted) acceptedKeys.add(`${truckId}/${finding}`);

    const [firstTruckId] = truckIds;
    const finding = `repeatedPlate:${firstTruckId}` as const;
    const isHandled = findings.includes(finding) || acceptedKeys.has(`${truckId}/${finding}`);
    if (firstTruckId !== truckId && !isHandled) {
      notes.push({ type: 'certificationNoted', truckId, certificationId, finding });
    }
  }
  return notes;
}
