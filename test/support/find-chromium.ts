import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { Remedy } from '../../dev/host/remedy';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the path of the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) throw new Remedy(`CHROMIUM_PATH: no file at ${CHROMIUM_PATH}`);
    return CHROMIUM_PATH;
  }
  const path = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  ).find(existsSync);
  if (!path) throw new Remedy('No chromium on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
