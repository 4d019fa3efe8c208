import type { LinkingOptions } from '@react-navigation/native';
import type { Route, StackParams } from './route';
import { isTab } from './tabs';

const pathsOf = (routes: Route[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export function linkingOf(routes: Route[]): LinkingOptions<StackParams> {
  const screens = {
    Home: { screens: pathsOf(routes.filter(({ name }) => isTab(name))) },
    ...pathsOf(routes.filter(({ name }) => !isTab(name))),
  };
  return { prefixes: [], config: { initialRouteName: 'Home', screens } };
}
