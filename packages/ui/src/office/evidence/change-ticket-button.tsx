import type { Ticket } from '@debris/core/tickets/ticket';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTicket } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Button } from '../../kit/button';
import { Ruled } from '../../kit/layout';
import { ListRow } from '../../kit/list-row';
import { Sheet } from '../../kit/sheet';
import { Text } from '../../kit/text';
import { useNav } from '../../navigation/route';
import { useVoidTicket } from '../../tickets/use-void-ticket';

function ChangeSheet({ ticket, onClose }: { ticket: Ticket; onClose(): void }) {
  const nav = useNav();
  const voidTicket = useVoidTicket(ticket);
  const { id: ticketId, closeId } = ticket;
  return (
    <Sheet title={ticket.ticketNo} onClose={onClose}>
      <Text color="softInk">Each change takes a reason. The original stays in the timeline.</Text>
      <Ruled>
        <ListRow
          icon={Pencil}
          title="Correct"
          detail="What was measured, the debris type, a site or the distance"
          onPress={() => {
            onClose();
            nav.navigate('CorrectTicket', { ticketId });
          }}
        />
        {closeId !== null && (
          <ListRow
            icon={ArrowRightLeft}
            title="Move close"
            detail="The tower closed the wrong ticket"
            onPress={() => {
              onClose();
              nav.navigate('MoveClose', { ticketId, closeId });
            }}
          />
        )}
      </Ruled>
      <Button
        kind="danger"
        label="Void"
        icon={Ban}
        onPress={async () => {
          await voidTicket();
          onClose();
        }}
      />
    </Sheet>
  );
}

/** Returns null while the ticket is loading, if it is void, or if the user may not change it. */
export function useEditableTicket(ticketId: string): Ticket | null {
  const ticket = useTicket(ticketId);
  const can = useCan();
  return can('review') && ticket?.status !== 'void' ? ticket : null;
}

export function ChangeTicketButton({ ticket }: { ticket: Ticket }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Change" icon={Pencil} onPress={() => setOpen(true)} />
      {isOpen && <ChangeSheet ticket={ticket} onClose={() => setOpen(false)} />}
    </>
  );
}
