import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import { getCell } from './support/locators';
import {
  activateByKeyboard,
  createTripRecorder,
  getButton,
  openScreen,
  submitReason,
} from './support/office';

const DESKTOP = { viewport: 'desktop' } as const;
const OUTSIDE_BOUNDARY = { loadOverrides: { outOfBoundary: true } };

test('the overview adds a ticket as it arrives', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  await recordTrip({ hoursAgo: 2, loadCalls: [100] });
  const { page } = await openPhone('auditor', DESKTOP);
  await openScreen(page, 'Overview');
  await expect(getCell(page, 'To date')).toContainText('25.0 CY');

  await recordTrip({ hoursAgo: 1, loadCalls: [40] });
  await expect(getCell(page, 'To date')).toContainText('35.0 CY');
  await expect(page.getByRole('row', { name: 'Gulf Hauling' })).toContainText('35.0 CY');
  await expectAccessible(page);
});

test('an auditor on a phone sees the evidence and no edit action', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const ticket = await recordTrip({ hoursAgo: 2, ...OUTSIDE_BOUNDARY });
  const auditor = await openPhone('auditor');
  const { page } = auditor;
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of ['Office', 'Review', 'Loaded outside the boundary', ticket.ticketNo]) {
    await getButton(page, new RegExp(`^${name}`)).click();
  }

  await expect(getCell(page, 'Straight-line distance')).toContainText('4.7 mi');
  const markerIds = (await auditor.map()).markers.map(({ id }) => id);
  expect(markerIds).toEqual([crew.siteIds.curb, crew.siteIds.dump, 'load', 'close']);
  await expect(getButton(page, /^(Accept|Correct|Void|Move)/)).toHaveCount(0);
});

test('an admin accepts one, selected and all tickets by keyboard', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  const tickets = [];
  for (const hoursAgo of [2, 3, 4, 5]) {
    tickets.push(await recordTrip({ hoursAgo, ...OUTSIDE_BOUNDARY }));
  }
  const { page } = await openPhone('admin', DESKTOP);
  await activateByKeyboard(page.getByRole('navigation').getByRole('button', { name: 'Review' }));
  await activateByKeyboard(getButton(page, 'Loaded outside the boundary'));
  await expect(getCell(page, 'Load ticket')).toContainText(tickets[0].ticketNo);
  await expectAccessible(page);

  await activateByKeyboard(getButton(page, 'Accept this ticket'));
  await expect(getCell(page, 'Load ticket')).toContainText(tickets[1].ticketNo);
  await expect(getButton(page, 'Accept this ticket')).toBeFocused();

  await activateByKeyboard(page.getByRole('checkbox', { name: tickets[3].ticketNo }), 'Space');
  await activateByKeyboard(getButton(page, 'Accept 1 selected'));
  await expect(page.getByRole('status').filter({ hasText: '2 tickets' })).toBeVisible();

  await activateByKeyboard(getButton(page, 'Accept all'));
  await submitReason(page, 'County road', 'Accept');
  await expect(page.getByText('Nothing is flagged.')).toBeVisible();
  const accepted = (await crew.tickets()).flatMap((ticket) => ticket.accepted);
  expect(accepted).toEqual(Array(4).fill('outOfBoundaryLoad'));
});

test('an admin marks an unreadable item as dealt with', async ({ crew, openPhone }) => {
  await crew.loader.push({ type: 'unknownType' });
  const { page } = await openPhone('admin', DESKTOP);
  await openScreen(page, 'Review');
  await getButton(page, 'Set aside').click();
  await expect(getCell(page, 'Why it does not count')).toContainText('could not read it');
  await getButton(page, 'Mark dealt with').click();
  await submitReason(page, 'Not a load', 'Mark dealt with');
  await expect(getCell(page, 'Status')).toContainText(/Dealt with.*Not a load/);
});

test('search shows the count and payable quantity of its results', async ({ crew, openPhone }) => {
  const recordTrip = await createTripRecorder(crew);
  await recordTrip({ hoursAgo: 2 });
  await recordTrip({ hoursAgo: 1, loadCalls: [] });
  const { page } = await openPhone('auditor', DESKTOP);
  await openScreen(page, 'Search');
  await expect(page.getByText('2 tickets, 1 payable · Load 20.0 CY')).toBeVisible();
});
