import type { LinkFault } from '../ports/printer';

type Wording = readonly [message: string, advice: string];

const LINK_FAULTS = {
  noBluetooth: ['This device cannot print', 'Print from a phone that has Bluetooth.'],
  bluetoothOff: ['Bluetooth is off', 'Turn Bluetooth on, then try again.'],
  permissionDenied: [
    'Bluetooth is not allowed',
    'In the phone’s settings, allow this app Bluetooth (Nearby devices) and precise location.',
  ],
  locationOff: ['Location is off', 'Android needs Location turned on to find printers.'],
  pairingNeeded: [
    'The printer asks to be paired',
    'Pair it in the phone’s Bluetooth settings, then try again.',
  ],
  notZebra: ['That is not a supported printer', 'Choose a Zebra with Bluetooth Low Energy.'],
  unexpected: ['Printing failed', 'Switch the printer off and on, then try again.'],
} as const satisfies Record<Exclude<LinkFault, 'unreachable'>, Wording>;

const FAULTS = {
  ...LINK_FAULTS,
  noPrinter: ['No printer is paired', 'Pair one in Printer setup.'],
  notResponding: [
    'Printer not responding',
    'Check that it is on, close by and not in use by another phone.',
  ],
  wrongLanguage: [
    'The printer is not set to ZPL',
    'Print a test label in Printer setup to switch it.',
  ],
  noZpl: ['This printer cannot print ZPL', 'Use another model, such as a ZQ320 Plus or ZQ521.'],
  paperOut: ['Printer is out of paper', 'Load a roll and close the cover.'],
  coverOpen: ['Printer cover is open', 'Press the cover shut until it clicks.'],
  paused: ['Printer is paused', 'Press its pause or feed button.'],
  tooHot: ['Printer is too hot', 'Let it cool in the shade for a few minutes.'],
  needsAttention: ['Printer needs attention', 'Check its paper, cover and lights.'],
  notAllowed: ['Your role cannot print this', 'Ask a project admin.'],
  unknownRecord: ['This record is not on this phone', 'Sync, then open it again.'],
  notCertified: ['This truck is not certified now', 'Recertify it, then print its placard.'],
  notSaved: ['The print could not be recorded', 'Free some space on the phone, then try again.'],
} as const satisfies Record<string, Wording>;

export type PrintFault = keyof typeof FAULTS;

export class PrintError extends Error {
  constructor(readonly fault: PrintFault) {
    super(fault);
  }
}

export interface PrintFailure {
  ok: false;
  fault: PrintFault;
  message: string;
  advice: string;
  /** The printer may have the whole label, and print it once the fault clears. */
  mayPrint: boolean;
}

export function printFailure(fault: PrintFault, mayPrint = false): PrintFailure {
  const [message, remedy] = FAULTS[fault];
  const advice = mayPrint
    ? `${remedy} The label may still come out, so look before you print again.`
    : remedy;
  return { ok: false, fault, message, advice, mayPrint };
}
