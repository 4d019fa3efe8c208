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
  nameOf(share: Share): string;
  onPress(share: Share): void;
}

export function ShareTable({ by, shares, nameOf, onPress }: Props) {
  const title = `By ${by.toLowerCase()}`;
  const amount = (figure: 'quantity' | 'quantityToday') => (share: Share) =>
    share[figure] === 0 ? null : formatQuantity(share[figure], KINDS[share.kind].unit);
  return (
    <Section title={title}>
      <DataTable
        label={title}
        rows={shares}
        keyOf={({ key }) => key ?? ''}
        onPress={onPress}
        columns={[
          { title: by, cell: nameOf, flex: 1.7 },
          { title: 'Today', cell: amount('quantityToday'), align: 'right', flex: 1.1 },
          {
            title: 'To date',
            cell: amount('quantity'),
            align: 'right',
            flex: 1.3,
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
