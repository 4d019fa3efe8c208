import { waitForDelay, type Clock } from '@debris/client/ports/clock';
import { TagError, type TagPort } from '@debris/client/ports/tags';
import type { NfcTech } from 'react-native-nfc-manager';
import { openHeldTag } from './held-tag';
import { mapErrors, type NfcLibrary } from './nfc-library';

interface Libraries {
  nfc: NfcLibrary;
  Platform: { OS: string };
  clock: Clock;
}

/** iOS rejects a new session for two or three seconds after the previous one. */
const BUSY_RETRIES = 4;
const BUSY_RETRY_DELAY_MS = 1000;
const CANCEL_RETRY_DELAY_MS = 100;
/** Limits how often Android rereads a tag that stays in range. */
const REREAD_DELAY_MS = 1000;

/** Truck tags over the phone's NFC reader. The client opens one session at a time. */
export function createNfcTags({ nfc, Platform, clock }: Libraries): TagPort {
  const { default: manager, NfcAdapter } = nfc;
  const ios = Platform.OS === 'ios';
  let started = false;

  /**
   * Reader mode stays on between sessions, or Android would open its own tag viewer over the ticket
   * form. Restarting it makes Android report a tag that is already in range.
   */
  const restartReaderMode = () =>
    Promise.all([
      manager.unregisterTagEvent(),
      manager.registerTagEvent({
        isReaderModeEnabled: true,
        readerModeFlags:
          NfcAdapter.FLAG_READER_NFC_A |
          NfcAdapter.FLAG_READER_NFC_V |
          // The system sound plays on contact, before a write has finished.
          NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
      }),
    ]);

  async function requestTag(
    prompt: string,
    signal: AbortSignal,
    retriesLeft = BUSY_RETRIES,
  ): Promise<NfcTech | null> {
    if (!started) await mapErrors(nfc, manager.start());
    started = true;
    if (!ios) await mapErrors(nfc, restartReaderMode());
    if (signal.aborted) throw new TagError('cancelled');
    const { Ndef, NdefFormatable } = nfc.NfcTech;
    const request = manager.requestTechnology(ios ? [Ndef] : [Ndef, NdefFormatable], {
      alertMessage: prompt,
    });
    return mapErrors(nfc, request).catch(async (error: TagError) => {
      if (error.fault !== 'busy' || retriesLeft === 0) throw error;
      await manager.cancelTechnologyRequest();
      await waitForDelay(clock, BUSY_RETRY_DELAY_MS);
      return requestTag(prompt, signal, retriesLeft - 1);
    });
  }

  async function waitForTag(prompt: string, signal: AbortSignal): Promise<NfcTech | null> {
    const request = requestTag(prompt, signal);
    const settled = Promise.allSettled([request]);
    await Promise.race([settled, new Promise((abort) => signal.addEventListener('abort', abort))]);
    if (!signal.aborted) return request;
    // On Android a cancel can reach native code before its request, which then never settles.
    do await manager.cancelTechnologyRequest();
    while (!(await Promise.race([settled, waitForDelay(clock, CANCEL_RETRY_DELAY_MS)])));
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
        return await work(await openHeldTag(nfc, tech));
      } catch (error) {
        // A plain cancel would make the system sheet show success.
        if (ios && tech) await manager.invalidateSessionWithErrorIOS('Try again').catch(() => {});
        throw error;
      } finally {
        await manager.cancelTechnologyRequest();
        if (!ios && tech !== undefined) await waitForDelay(clock, REREAD_DELAY_MS);
      }
    },
  };
}
