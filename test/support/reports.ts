import type { TicketFilter } from '@debris/core/office/ticket-filter';
import type { ExportFormat, Report } from '@debris/core/reports/report';
import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { extractText } from 'unpdf';
import type { apiAt } from './api';

export const PREPARE_DOWNLOAD = `mutation ($projectId: UUID!, $report: JSON!) {
  prepareDownload(projectId: $projectId, report: $report) { id name path }
}`;
const GET_PROGRESS = `query ($projectId: UUID!, $id: UUID!) {
  download(projectId: $projectId, id: $id) { state done total message }
}`;
const CANCEL_DOWNLOAD = `mutation ($projectId: UUID!, $id: UUID!) {
  cancelDownload(projectId: $projectId, id: $id)
}`;
const LIST_UNFINISHED = `query ($projectId: UUID!) {
  unfinished(projectId: $projectId) { kind count }
}`;

/** The reports API of one project over HTTP, authenticated as `user`. */
export function createReportsClient(
  server: { url: string },
  user: ReturnType<typeof apiAt>,
  projectId: string,
) {
  async function prepareDownload(report: Report) {
    const { id, name, path } = (await user.ask(PREPARE_DOWNLOAD, { projectId, report }))
      .prepareDownload;
    return {
      name,
      path,
      url: server.url + path,
      getProgress: async () => (await user.ask(GET_PROGRESS, { projectId, id })).download,
      cancelDownload: () => user.ask(CANCEL_DOWNLOAD, { projectId, id }),
    };
  }

  async function downloadReport(report: Report): Promise<Buffer> {
    const response = await fetch((await prepareDownload(report)).url);
    if (!response.ok) throw new Error(await response.text());
    return Buffer.from(await response.arrayBuffer());
  }

  /** The non-zero counts, by kind. */
  async function countUnfinished(): Promise<Record<string, number>> {
    let items: { kind: string; count: number }[] | null = null;
    while (!items) items = (await user.ask(LIST_UNFINISHED, { projectId })).unfinished;
    const pendingItems = items.filter(({ count }) => count > 0);
    return Object.fromEntries(pendingItems.map(({ kind, count }) => [kind, count]));
  }

  return {
    prepareDownload,
    downloadReport,
    countUnfinished,
    downloadPdfText: async (report: Report) => extractPdfText(await downloadReport(report)),
    exportTickets: (format: ExportFormat, filter: TicketFilter = {}) =>
      downloadReport({ is: 'tickets', format, filter }),
  };
}

/** The text of each page, with whitespace collapsed. */
export async function extractPdfPages(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const extractPdfText = async (pdf: Uint8Array) => (await extractPdfPages(pdf)).join(' ');

export const parseCsvRows = (csv: Uint8Array | string) =>
  parse<Record<string, string>>(Buffer.from(csv), { bom: true, columns: true });

async function parseXlsxRows(xlsx: Uint8Array) {
  const sheets = await readWorkbook(Buffer.from(xlsx));
  return sheets.flatMap(({ data: [titles, ...rows] }) =>
    rows.map((row) => Object.fromEntries(row.map((value, index) => [titles![index], value]))),
  );
}

const parseGeoJsonRows = (geoJson: Uint8Array) =>
  JSON.parse(Buffer.from(geoJson).toString()).features.map(
    (feature: { properties: object }) => feature.properties,
  );

export const ROW_PARSERS = { csv: parseCsvRows, xlsx: parseXlsxRows, geojson: parseGeoJsonRows };
