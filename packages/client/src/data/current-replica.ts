import { LIMITS } from '@debris/core/limits';
import type { Setup } from '@debris/core/setup/rows';
import { SECOND } from '@debris/core/time';
import { createStore } from 'zustand/vanilla';
import type { Outbox } from '../outbox/outbox';
import { sameScope } from '../outbox/progress';
import type { ClientPorts } from '../ports';
import type { Stop } from '../ports/clock';
import type { Account } from '../session/account';
import { openReplica, type Replica } from './replica';

interface DataState {
  /** Goes up whenever anything in the project may have changed. */
  revision: number;
  /** Null until the first page has been pulled. */
  setup: Setup | null;
  /** The lists are still filling. */
  loading: boolean;
  /** Older tickets are only on the server. */
  partial: boolean;
}

/** The first screen renders before the lists are derived. */
const WARM_AFTER = SECOND;

/** Keeps the chosen project's replica open, and none while nobody is signed in. */
export function followProject(
  ports: Pick<ClientPorts, 'storage' | 'clock'>,
  account: Account,
  outbox: Outbox,
) {
  let replica: Replica | null = null;
  let stopWarming: Stop | undefined;
  const store = createStore<DataState>(() => describe(0));

  function describe(revision: number): DataState {
    const whole = replica?.lists.isFilled() ? replica : null;
    return {
      revision,
      setup: replica?.view.setup() ?? null,
      loading: replica !== null && !whole?.isFilled(),
      partial: whole !== null && whole.records.ticketCount() >= LIMITS.recentTickets,
    };
  }
  const publish = () => store.setState(({ revision }) => describe(revision + 1));

  function close() {
    stopWarming?.();
    replica?.close();
    replica = null;
  }

  function follow() {
    const { current, serverUrl } = account.store.getState();
    if (current?.memberId === replica?.memberId) return;
    close();
    if (current) {
      const scope = { server: serverUrl, projectId: current.project.id };
      replica = openReplica({ ports, outbox, scope, memberId: current.memberId, publish });
      stopWarming = ports.clock.after(WARM_AFTER, () => void replica?.lists.warm());
    }
    publish();
  }

  follow();
  const stops = [
    close,
    account.store.subscribe(follow),
    outbox.changes.subscribe(({ entries }) => {
      if (!replica) return;
      const { scope, touchAll } = replica;
      touchAll(entries.filter((entry) => sameScope(entry, scope)));
      publish();
    }),
  ];

  return { store, publish, get: () => replica, stop: () => stops.forEach((stop) => stop()) };
}
export type CurrentReplica = ReturnType<typeof followProject>;
