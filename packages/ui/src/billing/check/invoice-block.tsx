import { ALL_CONTRACTORS } from '@debris/core/billing/invoice';
import { formatMoney } from '@debris/core/billing/money';
import { dayRange, formatDate } from '@debris/core/time';
import { useProject } from '../../app/use-data';
import { Badge } from '../../kit/badge';
import { Row } from '../../kit/layout';
import { Text } from '../../kit/text';
import { Cell, TitleBlock } from '../../kit/title-block';
import { useWide } from '../../kit/use-wide';
import { STATUS_BADGES } from '../invoices/invoice';
import type { Check } from './documents';

const AMOUNT_LABELS = {
  waiting: 'Amount to approve',
  approved: 'Approved amount',
  discarded: 'Tickets support',
};

export function InvoiceBlock({ invoice, invoiceCheck: { billedCents, approvedCents } }: Check) {
  const wide = useWide();
  const { timeZone } = useProject();
  const { number, status, contractor, through } = invoice;
  const badge = STATUS_BADGES[status];
  const kind = wide ? 'id' : 'strong';
  return (
    <TitleBlock>
      <Cell label="Invoice" full={!wide}>
        <Row spread>
          <Text kind="strong">{number}</Text>
          <Badge {...badge} />
        </Row>
      </Cell>
      <Cell label="Contractor" value={contractor || ALL_CONTRACTORS} />
      <Cell
        label="Work through"
        value={through ? formatDate(dayRange(through, timeZone).from, timeZone) : 'To date'}
      />
      <Cell label="Billed" kind={kind} value={formatMoney(billedCents)} />
      <Cell label="Not approved" kind={kind} value={formatMoney(billedCents - approvedCents)} />
      <Cell
        label={AMOUNT_LABELS[status]}
        kind="id"
        tone={badge.tone}
        full={!wide}
        value={formatMoney(approvedCents)}
      />
    </TitleBlock>
  );
}
