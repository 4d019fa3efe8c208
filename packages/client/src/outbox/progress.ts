/** Where something must be sent. Nothing goes to a server other than the one it was made for. */
export interface Scope {
  server: string;
  projectId: string;
}

export const sameScope = (a: Scope, b: Scope): boolean =>
  a.projectId === b.projectId && a.server === b.server;

/** How sending an item or photo has gone. It is not stored: a restart tries everything afresh. */
export interface Progress {
  attempts: number;
  lastError: string | null;
  sending: boolean;
  /** Why sending it again by itself would be of no use. */
  blocked: 'needsAuthor' | 'needsMember' | 'refused' | null;
  /** Lower turns go first. What was in a failed request gets a later one, so it blocks nothing. */
  turn: number;
}

export const untried = (): Progress => ({
  attempts: 0,
  lastError: null,
  sending: false,
  blocked: null,
  turn: 0,
});

export const RETRIES = 8;

export type UnsentState = 'pending' | 'sending' | 'failed';

export const hasFailed = ({ attempts, blocked }: Progress): boolean =>
  attempts > RETRIES || blocked === 'refused';

export const stateOf = (progress: Progress): UnsentState =>
  progress.sending ? 'sending' : hasFailed(progress) ? 'failed' : 'pending';

/** What may be sent to this server now, in the order that it was made. */
export function sendable<T extends Scope & Progress>(all: Iterable<T>, server: string): T[] {
  return [...all].filter((one) => one.server === server && !one.blocked);
}

/** Whether any of `entries` can be sent to `server` and has not used up its retries. */
export function hasRetriesLeft(entries: Iterable<Scope & Progress>, server: string): boolean {
  return sendable(entries, server).some((entry) => !hasFailed(entry));
}

/** Those that share the earliest turn and one project. */
export function nextInLine<T extends Scope & Progress>(waiting: readonly T[]): T[] {
  if (waiting.length === 0) return [];
  const first = waiting.reduce((a, b) => (b.turn < a.turn ? b : a));
  return waiting.filter(
    ({ turn, projectId }) => turn === first.turn && projectId === first.projectId,
  );
}

export function sendToBack(failed: readonly Progress[], waiting: readonly Progress[]): void {
  const last = waiting.reduce((latest, { turn }) => Math.max(latest, turn), 0);
  for (const one of failed) one.turn = last + 1;
}
