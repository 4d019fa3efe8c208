import { MINUTE, SECOND } from '@debris/core/time';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { createSecureContext } from 'node:tls';
import { Refusal } from '../errors';
import { PROBES } from './monitoring';
import type { Settings } from './settings';

/** A phone syncs every minute, and a new handshake costs more data than the sync. */
const TIMEOUTS = { keepAliveTimeout: 75 * SECOND, requestTimeout: 10 * MINUTE };

export async function loadTransportOptions(settings: Settings): Promise<FastifyServerOptions> {
  const { TLS_CERT_FILE, TLS_KEY_FILE, TLS_PROXY: trustProxy } = settings;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    return { trustProxy, serverFactory: (handler) => http.createServer(TIMEOUTS, handler) };
  }
  const tls = { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) };
  // Fails now, by name, on a key that does not match.
  createSecureContext(tls);
  const { validTo } = new X509Certificate(tls.cert);
  if (Date.parse(validTo) < Date.now()) throw new Error(`the certificate expired on ${validTo}.`);
  return {
    trustProxy,
    serverFactory: (handler) => https.createServer({ ...tls, ...TIMEOUTS }, handler),
  };
}

/** Traefik sends `X-Forwarded-Proto: wss` with a WebSocket upgrade. */
const TLS_PROTOCOLS = ['https', 'wss'];

/** Refuses whatever did not come over TLS, to this server or to a declared proxy. */
export function requireTls(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (!TLS_PROTOCOLS.includes(request.protocol) && !PROBES.includes(request.url)) {
      return done(new Refusal('BAD_INPUT', 'This server answers over HTTPS only.'));
    }
    void reply.headers({
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
    done();
  });
}
