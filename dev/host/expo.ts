import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const PRELOAD = new URL('node-20.js', import.meta.url).href;
const KEPT_OUTPUT = 8000;

/** Runs Expo's command line in `folder`. It ends with this process at the latest. */
export function runExpo(folder: URL, args: string[]) {
  const child = spawn(process.execPath, ['--import', PRELOAD, EXPO_CLI, ...args], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise Metro announces itself on the local network.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output = (output + chunk).slice(-KEPT_OUTPUT)));
  }
  const ended = once(child, 'exit').then(([code]) => {
    process.off('exit', kill);
    return { succeeded: code === 0, output };
  });

  return {
    ended,
    async stop() {
      kill();
      await ended;
    },
  };
}
