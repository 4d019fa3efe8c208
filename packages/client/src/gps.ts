import { judgeGps, type Gps, type GpsWatch, type LocationAccess } from '@debris/core/places/gps';
import { MINUTE, SECOND } from '@debris/core/time';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import type { ClientPorts } from './ports';
import type { Stop } from './ports/clock';

interface Ports extends Pick<ClientPorts, 'location' | 'clock'> {
  system: Pick<ClientPorts['system'], 'onForeground'>;
}

/** The receiver stays on between screens, since a cold fix can take minutes without signal. */
const LINGER = MINUTE;

/** One watch of the phone's position, shared by every screen that wants it. */
export function createGpsWatcher({ location, clock, system }: Ports) {
  const seen: GpsWatch = { access: null, fix: null, startedAt: clock.now() };
  const store = createStore(() => ({ gps: judgeGps(seen, clock.now()) }));
  const watchers = new Set<object>();
  const running: Partial<Record<'fixes' | 'tick' | 'foreground' | 'linger', Stop>> = {};

  function end(...names: (keyof typeof running)[]) {
    for (const name of names) {
      running[name]?.();
      delete running[name];
    }
  }
  const stop = () => end('fixes', 'tick', 'foreground', 'linger');

  function current(): Gps {
    // Otherwise a clock that is set back would stretch the wait for a fix by as much.
    seen.startedAt = Math.min(seen.startedAt, clock.now());
    const gps = judgeGps(seen, clock.now());
    if (!dequal(gps, store.getState().gps)) store.setState({ gps });
    return store.getState().gps;
  }

  function tick() {
    running.tick = clock.after(SECOND, tick);
    current();
  }

  async function check(asking: Promise<LocationAccess>) {
    const access = await asking.catch(() => 'denied' as const);
    if (!running.tick) return;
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
      if (running.tick) void check(location.access());
      else {
        seen.startedAt = clock.now();
        // The user may be coming back from the system's settings.
        running.foreground = system.onForeground(() => void check(location.access()));
        tick();
        void check(location.requestAccess());
      }
      return () => {
        const wasLast = watchers.delete(watcher) && watchers.size === 0;
        if (wasLast && running.tick) running.linger = clock.after(LINGER, stop);
      };
    },

    /** Asks for permission again and starts the wait for a fix over. */
    retry(): void {
      end('fixes');
      void check(location.requestAccess());
    },
  };
}
export type GpsWatcher = ReturnType<typeof createGpsWatcher>;
