import { HTTP_STATUS } from '@debris/core/sync/error-codes';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { errorCodes, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { createAuthenticator, type Caller } from './accounts/caller';
import { billingRoutes } from './billing/routes';
import { Refusal, tooLarge } from './errors';
import { explainError } from './explain-error';
import { graphqlRoutes } from './graphql/routes';
import { readApart } from './imports/read-apart';
import { importRoutes } from './imports/routes';
import { createLedger } from './ledger/ledger';
import { scheduleOfficeJobs } from './office/upkeep';
import { peopleRoutes } from './people/routes';
import { photoRoutes } from './photos/routes';
import { reportRoutes } from './reports/routes';
import type { ServerParts, Services } from './services';
import { createChangeFeed } from './sync/change-feed';

declare module 'fastify' {
  interface FastifyRequest {
    /** Known before the body is read. Null without a valid sign-in. */
    caller: Caller | null;
  }
}

/** For each sign-in, or each address that has none. A phone catching up makes a few hundred. */
export const REQUESTS_PER_MINUTE = 30_000;

const ROUTES = [
  graphqlRoutes,
  photoRoutes,
  importRoutes,
  peopleRoutes,
  scheduleOfficeJobs,
  billingRoutes,
  reportRoutes,
];

type Options = FastifyServerOptions & {
  requestsPerMinute?: number;
  readUpload?: Services['readUpload'];
};

/** The whole service, not yet listening. The caller migrates first, and closes the parts after. */
export async function createServer(
  parts: ServerParts,
  { requestsPerMinute = REQUESTS_PER_MINUTE, readUpload = readApart, ...options }: Options = {},
): Promise<FastifyInstance> {
  const services: Services = {
    ...parts,
    authenticate: createAuthenticator(parts),
    ledger: createLedger(parts),
    changeFeed: createChangeFeed(parts.notifications),
    readUpload,
  };
  const app = Fastify(options);
  app.setErrorHandler((error, request, reply) => {
    const refusal =
      error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
        ? tooLarge(`${request.routeOptions.bodyLimit / 1000} KB`)
        : explainError(error, parts.reportError);
    // Closing on a sender mid-body would lose it the reason, so the rest is read and dropped.
    request.raw.resume();
    void reply.removeHeader('connection');
    return reply.status(HTTP_STATUS[refusal.code]).send({ errors: [refusal] });
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    // Only a 429 carries these headers, because phones pay for every byte of a response.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: ({ caller, ip }) => caller?.sessionId ?? ip,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('TOO_MANY', `Too many requests. Try again in ${after}.`),
  });

  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    request.caller = await services.authenticate(request.headers.authorization);
  });
  app.addHook('onRequest', app.rateLimit());
  for (const routes of ROUTES) await app.register((scope) => routes(scope, services));
  return app;
}
