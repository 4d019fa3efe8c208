import { photoKey } from '@debris/core/facts/photos';
import { MINUTE } from '@debris/core/time';
import { randomUUID } from 'node:crypto';
import { createCrew } from './crew';
import { pictureOf } from './picture';
import { createReportsClient } from './reports';
import type { TestServer } from './server';

export const REPORT_DAY = '2026-10-14';
/** Noon of `REPORT_DAY` in the project's time zone. */
export const REPORT_TIME = Date.parse('2026-10-14T16:00Z');
export const FORMULA_NOTE = '=SUM(A1:A9)\n"wet", <heavy> & _x0041_';

/**
 * A project with one closed ticket: a hand-loaded 25 CY truck at 80%, with non-ASCII names.
 * The truck's photo is uploaded and the load's photo is not. Reports are requested as an auditor.
 */
export async function createReportProject(server: TestServer) {
  const crew = await createCrew(server, { work: ['load', 'stump'] });
  const { admin, certifier, loader, tower, projectId } = crew;
  const member = { displayName: 'Nguyễn', role: 'disposalMonitor', active: true } as const;
  await admin.push(admin.edit('member', tower.memberId, member, 1));
  const certified = certifier.facts.certified({
    at: server.now() - 90 * MINUTE,
    contractor: 'Peña Hauling',
    driverName: 'Nguyễn',
    handLoaded: true,
  });
  const opened = loader.facts.opened(certified, {
    at: server.now() - 30 * MINUTE,
    notes: FORMULA_NOTE,
    address: '12 Palm Ave',
    photoId: randomUUID(),
  });
  await certifier.push(certified);
  await loader.push(opened);
  await tower.push(tower.facts.closed(opened, 80));
  const uploadPhoto = (id: string) =>
    server.photos.put(photoKey(projectId, id), Buffer.from(pictureOf(id)));
  for (const photoId of certified.photoIds) await uploadPhoto(photoId);
  const { ticketNo } = await crew.ticket(opened.ticketId);
  const reports = createReportsClient(server, await crew.add('auditor'), projectId);
  return { ...crew, reports, certified, opened, ticketNo, uploadPhoto };
}
