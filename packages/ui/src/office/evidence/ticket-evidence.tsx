import type { Finding } from '@debris/core/findings/finding';
import { Fragment, useEffect } from 'react';
import { useClient } from '../../app/client-context';
import { useDataStatus } from '../../app/use-data';
import { Screen } from '../../kit/screen';
import type { ScreenProps } from '../../navigation/route';
import { TicketFields, TicketHeadline } from '../../tickets/ticket-fields';
import { TicketLoader } from '../../tickets/ticket-loader';
import { Timeline } from '../../tickets/timeline';
import { useLastSync } from '../use-live-query';
import { RivalCloses } from './rival-closes';
import { TicketActions } from './ticket-actions';
import { TicketFindings } from './ticket-findings';
import { TripMap } from './trip-map';

/** All that is known of a ticket, with what an admin can do about it. */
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
        <Fragment key={ticket.id}>
          <TicketHeadline ticket={ticket} />
          <TicketFindings ticket={ticket} docked={docked} />
          <RivalCloses ticket={ticket} facts={facts} />
          <TicketActions ticket={ticket} facts={facts} />
          <TripMap ticket={ticket} />
          <TicketFields ticket={ticket} />
          <Timeline id={ticket.id} facts={facts} />
        </Fragment>
      )}
    </TicketLoader>
  );
}

export function OfficeTicketScreen({ params }: ScreenProps<'OfficeTicket'>) {
  return (
    <Screen>
      <TicketEvidence ticketId={params.ticketId} />
    </Screen>
  );
}
