import { SECOND } from '@debris/core/time';
import type { ClientPorts } from '../ports';
import { LinkError, type PrinterLink } from '../ports/printer';
import { openChannel, type Channel } from './channel';
import { startWatchdog, type Watchdog } from './watchdog';
import { DROP_PARTIAL_FORMAT, speaksZpl } from './zebra-queries';

const RECONNECT_AFTER = SECOND / 2;
const CLOSE_WAIT = 2 * SECOND;

export interface Connection {
  channel: Channel;
  watchdog: Watchdog;
  speaksZpl: boolean;
  /** From here on a lost link ends the job, since starting again could print twice. */
  commit(): void;
}

async function askLanguage(channel: Channel): Promise<boolean> {
  for (let silences = 0; ; silences++) {
    // The first reply can come before the phone listens. After a second silence, the likely cause
    // is half a label from a broken link, which swallows whatever follows it.
    if (silences === 2) await channel.send(`${DROP_PARTIAL_FORMAT}\r\n`);
    const answer = await speaksZpl(channel);
    if (answer !== null) return answer;
  }
}

/** Connects, again if need be, runs `use`, and disconnects. */
export async function withPrinter<T>(
  { printer, clock }: Pick<ClientPorts, 'printer' | 'clock'>,
  address: string,
  patienceMs: number,
  use: (connection: Connection) => Promise<T>,
): Promise<T> {
  const watchdog = startWatchdog(clock, patienceMs);
  let committed = false;
  const commit = () => void (committed = true);

  async function close(link: PrinterLink) {
    const closing = startWatchdog(clock, CLOSE_WAIT);
    // The verdict is in, and a link that will not close does not change it.
    await closing.guard(link.close()).catch(() => {});
    closing.end();
  }

  async function attempt() {
    const link = await watchdog.guard(printer.connect(address, watchdog.signal));
    try {
      const channel = openChannel(link, watchdog);
      return await use({ channel, watchdog, commit, speaksZpl: await askLanguage(channel) });
    } finally {
      await close(link);
    }
  }

  try {
    for (;;) {
      try {
        return await attempt();
      } catch (error) {
        const lost = error instanceof LinkError && error.fault === 'unreachable';
        if (committed || !lost) throw error;
        await watchdog.pause(RECONNECT_AFTER);
      }
    }
  } finally {
    watchdog.end();
  }
}
