import { useState } from 'react';
import { Button } from '../../kit/button';
import { counted } from '../../kit/counted';
import { DataTable, type Column } from '../../kit/data-table';
import { Stack } from '../../kit/layout';
import { Text } from '../../kit/text';

interface TicketRow {
  ticketNo: string;
  ticketId: string | null;
  row?: number;
}

export interface TableProps {
  label: string;
  totalCount: number;
  onOpen(ticketId: string): void;
}

interface Props<Item> extends TableProps {
  firstPage: Item[];
  fetchNextPage(lastItem: Item): Promise<Item[]>;
  /** Rendered after the ticket number column. */
  columns: Column<Item>[];
}

const TICKET_COLUMN: Column<TicketRow> = {
  title: 'Ticket',
  flex: 2.1,
  cell: ({ ticketNo, row }) => (
    <>
      <Text kind="strong">{ticketNo || 'No number'}</Text>
      {row ? <Text kind="hint">Row {row}</Text> : null}
    </>
  ),
};

/** Appends one page per request, and resets when `firstPage` changes identity. */
export function PagedTicketTable<Item extends TicketRow>({
  label,
  totalCount,
  firstPage,
  fetchNextPage,
  columns,
  onOpen,
}: Props<Item>) {
  const [pagination, setPagination] = useState({ firstPage, items: firstPage, exhausted: false });
  const { items, exhausted } =
    pagination.firstPage === firstPage ? pagination : { items: firstPage, exhausted: false };
  const lastItem = items.at(-1);
  async function loadNextPage(cursor: Item) {
    const page = await fetchNextPage(cursor);
    setPagination({ firstPage, items: [...items, ...page], exhausted: page.length === 0 });
  }
  const openTicket = ({ ticketId }: Item) => ticketId && onOpen(ticketId);
  return (
    <Stack>
      <DataTable
        label={label}
        columns={[TICKET_COLUMN, ...columns]}
        rows={items}
        keyOf={({ row, ticketId }) => `${row ?? ticketId}`}
        onPress={items.some(({ ticketId }) => ticketId) ? openTicket : undefined}
      />
      {lastItem && !exhausted && items.length < totalCount && (
        <Button
          label={`Show more (${counted(totalCount - items.length, 'other')})`}
          onPress={() => loadNextPage(lastItem)}
        />
      )}
    </Stack>
  );
}
