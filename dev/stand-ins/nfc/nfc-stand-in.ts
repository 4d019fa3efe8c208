import { TagError, type HeldTag, type NfcState, type TagPort } from '@debris/client/ports/tags';
import { TAG_PROMPTS } from '@debris/client/tags/tag-sessions';
import type { SimulatedTag } from './simulated-tag';

interface Presented {
  tag: SimulatedTag;
  stays: boolean;
  /** A tag that stays is read once, or it would set Scan off again and again. */
  wasRead: boolean;
  done(): void;
}

/** A tag port, with controls for what is held to the phone. */
export function createNfcStandIn() {
  const listeners = new Set<() => void>();
  let state: NfcState = 'ready';
  let presented: Presented | null = null;
  let waiting: string | null = null;
  let tearNext = false;

  const changed = () => listeners.forEach((listener) => listener());

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** Resolves when a session has finished with the tag, or it is taken away. */
  const present = (tag: SimulatedTag | null, stays: boolean) =>
    new Promise<void>((done) => {
      presented?.done();
      presented = tag && { tag, stays, wasRead: false, done };
      changed();
    });

  function connect(tag: SimulatedTag): HeldTag {
    let lost = false;
    return {
      uid: tag.uid,
      formatted: tag.formatted,
      status: async () => ({ writable: tag.writable, capacity: tag.capacity }),
      async read() {
        if (lost) throw new TagError('tagLost');
        return tag.text ? { is: 'text', text: tag.text } : { is: 'blank' };
      },
      async write(text) {
        [lost, tearNext] = [tearNext, false];
        Object.assign(tag, { formatted: true, text: lost ? '' : text });
        changed();
        if (lost) throw new TagError('tagLost');
      },
    };
  }

  function waitForTag(prompt: string, signal: AbortSignal): Promise<Presented> {
    return new Promise((resolve, reject) => {
      function look() {
        const reading = prompt === TAG_PROMPTS.read;
        const inReach = reading && presented?.wasRead ? null : presented;
        if (signal.aborted) reject(new TagError('cancelled'));
        else if (state !== 'ready') reject(new TagError('off'));
        else if (inReach) {
          inReach.wasRead ||= reading;
          if (!inReach.stays) presented = null;
          resolve(inReach);
        } else return;
        stop();
        signal.removeEventListener('abort', look);
        waiting = null;
      }
      const stop = subscribe(look);
      signal.addEventListener('abort', look);
      waiting = prompt;
      changed();
    });
  }

  const port: TagPort = {
    state: async () => state,
    showsSheet: false,
    openSettings: null,
    async withTag(prompt, signal, work) {
      let served: Presented | undefined;
      try {
        served = await waitForTag(prompt, signal);
        return await work(connect(served.tag));
      } finally {
        served?.done();
        changed();
      }
    },
  };

  return {
    port,
    subscribe,
    state: () => state,
    setState(next: NfcState) {
      state = next;
      changed();
    },
    /** Serves the session that is waiting, or else the next one. */
    tap: (tag: SimulatedTag) => present(tag, false),
    /** Keeps the tag on the phone: it serves every write, and one read. */
    hold: (tag: SimulatedTag) => present(tag, true),
    remove: () => void present(null, false),
    held: () => presented?.tag ?? null,
    /** The prompt of the session that is waiting for a tag. */
    waiting: () => waiting,
    /** The next write fails halfway, which leaves a tag blank. */
    tearNextWrite: () => void (tearNext = true),
  };
}
