import { graphql } from '@debris/client/api/graphql';
import type { ResultOf } from 'gql.tada';
import { InvoiceFields } from '../invoices/invoice';

const LineFields = graphql(`
  fragment LineFields on InvoiceLine {
    row
    ticketNo
    ticketId
    notes
    billedCents
    approvedCents
    price {
      quantity
      per
      rateCents
    }
  }
`);

const ChangeFields = graphql(`
  fragment ChangeFields on InvoiceChanges {
    tickets
    unpriced
    differenceCents
    page {
      row
      ticketId
      ticketNo
      notes
      approvedCents
      differenceCents
    }
  }
`);

export const ReadCheck = graphql(
  `
    query InvoiceCheck($projectId: UUID!, $invoiceId: UUID!) {
      invoice(projectId: $projectId, invoiceId: $invoiceId) {
        ...InvoiceFields
      }
      invoiceCheck(projectId: $projectId, invoiceId: $invoiceId) {
        billedCents
        approvedCents
        fingerprint
        groups {
          verdict
          rows
          billedCents
          approvedCents
          lines {
            ...LineFields
          }
        }
      }
      invoiceChanges(projectId: $projectId, invoiceId: $invoiceId) {
        ...ChangeFields
      }
    }
  `,
  [InvoiceFields, LineFields, ChangeFields],
);
export type Check = ResultOf<typeof ReadCheck>;
export type Group = Check['invoiceCheck']['groups'][number];

export const ReadLines = graphql(
  `
    query InvoiceLines($projectId: UUID!, $invoiceId: UUID!, $verdict: Verdict!, $afterRow: Int!) {
      invoiceLines(
        projectId: $projectId
        invoiceId: $invoiceId
        verdict: $verdict
        afterRow: $afterRow
      ) {
        ...LineFields
      }
    }
  `,
  [LineFields],
);

export const ReadChanges = graphql(
  `
    query InvoiceChanges($projectId: UUID!, $invoiceId: UUID!, $afterRow: Int!) {
      invoiceChanges(projectId: $projectId, invoiceId: $invoiceId, afterRow: $afterRow) {
        ...ChangeFields
      }
    }
  `,
  [ChangeFields],
);

export const ReadUnbilledTotal = graphql(`
  query UnbilledTotal($projectId: UUID!, $invoiceId: UUID!) {
    unbilledTotal(projectId: $projectId, invoiceId: $invoiceId) {
      tickets
      unpriced
      amountCents
    }
  }
`);

export const ReadUnbilled = graphql(`
  query UnbilledTickets($projectId: UUID!, $invoiceId: UUID!, $afterId: UUID) {
    unbilledTickets(projectId: $projectId, invoiceId: $invoiceId, afterId: $afterId) {
      ticketId
      ticketNo
      at
      truckNumber
      price {
        quantity
        per
        rateCents
        amountCents
      }
    }
  }
`);
