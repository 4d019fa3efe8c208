import { invoiceHeadSchema } from '@debris/core/billing/invoice';
import { describeRowError, type ImportPreviews } from '@debris/core/imports/preview';
import { id, requiredText } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import { checked, Refusal } from '../errors';
import { choicesInQuery, takeUploads } from '../imports/uploads';
import type { Routes } from '../services';
import { addInvoice } from './add-invoice';
import { readInvoice, readOriginalFile } from './invoices';
import { streamResultCsv } from './result-csv';

const INVOICE = '/projects/:projectId/invoices/:invoiceId';
const paramsSchema = z.object({ projectId: id, invoiceId: id });
const querySchema = invoiceHeadSchema.extend({
  fileName: requiredText(255),
  choices: choicesInQuery,
});

function authorOf({ caller, params }: FastifyRequest) {
  const { projectId } = checked(paramsSchema, params);
  return { projectId, authorId: requireMember(caller, projectId, 'manage').id };
}

const asDownload = (reply: FastifyReply, type: string) =>
  reply.type(type).headers({ 'content-disposition': 'attachment', 'cache-control': 'no-store' });

export const billingRoutes: Routes = async (app, services) => {
  const { db } = services;
  const uploads = takeUploads(app, services);

  function invoiceOf({ caller, params }: FastifyRequest) {
    const { projectId, invoiceId } = checked(paramsSchema, params);
    requireMember(caller, projectId, 'readOffice');
    return readInvoice(db, projectId, invoiceId);
  }

  // It takes the file, not its previewed rows, so that the rows on record are provably the file's.
  app.put<{ Body: Buffer | undefined }>(INVOICE, {
    bodyLimit: LIMITS.importBytes,
    async onRequest(request, reply) {
      authorOf(request);
      uploads.admit(request, reply);
    },
    async handler(request, reply) {
      const { invoiceId } = checked(paramsSchema, request.params);
      const { choices, ...head } = checked(querySchema, request.query);
      const file = request.body ?? new Uint8Array();
      const json = await uploads.read({ kind: 'invoice', bytes: file, choices }, reply);
      if (json) {
        const { rows, errors } = JSON.parse(json) as ImportPreviews['invoice'];
        if (errors[0]) throw new Refusal('BAD_INPUT', describeRowError(errors[0]));
        await addInvoice(services, authorOf(request), { ...head, id: invoiceId, file, rows });
      }
      return reply.status(204).send();
    },
  });

  app.get(`${INVOICE}/result.csv`, async (request, reply) => {
    const csv = streamResultCsv(db, await invoiceOf(request));
    return asDownload(reply, 'text/csv; charset=utf-8').send(
      Readable.from(csv, { objectMode: false }),
    );
  });

  app.get(`${INVOICE}/file`, async (request, reply) => {
    const invoice = await invoiceOf(request);
    const file = await readOriginalFile(db, invoice);
    return asDownload(reply, 'application/octet-stream').send(file);
  });
};
