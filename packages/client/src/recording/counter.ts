import { SECOND } from '@debris/core/time';
import type { ClientPorts } from '../ports';
import type { Stop } from '../ports/clock';
import { flush, section, STORED_FORMAT, tryWrite } from '../storage/section';

/** This device's ticket numbers. A kill may skip one, but nothing repeats one. */
export function createCounter({ storage, clock }: Pick<ClientPorts, 'storage' | 'clock'>) {
  const { stores, secrets } = storage;
  const homes = [section(stores.identity, 'counter'), section(stores.mirror, 'counter')];
  const secretKey = (deviceId: string) => `${STORED_FORMAT}.counter.${deviceId}`;
  const used = new Map<string, number>();
  let stopWaiting: Stop | undefined;

  function highestStored(deviceId: string): number {
    const copies = [...homes.map((home) => home.get(deviceId)), secrets.get(secretKey(deviceId))];
    return Math.max(...copies.map((copy) => Number(copy) || 0));
  }

  return {
    /** Resolves once the number is stored as used. */
    async next(deviceId: string): Promise<number> {
      const sequence = (used.get(deviceId) ?? highestStored(deviceId)) + 1;
      used.set(deviceId, sequence);
      for (const home of homes) home.set(deviceId, String(sequence));
      await flush(storage);
      // A power cut can roll back every store at once. Secure storage is apart from them but slow,
      // so its copy waits until the ticket is on screen.
      stopWaiting?.();
      stopWaiting = clock.after(SECOND / 2, () =>
        tryWrite(() => secrets.set(secretKey(deviceId), String(used.get(deviceId)))),
      );
      return sequence;
    },
    stop: () => stopWaiting?.(),
  };
}
export type Counter = ReturnType<typeof createCounter>;
