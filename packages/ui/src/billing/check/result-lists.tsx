import { formatDifference, formatMoney } from '@debris/core/billing/money';
import { NO_RATE } from '@debris/core/billing/price';
import { workingOf } from '@debris/core/billing/rate-words';
import { formatDate } from '@debris/core/time';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { Stack } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Text } from '../../kit/text';
import type { InvoiceKey } from '../invoices/invoice';
import { useFocusedQuery } from '../use-focused-query';
import { ReadChanges, ReadLines, ReadUnbilled, type Check, type Group } from './documents';
import { PagedTicketTable, type TableProps } from './paged-ticket-table';

export type ResultListProps = TableProps & { invoiceKey: InvoiceKey };

const MONEY_COLUMN = { align: 'right', flex: 1.25 } as const;

const renderNotes = (notes: string[]) => (
  <Stack gap="xs" grow>
    {notes.map((note) => (
      <Text key={note}>{note}</Text>
    ))}
  </Stack>
);

export function LineList({
  invoiceKey,
  group,
  approved,
  ...tableProps
}: ResultListProps & { group: Group; approved: boolean }) {
  const { api } = useClient();
  const { verdict, lines } = group;
  return (
    <PagedTicketTable
      {...tableProps}
      firstPage={lines}
      fetchNextPage={async ({ row }) =>
        (await api.query(ReadLines, { ...invoiceKey, verdict, afterRow: row })).invoiceLines
      }
      columns={[
        {
          title: verdict === 'match' ? 'Price' : 'Why',
          cell: ({ notes, price }) =>
            price && notes.length === 0 ? workingOf(price) : renderNotes(notes),
          flex: 3,
          narrow: 'plain',
        },
        {
          title: 'Billed',
          cell: ({ billedCents }) => (billedCents === null ? null : formatMoney(billedCents)),
          ...MONEY_COLUMN,
        },
        {
          title: approved ? 'Approved' : 'Approve',
          cell: ({ approvedCents }) =>
            verdict === 'noRate' ? NO_RATE : formatMoney(approvedCents),
          ...MONEY_COLUMN,
        },
      ]}
    />
  );
}

export function ChangedList({
  invoiceKey,
  changes,
  ...tableProps
}: ResultListProps & { changes: Check['invoiceChanges'] }) {
  const { api } = useClient();
  return (
    <PagedTicketTable
      {...tableProps}
      firstPage={changes.page}
      fetchNextPage={async ({ row }) =>
        (await api.query(ReadChanges, { ...invoiceKey, afterRow: row })).invoiceChanges.page
      }
      columns={[
        { title: 'Change', cell: ({ notes }) => renderNotes(notes), flex: 2.9, narrow: 'plain' },
        {
          title: 'Approved',
          cell: ({ approvedCents }) => formatMoney(approvedCents),
          ...MONEY_COLUMN,
        },
        {
          title: 'Difference',
          cell: ({ differenceCents: cents }) =>
            cents === null ? NO_RATE : formatDifference(cents),
          ...MONEY_COLUMN,
          flex: 1.35,
        },
      ]}
    />
  );
}

export function UnbilledList({ invoiceKey, ...tableProps }: ResultListProps) {
  const { api } = useClient();
  const { timeZone } = useProject();
  return (
    <Online query={useFocusedQuery({ query: ReadUnbilled, variables: invoiceKey })}>
      {({ unbilledTickets }) => (
        <PagedTicketTable
          {...tableProps}
          firstPage={unbilledTickets}
          fetchNextPage={async ({ ticketId }) =>
            (await api.query(ReadUnbilled, { ...invoiceKey, afterId: ticketId })).unbilledTickets
          }
          columns={[
            { title: 'Day', cell: ({ at }) => formatDate(at, timeZone), flex: 1.3 },
            { title: 'Truck', cell: ({ truckNumber }) => truckNumber, flex: 0.9 },
            { title: 'Price', cell: ({ price }) => price && workingOf(price), flex: 2 },
            {
              title: 'Worth',
              cell: ({ price }) => (price ? formatMoney(price.amountCents) : NO_RATE),
              ...MONEY_COLUMN,
            },
          ]}
        />
      )}
    </Online>
  );
}
