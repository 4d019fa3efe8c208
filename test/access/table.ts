import { vi } from 'vitest';
import { subscribe } from '../support/subscribe';
import { MEMBERS } from './callers';
import { GRAPHQL_OPERATIONS } from './graphql-operations';
import { HTTP_OPERATIONS } from './http-operations';
import type { CallContext, Ids, Operation } from './operation';
import { createRequester, DOCUMENTS, type Result } from './requester';

/** `target` is the root field or the route that the row covers. */
type Row = Operation & { name: string; target: string };

/** graphql-ws closes the socket with this code when the connection's token is invalid. */
const CLOSE_CODE_FORBIDDEN = 4403;

/** Subscribes, then publishes change notifications until an event or an error arrives. */
async function sendSubscription({ projectId }: Ids, context: CallContext): Promise<Result> {
  const { url, cert, caller, fixture } = context;
  const subscription = subscribe({ url, cert, token: caller.token }, DOCUMENTS.onTicketChanged, {
    projectId,
  });
  let failure;
  void subscription.ended.then((error) => (failure = error));
  await vi.waitUntil(
    async () => {
      await fixture.publishChange();
      return failure || subscription.messages.length > 0;
    },
    { timeout: 30_000 },
  );
  subscription.close();

  if (failure?.code === CLOSE_CODE_FORBIDDEN) return { code: 'UNAUTHENTICATED', body: '' };
  const errors = failure ?? subscription.messages[0].errors;
  return { code: errors?.[0].extensions.code ?? 'OK', body: JSON.stringify(subscription.messages) };
}

const graphqlRows = Object.entries(GRAPHQL_OPERATIONS).map(([name, operation]): Row => {
  const [fieldName] = name.split(' ');
  async function send(ids: Ids, context: CallContext) {
    const { sendGraphql } = createRequester({ url: context.url, token: context.caller.token });
    const args = await operation.buildArgs?.(ids, context);
    return sendGraphql(fieldName, { projectId: ids.projectId, ...args });
  }
  return { ...operation, name, target: fieldName, send };
});

const httpRows = Object.entries(HTTP_OPERATIONS).map(([name, operation]): Row => {
  const [method, routePattern] = name.split(' ');
  function send(ids: Ids, context: CallContext) {
    const { sendHttp } = createRequester({ url: context.url, token: context.caller.token });
    const { path, ...payload } = operation.buildRequest(ids);
    return sendHttp(method, path, payload);
  }
  return { ...operation, name, target: `${method} ${routePattern}`, send };
});

const subscriptionRow: Row = {
  name: 'onTicketChanged',
  target: 'onTicketChanged',
  allowed: MEMBERS,
  send: sendSubscription,
};

export const ACCESS_TABLE = [...graphqlRows, subscriptionRow, ...httpRows];
