import { can, type Role } from '../permissions';
import { ticketNoOf } from '../tickets/ticket-id';
import { formatRecertifyAdvice, needPlacard, refusal } from './halts';
import { certificationOf, statusUnder, type Known } from './known';
import type { RouteTo, Via } from './route';
import { backEmptyFrom, tripsUnderWay } from './under-way';

export type LoadingRoute = RouteTo<'newTicket' | 'blocked' | 'needPlacard' | 'refused'>;

interface Arrival {
  truckId: string;
  via: Via;
  /** The open ticket that the monitor passes over because the truck is back empty. */
  passing?: string;
}

/** Whether a truck may be given a new ticket. The scan asks this, and the save asks again. */
export function routeAtLoading(role: Role, arrival: Arrival, known: Known): LoadingRoute {
  const { truckId, via, passing } = arrival;
  const { now, project } = known;
  if (!can(role, 'openTicket')) return refusal('notAllowed');
  if (project.status === 'closed') return refusal('projectClosed', truckId);

  const truck = known.truck(truckId);
  const certification = certificationOf(truck, now);
  const status = certification && statusUnder(truck, certification, now);

  const trip = tripsUnderWay(truck, now).at(-1);
  const passed = trip && trip.ticketId === passing && backEmptyFrom(trip, now) <= now;
  const mayClose = can(role, 'closeTicket');
  // A truck that may not load may still dump, so whoever can close hears of its ticket first.
  if (trip && !passed && (mayClose || status === 'certified')) {
    return {
      to: 'blocked',
      truckId,
      ticketId: trip.ticketId,
      backEmptyFrom: status === 'certified' ? backEmptyFrom(trip, now) : null,
      close: mayClose ? { ticketId: trip.ticketId, truckId, via } : null,
      message: `Truck already has open ticket #${ticketNoOf(project.shortCode, trip.ticketId)}`,
      advice: 'If that load was dumped, scan the driver’s final copy.',
    };
  }
  if (!certification) return needPlacard(role, truckId);
  if (status === 'expired' || status === 'revoked') {
    const advice = formatRecertifyAdvice(`Truck ${certification.truckNumber}`);
    return { ...refusal(status, truckId), advice };
  }
  return { to: 'newTicket', truck: certification, oldPlacard: false };
}
