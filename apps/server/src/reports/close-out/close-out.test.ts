import { unzipSync } from 'fflate';
import { hash } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createBillingClient } from '../../../../../test/support/billing';
import { createCrew } from '../../../../../test/support/crew';
import { pictureOf } from '../../../../../test/support/picture';
import { createReportProject, REPORT_TIME } from '../../../../../test/support/report-project';
import {
  createReportsClient,
  extractPdfText,
  parseCsvRows,
} from '../../../../../test/support/reports';
import { startServer } from '../../../../../test/support/server';

const server = await startServer({ now: () => REPORT_TIME });
afterAll(server.stop);

// A project with unfinished work in most categories.
const project = await createReportProject(server);
const { admin, certifier, loader, tower, projectId, certified, opened, ticketNo, reports } =
  project;
const undersizedStump = loader.facts.unit('stump', { sizeIn: 10 });
const invoiceCsv = `Ticket,Amount\n${ticketNo},85.00\n`;
await loader.push(undersizedStump, { type: 'unreadable' });
await tower.push(tower.facts.closed(loader.facts.opened(certifier.facts.certified()), 50));
await loader.push(loader.facts.opened(certified));
await loader.ask(`query ($projectId: UUID!) { pull(projectId: $projectId, unsent: 2) { epoch } }`, {
  projectId,
});
await createBillingClient(server, project, admin).importInvoice(invoiceCsv, {
  contractor: 'Peña Hauling',
});
await project.uploadPhoto(opened.photoId);
await project.uploadPhoto(undersizedStump.job.beforePhotoId);

const { SHA256SUMS, ...files } = unzipSync(await reports.downloadReport({ is: 'closeOut' }));
const getFile = (suffix: string) =>
  Buffer.from(files[Object.keys(files).find((name) => name.endsWith(suffix))]);
const getLines = (suffix: string) => String(getFile(suffix)).trimEnd().split('\n');

test('unfinished work is counted by category', async () => {
  expect(await reports.countUnfinished()).toEqual({
    open: 1,
    held: 1,
    flagged: 1,
    photos: 1,
    unsentPhones: 1,
    setAside: 1,
    invoices: 1,
  });
});

test('a photo is no longer missing once it is uploaded', async () => {
  const { reports, opened, uploadPhoto } = await createReportProject(server);
  expect(await reports.countUnfinished()).toEqual({ photos: 1 });
  await uploadPhoto(opened.photoId);
  expect(await reports.countUnfinished()).toEqual({});
});

test('a project without tickets has a valid archive', async () => {
  const crew = await createCrew(server);
  const archive = await createReportsClient(server, crew.admin, crew.projectId).downloadReport({
    is: 'closeOut',
  });
  expect(parseCsvRows(unzipSync(archive)['tickets.csv'])).toEqual([]);
});

test('SHA256SUMS has the checksum of every other file', () => {
  const expected = Object.entries(files).map(
    ([name, bytes]) => `${hash('sha256', bytes)}  ${name}\n`,
  );
  expect(String(Buffer.from(SHA256SUMS))).toBe(expected.join(''));
});

test('photos are named by ticket or truck', () => {
  const [truckPhotoId] = certified.photoIds;
  expect(files[`photos/${ticketNo}-load-${opened.photoId}.jpg`]).toEqual(pictureOf(opened.photoId));
  expect(files[`photos/Truck-101-${truckPhotoId}.jpg`]).toEqual(pictureOf(truckPhotoId));
});

test('missing photos are listed', () => {
  expect(getLines('missing-photos.txt')).toEqual([
    expect.stringContaining(`after-${undersizedStump.job.afterPhotoId}`),
  ]);
});

test('README.txt lists the unfinished work', () => {
  expect(getLines('README.txt')).toEqual(
    expect.arrayContaining(['Held tickets: 1', 'Missing photos: 1', 'Invoices waiting: 1']),
  );
});

test('facts.jsonl has every stored fact', async () => {
  const rows = await server.db
    .selectFrom('facts')
    .select('body')
    .where('projectId', '=', projectId)
    .execute();
  const exported = getLines('facts.jsonl').map((line) => JSON.parse(line).body);
  expect(new Set(exported)).toEqual(new Set(rows.map(({ body }) => body)));
});

test.for([
  ['timeline.csv', 'facts.jsonl'],
  ['change-log.csv', 'changes.jsonl'],
])('%s has a row per line of %s', ([csvName, jsonLinesName]) => {
  expect(parseCsvRows(getFile(csvName))).toHaveLength(getLines(jsonLinesName).length);
});

test('the change log shows previous values', () => {
  expect(String(getFile('change-log.csv'))).toContain('Monitor 3 → Nguyễn');
});

test('items that were set aside are included', () => {
  expect(getLines('set-aside.jsonl')).toEqual([expect.stringContaining('unreadable')]);
});

test('certifications.csv has a row per certification', () => {
  expect(parseCsvRows(getFile('certifications.csv'))).toMatchObject([
    {
      Contractor: 'Peña Hauling',
      Driver: 'Nguyễn',
      'Length (in)': '216',
      'Full load (CY)': '12.5',
      'Certification id': certified.id,
    },
  ]);
});

test('each truck has a certificate PDF', async () => {
  expect(await extractPdfText(getFile(`${certified.truckId}.pdf`))).toContain('Peña Hauling');
});

test('an invoice is included unchanged, with its check', () => {
  expect(String(getFile('as-received.csv'))).toBe(invoiceCsv);
  expect(String(getFile('check.csv'))).toContain(ticketNo);
});
