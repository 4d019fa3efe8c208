import { formatDecimal } from '@debris/core/input/decimal';
import { formatQuantity } from '@debris/core/tickets/units';
import { KINDS } from '@debris/core/tickets/work';
import { DataTable } from '../../kit/data-table';
import { Section } from '../../kit/layout';
import type { Share } from './read-overview';

interface Props {
  /** What the rows are, such as "Site". */
  by: string;
  shares: Share[];
  getName(share: Share): string;
  onPress(share: Share): void;
}

export function ShareTable({ by, shares, getName, onPress }: Props) {
  const title = `By ${by.toLowerCase()}`;
  const createQuantityCell = (field: 'quantity' | 'quantityToday') => (share: Share) =>
    share[field] === 0 ? null : formatQuantity(share[field], KINDS[share.kind].unit);
  return (
    <Section title={title}>
      <DataTable
        label={title}
        rows={shares}
        keyOf={({ key }) => key ?? ''}
        onPress={onPress}
        columns={[
          { title: by, cell: getName, flex: 1.5 },
          { title: 'Today', cell: createQuantityCell('quantityToday'), align: 'right', flex: 1.2 },
          {
            title: 'To date',
            cell: createQuantityCell('quantity'),
            align: 'right',
            flex: 1.4,
            narrow: 'aside',
          },
          {
            title: 'Tickets',
            cell: ({ tickets }) => formatDecimal(tickets, 0),
            align: 'right',
            flex: 0.9,
          },
        ]}
      />
    </Section>
  );
}
