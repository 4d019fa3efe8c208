import { SECOND } from '@debris/core/time';

/** A sleeping tab never answers. Taking the lock from it is safe, since storage shuts it out. */
const WAIT_FOR_OWNER = 3 * SECOND;

type Message = 'ask' | 'insist' | 'editing';

export interface TabOwner {
  /** Whether stopping now would lose typed text. */
  isEditing(): boolean;
  /** Resolves once this tab has stored its work and stopped. */
  stop(): Promise<void>;
}

export interface TabClaim {
  name: string;
  /** Take over even from a tab that has an unfinished form. */
  insist: boolean;
  start(): Promise<TabOwner>;
}

/**
 * Takes the lock from whichever tab has it, runs `start`, and holds the lock until another tab
 * asks. Resolves when this tab's turn is over, or at once if the owner is in the middle of a form.
 */
export async function takeTurn({ name, insist, start }: TabClaim): Promise<'moved' | 'editing'> {
  const channel = new BroadcastChannel(name);
  const send = (message: Message) => channel.postMessage(message);
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort('asleep'), WAIT_FOR_OWNER);
  let turn: Promise<void> | undefined;
  let endTurn = () => {};
  const turnEnded = new Promise<void>((resolve) => (endTurn = resolve));

  async function own() {
    // Nothing has been typed yet, so a tab that asks during start-up is never refused.
    channel.onmessage = ({ data }: MessageEvent<Message>) => data !== 'editing' && endTurn();
    const owner = await start();
    channel.onmessage = ({ data }: MessageEvent<Message>) => {
      if (data === 'ask' && owner.isEditing()) send('editing');
      else if (data !== 'editing') endTurn();
    };
    await turnEnded;
    await owner.stop();
  }

  /** A request rejects when its wait is aborted, and when the lock is stolen from it. */
  const hold = (options: LockOptions) =>
    Promise.allSettled([navigator.locks.request(name, options, () => (turn = own()))]);

  try {
    channel.onmessage = ({ data }: MessageEvent<Message>) =>
      data === 'editing' && waiting.abort('editing');
    send(insist ? 'insist' : 'ask');
    await hold({ signal: waiting.signal });
    if (!turn && waiting.signal.reason === 'editing') return 'editing';
    if (!turn) await hold({ steal: true });
    if (!turn) throw new Error('The browser refused the lock.');
    endTurn();
    await turn;
    return 'moved';
  } finally {
    clearTimeout(timer);
    channel.close();
  }
}
