import { createClient } from 'graphql-ws';
import WebSocket from 'ws';

export const ON_TICKET_CHANGED =
  'subscription ($projectId: UUID!) { onTicketChanged(projectId: $projectId) { ticketIds } }';

/** Collects what a subscription delivers. `ended` gives its error, or null if it completed. */
export function subscribe(
  { url, token, cert }: { url: string; token?: string; cert?: string },
  query: string,
  variables?: Record<string, unknown>,
) {
  const client = createClient({
    url: `${url.replace('http', 'ws')}/graphql`,
    connectionParams: { authorization: token && `Bearer ${token}` },
    retryAttempts: 0,
    webSocketImpl: class extends WebSocket {
      constructor(address: string, protocol: string) {
        super(address, protocol, { ca: cert });
      }
    },
  });
  const messages: unknown[] = [];
  const ended = new Promise((resolve) => {
    const next = (result: unknown) => void messages.push(result);
    client.subscribe({ query, variables }, { next, error: resolve, complete: () => resolve(null) });
  });
  return { messages, ended, close: () => client.terminate() };
}
