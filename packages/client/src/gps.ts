import { judgeGps, type Gps, type GpsWatch, type LocationAccess } from '@debris/core/places/gps';
import { MINUTE, SECOND } from '@debris/core/time';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import type { ClientPorts } from './ports';
import type { Stop } from './ports/clock';

/** The receiver stays on between screens, since a cold fix can take minutes without signal. */
const LINGER = MINUTE;

/** One watch of the phone's position, shared by every screen that wants it. */
export function createGpsWatcher({ location, clock }: Pick<ClientPorts, 'location' | 'clock'>) {
  const seen: GpsWatch = { access: null, fix: null, startedAt: clock.now() };
  const store = createStore(() => ({ gps: judgeGps(seen, clock.now()) }));
  const watchers = new Set<object>();
  const running: Partial<Record<'fixes' | 'tick' | 'linger', Stop>> = {};
  let questions = 0;

  function end(...names: (keyof typeof running)[]) {
    for (const name of names) {
      running[name]?.();
      delete running[name];
    }
  }
  const stop = () => end('fixes', 'tick', 'linger');

  function current(): Gps {
    // Otherwise a clock that is set back would stretch the wait for a fix by as much.
    seen.startedAt = Math.min(seen.startedAt, clock.now());
    const gps = judgeGps(seen, clock.now());
    if (!dequal(gps, store.getState().gps)) store.setState({ gps });
    return store.getState().gps;
  }

  function tick() {
    running.tick = clock.after(SECOND, tick);
    // Android's quick settings switch location on and off without the app hearing of it.
    if (questions === 0) void check(location.access());
    current();
  }

  async function check(asking: Promise<LocationAccess>) {
    questions++;
    const access = await asking.catch(() => 'denied' as const);
    // While the system's prompt is open, the permission reads as denied.
    if (--questions > 0 || !running.tick) return;
    if (access !== seen.access) end('fixes');
    seen.access = access;
    if (access === 'denied' || access === 'servicesOff') seen.fix = null;
    else if (!running.fixes) {
      seen.startedAt = clock.now();
      running.fixes = location.watch((fix) => {
        seen.fix = fix;
        current();
      });
    }
    current();
  }

  return {
    store,
    current,
    stop,

    watch(): Stop {
      const watcher = {};
      watchers.add(watcher);
      end('linger');
      if (!running.tick) {
        seen.startedAt = clock.now();
        void check(location.requestAccess());
        tick();
      }
      return () => {
        const wasLast = watchers.delete(watcher) && watchers.size === 0;
        if (wasLast && running.tick) running.linger = clock.after(LINGER, stop);
      };
    },

    /** Resolves with the first state other than `searching`. The caller must hold a `watch`. */
    waitForResult(): Promise<Gps> {
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(checkState);
        function checkState() {
          const gps = current();
          if (gps.state === 'searching') return;
          unsubscribe();
          resolve(gps);
        }
        checkState();
      });
    },

    /** Asks for permission again and starts the wait for a fix over. */
    retry(): void {
      end('fixes');
      void check(location.requestAccess());
    },
  };
}
