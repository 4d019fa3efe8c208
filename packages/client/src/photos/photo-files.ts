import { DAY } from '@debris/core/time';
import type { Drafts } from '../drafts';
import { RESEND_WINDOW, type Outbox } from '../outbox/outbox';
import type { ClientPorts } from '../ports';
import { eachInSlices } from '../slices';
import { parseStored, section, tryWrite } from '../storage/section';

/** How long a photo stays on the phone after each thing that can happen to it. */
const KEPT_FOR = { taken: RESEND_WINDOW, sent: RESEND_WINDOW + DAY, fetched: 3 * DAY };

interface Note {
  was: keyof typeof KEPT_FOR;
  at: number;
}

/** Knows why each photo file is on the phone, and deletes those that nothing needs any more. */
export function createPhotoFiles(
  { storage, photos, clock }: Pick<ClientPorts, 'storage' | 'photos' | 'clock'>,
  outbox: Outbox,
  drafts: Drafts,
) {
  const notes = section(storage.stores.own, 'photo');
  const noteOn = (id: string) => parseStored<Note>(notes.get(id));
  const isUnsent = (id: string) => outbox.photos.uploads.has(id);
  let sweptAt = -Infinity;

  async function remove(id: string) {
    await photos.delete(id);
    notes.delete(id);
  }

  return {
    note(id: string, was: Note['was'], at: number): void {
      tryWrite(() => notes.set(id, JSON.stringify({ was, at })));
    },

    /** Restarts the retention period of a downloaded photo, at most once a day. */
    renewDownload(id: string, now: number): void {
      const note = noteOn(id);
      if (note?.was !== 'fetched' || now - note.at < DAY) return;
      tryWrite(() => notes.set(id, JSON.stringify({ ...note, at: now })));
    },

    /** Does nothing to a photo that a saved fact cites. */
    async discard(id: string): Promise<void> {
      if (noteOn(id)?.was === 'taken' && !isUnsent(id)) await Promise.allSettled([remove(id)]);
    },

    /** Runs after a sync, when `now` can be trusted and any resending has been queued. */
    async sweep(now: number): Promise<void> {
      if (now - sweptAt < DAY) return;
      sweptAt = now;
      const expired: string[] = [];
      await eachInSlices(clock, notes.keys(), (id) => {
        const note = noteOn(id);
        if (note && now - note.at > KEPT_FOR[note.was]) expired.push(id);
      });
      for (const id of expired) {
        if (!isUnsent(id) && !drafts.mention(id)) await Promise.allSettled([remove(id)]);
      }
    },
  };
}
export type PhotoFiles = ReturnType<typeof createPhotoFiles>;
