import { SECOND } from '@debris/core/time';
import type { Notifications } from '../database/notifications';
import { NAMED_TICKETS } from '../ledger/project-write';

/** A quiet project is told of each change at once; a busy one, twice a minute. */
const BURST = 60;
const BUSY_GAP = 30 * SECOND;
const SHORTEST_GAP = SECOND / 4;

type Listener = (ticketIds: string[]) => void;

export interface ChangeFeed {
  /** Returns the way to stop. */
  follow(projectId: string, listener: Listener): () => void;
}

function coalesce(deliver: Listener) {
  const changed = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let lastSent = -Infinity;
  /** When the notices so far would have ended, had they been sent at the busy pace. */
  let paidUntil = -Infinity;

  function send(): void {
    timer = undefined;
    lastSent = performance.now();
    paidUntil = Math.max(paidUntil, lastSent) + BUSY_GAP;
    const ticketIds = [...changed];
    changed.clear();
    deliver(ticketIds);
  }

  return {
    add(ticketIds: string[]): void {
      for (const id of ticketIds) if (changed.size < NAMED_TICKETS) changed.add(id);
      const due = Math.max(lastSent + SHORTEST_GAP, paidUntil - BURST * BUSY_GAP);
      timer ??= setTimeout(send, Math.max(0, due - performance.now()));
    },
    stop: () => clearTimeout(timer),
  };
}

/** Turns the database's notifications into one paced stream for each followed project. */
export function createChangeFeed({ events }: Notifications): ChangeFeed {
  const feeds = new Map<string, { listeners: Set<Listener>; close(): void }>();

  function open(projectId: string) {
    const listeners = new Set<Listener>();
    const { add, stop } = coalesce((ticketIds) => listeners.forEach((hear) => hear(ticketIds)));
    const topics = [`project:${projectId}`, 'reconnected'] as const;
    for (const topic of topics) events.on(topic, add);
    const close = () => {
      for (const topic of topics) events.off(topic, add);
      stop();
      feeds.delete(projectId);
    };
    feeds.set(projectId, { listeners, close });
    return { listeners, close };
  }

  return {
    follow(projectId, listener) {
      const { listeners, close } = feeds.get(projectId) ?? open(projectId);
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) close();
      };
    },
  };
}
