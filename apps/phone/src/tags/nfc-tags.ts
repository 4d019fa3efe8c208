import type { Clock } from '@debris/client/ports/clock';
import { TagError, type TagPort } from '@debris/client/ports/tags';
import type { NfcTech } from 'react-native-nfc-manager';
import { heldTag } from './held-tag';
import { named, type NfcLibrary } from './nfc-library';

interface Libraries {
  nfc: NfcLibrary;
  Platform: { OS: string };
  clock: Clock;
}

/** iOS refuses a new session for two or three seconds after the last. */
const BUSY_RETRIES = 4;
const BUSY_PAUSE_MS = 1000;
const CANCEL_AGAIN_MS = 100;

/** Truck tags over the phone's NFC reader. The client opens one session at a time. */
export function createNfcTags({ nfc, Platform, clock }: Libraries): TagPort {
  const { default: manager, NfcAdapter } = nfc;
  const ios = Platform.OS === 'ios';
  let started = false;

  const pause = (ms: number) => new Promise<void>((resolve) => clock.after(ms, resolve));

  async function request(
    prompt: string,
    signal: AbortSignal,
    retries = BUSY_RETRIES,
  ): Promise<NfcTech | null> {
    if (!started) await named(nfc, manager.start());
    started = true;
    if (signal.aborted) throw new TagError('cancelled');
    const { Ndef, NdefFormatable } = nfc.NfcTech;
    const requested = manager.requestTechnology(ios ? [Ndef] : [Ndef, NdefFormatable], {
      alertMessage: prompt,
      // Without reader mode each tag pauses and resumes the app. The system's chime would sound
      // on contact, which tells a monitor to move away before the write is done.
      isReaderModeEnabled: true,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_V |
        NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
    });
    return named(nfc, requested).catch(async (error: TagError) => {
      if (error.fault !== 'busy' || retries === 0) throw error;
      await manager.cancelTechnologyRequest();
      await pause(BUSY_PAUSE_MS);
      return request(prompt, signal, retries - 1);
    });
  }

  async function waitForTag(prompt: string, signal: AbortSignal): Promise<NfcTech | null> {
    const requested = request(prompt, signal);
    const settled = Promise.allSettled([requested]);
    await Promise.race([settled, new Promise((abort) => signal.addEventListener('abort', abort))]);
    if (!signal.aborted) return requested;
    // On Android a cancel can overtake the request that it was meant for, which then waits for ever.
    do await manager.cancelTechnologyRequest({ delayMsAndroid: 0 });
    while (!(await Promise.race([settled, pause(CANCEL_AGAIN_MS)])));
    throw new TagError('cancelled');
  }

  return {
    showsSheet: ios,
    openSettings: ios ? null : () => void manager.goToNfcSetting().catch(() => {}),

    async state() {
      // Android's `isSupported` fails while the app has no activity; `isEnabled` can tell even then.
      if (!(await manager.isSupported().catch(() => true))) return 'absent';
      return (await manager.isEnabled().catch(() => false)) ? 'ready' : 'off';
    },

    async withTag(prompt, signal, work) {
      let tech: NfcTech | null | undefined;
      try {
        tech = await waitForTag(prompt, signal);
        return await work(await heldTag(nfc, tech));
      } catch (error) {
        // Closed in the usual way, the system's sheet would show a tick.
        if (ios && tech) await manager.invalidateSessionWithErrorIOS('Try again').catch(() => {});
        throw error;
      } finally {
        await manager.cancelTechnologyRequest();
      }
    },
  };
}
