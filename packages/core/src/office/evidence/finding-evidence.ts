import { recordedAt } from '../../facts/history';
import { codeOf } from '../../findings/finding';
import type { FindingCode } from '../../findings/table';
import { memberName } from '../../setup/row-names';
import { halvesOf } from '../../tickets/halves';
import { getHalfFindings } from '../../tickets/ticket-checks';
import { deviceCodeOf } from '../../tickets/ticket-id';
import { positionText } from '../../tickets/value-text';
import { formatInstant, type Evidence, type EvidenceContext } from './context';
import * as trip from './trip-evidence';
import * as truck from './truck-evidence';

/** Returns the load or close that raised `finding`; undefined if a certification raised it. */
function findSourceFact({ facts, finding }: EvidenceContext) {
  const { opened, closed } = halvesOf(facts);
  return [opened, closed].find((half) => half && getHalfFindings(half).includes(finding));
}

function describeAuthor(context: EvidenceContext): Evidence {
  const fact = findSourceFact(context);
  if (!fact) return {};
  const author = memberName(context.setup, fact.authorId);
  return { 'Recorded by': `${author}, phone ${deviceCodeOf(fact.deviceId)}` };
}

function describeUpload(context: EvidenceContext): Evidence {
  const { setup } = context;
  const fact = findSourceFact(context);
  if (!fact) return {};
  return {
    'Time recorded': formatInstant(setup, recordedAt(fact)),
    'Reached the server': formatInstant(setup, fact.receipt?.at),
    ...describeAuthor(context),
    'Sent by': fact.receipt?.by && memberName(setup, fact.receipt.by),
  };
}

const describeClock = (context: EvidenceContext): Evidence => ({
  // `syncedAt` is 0 until the device's first sync.
  'Previous sync': formatInstant(context.setup, findSourceFact(context)?.syncedAt || null),
  ...describeUpload(context),
});

function describePosition(context: EvidenceContext): Evidence {
  const position = findSourceFact(context)?.position;
  return {
    ...describeAuthor(context),
    'Position given': position ? positionText(position, position.accuracyM) : 'None',
  };
}

const describeBothEnds = (context: EvidenceContext): Evidence => ({
  ...trip.describeLoad(context),
  ...trip.describeClose(context),
});

/** Null where the evidence is a table or a list of records, which the screen loads itself. */
const DESCRIBERS: Record<FindingCode, ((context: EvidenceContext) => Evidence) | null> = {
  missingLoad: describeBothEnds,
  missingCertification: truck.describeClaimedCapacity,
  capacityMismatch: truck.describeClaimedCapacity,
  capacityGrew: truck.describeCapacityGrowth,
  truckRevoked: truck.describeRevocation,
  truckExpired: truck.describeExpiry,
  wrongTruck: truck.describeTruckMismatch,
  repeatedPlate: truck.describeRepeatedPlate,
  repeatedReceipt: trip.describeRepeatedReceipt,
  noPhotos: trip.describePaperEntry,
  overlap: trip.describeEarlierTrip,
  backEmpty: trip.describeEarlierTrip,
  awayFromSite: trip.describeSiteDistance,
  impossibleSpeed: trip.describeSpeed,
  debrisTypeChanged: trip.describeDebrisChange,
  undersize: trip.describeSize,
  leftOpen: trip.describeLoad,
  outOfBoundaryLoad: trip.describeLoad,
  outOfBoundaryClose: trip.describeClose,
  samePerson: describeBothEnds,
  unknownSite: describeBothEnds,
  unknownDebrisType: describeBothEnds,
  noFix: describePosition,
  mockLocation: describePosition,
  roughPosition: describePosition,
  roleLost: describeUpload,
  projectClosed: describeUpload,
  unknownDevice: describeUpload,
  unknownAuthor: describeUpload,
  handedIn: describeUpload,
  clockWrong: describeClock,
  closedTwice: null,
  highCalls: null,
  reusedId: null,
  sharedId: null,
};

/** Returns the recorded values that a reviewer needs to judge `context.finding`. */
export function getFindingEvidence(context: EvidenceContext): { label: string; value: string }[] {
  const evidence = DESCRIBERS[codeOf(context.finding)]?.(context) ?? {};
  return Object.entries(evidence).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
