import { isFieldFact } from '../facts/authority';
import { isTicketFact, type Fact, type TicketFact } from '../facts/fact';
import { historyOf, ofType, receivedAt } from '../facts/history';
import { recordIdOfTicket, twinId } from './ticket-id';

/**
 * Sorts one record's facts into tickets, by ticket id. There is one, unless a cloned phone opened
 * two loads under the same id: then the load that arrived first keeps the id, each other becomes a
 * twin, and field facts go to the load that they followed.
 */
export function splitRecord(facts: readonly Fact[]): Map<string, TicketFact[]> {
  const history = historyOf(facts.filter(isTicketFact));
  if (!history[0]) return new Map();
  const recordId = recordIdOfTicket(history[0].ticketId);
  const loads = ofType(history, 'opened').filter((load) => !load.entered);
  const [first, ...twins] = [...loads].sort((a, b) => receivedAt(a) - receivedAt(b));
  if (!first || twins.length === 0) return new Map([[recordId, history]]);

  const tickets = new Map<string, TicketFact[]>();
  const ids = new Map<Fact, string>();
  for (const load of [first, ...twins]) {
    let id = recordId;
    for (let at = load.at; tickets.has(id); at++) id = twinId(recordId, { id: load.id, at });
    ids.set(load, id);
    tickets.set(id, []);
  }
  let underWay = ids.get(loads[0] ?? first) ?? recordId;
  for (const fact of history) {
    underWay = ids.get(fact) ?? underWay;
    const id = fact.ticketId === recordId && isFieldFact(fact) ? underWay : fact.ticketId;
    (tickets.get(id) ?? tickets.get(recordId))?.push(fact);
  }
  return tickets;
}
