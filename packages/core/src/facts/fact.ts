import { z } from 'zod';
import type { Finding } from '../findings/finding';
import { recordIdOfTicket } from '../tickets/ticket-id';
import type { Envelope } from './envelope';
import { TICKET_FACTS } from './ticket-facts';
import { TRUCK_FACTS } from './truck-facts';

export const factSchema = z.discriminatedUnion('type', [...TRUCK_FACTS, ...TICKET_FACTS]);

/** What the server adds on first receiving a fact. */
export interface Receipt {
  at: number;
  /** The uploader's member id, when that is not the author. */
  by?: string;
  /** Findings that depend on how things stood at that moment, so later set-up changes keep them. */
  marks?: Finding[];
}

/** Something that happened. It never changes. It has no receipt until the server has sent it back. */
export type Fact = z.infer<typeof factSchema> & { receipt?: Receipt };
export type FactType = Fact['type'];
export type FactOf<T extends FactType> = Extract<Fact, { type: T }>;
export type TicketFact = Extract<Fact, { ticketId: string }>;

/** A fact without what the phone fills in by itself. */
export type FactBody<T extends FactType = FactType> = T extends FactType
  ? Omit<FactOf<T>, keyof Envelope | 'receipt'>
  : never;

export const isTicketFact = (fact: Fact): fact is TicketFact => 'ticketId' in fact;

/** A record is all the facts of one truck or one ticket id. */
export function recordIdOf(fact: Fact): string {
  return isTicketFact(fact) ? recordIdOfTicket(fact.ticketId) : fact.truckId;
}

/** Checks a new fact and gives it exactly as it will come back from the server. */
export function sealFact(envelope: Envelope, body: FactBody): Fact {
  return JSON.parse(JSON.stringify(factSchema.parse({ ...envelope, ...body }))) as Fact;
}
