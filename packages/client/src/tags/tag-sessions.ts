import { MINUTE } from '@debris/core/time';
import type { ClientPorts } from '../ports';
import { TagError, type HeldTag } from '../ports/tags';
import { TagRefusal, type TagPurpose } from './tag-faults';

export const TAG_PROMPTS: Record<TagPurpose, string> = {
  read: 'Hold phone to tag',
  write: 'Hold phone to tag until it is written',
};

/** The limit that iOS sets. Android has none, and a forgotten write must not wait for any truck. */
const WRITE_WAIT = MINUTE;

/** The app's one lock on the NFC reader. */
export function createTagSessions({ tags, clock }: Pick<ClientPorts, 'tags' | 'clock'>) {
  let closed: Promise<void> = Promise.resolve();
  const latest: Partial<Record<TagPurpose, AbortController>> = {};

  /**
   * A session takes over from a waiting read, and a write from a waiting write too. It answers as
   * soon as `use` has, though the lock is held until the reader closes, a second later on Android.
   */
  return function withTag<T>(
    purpose: TagPurpose,
    signal: AbortSignal | undefined,
    use: (tag: HeldTag) => Promise<T>,
  ): Promise<T> {
    latest.read?.abort();
    latest[purpose]?.abort();
    const controller = (latest[purpose] = new AbortController());
    const cancel = () => controller.abort();
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);

    return new Promise<T>((resolve, reject) => {
      async function run() {
        const state = await tags.state();
        if (controller.signal.aborted) throw new TagError('cancelled');
        if (state !== 'ready') throw new TagRefusal(state);
        const giveUp = () => {
          reject(new TagError('timeout'));
          cancel();
        };
        const stopTimer = purpose === 'write' ? clock.after(WRITE_WAIT, giveUp) : null;
        try {
          await tags.withTag(TAG_PROMPTS[purpose], controller.signal, (tag) => {
            stopTimer?.();
            const outcome = use(tag);
            outcome.then(resolve, reject);
            return outcome;
          });
        } finally {
          stopTimer?.();
        }
      }
      closed = closed
        .then(run)
        .catch(reject)
        .finally(() => signal?.removeEventListener('abort', cancel));
    });
  };
}
