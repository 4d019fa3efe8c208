import { projectRows } from '@debris/core/labels/paperwork';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { readInvoices, readOriginalFile } from '../../billing/invoices';
import { readRates } from '../../billing/rates';
import { streamResultCsv } from '../../billing/result-csv';
import { readRecords } from '../../ledger/records';
import { readTotals } from '../../ledger/totals';
import { readSetupChanges } from '../../setup/read-setup';
import { exportTickets } from '../exports/tickets';
import { streamZip, type EntryContent, type ZipEntry } from '../exports/zip';
import { buildFileName } from '../file-name';
import type { RecordContext } from '../documents/record-sections';
import { renderTruckCertificate } from '../documents/truck-certificate';
import {
  streamSnapshot,
  type Snapshot,
  type SnapshotSource,
  type ProgressCounter,
} from '../snapshot';
import { streamCertificationsCsv } from './certifications';
import { formatReadme } from './readme';
import { buildHistoryEntries, type PhotoNames } from './history';
import { readUnfinished } from './unfinished';

/** Progress weight of one photo or certificate, in rows. */
const ROWS_PER_FILE = 200;

const createEntry = (name: string, content: EntryContent): ZipEntry => [name, content];

/** Each ticket is written three times (CSV, XLSX, timeline). Superseded photos are not counted. */
async function estimateWorkUnits({ db, projectId }: Snapshot, truckCount: number): Promise<number> {
  const { tickets, photos } = await db
    .selectFrom('tickets')
    .select(sql<number>`count(*)`.as('tickets'))
    .select(sql<number>`coalesce(sum(json_array_length(data -> 'photos')), 0)`.as('photos'))
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  return 3 * tickets + truckCount + ROWS_PER_FILE * (photos + 2 * truckCount);
}

/** Yields the entries that need the database, and returns the inputs of the remaining entries. */
async function* generateDatabaseEntries(snapshot: Snapshot, progress: ProgressCounter) {
  const { db, projectId, setup } = snapshot;

  const { boundary, ...rows } = await readSetupChanges(db, projectId, {
    after: 0,
    withEmails: true,
  });
  const rates = await readRates(db, projectId);
  yield createEntry('setup.json', [JSON.stringify({ ...rows, rate: rates }, null, 2)]);
  const geometry = boundary?.[0]?.geometry ?? null;
  const properties = Object.fromEntries(projectRows(setup.project));
  yield createEntry('boundary.geojson', [
    JSON.stringify({ type: 'Feature', properties, geometry }),
  ]);

  const truckRows = await db
    .selectFrom('trucks')
    .select('data')
    .where('projectId', '=', projectId)
    .orderBy('truckNumber')
    .execute();
  const trucks = truckRows.map(({ data }) => data);
  progress.total = await estimateWorkUnits(snapshot, trucks.length);
  for (const format of ['csv', 'xlsx'] as const) {
    yield createEntry(
      `tickets.${format}`,
      exportTickets(snapshot, { format, filter: {} }, progress),
    );
  }
  yield createEntry('certifications.csv', streamCertificationsCsv(trucks, setup));
  for (const invoice of await readInvoices(db, projectId)) {
    if (invoice.status === 'discarded') continue;
    const directory = `invoices/${buildFileName(invoice.status, invoice.number, invoice.id)}`;
    const file = await readOriginalFile(db, invoice);
    yield createEntry(`${directory}/as-received${/\.\w{1,4}$/.exec(invoice.fileName) ?? ''}`, [
      file,
    ]);
    yield createEntry(`${directory}/check.csv`, streamResultCsv(db, invoice));
  }
  const photoNames: PhotoNames = new Map();
  yield* buildHistoryEntries(snapshot, photoNames, progress);
  return {
    setup,
    trucks,
    photoNames,
    truckFacts: await readRecords(
      db,
      projectId,
      trucks.map(({ id }) => id),
    ),
    totals: await readTotals(db, projectId, []),
    unfinished: await readUnfinished(snapshot),
  };
}

async function* generateEntries(
  source: SnapshotSource,
  readPhoto: RecordContext['readPhoto'],
  progress: ProgressCounter,
): AsyncGenerator<ZipEntry> {
  const { now } = source;
  // Photos are immutable and can take hours to send, so the transaction ends before them.
  const projectData = yield* streamSnapshot(source, (snapshot) =>
    generateDatabaseEntries(snapshot, progress),
  );
  const { setup, trucks, photoNames, totals } = projectData;
  progress.total = progress.done + ROWS_PER_FILE * (trucks.length + photoNames.size);

  for (const truck of trucks) {
    const facts = projectData.truckFacts.get(truck.id) ?? [];
    const name = buildFileName('Truck', truck.current.truckNumber, truck.id);
    yield [
      `certificates/${name}.pdf`,
      [await renderTruckCertificate(truck, { setup, facts, readPhoto, now })],
    ];
    progress.done += ROWS_PER_FILE;
  }
  const missingPaths: string[] = [];
  for (const [id, name] of photoNames) {
    const path = `photos/${name}-${id}.jpg`;
    const photo = await readPhoto(id);
    if (photo) yield [path, [photo]];
    else missingPaths.push(`${path}\n`);
    progress.done += ROWS_PER_FILE;
  }
  yield ['missing-photos.txt', missingPaths];
  const unfinished = projectData.unfinished.map((item) =>
    item.kind === 'photos' ? { ...item, count: missingPaths.length } : item,
  );
  yield ['README.txt', [formatReadme({ project: setup.project, totals, unfinished, now })]];
}

async function* appendChecksums(entries: AsyncIterable<ZipEntry>): AsyncGenerator<ZipEntry> {
  const lines: string[] = [];
  async function* hashContent(name: string, content: EntryContent) {
    const hash = createHash('sha256');
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
    lines.push(`${hash.digest('hex')}  ${name}\n`);
  }
  for await (const [name, content] of entries) yield [name, hashContent(name, content)];
  yield ['SHA256SUMS', lines];
}

/** A project's whole record, for the claim file. */
export const streamCloseOutArchive = (
  source: SnapshotSource,
  readPhoto: RecordContext['readPhoto'],
  progress: ProgressCounter,
) => streamZip(appendChecksums(generateEntries(source, readPhoto, progress)), source.now);
