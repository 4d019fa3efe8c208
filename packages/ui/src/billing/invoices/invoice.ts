import { graphql } from '@debris/client/api/graphql';
import type { InvoiceStatus } from '@debris/core/billing/invoice';
import type { ResultOf } from 'gql.tada';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import type { BadgeProps } from '../../kit/badge';

export const InvoiceFields = graphql(`
  fragment InvoiceFields on Invoice {
    id
    number
    contractor
    through
    fileName
    importedAt
    importedBy
    rowCount
    billedCents
    status
    approval {
      id
      amountCents
    }
    decisions {
      id
      type
      at
      authorId
      reason
      amountCents
    }
  }
`);
export type Invoice = ResultOf<typeof InvoiceFields>;

export interface InvoiceKey {
  projectId: string;
  invoiceId: string;
}

export const getInvoicePath = ({ projectId, invoiceId }: InvoiceKey) =>
  `/projects/${projectId}/invoices/${invoiceId}`;

export const STATUS_BADGES: Record<InvoiceStatus, BadgeProps> = {
  waiting: { label: 'To approve', tone: 'blue', icon: Clock },
  approved: { label: 'Approved', tone: 'green' },
  discarded: { label: 'Discarded', tone: 'neutral', icon: Ban },
};
