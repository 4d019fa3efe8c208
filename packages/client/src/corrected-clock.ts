import type { Envelope } from '@debris/core/facts/envelope';
import { CLOCK_TOLERANCE } from '@debris/core/facts/history';
import { MINUTE, SECOND } from '@debris/core/time';
import type { ClientPorts } from './ports';
import { paired } from './storage/paired';
import { tryWrite } from './storage/section';

type Meeting = Pick<Envelope, 'offset' | 'syncedAt'>;

/** The phone's two clocks may part by this much without anyone having set one. */
const DRIFT = 5 * SECOND;
/** Shorter sleeps are so common that one would soon match a small offset by chance. */
const LONG_SLEEP = 30 * MINUTE;

/** The server's time, as well as this phone can know it. */
export function createCorrectedClock({ clock, storage }: Pick<ClientPorts, 'clock' | 'storage'>) {
  const saved = paired<Meeting>(storage, 'meeting');
  const meeting = () => saved.get() ?? { offset: 0, syncedAt: 0 };
  let lead = clock.now() - clock.elapsed();
  /** How far the clock was seen to be set back since the last meeting. */
  let setBack = 0;

  function remember(next: Meeting) {
    setBack = 0;
    tryWrite(() => saved.set(next));
  }

  // A jump back can only be someone setting the clock. A jump forward looks just like sleep, so it
  // is taken for a change only when it undoes a known error. The server flags whatever is left.
  function allowFor(jump: number) {
    const { offset, syncedAt } = meeting();
    const putRight = Math.abs(jump - offset - setBack) < DRIFT && (jump < 0 || jump > LONG_SLEEP);
    if (putRight) remember({ offset: 0, syncedAt });
    else if (jump < 0) setBack -= jump;
    else if (jump > setBack - CLOCK_TOLERANCE) setBack = 0;
  }

  /** The times that a fact recorded now carries. */
  function stamp(): Meeting & { at: number } {
    const at = Math.round(clock.now());
    const jump = Math.round(at - clock.elapsed() - lead);
    lead += jump;
    if (Math.abs(jump) > DRIFT) allowFor(jump);
    const { offset, syncedAt } = meeting();
    return { at, offset: offset + setBack, syncedAt };
  }

  function now(): number {
    const { at, offset } = stamp();
    return at + offset;
  }

  return {
    stamp,
    now,
    /**
     * The server read its clock somewhere between `askedAt` (from `now`) and this moment. The offset
     * moves only as far as that requires, so a slow reply cannot spoil what a quick one measured.
     */
    meet(serverTime: number, askedAt: number = now()): void {
      const { at, offset } = stamp();
      const least = serverTime - at;
      const most = least + Math.max(0, at + offset - askedAt);
      remember({ offset: Math.min(Math.max(offset, least), most), syncedAt: serverTime });
    },
  };
}
export type CorrectedClock = ReturnType<typeof createCorrectedClock>;
