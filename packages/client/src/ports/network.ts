import type { Stop } from './clock';

export interface NetworkPort {
  /** The server's origin. Empty when the build has none, so that sign-in must ask. */
  defaultServerUrl: string;
  /** False in a browser, which talks only to the server that served it. */
  canChangeServer: boolean;
  fetch: typeof fetch;
  /** Null where live updates are not wanted; the regular sync delivers everything anyway. */
  WebSocket: typeof WebSocket | null;
  /** Whether the system believes it has a connection. The server may still be out of reach. */
  isOnline(): boolean;
  /** May repeat the current state. */
  onChange(listener: (online: boolean) => void): Stop;
}
