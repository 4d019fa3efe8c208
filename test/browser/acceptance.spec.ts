import { DAY, formatDate } from '@debris/core/time';
import { OUTSIDE } from '../support/county';
import { createAccount, PASSWORD } from '../support/crew';
import { blankTag, expect, test } from './support/fixtures';
import {
  alert,
  BED_OF_25_CY,
  bindTag,
  getPhoneButton,
  getPhoneCell,
  choose,
  expectScreen,
  fill,
  measureTruck,
  openTab,
  press,
  row,
  twoTaps,
  typeIn,
} from './support/hauling';
import { PROJECT_TIME_ZONE } from './support/time-zone';

/** Truck 101, of 25 CY. */
async function certifiedTruck(crew, changes = {}) {
  const truck = crew.certifier.facts.certified(changes);
  await crew.certifier.push(truck);
  return truck;
}

/** Gives the ticket's number. */
async function openTicket(crew) {
  const opened = crew.loader.facts.opened(await certifiedTruck(crew));
  await crew.loader.push(opened);
  return (await crew.ticket(opened.ticketId)).ticketNo;
}

test('1. Empty start', async ({ openPhone, server }) => {
  const { email } = await createAccount(server, true);
  const phone = await openPhone(null);
  await fill(phone.page, { 'E-mail': email, Password: PASSWORD });
  await press(phone, 'Sign in');
  await expect(phone.page.getByText('No projects yet')).toBeVisible();
  await expect(getPhoneButton(phone, 'Create project')).toBeVisible();
});

test('2. Capacity calculation', async ({ openPhone, crew, server }) => {
  const phone = await openPhone('certifier');
  await measureTruck(phone, '101', BED_OF_25_CY);
  await press(phone, 'Save');
  await expect(getPhoneCell(phone, 'Capacity')).toContainText('25 CY');
  await expect(getPhoneCell(phone, 'Status')).toContainText('Certified');

  const trucks = server.db
    .selectFrom('trucks')
    .select('data')
    .where('projectId', '=', crew.projectId);
  await expect.poll(() => trucks.execute()).toHaveLength(1);
  const { certifiedAt, expiresAt } = (await trucks.executeTakeFirstOrThrow()).data.current;
  expect(expiresAt - certifiedAt).toBe(90 * DAY);
  await expect(getPhoneCell(phone, 'Expires')).toContainText(
    formatDate(expiresAt, PROJECT_TIME_ZONE),
  );
});

test('3. Dimension validation', async ({ openPhone }) => {
  const phone = await openPhone('certifier');
  await press(phone, 'Certify truck');
  await fill(phone.page, { Length: 0 });
  await expect(alert(phone, '1–60 ft')).toHaveText('1–60 ft');
  await expect(getPhoneButton(phone, 'Save')).toBeDisabled();
});

test('4. Write tag and scan', async ({ openPhone, crew }) => {
  const { truckId } = await certifiedTruck(crew);
  const phone = await openPhone('admin');
  const tag = blankTag();
  await openTab(phone, 'Trucks');
  await row(phone, 'ABC123').click();
  await bindTag(phone, tag);
  expect(tag.text).toBe(`{"t":"truck","id":"${truckId}","tk":""}`);

  await press(phone, 'Back');
  await openTab(phone, 'Scan');
  await expect(phone.page.getByText('Hold phone to tag')).toBeVisible();
  await phone.hold(tag);
  await expectScreen(phone, 'New Ticket');
  await expect(getPhoneCell(phone, 'Truck')).toContainText(/101.*25 CY.*ABC123/);
});

test('5. Expired truck blocked', async ({ openPhone, crew, server }) => {
  await certifiedTruck(crew, { at: server.now() - 91 * DAY });
  const phone = await openPhone('loadMonitor');
  await typeIn(phone, '101');
  await expect(alert(phone, 'Truck certification expired')).toBeVisible();
  await expectScreen(phone, 'Scan');
});

