import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { mock } from 'node:test';
import { createTicket } from '../support/billing';
import { extractPdfText, parseCsvRows } from '../support/reports';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import { getExactButton } from './support/locators';
import { openScreen } from './support/office';

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const downloadEvent = page.waitForEvent('download');
  await getExactButton(page, buttonName).click();
  const download = await downloadEvent;
  return readFile(await download.path());
}

test.afterEach(() => mock.restoreAll());

test('an auditor downloads the daily report', async ({ crew, openPhone }) => {
  await createTicket(crew, { contractor: 'Peña Hauling' });
  const { page } = await openPhone('auditor', { viewport: 'desktop' });
  await openScreen(page, 'Reports');
  const pdf = await downloadFile(page, 'Download daily report');
  expect(await extractPdfText(pdf)).toContain('Peña Hauling');
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('an unfinished item opens a search whose export has only those tickets', async ({
  crew,
  openPhone,
}) => {
  await createTicket(crew);
  await createTicket(crew, { percentFull: null });
  const { page } = await openPhone('admin', { viewport: 'desktop' });
  await openScreen(page, 'Close-out');
  await page.getByRole('button', { name: /^Open tickets/ }).click();
  await getExactButton(page, 'Export').click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  expect(parseCsvRows(await downloadFile(page, 'Download tickets'))).toMatchObject([
    { Status: 'Open' },
  ]);
});

test('a download in progress can be cancelled', async ({ server, crew, openPhone }) => {
  await createTicket(crew);
  let resolvePhotoRead;
  const photoRead = new Promise((resolve) => (resolvePhotoRead = resolve));
  mock.method(server.photos, 'get', () => photoRead);
  try {
    const { page } = await openPhone('admin', { viewport: 'desktop' });
    await openScreen(page, 'Close-out');
    await getExactButton(page, 'Download as it stands').click();
    await expect(page.getByText(/^Downloading \d+%/)).toBeVisible();
    await getExactButton(page, 'Cancel').click();
    await expect(page.getByText('Cancelled')).toBeVisible();
  } finally {
    resolvePhotoRead(null);
  }
});

test('a failed download is reported', async ({ server, crew, openPhone }) => {
  await createTicket(crew);
  const connectionError = Object.assign(new Error('Connection refused'), { code: 'ECONNREFUSED' });
  mock.method(server.photos, 'get', () => Promise.reject(connectionError));
  const { page } = await openPhone('auditor', { viewport: 'desktop' });
  await openScreen(page, 'Close-out');
  await expect(downloadFile(page, 'Download as it stands')).rejects.toThrow('download.path');
  await expect(page.getByText('Not downloaded')).toBeVisible();
});
