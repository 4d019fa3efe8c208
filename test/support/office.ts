import type { TicketFilter } from '@debris/core/office/ticket-filter';
import type { Ticket } from '@debris/core/tickets/ticket';
import type { apiAt } from './api';

export const SEARCH = `query ($projectId: UUID!, $filter: JSON!, $cursor: String, $limit: Int! = 50) {
  searchTickets(projectId: $projectId, filter: $filter, cursor: $cursor, limit: $limit) { tickets older }
}`;

export const REVIEW_QUEUE = `query ($projectId: UUID!) {
  reviewQueue(projectId: $projectId) { setAside causes { cause tickets } }
}`;

export const OVERVIEW = `query ($projectId: UUID!) {
  overview(projectId: $projectId) {
    today
    debrisTypes { ...figures } sites { ...figures } contractors { ...figures }
    days { day kind quantity }
    balances { siteId inCy inTons outCy outTons groundCy burnedCy }
    quietPhones { deviceId unsent }
  }
}
fragment figures on Share { kind key tickets quantity ticketsToday quantityToday }`;

/** The office's queries, as one person asks them of one project. */
export function officeOf({ ask }: ReturnType<typeof apiAt>, projectId: string) {
  return {
    overview: async () => (await ask(OVERVIEW, { projectId })).overview,

    /** How many tickets wait under each cause. */
    async queue(): Promise<Record<string, number>> {
      const { causes } = (await ask(REVIEW_QUEUE, { projectId })).reviewQueue;
      return Object.fromEntries(causes.map(Object.values));
    },

    /** Every page. */
    async search(filter: TicketFilter, limit = 1000): Promise<Ticket[]> {
      const found: Ticket[] = [];
      let cursor: string | null = null;
      do {
        const page = (await ask(SEARCH, { projectId, filter, cursor, limit })).searchTickets;
        found.push(...page.tickets);
        cursor = page.older;
      } while (cursor);
      return found;
    },
  };
}
