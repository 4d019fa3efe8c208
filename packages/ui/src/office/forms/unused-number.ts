import type { Api } from '@debris/client/api/api';
import type { Project } from '@debris/core/setup/rows';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { SearchTickets } from '../ticket-pages';

/**
 * Throws if the number of `ticketId` is on record. A void ticket with another id does not count, so
 * that a copy entered under the wrong truck can be voided and entered again.
 */
export async function assertUnusedNumber(
  api: Pick<Api, 'query'>,
  project: Project,
  ticketId: string,
) {
  const filter = { number: ticketNoOf(project.shortCode, ticketId) };
  const { searchTickets } = await api.query(SearchTickets, { projectId: project.id, filter });
  if (searchTickets.tickets.some(({ id, status }) => id === ticketId || status !== 'void')) {
    throw new Error(
      `${filter.number} is already on record. Find it in Search to see what it lacks.`,
    );
  }
}
