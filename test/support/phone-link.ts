import type { NetworkPort } from '@debris/client/ports/network';

/** The address that phones know. `deliver` takes their requests to the test's own server instead. */
export const HOME_SERVER = 'https://debris.test';

export interface Call {
  url: URL;
  init: RequestInit;
  /** The GraphQL operation's name, or else the HTTP method. */
  name: string;
  size: number;
}

export type Deliver = (call: Call) => Promise<Response>;
/** Stands between a phone and the server. It may call `deliver` once, often or never. */
export type Interference = (call: Call, deliver: () => Promise<Response>) => Promise<Response>;

export const dropped = (): never => {
  throw new TypeError('Network request failed');
};

function callOf(address: string, init: RequestInit): Call {
  const body = (init.body ?? '') as string | Uint8Array;
  const operation = typeof body === 'string' && /"operationName":"(\w+)"/.exec(body)?.[1];
  return {
    url: new URL(address),
    init,
    name: operation || (init.method ?? 'GET'),
    size: body.length,
  };
}

/** A phone's connection, with a switch and room for faults. */
export function createLink(deliver: Deliver) {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;

  const port: NetworkPort = {
    defaultServerUrl: HOME_SERVER,
    canChangeServer: true,
    WebSocket: null,
    isOnline: () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async fetch(address, init = {}) {
      if (!online) dropped();
      const call = callOf(String(address), init);
      link.calls.push(call);
      return link.interference ? link.interference(call, () => deliver(call)) : deliver(call);
    },
  };

  const link = {
    port,
    calls: [] as Call[],
    interference: null as Interference | null,
    setOnline(next: boolean) {
      online = next;
      for (const listener of [...listeners]) listener(next);
    },
  };
  return link;
}
