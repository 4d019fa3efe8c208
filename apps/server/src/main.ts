import closeWithGrace from 'close-with-grace';
import { CannotStart, readSettings } from './production/settings';
import { start } from './production/start';

try {
  const server = await start(readSettings(process.env));
  closeWithGrace({ delay: 25_000, logger: false }, ({ err }) => server.stop(err));
} catch (error) {
  if (!(error instanceof CannotStart)) throw error;
  console.error(error.message);
  process.exit(1);
}
