import { TagError, type HeldTag, type TagContent } from '@debris/client/ports/tags';
import type { NdefRecord, NfcTech } from 'react-native-nfc-manager';
import { mapErrors, type NfcLibrary } from './nfc-library';

function contentOf({ Ndef }: NfcLibrary, message: NdefRecord[] = []): TagContent {
  const record = message.find(({ tnf }) => tnf !== Ndef.TNF_EMPTY);
  if (!record) return { is: 'blank' };
  if (!Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT)) return { is: 'foreign' };
  // Despite its declared type, the decoder gives null for anything but UTF-8.
  const text: string | null = Ndef.text.decodePayload(Uint8Array.from(record.payload));
  return text === null ? { is: 'foreign' } : { is: 'text', text };
}

/** The tag that a technology request has just found. */
export async function openHeldTag(nfc: NfcLibrary, tech: NfcTech | null): Promise<HeldTag> {
  const { default: manager, Ndef, NdefStatus, NfcError } = nfc;
  // Only the UID is taken from here. Its content is a copy on Android, and hides errors on iOS.
  const found = await mapErrors(nfc, manager.getTag({ readNdef: false }));
  if (!found?.id) throw new TagError('tagLost');
  // Android answers null both for a tag of another kind and for one that slipped away.
  if (!tech) {
    const rightKind = found.techTypes?.some((type) => type.includes('Ndef'));
    throw new TagError(rightKind ? 'tagLost' : 'unsupported');
  }

  const uid = found.id.toUpperCase();
  const message = (text: string) => Ndef.encodeMessage([Ndef.textRecord(text)]);
  if (tech === nfc.NfcTech.NdefFormatable) {
    return {
      uid,
      formatted: false,
      read: async () => ({ is: 'blank' }),
      status: async () => ({ writable: true, capacity: 0 }),
      write: (text) =>
        mapErrors(nfc, manager.ndefFormatableHandlerAndroid.formatNdef(message(text))),
    };
  }

  // iOS hands over any tag, formatted or not, and cannot format one.
  const { status, capacity } = await mapErrors(nfc, manager.ndefHandler.getNdefStatus());
  if (status === NdefStatus.NotSupported) throw new TagError('unsupported');

  function unlessEmpty(error: unknown) {
    // The tag answered, but holds no message or what a torn write left of one.
    const empty = error instanceof NfcError.ZeroLengthMessage || /FormatException/.test(`${error}`);
    return empty ? null : Promise.reject(error);
  }

  return {
    uid,
    formatted: true,
    async read() {
      const live = await mapErrors(nfc, manager.ndefHandler.getNdefMessage().catch(unlessEmpty));
      return contentOf(nfc, live?.ndefMessage);
    },
    status: async () => ({ writable: status === NdefStatus.ReadWrite, capacity }),
    write: (text) => mapErrors(nfc, manager.ndefHandler.writeNdefMessage(message(text))),
  };
}
