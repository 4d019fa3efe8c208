import Ndef from 'react-native-nfc-manager/dist/ndef-lib/index.js';

class NfcErrorBase extends Error {}

/** What react-native-nfc-manager exports beside its manager. */
export const NFC_CONSTANTS = {
  Ndef,
  NfcTech: { Ndef: 'Ndef', NdefFormatable: 'NdefFormatable' },
  NdefStatus: { NotSupported: 1, ReadWrite: 2, ReadOnly: 3 },
  NfcAdapter: {
    FLAG_READER_NFC_A: 0x1,
    FLAG_READER_NFC_V: 0x8,
    FLAG_READER_SKIP_NDEF_CHECK: 0x80,
    FLAG_READER_NO_PLATFORM_SOUNDS: 0x100,
  },
  NfcError: {
    NfcErrorBase,
    RadioDisabled: class extends NfcErrorBase {},
    SystemBusy: class extends NfcErrorBase {},
    TagConnectionLost: class extends NfcErrorBase {},
    Timeout: class extends NfcErrorBase {},
    UnsupportedFeature: class extends NfcErrorBase {},
    UserCancel: class extends NfcErrorBase {},
    ZeroLengthMessage: class extends NfcErrorBase {},
  },
};
