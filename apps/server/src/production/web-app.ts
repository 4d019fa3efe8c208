import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '../errors';

const PAGE = 'index.html';
const NAMED_BY_CONTENT = /[-.][0-9a-f]{32}\b/;

/** Serves the browser build. Any other page address is one of the app's own screens. */
export const webApp: FastifyPluginAsync<{ root: string; mapOrigins: string[] }> = async (
  app,
  { root, mapOrigins },
) => {
  await app.register(helmet, {
    strictTransportSecurity: false,
    // Tile services tell their customers apart by origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", ...mapOrigins],
        'font-src': ["'self'"],
        'frame-ancestors': ["'none'"],
        'img-src': ["'self'", 'blob:', 'data:', ...mapOrigins],
        // React Native for Web and MapLibre write their styles at run time.
        'style-src': ["'self'", "'unsafe-inline'"],
        'worker-src': ["'self'", 'blob:'],
      },
    },
  });
  await app.register(staticFiles, { root, cacheControl: false, suppressWarning: true });
  app.addHook('onSend', async ({ url }, reply) => {
    const isAsset =
      reply.statusCode === 200 && !String(reply.getHeader('content-type')).includes('html');
    const keep = isAsset && NAMED_BY_CONTENT.test(url);
    void reply.header('cache-control', keep ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.setNotFoundHandler(({ method, headers }, reply) => {
    if (method !== 'GET' || !headers.accept?.includes('text/html')) {
      throw new Refusal('NOT_FOUND', 'There is nothing at this address.');
    }
    if (!existsSync(join(root, PAGE))) {
      throw new Refusal('NOT_FOUND', 'The browser app is not built. Run `npm run build`.');
    }
    return reply.sendFile(PAGE);
  });
};
