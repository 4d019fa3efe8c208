import { findingsAt, isOutOfBoundary, type Ticket } from '@debris/core/tickets/ticket';
import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Truck from 'lucide-react-native/icons/truck';
import { useClient } from '../app/client-context';
import { Badge, type BadgeProps } from '../kit/badge';

const STATUSES: Record<Ticket['status'], BadgeProps> = {
  open: { label: 'Open', tone: 'blue', icon: Truck },
  closed: { label: 'Closed', tone: 'green' },
  void: { label: 'Void', tone: 'red', icon: Ban },
};

/** A ticket's status and standing. They go in a Row. */
export function TicketBadges({ ticket }: { ticket: Ticket }) {
  const findings = findingsAt(ticket, useClient().now());
  const flagged = !ticket.held && findings.some((finding) => !finding.startsWith('outOfBoundary'));
  return (
    <>
      <Badge {...STATUSES[ticket.status]} />
      {ticket.held && <Badge label="Held" tone="amber" icon={CirclePause} />}
      {flagged && <Badge label="Flagged" tone="amber" icon={Flag} />}
      {isOutOfBoundary(ticket) && <Badge label="Outside boundary" tone="amber" icon={MapPinOff} />}
    </>
  );
}
