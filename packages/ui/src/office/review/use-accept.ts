import type { FactBody } from '@debris/core/facts/fact';
import { codeOf, holds, type Finding } from '@debris/core/findings/finding';
import { FINDINGS } from '@debris/core/findings/table';
import { LIMITS } from '@debris/core/limits';
import { acceptOnCertifications, acceptOnTickets } from '@debris/core/office/causes';
import type { Ticket } from '@debris/core/tickets/ticket';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { useDialogs } from '../../kit/dialogs';
import { SearchTickets } from '../ticket-pages';
import { waitingText } from './use-queue';

/** Each way of accepting resolves to false if the admin backed out. */
export function useAccept() {
  const client = useClient();
  const dialogs = useDialogs();
  const projectId = useProject().id;

  async function accept(cause: Finding, tickets: readonly Ticket[], onTrucks: FactBody[] = []) {
    const what = waitingText({ tickets: tickets.length, certifications: onTrucks.length });
    if (!what) return true;
    const effect = holds(cause)
      ? 'A ticket that nothing else holds will count in every total.'
      : 'No quantity changes.';
    // One flag changes no total, so it takes one press.
    const quick = !holds(cause) && tickets.length + onTrucks.length === 1;
    const note = quick
      ? ''
      : await dialogs.askReason({
          title: `Accept ${what}?`,
          message: `${FINDINGS[codeOf(cause)].title}. ${effect}`,
          confirm: 'Accept',
        });
    if (note === null) return false;
    const facts = [...acceptOnTickets(cause, tickets, { note, now: client.now() }), ...onTrucks];
    await client.recorder.recordMany(facts.map((body) => ({ id: client.newId(), body })));
    return true;
  }

  async function ticketsUnder(flag: Finding, cursor: string | null = null): Promise<Ticket[]> {
    const page = { projectId, filter: { flag }, cursor, limit: LIMITS.pageRecords };
    const { tickets, older } = (await client.api.query(SearchTickets, page)).searchTickets;
    return older ? [...tickets, ...(await ticketsUnder(flag, older))] : tickets;
  }

  return {
    some: (cause: Finding, tickets: readonly Ticket[]) => accept(cause, tickets),
    /** Lists them before asking, so that none that arrives meanwhile is accepted unseen. */
    all: async (cause: Finding) =>
      accept(cause, await ticketsUnder(cause), acceptOnCertifications(cause, client.data.trucks())),
  };
}
