import { getNameKey } from '@debris/core/trucks/summary';
import { truckStatus, type Truck } from '@debris/core/trucks/truck';
import { expiresSoon } from '@debris/core/trucks/warnings';

export const TRUCK_FILTERS = {
  certified: 'Certified',
  expiring: 'About to expire',
  expired: 'Expired',
  revoked: 'Revoked',
  flagged: 'Flagged or held',
};
export type TruckFilter = keyof typeof TRUCK_FILTERS;

export const hasFindings = (truck: Truck): boolean =>
  truck.certifications.some(({ findings }) => findings.length > 0);

function passes(truck: Truck, filter: TruckFilter | null, now: number): boolean {
  if (filter === 'expiring') return expiresSoon(truck, now);
  if (filter === 'flagged') return hasFindings(truck);
  return filter === null || truckStatus(truck, now) === filter;
}

export function filterTrucks(
  trucks: readonly Truck[],
  { search, filter, now }: { search: string; filter: TruckFilter | null; now: number },
): Truck[] {
  const wanted = getNameKey(search);
  const matches = ({ current: { truckNumber, plate, contractor, driverName } }: Truck) =>
    getNameKey(`${truckNumber}|${plate}|${contractor}|${driverName}`).includes(wanted);
  return trucks.filter((truck) => passes(truck, filter, now) && (!wanted || matches(truck)));
}
