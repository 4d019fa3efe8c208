/** Ends a timer, watch or subscription. */
export type Stop = () => void;

export interface Clock {
  /** The phone's own time in milliseconds, which may be wrong. */
  now(): number;
  /** Milliseconds on a clock that nobody can set. It may stand still while the phone sleeps. */
  elapsed(): number;
  after(ms: number, run: () => void): Stop;
}

export const waitForDelay = (clock: Clock, delayMs: number): Promise<void> =>
  new Promise((resolve) => clock.after(delayMs, resolve));
