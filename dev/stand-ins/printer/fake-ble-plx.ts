import type { Clock } from '@debris/client/ports/clock';
import type { Zebra } from './simulated-zebra';

const uuid = (start: string) => `${start}-c570-11e3-9507-0002a5d5c51b`;
const PARSER = uuid('38eb4a80');
const ADDRESS = { ios: '6F1D2C3B-0A4E-4B5C-9D8E-7F6A5B4C3D2E', android: 'AC:3F:A4:12:34:56' };

/** The radio and the printer's end of it. A test may change any of these at any time. */
const USUAL_RADIO = {
  state: 'PoweredOn',
  apiLevel: 34,
  refused: [] as string[],
  locationOn: true,
  printerOn: true,
  advertisesFe79: true,
  hasParser: true,
  needsBond: false,
  mtu: 185,
  mtuRequestFails: false,
  bytesPerSecond: Infinity,
  replyPiece: 20,
  /** Replies sent this soon after subscribing are lost. */
  subscribeMs: 0,
  /** The link dies once this many more bytes have arrived, before it acknowledges them. */
  dropAfter: Infinity,
};

interface Options extends Partial<typeof USUAL_RADIO> {
  os: 'ios' | 'android';
  zebra: Zebra;
  /** Needed only for what takes time: a slow link, a late subscription, a printer that is off. */
  clock?: Clock;
}

type Listener<T> = (error: Error | null, value: T | null) => void;

/** react-native-ble-plx's `BleManager` and Android's permissions, with one Zebra in range. */
export function createFakeBle({ os, zebra, clock, ...differences }: Options) {
  const radio = { ...USUAL_RADIO, ...differences };
  const android = os === 'android';
  const id = ADDRESS[os];
  const seen = { asked: [] as string[], writes: [] as string[], connected: false, scanning: false };
  const stateListeners = new Set<(state: string) => void>();
  let onDisconnect: ((error: Error) => void)[] = [];
  let mtu = 23;

  const failure = (errorCode: number, attErrorCode: number | null = null) =>
    Object.assign(new Error(`Device ${id} failed`), { errorCode, attErrorCode });
  const wait = async (ms: number) => ms > 0 && new Promise<void>((done) => clock?.after(ms, done));
  const lacks = (name: string) =>
    android && (!seen.asked.includes(name) || radio.refused.includes(name));

  function checkRadio(permission: string) {
    if (radio.state !== 'PoweredOn') throw failure(radio.state === 'PoweredOff' ? 102 : 103);
    if (radio.apiLevel >= 31 && lacks(permission)) throw failure(101);
  }

  function connectedDevice() {
    if (!seen.connected) throw failure(205);
    return { id, mtu };
  }

  function disconnect(errorCode: number) {
    seen.connected = false;
    for (const notify of onDisconnect) notify(failure(errorCode));
    onDisconnect = [];
  }

  const manager = {
    onStateChange(listener: (state: string) => void, emitCurrent = false) {
      stateListeners.add(listener);
      if (emitCurrent) void Promise.resolve().then(() => listener(radio.state));
      return { remove: () => void stateListeners.delete(listener) };
    },
    async startDeviceScan(filter: string[] | null, _: unknown, listener: Listener<object>) {
      checkRadio('BLUETOOTH_SCAN');
      if (lacks('ACCESS_FINE_LOCATION')) return listener(failure(101), null);
      if (android && !radio.locationOn) return listener(failure(601), null);
      seen.scanning = true;
      const serviceUUIDs = radio.advertisesFe79 ? ['0000fe79-0000-1000-8000-00805f9b34fb'] : null;
      const printer = { id, name: null, localName: 'XXZKJ2104', serviceUUIDs };
      const others = [{ id: 'beacon' }, { id: 'headset', name: 'Headset' }];
      const inRange = radio.printerOn && !seen.connected ? [...others, printer, printer] : others;
      if (!filter) for (const device of inRange) listener(null, device);
    },
    stopDeviceScan: async () => void (seen.scanning = false),
    async connectToDevice(wanted: string) {
      checkRadio('BLUETOOTH_CONNECT');
      if (seen.connected && !android) throw failure(203);
      if (wanted !== id || !radio.printerOn) {
        await new Promise((_, reject) => {
          onDisconnect.push(reject);
          if (android) clock?.after(30_000, () => reject(failure(200)));
        });
      }
      seen.connected = true;
      mtu = android ? 23 : radio.mtu;
      return { id, mtu: 23 };
    },
    async cancelDeviceConnection() {
      if (!seen.connected && onDisconnect.length === 0) throw failure(205);
      disconnect(2);
    },
    async requestMTUForDevice(_: string, wanted: number) {
      connectedDevice();
      if (!android) return { id, mtu: 23 };
      if (radio.mtuRequestFails) throw failure(206);
      mtu = Math.min(radio.apiLevel >= 34 ? 517 : wanted, radio.mtu);
      return connectedDevice();
    },
    discoverAllServicesAndCharacteristicsForDevice: async () => connectedDevice(),
    servicesForDevice: async () => [{ uuid: radio.hasParser ? PARSER : '0000180a' }],
    monitorCharacteristicForDevice(_: string, service: string, from: string, on: Listener<object>) {
      const since = clock?.now() ?? 0;
      if (service !== PARSER || from !== uuid('38eb4a81')) on(failure(404), null);
      if (radio.needsBond) on(failure(403, 5), null);
      const stop = zebra.onReply(async (bytes) => {
        if ((clock?.now() ?? 0) < since + radio.subscribeMs) return;
        for (let at = 0; at < bytes.length; at += radio.replyPiece) {
          const piece = bytes.subarray(at, at + radio.replyPiece);
          await wait((1000 * piece.length) / radio.bytesPerSecond);
          on(null, { value: btoa(String.fromCharCode(...piece)) });
        }
      });
      function end(error: Error) {
        stop();
        on(error, null);
      }
      onDisconnect.push(end);
      return { remove: () => end(failure(2)) };
    },
    async writeCharacteristicWithResponseForDevice(...[, service, to, value = '']: string[]) {
      connectedDevice();
      if (service !== PARSER || to !== uuid('38eb4a82')) throw failure(404);
      if (radio.needsBond) throw failure(401, 15);
      // What does not fit in one packet is lost without an error.
      const arrived = atob(value).slice(0, Math.min(mtu - 3, radio.dropAfter));
      await wait((1000 * arrived.length) / radio.bytesPerSecond);
      seen.writes.push(arrived);
      zebra.receive(Uint8Array.from(arrived, (character) => character.charCodeAt(0)));
      radio.dropAfter -= arrived.length;
      if (radio.dropAfter > 0) return;
      radio.dropAfter = Infinity;
      disconnect(201);
      throw failure(201);
    },
  };

  const PermissionsAndroid = {
    async requestMultiple(names: string[]) {
      const short = (name: string) => name.replace('android.permission.', '');
      seen.asked.push(...names.map(short));
      return Object.fromEntries(names.map((n) => [n, lacks(short(n)) ? 'denied' : 'granted']));
    },
  };

  return {
    manager,
    PermissionsAndroid,
    Platform: { OS: os, Version: android ? radio.apiLevel : '18.0' },
    device: { address: id, name: 'XXZKJ2104' },
    radio,
    seen,
    /** Whether a connection is open or still being attempted. */
    holdsPrinter: () => seen.connected || onDisconnect.length > 0,
    setState(state: string) {
      radio.state = state;
      for (const listener of stateListeners) listener(state);
    },
  };
}
