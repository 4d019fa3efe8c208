import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Drawing, type DrawingName } from './drawing';
import { Heading, Text } from './text';
import { colors, size, space } from './theme';

interface EmptyProps {
  title: string;
  /** What to do next. */
  message?: string;
  drawing?: DrawingName;
  /** Buttons. */
  children?: ReactNode;
}

export function Empty({ title, message, drawing = 'sheet', children }: EmptyProps) {
  return (
    <View style={styles.state}>
      <Drawing of={drawing} />
      <Heading align="center">{title}</Heading>
      {message ? (
        <Text color="softInk" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading({ label = 'Loading…' }: { label?: string }) {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.blue} />
      <Text color="softInk" align="center">
        {label}
      </Text>
    </View>
  );
}

interface FailedProps extends Partial<Omit<EmptyProps, 'children'>> {
  onRetry(): unknown;
}

export function Failed({ title = 'This could not be loaded', onRetry, ...rest }: FailedProps) {
  return (
    <Empty title={title} {...rest}>
      <Button label="Try again" icon={RefreshCw} onPress={onRetry} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
  },
});
