import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import type { Db } from '../database/database';
import { Refusal } from '../errors';

export const PROBES = ['/healthz', '/readyz'];
const SLOW_MS = 2000;

/** Health and readiness, a log line and a metric for each request, and `/metrics` for its token. */
export function addMonitoring(
  app: FastifyInstance,
  db: Db,
  metricsToken: string | undefined,
): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const seconds = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  app.addHook('onResponse', ({ method, routeOptions, caller, log }, reply, done) => {
    // The route's pattern, never the address: a download's address carries its permission.
    const labels = { method, route: routeOptions.url ?? 'other', status: reply.statusCode };
    const ms = Math.round(reply.elapsedTime);
    seconds.observe(labels, reply.elapsedTime / 1000);
    const level = labels.status >= 400 || ms > SLOW_MS ? 'info' : 'debug';
    log[level]({ ...labels, ms, deviceId: caller?.deviceId }, 'request');
    done();
  });

  app.get('/healthz', async () => ({ alive: true }));
  app.get('/readyz', async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new Refusal('UNAVAILABLE', 'The database does not answer.');
    });
    return { ready: true };
  });
  app.get('/metrics', async ({ headers }, reply) => {
    if (!metricsToken)
      throw new Refusal('NOT_FOUND', 'Metrics are off until METRICS_TOKEN is set.');
    // Comparing digests tells nothing of the token by its timing.
    if (hash('sha256', headers.authorization ?? '') !== hash('sha256', `Bearer ${metricsToken}`)) {
      throw new Refusal('UNAUTHENTICATED', 'Send METRICS_TOKEN as a bearer token.');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
