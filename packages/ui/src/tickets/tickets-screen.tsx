import type { Ticket } from '@debris/core/tickets/ticket';
import { dayRange, type Day } from '@debris/core/time';
import { useCallback, useMemo, useState } from 'react';
import { useDataStatus, useProject, useTickets } from '../app/use-data';
import { useToday } from '../app/use-now';
import { useCan } from '../app/use-session';
import { Button } from '../kit/button';
import { DayPicker } from '../kit/day-picker';
import { ListDetail } from '../kit/list-detail';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { Empty, Loading } from '../kit/states';
import { useWide } from '../kit/use-wide';
import { useNav, type ScreenProps } from '../navigation/route';
import { TicketDetailScreen } from './ticket-detail';
import { TicketFilters } from './ticket-filters';
import { groupTickets, mayBePartial, NO_FILTER } from './ticket-groups';
import { TicketList } from './ticket-list';

function NoTickets({ narrowed, onWiden }: { narrowed: boolean; onWiden(): void }) {
  const nav = useNav();
  const can = useCan();
  if (narrowed) {
    return (
      <Empty drawing="ticket" title="No tickets match" message="Try another day or fewer filters.">
        <Button label="Show all of today" onPress={onWiden} />
      </Empty>
    );
  }
  return (
    <Empty drawing="ticket" title="No tickets today" message="Each one is listed as it is written.">
      {(can('openTicket') || can('closeTicket')) && (
        <Button label="Scan a truck" onPress={() => nav.navigate('Home', { screen: 'Scan' })} />
      )}
    </Empty>
  );
}

export function TicketsScreen({ params }: ScreenProps<'Tickets'>) {
  const nav = useNav();
  const wide = useWide();
  const { timeZone } = useProject();
  const tickets = useTickets();
  const { loading, partial } = useDataStatus();
  const today = useToday();
  // Kept as a word, so that the list moves on at midnight.
  const [chosen, setChosen] = useState<Day | null>('today');
  const [filter, setFilter] = useState(NO_FILTER);

  const day = chosen === 'today' ? today : chosen;
  const period = useMemo(() => (day ? dayRange(day, timeZone) : null), [day, timeZone]);
  const rows = useMemo(() => groupTickets(tickets, period, filter), [tickets, period, filter]);
  const ticketId = wide ? params?.ticketId : undefined;
  const showTicket = useCallback(
    ({ id }: Ticket) =>
      wide
        ? nav.navigate('Home', { screen: 'Tickets', params: { ticketId: id } })
        : nav.navigate('TicketDetail', { ticketId: id }),
    [nav, wide],
  );
  function widen() {
    setChosen('today');
    setFilter(NO_FILTER);
  }

  const dayPicker = (
    <DayPicker
      compact
      label="Date"
      value={day}
      today={today}
      onChange={(next) => setChosen(next === today ? 'today' : next)}
      onClear={() => setChosen(null)}
    />
  );
  const narrowed = chosen !== 'today' || Object.values(filter).some(Boolean);
  const list = (
    <Screen
      scroll={rows.length === 0}
      width="full"
      top={<TicketFilters dayPicker={dayPicker} filter={filter} onChange={setFilter} />}
    >
      {loading && rows.length > 0 && <Notice banner message="Loading more tickets…" />}
      {partial && !loading && mayBePartial(tickets, period) && (
        <Notice
          banner={rows.length > 0}
          message="This list may be partial: older tickets are only on the server."
        />
      )}
      {rows.length > 0 ? (
        <TicketList rows={rows} period={period} selectedId={ticketId} onPress={showTicket} />
      ) : loading ? (
        <Loading label="Loading tickets…" />
      ) : (
        <NoTickets narrowed={narrowed} onWiden={widen} />
      )}
    </Screen>
  );
  return (
    <ListDetail
      list={list}
      detail={ticketId && <TicketDetailScreen params={{ ticketId }} />}
      drawing="ticket"
      prompt="Choose a ticket"
    />
  );
}
