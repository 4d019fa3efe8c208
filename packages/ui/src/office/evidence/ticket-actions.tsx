import type { Fact } from '@debris/core/facts/fact';
import { missingHalves } from '@debris/core/office/from-paper';
import type { Ticket } from '@debris/core/tickets/ticket';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';
import { useTruck } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Button } from '../../kit/button';
import { Row } from '../../kit/layout';
import { useNav } from '../../navigation/route';
import { useVoid } from './use-void';

export function TicketActions({ ticket, facts }: { ticket: Ticket; facts: readonly Fact[] }) {
  const nav = useNav();
  const truck = useTruck(ticket.truckId);
  const voidTicket = useVoid(ticket);
  const editable = useCan()('review') && ticket.status !== 'void';
  const missing = missingHalves({ ticket, facts });
  const { id: ticketId, closeId } = ticket;
  return (
    <Row>
      {editable && (missing.load || missing.close) && (
        <Button
          grow
          label={`Enter the ${missing.load ? 'load' : 'close'} from paper`}
          icon={FilePen}
          onPress={() => nav.navigate('FromPaper', { ticketId })}
        />
      )}
      {editable && (
        <Button
          grow
          label="Correct"
          icon={Pencil}
          onPress={() => nav.navigate('CorrectTicket', { ticketId })}
        />
      )}
      {editable && closeId !== null && (
        <Button
          grow
          label="Move close"
          icon={ArrowRightLeft}
          onPress={() => nav.navigate('MoveClose', { ticketId, closeId })}
        />
      )}
      {truck && (
        <Button
          grow
          label="Truck"
          icon={Truck}
          onPress={() => nav.navigate('TruckDetail', { truckId: truck.id })}
        />
      )}
      {editable && <Button grow kind="danger" label="Void" icon={Ban} onPress={voidTicket} />}
    </Row>
  );
}
