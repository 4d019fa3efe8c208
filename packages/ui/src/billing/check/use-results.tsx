import {
  CHANGED_AFTER_APPROVAL,
  NOT_BILLED,
  VERDICTS,
  type Verdict,
} from '@debris/core/billing/line';
import { formatDifference, formatMoney } from '@debris/core/billing/money';
import { NO_RATE } from '@debris/core/billing/price';
import type { ReactNode } from 'react';
import type { Tone } from '../../kit/theme';
import type { InvoiceKey } from '../invoices/invoice';
import { useFocusedQuery } from '../use-focused-query';
import { ReadUnbilledTotal, type Check } from './documents';
import { ChangedList, LineList, UnbilledList, type ResultListProps } from './result-lists';

/** One category of invoice rows or tickets in the check. */
export interface Result {
  key: string;
  label: string;
  tone: Tone;
  meaning: string;
  /** Null while loading. */
  count: number | null;
  amount: string;
  renderList(props: ResultListProps): ReactNode;
}

/** Amber verdicts can be resolved by an admin. Red verdicts need a corrected invoice. */
const TONES: Record<Verdict, Tone> = {
  match: 'green',
  flagged: 'amber',
  differs: 'amber',
  noRate: 'amber',
  held: 'amber',
  open: 'amber',
  earlier: 'red',
  repeat: 'red',
  void: 'red',
  otherContractor: 'red',
  unknown: 'red',
  credit: 'blue',
};

/** Appends the `unpriced` count, because `sum` excludes tickets that have no rate. */
function appendUnpricedCount(
  sum: string,
  { tickets, unpriced }: { tickets: number; unpriced: number },
) {
  if (unpriced === 0) return sum;
  return unpriced === tickets ? NO_RATE : `${sum}, and ${unpriced} with no rate`;
}

export function useResults(
  invoiceKey: InvoiceKey,
  { invoice, invoiceCheck, invoiceChanges }: Check,
): Result[] {
  const [{ data, error }] = useFocusedQuery({ query: ReadUnbilledTotal, variables: invoiceKey });
  const total = data?.unbilledTotal;

  const changed: Result = {
    key: 'changed',
    label: CHANGED_AFTER_APPROVAL,
    tone: 'amber',
    meaning:
      'The approval stands. Withdraw it and approve again, or take a credit on a later invoice.',
    count: invoiceChanges.tickets,
    amount: appendUnpricedCount(formatDifference(invoiceChanges.differenceCents), invoiceChanges),
    renderList: (props) => <ChangedList {...props} changes={invoiceChanges} />,
  };
  const verdictResults = invoiceCheck.groups.map((group): Result => {
    const rejectedCents = group.billedCents - group.approvedCents;
    return {
      ...VERDICTS[group.verdict],
      key: group.verdict,
      tone: TONES[group.verdict],
      count: group.rows,
      amount:
        rejectedCents > 0
          ? `${formatMoney(rejectedCents)} not approved`
          : formatMoney(group.approvedCents),
      renderList: (props) => (
        <LineList {...props} group={group} approved={Boolean(invoice.approval)} />
      ),
    };
  });
  const unbilled: Result = {
    key: 'unbilled',
    label: NOT_BILLED,
    tone: 'blue',
    meaning: 'Good tickets that are neither on this invoice nor approved on another.',
    count: total?.tickets ?? null,
    amount: total
      ? appendUnpricedCount(`Worth ${formatMoney(total.amountCents)}`, total)
      : error
        ? 'Could not be counted'
        : 'Counting…',
    renderList: (props) => <UnbilledList {...props} />,
  };
  return [changed, ...verdictResults, unbilled].filter(({ count }) => count !== 0);
}
