import { totalBilled, type InvoiceRow } from '@debris/core/billing/invoice';
import { formatMoney } from '@debris/core/billing/money';
import { useState } from 'react';
import { Cell, TitleBlock } from '../../kit/title-block';
import { TableImport } from '../../manage/imports/table-import';
import type { TableSource } from '../../manage/imports/use-table-file';
import { InvoiceForm } from './invoice-form';

const EXAMPLE = `Ticket number,Truck,Quantity,Miles,Rate,Amount
DEMO-7K2M-000012,101,36.0,12.4,8.85,318.60
DEMO-7K2M-000013,102,41.6,15.4,9.95,413.92
`;

function describeRow({ ticketNo, truck, quantity, rateCents, amountCents }: InvoiceRow) {
  const parts = [
    truck && `Truck ${truck}`,
    quantity !== null &&
      (rateCents === null
        ? `Quantity ${quantity / 100}`
        : `${quantity / 100} × ${formatMoney(rateCents)}`),
    amountCents !== null && formatMoney(amountCents),
  ];
  return { title: ticketNo || 'No ticket number', detail: parts.filter(Boolean).join(' · ') };
}

function renderTotal(rows: InvoiceRow[]) {
  const cents = totalBilled(rows);
  return (
    cents !== null && (
      <TitleBlock>
        <Cell label="The rows add up to" kind="id" value={formatMoney(cents)} />
      </TitleBlock>
    )
  );
}

export function ImportInvoiceScreen() {
  const [source, setSource] = useState<TableSource | null>(null);
  if (source) return <InvoiceForm source={source} onAnotherFile={() => setSource(null)} />;
  return (
    <TableImport
      kind="invoice"
      title="Choose the hauler’s file"
      noun={['row', 'rows']}
      help="A CSV or Excel file with a row for each ticket: its number, and its amount or quantity. Rate and truck are checked where the file has them. Titles and totals are skipped."
      example={EXAMPLE}
      describe={describeRow}
      overview={renderTotal}
      applyLabel="Continue"
      onApply={(_rows, selectedSource) => setSource(selectedSource)}
    />
  );
}
