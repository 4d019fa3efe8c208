import type { DecisionType, InvoiceHead, NumberedRow } from '@debris/core/billing/invoice';
import type { Line } from '@debris/core/billing/line';
import type { RateValues } from '@debris/core/billing/rate';
import type { Generated } from 'kysely';

interface TicketShare {
  projectId: string;
  ticketId: string;
  invoiceId: string;
  row: number;
  approvedCents: number;
}

declare module '../database/tables' {
  interface Tables {
    rates: {
      projectId: string;
      id: string;
      version: number;
      number: Generated<number>;
      removed: boolean;
      data: RateValues;
    };
    invoices: InvoiceHead & {
      projectId: string;
      id: string;
      importedAt: Date;
      importedBy: string;
      rowCount: number;
      billedCents: number | null;
      fileName: string;
      file: Uint8Array;
    };
    invoiceRows: NumberedRow & { invoiceId: string };
    invoiceDecisions: {
      id: string;
      invoiceId: string;
      position: number;
      type: DecisionType;
      at: Date;
      authorId: string;
      reason: string | null;
      amountCents: number | null;
      ticketsSeq: number;
      ratesNumber: number;
    };
    approvedLines: { decisionId: string; row: number; line: Line };
    ticketCredits: TicketShare;
    paidTickets: TicketShare;
  }
}
