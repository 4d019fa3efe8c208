import type { Fact } from '../facts/fact';
import type { Edit } from '../setup/edit';
import type { SetupEntity, SetupRows } from '../setup/rows';

/** One entry of a phone's queue, as `push` takes it. */
export type PushItem = Fact | Edit;

export const PUSH_OUTCOMES = [
  /** Committed, now or by an earlier request. */
  'stored',
  /** An edit that lost to the server's version or broke a rule. The message says which. */
  'notApplied',
  /** Unreadable, or not this sender's to record. The server keeps it whole for an admin. */
  'setAside',
  /** Only its author's own sign-in may send it. The server kept nothing. */
  'needsAuthor',
] as const;
export type PushOutcome = (typeof PUSH_OUTCOMES)[number];

/** What changed after a cursor. Each truck and ticket comes whole, as all the facts of its record. */
export type Changes = { [E in SetupEntity]?: SetupRows[E][] } & {
  trucks?: Fact[][];
  tickets?: Fact[][];
};
