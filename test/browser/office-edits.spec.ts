import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import { getCell } from './support/locators';
import {
  activateByKeyboard,
  createTripRecorder,
  fillField,
  getButton,
  getTimeline,
  openScreen,
  selectOption,
  submitReason,
} from './support/office';

const DESKTOP = { viewport: 'desktop' } as const;

async function openTicket(page: Page, ticketNo: string) {
  await openScreen(page, 'Search');
  await page.getByRole('row', { name: ticketNo }).click();
}

async function startChange(page: Page, name: string) {
  await getButton(page, 'Change').click();
  await activateByKeyboard(page.getByRole('dialog').getByRole('button', { name }));
}

async function fillTripEnd(page: Page, end: string, site: string, monitor: string, time: string) {
  await selectOption(page, `${end} site`, site);
  await selectOption(page, `${end} monitor`, monitor);
  await getButton(page, `${end} day`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Today', exact: true }).click();
  await fillField(page, `${end} time`, time);
}

test('the close that an admin chooses sets the quantity', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const ticket = await recordTrip({ hoursAgo: 4, loadCalls: [80, 60] });
  const { page } = await openPhone('admin', DESKTOP);
  await openTicket(page, ticket.ticketNo);
  await getButton(page, 'Count this close').click();
  await expect(getCell(page, 'Quantity')).toContainText('15.0 CY');
  await expect(getTimeline(page)).toContainText(/does not count.*80% full/);
});

test('an admin moves a close to another ticket', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const target = await recordTrip({ hoursAgo: 5, loadCalls: [] });
  const source = await recordTrip({ hoursAgo: 4, loadCalls: [100] });
  const { page } = await openPhone('admin', DESKTOP);
  await openTicket(page, source.ticketNo);
  await startChange(page, 'Move close');
  await getButton(page, target.ticketNo).click();
  await fillField(page, 'Reason', 'Old tag');
  await getButton(page, 'Move close').click();
  await expect
    .poll(() => crew.ticket(target.id))
    .toMatchObject({ quantity: 2500, closeBy: crew.tower.memberId });
});

test('a correction keeps the original values in the timeline', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const ticket = await recordTrip({ hoursAgo: 4, loadCalls: [100] });
  const { page } = await openPhone('admin', DESKTOP);
  await openTicket(page, ticket.ticketNo);
  await startChange(page, 'Correct');
  await fillField(page, 'Load call', '90');
  await fillField(page, 'Distance', '6.2');
  await fillField(page, 'Reason', 'Tower photo');
  await expect(page.getByText('Quantity changes from 25.0 CY to 22.5 CY')).toBeVisible();
  await getButton(page, 'Save correction').click();
  await expect(getCell(page, 'Distance, corrected')).toContainText('6.2 mi');
  await expect(getTimeline(page)).toContainText(/100% full.*90% full.*Reason: Tower photo/);
});

test('an admin voids a ticket with a reason', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const ticket = await recordTrip({ hoursAgo: 4 });
  const { page } = await openPhone('admin', DESKTOP);
  await openTicket(page, ticket.ticketNo);
  await startChange(page, 'Void');
  await submitReason(page, 'Forged copy', 'Void ticket');
  await expect.poll(() => crew.ticket(ticket.id)).toMatchObject({ voidReason: 'Forged copy' });
});

test('an admin enters a missing close from paper', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const ticket = await recordTrip({ hoursAgo: 60, loadCalls: [] });
  const { page } = await openPhone('admin', DESKTOP);
  await openTicket(page, ticket.ticketNo);
  await getButton(page, 'Enter the close from paper').click();
  await fillTripEnd(page, 'Disposal', 'County Landfill', 'Monitor 3', '12:01 am');
  await fillField(page, 'Gross weight', '50,000');
  await fillField(page, 'Tare weight', '30000');
  await fillField(page, 'Scale receipt number', 'R1');
  await fillField(page, 'Reason', 'Phone lost');
  await expectAccessible(page);
  await getButton(page, 'Save from paper').click();
  await expect
    .poll(() => crew.ticket(ticket.id))
    .toMatchObject({ kind: 'loadByWeight', quantity: 1000 });
});

test('a whole ticket from paper needs an unused number', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const existing = await recordTrip({ hoursAgo: 60 });
  const { page } = await openPhone('admin', DESKTOP);
  await openScreen(page, 'Review');
  await getButton(page, 'Enter a ticket from paper').click();
  await fillField(page, 'Ticket number', existing.ticketNo);
  await selectOption(page, 'Truck', 'Truck 101');
  await fillTripEnd(page, 'Loading', 'Zone 1', 'Monitor 2', '12:00 am');
  await fillTripEnd(page, 'Disposal', 'Fairground', 'Monitor 3', '12:01 am');
  await selectOption(page, 'Debris type', 'Vegetative');
  await fillField(page, 'Load call', '40');
  await fillField(page, 'Reason', 'Both phones lost');
  await getButton(page, 'Save from paper').click();
  await expect(page.getByText(`${existing.ticketNo} is already on record`)).toBeVisible();

  await fillField(page, 'Ticket number', 'zzzz 7');
  await getButton(page, 'Save from paper').click();
  await expect(getCell(page, 'Load ticket')).toContainText(`${crew.shortCode}-ZZZZ-000007`);
  await expect(getCell(page, 'Quantity')).toContainText('10.0 CY');
});

test.describe('with unit work', () => {
  test.use({ projectValues: { work: ['load', 'hanger', 'stump'] } });

  test('an admin enters a unit ticket from paper', async ({ crew, openPhone }) => {
    const { page } = await openPhone('admin', DESKTOP);
    await openScreen(page, 'Review');
    await getButton(page, 'Enter a unit ticket from paper').click();
    await page.getByRole('radio', { name: 'Stump' }).click();
    await selectOption(page, 'Debris type', 'Vegetative');
    await selectOption(page, 'Monitor', 'Monitor 2');
    await getButton(page, /^Day/).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Today', exact: true }).click();
    const fieldValues = {
      'Ticket number': 'zzzz 7',
      'Stump diameter': '36',
      Contractor: 'Gulf Hauling',
      Crew: '4',
      Time: '12:00 am',
      Address: '1 Main St',
      Reason: 'Phone lost',
    };
    for (const [label, value] of Object.entries(fieldValues)) await fillField(page, label, value);
    await getButton(page, 'Save from paper').click();
    await expect
      .poll(() => crew.tickets())
      .toMatchObject([{ kind: 'stump', quantity: 930, findings: ['noPhotos'] }]);
  });
});
