import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';
import { useAnnouncement } from './use-announcement';

export interface Labels {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: Labels & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text kind="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : hint ? <Text kind="hint">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon of={CircleAlert} color="red" size={18} />
      <Text kind="strong" color="red">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
