import { siteName } from '@debris/core/setup/row-names';
import { isPayable, quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { KINDS } from '@debris/core/tickets/work';
import { formatDateTime } from '@debris/core/time';
import { useWindowDimensions } from 'react-native';
import { useSetup } from '../../app/use-data';
import { DataTable, type Column } from '../../kit/data-table';
import { Row } from '../../kit/layout';
import { List } from '../../kit/list';
import { Text } from '../../kit/text';
import { useWide } from '../../kit/use-wide';
import { TicketBadges } from '../../tickets/ticket-badges';
import { TicketRow } from '../../tickets/ticket-row';

/** Below this window width, a list replaces the table while a ticket is open beside it. */
const MIN_WIDTH_BESIDE_DETAIL = 1280;

interface Props {
  tickets: readonly Ticket[];
  /** The ticket shown beside the table, which leaves room for fewer columns. */
  shownId: string | undefined;
  onOpen(ticket: Ticket): void;
}

const renderLines = (first: string | null | undefined, second?: string | null, strong = false) => (
  <>
    <Text kind={strong ? 'strong' : 'body'}>{first ?? '—'}</Text>
    {second ? (
      <Text kind="hint" numberOfLines={1}>
        {second}
      </Text>
    ) : null}
  </>
);

export function TicketTable({ tickets, shownId, onOpen }: Props) {
  const setup = useSetup();
  const getSiteName = (id: string | null) => id && siteName(setup, id);
  const getKey = ({ id }: Ticket) => id;
  const wide = useWide();
  const { width } = useWindowDimensions();
  if (!wide || (shownId && width < MIN_WIDTH_BESIDE_DETAIL)) {
    return (
      <List
        data={tickets}
        keyExtractor={getKey}
        renderItem={({ item }) => (
          <TicketRow ticket={item} selected={item.id === shownId} onPress={onOpen} />
        )}
      />
    );
  }

  const columns: (Column<Ticket> & { fullWidthOnly?: true })[] = [
    {
      title: 'Ticket',
      flex: 1.3,
      cell: (t) => renderLines(t.ticketNo, formatDateTime(t.at, setup.project.timeZone), true),
    },
    {
      title: 'Truck or crew',
      flex: 1.2,
      fullWidthOnly: true,
      cell: (t) => renderLines(t.truck?.truckNumber ?? t.crew, t.contractor),
    },
    {
      title: 'Debris',
      flex: 1,
      fullWidthOnly: true,
      cell: (t) =>
        renderLines(setup.debrisTypes.get(t.debrisTypeId ?? '')?.code, KINDS[t.kind].label),
    },
    {
      title: 'From and to',
      flex: 1.4,
      fullWidthOnly: true,
      cell: (t) => renderLines(getSiteName(t.loadSiteId), getSiteName(t.disposalSiteId)),
    },
    {
      title: 'Status',
      flex: shownId ? 1.3 : 1.8,
      cell: (t) => (
        <Row gap="xs">
          <TicketBadges ticket={t} />
        </Row>
      ),
    },
    {
      title: 'Quantity',
      flex: 0.9,
      align: 'right',
      cell: (t) => {
        const isExcluded = t.quantity !== null && !isPayable(t);
        return renderLines(quantityText(t), isExcluded ? 'Not counted' : null, !isExcluded);
      },
    },
  ];
  return (
    <DataTable
      scroll
      label="Tickets"
      columns={columns.filter(({ fullWidthOnly }) => !fullWidthOnly || !shownId)}
      rows={tickets}
      keyOf={getKey}
      selectedKey={shownId}
      onPress={onOpen}
    />
  );
}
