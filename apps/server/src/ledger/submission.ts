import { factSchema } from '@debris/core/facts/fact';
import { editSchema } from '@debris/core/setup/edit';
import type { PushItem, PushOutcome } from '@debris/core/sync/wire';
import type { Ticket } from '@debris/core/tickets/ticket';
import { z } from 'zod';
import { describeIssue } from '../errors';

export const compiledFactSchema = z.compile(factSchema);

export interface Sender {
  memberId: string;
  deviceId: string;
}

/** An item as it was sent, with what could be made of it. */
export type Entry = { sent: unknown } & ({ item: PushItem } | { unreadable: string });

/** One request's items. */
export interface Submission {
  sender: Sender;
  entries: Entry[];
  /** Apply a new fact only while its ticket still has this version. */
  expectedVersion?: number;
}

export interface ItemResult {
  outcome: PushOutcome;
  message?: string;
}

export interface PushResult {
  results: ItemResult[];
  epoch: string;
  /** The sender's device has used one ticket number twice, so there are two of it. */
  deviceIsCloned: boolean;
  /** Every ticket that the transaction changed, by id, including those of other requests. */
  changedTickets: ReadonlyMap<string, Ticket>;
}

export function readEntry(projectId: string, sent: unknown): Entry {
  const isEdit = (sent as { type?: unknown } | null)?.type === 'edit';
  const parsed = (isEdit ? editSchema : compiledFactSchema).safeParse(sent);
  if (!parsed.success) return { sent, unreadable: describeIssue(parsed.error) };
  if (parsed.data.projectId !== projectId) return { sent, unreadable: 'It names another project.' };
  return { sent, item: parsed.data };
}
