import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's maximum interval between the two taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Ignores touches for `DOUBLE_TAP_TIMEOUT_MS` after mounting. It wraps controls that appear at the
 * position of the button that opened them, which the second tap of a double tap would press.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'box-only' } });
