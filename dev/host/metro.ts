import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import getPort from 'get-port';
import { runExpo } from './expo';

/** React's production build: four development builds in one tab would make the app seem slow. */
const BUNDLE_PATH = '/dev/page/main.tsx.bundle?platform=web&dev=false&minify=false&lazy=false';

/** Metro's default is a single worker on a two-core machine. */
const WORKER_COUNT = Math.min(availableParallelism(), 4);

interface Metro {
  url: string;
  stop(): Promise<void>;
}

/** Starts the dev page's bundler on a free loopback port, unless METRO_URL names a running one. */
export async function startMetro(): Promise<Metro> {
  if (process.env.METRO_URL) return { url: process.env.METRO_URL, stop: async () => {} };
  const port = await getPort({ host: 'localhost' });
  const url = `http://localhost:${port}`;
  const expo = runExpo(new URL('..', import.meta.url), [
    'start',
    '--localhost',
    '--port',
    `${port}`,
    '--max-workers',
    `${WORKER_COUNT}`,
  ]);
  while (!(await fetch(`${url}/status`).catch(() => null))?.ok) {
    const ended = await Promise.race([expo.ended, sleep(200)]);
    if (ended) throw new Error(`Metro did not start.\n${ended.output}`);
  }
  return { url, stop: expo.stop };
}

/** The dev page's script, as the source stands now. */
export async function fetchBundle(metroUrl: string): Promise<string> {
  const response = await fetch(metroUrl + BUNDLE_PATH);
  if (response.ok) return response.text();
  const { message } = (await response.json()) as { message: string };
  throw new Error(`The app does not bundle.\n${stripVTControlCharacters(message)}`);
}
