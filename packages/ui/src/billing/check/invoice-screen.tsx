import FileDown from 'lucide-react-native/icons/file-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Button } from '../../kit/button';
import { Row, Section } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { useWide } from '../../kit/use-wide';
import type { ScreenProps } from '../../navigation/route';
import { getInvoicePath } from '../invoices/invoice';
import { useFocusedQuery } from '../use-focused-query';
import { ApproveButton, WithdrawOrDiscardButton } from './decision-buttons';
import { ReadCheck } from './documents';
import { InvoiceBlock } from './invoice-block';
import { InvoiceHistory } from './invoice-history';
import { Results } from './results';

const sanitizeFileName = (name: string) => name.replace(/[\\/:*?"<>|%#]+/g, '-');

function InvoiceCheck({ invoiceId }: { invoiceId: string }) {
  const { api, ports } = useClient();
  const wide = useWide();
  const canManage = useCan()('manage');
  const invoiceKey = { projectId: useProject().id, invoiceId };
  const query = useFocusedQuery({ query: ReadCheck, variables: invoiceKey });
  const [{ data: check, error, fetching }, refetch] = query;
  if (!check || error) {
    return (
      <Screen>
        <Online query={query}>{() => null}</Online>
      </Screen>
    );
  }

  async function downloadFile(path: string, name: string, type: string) {
    const bytes = await api.send(`${getInvoicePath(invoiceKey)}/${path}`, {}, (response) =>
      response.arrayBuffer(),
    );
    await ports.files.share({ name: sanitizeFileName(name), bytes: new Uint8Array(bytes) }, type);
  }

  const { number, fileName, status, decisions } = check.invoice;
  const decisionProps = { invoiceKey, check, onSettled: () => refetch() };
  const approveButton = canManage && status === 'waiting' && (
    <ApproveButton key={decisions.length} {...decisionProps} />
  );
  const actions = (
    <Row>
      <Button grow label="Check again" icon={RefreshCw} busy={fetching} onPress={() => refetch()} />
      <Button
        grow
        label="Download result"
        icon={FileDown}
        onPress={() => downloadFile('result.csv', `invoice-${number}-check.csv`, 'text/csv')}
      />
      {wide && approveButton}
    </Row>
  );
  return (
    <Screen width="page" action={wide ? actions : approveButton && <Row>{approveButton}</Row>}>
      <InvoiceBlock {...check} />
      <Results invoiceKey={invoiceKey} check={check} />
      {!wide && actions}
      <Section title="History">
        <InvoiceHistory invoice={check.invoice} />
        <Row>
          <Button
            grow
            label="Hauler’s file"
            icon={FileDown}
            onPress={() => downloadFile('file', fileName, 'application/octet-stream')}
          />
          {canManage && status !== 'discarded' && (
            <WithdrawOrDiscardButton key={decisions.length} {...decisionProps} />
          )}
        </Row>
      </Section>
    </Screen>
  );
}

export function InvoiceScreen({ params: { invoiceId } }: ScreenProps<'Invoice'>) {
  return <InvoiceCheck key={invoiceId} invoiceId={invoiceId} />;
}
