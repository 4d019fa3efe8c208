import { SECOND } from '@debris/core/time';
import closeWithGrace from 'close-with-grace';
import { CannotStart } from './errors';
import { DRAIN_TIMEOUT_MS } from './production/connections';
import { readSettings } from './production/settings';
import { startConfiguredServer } from './production/start';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

try {
  const server = await startConfiguredServer(readSettings(process.env));
  const shutdown = closeWithGrace(
    { delay: DRAIN_TIMEOUT_MS + 5 * SECOND, logger: false, skip: [...STOP_SIGNALS] },
    ({ err }) => server.stop(err),
  );
  // A terminal or systemd signals the whole process group, and npm forwards the signal as well.
  // closeWithGrace would treat that duplicate as a demand to exit without draining.
  let isStopping = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      if (!isStopping) shutdown.close();
      isStopping = true;
    });
  }
} catch (error) {
  if (!(error instanceof CannotStart)) throw error;
  console.error(error.message);
  process.exit(1);
}
