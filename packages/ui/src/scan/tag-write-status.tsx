import Nfc from 'lucide-react-native/icons/nfc';
import { Button } from '../kit/button';
import { DoubleTapGuard } from '../kit/double-tap-guard';
import { Notice } from '../kit/notice';
import type { TagWrite } from './use-tag-write';

export function TagWriteStatus({ write: { waiting, failure, cancel } }: { write: TagWrite }) {
  if (failure) return <Notice tone="red" title={failure.message} message={failure.advice} />;
  if (!waiting) return null;
  return (
    <Notice icon={Nfc} title="Hold phone to tag" message="Keep it there until it vibrates.">
      <DoubleTapGuard>
        <Button label="Skip the tag" onPress={cancel} />
      </DoubleTapGuard>
    </Notice>
  );
}
