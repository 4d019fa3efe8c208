import type { Stop } from './clock';

export type LinkFault =
  | 'noBluetooth'
  | 'bluetoothOff'
  | 'permissionDenied'
  | 'locationOff'
  | 'pairingNeeded'
  | 'notZebra'
  | 'unreachable'
  | 'unexpected';

/** The only error a printer port throws. It carries no address and no data. */
export class LinkError extends Error {
  constructor(readonly fault: LinkFault) {
    super(fault);
  }
}

export interface FoundPrinter {
  address: string;
  name: string;
  /** It advertises as a Zebra does. Others are listed too, since not every Zebra does. */
  likely: boolean;
}

export interface PrinterLink {
  mtu: number;
  /** Writes one piece and resolves when the printer acknowledges it. It does not split. */
  write(bytes: Uint8Array): Promise<void>;
  /** Replies arrive in fragments of any size. */
  onData(listener: (bytes: Uint8Array) => void): Stop;
  close(): Promise<void>;
}

/** Moves bytes. Splitting, status and deadlines are the client's. */
export interface PrinterPort {
  /** Reports devices, perhaps repeatedly, until `signal` aborts. */
  discover(onFound: (printer: FoundPrinter) => void, signal: AbortSignal): Promise<void>;
  /** May never settle until `signal` aborts. */
  connect(address: string, signal: AbortSignal): Promise<PrinterLink>;
}
