import type { Api } from '../api/api';
import { toClientError } from '../client-error';
import type { CorrectedClock } from '../corrected-clock';
import type { CurrentReplica } from '../data/current-replica';
import type { Outbox } from '../outbox/outbox';
import { RETRIES, sendToBack, type Progress } from '../outbox/progress';
import type { PhotoFiles } from '../photos/photo-files';
import type { ClientPorts } from '../ports';
import type { Counter } from '../recording/counter';
import type { Account } from '../session/account';
import type { Session } from '../session/session';

export interface SyncParts {
  ports: ClientPorts;
  account: Account;
  session: Session;
  api: Api;
  time: CorrectedClock;
  outbox: Outbox;
  counter: Counter;
  current: CurrentReplica;
  files: PhotoFiles;
}

/** One run of push, pull and photos, under one sign-in. */
export interface Pass {
  server: string;
  /** Aborts when the signal is lost or the sign-in changes. */
  signal: AbortSignal;
  /** Something has got through, so the link is poor rather than dead. */
  progressed: boolean;
  /** Another sync is waiting, which may have tickets to send. */
  shouldYield(): boolean;
}

/** Counts a failed request against what it carried and, if nothing got through, all that waited. */
export function countFailure(
  { ports }: SyncParts,
  pass: Pass,
  { carried, waiting, error }: { carried: Progress[]; waiting: Progress[]; error: unknown },
): void {
  const { code, message } = toClientError(error);
  if (pass.signal.aborted || !ports.network.isOnline()) return;
  sendToBack(carried, waiting);
  const charged = pass.progressed ? carried : waiting;
  for (const progress of charged) {
    progress.attempts++;
    progress.lastError = message;
  }
  // Reported once, since a report for each retry would crowd out every other.
  if (charged.some(({ attempts }) => attempts === RETRIES + 1)) ports.reporter.report('sync', code);
}

/** A request size that halves after a failure and doubles after a success, to fit the link. */
export function adaptiveSize(least: number, most: number) {
  let size = most;
  return {
    get: () => size,
    grow: () => void (size = Math.min(most, size * 2)),
    shrinkFrom: (failed: number) => void (size = Math.max(least, Math.ceil(failed / 2))),
  };
}
