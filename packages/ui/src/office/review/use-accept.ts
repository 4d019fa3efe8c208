import { codeOf, holds, type Finding } from '@debris/core/findings/finding';
import { FINDINGS } from '@debris/core/findings/table';
import { LIMITS } from '@debris/core/limits';
import {
  acceptOnCertifications,
  acceptOnTickets,
  certificationsUnder,
  getAcceptError,
  sumReleasedQuantities,
} from '@debris/core/office/causes';
import { quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { KINDS } from '@debris/core/tickets/work';
import type { Truck } from '@debris/core/trucks/truck';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { useDialogs } from '../../kit/dialogs';
import { SearchTickets } from '../ticket-pages';
import { waitingText } from './use-queue';

function describeEffect(cause: Finding, tickets: readonly Ticket[]): string {
  if (!holds(cause)) return 'No quantity changes.';
  const quantities = sumReleasedQuantities(cause, tickets).map(
    (total) => `${quantityText(total)} (${KINDS[total.kind].label.toLowerCase()})`,
  );
  // Accepting a missing certification can recompute the quantity from another one on record.
  if (quantities.length === 0 || codeOf(cause) === 'missingCertification') {
    return 'A closed ticket that nothing else holds will count in every total.';
  }
  return `This adds ${quantities.join(' and ')} to the totals.`;
}

/** `some` and `all` resolve to false if the admin cancels the dialog. */
export function useAccept() {
  const client = useClient();
  const dialogs = useDialogs();
  const setup = useSetup();
  const projectId = setup.project.id;

  async function acceptCause(
    cause: Finding,
    tickets: readonly Ticket[],
    trucks: readonly Truck[] = [],
  ) {
    const acceptError = getAcceptError(cause, tickets, setup);
    if (acceptError) throw new Error(acceptError);
    const certificationCount = certificationsUnder(cause, trucks).length;
    const recordCount = tickets.length + certificationCount;
    if (recordCount === 0) return true;
    const needsReason = holds(cause) || recordCount > 1;
    const note = needsReason
      ? await dialogs.askReason({
          title: `Accept ${waitingText({ tickets: tickets.length, certifications: certificationCount })}?`,
          message: `${FINDINGS[codeOf(cause)].title}. ${describeEffect(cause, tickets)}`,
          confirm: 'Accept',
        })
      : '';
    if (note === null) return false;
    const facts = [
      ...acceptOnTickets(cause, tickets, { note, now: client.now() }),
      ...acceptOnCertifications(cause, trucks, note),
    ];
    await client.recorder.recordMany(facts.map((body) => ({ id: client.newId(), body })));
    return true;
  }

  async function fetchTickets(flag: Finding, cursor: string | null = null): Promise<Ticket[]> {
    const variables = { projectId, filter: { flag }, cursor, limit: LIMITS.pageRecords };
    const { tickets, older } = (await client.api.query(SearchTickets, variables)).searchTickets;
    return older ? [...tickets, ...(await fetchTickets(flag, older))] : tickets;
  }

  return {
    some: (cause: Finding, tickets: readonly Ticket[]) => acceptCause(cause, tickets),
    /** Fetches before the dialog opens, so that a ticket that arrives meanwhile is not accepted. */
    all: async (cause: Finding) =>
      acceptCause(cause, await fetchTickets(cause), client.data.trucks()),
  };
}
