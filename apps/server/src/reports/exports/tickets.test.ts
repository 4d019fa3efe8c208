import { EXPORT_FORMATS } from '@debris/core/reports/report';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { CURB } from '../../../../../test/support/county';
import {
  createReportProject,
  FORMULA_NOTE,
  REPORT_TIME,
} from '../../../../../test/support/report-project';
import { ROW_PARSERS } from '../../../../../test/support/reports';
import { startServer } from '../../../../../test/support/server';

const server = await startServer({ now: () => REPORT_TIME });
afterAll(server.stop);
const { reports, shortCode } = await createReportProject(server);

const exportRows = async (format, client = reports, filter = {}) =>
  ROW_PARSERS[format](await client.exportTickets(format, filter));

const runExportCommand = (projectCode: string) =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/admin.ts', 'export', 'tickets', '--project', projectCode],
    { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
  );

test.for(EXPORT_FORMATS)('%s preserves diacritics', async (format) => {
  expect(await exportRows(format)).toMatchObject([
    { Contractor: 'Peña Hauling', 'Closing monitor': 'Nguyễn' },
  ]);
});

test.for(EXPORT_FORMATS)('%s has every input to a volume quantity', async (format) => {
  const [row] = await exportRows(format);
  const titles = [
    'Capacity (CY)',
    'No solid tailgate factor',
    'Hand-loaded factor',
    'Load call (%)',
    'Payable quantity',
  ];
  expect(titles.map((title) => Number(row[title]))).toEqual([25, 1, 0.5, 80, 10]);
});

test('a weighed load has its gross, tare and receipt, and no reduction factor', async () => {
  const { loader, tower, certified, reports } = await createReportProject(server);
  const opened = loader.facts.opened(certified);
  const measure = { by: 'weight', grossLb: 50_000, tareLb: 30_000, receiptNo: 'R-1' } as const;
  await loader.push(opened);
  await tower.push(tower.facts.closed(opened, 0, { measure }));
  expect(await exportRows('geojson', reports, { kind: 'loadByWeight' })).toMatchObject([
    {
      'Gross (lb)': 50_000,
      'Tare (lb)': 30_000,
      'Scale receipt': 'R-1',
      'Hand-loaded factor': null,
      'Measured quantity': 10,
    },
  ]);
});

test('a stump has its diameter and count', async () => {
  const { loader, reports } = await createReportProject(server);
  await loader.push(loader.facts.unit('stump', { sizeIn: 36 }));
  expect(await exportRows('geojson', reports, { kind: 'stump' })).toMatchObject([
    { 'Size (in)': 36, Count: 1, 'Payable quantity': 9.3 },
  ]);
});

test.for([
  ['csv', `'${FORMULA_NOTE}`],
  ['xlsx', FORMULA_NOTE],
  ['geojson', FORMULA_NOTE],
])('%s keeps a note that begins with "=" as text', async ([format, expected]) => {
  expect(await exportRows(format)).toMatchObject([{ Notes: expected }]);
});

test.for([
  ['csv', '2026-10-14 12:00:00'],
  ['xlsx', new Date('2026-10-14T12:00Z')],
  ['geojson', '2026-10-14 12:00:00'],
])('%s has times in the project zone and in UTC', async ([format, expected]) => {
  expect(await exportRows(format)).toMatchObject([
    { Closed: expected, 'Closed (UTC)': '2026-10-14T16:00:00.000Z' },
  ]);
});

test('csv does not escape a negative number as a formula', async () => {
  expect(await exportRows('csv')).toMatchObject([{ 'Load longitude': String(CURB.lng) }]);
});

test('csv starts with a UTF-8 byte order mark', async () => {
  expect([...(await reports.exportTickets('csv')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('geojson has a point at the load position', async () => {
  const { features } = JSON.parse(String(await reports.exportTickets('geojson')));
  expect(features).toMatchObject([
    { geometry: { type: 'Point', coordinates: [CURB.lng, CURB.lat] } },
  ]);
});

test.concurrent('the admin command prints the same CSV as the download', async () => {
  const { stdout } = await runExportCommand(shortCode.toLowerCase());
  expect(stdout).toBe(String(await reports.exportTickets('csv')));
});

test.concurrent('the admin command rejects an unknown project code', async () => {
  await expect(runExportCommand('NONE')).rejects.toMatchObject({
    stdout: '',
    stderr: 'No project has the short code NONE.\n',
  });
});

test.for(EXPORT_FORMATS)('%s is valid when no ticket matches', async (format) => {
  expect(await exportRows(format, reports, { status: 'void' })).toEqual([]);
});
