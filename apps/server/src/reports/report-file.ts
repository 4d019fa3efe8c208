import { photoKey } from '@debris/core/facts/photos';
import type { Report } from '@debris/core/reports/report';
import { recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { splitRecord } from '@debris/core/tickets/twins';
import { dayOf } from '@debris/core/time';
import { Refusal } from '../errors';
import { readRecords } from '../ledger/records';
import type { ServerParts } from '../services';
import { readSetup } from '../setup/read-setup';
import { findIn } from '../tickets/find';
import { streamCloseOutArchive } from './close-out/archive';
import { renderDailyReport } from './documents/daily-report';
import { renderTicket } from './documents/ticket';
import { renderTowerLog } from './documents/tower-log';
import { renderTruckCertificate } from './documents/truck-certificate';
import { countTickets, exportTickets } from './exports/tickets';
import { buildFileName } from './file-name';
import { readSnapshot, streamSnapshot, type ProgressCounter } from './snapshot';

const CONTENT_TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

export interface ReportFile {
  name: string;
  contentType: string;
  streamContent(progress: ProgressCounter): AsyncIterable<string | Buffer>;
}

function defineFile(
  nameParts: string[],
  extension: keyof typeof CONTENT_TYPES,
  streamContent: ReportFile['streamContent'],
): ReportFile {
  const name = `${buildFileName(...nameParts)}.${extension}`;
  return { name, contentType: CONTENT_TYPES[extension], streamContent };
}

function definePdf(nameParts: string[], render: () => Promise<Buffer>): ReportFile {
  return defineFile(nameParts, 'pdf', async function* () {
    yield await render();
  });
}

/** Throws NOT_FOUND for an unknown site, truck or ticket. The content is generated lazily. */
export async function resolveReportFile(
  parts: ServerParts,
  projectId: string,
  report: Report,
): Promise<ReportFile> {
  const source = { db: parts.db, projectId, now: parts.now() };
  const { project, sites } = await readSetup(parts.db, projectId);
  const { shortCode } = project;
  const today = dayOf(source.now, project.timeZone);
  const readPhoto = (photoId: string) => parts.photos.get(photoKey(projectId, photoId));

  const readRecord = <T extends 'trucks' | 'tickets'>(table: T, id: string, recordId: string) =>
    readSnapshot(source, async ({ db, setup, now }) => {
      const row = await findIn(db, table, projectId, id);
      const facts = (await readRecords(db, projectId, [recordId])).get(recordId) ?? [];
      return { row, context: { setup, facts, readPhoto, now } };
    });

  switch (report.is) {
    case 'daily':
      return definePdf([shortCode, 'daily report', report.day], () =>
        renderDailyReport(source, report.day),
      );
    case 'towerLog': {
      const site = sites.get(report.siteId);
      if (!site) throw new Refusal('NOT_FOUND', 'That is not one of this project’s sites.');
      return definePdf([shortCode, 'tower log', site.name, report.day], () =>
        renderTowerLog(source, site.id, report.day),
      );
    }
    case 'certificate': {
      const { row, context } = await readRecord('trucks', report.truckId, report.truckId);
      return definePdf([shortCode, 'truck', row.current.truckNumber], () =>
        renderTruckCertificate(row, context),
      );
    }
    case 'ticket': {
      const { ticketId } = report;
      const { row, context } = await readRecord('tickets', ticketId, recordIdOfTicket(ticketId));
      const facts = splitRecord(context.facts).get(ticketId) ?? [];
      return definePdf([row.ticketNo], () => renderTicket(row, { ...context, facts }));
    }
    case 'tickets':
      return defineFile([shortCode, 'tickets', today], report.format, (progress) =>
        streamSnapshot(source, async function* (snapshot) {
          progress.total = await countTickets(snapshot, report.filter);
          yield* exportTickets(snapshot, report, progress);
        }),
      );
    case 'closeOut':
      return defineFile([shortCode, 'close-out', today], 'zip', (progress) =>
        streamCloseOutArchive(source, readPhoto, progress),
      );
  }
}
