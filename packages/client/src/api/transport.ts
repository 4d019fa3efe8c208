import { MINUTE } from '@debris/core/time';
import { z } from 'zod';
import { badReply, ClientError, parseServerError, unreachable } from '../client-error';
import type { ClientPorts } from '../ports';
import type { Account } from '../session/account';
import { parseStored } from '../storage/section';

export interface CallOptions {
  /** The time allowed for the response, in addition to the upload time of the request body. */
  timeoutMs?: number;
  /** Called when the timeout expires. Returning true restarts it. */
  shouldExtendTimeout?(): boolean;
  signal?: AbortSignal | null;
  /** In place of the current sign-in. */
  as?: { serverUrl: string; token: string | null };
}

/** 64 kbit/s. An upload is given the time that it takes at this speed. */
const SLOWEST_BYTES_PER_MS = 8;

const refusalSchema = z.object({
  errors: z.array(z.object({ message: z.string(), extensions: z.looseObject({}).optional() })),
});

function sizeOf(body: RequestInit['body']): number {
  if (typeof body === 'string') return body.length;
  return body && 'byteLength' in body ? body.byteLength : 0;
}

/** Every HTTP request goes through here, for its token, its deadline and the meaning of a 401. */
export function createTransport(ports: Pick<ClientPorts, 'network' | 'clock'>, account: Account) {
  async function refusalOf(response: Response, token: string | null): Promise<ClientError> {
    const first = refusalSchema.safeParse(parseStored(await response.text())).data?.errors[0];
    const error = first ? parseServerError(first) : badReply();
    if (error.code === 'BAD_REPLY' && response.status >= 500) {
      return new ClientError('UNAVAILABLE', 'The server is not available. Try again shortly.');
    }
    // A proxy's 401 signs nobody out, and nor does a late answer to an earlier sign-in.
    const ours = response.status === 401 && error.code === 'UNAUTHENTICATED';
    if (ours && token !== null && token === account.token()) account.end('server');
    return error;
  }

  /** The timeout includes `read`, since a connection can also stall during the response body. */
  return async function sendRequest<T>(
    path: string,
    init: RequestInit,
    read: (response: Response) => Promise<T>,
    { timeoutMs = 2 * MINUTE, shouldExtendTimeout, signal = init.signal, as }: CallOptions = {},
  ): Promise<T> {
    if (signal?.aborted) throw unreachable();
    const { serverUrl, token } = as ?? { ...account.store.getState(), token: account.token() };
    const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
    new Headers(init.headers).forEach((value, name) => (headers[name] = value));

    const request = new AbortController();
    const abort = () => request.abort();
    const aborted = new Promise<never>((_, reject) => {
      request.signal.addEventListener('abort', () => reject(unreachable()));
    });
    signal?.addEventListener('abort', abort);
    const totalTimeoutMs = timeoutMs + Math.ceil(sizeOf(init.body) / SLOWEST_BYTES_PER_MS);
    let cancelTimeout = ports.clock.after(totalTimeoutMs, function handleTimeout() {
      if (shouldExtendTimeout?.()) cancelTimeout = ports.clock.after(totalTimeoutMs, handleTimeout);
      else abort();
    });

    async function fetchAndRead() {
      // A browser's `fetch` refuses to be called as a method of anything else.
      const { fetch } = ports.network;
      const options = { ...init, headers, signal: request.signal, redirect: 'error' as const };
      const response = await fetch(serverUrl + path, options);
      if (!response.ok) throw await refusalOf(response, token);
      return read(response);
    }

    try {
      return await Promise.race([fetchAndRead(), aborted]);
    } catch (error) {
      throw error instanceof ClientError ? error : unreachable();
    } finally {
      cancelTimeout();
      signal?.removeEventListener('abort', abort);
    }
  };
}
