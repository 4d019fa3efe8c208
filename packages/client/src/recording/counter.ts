import { SECOND } from '@debris/core/time';
import type { ClientPorts } from '../ports';
import type { Stop } from '../ports/clock';
import { paired } from '../storage/paired';
import { flush, parseStored, STORED_FORMAT, tryWrite } from '../storage/section';

interface Count {
  deviceId: string;
  sequence: number;
}

const SECRET = `${STORED_FORMAT}.counter`;

/** This device's ticket numbers. A kill may skip one, but nothing repeats one. */
export function createCounter(ports: Pick<ClientPorts, 'storage' | 'clock' | 'reporter'>) {
  const { storage, clock, reporter } = ports;
  const storedCount = paired<Count>(storage, 'counter');
  // A power cut can roll back every store at once, but secure storage is apart from them.
  const secured = parseStored<Count>(storage.secrets.get(SECRET));
  let cancelSecureWrite: Stop | undefined;

  /** Returns the last sequence issued under `deviceId`, or 0 if there is none. */
  function getLastSequence(deviceId: string): number {
    const counts = [storedCount.get(), secured];
    return Math.max(...counts.map((count) => (count?.deviceId === deviceId ? count.sequence : 0)));
  }

  return {
    getLastSequence,

    /** Resolves with the next sequence once it is stored as used. */
    async allocateSequence(deviceId: string): Promise<number> {
      const count = { deviceId, sequence: getLastSequence(deviceId) + 1 };
      try {
        storedCount.set(count);
        await flush(storage);
      } catch (error) {
        reporter.report('storage', 'saveFailed');
        throw error;
      }
      // Secure storage is slow, so its copy waits until the ticket is on screen.
      cancelSecureWrite?.();
      cancelSecureWrite = clock.after(SECOND / 2, () =>
        tryWrite(() => storage.secrets.set(SECRET, JSON.stringify(count))),
      );
      return count.sequence;
    },
    stop: () => cancelSecureWrite?.(),
  };
}
export type Counter = ReturnType<typeof createCounter>;
