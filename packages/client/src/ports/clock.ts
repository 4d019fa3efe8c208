/** Ends a timer, watch or subscription. */
export type Stop = () => void;

export interface Clock {
  /** The phone's own time in milliseconds, which may be wrong. */
  now(): number;
  after(ms: number, run: () => void): Stop;
}
