import type { Site } from '@debris/core/setup/rows';
import { quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { KINDS } from '@debris/core/tickets/work';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Ruled } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Sheet } from '../kit/sheet';
import { Text } from '../kit/text';
import { MARKER_LOOKS } from './markers';

export interface Spot {
  sites: Site[];
  /** Newest first. */
  tickets: Ticket[];
}

interface Props {
  spot: Spot;
  onOpen(ticketId: string): void;
  onClose(): void;
}

const MOST_SHOWN = 50;

/** Everything that lies under one tap on the map. */
export function SpotSheet({ spot: { sites, tickets }, onOpen, onClose }: Props) {
  return (
    <Sheet title="At this spot" onClose={onClose}>
      <Ruled>
        {sites.map(({ id, name, kind }) => (
          <ListRow key={id} icon={MapPin} title={name} detail={MARKER_LOOKS[kind].label} />
        ))}
        {tickets.slice(0, MOST_SHOWN).map((ticket) => (
          <ListRow
            key={ticket.id}
            title={ticket.ticketNo}
            aside={quantityText(ticket)}
            detail={`${KINDS[ticket.kind].label} · ${MARKER_LOOKS[ticket.status].label}`}
            onPress={() => onOpen(ticket.id)}
          />
        ))}
      </Ruled>
      {tickets.length > MOST_SHOWN && (
        <Text kind="hint">
          These are the latest {MOST_SHOWN} of {tickets.length}. Tickets lists them all.
        </Text>
      )}
    </Sheet>
  );
}
