import { graphql } from '@debris/client/api/graphql';
import type { TicketFilter } from '@debris/core/office/ticket-filter';
import { formatDate } from '@debris/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useProject } from '../app/use-data';
import { IconButton } from '../kit/button';
import { Row } from '../kit/layout';
import { Text } from '../kit/text';
import { useLiveQuery } from './use-live-query';

export const SearchTickets = graphql(`
  query SearchTickets($projectId: UUID!, $filter: JSON!, $cursor: String, $limit: Int! = 50) {
    searchTickets(projectId: $projectId, filter: $filter, cursor: $cursor, limit: $limit) {
      tickets
      older
    }
  }
`);

/**
 * Pages through the tickets that match `filter`; the query is paused while `filter` is undefined.
 * `initialCursor` restores a page from a URL. From that page, `showNewer` returns to the first.
 */
export function useTicketPages(filter: TicketFilter | undefined, initialCursor?: string) {
  const filterKey = JSON.stringify(filter);
  const [history, setHistory] = useState({
    filterKey,
    cursors: initialCursor ? [null, initialCursor] : [null],
  });
  const setCursors = (cursors: (string | null)[]) => setHistory({ filterKey, cursors });
  const cursors = history.filterKey === filterKey ? history.cursors : [null];
  if (cursors !== history.cursors) setCursors(cursors);

  const cursor = cursors.at(-1);
  const variables = { projectId: useProject().id, filter, cursor };
  const [result, refetch] = useLiveQuery({ query: SearchTickets, variables, pause: !filter });
  // urql returns the previous result while it fetches the next.
  const resultVariables = result.operation?.variables;
  const isCurrent =
    resultVariables?.cursor === cursor && JSON.stringify(resultVariables?.filter) === filterKey;
  const data = filter && isCurrent ? result.data : undefined;
  const { tickets = [], older = null } = data?.searchTickets ?? {};
  if (tickets.length === 0 && older) setCursors([...cursors.slice(0, -1), older]);

  const query: [typeof result, typeof refetch] = [{ ...result, data }, refetch];
  const isFirstPage = cursors.length === 1;
  return {
    query,
    tickets,
    /** Undefined on the first page. */
    cursor: isFirstPage ? undefined : (cursor ?? undefined),
    showNewer: isFirstPage ? null : () => setCursors(cursors.slice(0, -1)),
    showOlder: older ? () => setCursors([...cursors, older]) : null,
  };
}

type TicketPages = ReturnType<typeof useTicketPages>;

function Pager({ pages: { tickets, showNewer, showOlder } }: { pages: TicketPages }) {
  const { timeZone } = useProject();
  const endDates = [tickets.at(-1), tickets[0]].flatMap((ticket) =>
    ticket ? formatDate(ticket.at, timeZone) : [],
  );
  return (
    <Row spread wrap={false}>
      <IconButton
        label="Newer tickets"
        icon={ChevronLeft}
        disabled={!showNewer}
        onPress={() => showNewer?.()}
      />
      <Text kind="label">{[...new Set(endDates)].join(' – ')}</Text>
      <IconButton
        label="Older tickets"
        icon={ChevronRight}
        disabled={!showOlder}
        onPress={() => showOlder?.()}
      />
    </Row>
  );
}

/** Returns null if there is only one page, so that the caller can omit its dock. */
export const renderPager = (pages: TicketPages) =>
  pages.showNewer || pages.showOlder ? <Pager pages={pages} /> : null;
