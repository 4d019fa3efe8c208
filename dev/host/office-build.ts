import { fileURLToPath } from 'node:url';
import { webApp } from '@debris/server/production/web-app';
import type { FastifyInstance } from 'fastify';
import { runExpo } from './expo';

const WEB_APP = new URL('../../apps/web/', import.meta.url);
const FOLDER = fileURLToPath(new URL('.cache/demo', WEB_APP));

/** Serves the browser build from the real server. Returns what builds it, once, when first wanted. */
export function serveOfficeBuild(server: FastifyInstance): () => Promise<void> {
  server.register(webApp, { root: FOLDER, mapOrigins: [] });

  let building: ReturnType<typeof runExpo> | undefined;
  return async () => {
    building ??= runExpo(WEB_APP, ['export', '--platform', 'web', '--output-dir', FOLDER]);
    const { succeeded, output } = await building.ended;
    if (succeeded) return;
    building = undefined;
    throw new Error(`The browser build failed.\n${output}`);
  };
}
