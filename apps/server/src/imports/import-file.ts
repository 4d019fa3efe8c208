import { LIMITS } from '@debris/core/limits';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { unzipSync } from 'fflate';
import { Refusal } from '../errors';

export interface ZipEntry {
  name: string;
  bytes: Uint8Array;
}

/** A fault of the whole file. The message names the cause and the remedy. */
export class UnreadableFile extends Refusal {
  constructor(message: string) {
    super('BAD_INPUT', message);
  }
}

export function assertImportSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) {
    throw new Refusal('TOO_LARGE', `This file is larger than ${LIMITS.importBytes / 1e6} MB.`);
  }
}

const MAX_UNZIPPED_MB = 100;
const MAX_ZIP_ENTRIES = 1000;

/** UTF-8, or UTF-16 where a byte order mark says so. Bytes that are neither become U+FFFD. */
export const textOf = (bytes: Uint8Array): string => legacyHookDecode(bytes);

export const startsWith = (bytes: Uint8Array, hex: string): boolean =>
  Buffer.from(hex, 'hex').equals(bytes.subarray(0, hex.length / 2));

export const isZip = (bytes: Uint8Array): boolean => startsWith(bytes, '504b0304');

/** No entry is given more room than the size it declares, so the declared sizes bound memory. */
export function unzip(bytes: Uint8Array): ZipEntry[] {
  let size = 0;
  let count = 0;
  try {
    const entries = unzipSync(bytes, {
      filter(entry) {
        size += Math.max(entry.originalSize, entry.size);
        if (size > MAX_UNZIPPED_MB * 1e6 || ++count > MAX_ZIP_ENTRIES) {
          throw new UnreadableFile(
            `Unzipped, this is more than ${MAX_UNZIPPED_MB} MB or ${MAX_ZIP_ENTRIES} files. Save only the part that you need.`,
          );
        }
        return !/^__MACOSX\/|(^|\/)\._|\/$/.test(entry.name);
      },
    });
    return Object.entries(entries).map(([name, content]) => ({ name, bytes: content }));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile('This file is damaged or has a password. Save it again, without one.');
  }
}
