import type { Finding } from '@debris/core/findings/finding';
import { useEffect } from 'react';
import { useClient } from '../../app/client-context';
import { useDataStatus } from '../../app/use-data';
import { Columns, Stack } from '../../kit/layout';
import { Screen } from '../../kit/screen';
import type { ScreenProps } from '../../navigation/route';
import { TicketFields, TicketHeadline } from '../../tickets/ticket-fields';
import { TicketLoader } from '../../tickets/ticket-loader';
import { TicketPhotos } from '../../tickets/ticket-photos';
import { Timeline } from '../../tickets/timeline';
import { useLastSync } from '../use-live-query';
import { ChangeTicketButton, useEditableTicket } from './change-ticket-button';
import { FromPaperButton } from './from-paper-button';
import { RivalCloses } from './rival-closes';
import { TicketFindings } from './ticket-findings';
import { TicketLinks } from './ticket-links';
import { TripMap } from './trip-map';

const PHOTO_SIZE = 156;
const MIN_COLUMN_WIDTH = 460;

/** Shows a ticket with its findings, map, photos and timeline. */
export function TicketEvidence({ ticketId, docked }: { ticketId: string; docked?: Finding }) {
  const { data } = useClient();
  const { partial } = useDataStatus();
  const lastSync = useLastSync();
  useEffect(() => {
    // A partial cache may lack the trip that this one overlaps. Offline, the cached ticket will do.
    if (partial) data.fetchTicket(ticketId).catch(() => undefined);
  }, [data, ticketId, partial, lastSync]);

  return (
    <TicketLoader ticketId={ticketId}>
      {(ticket, facts) => (
        <Columns key={ticket.id} min={MIN_COLUMN_WIDTH}>
          <Stack gap="l">
            <TicketHeadline ticket={ticket} />
            <TicketFindings ticket={ticket} facts={facts} docked={docked} />
            <RivalCloses ticket={ticket} facts={facts} />
            <FromPaperButton ticket={ticket} facts={facts} />
            {/* Photos are the main evidence for unit work, and the map is for a trip. */}
            {ticket.truckId !== null && <TripMap ticket={ticket} />}
            <TicketPhotos ticket={ticket} size={PHOTO_SIZE} />
            {ticket.truckId === null && <TripMap ticket={ticket} />}
            <TicketLinks ticket={ticket} />
          </Stack>
          <Stack gap="l">
            <TicketFields ticket={ticket} />
            <Timeline id={ticket.id} facts={facts} />
          </Stack>
        </Columns>
      )}
    </TicketLoader>
  );
}

export function OfficeTicketScreen({ params }: ScreenProps<'OfficeTicket'>) {
  const editableTicket = useEditableTicket(params.ticketId);
  return (
    <Screen width="page" action={editableTicket && <ChangeTicketButton ticket={editableTicket} />}>
      <TicketEvidence ticketId={params.ticketId} />
    </Screen>
  );
}
