import type { Page } from '@playwright/test';
import { buildInvoiceCsv, createBillingClient, createTicket, voidTicket } from '../support/billing';
import { workbookOf } from '../support/import-files';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import { getCell } from './support/locators';
import { getButton, openScreen, selectOption } from './support/office';

const DESKTOP = { viewport: 'desktop' } as const;

async function pickInvoiceFile(page: Page, name: string, content: string | Uint8Array) {
  await openScreen(page, 'Invoices');
  await getButton(page, 'Check an invoice').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function submitInvoiceHeader(page: Page) {
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('GH-1');
  await selectOption(page, 'Contractor', 'Gulf Hauling');
  await getButton(page, 'Check invoice').click();
}

async function openInvoice(page: Page) {
  await openScreen(page, 'Invoices');
  await page.getByRole('row', { name: 'Gulf Hauling' }).click();
}

async function approveInvoice(page: Page, amount: string) {
  await getButton(page, `Approve ${amount}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
}

test('an admin saves a rate with mileage bands', async ({ server, crew, openPhone }) => {
  const { page } = await openPhone('admin', DESKTOP);
  await openScreen(page, 'Rates');
  await getButton(page, 'Add rate').click();
  await getCell(page, 'Band 1').getByRole('textbox', { name: 'Up to' }).fill('15');
  await getCell(page, 'Band 1').getByRole('textbox', { name: 'Rate' }).fill('$8.85');
  await getButton(page, 'Add band').click();
  await getCell(page, 'Band 2').getByRole('textbox', { name: 'Rate' }).fill('9.95');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('row', { name: 'Over 15 miles $9.95 per CY' })).toBeVisible();
  const rates = await createBillingClient(server, crew, crew.admin).queryField(
    'rates',
    {},
    'bands { upTo cents }',
  );
  expect(rates).toEqual([
    {
      bands: [
        { upTo: 150, cents: 885 },
        { upTo: null, cents: 995 },
      ],
    },
  ]);
});

test.describe('with a rate and a $318.60 ticket', () => {
  let admin, ticket;
  test.beforeEach(async ({ server, crew }) => {
    admin = createBillingClient(server, crew, crew.admin);
    await admin.saveRate();
    ticket = await createTicket(crew);
  });

  test('an overbilled CSV is approved at the ticket’s amount', async ({ openPhone }) => {
    const { page } = await openPhone('admin', DESKTOP);
    await pickInvoiceFile(page, 'invoice.csv', buildInvoiceCsv([ticket], '424.80'));
    await submitInvoiceHeader(page);
    await expect(page.getByRole('table', { name: 'Differs' })).toContainText('$106.20 over');
    await expectAccessible(page);
    await approveInvoice(page, '$318.60');
    await expect(getCell(page, 'Approved amount')).toContainText('$318.60');
  });

  test('a workbook is checked with manually selected columns', async ({ openPhone }) => {
    const { page } = await openPhone('admin', DESKTOP);
    await pickInvoiceFile(
      page,
      'invoice.xlsx',
      workbookOf({
        Sheet1: [
          ['Ref', 'Owed'],
          [ticket.ticketNo, 318.6],
        ],
      }),
    );
    await selectOption(page, 'Ticket number', 'Ref');
    await selectOption(page, 'Amount', 'Owed');
    await submitInvoiceHeader(page);
    await expect(page.getByRole('table', { name: 'Matches' })).toContainText(ticket.ticketNo);
  });

  test('a stale approval is rejected and the new amount is shown', async ({ crew, openPhone }) => {
    await admin.importInvoice(buildInvoiceCsv([ticket]));
    const { page } = await openPhone('admin', DESKTOP);
    await openInvoice(page);
    await expect(getCell(page, 'Amount to approve')).toContainText('$318.60');
    await voidTicket(crew, ticket);
    await approveInvoice(page, '$318.60');
    await expect(page.getByText('The amount is now $0.00')).toBeVisible();
  });

  test('an auditor sees a ticket that was voided after approval', async ({ crew, openPhone }) => {
    await admin.approveInvoice(await admin.importInvoice(buildInvoiceCsv([ticket])));
    await voidTicket(crew, ticket);
    const { page } = await openPhone('auditor', DESKTOP);
    await openInvoice(page);
    await expect(page.getByRole('table', { name: 'Changed after approval' })).toContainText(
      '-$318.60',
    );
  });

  test('an auditor has no decision buttons', async ({ openPhone }) => {
    await admin.importInvoice(buildInvoiceCsv([ticket]));
    const { page } = await openPhone('auditor', DESKTOP);
    await openInvoice(page);
    await expect(getButton(page, 'Download result')).toBeVisible();
    await expect(getButton(page, /^(Approve|Discard)/)).toHaveCount(0);
  });
});
