import { DECISION_TYPES, INVOICE_STATUSES } from '@debris/core/billing/invoice';
import { ALL_VERDICTS, type Line } from '@debris/core/billing/line';
import type { Priced } from '@debris/core/billing/price';
import { builder } from '../graphql/builder';
import type { Changed, ChangedTicket } from './changes';
import type { Decision, Invoice } from './invoices';
import type { Group, Summary } from './summary';
import type { UnbilledTicket, UnbilledTotal } from './unbilled';

// Money is whole cents. It is a Float because $21.5 million outgrows GraphQL's Int.

const nullable = { nullable: true } as const;

export const VerdictType = builder.enumType('Verdict', { values: ALL_VERDICTS });
const StatusType = builder.enumType('InvoiceStatus', { values: INVOICE_STATUSES });
const DecisionKind = builder.enumType('DecisionType', { values: DECISION_TYPES });

const DecisionType = builder.objectRef<Decision>('InvoiceDecision').implement({
  fields: (t) => ({
    id: t.expose('id', { type: 'UUID' }),
    type: t.expose('type', { type: DecisionKind }),
    at: t.expose('at', { type: 'Instant' }),
    authorId: t.expose('authorId', { type: 'UUID' }),
    reason: t.exposeString('reason', nullable),
    amountCents: t.exposeFloat('amountCents', nullable),
  }),
});

export const InvoiceType = builder.objectRef<Invoice>('Invoice').implement({
  fields: (t) => ({
    id: t.expose('id', { type: 'UUID' }),
    number: t.exposeString('number'),
    contractor: t.exposeString('contractor', { description: 'Empty for all contractors.' }),
    through: t.exposeString('through', nullable),
    fileName: t.exposeString('fileName'),
    importedAt: t.expose('importedAt', { type: 'Instant' }),
    importedBy: t.expose('importedBy', { type: 'UUID' }),
    rowCount: t.exposeInt('rowCount'),
    billedCents: t.exposeFloat('billedCents', nullable),
    status: t.expose('status', { type: StatusType }),
    approval: t.expose('approval', { type: DecisionType, ...nullable }),
    decisions: t.expose('decisions', { type: [DecisionType] }),
  }),
});

const PriceType = builder.objectRef<Omit<Priced, 'is'>>('Price').implement({
  fields: (t) => ({
    quantity: t.exposeInt('quantity', { description: 'In hundredths of `per`.' }),
    per: t.exposeString('per'),
    rateCents: t.exposeInt('rateCents'),
    amountCents: t.exposeFloat('amountCents'),
  }),
});

export const LineType = builder.objectRef<Line>('InvoiceLine').implement({
  fields: (t) => ({
    row: t.exposeInt('row'),
    ticketNo: t.exposeString('ticketNo'),
    ticketId: t.expose('ticketId', { type: 'UUID', ...nullable }),
    notes: t.exposeStringList('notes'),
    price: t.expose('basis', { type: PriceType, ...nullable }),
    billedCents: t.exposeFloat('amountCents', nullable),
    approvedCents: t.exposeFloat('approvedCents'),
  }),
});

const GroupType = builder.objectRef<Group>('VerdictGroup').implement({
  fields: (t) => ({
    verdict: t.expose('verdict', { type: VerdictType }),
    rows: t.exposeInt('rows'),
    billedCents: t.exposeFloat('billedCents'),
    approvedCents: t.exposeFloat('approvedCents'),
    lines: t.expose('lines', { type: [LineType], description: 'The first 50.' }),
  }),
});

export const SummaryType = builder.objectRef<Summary>('InvoiceCheck').implement({
  fields: (t) => ({
    groups: t.expose('groups', { type: [GroupType] }),
    billedCents: t.exposeFloat('billedCents'),
    approvedCents: t.exposeFloat('approvedCents'),
    fingerprint: t.exposeString('fingerprint', { description: 'For `approveInvoice`.' }),
  }),
});

export const UnbilledTicketType = builder.objectRef<UnbilledTicket>('UnbilledTicket').implement({
  fields: (t) => ({
    ticketId: t.expose('id', { type: 'UUID' }),
    ticketNo: t.exposeString('ticketNo'),
    at: t.expose('at', { type: 'Instant' }),
    truckNumber: t.exposeString('truckNumber', nullable),
    price: t.expose('price', { type: PriceType, ...nullable, description: 'Null for no rate.' }),
  }),
});

export const UnbilledTotalType = builder.objectRef<UnbilledTotal>('UnbilledTotal').implement({
  fields: (t) => ({
    tickets: t.exposeInt('tickets'),
    unpriced: t.exposeInt('unpriced'),
    amountCents: t.exposeFloat('amountCents'),
  }),
});

const ChangedTicketType = builder.objectRef<ChangedTicket>('TicketChangedSinceApproval').implement({
  fields: (t) => ({
    row: t.exposeInt('row'),
    ticketId: t.expose('ticketId', { type: 'UUID' }),
    ticketNo: t.exposeString('ticketNo'),
    notes: t.exposeStringList('notes'),
    approvedCents: t.exposeFloat('approvedCents'),
    differenceCents: t.exposeFloat('differenceCents', {
      ...nullable,
      description: 'Null for no rate.',
    }),
  }),
});

export const ChangedType = builder.objectRef<Changed>('InvoiceChanges').implement({
  fields: (t) => ({
    invoiceId: t.expose('invoiceId', { type: 'UUID' }),
    tickets: t.exposeInt('tickets'),
    unpriced: t.exposeInt('unpriced'),
    differenceCents: t.exposeFloat('differenceCents'),
    page: t.expose('page', { type: [ChangedTicketType] }),
  }),
});
