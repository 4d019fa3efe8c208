import { SECOND } from '@debris/core/time';
import type { PrinterLink } from '../ports/printer';
import type { Watchdog } from './watchdog';

const ATT_HEADER = 3;
const SMALLEST_PIECE = 20;
const LARGEST_PIECE = 180;
const REPLY_WAIT = 2 * SECOND;

/** Turns a link that moves small pieces into commands and their replies. */
export function openChannel(link: PrinterLink, watchdog: Watchdog) {
  const pieceSize = Math.max(SMALLEST_PIECE, Math.min(link.mtu - ATT_HEADER, LARGEST_PIECE));

  /** No piece is ever sent twice: one whose acknowledgement was lost may have arrived. */
  async function send(text: string, beforePiece?: (isLast: boolean) => Promise<void>) {
    const bytes = new TextEncoder().encode(text);
    for (let at = 0; at < bytes.length; at += pieceSize) {
      await beforePiece?.(at + pieceSize >= bytes.length);
      await watchdog.guard(link.write(bytes.subarray(at, at + pieceSize)));
    }
  }

  /** Null on silence. Whatever else arrives, such as a late answer to another query, is skipped. */
  async function ask(query: string, reply: RegExp): Promise<RegExpExecArray | null> {
    let received = '';
    let stop = () => {};
    const answered = new Promise<RegExpExecArray>((resolve) => {
      stop = link.onData((bytes) => {
        received += String.fromCharCode(...bytes);
        const match = reply.exec(received);
        if (match) resolve(match);
      });
    });
    try {
      await send(query);
      return await watchdog.within(REPLY_WAIT, answered);
    } finally {
      stop();
    }
  }

  return { send, ask };
}

export type Channel = ReturnType<typeof openChannel>;
