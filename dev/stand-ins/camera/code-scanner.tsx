import type { CodeScannerProps } from '@debris/ui/ports';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, Text, View } from 'react-native';

const FRAME_MS = 100;

/** A camera view that sees the codes of whatever paper is shown to it. */
export function createCodeScanner() {
  let inView: string[] = [];

  function CodeScanner({ onCode }: CodeScannerProps) {
    const look = useEffectEvent(() => inView.splice(0).forEach((code) => onCode(code)));
    useEffect(() => {
      const frames = setInterval(() => look(), FRAME_MS);
      return () => clearInterval(frames);
    }, []);

    return (
      <View style={styles.view}>
        <Text style={styles.hint}>Simulated camera. Show it a printed label.</Text>
      </View>
    );
  }

  return {
    CodeScanner,
    /** The paper stays in view until the camera has been opened on it. */
    show(codes: string[]) {
      inView = [...codes];
    },
  };
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: '#0B1B2E',
  },
  hint: { color: '#FFFFFF', fontSize: 17, textAlign: 'center' },
});
