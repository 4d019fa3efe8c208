// The ports around a printer or tag port, on Vitest's fake timers.
import { afterEach, beforeEach, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

export const clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

/** Lets time run until `work` is done, and adds how long that took. */
export async function timed(work) {
  const start = Date.now();
  let result;
  void work.then((outcome) => (result = { ...outcome, ms: Date.now() - start }));
  await pass(0);
  while (!result) {
    if (vi.getTimerCount() === 0 || Date.now() - start > 600_000) throw new Error('It never ends');
    vi.advanceTimersToNextTimer();
    await pass(0);
  }
  return result;
}

export function portsAround(hardware, { newId }) {
  const kept = new Map();
  const identity = {
    get: (key) => kept.get(key),
    set: vi.fn((key, value) => void kept.set(key, value)),
    delete: (key) => void kept.delete(key),
    keys: () => [...kept.keys()],
  };
  return {
    clock,
    storage: { stores: { identity }, flush: async () => {} },
    system: { newId, vibrate: vi.fn() },
    reporter: { report: vi.fn() },
    ...hardware,
  };
}
