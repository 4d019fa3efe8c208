import type { Photo } from '../facts/photos';
import type { Finding, Standing } from '../findings/finding';
import { DAY } from '../time';
import type { TruckSummary } from '../trucks/summary';
import type { Measure } from './measure';
import { formatQuantity } from './units';
import { KINDS, type Kind } from './work';

export type TicketStatus = 'open' | 'closed' | 'void';

/** Computed from facts, never edited. Either half is null until its record or paper is seen. */
export interface Ticket extends Standing {
  id: string;
  projectId: string;
  ticketNo: string;
  kind: Kind;
  status: TicketStatus;
  /** The time that decides which day it belongs to: its close, or else its load. */
  at: number;

  /** Null for unit work. */
  truckId: string | null;
  /** The certification that the quantity is computed from. */
  truck: TruckSummary | null;
  contractor: string | null;
  crew: string | null;
  debrisTypeId: string | null;

  loadSiteId: string | null;
  loadLat: number | null;
  loadLng: number | null;
  loadAccuracyM: number | null;
  loadAt: number | null;
  loadBy: string | null;
  outOfBoundaryLoad: boolean;
  address: string;
  notes: string;
  /** The open ticket that was passed over to write this one. */
  backEmptyAfter: string | null;

  /** The id of the close that counts. */
  closeId: string | null;
  disposalSiteId: string | null;
  closeLat: number | null;
  closeLng: number | null;
  closeAccuracyM: number | null;
  closeAt: number | null;
  closeBy: string | null;
  outOfBoundaryClose: boolean;

  measure: Measure | null;
  /** In hundredths of the kind's unit. */
  quantity: number | null;
  /** In tenths of a mile: a straight line, unless an admin corrected it. */
  distance: number | null;
  distanceCorrected: boolean;

  voidReason: string | null;
  printCount: number;
  /** Whether the truck's tag was ever read back naming it. */
  tagged: boolean;
  photos: Photo[];
  deviceId: string;
  /** How many facts it has. */
  version: number;
}

/** The one definition of a ticket that counts, for every total, report and invoice check. */
export function isPayable(ticket: Pick<Ticket, 'status' | 'held' | 'quantity'>): boolean {
  return ticket.status === 'closed' && !ticket.held && ticket.quantity !== null;
}

export const isOutOfBoundary = (ticket: Ticket): boolean =>
  ticket.outOfBoundaryLoad || ticket.outOfBoundaryClose;

export function quantityText({ quantity, kind }: Pick<Ticket, 'quantity' | 'kind'>): string | null {
  return quantity === null ? null : formatQuantity(quantity, KINDS[kind].unit);
}

export const LEFT_OPEN_AFTER = DAY;

/** Its findings, with the one that comes from time passing. */
export function findingsAt(ticket: Ticket, now: number): Finding[] {
  const leftOpen =
    ticket.status === 'open' &&
    now - ticket.at > LEFT_OPEN_AFTER &&
    !ticket.accepted.includes('leftOpen');
  return leftOpen ? [...ticket.findings, 'leftOpen'] : ticket.findings;
}
