import { requiredText } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import type { Db } from '../database/database';
import { checked } from '../errors';
import { builder, type Context } from '../graphql/builder';
import { checkDuplicates } from '../office/duplicates';
import { readChanged, readChangedInvoices } from './changes';
import { decide, type Request } from './decide';
import {
  ChangedType,
  InvoiceType,
  LineType,
  SummaryType,
  UnbilledTicketType,
  UnbilledTotalType,
  VerdictType,
} from './invoice-types';
import { readInvoice, readInvoices, type Invoice } from './invoices';
import { linesOf } from './lines';
import { inTurn } from './pace';
import { pageOf, summarise } from './summary';
import { unbilledPage, readUnbilledTotal } from './unbilled';

const reasonSchema = z.object({ reason: requiredText(LIMITS.reason) });

function reading<T>(
  { services: { db }, caller }: Context,
  { projectId, invoiceId }: { projectId: string; invoiceId: string },
  read: (db: Db, invoice: Invoice) => T | Promise<T>,
): Promise<T> {
  requireMember(caller, projectId, 'readOffice');
  return inTurn(async () => read(db, await readInvoice(db, projectId, invoiceId)));
}

async function deciding({ services, caller }: Context, projectId: string, request: Request) {
  const authorId = requireMember(caller, projectId, 'manage').id;
  const reason = 'reason' in request && checked(reasonSchema, request);
  await decide(services, { projectId, authorId }, { ...request, ...reason });
  return readInvoice(services.db, projectId, request.invoiceId);
}

builder.queryFields((t) => {
  const ofProject = { projectId: t.arg({ type: 'UUID' }) };
  const ofInvoice = { ...ofProject, invoiceId: t.arg({ type: 'UUID' }) };
  const afterRow = t.arg.int({ defaultValue: 0 });
  return {
    invoices: t.field({
      description: 'Newest first.',
      type: [InvoiceType],
      args: ofProject,
      resolve(_root, { projectId }, { services, caller }) {
        requireMember(caller, projectId, 'readOffice');
        return readInvoices(services.db, projectId);
      },
    }),
    changedInvoices: t.field({
      description: 'The approved invoices whose tickets have changed since.',
      type: [ChangedType],
      args: ofProject,
      resolve(_root, { projectId }, { services, caller }) {
        requireMember(caller, projectId, 'readOffice');
        return inTurn(() => readChangedInvoices(services.db, projectId));
      },
    }),
    invoice: t.field({
      type: InvoiceType,
      args: ofInvoice,
      resolve: (_root, args, context) => reading(context, args, (_db, invoice) => invoice),
    }),
    invoiceCheck: t.field({
      description: 'As it was approved, or else against the tickets and rates of this moment.',
      type: SummaryType,
      args: ofInvoice,
      resolve: (_root, args, context) =>
        reading(context, args, async (db, invoice) => {
          await checkDuplicates(context.services, invoice.projectId);
          return summarise(linesOf(db, invoice));
        }),
    }),
    invoiceLines: t.field({
      description: 'The next 50 rows with one verdict.',
      type: [LineType],
      args: { ...ofInvoice, verdict: t.arg({ type: VerdictType }), afterRow },
      resolve: (_root, args, context) =>
        reading(context, args, (db, invoice) =>
          pageOf(linesOf(db, invoice), args.verdict, args.afterRow),
        ),
    }),
    invoiceChanges: t.field({
      type: ChangedType,
      args: { ...ofInvoice, afterRow },
      resolve: (_root, args, context) =>
        reading(context, args, (db, invoice) => readChanged(db, invoice, args.afterRow)),
    }),
    unbilledTotal: t.field({
      type: UnbilledTotalType,
      args: ofInvoice,
      resolve: (_root, args, context) => reading(context, args, readUnbilledTotal),
    }),
    unbilledTickets: t.field({
      description:
        'Payable tickets that are neither on this invoice nor paid. Oldest first, 50 a page.',
      type: [UnbilledTicketType],
      args: { ...ofInvoice, afterId: t.arg({ type: 'UUID', required: false }) },
      resolve: (_root, args, context) =>
        reading(context, args, (db, invoice) => unbilledPage(db, invoice, args.afterId)),
    }),
  };
});

builder.mutationFields((t) => {
  const decision = {
    projectId: t.arg({ type: 'UUID' }),
    invoiceId: t.arg({ type: 'UUID' }),
    id: t.arg({ type: 'UUID', description: 'New for each decision. A repeat does nothing.' }),
  };
  return {
    approveInvoice: t.field({
      description:
        'Refuses if the check would no longer pay what it did when it had this fingerprint.',
      type: InvoiceType,
      args: { ...decision, fingerprint: t.arg.string() },
      resolve: (_root, { projectId, ...args }, context) =>
        deciding(context, projectId, { ...args, type: 'approved' }),
    }),
    withdrawApproval: t.field({
      type: InvoiceType,
      args: { ...decision, approvalId: t.arg({ type: 'UUID' }), reason: t.arg.string() },
      resolve: (_root, { projectId, ...args }, context) =>
        deciding(context, projectId, { ...args, type: 'withdrawn' }),
    }),
    discardInvoice: t.field({
      type: InvoiceType,
      args: { ...decision, reason: t.arg.string() },
      resolve: (_root, { projectId, ...args }, context) =>
        deciding(context, projectId, { ...args, type: 'discarded' }),
    }),
  };
});
