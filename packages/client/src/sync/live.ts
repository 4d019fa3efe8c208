import { HOUR, MINUTE, SECOND } from '@debris/core/time';
import { OnTicketChanged } from '../api/documents';
import type { Stop } from '../ports/clock';
import type { SyncParts } from './pass';

/** A project is quiet while it stays within this many changes, and one more for each minute. */
const BURST = 60;
/** On a busy project the subscription stays closed for this long, and only the tick pulls. */
const THROTTLE_DURATION = HOUR;
const BURST_AFTER_THROTTLE = 3;
/** A change made while the socket was opening is announced to nobody. */
const OPENING = 2 * SECOND;

/** Hears of other phones' work as it reaches the server. Nothing depends on it for delivery. */
export function createLiveUpdates(
  { ports: { clock, network }, api }: SyncParts,
  prompt: () => void,
) {
  let following: { projectId: string; stops: Stop[] } | null = null;
  let allowance = BURST;
  let countedAt = clock.elapsed();

  function stop(): void {
    const stops = following?.stops ?? [];
    following = null;
    for (const end of stops) end();
  }

  function onChange(): void {
    allowance = Math.min(BURST, allowance + (clock.elapsed() - countedAt) / MINUTE) - 1;
    countedAt = clock.elapsed();
    prompt();
    if (allowance > 0) return;
    stop();
    allowance = BURST_AFTER_THROTTLE;
    countedAt += THROTTLE_DURATION;
  }

  /** True while the subscription is closed because the project changes too often. */
  const isThrottled = () => clock.elapsed() < countedAt;

  return {
    stop,
    isThrottled,
    /** Called after every pull, which is also how a lost socket comes back. */
    follow(projectId: string): void {
      if (!network.WebSocket || isThrottled() || following?.projectId === projectId) return;
      stop();
      const mine = (following = { projectId, stops: [clock.after(OPENING, onChange)] });
      const { unsubscribe } = api.urql
        .subscription(OnTicketChanged, { projectId })
        .subscribe(({ error, hasNext }) => {
          if (following !== mine) return;
          if (error || !hasNext) stop();
          // The server also ends a subscription when access ends, which a sync will explain.
          if (!error) onChange();
        });
      mine.stops.push(unsubscribe);
    },
  };
}
