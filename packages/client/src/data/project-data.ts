import type { Fact } from '@debris/core/facts/fact';
import { isOutside, type Boundary } from '@debris/core/places/boundary';
import type { Point } from '@debris/core/places/point';
import type { Setup } from '@debris/core/setup/rows';
import type { Ticket } from '@debris/core/tickets/ticket';
import {
  isTicketId,
  makeTicketId,
  ownerPrefix,
  recordIdOfTicket,
  type TicketSerial,
} from '@debris/core/tickets/ticket-id';
import { getNameKey } from '@debris/core/trucks/summary';
import type { Truck } from '@debris/core/trucks/truck';
import { dequal } from 'dequal/lite';
import type { Api } from '../api/api';
import { ReadTicketRecord } from '../api/documents';
import { toClientError } from '../client-error';
import { stateOf, type UnsentState } from '../outbox/progress';
import type { CurrentReplica } from './current-replica';

export type SyncState = 'synced' | UnsentState;

const NONE: readonly never[] = [];
const WORST_FIRST = ['failed', 'sending', 'pending'] as const;

const recordIdFor = (id: string) => (isTicketId(id) ? recordIdOfTicket(id) : id);

/**
 * What screens read of the current project. Nothing here waits for the network but `fetchTicket`.
 * Apart from the two searches, each getter returns the same object until that object changes.
 */
export function createProjectData(current: CurrentReplica, api: Api) {
  const { store } = current;
  const truck = (id: string): Truck | null => current.get()?.records.truck(id) ?? null;
  const family = (id: string) => current.get()?.records.family(ownerPrefix(id));

  function ticket(id: string): Ticket | null {
    const visitor = current.get()?.visitors.get(id)?.ticket;
    return visitor ?? family(id)?.all.find((found) => found.id === id) ?? null;
  }

  function boundaryRow() {
    const replica = current.get();
    return replica?.view.rows('boundary').get(replica.scope.projectId);
  }

  function isOutsideBoundary(point: Point): boolean {
    const replica = current.get();
    if (!replica) return false;
    // The index describes the server's boundary, which a local edit may have replaced.
    const hasLocalEdit = replica.own.edits('boundary').length > 0;
    const indexedResult = hasLocalEdit ? undefined : replica.cache.boundaryIndex.isOutside(point);
    return indexedResult ?? isOutside(boundaryRow()?.geometry ?? null, point);
  }

  function findCandidateTrucks(name: string): Truck[] {
    const replica = current.get();
    if (!replica) return [];
    const ids = new Set([
      ...replica.cache.truckNames.findTruckIds(name),
      ...replica.own.ids('truck'),
    ]);
    return [...ids].flatMap((id) => truck(id) ?? []);
  }

  return {
    store,
    truck,
    ticket,
    setup: (): Setup | null => store.getState().setup,

    boundary: (): Boundary | null => boundaryRow()?.geometry ?? null,
    isOutsideBoundary,
    boundaryVersion: (): number => boundaryRow()?.version ?? 0,

    /** By truck number. */
    trucks: (): readonly Truck[] =>
      current.get()?.lists.trucksAt(store.getState().revision) ?? NONE,

    /** Newest first. */
    tickets: (): readonly Ticket[] =>
      current.get()?.lists.ticketsAt(store.getState().revision) ?? NONE,

    /** Oldest first, whether or not the truck itself is known. */
    trips: (truckId: string): readonly Ticket[] => family(truckId)?.trips ?? NONE,

    /** A tag that was moved belongs to the truck that it was bound to last. */
    truckByTag(uid: string): Truck | null {
      const bound = findCandidateTrucks(uid).filter(({ tagUid }) => tagUid === uid);
      return bound.sort((a, b) => (b.tagBoundAt ?? 0) - (a.tagBoundAt ?? 0))[0] ?? null;
    },

    trucksNamed(numberOrPlate: string): Truck[] {
      const name = getNameKey(numberOrPlate);
      return findCandidateTrucks(name).filter(({ current: { truckNumber, plate } }) =>
        [truckNumber, plate].map(getNameKey).includes(name),
      );
    },

    ticketsNumbered(serial: TicketSerial): Ticket[] {
      const ending = makeTicketId('', serial);
      const ids = current.get()?.records.ticketIds() ?? [];
      return ids
        .filter((id) => id.endsWith(ending))
        .flatMap((id) => family(id)?.all.filter((t) => recordIdOfTicket(t.id) === id) ?? []);
    },

    /** The whole record of a truck or ticket, in the order that it happened. */
    facts(id: string): readonly Fact[] {
      const replica = current.get();
      if (!replica) return NONE;
      const kind = isTicketId(id) ? 'ticket' : 'truck';
      return replica.visitors.get(id)?.facts ?? replica.records.history(kind, recordIdFor(id));
    },

    /** Of a truck, a ticket or a set-up row. */
    syncState(id: string): SyncState {
      const states = current.get()?.own.unsent(recordIdFor(id)).map(stateOf) ?? [];
      return WORST_FIRST.find((state) => states.includes(state)) ?? 'synced';
    },

    /** Asks the server for a ticket, after which `ticket` and `facts` know it too. */
    async fetchTicket(ticketId: string): Promise<Ticket | null> {
      const replica = current.get();
      if (!replica || !isTicketId(ticketId)) return null;
      try {
        const { projectId } = replica.scope;
        const { ticketRecord: found } = await api.query(ReadTicketRecord, { projectId, ticketId });
        if (found && !dequal(found.ticket, ticket(ticketId))) {
          replica.visitors.add(found.ticket, found.facts);
          current.publish();
        }
      } catch (error) {
        if (toClientError(error).code !== 'NOT_FOUND') throw error;
      }
      return ticket(ticketId);
    },
  };
}
export type ProjectData = ReturnType<typeof createProjectData>;
