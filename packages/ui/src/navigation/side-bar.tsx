import { ROLE_LABELS } from '@debris/core/permissions';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../app/use-session';
import { Drawing } from '../kit/drawing';
import { Icon } from '../kit/icon';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { colors, size, space } from '../kit/theme';
import type { Route } from './route';
import { FIRST_TAB, TAB_ICONS, TABS } from './tabs';
import { RoutesContext, useMenu } from './use-routes';

interface Props {
  state: NavigationState;
  dispatch(action: NavigationAction): void;
}

/** Returns the entry whose path contains the topmost matching route of `state`, if there is one. */
function findActiveEntry(state: NavigationState, entryNames: string[], routes: readonly Route[]) {
  const getPath = (name: string) => `${routes.find((route) => route.name === name)?.path ?? ''}/`;
  return state.routes
    .flatMap(({ name }) => entryNames.filter((entry) => getPath(name).startsWith(getPath(entry))))
    .at(-1);
}

export function SideBar({ state, dispatch }: Props) {
  const { user, current } = useSession();
  const { bottom } = useSafeAreaInsets();
  const groups = [
    { title: 'Office', entries: useMenu('office') },
    { title: 'Manage', entries: useMenu('manage') },
  ].filter(({ entries }) => entries.length > 0);

  const routes = use(RoutesContext);
  const entryNames = groups.flatMap(({ entries }) => entries.map(({ name }) => name));
  const [home] = state.routes;
  const active =
    findActiveEntry(state, [...entryNames, 'Settings'], routes) ??
    (home && getFocusedRouteNameFromRoute(home)) ??
    (current && FIRST_TAB[current.role]);

  return (
    <View role="navigation" aria-label="Main" style={styles.bar}>
      <View style={styles.brand}>
        <Drawing of="truck" width={64} reversed />
        <Text kind="label" color="sheet">
          Debris Operations Field
        </Text>
      </View>
      <View style={styles.project}>
        <Text kind="strong" color="sheet" numberOfLines={2}>
          {current?.project.name ?? user?.email}
        </Text>
        <Text kind="hint" color="blueTint">
          {current ? ROLE_LABELS[current.role] : 'No project open'}
        </Text>
      </View>
      {current && (
        <ScrollView contentContainerStyle={{ paddingBottom: bottom + space.l }}>
          <View role="tablist" aria-orientation="vertical">
            {TABS.map((name) => (
              <Entry
                key={name}
                tab
                title={name}
                icon={TAB_ICONS[name]}
                active={name === active}
                onPress={() => dispatch(StackActions.popTo('Home', { screen: name }))}
              />
            ))}
          </View>
          {groups.map(({ title, entries }) => (
            <View key={title} role="group" aria-label={title}>
              <Text kind="label" color="blueTint" style={styles.group}>
                {title}
              </Text>
              {entries.map(({ name, ...entry }) => (
                <Entry
                  key={name}
                  {...entry}
                  active={name === active}
                  onPress={() => dispatch(CommonActions.navigate(name, undefined, { pop: true }))}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

interface EntryProps {
  title: string;
  icon: LucideIcon;
  active: boolean;
  tab?: boolean;
  onPress(): void;
}

function Entry({ title, icon, active, tab, onPress }: EntryProps) {
  const ink = active ? 'blue' : 'sheet';
  return (
    <Tap
      {...(tab ? { role: 'tab', 'aria-selected': active } : { 'aria-current': active })}
      onPress={onPress}
      pressedFill={active ? 'blueTint' : 'deepBlue'}
      style={[styles.entry, active && styles.active]}
    >
      <Icon of={icon} color={ink} size={20} />
      <Text kind={active ? 'strong' : 'body'} color={ink}>
        {title}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  bar: { width: 248, backgroundColor: colors.blue },
  brand: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  project: {
    marginBottom: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colors.deepBlue,
  },
  group: { paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.xs },
  entry: {
    // Nobody at a desk wears gloves, and an admin has some twenty entries.
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: space.s,
    paddingHorizontal: space.s,
    borderRadius: size.corner,
  },
  active: { backgroundColor: colors.sheet },
});
