import type { Clock } from '@debris/client/ports/clock';

interface Timer {
  due: number;
  run(): void;
}

export interface VirtualClock extends Clock {
  /** Lets time pass. Timers run in order, and `settle` is awaited before each and at the end. */
  advance(ms: number, settle?: () => Promise<unknown>): Promise<void>;
  /** Changes what the clock shows, as its owner might. No time passes. */
  set(at: number): void;
}

const nextTurn = () => new Promise((resume) => setTimeout(resume));

/** Stands still until it is advanced. A timer that is already due runs by itself. */
export function createVirtualClock(start = Date.UTC(2027, 0, 11, 12)): VirtualClock {
  const timers = new Set<Timer>();
  let elapsed = 0;

  function fire(timer: Timer) {
    if (timers.delete(timer)) timer.run();
  }

  function firstDueBy(end: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of timers)
      if (timer.due <= end && (!first || timer.due < first.due)) first = timer;
    return first;
  }

  return {
    now: () => start + elapsed,
    elapsed: () => elapsed,
    set: (at) => void (start = at - elapsed),
    after(ms, run) {
      const timer = { due: elapsed + Math.max(0, Math.ceil(ms)), run };
      timers.add(timer);
      if (ms <= 0) queueMicrotask(() => fire(timer));
      return () => void timers.delete(timer);
    },
    async advance(ms, settle = nextTurn) {
      const end = elapsed + ms;
      await settle();
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        elapsed = timer.due;
        fire(timer);
        await settle();
      }
      elapsed = end;
    },
  };
}
