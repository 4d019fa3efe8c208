import type { Project } from '../setup/rows';
import { reductionsOf } from '../trucks/reductions';
import type { TruckSummary } from '../trucks/summary';
import type { Row } from './layout';

/** Paper can name a site, type or member that was added since this phone last had signal. */
export function nameIn<T>(
  rows: ReadonlyMap<string, T>,
  id: string | null,
  nameOf: (row: T) => string,
): string | null {
  if (id === null) return null;
  const row = rows.get(id);
  return row ? nameOf(row) : 'Not on this phone yet';
}

export const haulerRows = (truck: TruckSummary): Row[] => [
  ['Plate', truck.plate],
  ['Contractor', truck.contractor],
  ['Driver', truck.driverName],
];

export const reductionRows = (truck: TruckSummary): Row[] =>
  reductionsOf(truck).map(({ label, percent }) => ['Reduction', `${label} × ${percent}%`]);

export const projectRows = (project: Project): Row[] => [
  ['Project', project.name],
  ['Event', project.eventName],
  ['Applicant', project.applicant],
  ['Disaster no.', project.disasterNo],
  ['Contract no.', project.contractNo],
];
