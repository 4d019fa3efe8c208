import type { NetworkPort } from '@debris/client/ports/network';
import type { StoreApi } from 'zustand/vanilla';

type Reception = Pick<StoreApi<{ signal: boolean }>, 'getState' | 'subscribe'>;

const noSignal = () => new TypeError('Network request failed');

/** The browser's network behind a switch. Losing signal also cuts what is under way. */
export function createNetworkSwitch(serverUrl: string, reception: Reception): NetworkPort {
  const isOnline = () => reception.getState().signal;
  const onChange: NetworkPort['onChange'] = (listener) =>
    reception.subscribe(({ signal }, before) => {
      if (signal !== before.signal) listener(signal);
    });

  let link = new AbortController();
  if (!isOnline()) link.abort(noSignal());
  onChange((online) => {
    if (online) link = new AbortController();
    else link.abort(noSignal());
  });

  class SwitchedSocket extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const { signal } = link;
      // A browser logs an error for a socket that is closed while it is still connecting.
      const cut = () => {
        if (signal.aborted && this.readyState === this.OPEN) this.close();
      };
      this.addEventListener('open', () => setTimeout(cut));
      signal.addEventListener('abort', cut);
    }
  }

  return {
    defaultServerUrl: serverUrl,
    canChangeServer: true,
    fetch(input, init) {
      const signal = init?.signal ? AbortSignal.any([init.signal, link.signal]) : link.signal;
      return fetch(input, { ...init, signal });
    },
    WebSocket: SwitchedSocket,
    isOnline,
    onChange,
  };
}
