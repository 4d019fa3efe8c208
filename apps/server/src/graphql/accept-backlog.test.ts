import { Server } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createBacklogWaiter } from './accept-backlog';

/** Emits one connection per event loop iteration. Returns how many preceded the end of the wait. */
async function countAcceptedDuringWait(backlogLength) {
  const server = new Server();
  const waitForBacklog = createBacklogWaiter(server);
  let acceptedCount = 0;
  const result = waitForBacklog().then(() => acceptedCount);
  for (; acceptedCount < backlogLength; acceptedCount++) {
    await setImmediate();
    server.emit('connection');
  }
  return result;
}

test('the wait ends after the backlog is accepted', async () => {
  expect(await countAcceptedDuringWait(20)).toBe(20);
});

test('the wait ends during a flood of connections', async () => {
  expect(await countAcceptedDuringWait(1000)).toBeLessThan(200);
});
