import { SECOND } from '@debris/core/time';
import { getOperationAST, GraphQLError, parse, specifiedRules, validate } from 'graphql';
import { CloseCode } from 'graphql-ws';
import { makeHandler } from 'graphql-ws/use/@fastify/websocket';
import { explainError } from '../explain-error';
import type { Services } from '../services';
import type { Context } from './builder';
import { explainErrors } from './explain-errors';
import { QUERY_LIMITS, withinLimits } from './limits';
import { schema } from './schema';

/** Under the minute after which most proxies drop a silent connection. */
const PING_EVERY = 50 * SECOND;
/** The default of 3 s is too short for a weak signal, or for thousands of phones at once. */
const CONNECTION_INIT_TIMEOUT = 30 * SECOND;

/** A socket takes subscriptions only: a query on it would run under a sign-in checked long ago. */
export function createSubscriptionHandler(services: Services) {
  const explain = (errors: readonly GraphQLError[]) =>
    explainErrors(errors, services.reportError).map((refusal) => refusal.toJSON());

  return makeHandler<{ authorization?: unknown }, Pick<Context, 'caller'>>(
    {
      isProd: true,
      connectionInitWaitTimeout: CONNECTION_INIT_TIMEOUT,
      async onConnect({ connectionParams, extra }) {
        try {
          extra.caller = await services.authenticate(connectionParams?.authorization);
          return extra.caller !== null;
        } catch (error) {
          const { message } = explainError(error, services.reportError);
          extra.socket.close(CloseCode.ConnectionInitialisationTimeout, message);
          return false;
        }
      },
      onSubscribe({ extra, subscriptions }, _id, { query, variables, operationName }) {
        if (Object.keys(subscriptions).length > QUERY_LIMITS.subscriptionsPerSocket) {
          return [
            new GraphQLError(`At most ${QUERY_LIMITS.subscriptionsPerSocket} subscriptions.`),
          ];
        }
        try {
          const document = parse(query, { maxTokens: QUERY_LIMITS.tokens });
          const errors = validate(schema, document, [withinLimits, ...specifiedRules]);
          if (errors.length > 0) return errors;
          if (getOperationAST(document, operationName)?.operation !== 'subscription') {
            return [new GraphQLError('Send queries and mutations by POST.')];
          }
          const { caller = null, request } = extra;
          const contextValue: Partial<Context> = {
            services,
            caller,
            address: request.ip,
          };
          return { schema, document, operationName, variableValues: variables, contextValue };
        } catch (syntaxError) {
          return [syntaxError as GraphQLError];
        }
      },
      onError: (_context, _id, _payload, errors) => explain(errors),
      onNext: (_context, _id, _payload, _args, { data, errors }) =>
        errors && { data, errors: explain(errors) },
    },
    PING_EVERY,
  );
}
