import type { Fact } from '@debris/core/facts/fact';
import { historyOf } from '@debris/core/facts/history';
import { standingOf, subjectOf, type Finding } from '@debris/core/findings/finding';
import type { Ticket } from '@debris/core/tickets/ticket';
import { ownerPrefix, recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { remembered, type Records } from './records';

interface Visit {
  facts: Fact[];
  /** What the server knows from the truck's other trips, which the cache may lack. */
  fromOtherTrips: Finding[];
}

interface Shown {
  ticket: Ticket;
  facts: readonly Fact[];
}

/** Tickets fetched one at a time because they are older than the cache. They are not stored. */
export function createVisitors(records: Records) {
  const visits = new Map<string, Visit>();
  const shown = new Map<string, Shown | undefined>();

  const derive = (id: string, facts: readonly Fact[]) =>
    records.derive(recordIdOfTicket(id), facts).find((ticket) => ticket.id === id);

  function show(id: string, visit: Visit): Shown | undefined {
    const facts = historyOf([...visit.facts, ...records.read('ticket', recordIdOfTicket(id))]);
    const ticket = derive(id, facts);
    const involved = [id, ticket?.backEmptyAfter, ...visit.fromOtherTrips.map(subjectOf)];
    if (!ticket || involved.every((other) => !other || records.isCached(other))) return undefined;

    const isVoid = (other: string | null) =>
      records.family(ownerPrefix(id)).trips.some((t) => t.id === other && t.status === 'void');
    const standing = visit.fromOtherTrips.filter(
      (f) => ticket.status !== 'void' && !isVoid(subjectOf(f)),
    );
    return {
      ticket: { ...ticket, ...standingOf([...ticket.findings, ...standing], [ticket]) },
      facts,
    };
  }

  return {
    /** With whatever has been recorded or pulled since. Undefined where the cache knows as much. */
    get(id: string): Shown | undefined {
      const visit = visits.get(id);
      return visit && remembered(shown, id, () => show(id, visit));
    },
    add({ id, findings }: Ticket, facts: Fact[]): void {
      const own = derive(id, facts)?.findings ?? [];
      visits.set(id, { facts, fromOtherTrips: findings.filter((found) => !own.includes(found)) });
      shown.delete(id);
    },
    /** Something has changed for the tickets whose ids begin so. */
    forget(prefix: string): void {
      for (const id of shown.keys()) if (id.startsWith(prefix)) shown.delete(id);
    },
  };
}
