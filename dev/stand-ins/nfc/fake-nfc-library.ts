import { waitForDelay, type Clock, type Stop } from '@debris/client/ports/clock';
import { NFC_CONSTANTS } from './fake-nfc-constants';
import { writeChip, type Chip } from './ndef-chip';

const { NfcError, NfcAdapter, NdefStatus, Ndef } = NFC_CONSTANTS;
const untyped = (message: string) => new NfcError.NfcErrorBase(message);

interface RequestOptions {
  alertMessage?: string;
  isReaderModeEnabled?: boolean;
  readerModeFlags?: number;
}

interface Session {
  techs: string[];
  chip?: Chip;
  cached?: number[];
  timers: Stop[];
  resolve(tech: string | null): void;
  reject(error: Error): void;
}

/** Devices give a record's type as bytes, where the library's own decoder gives text. */
const recordsOf = (message: number[] = []) =>
  (message.length > 0 ? Ndef.decodeMessage(message) : []).map((record) => ({
    ...record,
    type: Ndef.util.stringToBytes(String(record.type)),
  }));

/** react-native-nfc-manager, with each platform's session rules. */
export function createFakeNfc({ os, clock }: { os: 'ios' | 'android'; clock: Clock }) {
  const ios = os === 'ios';
  const hardware = { supported: true, enabled: true };
  /** How each iOS sheet ended. */
  const sheets: ('tick' | 'error')[] = [];
  let session: Session | null = null;
  let offered: Chip | null = null;
  let closedAt = -Infinity;
  /** Android's tag event registration. Without one, the system handles every tag. */
  let registration: RequestOptions | null = null;
  let requestOwnsRegistration = false;
  /** Android reports a tag once per registration, even if no request is waiting for it. */
  let isTagReported = false;

  const hasReaderFlag = (flag: number) => ((registration?.readerModeFlags ?? 0) & flag) !== 0;

  function isPolling() {
    if (ios) return true;
    if (!registration || isTagReported) return false;
    return !registration.isReaderModeEnabled || hasReaderFlag(NfcAdapter.FLAG_READER_NFC_A);
  }

  const lost = () =>
    ios ? new NfcError.TagConnectionLost() : untyped('android.nfc.TagLostException: Tag was lost.');

  function end(error: Error) {
    if (!session) return;
    session.timers.forEach((stop) => stop());
    session.reject(error);
    [session, closedAt] = [null, clock.now()];
  }

  const limit = (ms: number) =>
    ios && session?.timers.push(clock.after(ms, () => end(new NfcError.Timeout())));

  const techOf = ({ formatted }: Chip) =>
    formatted === 'never' ? 'IsoDep' : formatted ? 'Ndef' : 'NdefFormatable';

  function detect() {
    if (!offered || !session || !isPolling() || session.chip || !hardware.enabled) return;
    const chip = offered;
    offered = null;
    Object.assign(session, { chip, cached: chip.message });
    limit(20_000);
    const connects = chip.inField && session.techs.includes(techOf(chip));
    session.resolve(ios ? 'Ndef' : connects ? techOf(chip) : null);
  }

  function connected(tech = 'Ndef'): Chip {
    if (!session?.chip) throw untyped(ios ? 'No ndef available' : 'no tech request available');
    if (!ios && techOf(session.chip) !== tech) throw untyped('unsupported tag api');
    if (!session.chip.inField) throw lost();
    return session.chip;
  }

  const manager = {
    start: async () => {},
    isSupported: async () => hardware.supported,
    isEnabled: async () => ios || hardware.enabled,
    goToNfcSetting: async () => true,

    async registerTagEvent(options: RequestOptions = {}) {
      registration = options;
      isTagReported = false;
    },
    async unregisterTagEvent() {
      registration = null;
    },

    async requestTechnology(techs: string[], options: RequestOptions = {}) {
      // Android first asks whether tag events are registered, and registers them.
      if (!ios) for (let turn = 0; turn < 20; turn++) await null;
      if (session) {
        throw untyped(ios ? 'Duplicated registration' : 'You can only issue one request at a time');
      }
      if (ios && clock.now() - closedAt < 2500) throw new NfcError.SystemBusy();
      if (!ios && !registration) {
        await manager.registerTagEvent(options);
        requestOwnsRegistration = true;
      }
      return new Promise<string | null>((resolve, reject) => {
        const detectableTechs = hasReaderFlag(NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK) ? [] : techs;
        session = { techs: detectableTechs, timers: [], resolve, reject };
        limit(60_000);
        detect();
      });
    },
    async cancelTechnologyRequest({ delayMsAndroid = 1000 } = {}) {
      if (!session) return;
      end(new NfcError.UserCancel());
      if (ios) return void sheets.push('tick');
      if (!requestOwnsRegistration) return;
      await waitForDelay(clock, delayMsAndroid);
      await manager.unregisterTagEvent();
      requestOwnsRegistration = false;
    },
    async invalidateSessionWithErrorIOS() {
      if (!session) throw untyped('No active session');
      end(new NfcError.UserCancel());
      sheets.push('error');
    },
    async getTag() {
      if (!session?.chip) throw untyped(ios ? 'No session available' : 'no reference available');
      const { chip, cached } = session;
      // iOS drops a read's error, so a lost tag looks blank. Android repeats what it first saw.
      const ndefMessage = recordsOf(ios ? (chip.inField ? chip.message : []) : cached);
      const techTypes = ios ? undefined : [`android.nfc.tech.${techOf(chip)}`];
      return { id: chip.uid, techTypes, ndefMessage };
    },
    ndefHandler: {
      async getNdefStatus() {
        const { formatted, writable, capacity } = (!ios && session?.chip) || connected();
        if (formatted !== true) return { status: NdefStatus.NotSupported, capacity: 0 };
        return { status: writable ? NdefStatus.ReadWrite : NdefStatus.ReadOnly, capacity };
      },
      async getNdefMessage() {
        const { message } = connected();
        if (ios && message.length === 0) throw new NfcError.ZeroLengthMessage();
        return { ndefMessage: recordsOf(message) };
      },
      async writeNdefMessage(bytes: number[]) {
        if (!writeChip(connected(), bytes)) throw ios ? lost() : untyped('java.io.IOException');
      },
    },
    ndefFormatableHandlerAndroid: {
      async formatNdef(bytes: number[]) {
        const chip = connected('NdefFormatable');
        chip.formatted = true;
        if (!writeChip(chip, bytes)) throw untyped('java.io.IOException');
      },
    },
  };

  return {
    library: { ...NFC_CONSTANTS, default: manager },
    hardware,
    sheets,
    isOpen: () => session !== null,
    isReaderModeOn: () => registration?.isReaderModeEnabled === true,
    /** Serves the waiting session, or else the next. A glancing tap is seen, then gone. */
    tap(chip: Chip, { glancing = false } = {}) {
      offered = Object.assign(chip, { inField: !glancing });
      isTagReported = session === null;
      detect();
    },
    /** The user presses Cancel on the iOS sheet. */
    pressCancel: () => end(new NfcError.UserCancel()),
  };
}
