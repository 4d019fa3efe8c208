import type { Stop } from '@debris/client/ports/clock';
import type { Code } from '@debris/core/codes/code';
import { decodePaper } from '@debris/core/codes/paper-code';
import { useEffect, useRef } from 'react';
import { usePorts } from '../app/client-context';
import { ScannerView } from '../app/scanner-view';
import { useProject } from '../app/use-data';
import { Sheet } from '../kit/sheet';
import { Text } from '../kit/text';

/** A copy has two codes, and the camera often finds the small one, the bare number, first. */
const WAIT_FOR_SUMMARY = 1200;

interface Props {
  title: string;
  /** Called once, after the scanner has closed itself. */
  onCode(code: Code): void;
  onClose(): void;
}

export function PaperScanner({ title, onCode, onClose }: Props) {
  const { clock, system } = usePorts();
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

  function handleCode(text: string) {
    const code = decodePaper(text, project.id);
    if (code.is !== 'text' && code.is !== 'unreadable') accept(code);
    else stopWaiting.current ??= clock.after(WAIT_FOR_SUMMARY, () => accept(code));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScannerView onCode={handleCode} />
      <Text color="softInk" align="center">
        Aim at the largest code. If there is a small one, cover it.
      </Text>
    </Sheet>
  );
}
