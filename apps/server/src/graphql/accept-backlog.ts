import type { Server } from 'node:net';
import { setImmediate } from 'node:timers/promises';

/** Bounds the wait, so that a flood of connections cannot starve the caller. */
const MAX_ITERATIONS = 100;

/**
 * Node accepts one connection per event loop iteration, so slow iterations leave new connections in
 * the listen backlog. The returned function yields until an iteration accepts none.
 */
export function createBacklogWaiter(server: Server): () => Promise<void> {
  let acceptedCount = 0;
  server.on('connection', () => acceptedCount++);
  return async () => {
    await setImmediate();
    for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
      const previousCount = acceptedCount;
      await setImmediate();
      if (acceptedCount === previousCount) return;
    }
  };
}
