import { FINDINGS } from '../findings/table';
import { can, type Role } from '../permissions';
import type { RefusalReason, RouteTo, Wording } from './route';

export const formatRecertifyAdvice = (subject = 'It'): string =>
  `${subject} cannot haul until it is recertified. If it has a newer placard, scan that.`;

const REFUSALS: Record<RefusalReason, Wording> = {
  expired: { message: FINDINGS.truckExpired.title, advice: formatRecertifyAdvice() },
  revoked: { message: FINDINGS.truckRevoked.title, advice: formatRecertifyAdvice() },
  projectClosed: {
    message: 'This project is closed',
    advice: 'No ticket can be opened or closed until an admin reopens it.',
  },
  notAllowed: {
    message: 'Your role cannot do this',
    advice: 'Ask a project admin if your job has changed.',
  },
  alreadyClosed: {
    message: 'This ticket is no longer open',
    advice: 'If the truck is loaded, ask the driver for this load’s copy and scan that.',
  },
  notOnThisPhone: {
    message: 'Its record has not reached this phone',
    advice: 'It appears once the phone that recorded it and this one have both had signal.',
  },
  noMatch: {
    message: 'No truck or ticket matches',
    advice: 'Check the number, or scan the truck’s placard or the driver’s copy.',
  },
  damaged: {
    message: 'This code is damaged',
    advice: 'Flatten the paper and scan again, or type the truck or ticket number.',
  },
  newerFormat: {
    message: 'This code needs a newer app',
    advice: 'Type the truck or ticket number for now, and update the app when you can.',
  },
  otherProject: {
    message: 'This belongs to another project',
    advice: 'Check the project’s name on the paper. You can switch projects in Settings.',
  },
};

export function refusal(because: RefusalReason, truckId?: string): RouteTo<'refused'> {
  return { to: 'refused', because, truckId, ...REFUSALS[because] };
}

/** A tag does not name its project, so another project's truck also leads here. */
export function needPlacard(role: Role, truckId: string): RouteTo<'needPlacard'> {
  return {
    to: 'needPlacard',
    truckId,
    canCertify: can(role, 'certify'),
    message: 'Scan the truck’s placard',
    advice: 'This phone has no record of the truck in this project. Its placard carries one.',
  };
}
