import { HOUR, MINUTE } from '@debris/core/time';
import { buildNotification } from '@debris/server/database/notifications';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { createCrew } from '../support/crew';
import { staffing } from '../support/people';
import { pictureOf } from '../support/picture';
import type { TestServer } from '../support/server';
import { createRequester } from './requester';

export const RATE_VALUES = {
  kind: 'load',
  debrisTypeId: null,
  contractor: null,
  perStump: false,
  bands: [{ upTo: null, cents: 885 }],
};

/**
 * Creates a project with one record of every type. `marker` is a unique string in the text of
 * those records, so a response that contains it has disclosed the project's data.
 */
export async function createFixture(server: TestServer) {
  const marker = `M${randomBytes(5).toString('hex').toUpperCase()}`;
  const crew = await createCrew(server, { name: marker });
  const { projectId, admin, certifier, loader, tower } = crew;
  const { sendGraphql, sendHttp } = createRequester({ url: server.url, token: admin.token });

  async function callField(fieldName: string, args: object) {
    const { code, body } = await sendGraphql(fieldName, { projectId, ...args });
    if (code !== 'OK') throw new Error(`Fixture call ${fieldName} returned ${body}`);
    return JSON.parse(body).data[fieldName];
  }

  const loadAt = server.now() - HOUR;
  const certification = certifier.facts.certified({ contractor: marker, at: loadAt - HOUR });
  const load = loader.facts.opened(certification, { notes: marker, at: loadAt });
  const close = tower.facts.closed(load, 80, { at: loadAt + 30 * MINUTE });
  await certifier.push(certification);
  await loader.push(load, { unreadable: marker });
  await tower.push(close);

  const [photoId] = certification.photoIds;
  await sendHttp('PUT', `/projects/${projectId}/photos/${photoId}`, {
    contentType: 'image/jpeg',
    body: pictureOf(marker),
  });

  const rateId = randomUUID();
  await callField('saveRate', { id: rateId, baseVersion: 0, values: RATE_VALUES });

  async function importInvoice(number: string) {
    const invoiceId = randomUUID();
    const query = new URLSearchParams({ number, contractor: marker, fileName: 'invoice.csv' });
    const { ticketNo } = await crew.ticket(load.ticketId);
    await sendHttp('PUT', `/projects/${projectId}/invoices/${invoiceId}?${query}`, {
      body: `Ticket,Amount\n${ticketNo},177.00\n${marker},1.00`,
    });
    const { fingerprint } = await callField('invoiceCheck', { invoiceId });
    return { invoiceId, fingerprint };
  }

  const approvalId = randomUUID();
  const approvedInvoice = await importInvoice('1');
  await callField('approveInvoice', { id: approvalId, ...approvedInvoice });
  const pendingInvoice = await importInvoice('2');

  const invitation = await staffing(server, crew).invite({ displayName: marker });
  const [setAsideItem] = await callField('setAside', {});
  const download = await callField('prepareDownload', {
    report: { is: 'tickets', format: 'csv', filter: {} },
  });

  return {
    marker,
    crew,
    facts: { certification, load, close },
    publishChange: () =>
      sql`select ${buildNotification(`project:${projectId}`)}`.execute(server.db),
    createInvitationCode: async () => (await staffing(server, crew).invite()).code,
    ids: {
      projectId,
      truckId: certification.truckId,
      ticketId: load.ticketId,
      loadSiteId: crew.siteIds.curb,
      disposalSiteId: crew.siteIds.dump,
      debrisTypeId: load.debrisTypeId,
      deviceId: loader.deviceId,
      invitedMemberId: invitation.memberId,
      invitationCode: invitation.code,
      photoId,
      rateId,
      invoiceId: pendingInvoice.invoiceId,
      invoiceFingerprint: pendingInvoice.fingerprint,
      approvedInvoiceId: approvedInvoice.invoiceId,
      approvalId,
      setAsideDigest: setAsideItem.digest,
      downloadId: download.id,
    },
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
