import { readLink, type CodeLink } from '@debris/core/people/access-code';
import { useRef, useState } from 'react';
import { usePorts } from '../../app/client-context';
import { ScannerView } from '../../app/scanner-view';
import { Notice } from '../../kit/notice';
import { Sheet } from '../../kit/sheet';
import { Text } from '../../kit/text';

interface Props {
  /** Called once, after the scanner has closed itself. */
  onLink(link: CodeLink): void;
  onClose(): void;
}

export function LinkScanner({ onLink, onClose }: Props) {
  const { system } = usePorts();
  const done = useRef(false);
  const [sawOther, setSawOther] = useState(false);

  function handleCode(text: string) {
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
      <ScannerView onCode={handleCode} />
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
