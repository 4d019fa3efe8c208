import { graphql } from '@debris/client/api/graphql';
import type { TicketFilter } from '@debris/core/office/ticket-filter';
import { quantityText } from '@debris/core/tickets/ticket';
import { ALL_KINDS, KINDS } from '@debris/core/tickets/work';
import { useProject } from '../../app/use-data';
import { counted } from '../../kit/counted';
import { Text } from '../../kit/text';
import { useLiveQuery } from '../use-live-query';

const ReadSearchTotals = graphql(`
  query SearchTotals($projectId: UUID!, $filter: JSON!) {
    searchTotals(projectId: $projectId, filter: $filter) {
      ticketCount
      payable {
        kind
        tickets
        quantity
      }
    }
  }
`);

interface Props {
  filter: TicketFilter;
  /** Omits the quantities if there are several kinds, which would fill a phone's screen. */
  compact?: boolean;
}

/** Shows how many tickets match `filter`, and the payable quantity of each kind. */
export function SearchTotals({ filter, compact }: Props) {
  const variables = { projectId: useProject().id, filter };
  const [{ data, error, operation }] = useLiveQuery({ query: ReadSearchTotals, variables });
  // urql returns the previous filter's result while it fetches the next.
  const isCurrent = JSON.stringify(operation?.variables.filter) === JSON.stringify(filter);
  if (!data || !isCurrent) {
    return <Text kind="hint">{error ? 'The totals could not be loaded.' : 'Adding up…'}</Text>;
  }

  const { ticketCount, payable } = data.searchTotals;
  if (!payable) return <Text kind="hint">Choose fewer days to see totals.</Text>;
  const payableCount = payable.reduce((sum, { tickets }) => sum + tickets, 0);
  const counts =
    ticketCount === null
      ? counted(payableCount, 'payable ticket')
      : `${counted(ticketCount, 'ticket')}, ${counted(payableCount, 'payable', 'payable')}`;
  const quantities = ALL_KINDS.flatMap((kind) =>
    payable.filter((total) => total.kind === kind),
  ).map((total) => ` · ${KINDS[total.kind].label} ${quantityText(total)}`);
  return (
    <Text role="status">
      <Text kind="strong">{counts}</Text>
      {compact && quantities.length > 1 ? '' : quantities.join('')}
    </Text>
  );
}
