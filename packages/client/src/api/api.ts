import {
  Client,
  fetchExchange,
  subscriptionExchange,
  type AnyVariables,
  type DocumentInput,
  type OperationResult,
} from '@urql/core';
import { createClient as createSocket } from 'graphql-ws';
import { badReply, toClientError } from '../client-error';
import type { ClientPorts } from '../ports';
import type { Account } from '../session/account';
import { createTransport, type CallOptions } from './transport';

const GRAPHQL = '/graphql';

function dataOf<Data>({ data, error, operation }: OperationResult<Data>): Data {
  if (error) throw toClientError(error);
  const asked = operation.query.definitions
    .flatMap((part) => (part.kind === 'OperationDefinition' ? part.selectionSet.selections : []))
    .flatMap((field) => (field.kind === 'Field' ? (field.alias ?? field.name).value : []));
  if (!data || !asked.some((name) => Object.hasOwn(data, name))) throw badReply();
  return data;
}

/** The server, as the person who is signed in. */
export function createApi(ports: Pick<ClientPorts, 'network' | 'clock'>, account: Account) {
  const send = createTransport(ports, account);
  const url = (path: string): string => account.store.getState().serverUrl + path;

  const fetchWith =
    (options?: CallOptions): typeof fetch =>
    async (_url, init = {}) => {
      const text = await send(GRAPHQL, init, (response) => response.text(), options);
      return new Response(text, { headers: { 'content-type': 'application/json' } });
    };

  // A socket lasts as long as its subscription, so none outlives the token that opened it.
  const subscriptions = subscriptionExchange({
    forwardSubscription: ({ query = '', variables }) => ({
      subscribe(sink) {
        const socket = createSocket({
          url: url(GRAPHQL).replace(/^http/, 'ws'),
          webSocketImpl: ports.network.WebSocket,
          connectionParams: { authorization: `Bearer ${account.token()}` },
          retryAttempts: 0,
        });
        function complete() {
          // urql would end a subscription that has had no result without telling its subscriber.
          sink.next({ data: null, hasNext: false });
          sink.complete();
        }
        return { unsubscribe: socket.subscribe({ query, variables }, { ...sink, complete }) };
      },
    }),
  });

  const urql = new Client({
    url: GRAPHQL,
    exchanges: [subscriptions, fetchExchange],
    fetch: fetchWith(),
    fetchOptions: { headers: { accept: 'application/json' } },
    preferGetMethod: false,
  });

  return {
    urql,
    url,
    send,

    async query<Data, Variables extends AnyVariables>(
      document: DocumentInput<Data, Variables>,
      variables: Variables,
      options?: CallOptions,
    ): Promise<Data> {
      return dataOf(await urql.query(document, variables, { fetch: fetchWith(options) }));
    },

    async mutate<Data, Variables extends AnyVariables>(
      document: DocumentInput<Data, Variables>,
      variables: Variables,
      options?: CallOptions,
    ): Promise<Data> {
      return dataOf(await urql.mutation(document, variables, { fetch: fetchWith(options) }));
    },

    /** Rejects unless the answer is a success. */
    fetch: (path: string, init: RequestInit = {}): Promise<Response> =>
      send(path, init, async (response) => response),
  };
}
export type Api = ReturnType<typeof createApi>;
