import { LinkError, type PrinterLink, type PrinterPort } from '@debris/client/ports/printer';
import type { StoragePort } from '@debris/client/ports/storage';
import {
  loadPrinterSettings,
  savePrinterSettings,
  UNPAIRED,
} from '@debris/client/printing/printer-settings';
import { createZebra, type ZebraModel } from './simulated-zebra';

export const PRINTER_CONDITIONS = {
  ready: 'Ready',
  off: 'Switched off',
  paperOut: 'Out of paper',
  coverOpen: 'Cover open',
  paused: 'Paused',
  bluetoothOff: 'Bluetooth off',
} as const;
type PrinterCondition = keyof typeof PRINTER_CONDITIONS;

interface Options {
  name?: string;
  address?: string;
  model?: ZebraModel;
}

/** A printer port with one simulated Zebra in range. */
export function createPrinterStandIn(options: Options = {}) {
  const { name = 'Zebra ZQ521', address = 'AC:3F:A4:00:00:01', model } = options;
  const zebra = createZebra(model);
  const listeners = new Set<() => void>();
  let condition: PrinterCondition = 'ready';
  let bytesUntilDrop: number | null = null;

  const changed = () => [...listeners].forEach((listener) => listener());
  zebra.onPrinted(changed);

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function checkReach() {
    if (condition === 'bluetoothOff') throw new LinkError('bluetoothOff');
    if (condition === 'off') throw new LinkError('unreachable');
  }

  function openLink(): PrinterLink {
    let open = true;
    let inLabel = false;
    return {
      mtu: 185,
      onData: zebra.onReply,
      close: async () => void (open = false),
      async write(bytes) {
        checkReach();
        if (!open) throw new LinkError('unreachable');
        inLabel ||= String.fromCharCode(...bytes).startsWith('^XA');
        if (!inLabel || bytesUntilDrop === null) return zebra.receive(bytes);
        zebra.receive(bytes.subarray(0, bytesUntilDrop));
        bytesUntilDrop -= bytes.length;
        // A count beyond the label's end loses the last acknowledgement: it prints, unconfirmed.
        if (bytesUntilDrop > 0 && zebra.isMidFormat()) return;
        [open, bytesUntilDrop] = [false, null];
        throw new LinkError('unreachable');
      },
    };
  }

  const port: PrinterPort = {
    discover: (onFound, signal) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return resolve();
        const stop = subscribe(look);
        function look() {
          if (condition === 'bluetoothOff') {
            stop();
            reject(new LinkError('bluetoothOff'));
          } else if (condition !== 'off') onFound({ address, name, likely: true });
        }
        signal.addEventListener('abort', () => resolve(stop()));
        look();
      }),
    async connect(wanted) {
      checkReach();
      if (wanted !== address) throw new LinkError('unreachable');
      return openLink();
    },
  };

  return {
    port,
    zebra,
    device: { address, name },
    subscribe,
    onPrinted: (listener: (zpl: string) => void) => zebra.onPrinted(({ zpl }) => listener(zpl)),
    printed: () => zebra.printed,
    condition: () => condition,
    setCondition(next: PrinterCondition) {
      condition = next;
      if (next === 'off') zebra.powerOff();
      zebra.setFault(next === 'ready' || next === 'off' || next === 'bluetoothOff' ? null : next);
      changed();
    },
    /** The link dies this many bytes into the next label. */
    dropLinkAfter: (bytes: number) => void (bytesUntilDrop = bytes),
    /** Pairs a phone before its client starts, unless it has printer settings already. */
    pairIn(storage: StoragePort) {
      if (loadPrinterSettings(storage)) return;
      savePrinterSettings(storage, { ...UNPAIRED, printer: { address, name } });
    },
  };
}
