import { quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { formatCrew } from '@debris/core/tickets/value-text';
import { KINDS } from '@debris/core/tickets/work';
import { formatDate, formatTime } from '@debris/core/time';
import { memo } from 'react';
import { SyncBadge } from '../app/sync-status';
import { useSetup } from '../app/use-data';
import { Row } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { TicketBadges } from './ticket-badges';

interface Props {
  ticket: Ticket;
  /** The list around it already says which day it is of. */
  timeOnly?: boolean;
  selected?: boolean;
  onPress(ticket: Ticket): void;
}

export const TicketRow = memo(function TicketRow({ ticket, timeOnly, selected, onPress }: Props) {
  const { project, debrisTypes } = useSetup();
  const { work } = KINDS[ticket.kind];
  const details = [
    ticket.truck && `Truck ${ticket.truck.truckNumber}`,
    work !== 'load' && KINDS[work].label,
    ticket.crew ? formatCrew(ticket.crew) : debrisTypes.get(ticket.debrisTypeId ?? '')?.code,
    (timeOnly ? formatTime : formatDate)(ticket.at, project.timeZone),
  ];
  return (
    <ListRow
      title={ticket.ticketNo}
      aside={quantityText(ticket)}
      detail={details.filter(Boolean).join(' · ')}
      selected={selected}
      onPress={() => onPress(ticket)}
    >
      <Row gap="xs">
        <TicketBadges ticket={ticket} />
        <SyncBadge id={ticket.id} />
      </Row>
    </ListRow>
  );
});
