import type { Point } from '@debris/core/places/point';
import type { Site } from '@debris/core/setup/rows';
import type { Ticket } from '@debris/core/tickets/ticket';
import { getEndPoint } from '@debris/core/tickets/trip-end';
import { colors, mapColors } from '../kit/theme';
import type { MapMarker } from './map-provider';

/** In drawing order, so that nothing hides a ticket from outside the boundary. */
export const MARKER_LOOKS = {
  loading: { label: 'Loading site', fill: colors.sheet, stroke: colors.ink, radius: 11 },
  disposal: { label: 'Disposal site', fill: colors.ink, stroke: colors.sheet, radius: 12 },
  position: { label: 'You', fill: mapColors.position, stroke: colors.sheet, radius: 12 },
  void: { label: 'Void', fill: colors.sheet, stroke: mapColors.void, radius: 5 },
  closed: { label: 'Closed', fill: mapColors.closed, stroke: colors.sheet, radius: 6 },
  open: { label: 'Open', fill: mapColors.open, stroke: colors.sheet, radius: 7 },
  outside: { label: 'Outside boundary', fill: colors.amber, stroke: colors.ink, radius: 7 },
} as const;
export type MarkerLook = keyof typeof MARKER_LOOKS;

interface Marker extends MapMarker {
  look: MarkerLook;
}

export function marker(id: string, { lat, lng }: Point, look: MarkerLook): Marker {
  const { fill, stroke, radius } = MARKER_LOOKS[look];
  return { id, lat, lng, look, fill, stroke, radius };
}

export const siteMarker = (site: Point & Pick<Site, 'id' | 'kind'>): Marker =>
  marker(site.id, site, site.kind);
export const positionMarker = (point: Point): Marker => marker('position', point, 'position');

type Placed = Pick<
  Ticket,
  'id' | 'status' | `${'load' | 'close'}${'Lat' | 'Lng'}` | `outOfBoundary${'Load' | 'Close'}`
>;

/** Where it was loaded, and also where it was closed if that is all we know or was outside. */
export function createTicketMarkers(ticket: Placed): Marker[] {
  const load = getEndPoint(ticket, 'load');
  const close = getEndPoint(ticket, 'close');
  const lookAt = (outside: boolean) =>
    outside && ticket.status !== 'void' ? 'outside' : ticket.status;
  const markers = load ? [marker(ticket.id, load, lookAt(ticket.outOfBoundaryLoad))] : [];
  if (close && (!load || ticket.outOfBoundaryClose)) {
    markers.push(marker(`${ticket.id}/close`, close, lookAt(ticket.outOfBoundaryClose)));
  }
  return markers;
}

const ORDER = Object.keys(MARKER_LOOKS);

export const inDrawingOrder = (markers: readonly Marker[]): Marker[] =>
  ORDER.flatMap((look) => markers.filter((each) => each.look === look));
