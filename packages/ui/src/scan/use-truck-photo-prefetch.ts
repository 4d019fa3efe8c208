import { startTruckPhotoPrefetch } from '@debris/client/photos/truck-photo-prefetch';
import { useEffect } from 'react';
import { useClient } from '../app/client-context';
import { useSession } from '../app/use-session';

/** Runs for disposal monitors only: an admin's browser would download the fleet for nothing. */
export function useTruckPhotoPrefetch(): void {
  const client = useClient();
  const isDisposalMonitor = useSession().current?.role === 'disposalMonitor';
  useEffect(() => {
    if (isDisposalMonitor) return startTruckPhotoPrefetch(client);
  }, [client, isDisposalMonitor]);
}
