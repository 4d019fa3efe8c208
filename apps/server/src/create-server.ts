import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { createAuthenticator } from './accounts/caller';
import { billingRoutes } from './billing/routes';
import { HTTP_STATUS } from './errors';
import { explainError } from './explain-error';
import { graphqlRoutes } from './graphql/routes';
import { importRoutes } from './imports/routes';
import { createLedger } from './ledger/ledger';
import { peopleRoutes } from './people/routes';
import { photoRoutes } from './photos/routes';
import { reportRoutes } from './reports/routes';
import type { ServerParts, Services } from './services';
import { createChangeFeed } from './sync/change-feed';

/** Room for the largest boundary. */
const BODY_LIMIT = 8_000_000;

const ROUTES = [
  graphqlRoutes,
  photoRoutes,
  importRoutes,
  peopleRoutes,
  billingRoutes,
  reportRoutes,
];

/** The whole service, not yet listening. The caller migrates first, and closes the parts after. */
export async function createServer(
  parts: ServerParts,
  options: FastifyServerOptions = {},
): Promise<FastifyInstance> {
  const services: Services = {
    ...parts,
    authenticate: createAuthenticator(parts),
    ledger: createLedger(parts),
    changeFeed: createChangeFeed(parts.notifications),
  };
  const app = Fastify({ bodyLimit: BODY_LIMIT, ...options });
  app.setErrorHandler((error, _request, reply) => {
    const refusal = explainError(error, parts.reportError);
    return reply.status(HTTP_STATUS[refusal.code]).send({ errors: [refusal] });
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  for (const routes of ROUTES) await app.register((scope) => routes(scope, services));
  return app;
}
