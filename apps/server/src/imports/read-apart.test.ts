import { expect, test } from 'vitest';
import { bytesOf } from '../../../../test/support/import-files';
import { createExitError, readApart } from './read-apart';

const job = { kind: 'boundary', bytes: bytesOf(`[${'[[]],'.repeat(3e6)}[]]`), choices: {} };

test.each([{ heapMb: 48 }, { timeout: 1 }])(
  'a file that needs more than %o is refused',
  async (limit) => {
    await expect(readApart(job, limit)).rejects.toThrow('too large or intricate');
  },
);

test('a reader terminated by a server shutdown does not blame the file', () => {
  expect(createExitError(null, 'SIGTERM')).toMatchObject({ code: 'UNAVAILABLE' });
});
