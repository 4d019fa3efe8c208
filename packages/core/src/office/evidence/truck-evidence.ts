import { subjectOf } from '../../findings/finding';
import { memberName } from '../../setup/row-names';
import { halvesOf } from '../../tickets/halves';
import { ratingText } from '../../tickets/value-text';
import type { TruckSummary } from '../../trucks/summary';
import { inForceAt } from '../../trucks/truck';
import { formatInstant, type Evidence, type EvidenceContext } from './context';

const findTruck = ({ trucks, ticket }: EvidenceContext) =>
  trucks.find(({ id }) => id === ticket.truckId);

const findCertification = (context: EvidenceContext) =>
  findTruck(context)?.certifications.find(
    ({ certificationId }) => certificationId === subjectOf(context.finding),
  );

export function describeClaimedCapacity(context: EvidenceContext): Evidence {
  const { opened, closed } = halvesOf(context.facts);
  const claimed = opened && 'truck' in opened.job ? opened.job.truck : closed?.paper?.truck;
  const certification = findCertification(context);
  return {
    'Written for': claimed && ratingText(claimed),
    Certified: certification ? ratingText(certification) : 'Not on record',
  };
}

export function describeCapacityGrowth(context: EvidenceContext): Evidence {
  const truck = findTruck(context);
  const certification = findCertification(context);
  if (!truck || !certification) return {};
  const previous = inForceAt(truck, certification.certifiedAt - 1);
  return {
    Before: previous && ratingText(previous),
    After: ratingText(certification),
    Recertified: formatInstant(context.setup, certification.certifiedAt),
    'Recertified by': memberName(context.setup, certification.certifiedBy),
  };
}

export function describeRevocation(context: EvidenceContext): Evidence {
  const { finding, setup, ticket } = context;
  const revocation = findTruck(context)?.revocations.find(({ id }) => id === subjectOf(finding));
  return {
    Revoked: formatInstant(setup, revocation?.at),
    'This load': formatInstant(setup, ticket.loadAt),
    'Revoked because': revocation?.reason,
  };
}

export const describeExpiry = ({ setup, ticket }: EvidenceContext): Evidence => ({
  Expired: formatInstant(setup, ticket.truck?.expiresAt),
  'This load': formatInstant(setup, ticket.loadAt),
});

export function describeTruckMismatch({ facts, ticket, trucks }: EvidenceContext): Evidence {
  const { closed } = halvesOf(facts);
  const towerTruck = trucks.find(({ id }) => id === closed?.truckId);
  return {
    'Truck loaded': ticket.truck?.truckNumber,
    'Truck at the tower': towerTruck?.current.truckNumber ?? 'Not on record',
  };
}

export function describeRepeatedPlate(context: EvidenceContext): Evidence {
  const { finding, setup, ticket, trucks } = context;
  const otherTruck = trucks.find(({ id }) => id === subjectOf(finding))?.current;
  const formatTruck = (truck: TruckSummary | null | undefined) =>
    truck &&
    `${truck.truckNumber}, plate ${truck.plate}, ${ratingText(truck)}, ${truck.contractor}`;
  return {
    'This truck': formatTruck(ticket.truck),
    'Other truck': formatTruck(otherTruck),
    'This one certified': formatInstant(setup, ticket.truck?.certifiedAt),
    'Other one certified': formatInstant(setup, otherTruck?.certifiedAt),
  };
}
