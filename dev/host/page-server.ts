import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import proxy from '@fastify/http-proxy';
import files from '@fastify/static';
import Fastify from 'fastify';
import type { PhoneProfile } from '../page/profile';

export interface Bundler {
  /** Serves the pictures that libraries bring. */
  metroUrl: string;
  bundle(): Promise<string | Buffer>;
}

interface PageParts extends Bundler {
  serverUrl: string;
  phones: ReadonlyMap<string, PhoneProfile>;
}

/** Serves the dev page, and passes all else to the real server so that both have one origin. */
export function createPageServer({ serverUrl, metroUrl, bundle, phones }: PageParts) {
  const app = Fastify({ forceCloseConnections: true });
  app.register(files, {
    root: fileURLToPath(new URL('../page/public', import.meta.url)),
    wildcard: false,
  });
  app.register(proxy, { upstream: metroUrl, prefix: '/assets', rewritePrefix: '/assets' });
  app.register(proxy, { upstream: serverUrl, websocket: true, routes: ['/*'] });

  app.get('/page.js', async (request, reply) => {
    const script = await bundle().catch(
      (error: Error) => `document.body.innerText = ${JSON.stringify(error.message)};`,
    );
    // With a validator, the browser fetches and compiles the script once for all its phones.
    const etag = `"${hash('sha1', script)}"`;
    reply.type('text/javascript; charset=utf-8').headers({ etag, 'cache-control': 'no-cache' });
    return request.headers['if-none-match'] === etag ? reply.code(304).send() : script;
  });

  app.get<{ Params: { name: string } }>('/dev/phones/:name', async ({ params }, reply) => {
    const known = [...phones.keys()].join(', ');
    return phones.get(params.name) ?? reply.code(404).send(`No such phone. Choose from: ${known}.`);
  });
  return app;
}
