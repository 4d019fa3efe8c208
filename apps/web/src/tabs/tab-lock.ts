import { SECOND } from '@debris/core/time';

/** A suspended tab never answers. Stealing its lock is safe, because storage rejects its writes. */
const OWNER_TIMEOUT = 3 * SECOND;

type Message = 'request' | 'force' | 'editing';

export interface TabOwner {
  /** Whether stopping now would lose typed text. */
  isEditing(): boolean;
  /** Resolves once this tab has stored its work and stopped. */
  stop(): Promise<void>;
}

export interface TabClaim {
  name: string;
  /** Take over even from a tab that has an unfinished form. */
  force: boolean;
  start(): Promise<TabOwner>;
}

/**
 * Takes the lock from whichever tab has it, runs `start`, and holds the lock until another tab
 * requests it. Resolves on release, or at once if the owner has an unfinished form.
 */
export async function runWithTabLock({
  name,
  force,
  start,
}: TabClaim): Promise<'moved' | 'editing'> {
  const channel = new BroadcastChannel(name);
  const sendMessage = (message: Message) => channel.postMessage(message);
  const controller = new AbortController();
  const { signal } = controller;
  const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const timer = setTimeout(() => controller.abort('timeout'), OWNER_TIMEOUT);
  let ownership: Promise<void> | undefined;
  let requestRelease = () => {};
  const releaseRequested = new Promise<void>((resolve) => (requestRelease = resolve));

  async function runAsOwner() {
    clearTimeout(timer);
    // Nothing has been typed yet, so a request during start-up is never refused.
    channel.onmessage = ({ data }: MessageEvent<Message>) => data !== 'editing' && requestRelease();
    const owner = await start();
    channel.onmessage = ({ data }: MessageEvent<Message>) => {
      if (data === 'request' && owner.isEditing()) sendMessage('editing');
      else if (data !== 'editing') requestRelease();
    };
    await releaseRequested;
    await owner.stop();
  }

  /** Resolves when the lock is released or stolen, or the request is rejected. */
  function holdLock(options: LockOptions) {
    const request = navigator.locks.request(name, options, async () => {
      if (options.signal?.aborted) return;
      ownership = runAsOwner();
      await ownership;
    });
    return Promise.allSettled([request]);
  }

  try {
    channel.onmessage = ({ data }: MessageEvent<Message>) =>
      data === 'editing' && controller.abort('editing');
    sendMessage(force ? 'force' : 'request');
    // Chromium ignores an abort that closely follows a page's first request, and leaves it queued.
    await Promise.race([holdLock({ signal }), aborted]);
    if (signal.reason === 'editing') return 'editing';
    if (!ownership) await holdLock({ steal: true });
    if (!ownership) throw new Error(`The browser rejected the request for lock "${name}"`);
    requestRelease();
    await ownership;
    return 'moved';
  } finally {
    clearTimeout(timer);
    channel.close();
  }
}
