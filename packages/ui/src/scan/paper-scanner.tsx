import type { Stop } from '@debris/client/ports/clock';
import type { Code } from '@debris/core/codes/code';
import { decodePaper } from '@debris/core/codes/paper-code';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../app/client-context';
import { useProject } from '../app/use-data';
import { Sheet } from '../kit/sheet';
import { Text } from '../kit/text';
import { colors, size } from '../kit/theme';

/** A copy has two codes, and the camera often finds the small one, the bare number, first. */
const WAIT_FOR_SUMMARY = 1200;

interface Props {
  title: string;
  /** Called once, after the scanner has closed itself. */
  onCode(code: Code): void;
  onClose(): void;
}

export function PaperScanner({ title, onCode, onClose }: Props) {
  const { CodeScanner, clock, system } = usePorts();
  const project = useProject();
  const done = useRef(false);
  const stopWaiting = useRef<Stop | null>(null);
  useEffect(() => () => stopWaiting.current?.(), []);

  function accept(code: Code) {
    if (done.current) return;
    done.current = true;
    system.vibrate(code.is === 'unreadable' ? 'failure' : 'success');
    onClose();
    onCode(code);
  }

  function read(text: string) {
    const code = decodePaper(text, project.id);
    if (code.is !== 'text' && code.is !== 'unreadable') accept(code);
    else stopWaiting.current ??= clock.after(WAIT_FOR_SUMMARY, () => accept(code));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.camera}>{CodeScanner && <CodeScanner onCode={read} />}</View>
      <Text color="softInk" align="center">
        Aim at the largest code. If there is a small one, cover it.
      </Text>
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
