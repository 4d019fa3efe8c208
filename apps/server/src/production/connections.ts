import { MINUTE, SECOND } from '@debris/core/time';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

export const DRAIN_TIMEOUT_MS = 20 * SECOND;
const UPGRADE_TIMEOUT_MS = MINUTE;

/**
 * Makes `app.close()` destroy all sockets once no request is in flight, or after `timeoutMs`.
 * Node alone would wait for keep-alive sockets that were busy when closing began, and for the
 * WebSocket close handshake of every phone that has lost signal.
 */
export function drainOnClose(app: FastifyInstance, timeoutMs = DRAIN_TIMEOUT_MS): void {
  const sockets = new Set<Socket>();
  let activeRequestCount = 0;
  let isClosing = false;

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  function destroySocketsIfDrained() {
    if (isClosing && activeRequestCount === 0) destroySockets();
  }

  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
    destroySocketsIfDrained();
  });
  app.server.on('request', (_request, response) => {
    activeRequestCount++;
    response.once('close', () => {
      activeRequestCount--;
      destroySocketsIfDrained();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(destroySockets, timeoutMs).unref();
    destroySocketsIfDrained();
  });
}

/**
 * Node stops managing a socket that requests an upgrade, so a rejected upgrade would leak its file
 * descriptor. `ws` clears this timeout when it accepts the socket.
 */
export function expireRejectedUpgrades(app: FastifyInstance, timeoutMs = UPGRADE_TIMEOUT_MS): void {
  app.server.prependListener('upgrade', ({ socket }) => {
    socket.setTimeout(timeoutMs, () => socket.destroy());
  });
}