test('6. Offline ticket and sync', async ({ openPhone, crew }) => {
  await certifiedTruck(crew);
  const phone = await openPhone('loadMonitor');
  await phone.set({ signal: false });
  await typeIn(phone, '101');
  const ticketNo = await twoTaps(phone);
  await press(phone, 'Back');
  await openTab(phone, 'Tickets');
  await expect(row(phone, ticketNo)).toContainText('Pending');
  expect(await crew.tickets()).toEqual([]);

  await phone.set({ signal: true });
  await expect(row(phone, ticketNo)).not.toContainText(/Pending|Sending|Not sent/, {
    timeout: 60_000,
  });
  const [{ deviceId }] = await crew.tickets();
  expect(ticketNo).toBe(`${crew.shortCode}-${deviceId.slice(-4)}-000001`);
});

test('7. One open ticket per truck', async ({ openPhone, crew }) => {
  const ticketNo = await openTicket(crew);
  for (const role of ['loadMonitor', 'admin'] as const) {
    const phone = await openPhone(role);
    await openTab(phone, 'Scan');
    await typeIn(phone, '101');
    await expect(alert(phone, `Truck already has open ticket #${ticketNo}`)).toBeVisible();
    await expectScreen(phone, 'Scan');
  }
});

test('8. Close and quantity', async ({ openPhone, crew }) => {
  await openTicket(crew);
  const phone = await openPhone('disposalMonitor');
  await typeIn(phone, '101');
  await twoTaps(phone, 80);
  await expect(getPhoneCell(phone, 'Quantity')).toContainText('20.0 CY');
  await expect(getPhoneCell(phone, 'Load ticket')).toContainText('Closed');
  await expect.poll(crew.tickets).toMatchObject([{ status: 'closed', quantity: 2000 }]);
});

test('9. Boundary warning', async ({ openPhone, crew }) => {
  await certifiedTruck(crew);
  const phone = await openPhone('loadMonitor', { conditions: { position: OUTSIDE } });
  await typeIn(phone, '101');
  await choose(phone, 'Vegetative');
  for (const answer of ['Cancel', 'Continue']) {
    await press(phone, 'Save');
    await expect(phone.page.getByText('You are outside the project boundary')).toBeVisible();
    await press(phone, answer);
  }
  await expect(getPhoneCell(phone, 'Load ticket')).toContainText('Outside boundary');
  await expect.poll(crew.tickets).toMatchObject([{ outOfBoundaryLoad: true }]);

  await press(phone, 'Back');
  await openTab(phone, 'Map');
  const [{ id }] = await crew.tickets();
  await expect
    .poll(async () => (await phone.map()).markers.find((marker) => marker.id === id))
    .toMatchObject({ ...OUTSIDE, fill: '#FFC43D' });
});

test('10. No printer paired', async ({ openPhone, crew }) => {
  const ticketNo = await openTicket(crew);
  const phone = await openPhone('loadMonitor', { paired: false });
  await typeIn(phone, ticketNo);
  await press(phone, 'Print');
  await expectScreen(phone, 'Printer setup');
});

test('11. Printer off', async ({ openPhone, crew }) => {
  const ticketNo = await openTicket(crew);
  const phone = await openPhone('loadMonitor', { conditions: { printer: 'off' } });
  await typeIn(phone, ticketNo);
  await press(phone, 'Print');
  await expect(getPhoneButton(phone, 'Print')).toHaveAttribute('aria-busy', 'true');
  await phone.advanceClock(10_000);
  await expect(alert(phone, 'Printer not responding')).toBeVisible();
  await expect(getPhoneCell(phone, 'Print count')).toHaveText('Print count0');
  expect(await phone.printed()).toEqual([]);
});

test('12. Role limits', async ({ openPhone, crew }) => {
  const ticketNo = await openTicket(crew);
  // The admin shows that each locator can find what it looks for.
  for (const [role, count] of [
    ['loadMonitor', 0],
    ['admin', 1],
  ] as const) {
    const phone = await openPhone(role);
    await openTab(phone, 'Settings');
    await expect(getPhoneButton(phone, 'Sync now')).toBeVisible();
    await expect(getPhoneButton(phone, /^Manage/)).toHaveCount(count);
    await openTab(phone, 'Tickets');
    await row(phone, ticketNo).click();
    await expect(getPhoneButton(phone, 'Print')).toBeVisible();
    await expect(getPhoneButton(phone, 'Void')).toHaveCount(count);
  }
});
