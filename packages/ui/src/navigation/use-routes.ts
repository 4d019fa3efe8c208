import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../app/client-context';
import { useCan } from '../app/use-session';
import type { MenuName, Route } from './route';

/** Screens list one another through this, since importing every route would import themselves. */
export const RoutesContext = createContext<readonly Route[]>([]);

export function useMayOpen(): (route: Route) => boolean {
  const can = useCan();
  const isServerAdmin = useStore(useClient().session.store, ({ user }) => user?.isServerAdmin);
  return ({ needs }) => !needs || (needs === 'serverAdmin' ? isServerAdmin === true : can(needs));
}

/** The entries of a menu that this user may open. */
export function useMenu(menuName: MenuName) {
  const mayOpen = useMayOpen();
  return use(RoutesContext)
    .filter(mayOpen)
    .flatMap(({ name, title, menu }) =>
      menu?.in.includes(menuName) ? [{ name, title, ...menu }] : [],
    )
    .sort((a, b) => a.order - b.order);
}
