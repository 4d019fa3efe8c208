import { MINUTE } from '@debris/core/time';
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { Refusal } from '../errors';
import { UnreadableFile } from './import-file';
import type { ReaderReply } from './reader-process';
import type { ImportJob } from './readers';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

export function createExitError(code: number | null, signal: NodeJS.Signals | null): Error {
  if (!signal) return new Error(`The import reader exited with code ${code}`);
  // A terminal or systemd sends these to the server's whole process group.
  if (signal === 'SIGTERM' || signal === 'SIGINT') {
    return new Refusal('UNAVAILABLE', 'The server is restarting. Try again shortly.');
  }
  return new UnreadableFile(
    'This file is too large or intricate. Save only the part that you need.',
  );
}

/**
 * Gives a file's preview as JSON text. The reading has a process of its own, with bounded memory
 * and time, so that no file can delay a phone's sync or bring the server down.
 */
export function readApart(job: ImportJob, { heapMb = 400, timeout = MINUTE } = {}) {
  return new Promise<string>((resolve, reject) => {
    const reader = fork(new URL('./reader-process.ts', import.meta.url), {
      execArgv: ['--import', TSX, `--max-old-space-size=${heapMb}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      killSignal: 'SIGKILL',
      timeout,
    });
    reader.once('message', (reply: ReaderReply) => {
      if ('json' in reply) resolve(reply.json);
      else reject('unreadable' in reply ? new UnreadableFile(reply.unreadable) : reply.failure);
    });
    reader.on('error', reject);
    reader.once('close', (code, signal) => reject(createExitError(code, signal)));
    // A reader that dies before it has the whole file is reported by `close`.
    reader.send(job, () => {});
  });
}
