import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Badge, type BadgeProps } from '../kit/badge';
import { Notice } from '../kit/notice';
import { useClient } from './client-context';
import { unsentText } from './sync-words';
import { useSyncState } from './use-data';
import { useFocusedStore } from './use-focused-store';
import { useNow } from './use-now';

export const SYNC_BADGES: Record<ReturnType<typeof useSyncState>, BadgeProps> = {
  synced: { label: 'Sent', tone: 'green', icon: CloudCheck },
  pending: { label: 'Pending', tone: 'neutral', icon: Smartphone },
  sending: { label: 'Sending', tone: 'blue', icon: CloudUpload },
  failed: { label: 'Not sent', tone: 'red', icon: CloudAlert },
};

/** Updates only while the screen is focused. */
export const useSync = () => useFocusedStore(useClient().sync.store, (status) => status);

/** Of a truck, ticket or set-up row. It clears once the server has it, unless `always`. */
export function SyncBadge({ id, always }: { id: string; always?: boolean }) {
  const state = useSyncState(id);
  return state === 'synced' && !always ? null : <Badge {...SYNC_BADGES[state]} />;
}

export function SyncBanner() {
  const text = unsentText(useSync(), useNow());
  return text ? <Notice banner icon={Smartphone} message={text} /> : null;
}
