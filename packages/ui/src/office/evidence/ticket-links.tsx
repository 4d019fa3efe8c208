import type { Ticket } from '@debris/core/tickets/ticket';
import Truck from 'lucide-react-native/icons/truck';
import { useTruck } from '../../app/use-data';
import { Button } from '../../kit/button';
import { Row } from '../../kit/layout';
import { useNav } from '../../navigation/route';
import { PdfButton } from '../../reports/pdf-button';

export function TicketLinks({ ticket }: { ticket: Ticket }) {
  const nav = useNav();
  const truck = useTruck(ticket.truckId);
  const ticketId = ticket.id;
  return (
    <Row>
      {truck && (
        <Button
          grow
          label="Truck"
          icon={Truck}
          onPress={() => nav.navigate('TruckDetail', { truckId: truck.id })}
        />
      )}
      <PdfButton label="Ticket PDF" report={{ is: 'ticket', ticketId }} />
    </Row>
  );
}
