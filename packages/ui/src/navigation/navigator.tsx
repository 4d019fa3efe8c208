import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../app/client-context';
import { useReopenCameraDraft } from '../app/photos/camera-draft';
import { useSession } from '../app/use-session';
import { colors } from '../kit/theme';
import { useWide } from '../kit/use-wide';
import { useOpenSetup } from '../manage/use-open-setup';
import { ALL_ROUTES } from './all-routes';
import { useLinking } from './linking';
import { Page } from './page';
import type { Route } from './route';
import { SideBar } from './side-bar';
import { existsAt, homeOf } from './stage';
import { TabBar } from './tab-bar';
import { FIRST_TAB, isTab } from './tabs';
import { RoutesContext } from './use-routes';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.blue, background: colors.ground },
};

interface NavigationProps {
  route: { params?: object };
}

/** Converts `route` to the props of a React Navigation screen. */
function createScreenProps(route: Route) {
  const { name, title, getTitle, screen: Content } = route;
  // `route()` has checked that the screen takes the parameters declared under its name.
  const getParams = (props: NavigationProps) => props.route.params as never;
  const RouteScreen = (props: NavigationProps) => <Content params={getParams(props)} />;
  return {
    name,
    options: (props: NavigationProps) => ({ title: getTitle?.(getParams(props)) ?? title }),
    component: RouteScreen,
    layout: ({ options, children }: { options: { title?: string }; children: ReactNode }) => (
      <Page route={route} title={options.title ?? title}>
        {children}
      </Page>
    ),
  };
}
const SCREENS = ALL_ROUTES.map((route) => ({ route, props: createScreenProps(route) }));

function Home() {
  const { current } = useSession();
  const { usesUrls } = usePorts();
  useOpenSetup();
  useReopenCameraDraft();
  if (!current) return null;
  return (
    <Tabs.Navigator
      initialRouteName={FIRST_TAB[current.role]}
      backBehavior={usesUrls ? 'fullHistory' : 'initialRoute'}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {SCREENS.filter(({ route }) => isTab(route.name)).map(({ props }) => (
        <Tabs.Screen key={props.name} {...props} />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator() {
  const session = useSession();
  const linking = useLinking();
  const wide = useWide();
  const home = homeOf(session);
  // An emptied stack opens its first screen. `initialRouteName` would be read at the start only.
  const screens = SCREENS.filter(
    ({ route }) => !isTab(route.name) && existsAt(session, route),
  ).sort((a, b) => Number(b.route.name === home) - Number(a.route.name === home));
  return (
    <RoutesContext value={ALL_ROUTES}>
      <NavigationContainer
        theme={THEME}
        {...linking}
        documentTitle={{
          formatter: (options) =>
            [options?.title, 'Debris Operations Field'].filter(Boolean).join(' · '),
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: wide ? 'none' : 'default' }}
          layout={({ state, navigation, children }) => (
            <View style={styles.frame}>
              {wide && session.user && <SideBar state={state} dispatch={navigation.dispatch} />}
              <View style={styles.pages}>{children}</View>
            </View>
          )}
        >
          {/* A new key closes every screen, so none outlives its user or its project. */}
          <Stack.Group navigationKey={`${session.user?.userId} ${session.current?.project.id}`}>
            {home === 'Home' && <Stack.Screen name="Home" component={Home} />}
            {screens.map(({ props }) => (
              <Stack.Screen key={props.name} {...props} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </RoutesContext>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, pages: { flex: 1 } });
