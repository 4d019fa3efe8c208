import type { PushItem } from '@debris/core/sync/wire';
import { MINUTE, SECOND } from '@debris/core/time';
import { toClientError } from '../client-error';
import { RETRIES } from '../outbox/progress';
import type { Stop } from '../ports/clock';
import { createLiveUpdates } from './live';
import type { Pass, SyncParts } from './pass';
import { createStages, type Extent } from './stages';
import { createSyncStatus } from './status';

const TICK = MINUTE;
const backoff = (failures: number) => Math.min(TICK / 2, SECOND * 2 ** (failures - 1));

/** A save is drawn before it is sent. */
const AFTER_SAVE = 150;
/** These follow a save that has just synced, so they need no pull. A print waits for its tag write. */
const FOLLOW_UPS: Partial<Record<PushItem['type'], number>> = {
  printed: 8 * SECOND,
  tagWritten: AFTER_SAVE,
  tagBound: AFTER_SAVE,
  placardPrinted: AFTER_SAVE,
};

/** Decides when to sync, and runs one sync at a time. */
export function createSync(parts: SyncParts) {
  const { ports, account, outbox, time } = parts;
  const { clock, network, system } = ports;
  const { store, waiting, succeeded } = createSyncStatus(parts);
  const live = createLiveUpdates(parts, () => void ifOnline('full'));
  const stages = createStages(parts, live.follow);
  const timers: Partial<Record<'tick' | Extent, Stop>> = {};
  let requests = new AbortController();
  let running: Promise<void> | null = null;
  let wanted: Extent | null = null;
  let failures = 0;
  let stopped = false;

  function schedule(timer: keyof typeof timers, ms: number): void {
    timers[timer]?.();
    if (!stopped)
      timers[timer] = clock.after(ms, () => void ifOnline(timer === 'push' ? timer : 'full'));
  }

  async function runPass(extent: Extent): Promise<void> {
    const { signal } = requests;
    const server = account.store.getState().serverUrl;
    const pass: Pass = { server, signal, progressed: false, shouldYield: () => wanted !== null };
    timers.push?.();
    if (extent === 'full') timers.full?.();
    try {
      if (!(await stages.run(pass, extent))) wanted = 'full';
      else if (extent === 'full' || pass.progressed) succeeded(time.now());
      if (extent === 'full') failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      const { code, message } = toClientError(error);
      if (toClientError(error) !== error) ports.reporter.crash(error);
      store.setState({ problem: { code, message } });
      failures = pass.progressed ? 1 : failures + 1;
      if (failures <= RETRIES) schedule('tick', backoff(failures));
    }
  }

  async function runWhileWanted(): Promise<void> {
    // Lets `running` be set before any listener of the store can ask for another sync.
    await Promise.resolve();
    store.setState({ running: true });
    while (wanted && !stopped && account.token()) {
      const extent = wanted;
      wanted = null;
      await runPass(extent);
    }
    running = null;
    store.setState({ running: false });
  }

  function request(extent: Extent): Promise<void> {
    if (wanted !== 'full') wanted = extent;
    return (running ??= runWhileWanted());
  }

  async function ifOnline(extent: Extent): Promise<void> {
    if (extent === 'full') schedule('tick', TICK);
    // Reading the time each minute tells a changed clock apart from the sleeps around it.
    time.now();
    store.setState({ online: network.isOnline() });
    if (network.isOnline() && account.token()) await request(extent);
  }

  function scheduleAfterSave(type: PushItem['type']): void {
    // On a busy project every pull costs kilobytes, so only the tick pulls. Photos need a full pass.
    const hasPhotos = outbox.photos.uploads.size > 0;
    const skipsPull = type in FOLLOW_UPS || (live.isThrottled() && !hasPhotos);
    schedule(skipsPull ? 'push' : 'full', FOLLOW_UPS[type] ?? AFTER_SAVE);
  }

  function interrupt(): void {
    requests.abort();
    requests = new AbortController();
    live.stop();
    wanted = null;
    failures = 0;
    store.setState({ problem: null });
  }

  const stops = [
    network.onChange((online) => {
      if (online === store.getState().online) return;
      interrupt();
      store.setState({ online });
      if (online) void ifOnline('full');
    }),
    system.onForeground(() => {
      // A socket seldom survives the background, and may not say so.
      live.stop();
      void ifOnline('full');
    }),
    system.onBackgroundTurn(() => request('full')),
    outbox.changes.subscribe(({ saved }) => saved.forEach(scheduleAfterSave)),
    account.store.subscribe((now, before) => {
      const isNewSignIn = now.signIns !== before.signIns;
      if (isNewSignIn) {
        interrupt();
        stages.doubtAll();
      }
      if (isNewSignIn || now.memberships.length > before.memberships.length) stages.unblock();
      if (!isNewSignIn && now.current?.memberId === before.current?.memberId) return;
      live.stop();
      void ifOnline('full');
    }),
  ];
  schedule('full', AFTER_SAVE);
  schedule('tick', TICK);

  return {
    store,
    waiting,
    dismiss: outbox.notices.dismiss,

    /** Tries even if the system reports no connection. It never rejects. */
    syncNow(): Promise<void> {
      stages.unblock();
      return request('full');
    },

    stop(): void {
      stopped = true;
      interrupt();
      for (const stop of [...stops, ...Object.values(timers)]) stop();
    },
  };
}
