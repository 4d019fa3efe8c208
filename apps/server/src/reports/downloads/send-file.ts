import { MINUTE, SECOND } from '@debris/core/time';
import type { FastifyReply } from 'fastify';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { Refusal } from '../../errors';
import type { ServerParts } from '../../services';
import type { ReportFile } from '../report-file';
import type { ProgressCounter } from '../snapshot';
import { requireAccess, saveProgress, type Grant } from './grants';

/** Releases the concurrency slot and the transaction of a download that the client stopped reading. */
const IDLE_TIMEOUT_MS = 5 * MINUTE;

const createInterruptedError = () =>
  new Refusal('UNAVAILABLE', 'The download stopped before the file was complete.');

interface Transfer {
  grant: Grant;
  file: ReportFile;
  reply: FastifyReply;
  /** Aborts the transfer. `sendFile` rejects with the abort reason. */
  controller: AbortController;
}

/**
 * Streams `file` with backpressure, and rejects unless all of it was sent. The caller must then
 * destroy the connection, so that the client does not take a truncated body for a complete one.
 */
export async function sendFile(parts: ServerParts, { grant, file, reply, controller }: Transfer) {
  const { signal } = controller;
  const progress: ProgressCounter = { done: 0, total: 0 };
  let lastReadAt = parts.now();

  async function* generateChunks() {
    for await (const chunk of file.streamContent(progress)) {
      yield chunk;
      lastReadAt = parts.now();
    }
  }

  /** Saves progress every second. Throws on lost access, cancellation or idle timeout. */
  async function monitorTransfer() {
    while (!signal.aborted) {
      await setTimeout(SECOND, null, { signal });
      await requireAccess(parts, grant);
      const isActive = await saveProgress(parts, grant, progress);
      if (!isActive || parts.now() - lastReadAt > IDLE_TIMEOUT_MS) throw createInterruptedError();
    }
  }

  const body = Readable.from(generateChunks(), { objectMode: false });
  const abortTransfer = (error: unknown) => controller.abort(error);
  const responseFinished = finished(reply.raw).catch(() => abortTransfer(createInterruptedError()));
  const bodyFinished = finished(body).catch((error) => {
    const clientDisconnected = reply.raw.destroyed && !body.errored;
    abortTransfer(clientDisconnected ? createInterruptedError() : error);
  });
  const monitorFinished = monitorTransfer().catch(abortTransfer);
  try {
    // Headers wait for the first chunk, so that an early failure gets a normal error response.
    await once(body, 'readable', { signal });
    void reply
      .type(file.contentType)
      .header('content-disposition', `attachment; filename="${file.name}"`)
      .header('cache-control', 'no-store')
      .header('x-accel-buffering', 'no')
      .send(body);
    await Promise.race([responseFinished, once(signal, 'abort')]);
    signal.throwIfAborted();
    await saveProgress(parts, grant, { ...progress, state: 'sent' });
  } catch (error) {
    throw signal.reason ?? error;
  } finally {
    controller.abort();
    body.destroy();
    await Promise.all([bodyFinished, monitorFinished]);
  }
}
