import type { Fact } from '@debris/core/facts/fact';
import { historyOf } from '@debris/core/facts/history';
import { deriveRecord } from '@debris/core/tickets/derive-ticket';
import type { Ticket } from '@debris/core/tickets/ticket';
import { ownerPrefix, recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { checkTrips } from '@debris/core/tickets/trips';
import { deriveTruck, type Truck } from '@debris/core/trucks/truck';
import type { Cache, RecordKind } from './cache';
import type { OwnWork } from './own-work';
import type { SetupView } from './setup-view';
import { createTicketIndex, type TicketIndex } from './ticket-index';

/** The tickets whose ids begin alike: one truck's, or a single unit ticket. */
interface Family {
  trips: readonly Ticket[];
  all: readonly Ticket[];
}

export function remembered<K, V>(memory: Map<K, V>, key: K, make: () => V): V {
  if (!memory.has(key)) memory.set(key, make());
  return memory.get(key) as V;
}

/** Trucks and tickets, each derived from its facts when first asked for and kept until they change. */
export function createRecords(cache: Cache, own: OwnWork, view: SetupView) {
  const trucks = new Map<string, Truck | null>();
  const derived = new Map<string, Ticket[]>();
  const families = new Map<string, Family>();
  const histories = new Map<string, readonly Fact[]>();
  /** The ticket records that were derived from each truck. */
  const dependents = new Map<string, Set<string>>();
  let index: TicketIndex | undefined;
  const indexed = () =>
    (index ??= createTicketIndex(cache.ids('ticket').concat(own.ids('ticket'))));
  const idsOf = (prefix: string) => indexed().ownedBy(prefix);
  const read = (kind: RecordKind, id: string) => cache.facts(kind, id).concat(own.facts(id));
  const truck = (id: string) => remembered(trucks, id, () => deriveTruck(read('truck', id)));

  function derive(recordId: string, facts: readonly Fact[]): Ticket[] {
    const setup = view.setup();
    if (!setup) return [];
    return deriveRecord(facts, {
      setup,
      truck(truckId) {
        remembered(dependents, truckId, () => new Set<string>()).add(recordId);
        return truck(truckId);
      },
    });
  }

  const ticketsOf = (id: string) => remembered(derived, id, () => derive(id, read('ticket', id)));

  function family(prefix: string): Family {
    return remembered(families, prefix, () => {
      const tickets = idsOf(prefix).flatMap(ticketsOf);
      // A close that arrives before its load may name some other truck.
      const isTrip = ({ truckId }: Ticket) => truckId?.startsWith(prefix);
      const trips = checkTrips(tickets.filter(isTrip));
      return { trips, all: trips.concat(tickets.filter((ticket) => !isTrip(ticket))) };
    });
  }

  function forgetTicket(id: string) {
    derived.delete(id);
    families.delete(ownerPrefix(id));
  }

  return {
    read,
    derive,
    truck,
    family,
    idsOf,
    owners: () => indexed().owners(),
    ticketIds: () => [...indexed().ids],
    ticketCount: () => indexed().ids.size,
    truckIds: () => cache.ids('truck').concat(own.ids('truck')),
    history: (kind: RecordKind, id: string) =>
      remembered(histories, id, () => historyOf(read(kind, id))),

    isCached: (ticketId: string) => cache.text('ticket', recordIdOfTicket(ticketId)) !== undefined,

    /** Parses the cached record only if its text holds the id, since a truck has many trips. */
    findFact(kind: RecordKind, recordId: string, factId: string): Fact | undefined {
      const mayBeCached = cache.text(kind, recordId)?.includes(factId);
      return (mayBeCached ? read(kind, recordId) : own.facts(recordId)).find(
        (f) => f.id === factId,
      );
    },

    /** Derives as much of a family as there is time for. True when `family` has little left to do. */
    prepare: (prefix: string, hasTime: () => boolean): boolean =>
      idsOf(prefix).every((id) => derived.has(id) || (ticketsOf(id) && hasTime())),

    /** A record's facts have changed. Returns the ticket records that this affects. */
    forget(kind: RecordKind, id: string): string[] {
      histories.delete(id);
      if (kind === 'truck') trucks.delete(id);
      else index?.add(id);
      const affected = kind === 'truck' ? [...(dependents.get(id) ?? [])] : [id];
      affected.forEach(forgetTicket);
      return affected;
    },

    /** A ticket has left the cache. */
    unlist(id: string): void {
      if (own.facts(id).length === 0) index?.delete(id);
    },

    forgetAllTickets(): void {
      derived.clear();
      families.clear();
    },
  };
}
export type Records = ReturnType<typeof createRecords>;
