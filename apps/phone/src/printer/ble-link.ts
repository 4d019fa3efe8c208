import { LinkError, type PrinterLink } from '@debris/client/ports/printer';
import { base64 } from '@scure/base';
import type { Subscription } from 'react-native-ble-plx';
import { ALREADY_CONNECTED, codeOf, linkErrorOf } from './ble-errors';
import type { Bluetooth } from './ble-library';

const PARSER_SERVICE = '38eb4a80-c570-11e3-9507-0002a5d5c51b';
const FROM_PRINTER = '38eb4a81-c570-11e3-9507-0002a5d5c51b';
const TO_PRINTER = '38eb4a82-c570-11e3-9507-0002a5d5c51b';
const WANTED_MTU = 185;

/** Gives the link's MTU, which iOS reports truly only after discovery. */
async function findParser(manager: Bluetooth, address: string, triesLeft = 2): Promise<number> {
  if (triesLeft === 0) throw new LinkError('notZebra');
  const { mtu } = await manager.discoverAllServicesAndCharacteristicsForDevice(address);
  const services = await manager.servicesForDevice(address);
  const found = services.some(({ uuid }) => uuid.toLowerCase() === PARSER_SERVICE);
  return found ? mtu : findParser(manager, address, triesLeft - 1);
}

/** Connects to a Zebra's parser service. Whatever happens, it leaves the printer free for others. */
export async function openLink(
  manager: Bluetooth,
  address: string,
  signal: AbortSignal,
): Promise<PrinterLink> {
  const listeners = new Set<(bytes: Uint8Array) => void>();
  let monitor: Subscription | undefined;
  let broken: LinkError | undefined;
  let closing: Promise<void> | undefined;

  async function disconnect() {
    broken ??= new LinkError('unreachable');
    signal.removeEventListener('abort', close);
    monitor?.remove();
    // This fails only when there is no connection left to end.
    await manager.cancelDeviceConnection(address).catch(() => {});
  }
  // Once only: a second, late cancel would end the next job's connection.
  const close = () => (closing ??= disconnect());
  // iOS would wait for a printer that is switched off for ever.
  signal.addEventListener('abort', close);

  try {
    await manager.connectToDevice(address).catch((error: unknown) => {
      if (codeOf(error) !== ALREADY_CONNECTED) throw error;
    });
    // On Android a cancel can overtake the connect that it was meant for.
    if (closing) await disconnect();
    // Asked apart from connecting, which would fail with it. iOS has negotiated by itself.
    const asked = await manager.requestMTUForDevice(address, WANTED_MTU).catch(() => null);
    const mtu = Math.max(await findParser(manager, address), asked?.mtu ?? 0);

    monitor = manager.monitorCharacteristicForDevice(
      address,
      PARSER_SERVICE,
      FROM_PRINTER,
      (error, characteristic) => {
        if (error) broken ??= linkErrorOf(error);
        const value = characteristic?.value;
        if (value) listeners.forEach((listener) => listener(base64.decode(value)));
      },
    );

    return {
      mtu,
      close,
      onData(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      async write(bytes) {
        if (broken) throw broken;
        const value = base64.encode(bytes);
        await manager
          .writeCharacteristicWithResponseForDevice(address, PARSER_SERVICE, TO_PRINTER, value)
          .catch((error: unknown) => Promise.reject(linkErrorOf(error)));
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
