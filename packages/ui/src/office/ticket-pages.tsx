import { graphql } from '@debris/client/api/graphql';
import type { TicketFilter } from '@debris/core/office/ticket-filter';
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

/** One page at a time of the tickets that match. Nothing is asked while there is no filter. */
export function useTicketPages(filter: TicketFilter | undefined) {
  const filterKey = JSON.stringify(filter);
  const [turned, setTurned] = useState({ filterKey, cursors: [null] as (string | null)[] });
  const turnTo = (cursors: (string | null)[]) => setTurned({ filterKey, cursors });
  const cursors = turned.filterKey === filterKey ? turned.cursors : [null];
  if (cursors !== turned.cursors) turnTo(cursors);

  const cursor = cursors.at(-1);
  const variables = { projectId: useProject().id, filter, cursor };
  const [result, run] = useLiveQuery({ query: SearchTickets, variables, pause: !filter });
  // urql keeps the previous answer on show while it fetches the next.
  const asked = result.operation?.variables;
  const current = asked?.cursor === cursor && JSON.stringify(asked?.filter) === filterKey;
  const data = filter && current ? result.data : undefined;
  const { tickets = [], older = null } = data?.searchTickets ?? {};
  if (tickets.length === 0 && older) turnTo([...cursors.slice(0, -1), older]);

  const query: [typeof result, typeof run] = [{ ...result, data }, run];
  return {
    query,
    tickets,
    number: cursors.length,
    newer: cursors.length > 1 ? () => turnTo(cursors.slice(0, -1)) : null,
    older: older ? () => turnTo([...cursors, older]) : null,
  };
}

/** To be docked under the list. Null while one page holds everything. */
export function pagerFor({ number, newer, older }: ReturnType<typeof useTicketPages>) {
  if (!newer && !older) return null;
  return (
    <Row spread wrap={false}>
      <IconButton
        label="Newer tickets"
        icon={ChevronLeft}
        disabled={!newer}
        onPress={() => newer?.()}
      />
      <Text kind="label">Page {number}</Text>
      <IconButton
        label="Older tickets"
        icon={ChevronRight}
        disabled={!older}
        onPress={() => older?.()}
      />
    </Row>
  );
}
