import type { Ticket } from '@debris/core/tickets/ticket';
import { useClient } from '../app/client-context';
import { useDialogs } from '../kit/dialogs';

/** Returns a function that prompts for a reason and then voids the ticket. */
export function useVoidTicket({ id: ticketId, ticketNo }: Ticket): () => Promise<void> {
  const { recorder, newId } = useClient();
  const dialogs = useDialogs();
  return async () => {
    const reason = await dialogs.askReason({
      title: `Void ${ticketNo}?`,
      message: 'It stays on record and leaves every total. This cannot be undone.',
      confirm: 'Void ticket',
      danger: true,
    });
    if (reason) await recorder.record(newId(), { type: 'voided', ticketId, reason });
  };
}
