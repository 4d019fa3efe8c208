import type { Client } from '@debris/client/client';
import { useMemo } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { Provider as UrqlProvider } from 'urql';
import { DialogHost } from '../kit/dialog-host';
import { colors } from '../kit/theme';
import { Navigator } from '../navigation/navigator';
import type { AppPorts } from '../ports';
import { ClientContext } from './client-context';
import { ErrorBoundary } from './error-boundary';

export function Root({ client, ports }: { client: Client; ports: AppPorts }) {
  const parts = useMemo(() => ({ client, ports }), [client, ports]);
  return (
    <ClientContext value={parts}>
      <UrqlProvider value={client.api.urql}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <DialogHost>
            <KeyboardAvoidingView behavior="padding" style={styles.window}>
              <SafeAreaView edges={['top', 'left', 'right']} style={styles.underStatusBar}>
                <ErrorBoundary reporter={ports.reporter}>
                  <Navigator />
                </ErrorBoundary>
              </SafeAreaView>
            </KeyboardAvoidingView>
          </DialogHost>
        </SafeAreaProvider>
      </UrqlProvider>
    </ClientContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.sheet },
  underStatusBar: { flex: 1, backgroundColor: colors.blue },
});
