import type { NetworkPort } from '@debris/client/ports/network';

export function createBrowserNetwork(serverUrl: string): NetworkPort {
  return {
    defaultServerUrl: serverUrl,
    canChangeServer: false,
    fetch: (input, init) => fetch(input, init),
    WebSocket,
    isOnline: () => navigator.onLine,
    onChange(listener) {
      const listening = new AbortController();
      for (const event of ['online', 'offline']) {
        addEventListener(event, () => listener(navigator.onLine), { signal: listening.signal });
      }
      return () => listening.abort();
    },
  };
}
