import type { Saving } from '@debris/client/scan/create-scan';
import { useNav } from '../navigation/route';

/** Swaps a form for the ticket that it saved. A refusal is thrown, for the form to show. */
export function useShowSaved(): (saving: Saving) => void {
  const nav = useNav();
  return (saving) => {
    if (saving.to !== 'saved') throw new Error(`${saving.message}. ${saving.advice}`);
    nav.popTo('TicketDetail', { ticketId: saving.ticketId, after: 'save' });
  };
}
