import type { Fact } from '@debris/core/facts/fact';
import { missingHalves } from '@debris/core/office/from-paper';
import type { Ticket } from '@debris/core/tickets/ticket';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useCan } from '../../app/use-session';
import { Button } from '../../kit/button';
import { useNav } from '../../navigation/route';

/** Renders only for an admin, on a ticket that lacks its load or its close. */
export function FromPaperButton({ ticket, facts }: { ticket: Ticket; facts: readonly Fact[] }) {
  const nav = useNav();
  const can = useCan();
  const missing = missingHalves({ ticket, facts });
  if (!can('review') || !(missing.load || missing.close)) return null;
  return (
    <Button
      label={`Enter the ${missing.load ? 'load' : 'close'} from paper`}
      icon={FilePen}
      onPress={() => nav.navigate('FromPaper', { ticketId: ticket.id })}
    />
  );
}
