import type { Clock } from './ports/clock';

/** Half a frame, which leaves the other half for drawing. */
const SLICE_MS = 8;

/** Starts a slice of work. The result says whether it has time left. */
export function startSlice(clock: Clock): () => boolean {
  const end = clock.elapsed() + SLICE_MS;
  return () => clock.elapsed() < end;
}

/** Lets the screen draw and take taps. */
export const pause = (clock: Clock) => new Promise<void>((resume) => clock.after(0, resume));

export async function eachInSlices<T>(clock: Clock, items: Iterable<T>, use: (item: T) => void) {
  let hasTime = startSlice(clock);
  for (const item of items) {
    if (!hasTime()) {
      await pause(clock);
      hasTime = startSlice(clock);
    }
    use(item);
  }
}
