import { LinkError, type LinkFault } from '@debris/client/ports/printer';
import type { BleError } from 'react-native-ble-plx';

/** Values of `BleErrorCode`. Importing the enum would load the native module. */
const CODES: [LinkFault, number[]][] = [
  ['noBluetooth', [100]],
  ['permissionDenied', [101]],
  ['bluetoothOff', [102]],
  ['locationOff', [601]],
  // No such service or characteristic.
  ['notZebra', [302, 404]],
  // Cancelled, timed out, radio starting, and every way of losing the link.
  ['unreachable', [2, 3, 103, 104, 200, 201, 204, 205, 300, 400, 401, 403]],
];

/** The printer wants authentication, authorisation or encryption. */
const ATT_NEEDS_BOND = [5, 8, 15];

export const ALREADY_CONNECTED = 203;

const fieldsOf = (error: unknown): Partial<BleError> => Object(error);

export const codeOf = (error: unknown): number => fieldsOf(error).errorCode ?? -1;

/** Keeps nothing of the library's message, which can hold the address and the data being written. */
export function linkErrorOf(error: unknown): LinkError {
  if (error instanceof LinkError) return error;
  if (ATT_NEEDS_BOND.includes(fieldsOf(error).attErrorCode ?? -1)) {
    return new LinkError('pairingNeeded');
  }
  const known = CODES.find(([, codes]) => codes.includes(codeOf(error)));
  return new LinkError(known?.[0] ?? 'unexpected');
}
