import { graphql } from '@debris/client/api/graphql';
import type { Verdict } from '@debris/core/billing/line';
import { formatMoney } from '@debris/core/billing/money';
import CheckIcon from 'lucide-react-native/icons/check';
import { useClient } from '../../app/client-context';
import { useFactId } from '../../app/use-fact-id';
import { Button } from '../../kit/button';
import { counted } from '../../kit/counted';
import { useDialogs } from '../../kit/dialogs';
import type { InvoiceKey } from '../invoices/invoice';
import type { Check } from './documents';

const Approve = graphql(`
  mutation ApproveInvoice($projectId: UUID!, $invoiceId: UUID!, $id: UUID!, $fingerprint: String!) {
    approveInvoice(
      projectId: $projectId
      invoiceId: $invoiceId
      id: $id
      fingerprint: $fingerprint
    ) {
      id
    }
  }
`);

const Withdraw = graphql(`
  mutation WithdrawApproval(
    $projectId: UUID!
    $invoiceId: UUID!
    $id: UUID!
    $approvalId: UUID!
    $reason: String!
  ) {
    withdrawApproval(
      projectId: $projectId
      invoiceId: $invoiceId
      id: $id
      approvalId: $approvalId
      reason: $reason
    ) {
      id
    }
  }
`);

const Discard = graphql(`
  mutation DiscardInvoice($projectId: UUID!, $invoiceId: UUID!, $id: UUID!, $reason: String!) {
    discardInvoice(projectId: $projectId, invoiceId: $invoiceId, id: $id, reason: $reason) {
      id
    }
  }
`);

/** Each mounted button holds one idempotency id, so its React `key` must change after every decision. */
interface Props {
  invoiceKey: InvoiceKey;
  check: Check;
  /** Also called after a rejected mutation, which means that `check` was stale. */
  onSettled(): void;
}

function describeApproval({ invoice, invoiceCheck: { billedCents, groups } }: Check): string {
  const countRows = (...verdicts: Verdict[]) =>
    groups
      .filter(({ verdict }) => verdicts.includes(verdict))
      .reduce((sum, { rows }) => sum + rows, 0);
  const flaggedCount = countRows('flagged');
  const deferredCount = countRows('noRate', 'held', 'open');
  const sentences = [
    `Invoice ${invoice.number} bills ${formatMoney(billedCents)}.`,
    'Its approved tickets cannot be paid on another invoice.',
    flaggedCount > 0 &&
      `${counted(flaggedCount, 'matching ticket is', 'matching tickets are')} still flagged in Review.`,
    deferredCount > 0 &&
      `${counted(deferredCount, 'row that is', 'rows that are')} held, open or without a rate can be billed again later.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ApproveButton({ invoiceKey, check, onSettled }: Props) {
  const { api } = useClient();
  const dialogs = useDialogs();
  const id = useFactId();
  const { approvedCents, fingerprint } = check.invoiceCheck;
  const label = `Approve ${formatMoney(approvedCents)}`;

  async function approveInvoice() {
    const confirmed = await dialogs.confirm({
      title: `${label}?`,
      message: describeApproval(check),
      confirm: 'Approve',
    });
    if (confirmed) await api.mutate(Approve, { ...invoiceKey, id, fingerprint }).finally(onSettled);
  }
  return <Button grow kind="main" label={label} icon={CheckIcon} onPress={approveInvoice} />;
}

/** Withdraws an approval, or discards an invoice that has none. */
export function WithdrawOrDiscardButton({ invoiceKey, check: { invoice }, onSettled }: Props) {
  const { api } = useClient();
  const dialogs = useDialogs();
  const id = useFactId();
  const { approval, number } = invoice;

  async function withdrawApproval(approvalId: string) {
    const reason = await dialogs.askReason({
      title: 'Withdraw the approval?',
      message:
        'Its tickets can then be approved again, here or on another invoice. If it has already been paid, take a credit instead.',
      confirm: 'Withdraw',
      danger: true,
    });
    if (reason)
      await api.mutate(Withdraw, { ...invoiceKey, id, approvalId, reason }).finally(onSettled);
  }

  async function discardInvoice() {
    const reason = await dialogs.askReason({
      title: `Discard invoice ${number}?`,
      message: 'For a wrong or replaced file. It stays on record, but can never be approved.',
      confirm: 'Discard',
      danger: true,
    });
    if (reason) await api.mutate(Discard, { ...invoiceKey, id, reason }).finally(onSettled);
  }

  if (!approval)
    return <Button grow kind="danger" label="Discard invoice" onPress={discardInvoice} />;
  return (
    <Button
      grow
      kind="danger"
      label="Withdraw approval"
      onPress={() => withdrawApproval(approval.id)}
    />
  );
}
