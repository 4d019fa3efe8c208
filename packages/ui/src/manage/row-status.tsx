import CircleOff from 'lucide-react-native/icons/circle-off';
import { SyncBadge } from '../app/sync-status';
import { Badge } from '../kit/badge';
import { Row } from '../kit/layout';

/** Says when a set-up row is out of use, or not yet sent. */
export function RowStatus({ id, active }: { id: string; active: boolean }) {
  return (
    <Row gap="xs">
      {!active && <Badge label="Not in use" tone="neutral" icon={CircleOff} />}
      <SyncBadge id={id} />
    </Row>
  );
}
