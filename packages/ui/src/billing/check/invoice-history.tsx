import type { DecisionType } from '@debris/core/billing/invoice';
import { formatMoney } from '@debris/core/billing/money';
import { memberName } from '@debris/core/setup/row-names';
import { formatDateTime } from '@debris/core/time';
import { useSetup } from '../../app/use-data';
import { counted } from '../../kit/counted';
import { Ruled } from '../../kit/layout';
import { ListRow } from '../../kit/list-row';
import { Text } from '../../kit/text';
import type { Invoice } from '../invoices/invoice';

const TITLES: Record<DecisionType, string> = {
  approved: 'Approved',
  withdrawn: 'Approval withdrawn',
  discarded: 'Discarded',
};

export function InvoiceHistory({ invoice }: { invoice: Invoice }) {
  const setup = useSetup();
  const formatAttribution = (at: number, memberId: string) =>
    `${formatDateTime(at, setup.project.timeZone)} · ${memberName(setup, memberId)}`;
  return (
    <Ruled>
      <ListRow
        title={`Imported ${invoice.fileName}`}
        aside={counted(invoice.rowCount, 'row')}
        detail={formatAttribution(invoice.importedAt, invoice.importedBy)}
      />
      {invoice.decisions.map(({ id, type, at, authorId, reason, amountCents }) => (
        <ListRow
          key={id}
          title={TITLES[type]}
          aside={amountCents !== null && formatMoney(amountCents)}
          detail={formatAttribution(at, authorId)}
        >
          {reason ? <Text>{reason}</Text> : null}
        </ListRow>
      ))}
    </Ruled>
  );
}
