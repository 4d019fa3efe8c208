import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export type EntryContent = AsyncIterable<string | Uint8Array> | (string | Uint8Array)[];
export type ZipEntry = [name: string, content: EntryContent];

const PRECOMPRESSED_FILE = /\.(jpg|pdf|xlsx)$/;

/** Consumes `entries` one at a time, with backpressure from the reader. */
export async function* streamZip(
  entries: AsyncIterable<ZipEntry>,
  now: number,
): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  let currentStream = Readable.from([]);
  // yazl retains every callback, so a closure per entry would keep all photos in memory.
  const provideStream = (callback: (error: null, stream: Readable) => void) =>
    callback(null, currentStream);

  async function writeEntries() {
    for await (const [name, content] of entries) {
      if (output.destroyed) return;
      currentStream = Readable.from(content, { objectMode: false });
      const compressionLevel = PRECOMPRESSED_FILE.test(name) ? 0 : 3;
      zip.addReadStreamLazy(name, { compressionLevel, mtime: new Date(now) }, provideStream);
      await finished(currentStream);
    }
    zip.end();
  }

  const abortOutput = (error: Error) => void output.destroy(error);
  zip.on('error', abortOutput);
  const writing = writeEntries().catch(abortOutput);
  try {
    yield* output;
  } finally {
    currentStream.destroy();
    await writing;
  }
}
