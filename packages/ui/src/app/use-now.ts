import { dayOf, SECOND, type Day } from '@debris/core/time';
import { useEffect, useState } from 'react';
import { useClient } from './client-context';
import { useProject } from './use-data';

/** The time by the server's clock, so that an open screen notices an expiry or a new day. */
export function useNow(everyMs = 30 * SECOND): number {
  const client = useClient();
  const [now, setNow] = useState(() => client.now());
  useEffect(() => {
    const { clock, system } = client.ports;
    const read = () => setNow(client.now());
    let stopTimer = clock.after(everyMs, function tick() {
      read();
      stopTimer = clock.after(everyMs, tick);
    });
    const stopListening = system.onForeground(read);
    return () => {
      stopTimer();
      stopListening();
    };
  }, [client, everyMs]);
  return now;
}

export const useToday = (): Day => dayOf(useNow(), useProject().timeZone);
