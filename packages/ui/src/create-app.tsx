import { createClient, type Client } from '@debris/client/client';
import { useEffect, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { Root } from './app/root';
import type { AppPorts } from './ports';

/** The whole app, on whatever machine `ports` stand for. */
export function createApp(ports: AppPorts): ComponentType {
  // It starts here, since a phone may be woken to sync with no screen mounted.
  let running: Client | null = createClient(ports);
  const start = () => (running ??= createClient(ports));
  const stop = () => {
    running?.stop();
    running = null;
  };

  return function App() {
    const [client, setClient] = useState(start);
    useEffect(() => {
      setClient(start());
      // A browser unmounts it to hand over to another tab. Android does so on Back, and syncs on.
      return Platform.OS === 'web' ? stop : undefined;
    }, []);
    return <Root client={client} ports={ports} />;
  };
}
