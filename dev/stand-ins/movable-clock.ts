import type { Clock } from '@debris/client/ports/clock';

export interface MovableClock extends Clock {
  /** Brings every pending timer this much nearer, as if the time had passed. */
  hurry(ms: number): void;
}

interface Timer {
  due: number;
  run(): void;
  handle?: ReturnType<typeof setTimeout>;
}

/** Runs in real time, `ahead()` milliseconds from the truth. */
export function createMovableClock(ahead: () => number): MovableClock {
  const timers = new Set<Timer>();
  let hurried = 0;
  const elapsed = () => performance.now() + hurried;

  function schedule(timer: Timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => {
        timers.delete(timer);
        timer.run();
      },
      Math.max(0, Math.ceil(timer.due - elapsed())),
    );
  }

  return {
    now: () => Date.now() + ahead(),
    elapsed,
    after(ms, run) {
      const timer: Timer = { due: elapsed() + ms, run };
      timers.add(timer);
      schedule(timer);
      return () => {
        timers.delete(timer);
        clearTimeout(timer.handle);
      };
    },
    hurry(ms) {
      hurried += ms;
      [...timers].sort((a, b) => a.due - b.due).forEach(schedule);
    },
  };
}
