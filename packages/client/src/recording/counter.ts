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
export function createCounter({ storage, clock }: Pick<ClientPorts, 'storage' | 'clock'>) {
  const home = paired<Count>(storage, 'counter');
  // A power cut can roll back every store at once, but secure storage is apart from them.
  const secured = parseStored<Count>(storage.secrets.get(SECRET));
  let stopWaiting: Stop | undefined;

  return {
    /** Resolves once the number is stored as used. */
    async next(deviceId: string): Promise<number> {
      const used = [home.get(), secured].map((c) => (c?.deviceId === deviceId ? c.sequence : 0));
      const count = { deviceId, sequence: Math.max(...used) + 1 };
      home.set(count);
      await flush(storage);
      // Secure storage is slow, so its copy waits until the ticket is on screen.
      stopWaiting?.();
      stopWaiting = clock.after(SECOND / 2, () =>
        tryWrite(() => storage.secrets.set(SECRET, JSON.stringify(count))),
      );
      return count.sequence;
    },
    stop: () => stopWaiting?.(),
  };
}
export type Counter = ReturnType<typeof createCounter>;
