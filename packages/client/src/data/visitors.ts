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

/** Tickets fetched one at a time because they are older than the cache. They are not stored. */
export function createVisitors(records: Records) {
  const visits = new Map<string, Visit>();
  const shown = new Map<string, { ticket: Ticket | null; facts: readonly Fact[] }>();

  const derive = (id: string, facts: readonly Fact[]) =>
    records.derive(recordIdOfTicket(id), facts).find((ticket) => ticket.id === id);

  function show(id: string, visit: Visit) {
    const facts = historyOf([...visit.facts, ...records.read('ticket', recordIdOfTicket(id))]);
    const ticket = derive(id, facts);
    if (!ticket) return { ticket: null, facts };
    const voided = records.family(ownerPrefix(id)).trips.filter(({ status }) => status === 'void');
    const standing = visit.fromOtherTrips.filter((f) => !voided.some((v) => v.id === subjectOf(f)));
    return {
      ticket: { ...ticket, ...standingOf([...ticket.findings, ...standing], [ticket]) },
      facts,
    };
  }

  return {
    /** With whatever has been recorded or pulled since it was fetched. */
    get(id: string) {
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
