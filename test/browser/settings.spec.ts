import { CURB, OUTSIDE } from '../support/county';
import { createAccount, PASSWORD } from '../support/crew';
import { positionAt } from '../support/facts';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import { getCell, getExactButton } from './support/locators';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function signIn(page, email, password = PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Password').press('Enter');
}

async function signOut(page) {
  await getExactButton(page, 'Sign out').click();
  await getExactButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Password')).toBeVisible();
}

async function certifyTruck(page) {
  await getExactButton(page, 'Certify truck').click();
  const fields = {
    Contractor: 'Gulf Hauling',
    'Truck number': '7',
    Plate: 'A1',
    Driver: 'Driver 1',
  };
  for (const [name, value] of Object.entries({
    ...fields,
    Length: '18',
    Width: '8',
    Height: '5',
  })) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await getExactButton(page, 'Take photo').click();
  await expect(getExactButton(page, 'Enlarge Photo 1')).toBeVisible();
  await getExactButton(page, 'Save').click();
  await expect(getCell(page, 'Status')).toContainText('Pending');
  await getExactButton(page, 'Back').click();
}

const trucksOn = async (crew) => (await crew.admin.pull()).changes.trucks ?? [];

test('the next person on a shared phone sends what the last one left', async ({
  openPhone,
  crew,
  server,
}) => {
  const phone = await openPhone('certifier');
  const { page } = phone;
  await phone.set({ signal: false });
  await certifyTruck(page);

  await openTab(page, 'Settings');
  await expect(getCell(page, 'Pending sync')).toContainText('1');
  await expectAccessible(page);
  await page.getByRole('button', { name: '1 saved on this phone' }).click();
  await expect(page.getByText('Certification · Truck 7')).toBeVisible();
  await expect(page.getByText('Waits for signal.')).toHaveCount(2);
  await expectAccessible(page);
  await getExactButton(page, 'Back').click();
  await signOut(page);
  await phone.set({ signal: true });

  await signIn(page, crew.loader.email, 'not the password');
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await expectAccessible(page);

  await signIn(page, (await createAccount(server)).email);
  await expect(page.getByText('Awaiting project assignment')).toBeVisible();
  await expect(getExactButton(page, 'Create project')).toBeHidden();
  await signOut(page);
  expect(await trucksOn(crew)).toEqual([]);

  await signIn(page, crew.loader.email);
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await page.getByRole('button', { name: /Test County.*Active.*Loading monitor/ }).click();
  await expect(getExactButton(page, 'Up to date')).toBeVisible();
  expect(await trucksOn(crew)).toMatchObject([
    [{ authorId: crew.certifier.memberId, receipt: { by: crew.loader.memberId } }],
  ]);

  const tower = (await openPhone('disposalMonitor')).page;
  await openTab(tower, 'Trucks');
  await expect(getExactButton(tower, 'Certify truck')).toBeHidden();
  await tower.getByRole('button', { name: /^7 27 CY/ }).click();
  await expect(tower.getByText('Flagged: Sent under another sign-in')).toBeVisible();
  await getExactButton(tower, 'Enlarge Photo 1').click();
  await expect(tower.getByRole('dialog').getByRole('img', { name: 'Photo 1' })).toBeAttached();
});

test('a sign-in that the server ended is asked for again, and loses nothing', async ({
  openPhone,
  crew,
}) => {
  const phone = await openPhone('certifier');
  const { page } = phone;
  await phone.set({ signal: false });
  await certifyTruck(page);
  await openTab(page, 'Settings');
  const deviceId = (await getCell(page, 'Device ID').textContent()).replace('Device ID', '');
  await openTab(page, 'Trucks');
  await getExactButton(page, 'Certify truck').click();
  await page.getByRole('textbox', { name: 'Plate' }).fill('HALF DONE');

  await crew.admin.ask(
    `mutation ($projectId: UUID!, $deviceId: String!) {
      signOutDevice(projectId: $projectId, deviceId: $deviceId)
    }`,
    { projectId: crew.projectId, deviceId },
  );
  await phone.set({ signal: true });
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(crew.certifier.email);
  expect(await trucksOn(crew)).toEqual([]);

  await signIn(page, crew.certifier.email);
  await expect(page.getByRole('textbox', { name: 'Plate' })).toHaveValue('HALF DONE');
  await expect.poll(() => trucksOn(crew)).toMatchObject([[{ truckNumber: '7' }]]);
});

test('the map shows today’s tickets by status and opens the one that is tapped', async ({
  openPhone,
  crew,
}) => {
  const trucks = [1, 2, 3].map(() => crew.certifier.facts.certified());
  const [open, closed] = trucks.map((truck) => crew.loader.facts.opened(truck));
  const outside = crew.loader.facts.opened(trucks[2], {
    position: positionAt(OUTSIDE),
    outOfBoundary: true,
  });
  await crew.certifier.push(...trucks);
  await crew.loader.push(open, closed, outside);
  await crew.tower.push(crew.tower.facts.closed(closed, 80));

  const phone = await openPhone('loadMonitor');
  const { page } = phone;
  await openTab(page, 'Map');
  await expect(page.getByRole('list', { name: 'Legend' })).toContainText(
    /Open 1.*Closed 1.*Void 0.*Outside boundary 1/,
  );
  await expect
    .poll(async () => (await phone.map()).markers.slice(-4).map(({ id }) => id))
    .toEqual(['position', closed.ticketId, open.ticketId, outside.ticketId]);
  await expectAccessible(page);

  await phone.pressMap(CURB);
  await expect(page.getByRole('dialog').getByRole('button', { name: crew.shortCode })).toHaveCount(
    2,
  );
  await getExactButton(page, 'Close').click();
  await phone.pressMap(OUTSIDE);
  await expect(page.getByRole('main')).toContainText(
    (await crew.ticket(outside.ticketId)).ticketNo,
  );
});
