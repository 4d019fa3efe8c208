import type { Client } from '@debris/client/client';
import type { Setup } from '@debris/core/setup/rows';
import type { Ticket } from '@debris/core/tickets/ticket';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClient } from './client-context';
import { useFocusedStore } from './use-focused-store';

type Id = string | null | undefined;

/** `read` must give the same object until the data changes, as the client's getters do. */
export function useData<Value>(read: (data: Client['data']) => Value): Value {
  const { data } = useClient();
  return useStore(data.store, () => read(data));
}

/** For screens that need an open project. */
export function useSetup(): Setup {
  const setup = useData((data) => data.setup());
  if (!setup) throw new Error('No project is open');
  return setup;
}

export const useProject = () => useSetup().project;
export const useBoundary = () => useData((data) => data.boundary());
export const useTruck = (id: Id) => useData((data) => (id ? data.truck(id) : null));
export const useTrucks = () => useData((data) => data.trucks());
export const useTicket = (id: Id) => useData((data) => (id ? data.ticket(id) : null));
export const useTrips = (truckId: string) => useData((data) => data.trips(truckId));
export const useFacts = (id: string) => useData((data) => data.facts(id));
export const useSyncState = (id: string) => useData((data) => data.syncState(id));

/** Updates only while the screen is focused. */
export function useTickets(): readonly Ticket[] {
  const { data } = useClient();
  return useFocusedStore(data.store, data.tickets);
}

export const useDataStatus = () =>
  useStore(
    useClient().data.store,
    useShallow(({ loading, partial }) => ({ loading, partial })),
  );
