import { SECOND } from '@debris/core/time';
import { CURB, DUMP, OUTSIDE, PROJECT_VALUES, SITE_VALUES } from '../support/county';
import { expect, test } from './support/fixtures';
import {
  alert,
  getPhoneButton,
  choose,
  fill,
  openTab,
  press,
  row,
  twoTaps,
  typeIn,
} from './support/hauling';

let truck;
test.beforeEach(async ({ crew }) => {
  truck = crew.certifier.facts.certified();
  await crew.certifier.push(truck);
});

/** Taps both targets with the page's timers paused, so that no time passes between the taps. */
async function doubleTap({ page }, firstTarget, secondTarget) {
  await page.clock.pauseAt(Date.now() + 5 * SECOND);
  await firstTarget.click();
  await secondTarget.click({ force: true });
  await page.clock.resume();
}

test('a double tap on Save does not answer the boundary warning', async ({ openPhone, crew }) => {
  const loader = await openPhone('loadMonitor', { conditions: { position: OUTSIDE } });
  await typeIn(loader, '101');
  await choose(loader, 'Vegetative');
  await doubleTap(loader, getPhoneButton(loader, 'Save'), getPhoneButton(loader, 'Continue'));
  await press(loader, 'Cancel');
  await expect(getPhoneButton(loader, 'Save')).toBeVisible();
  expect(await crew.tickets()).toEqual([]);
});

test('a double tap on Write tag does not cancel the write', async ({ openPhone }) => {
  const loader = await openPhone('loadMonitor');
  await typeIn(loader, '101');
  await twoTaps(loader);
  await doubleTap(
    loader,
    getPhoneButton(loader, 'Write tag'),
    getPhoneButton(loader, 'Skip the tag'),
  );
  await expect(loader.page.getByText('Keep it there until it vibrates.')).toBeVisible();
});

test('the loader is not prompted to print the final copy', async ({ openPhone, crew }) => {
  const loader = await openPhone('loadMonitor');
  await typeIn(loader, '101');
  await twoTaps(loader);
  await expect.poll(crew.tickets).toHaveLength(1);
  const [ticket] = await crew.tickets();
  const opened = { ticketId: ticket.id, job: { truck: ticket.truck } };
  await crew.tower.push(crew.tower.facts.closed(opened, 80));
  await expect(loader.page.getByText('80% full', { exact: true })).toBeVisible();
  await expect(getPhoneButton(loader, 'Print and write tag')).toBeHidden();
});

test('a monitor is told how to get a wrong percent corrected', async ({ openPhone, crew }) => {
  await crew.loader.push(crew.loader.facts.opened(truck));
  const tower = await openPhone('disposalMonitor');
  await typeIn(tower, '101');
  const ticketNo = await twoTaps(tower, 85);
  await press(tower, 'Mistake?');
  await expect(tower.page.getByRole('dialog')).toContainText(
    `Give an admin this number: ${ticketNo}`,
  );
});

test('a ticket can be started from Truck detail', async ({ openPhone, crew }) => {
  const loader = await openPhone('loadMonitor');
  await openTab(loader, 'Trucks');
  await row(loader, '101').click();
  await press(loader, 'New ticket');
  await twoTaps(loader);
  await expect.poll(crew.tickets).toMatchObject([{ truckId: truck.truckId, loadLat: CURB.lat }]);
});

test('Save explains that the project has no loading site', async ({ openPhone, crew }) => {
  const { admin, siteIds } = crew;
  await admin.push(admin.edit('site', siteIds.curb, { ...SITE_VALUES.curb, active: false }, 1));
  const loader = await openPhone('loadMonitor');
  await typeIn(loader, '101');
  await choose(loader, 'Vegetative');
  await press(loader, 'Save');
  await expect(alert(loader, 'An admin adds it under Manage.')).toHaveCount(2);
});

test('a disabled Save says why before it is pressed', async ({ openPhone }) => {
  const certifier = await openPhone('certifier');
  await press(certifier, 'Certify truck');
  await fill(certifier.page, { 'Truck number': '1234567890123', Length: 18 });
  await expect(certifier.page.getByText('Some fields still need fixing.')).toBeInViewport();
});

test('a percent changed while Save waits for GPS is the one saved', async ({ openPhone, crew }) => {
  await crew.loader.push(crew.loader.facts.opened(truck));
  const tower = await openPhone('disposalMonitor', { conditions: { position: null } });
  await typeIn(tower, '101');
  await choose(tower, '85');
  await press(tower, 'Save');
  await choose(tower, '60');
  await tower.set({ position: DUMP });
  await expect(alert(tower, 'Not saved yet')).toBeVisible();
  await press(tower, 'Save');
  await expect.poll(crew.tickets).toMatchObject([{ measure: { percentFull: 60 } }]);
});

test('Scan says that the project is closed before any scan', async ({ openPhone, crew }) => {
  const { admin, projectId } = crew;
  await admin.push(admin.edit('project', projectId, { ...PROJECT_VALUES, status: 'closed' }, 1));
  const loader = await openPhone('loadMonitor');
  await expect(loader.page.getByText('This project is closed')).toBeVisible();
});

test('Sign-in shows that the phone holds unsent work', async ({ openPhone }) => {
  const loader = await openPhone('loadMonitor');
  await loader.set({ signal: false });
  await typeIn(loader, '101');
  await twoTaps(loader);
  await press(loader, 'Next truck');
  await openTab(loader, 'Settings');
  await press(loader, 'Sign out');
  await loader.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(loader.page.getByText('Sign in to send saved work')).toBeVisible();
});

test('a print that fails after leaving the ticket is reported', async ({ openPhone }) => {
  const loader = await openPhone('loadMonitor', { conditions: { printer: 'off' } });
  await typeIn(loader, '101');
  const ticketNo = await twoTaps(loader);
  await press(loader, 'Print');
  await press(loader, 'Next truck');
  await loader.advanceClock(10 * SECOND);
  await expect(loader.page.getByRole('dialog')).toContainText(`${ticketNo} may not have printed`);
});

test('the map buttons are outside the map, so they cover no marker', async ({ openPhone }) => {
  const loader = await openPhone('loadMonitor');
  await openTab(loader, 'Map');
  const mapBox = await loader.page.getByRole('group', { name: 'Today’s map' }).boundingBox();
  const buttonBox = await getPhoneButton(loader, 'Show the whole project').boundingBox();
  expect(buttonBox.y).toBeGreaterThanOrEqual(mapBox.y + mapBox.height);
});
