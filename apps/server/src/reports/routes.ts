import { id } from '@debris/core/input/fields';
import { z } from 'zod';
import { checked, Refusal } from '../errors';
import { explainError } from '../explain-error';
import type { Routes } from '../services';
import { createConcurrencyLimiter } from './downloads/concurrency-limit';
import { claimGrant, requireAccess, saveProgress } from './downloads/grants';
import { sendFile } from './downloads/send-file';
import { resolveReportFile } from './report-file';

const paramsSchema = z.object({ projectId: id, secret: z.string() });

export const reportRoutes: Routes = async (app, services) => {
  const runWithinLimit = createConcurrencyLimiter();
  const activeTransfers = new Map<AbortController, Promise<unknown>>();
  app.addHook('preClose', async () => {
    const reason = new Refusal('UNAVAILABLE', 'The server restarted before the file was complete.');
    for (const controller of activeTransfers.keys()) controller.abort(reason);
    await Promise.allSettled(activeTransfers.values());
  });

  app.get('/projects/:projectId/downloads/:secret', {
    // A HEAD request would consume the single-use grant.
    exposeHeadRoute: false,
    async handler({ params }, reply) {
      const { projectId, secret } = checked(paramsSchema, params);
      const { report, ...grant } = await claimGrant(services, projectId, secret);
      const controller = new AbortController();
      const transfer = runWithinLimit(report, async () => {
        await requireAccess(services, grant);
        const file = await resolveReportFile(services, projectId, report);
        await sendFile(services, { grant, file, reply, controller });
      }).catch(async (error: unknown) => {
        const refusal = explainError(error, services.reportError);
        const responseStarted = reply.hasHeader('content-disposition');
        if (responseStarted) reply.raw.destroy();
        // If the database is unreachable, the grant's deadline marks the download as failed.
        await Promise.allSettled([
          saveProgress(services, grant, { state: 'failed', message: refusal.message }),
        ]);
        if (!responseStarted) throw refusal;
      });
      activeTransfers.set(controller, transfer);
      await transfer.finally(() => activeTransfers.delete(controller));
      return reply;
    },
  });
};
