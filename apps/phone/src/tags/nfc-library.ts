import { TagError, type SessionFault } from '@debris/client/ports/tags';
import type * as Nfc from 'react-native-nfc-manager';

export type NfcLibrary = Pick<
  typeof Nfc,
  'default' | 'Ndef' | 'NdefStatus' | 'NfcAdapter' | 'NfcError' | 'NfcTech'
>;

/** iOS errors are mostly classes with no message, and Android's are messages with no class. */
function faultOf({ NfcError }: NfcLibrary, error: unknown): SessionFault {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof NfcError.UserCancel) return 'cancelled';
  if (error instanceof NfcError.Timeout) return 'timeout';
  if (error instanceof NfcError.RadioDisabled) return 'off';
  if (error instanceof NfcError.SystemBusy) return 'busy';
  if (error instanceof NfcError.UnsupportedFeature) return 'unsupported';
  if (/one request at a time|Duplicated registration/.test(message)) return 'busy';
  if (/unsupported tag api/.test(message)) return 'unsupported';
  return 'tagLost';
}

/** Passes a library call's result on, and turns its failure into the port's own error. */
export const mapErrors = <T>(nfc: NfcLibrary, call: Promise<T>): Promise<T> =>
  call.catch((error: unknown) => Promise.reject(new TagError(faultOf(nfc, error))));
