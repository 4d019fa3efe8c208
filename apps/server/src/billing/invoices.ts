import type { DecisionType, InvoiceHead, InvoiceStatus } from '@debris/core/billing/invoice';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import './tables';

export interface Decision {
  id: string;
  type: DecisionType;
  at: number;
  authorId: string;
  reason: string | null;
  amountCents: number | null;
  ticketsSeq: number;
  ratesNumber: number;
}

export interface Invoice extends InvoiceHead {
  id: string;
  projectId: string;
  fileName: string;
  importedAt: number;
  importedBy: string;
  rowCount: number;
  /** Null where a row gives a quantity alone. */
  billedCents: number | null;
  status: InvoiceStatus;
  /** Oldest first. */
  decisions: Decision[];
  /** The approval in force. */
  approval: Decision | null;
}

/** Newest first. */
export async function readInvoices(db: Db, projectId: string, id?: string): Promise<Invoice[]> {
  const ofProject = db.selectFrom('invoices').where('projectId', '=', projectId);
  const wanted = id ? ofProject.where('id', '=', id) : ofProject;
  const invoices = await wanted
    .select(['id', 'projectId', 'number', 'contractor', 'through', 'fileName'])
    .select(['importedAt', 'importedBy', 'rowCount', 'billedCents'])
    .orderBy('importedAt', 'desc')
    .execute();
  const decided = await db
    .selectFrom('invoiceDecisions')
    .selectAll()
    .where('invoiceId', 'in', wanted.select('id'))
    .orderBy('position')
    .execute();
  return invoices.map((invoice) => {
    const decisions = decided
      .filter(({ invoiceId }) => invoiceId === invoice.id)
      .map((decision) => ({ ...decision, at: decision.at.getTime() }));
    const last = decisions.at(-1);
    return {
      ...invoice,
      importedAt: invoice.importedAt.getTime(),
      status: !last || last.type === 'withdrawn' ? 'waiting' : last.type,
      decisions,
      approval: last?.type === 'approved' ? last : null,
    };
  });
}

export async function readInvoice(db: Db, projectId: string, id: string): Promise<Invoice> {
  const [invoice] = await readInvoices(db, projectId, id);
  if (!invoice) throw new Refusal('NOT_FOUND', 'This project has no such invoice.');
  return invoice;
}

/** Returns the bytes of the file that `invoice` was imported from. */
export async function readOriginalFile(db: Db, invoice: Invoice): Promise<Uint8Array> {
  const { file } = await db
    .selectFrom('invoices')
    .select('file')
    .where('id', '=', invoice.id)
    .executeTakeFirstOrThrow();
  return file;
}
