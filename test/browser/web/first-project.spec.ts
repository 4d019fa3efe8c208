import { openDatabase } from '@debris/server/database/database';
import { expect, type Page } from '@playwright/test';
import getPort from 'get-port';
import { execFileSync } from 'node:child_process';
import { COUNTY, CURB, DUMP } from '../../support/county';
import { PASSWORD } from '../../support/crew';
import { pictureOf } from '../../support/picture';
import { createDeployment } from '../../support/production';
import { fill } from '../support/hauling';
import { test } from '../support/windows';
import { WEB_BUILD_DIRECTORY } from './build-directory';

const ADMIN_EMAIL = 'admin@county.example';

let deployment, server, url: string;

// The server's certificate is self-signed.
test.use({ ignoreHTTPSErrors: true });

test.beforeAll(async () => {
  const { readSettings } = await import('@debris/server/production/settings');
  const { startConfiguredServer } = await import('@debris/server/production/start');
  deployment = await createDeployment();
  execFileSync('npm', ['run', '--silent', 'admin', '--', 'create-admin', ADMIN_EMAIL], {
    env: deployment.env,
    input: PASSWORD,
  });
  const port = await getPort({ host: '127.0.0.1' });
  server = await startConfiguredServer(
    readSettings({ ...deployment.env, PORT: `${port}`, LOG_LEVEL: 'error' }),
    WEB_BUILD_DIRECTORY,
  );
  url = `https://127.0.0.1:${port}`;
});

test.afterAll(async () => {
  await server.stop();
  await deployment.remove();
});

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function uploadFile(page: Page, buttonName: string, name: string, content: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

async function createProject(page: Page) {
  await clickButton(page, 'Create project');
  await fill(page, { 'Project name': 'Gulf County', 'Event name': 'Storm', 'Short code': 'GULF' });
  await uploadFile(page, 'Import file', 'county.geojson', Buffer.from(JSON.stringify(COUNTY)));
  await clickButton(page, 'Create project');
}

async function addSite(page: Page, checklistStep: RegExp, name: string, { lat, lng }) {
  await clickButton(page, checklistStep);
  await fill(page, { 'Site name': name, Coordinates: `${lat}, ${lng}` });
  await clickButton(page, 'Save');
}

/** Returns the invitation code. */
async function inviteLoadMonitor(page: Page): Promise<string> {
  await clickButton(page, /^Invite the crew/);
  await clickButton(page, 'Add member');
  await fill(page, { 'E-mail': 'loader@county.example', Name: 'Loader 1' });
  await page.getByRole('radio', { name: /^Loading monitor/ }).click();
  await clickButton(page, 'Add member');
  const cellText = await page.getByRole('group', { name: 'Code', exact: true }).innerText();
  return /\w+(-\w+)+/.exec(cellText)![0];
}

async function certifyTruck(page: Page) {
  await page.goto(`${url}/trucks`);
  await clickButton(page, 'Certify truck');
  await fill(page, { Contractor: 'Gulf Hauling', 'Truck number': '101', Plate: 'ABC123' });
  await fill(page, { 'Driver name': 'Driver 1', Length: 18, Width: 8, Height: 5 });
  await uploadFile(page, 'Take photo', 'truck.jpg', pictureOf('truck'));
  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Print placard' })).toBeVisible();
}

async function readRows(table: 'trucks' | 'tickets') {
  const db = openDatabase(deployment.database.url, 1);
  const rows = await db.selectFrom(table).select('data').execute();
  await db.destroy();
  return rows.map((row) => row.data);
}

test('a county goes from an empty production server to its first ticket', async ({
  openWindow,
}) => {
  const adminPage = await openWindow();
  const monitorPage = await openWindow();
  const emptyMapStyle = { version: 8, sources: {}, layers: [] };
  await adminPage.route('**/base-map.json', (route) => route.fulfill({ json: emptyMapStyle }));
  await monitorPage.context().grantPermissions(['geolocation']);
  await monitorPage
    .context()
    .setGeolocation({ latitude: CURB.lat, longitude: CURB.lng, accuracy: 8 });

  await adminPage.goto(url);
  await adminPage.getByLabel('E-mail').fill(ADMIN_EMAIL);
  await adminPage.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await clickButton(adminPage, 'Sign in');
  await createProject(adminPage);
  await addSite(adminPage, /^Add a loading site/, 'Zone 1', CURB);
  await addSite(adminPage, /^Add a disposal site/, 'Fairground', DUMP);
  const invitationCode = await inviteLoadMonitor(adminPage);
  await certifyTruck(adminPage);
  await expect.poll(() => readRows('trucks')).toHaveLength(1);

  await monitorPage.goto(`${url}/redeem#${invitationCode}`);
  await monitorPage.getByLabel('New password', { exact: true }).fill(PASSWORD);
  await clickButton(monitorPage, 'Join project');
  await fill(monitorPage, { 'Truck, plate or ticket number': '101' });
  await clickButton(monitorPage, 'Find');
  await monitorPage.getByRole('radio', { name: /^Vegetative/ }).click();
  await clickButton(monitorPage, 'Save');

  await expect
    .poll(() => readRows('tickets'))
    .toMatchObject([
      { ticketNo: expect.stringMatching(/^GULF-\w{4}-000001$/), status: 'open', findings: [] },
    ]);
});
