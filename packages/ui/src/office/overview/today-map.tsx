import { isTicketId } from '@debris/core/tickets/ticket-id';
import { dayRange, type Day } from '@debris/core/time';
import { useDeferredValue, useMemo } from 'react';
import { useSetup, useTickets } from '../../app/use-data';
import { Section } from '../../kit/layout';
import { Legend } from '../../map/legend';
import { inDrawingOrder, siteMarker, createTicketMarkers } from '../../map/markers';
import { ProjectMap } from '../../map/project-map';
import { useNav } from '../../navigation/route';

export function TodayMap({ today }: { today: Day }) {
  const nav = useNav();
  const { project, sites } = useSetup();
  const tickets = useDeferredValue(useTickets());
  const markers = useMemo(() => {
    const { from } = dayRange(today, project.timeZone);
    return inDrawingOrder([
      ...[...sites.values()].filter(({ active }) => active).map(siteMarker),
      ...tickets
        .filter(({ status, at }) => status === 'open' || at >= from)
        .flatMap(createTicketMarkers),
    ]);
  }, [sites, tickets, today, project.timeZone]);
  return (
    <Section title="Today on the map">
      <ProjectMap
        label="Today’s tickets"
        height={380}
        markers={markers}
        onPress={(_point, markerId) => {
          const [ticketId = ''] = markerId?.split('/') ?? [];
          if (isTicketId(ticketId)) nav.navigate('OfficeTicket', { ticketId });
        }}
      />
      <Legend looks={['open', 'closed', 'void', 'outside', 'loading', 'disposal']} />
    </Section>
  );
}
