import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useClient } from '../app/client-context';
import { useSync } from '../app/sync-status';
import { Button } from '../kit/button';
import { Text } from '../kit/text';

/** Why the server is not being reached, if it is not. */
export function useSyncTrouble(): string | null {
  const { online, problem } = useSync();
  if (!online) return 'No signal. Keep working: it is all sent when signal returns.';
  return problem?.message ?? null;
}

/** `explains` adds the reason when a sync that the user asked for gets nowhere. */
export function SyncNow({ explains }: { explains?: boolean }) {
  const { sync } = useClient();
  const trouble = useSyncTrouble();
  const [tried, setTried] = useState(false);
  return (
    <>
      {explains && tried && trouble && (
        <Text kind="hint" role="status">
          {trouble}
        </Text>
      )}
      <Button
        kind="main"
        label="Sync now"
        icon={RefreshCw}
        onPress={() => sync.syncNow().then(() => setTried(true))}
      />
    </>
  );
}
