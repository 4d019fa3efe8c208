import { readLink, type CodeLink } from '@debris/core/people/access-code';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../app/client-context';
import { Notice } from '../../kit/notice';
import { Sheet } from '../../kit/sheet';
import { Text } from '../../kit/text';
import { colors, size } from '../../kit/theme';

interface Props {
  /** Called once, after the scanner has closed itself. */
  onLink(link: CodeLink): void;
  onClose(): void;
}

export function LinkScanner({ onLink, onClose }: Props) {
  const { CodeScanner, system } = usePorts();
  const done = useRef(false);
  const [sawOther, setSawOther] = useState(false);

  function read(text: string) {
    const link = readLink(text);
    if (!link) return setSawOther(true);
    if (done.current) return;
    done.current = true;
    system.vibrate('success');
    onClose();
    onLink(link);
  }

  return (
    <Sheet title="Scan your code" onClose={onClose}>
      <View style={styles.camera}>{CodeScanner && <CodeScanner onCode={read} />}</View>
      {sawOther ? (
        <Notice tone="amber" message="That is not an invitation or a reset code." />
      ) : (
        <Text color="softInk" align="center">
          Point the camera at the QR code that your admin gave you.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  camera: {
    aspectRatio: 1,
    borderRadius: size.corner,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
});
