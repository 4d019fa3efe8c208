import {
  findFocusedRoute,
  getStateFromPath,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { usePorts } from '../app/client-context';
import { useSession } from '../app/use-session';
import { ALL_ROUTES } from './all-routes';
import type { Route, StackParams } from './route';
import { isTab } from './tabs';

const pathsOf = (routes: Route[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const LINKING: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: pathsOf(ALL_ROUTES.filter(({ name }) => isTab(name))) },
      ...pathsOf(ALL_ROUTES.filter(({ name }) => !isTab(name))),
    },
  },
};

/** Ties screens to the address bar. A link opened before sign-in is followed once a project is. */
export function useLinking() {
  const { usesUrls } = usePorts();
  const inProject = useSession().current !== null;
  const ref = useNavigationContainerRef<StackParams>();
  const waiting = useRef(usesUrls && !inProject ? location.pathname + location.search : null);

  useEffect(() => {
    if (!inProject || !waiting.current) return;
    const state = getStateFromPath(waiting.current, LINKING.config);
    waiting.current = null;
    const target = state && findFocusedRoute(state)?.name;
    if (ALL_ROUTES.some(({ name, when }) => name === target && !when)) ref.resetRoot(state);
  }, [inProject, ref]);

  return { ref, linking: usesUrls ? LINKING : undefined };
}
