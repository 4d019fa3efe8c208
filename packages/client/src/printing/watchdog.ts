import type { Clock, Stop } from '../ports/clock';
import { PrintError } from './print-faults';

/** Ends a job that makes no progress for `patienceMs`, however long it has run in all. */
export function startWatchdog(clock: Clock, patienceMs: number) {
  const controller = new AbortController();
  let stopTimer: Stop = () => {};
  const expired = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () => reject(new PrintError('notResponding')));
  });
  // It also rejects when the job ends well, with nothing waiting on it.
  expired.catch(() => {});

  function progress() {
    stopTimer();
    stopTimer = clock.after(patienceMs, () => controller.abort());
  }
  progress();

  const guard = <T>(work: Promise<T>) => Promise.race([expired, work]);

  /** Null if `work` takes longer than `ms`. */
  async function within<T>(ms: number, work: Promise<T>): Promise<T | null> {
    let stop: Stop = () => {};
    const late = new Promise<null>((resolve) => (stop = clock.after(ms, () => resolve(null))));
    try {
      return await guard(Promise.race([work, late]));
    } finally {
      stop();
    }
  }

  return {
    signal: controller.signal,
    progress,
    guard,
    within,
    pause: (ms: number) => within(ms, expired),
    end() {
      stopTimer();
      controller.abort();
    },
  };
}

export type Watchdog = ReturnType<typeof startWatchdog>;
