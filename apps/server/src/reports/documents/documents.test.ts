import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { SITE_VALUES } from '../../../../../test/support/county';
import { bedOf } from '../../../../../test/support/facts';
import { copyTicket } from '../../../../../test/support/many-tickets';
import {
  createReportProject,
  REPORT_DAY,
  REPORT_TIME,
} from '../../../../../test/support/report-project';
import { extractPdfPages } from '../../../../../test/support/reports';
import { startServer } from '../../../../../test/support/server';

const server = await startServer({ now: () => REPORT_TIME });
afterAll(server.stop);

async function createFixture() {
  const project = await createReportProject(server);
  const requests = {
    ticket: { is: 'ticket', ticketId: project.opened.ticketId },
    certificate: { is: 'certificate', truckId: project.certified.truckId },
    towerLog: { is: 'towerLog', siteId: project.siteIds.dump, day: REPORT_DAY },
    daily: { is: 'daily', day: REPORT_DAY },
  } as const;
  return { ...project, requests };
}

/** Shared by the tests that do not modify it. */
const shared = await createFixture();

function expectSubstrings(text: string, substrings: string[]) {
  for (const substring of substrings) expect(text).toContain(substring);
}
const countImages = (pdf: Buffer) => String(pdf).split('/DCTDecode').length - 1;

test.for(Object.values(shared.requests))(
  'the $is PDF names the applicant, disaster and contract',
  async (request) => {
    expectSubstrings(await shared.reports.downloadPdfText(request), [
      'Test County Public Works',
      'DR-0000',
      'C-1',
    ]);
  },
);

test.for(Object.values(shared.requests))('the $is PDF preserves diacritics', async (request) => {
  expectSubstrings(await shared.reports.downloadPdfText(request), ['Peña', 'Nguyễn']);
});

test('a ticket shows both ends of the trip and the inputs to its quantity', async () => {
  expectSubstrings(await shared.reports.downloadPdfText(shared.requests.ticket), [
    shared.ticketNo,
    'DRIVER Nguyễn',
    '12 Palm Ave',
    '26.64000, -81.87000',
    '80% full of 25 CY, hand-loaded (50%)',
    'QUANTITY 10.0 CY',
    'STRAIGHT-LINE DISTANCE 4.7 mi',
    'MONITOR Monitor 2',
    'MONITOR Nguyễn',
    'Closed at the tower',
  ]);
});

test('a ticket labels a photo that is not uploaded', async () => {
  expect(await shared.reports.downloadPdfText(shared.requests.ticket)).toContain(
    'Not uploaded yet',
  );
});

test('uploaded photos are embedded', async () => {
  const { reports, requests, opened, uploadPhoto } = await createFixture();
  await uploadPhoto(opened.photoId);
  expect(countImages(await reports.downloadReport(requests.ticket))).toBe(1);
  expect(countImages(await reports.downloadReport(requests.certificate))).toBe(1);
});

test('a certificate shows the certifier, the measurements and the arithmetic', async () => {
  expectSubstrings(await shared.reports.downloadPdfText(shared.requests.certificate), [
    'ABC123',
    'MEASURED BY Monitor 1',
    '10/14/2026 10:30 AM',
    'Bed 18.0 ft × 8.0 ft × 5.0 ft 26.67 CY',
    'Deduction -2.00 CY',
    '25 CY × 50% (hand-loaded) 12.5 CY',
  ]);
});

test('a tower log has a row per load', async () => {
  expectSubstrings(await shared.reports.downloadPdfText(shared.requests.towerLog), [
    'Fairground · Wednesday, October 14, 2026',
    `12:00 PM ${shared.ticketNo} 101 Peña Hauling Vegetative Nguyễn 25 CY, hand-loaded (50%) 80% full 10.0 CY`,
  ]);
});

test('a daily report lists the trucks and monitors at work', async () => {
  expectSubstrings(await shared.reports.downloadPdfText(shared.requests.daily), [
    'TRUCKS AT WORK 1 MONITORS AT WORK 2',
    '101 Peña Hauling Load 1 1 10.0 CY',
    'Nguyễn 0 1 0',
  ]);
});

test('a void ticket is marked, with its reason', async () => {
  const { reports, requests, admin, opened } = await createFixture();
  await admin.push(
    admin.facts.any({ type: 'voided', ticketId: opened.ticketId, reason: 'Private property' }),
  );
  expectSubstrings(await reports.downloadPdfText(requests.ticket), [
    'STATUS Void',
    'QUANTITY, NOT COUNTED',
    'VOID BECAUSE Private property',
  ]);
});

test('a revoked truck is marked, with its reason', async () => {
  const { reports, requests, admin, certified } = await createFixture();
  await admin.push(
    admin.facts.any({ type: 'revoked', truckId: certified.truckId, reason: 'Sideboards removed' }),
  );
  expect(await reports.downloadPdfText(requests.certificate)).toContain(
    'Sideboards removed STATUS Revoked',
  );
});

test('a certificate includes earlier certifications after the current one', async () => {
  const { reports, requests, certifier, certified } = await createFixture();
  await certifier.push(
    certifier.facts.certified({ truckId: certified.truckId, bed: bedOf(10, 6, 4) }),
  );
  expect(await reports.downloadPdfText(requests.certificate)).toMatch(
    /STATUS Certified.* 9 CY.*EARLIER CERTIFICATION STATUS Not in force.* 25 CY/,
  );
});

test('the widest ticket number stays on one line of a tower log', async () => {
  const { reports, requests, opened } = await createFixture();
  const ticketNo = 'WWWWWW-WWWW-000001';
  await sql`update tickets set data = (data::jsonb || ${JSON.stringify({ ticketNo })}::jsonb)::json
    where id = ${opened.ticketId}`.execute(server.db);
  expect(await reports.downloadPdfText(requests.towerLog)).toContain(ticketNo);
});

test('a multi-page tower log has each load once, under a header row on every page', async () => {
  const { reports, requests, opened, ticketNo } = await createFixture();
  await copyTicket(server.db, opened.ticketId, 70);
  const pages = await extractPdfPages(await reports.downloadReport(requests.towerLog));
  expect(pages.length).toBeGreaterThan(2);
  expect(pages[1]).toContain('LOADS, CONTINUED');
  for (const [index, page] of pages.entries()) {
    expectSubstrings(page, ['TIME TICKET', `Page ${index + 1} of ${pages.length}`]);
  }
  expect(pages.join().match(new RegExp(ticketNo.slice(0, 11), 'g'))).toHaveLength(71);
});

test.for([
  ['daily', 'No ticket counts'],
  ['towerLog', 'No load was closed'],
])('the %s PDF of a day without tickets says so', async ([type, expected]) => {
  const request = { ...shared.requests[type], day: '2026-10-01' };
  expect(await shared.reports.downloadPdfText(request)).toContain(expected);
});

test('unsafe characters are removed from a file name', async () => {
  const { reports, requests, admin, siteIds, shortCode } = await createFixture();
  await admin.push(
    admin.edit('site', siteIds.dump, { ...SITE_VALUES.dump, name: '../Peña "Pit"' }, 1),
  );
  const { name } = await reports.prepareDownload(requests.towerLog);
  expect(name).toBe(`${shortCode}-tower-log-Pena-Pit-2026-10-14.pdf`);
});
