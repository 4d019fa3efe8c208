import { StyleSheet, View } from 'react-native';
import { colors, size } from '../kit/theme';
import type { CodeScannerProps } from '../ports';
import { usePorts } from './client-context';

/** A square camera preview that reports QR codes. */
export function ScannerView({ onCode }: CodeScannerProps) {
  const { CodeScanner } = usePorts();
  return <View style={styles.preview}>{CodeScanner && <CodeScanner onCode={onCode} />}</View>;
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 1,
    borderRadius: size.corner,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
});
