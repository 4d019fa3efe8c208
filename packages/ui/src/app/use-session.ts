import { can, type Action } from '@debris/core/permissions';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useClient } from './client-context';

export const useSession = () => useStore(useClient().session.store);

/** For screens that need an open project. */
export function useMembership() {
  const current = useStore(useClient().session.store, (session) => session.current);
  if (!current) throw new Error('No project is open');
  return current;
}

export function useCan(): (action: Action) => boolean {
  const role = useStore(useClient().session.store, (session) => session.current?.role);
  return useCallback((action) => role !== undefined && can(role, action), [role]);
}
