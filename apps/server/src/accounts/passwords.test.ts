import { stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { passwords } from './passwords';

test('a burst of password hashes does not block other work on the thread pool', async () => {
  const hashCount = 24;
  let finishedCount = 0;
  const hashes = Array.from({ length: hashCount }, () =>
    passwords.hash('a long password').then(() => finishedCount++),
  );
  await setImmediate();

  await stat('.');

  expect(finishedCount).toBeLessThan(hashCount / 2);
  await Promise.all(hashes);
});
