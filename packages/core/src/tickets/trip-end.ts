import type { Point } from '../places/point';
import type { Ticket } from './ticket';

export type TripEndName = 'load' | 'close';

export function getEndPoint(
  ticket: Pick<Ticket, `${TripEndName}${'Lat' | 'Lng'}`>,
  end: TripEndName,
): Point | null {
  const lat = end === 'load' ? ticket.loadLat : ticket.closeLat;
  const lng = end === 'load' ? ticket.loadLng : ticket.closeLng;
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the load fields or the close fields of `ticket` under common names. */
export function getTripEnd(ticket: Ticket, end: TripEndName) {
  return {
    at: ticket[`${end}At`],
    monitorId: ticket[`${end}By`],
    siteId: end === 'load' ? ticket.loadSiteId : ticket.disposalSiteId,
    point: getEndPoint(ticket, end),
    accuracyM: ticket[`${end}AccuracyM`],
    isOutside: end === 'load' ? ticket.outOfBoundaryLoad : ticket.outOfBoundaryClose,
  };
}
