import { dequal } from 'dequal/lite';
import type { TagCode } from '../codes/code';
import { can, type Role } from '../permissions';
import { formatTicketNo, makeTicketId, parseTicketNo } from '../tickets/ticket-id';
import { formatDate } from '../time';
import type { TruckSummary } from '../trucks/summary';
import { routeAtLoading } from './at-loading';
import { routeAtTower, routeToClose } from './at-tower';
import { ticketChoice, truckChoice } from './choices';
import { needPlacard, refusal } from './halts';
import { certificationOf, tripOf, type Known } from './known';
import type { Route, Scanned, Via } from './route';
import { tripsUnderWay } from './under-way';

interface Asker {
  role: Role;
  known: Known;
  after: Route | undefined;
}

function showTruck({ role, known }: Asker, truckId: string): Route {
  const truck = known.truck(truckId);
  if (truck.record) return { to: 'truck', truckId };
  const { placard } = truck.evidence;
  if (!placard) return needPlacard(role, truckId);
  const until = formatDate(placard.expiresAt, known.project.timeZone);
  const message = `Truck ${placard.truckNumber}: ${placard.capacityCy} CY until ${until}`;
  return { ...refusal('notOnThisPhone'), message };
}

function routeTruck(asker: Asker, truckId: string, via: Via, onTag: string | null = null): Route {
  const { role, known, after } = asker;
  if (after?.to === 'needTruck') {
    const ticketId = makeTicketId(truckId, after.serial);
    return routeTicket({ ...asker, after: undefined }, ticketId, truckId, 'number');
  }
  if (can(role, 'openTicket')) return routeAtLoading(role, { truckId, via }, known);
  if (can(role, 'closeTicket')) return routeAtTower(role, { truckId, via, onTag }, known);
  return showTruck(asker, truckId);
}

function routeTicket(asker: Asker, ticketId: string, truckId: string | null, via: Via): Route {
  const { role, known } = asker;
  if (truckId === null) return { to: 'ticket', ticketId };
  const ticket = tripOf(known.truck(truckId), ticketId);
  if (can(role, 'closeTicket')) {
    const route = routeToClose(role, { ticketId, truckId, via }, known);
    return ticket && route.to === 'refused' ? { to: 'ticket', ticketId } : route;
  }
  const standsForTruck = can(role, 'openTicket') && (via === 'loadCopy' || !ticket);
  if (standsForTruck) return routeAtLoading(role, { truckId, via }, known);
  return ticket ? { to: 'ticket', ticketId } : refusal('notOnThisPhone');
}

function routeFinalCopy({ role, known }: Asker, ticketId: string, truckId: string): Route {
  if (can(role, 'openTicket')) return routeAtLoading(role, { truckId, via: 'truck' }, known);
  if (tripOf(known.truck(truckId), ticketId)) return { to: 'ticket', ticketId };
  return refusal(can(role, 'closeTicket') ? 'alreadyClosed' : 'notOnThisPhone');
}

function routePlacard(asker: Asker, shown: TruckSummary): Route {
  const route = routeTruck(asker, shown.truckId, 'placard');
  const terms = (c: TruckSummary) => [c.certificationId, c.capacityCy, c.handLoaded, c.noTailgate];
  return route.to === 'newTicket'
    ? { ...route, oldPlacard: !dequal(terms(shown), terms(route.truck)) }
    : route;
}

function routeText(asker: Asker, text: string): Route {
  const { role, known, after } = asker;
  const { shortCode } = known.project;
  const number = parseTicketNo(text);
  const serial = number && (number.shortCode ?? shortCode) === shortCode ? number : null;
  const tickets = serial ? known.ticketsNumbered(serial) : [];
  const truckIds = known.truckIdsNamed(text);

  if (tickets.length + truckIds.length > 1) {
    const choices = [
      ...truckIds.map((truckId) => truckChoice(truckId, known)),
      ...tickets.map(({ id, truckId }) => ticketChoice(id, truckId, known)),
    ];
    return { to: 'choose', choices, message: 'Several match', advice: 'Choose the right one.' };
  }
  if (truckIds[0]) return routeTruck(asker, truckIds[0], 'truck');
  if (tickets[0]) return routeTicket(asker, tickets[0].id, tickets[0].truckId, 'number');
  if (!serial) return refusal(number ? 'otherProject' : 'noMatch');
  if (after?.to === 'needTicket') {
    return routeTicket(asker, makeTicketId(after.truckId, serial), after.truckId, 'number');
  }
  if (!can(role, 'closeTicket')) return refusal('noMatch');
  return {
    to: 'needTruck',
    serial: { deviceCode: serial.deviceCode, sequence: serial.sequence },
    message: `Which truck has ticket #${formatTicketNo(shortCode, serial)}?`,
    advice: 'Scan the large code on the load copy, or the truck’s tag or placard.',
  };
}

const UNKNOWN_TAGS = {
  blankTag: 'This tag is blank',
  damagedTag: 'This tag is damaged',
  foreignTag: 'This is not a truck tag',
};

function routeUnreadTag({ role, known }: Asker, tag: Exclude<TagCode, { is: 'tag' }>): Route {
  const { uid } = tag;
  const truckId = known.truckIdOfTag(uid);
  if (!truckId) {
    const advice = 'If the truck has a placard, scan that or type its number.';
    const canCertify = can(role, 'certify') && known.project.status === 'active';
    return { to: 'unknownTag', uid, canCertify, message: UNKNOWN_TAGS[tag.is], advice };
  }
  if (!can(role, 'updateTag') || known.project.status === 'closed') {
    return routeTruck({ role, known, after: undefined }, truckId, 'truck');
  }
  const truck = known.truck(truckId);
  const number = certificationOf(truck, known.now)?.truckNumber;
  return {
    to: 'repairTag',
    uid,
    truckId,
    ticketId: tripsUnderWay(truck, known.now).at(-1)?.ticketId ?? null,
    message: number ? `The tag of truck ${number} needs repair` : 'This truck’s tag needs repair',
    advice: 'It lost its contents, as when a phone is pulled away during a write.',
  };
}

/**
 * Where a scan leads. `known` already holds the evidence of this code. `after` is the route that
 * the scan answers, since a truck and a typed number together name a ticket.
 */
export function routeScan(role: Role, code: Scanned, known: Known, after?: Route): Route {
  const asker = { role, known, after };
  switch (code.is) {
    case 'tag':
      return routeTruck(asker, code.truckId, 'tag', code.ticketId);
    case 'blankTag':
    case 'damagedTag':
    case 'foreignTag':
      return routeUnreadTag(asker, code);
    case 'placard':
      return routePlacard(asker, code.truck);
    case 'loadCopy':
      return routeTicket(asker, code.ticketId, code.truck.truckId, 'loadCopy');
    case 'finalCopy':
      return routeFinalCopy(asker, code.ticketId, code.truckId);
    case 'text':
      return routeText(asker, code.text);
    case 'truck':
      return routeTruck(asker, code.truckId, 'truck');
    case 'ticket':
      return routeTicket(asker, code.ticketId, code.truckId, 'list');
    case 'unreadable':
      return refusal(code.because);
  }
}
