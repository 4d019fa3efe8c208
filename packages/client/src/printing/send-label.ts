import type { Connection } from './connection';
import { PrintError } from './print-faults';
import { DROP_PARTIAL_FORMAT, labelCount, readActivity } from './zebra-queries';

const POLL_MS = 300;
/** Without a counter, a printer that stays idle and free of faults this many polls has printed. */
const IDLE_POLLS = 3;

interface Label {
  zpl: string;
  /** This printer's counter is known to advance, so a label that it did not count is in doubt. */
  mustBeCounted: boolean;
  /** Runs before the piece that ends the label. Until then nothing can come out. */
  beforeEnd(): Promise<void>;
}

/** Resolves once the label has come out, and says whether the printer's counter showed it. */
export async function sendLabel(
  { channel, watchdog, speaksZpl, commit }: Connection,
  { zpl, mustBeCounted, beforeEnd }: Label,
): Promise<{ counted: boolean }> {
  if (!speaksZpl) throw new PrintError('wrongLanguage');
  for (let dropped = false; ;) {
    const activity = await readActivity(channel);
    if (activity === 'idle') break;
    if (activity === 'partialFormat' && !dropped) {
      await channel.send(DROP_PARTIAL_FORMAT);
      dropped = true;
    } else await watchdog.pause(POLL_MS);
  }
  const before = await labelCount(channel);

  commit();
  await channel.send(zpl, async (isLast) => {
    if (isLast) await beforeEnd();
    watchdog.progress();
  });
  watchdog.progress();

  for (let idlePolls = 0; ; await watchdog.pause(POLL_MS)) {
    idlePolls = (await readActivity(channel)) === 'idle' ? idlePolls + 1 : 0;
    if (idlePolls === 0) continue;
    if (before !== null && ((await labelCount(channel)) ?? 0) > before) return { counted: true };
    if (idlePolls >= IDLE_POLLS && (before === null || !mustBeCounted)) return { counted: false };
  }
}
