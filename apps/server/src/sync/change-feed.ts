import { SECOND } from '@debris/core/time';
import type { Notifications } from '../database/notifications';
import { NAMED_TICKETS } from '../ledger/project-write';

// A token bucket: after `BURST_SIZE` quick deliveries, a project gets one per `SUSTAINED_INTERVAL`.
const BURST_SIZE = 60;
const SUSTAINED_INTERVAL = 30 * SECOND;
const MIN_INTERVAL = SECOND / 4;
/** Each message causes a sign-in check and a pull, so more listeners get fewer deliveries. */
const MAX_MESSAGES_PER_SECOND = 200;

type Listener = (ticketIds: string[]) => void;

export interface ChangeFeed {
  /** Returns the way to stop. */
  follow(projectId: string, listener: Listener): () => void;
}

/** Collects changed ticket ids, and delivers them to `listeners` at a limited rate. */
function createThrottle(listeners: ReadonlySet<Listener>) {
  const changedIds = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let lastDeliveryAt = -Infinity;
  let bucketFullAt = -Infinity;

  function deliverChanges(): void {
    timer = undefined;
    lastDeliveryAt = performance.now();
    bucketFullAt = Math.max(bucketFullAt, lastDeliveryAt) + SUSTAINED_INTERVAL;
    const ticketIds = [...changedIds];
    changedIds.clear();
    for (const listener of listeners) listener(ticketIds);
  }

  return {
    addChanges(ticketIds: string[]): void {
      for (const id of ticketIds) if (changedIds.size < NAMED_TICKETS) changedIds.add(id);
      const interval = Math.max(MIN_INTERVAL, (listeners.size * SECOND) / MAX_MESSAGES_PER_SECOND);
      const dueAt = Math.max(
        lastDeliveryAt + interval,
        bucketFullAt - BURST_SIZE * SUSTAINED_INTERVAL,
      );
      timer ??= setTimeout(deliverChanges, Math.max(0, dueAt - performance.now()));
    },
    cancelDelivery: () => clearTimeout(timer),
  };
}

/** Turns the database's notifications into one rate-limited stream per followed project. */
export function createChangeFeed({ events }: Notifications): ChangeFeed {
  const feeds = new Map<string, { listeners: Set<Listener>; closeFeed(): void }>();

  function openFeed(projectId: string) {
    const listeners = new Set<Listener>();
    const { addChanges, cancelDelivery } = createThrottle(listeners);
    const topics = [`project:${projectId}`, 'reconnected'] as const;
    for (const topic of topics) events.on(topic, addChanges);
    function closeFeed(): void {
      for (const topic of topics) events.off(topic, addChanges);
      cancelDelivery();
      feeds.delete(projectId);
    }
    feeds.set(projectId, { listeners, closeFeed });
    return { listeners, closeFeed };
  }

  return {
    follow(projectId, listener) {
      const { listeners, closeFeed } = feeds.get(projectId) ?? openFeed(projectId);
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) closeFeed();
      };
    },
  };
}
