import { LinkError, type FoundPrinter, type PrinterPort } from '@debris/client/ports/printer';
import type { Device } from 'react-native-ble-plx';
import { askPermission, poweredOn, type BleUse } from './ble-access';
import { linkErrorOf } from './ble-errors';
import type { BleLibraries, Bluetooth } from './ble-library';
import { openLink } from './ble-link';

const ZEBRA_ADVERTISEMENT = /^(0000)?fe79\b/i;
/** `ScanMode.LowLatency`. Android's default mode scans for only a tenth of the time. */
const SCAN_MODE_LOW_LATENCY = 2;

function describeDevice({ id, name, localName, serviceUUIDs }: Device): FoundPrinter | null {
  const likely = serviceUUIDs?.some((uuid) => ZEBRA_ADVERTISEMENT.test(uuid)) ?? false;
  // `name` is the system's memory of it, which outlives a renaming.
  const shown = localName || name;
  return shown ? { address: id, name: shown, likely } : null;
}

/** Zebra printers over Bluetooth Low Energy. */
export function createBlePrinter(libraries: BleLibraries): PrinterPort {
  let manager: Bluetooth | undefined;

  async function withRadio<T>(
    use: BleUse,
    signal: AbortSignal,
    run: (manager: Bluetooth) => Promise<T>,
  ): Promise<T> {
    try {
      await askPermission(libraries, use);
      manager ??= libraries.createManager();
      await poweredOn(manager, signal);
      return await run(manager);
    } catch (error) {
      throw linkErrorOf(error);
    }
  }

  return {
    discover: (onFound, signal) =>
      withRadio('scan', signal, async (manager) => {
        if (signal.aborted) return;
        try {
          await new Promise((resolve, reject) => {
            signal.addEventListener('abort', resolve);
            // Unfiltered, because a Zebra does not advertise the service that it prints through.
            manager
              .startDeviceScan(null, { scanMode: SCAN_MODE_LOW_LATENCY }, (error, device) => {
                const printer = device && describeDevice(device);
                if (error) reject(error);
                else if (printer) onFound(printer);
              })
              .catch(reject);
          });
        } finally {
          await manager.stopDeviceScan().catch(() => {});
        }
      }),

    connect: (address, signal) =>
      withRadio('connect', signal, (manager) => {
        if (signal.aborted) throw new LinkError('unreachable');
        return openLink(manager, address, signal);
      }),
  };
}
