import { ROLE_LABELS } from '@debris/core/permissions';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePorts } from '../app/client-context';
import { ErrorBoundary } from '../app/error-boundary';
import { useData } from '../app/use-data';
import { useSession } from '../app/use-session';
import { Screen } from '../kit/screen';
import { Empty } from '../kit/states';
import { OpeningProject } from '../projects/opening-project';
import { Header } from './header';
import type { Route } from './route';
import { existsAt } from './stage';
import { useMayOpen } from './use-routes';

interface Props {
  route: Route;
  title: string;
  children: ReactNode;
}

/** A separate component, so that a change of focus does not render `children` again. */
function FocusContainer({ children }: Pick<Props, 'children'>) {
  // In a browser, an inactive tab would otherwise still receive keyboard focus.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.fill, isHidden && styles.hidden]}>{children}</View>;
}

/** Wraps every screen in its header, its guards and an error boundary. */
export function Page({ route, title, children }: Props) {
  const { reporter } = usePorts();
  return (
    <FocusContainer>
      {route.header !== false && <Header route={route} title={title} />}
      <View role="main" style={styles.fill}>
        <ErrorBoundary reporter={reporter}>
          <Guard route={route}>{children}</Guard>
        </ErrorBoundary>
      </View>
    </FocusContainer>
  );
}

function Guard({ route, children }: Omit<Props, 'title'>) {
  const session = useSession();
  const mayOpen = useMayOpen();
  const hasSetup = useData((data) => data.setup() !== null);
  if (!existsAt(session, route)) return null;
  if (!mayOpen(route)) {
    const role = session.current && `Your role is ${ROLE_LABELS[session.current.role]}. `;
    return (
      <Screen>
        <Empty
          title="Your role cannot open this"
          message={`${role ?? ''}Ask an admin if you need it.`}
        />
      </Screen>
    );
  }
  return route.when || hasSetup ? children : <OpeningProject />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
