import type { NetworkPort } from '@debris/client/ports/network';
import type NetInfo from '@react-native-community/netinfo';

interface NetworkParts {
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>;
  serverUrl: string;
}

export function createPhoneNetwork({ netInfo, serverUrl }: NetworkParts): NetworkPort {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;
  // By default the library polls Google, which says nothing about our server.
  netInfo.configure({ reachabilityShouldRun: () => false });
  netInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
    for (const listener of listeners) listener(online);
  });

  return {
    defaultServerUrl: serverUrl,
    canChangeServer: true,
    fetch: (input, init) => fetch(input, init),
    WebSocket,
    isOnline: () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
