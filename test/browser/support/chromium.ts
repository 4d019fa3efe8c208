import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
  if (!found)
    throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  // The last lets MapLibre draw without a graphics card.
  args: ['--disable-gpu', '--disable-quic', '--disable-sync', '--enable-unsafe-swiftshader'],
};
