import type { Action } from '@debris/core/permissions';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/**
 * Every screen's parameters. Each feature adds its own from its routes file. They pass through the
 * address bar, so they are strings.
 */
export interface RouteParams {
  Home: NavigatorScreenParams<TabParams> | undefined;
}

export type TabParams = {
  /** The id is of the row that a wide window shows beside the list. */
  Tickets: { ticketId?: string } | undefined;
  Trucks: { truckId?: string } | undefined;
  Scan: undefined;
  Map: undefined;
  Settings: undefined;
};

export type StackParams = { [Name in keyof RouteParams]: RouteParams[Name] };
type AllParams = StackParams & TabParams;
export type RouteName = keyof AllParams;

export interface ScreenProps<Name extends RouteName> {
  params: AllParams[Name];
}

export type MenuName = 'signIn' | 'projects' | 'settings' | 'manage' | 'office';

interface RouteRules<Params = never> {
  title: string;
  /** Overrides `title`. Unlike `setOptions`, it does not render the whole navigator twice. */
  getTitle?(params: Params): string | undefined;
  /** Its address, such as `trucks/:truckId`. Other parameters go in the query. */
  path: string;
  /** Unless it says otherwise, a screen needs an open project. */
  when?: 'always' | 'signedOut' | 'signedIn';
  needs?: Action | 'serverAdmin';
  /** False for a screen that draws its own. */
  header?: false;
  /** Lists it under its title. Lower orders come first. */
  menu?: { in: MenuName[]; icon: LucideIcon; order: number; hint?: string };
}

export interface Route extends RouteRules {
  name: RouteName;
  screen: ComponentType<{ params: never }>;
}

export function route<Name extends RouteName>(
  name: Name,
  screen: ComponentType<ScreenProps<Name>>,
  rules: RouteRules<AllParams[Name]>,
): Route {
  return { name, screen: screen as Route['screen'], ...rules };
}

export const useNav = () => useNavigation<NativeStackNavigationProp<StackParams>>();
