import type { Changes } from '@debris/core/sync/wire';
import { SECOND } from '@debris/core/time';
import { Pull } from '../api/documents';
import { toClientError } from '../client-error';
import type { Replica } from '../data/replica';
import { sameScope, sendable } from '../outbox/progress';
import type { CloneDetection } from './clone-detection';
import { adaptiveSize, type Pass, type SyncParts } from './pass';

/** A page of this many records is parsed within a frame or two. */
const PAGE = 200;
const TIMEOUT_MS = 30 * SECOND;
const MAX_TIMEOUT_EXTENSIONS = 10;

export function createPull(
  { api, time, outbox, account, current }: SyncParts,
  cloneDetection: CloneDetection,
) {
  const size = adaptiveSize(10, PAGE);
  let timeouts = 0;

  /** Roles and project names change by pull, so the session follows without another request. */
  function followMembership({ project, member }: Changes): void {
    const was = account.store.getState().current;
    if (!was || !(project || member)) return;
    const { id, name, eventName, shortCode, status } = project?.[0] ?? was.project;
    const { role } = member?.find((row) => row.id === was.memberId) ?? was;
    account.setMembership(id, {
      ...was,
      role,
      project: { id, name, eventName, shortCode, status },
    });
  }

  async function fetchPage({ signal }: Pass, { scope, cursor }: Replica) {
    const unsent = [...outbox.queue.entries].filter((entry) => sameScope(entry, scope)).length;
    const variables = { projectId: scope.projectId, cursor: cursor(), unsent, limit: size.get() };
    // A boundary cannot be split into pages, so the timeout is extended while the queue is empty.
    let extensions = Math.min(timeouts, MAX_TIMEOUT_EXTENSIONS);
    const shouldExtendTimeout = () =>
      extensions-- > 0 && sendable(outbox.queue.entries, scope.server).length === 0;
    const requestedAt = time.now();
    try {
      const { pull } = await api.query(Pull, variables, {
        signal,
        timeoutMs: TIMEOUT_MS,
        shouldExtendTimeout,
      });
      time.meet(pull.serverTime, requestedAt);
      if (pull.token && !signal.aborted) account.setToken(pull.token);
      timeouts = 0;
      size.grow();
      return pull;
    } catch (error) {
      if (time.now() - requestedAt >= TIMEOUT_MS) timeouts++;
      size.shrinkFrom(variables.limit);
      throw error;
    }
  }

  /** Applies pages to `replica` until it is current. Returns false if it yielded to a push first. */
  return async function pullChanges(pass: Pass, replica: Replica): Promise<boolean> {
    try {
      for (;;) {
        const page = await fetchPage(pass, replica);
        if (await outbox.confirm(replica.scope, page)) return false;
        cloneDetection.inspectChanges(page.changes);
        await replica.apply(page);
        if (current.get() !== replica) return false;
        followMembership(page.changes);
        if (!page.hasMore) return true;
        pass.progressed = true;
        if (pass.shouldYield()) return false;
      }
    } catch (error) {
      if (current.get() !== replica) return false;
      if (toClientError(error).code !== 'FORBIDDEN') throw error;
      await replica.erase();
      account.setMembership(replica.scope.projectId, null);
      return false;
    }
  };
}
