import { HTTP_STATUS } from '@debris/core/sync/error-codes';
import websocket from '@fastify/websocket';
import type { GraphQLError } from 'graphql';
import mercurius from 'mercurius';
import { Refusal } from '../errors';
import type { Routes } from '../services';
import { createRowLoader } from '../tickets/row-loader';
import { createBacklogWaiter } from './accept-backlog';
import type { Context } from './builder';
import { explainErrors } from './explain-errors';
import { QUERY_LIMITS, withinLimits } from './limits';
import { BODY_LIMITS, readGraphqlBody, type GraphqlBody } from './request-body';
import { createResponseSerializer } from './response-serializer';
import { schema } from './schema';
import { createSubscriptionHandler } from './subscriptions';

/** These say something about the whole request, so they set its HTTP status. */
const WHOLE_REQUEST: Refusal['code'][] = ['UNAUTHENTICATED', 'UNAVAILABLE', 'INTERNAL'];

export const graphqlRoutes: Routes = async (app, services) => {
  await app.register(websocket, { options: { maxPayload: BODY_LIMITS.stranger } });
  await app.register(mercurius, {
    schema,
    routes: false,
    jit: 1,
    validationRules: [withinLimits],
    graphql: { parseOptions: { maxTokens: QUERY_LIMITS.tokens } },
    errorFormatter({ data, errors }) {
      const refusals = explainErrors(errors, services.reportError);
      const whole = refusals.find(({ code }) => WHOLE_REQUEST.includes(code));
      return {
        statusCode: whole ? HTTP_STATUS[whole.code] : 200,
        response: { data, errors: refusals.map((refusal) => refusal.toJSON()) },
      };
    },
  });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', readGraphqlBody);

  const sharedContext = {
    services,
    loadTruck: createRowLoader(services.db, 'trucks'),
    loadTicket: createRowLoader(services.db, 'tickets'),
    waitForAcceptBacklog: createBacklogWaiter(app.server),
  };
  app.post<{ Body?: GraphqlBody }>('/graphql', async ({ body, caller, ip }, reply) => {
    const { embedJson, serializeResponse } = createResponseSerializer();
    const context = { ...sharedContext, caller, address: ip, embedJson } satisfies Context;
    const { query = '', variables, operationName } = body ?? {};
    try {
      const result = await reply.graphql(
        query,
        context,
        variables ?? {},
        operationName ?? undefined,
      );
      void reply.type('application/json; charset=utf-8');
      return serializeResponse(result);
    } catch (error) {
      const { code, errors = [] } = error as { code?: string; errors?: GraphQLError[] };
      if (code !== 'MER_ERR_GQL_VALIDATION') throw error;
      return reply.status(400).send({ errors: explainErrors(errors, services.reportError) });
    }
  });

  app.route({
    method: 'GET',
    url: '/graphql',
    wsHandler: createSubscriptionHandler(services),
    handler() {
      throw new Refusal('BAD_INPUT', 'Send queries by POST, which keeps them out of logs.');
    },
  });
};
