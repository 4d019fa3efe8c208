import { graphql } from '@debris/client/api/graphql';
import { ALL_CONTRACTORS } from '@debris/core/billing/invoice';
import { formatMoney } from '@debris/core/billing/money';
import { formatDate } from '@debris/core/time';
import FileUp from 'lucide-react-native/icons/file-up';
import { useProject } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Badge } from '../../kit/badge';
import { Button } from '../../kit/button';
import { counted } from '../../kit/counted';
import { DataTable, type Column } from '../../kit/data-table';
import { Row } from '../../kit/layout';
import { Notice } from '../../kit/notice';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { Cell, TitleBlock } from '../../kit/title-block';
import { useWide } from '../../kit/use-wide';
import { useNav } from '../../navigation/route';
import { useFocusedQuery } from '../use-focused-query';
import { InvoiceFields, STATUS_BADGES, type Invoice } from './invoice';

const ReadInvoices = graphql(
  `
    query Invoices($projectId: UUID!) {
      invoices(projectId: $projectId) {
        ...InvoiceFields
      }
    }
  `,
  [InvoiceFields],
);

/** Separate from `ReadInvoices`, because it scans every paid ticket. */
const ReadChanged = graphql(`
  query ChangedInvoices($projectId: UUID!) {
    changedInvoices(projectId: $projectId) {
      invoiceId
      tickets
    }
  }
`);

const formatOptionalMoney = (cents?: number | null) =>
  typeof cents === 'number' ? formatMoney(cents) : null;

function InvoiceList({ invoices }: { invoices: Invoice[] }) {
  const nav = useNav();
  const wide = useWide();
  const { id: projectId, timeZone } = useProject();
  const [{ data, error }] = useFocusedQuery({ query: ReadChanged, variables: { projectId } });

  function renderStatus(invoice: Invoice) {
    const changed = data?.changedInvoices.find(({ invoiceId }) => invoiceId === invoice.id);
    return (
      <Row gap="xs">
        <Badge {...STATUS_BADGES[invoice.status]} />
        {changed && <Badge label={`${counted(changed.tickets, 'ticket')} changed`} tone="amber" />}
      </Row>
    );
  }
  const columns: Column<Invoice>[] = [
    { title: 'Invoice', cell: ({ number }) => number },
    { title: 'Status', cell: renderStatus, flex: 1.6, narrow: 'aside' },
    { title: 'Contractor', cell: ({ contractor }) => contractor || ALL_CONTRACTORS, flex: 1.5 },
    { title: 'Imported', cell: ({ importedAt }) => formatDate(importedAt, timeZone), flex: 1.2 },
    {
      title: 'Billed',
      cell: ({ billedCents }) => formatOptionalMoney(billedCents),
      align: 'right',
      flex: 1.4,
    },
    {
      title: 'Approved',
      cell: ({ approval }) => formatOptionalMoney(approval?.amountCents),
      align: 'right',
      flex: 1.4,
    },
  ];
  const approvedCents = invoices.reduce(
    (sum, { approval }) => sum + (approval?.amountCents ?? 0),
    0,
  );
  const waitingCount = invoices.filter((invoice) => invoice.status === 'waiting').length;
  return (
    <>
      <TitleBlock>
        <Cell label="Approved to date" kind="id" full={!wide} value={formatMoney(approvedCents)} />
        <Cell
          label="Waiting"
          kind={wide ? 'id' : 'strong'}
          value={counted(waitingCount, 'invoice')}
        />
      </TitleBlock>
      {error && (
        <Notice
          tone="amber"
          message="Changes since approval could not be looked up. Open an invoice to see its own."
        />
      )}
      <DataTable
        label="Invoices"
        columns={columns}
        rows={invoices}
        keyOf={({ id }) => id}
        onPress={({ id }) => nav.navigate('Invoice', { invoiceId: id })}
      />
    </>
  );
}

export function InvoicesScreen() {
  const nav = useNav();
  const canManage = useCan()('manage');
  const query = useFocusedQuery({ query: ReadInvoices, variables: { projectId: useProject().id } });
  const addButton = (
    <Button
      kind="main"
      label="Check an invoice"
      icon={FileUp}
      onPress={() => nav.navigate('ImportInvoice')}
    />
  );
  const instruction = canManage ? 'Import' : 'An admin imports';
  return (
    <Screen width="page" action={canManage && addButton}>
      <Online query={query}>
        {({ invoices }) =>
          invoices.length > 0 ? (
            <InvoiceList invoices={invoices} />
          ) : (
            <Empty
              title="No invoices yet"
              message={`${instruction} a hauler’s CSV or Excel file here, to check every row against the tickets and rates.`}
            />
          )
        }
      </Online>
    </Screen>
  );
}
