import { photoKey } from '@debris/core/facts/photos';
import { webApp } from '@debris/server/production/web-app';
import proxy from '@fastify/http-proxy';
import type { Page, Route } from '@playwright/test';
import Fastify from 'fastify';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { CURB } from '../../support/county';
import { PASSWORD } from '../../support/crew';
import { extractPdfText } from '../../support/reports';
import { expectAccessible } from '../support/accessible';
import { expect, test } from '../support/fixtures';
import { getCell, getExactButton } from '../support/locators';
import { createTripRecorder, getButton, openScreen, selectOption } from '../support/office';
import { WEB_BUILD_DIRECTORY } from './build-directory';

const site = Fastify({ forceCloseConnections: true });
let url: string;
test.describe.configure({ mode: 'default' });
test.beforeAll(async ({ server }) => {
  site.register(webApp, { root: WEB_BUILD_DIRECTORY, mapOrigins: [] });
  site.register(proxy, {
    upstream: server.url,
    websocket: true,
    routes: ['/graphql', '/projects/*'],
  });
  url = await site.listen({ host: '127.0.0.1', port: 0 });
});
test.afterAll(() => site.close());

async function signIn(page: Page, email: string) {
  const context = page.context();
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => console.error(blockedURI)),
  );
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: CURB.lat, longitude: CURB.lng, accuracy: 8 });
  await page.goto(url);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getExactButton(page, 'Sign in').click();
  await page.getByRole('button', { name: /Test County/ }).click();
}

const stubBaseMap = (page: Page) =>
  page.route('**/base-map.json', (route) =>
    route.fulfill({ json: { version: 8, sources: {}, layers: [] } }),
  );

async function startTicket(page: Page, truckNumber: string) {
  await expect(page.getByText('No NFC on this device')).toBeVisible();
  await page.getByLabel('Truck, plate or ticket number').fill(truckNumber);
  await getExactButton(page, 'Find').click();
  await page.getByRole('radio', { name: /^Vegetative/ }).click();
  await getExactButton(page, 'Address, notes or photo').click();
  await page.getByLabel('Notes').fill(`Load of ${truckNumber}`);
}

async function save(page: Page) {
  await getExactButton(page, 'Save').click();
  await expect(getExactButton(page, 'Next truck')).toBeVisible();
}

test('two tabs take turns, lose nothing and never share a ticket number', async ({
  openWindow,
  server,
  crew,
}) => {
  const { certifier, loader, projectId } = crew;
  await certifier.push(
    ...['101', '102'].map((truckNumber) =>
      certifier.facts.certified({ truckNumber, plate: `P${truckNumber}` }),
    ),
  );
  const first = await openWindow();
  await signIn(first, loader.email);
  await startTicket(first, '101');
  // With the server refusing, the browser's storage is all that the tabs share.
  await first.context().route('**/graphql', (route) => route.fulfill({ status: 429 }));

  const noise = new PNG({ width: 2400, height: 1800 });
  noise.data.forEach((_, i) => (noise.data[i] = i % 4 === 3 ? 255 : Math.imul(i, i) % 251));
  const choosing = first.waitForEvent('filechooser');
  await getExactButton(first, 'Take photo').click();
  await (
    await choosing
  ).setFiles({ name: 'load.png', mimeType: 'image/png', buffer: PNG.sync.write(noise) });
  await expect(getExactButton(first, 'Remove')).toBeVisible();

  const second = await first.context().newPage();
  await second.goto(`${url}/scan`);
  await expect(second.getByText('A form is unfinished in another tab')).toBeVisible();
  await expectAccessible(second);
  await save(first);

  await getExactButton(second, 'Use here anyway').click();
  await expect(first.getByText('Open in another tab')).toBeVisible();
  await startTicket(second, '102');
  await save(second);

  await getExactButton(first, 'Use here').click();
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await first.context().unroute('**/graphql');
  await first.reload();
  await expect
    .poll(async () =>
      (await crew.tickets()).map(({ ticketNo, notes }) => [ticketNo.slice(-6), notes]),
    )
    .toEqual([
      ['000001', 'Load of 101'],
      ['000002', 'Load of 102'],
    ]);

  const [{ photos }] = await crew.tickets();
  const key = photoKey(projectId, photos[0].id);
  await expect.poll(() => server.photos.has(key)).toBe(true);
  expect((await server.photos.get(key)).length).toBeLessThanOrEqual(400_000);
});

test('a search keeps its filter, page and ticket across reload and Back', async ({
  openWindow,
  crew,
}) => {
  const recordTrip = await createTripRecorder(crew);
  const oldest = await recordTrip({ hoursAgo: 60 });
  for (let hoursAgo = 1; hoursAgo <= 50; hoursAgo++) await recordTrip({ hoursAgo });
  const page = await openWindow('desktop');
  await stubBaseMap(page);
  await signIn(page, crew.admin.email);
  await openScreen(page, 'Search');
  await selectOption(page, 'Contractor', 'Gulf Hauling');
  await getButton(page, 'Older tickets').click();
  const oldestRow = page.getByRole('row', { name: oldest.ticketNo });
  await oldestRow.click();
  await getExactButton(page, 'Truck').click();
  await expect(page).toHaveURL(/trucks/);

  await page.reload();
  await expect(getCell(page, 'Truck number')).toBeVisible();
  // The navigator sets the title and subscribes to history in effects that run after the first paint.
  await expect(page).toHaveTitle(/^Truck · /);
  await page.goBack();
  await expect(getButton(page, 'Contractor: Gulf Hauling')).toBeVisible();
  await expect(oldestRow).toBeVisible();
  await expect(getCell(page, 'Load ticket')).toContainText(oldest.ticketNo);
});

test('a review URL survives reload, Back and Forward', async ({ openWindow, crew }) => {
  const recordTrip = await createTripRecorder(crew);
  const ticket = await recordTrip({ hoursAgo: 2, loadOverrides: { position: null } });
  const page = await openWindow('desktop');
  await stubBaseMap(page);
  await signIn(page, crew.admin.email);
  await openScreen(page, 'Review');
  await getButton(page, 'No GPS position').click();
  await expect(page).toHaveURL(/ticketId=/);

  await page.reload();
  await expect(getCell(page, 'Load ticket')).toContainText(ticket.ticketNo);
  await page.goBack();
  await expect(getButton(page, 'Set aside')).toBeVisible();
  await page.goForward();
  await expect(getCell(page, 'Load ticket')).toContainText(ticket.ticketNo);
});

/** Makes `page` hold the app's lock without answering other tabs, as a suspended tab does. */
async function holdTabLock(page: Page) {
  await page.route('**/suspended', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel=icon href=data:,>' }),
  );
  await page.goto(`${url}/suspended`);
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        navigator.locks
          .request('debris-operations-field', () => new Promise(() => resolve(true)))
          .catch(() => {}),
      ),
  );
}

test('a tab takes the lock from a suspended tab', async ({ openWindow }) => {
  const owner = await openWindow();
  await holdTabLock(owner);
  const page = await owner.context().newPage();
  await page.goto(url);
  await expect(getExactButton(page, 'Sign in')).toBeVisible();
});

test('a tab shows a refusal that arrives before its lock request is queued', async ({
  openWindow,
}) => {
  const owner = await openWindow();
  await holdTabLock(owner);
  const page = await owner.context().newPage();
  await page.addInitScript(() => {
    BroadcastChannel.prototype.postMessage = function () {
      queueMicrotask(() => this.dispatchEvent(new MessageEvent('message', { data: 'editing' })));
    };
  });
  await page.goto(url);
  await expect(page.getByText('A form is unfinished in another tab')).toBeVisible();
});

test('MapLibre draws a boundary of 100,000 corners, with and without its base map', async ({
  openWindow,
  crew,
}) => {
  const ring = Array.from({ length: 100_000 }, (_, i) => {
    const angle = (2 * Math.PI * i) / 100_000;
    const radius = 0.2 + 0.01 * Math.cos(40 * angle);
    return [CURB.lng + radius * Math.cos(angle), CURB.lat + radius * Math.sin(angle)];
  });
  const geometry = { type: 'MultiPolygon', coordinates: [[[...ring, ring[0]]]] };
  await crew.admin.push(crew.admin.edit('boundary', crew.projectId, { geometry }, 1));
  const page = await openWindow();
  const baseMapRequests: Route[] = [];
  await page.route('**/base-map.json', (route) => void baseMapRequests.push(route));
  await signIn(page, crew.admin.email);
  await page.getByRole('tab', { name: 'Map' }).click();

  const map = page.locator('.maplibregl-map[aria-busy=false]');
  async function shareWithRed(wanted: number) {
    const { data, width, height } = PNG.sync.read(await map.screenshot());
    const filled = data.filter((red, i) => i % 4 === 0 && Math.abs(red - wanted) <= 2);
    return filled.length / (width * height);
  }
  const [FILL_ON_PLAIN, FILL_ON_GREY] = [218, 116];
  await expect.poll(() => shareWithRed(FILL_ON_PLAIN)).toBeGreaterThan(0.25);
  const layers = [{ id: 'land', type: 'background', paint: { 'background-color': 'grey' } }];
  await baseMapRequests[0].fulfill({ json: { version: 8, sources: {}, layers } });
  await expect.poll(() => shareWithRed(FILL_ON_GREY)).toBeGreaterThan(0.25);
  await map.click();
  await expect(page.getByRole('dialog')).toContainText('Zone 1');
});

const getIdleMap = (page: Page) => page.locator('.maplibregl-map[aria-busy=false]');

test('the map opens for the first time without a script request', async ({ openWindow, crew }) => {
  const page = await openWindow();
  await stubBaseMap(page);
  const mapChunkResponse = page.waitForResponse(/draw-map/);
  await signIn(page, crew.loader.email);
  await (await mapChunkResponse).finished();

  await page.route('**/*.js', (route) => route.abort('internetdisconnected'));
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(getIdleMap(page)).toBeVisible();
});

test('the map survives an update while its WebGL context is lost', async ({ openWindow, crew }) => {
  const page = await openWindow();
  await stubBaseMap(page);
  await signIn(page, crew.loader.email);
  await page.getByRole('tab', { name: 'Map' }).click();
  const contextControl = await getIdleMap(page)
    .locator('canvas')
    .evaluateHandle(async (canvas: HTMLCanvasElement) => {
      const extension = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
      extension.loseContext();
      await new Promise((resolve) => canvas.addEventListener('webglcontextlost', resolve));
      return extension;
    });

  await page.context().setGeolocation({ latitude: CURB.lat + 0.01, longitude: CURB.lng });
  await expect(page.locator('.maplibregl-map[aria-busy=true]')).toBeVisible();
  await contextControl.evaluate((extension) => extension.restoreContext());

  await expect(getIdleMap(page)).toBeVisible();
});

test('a report downloads under its file name', async ({ openWindow, crew }) => {
  const recordTrip = await createTripRecorder(crew);
  await recordTrip({ hoursAgo: 1 });
  const page = await openWindow('desktop');
  await stubBaseMap(page);
  await signIn(page, crew.admin.email);
  await openScreen(page, 'Reports');

  const downloadEvent = page.waitForEvent('download');
  await getExactButton(page, 'Download daily report').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(new RegExp(`^${crew.shortCode}.*\\.pdf$`));
  expect(await extractPdfText(await readFile(await download.path()))).toContain('20.0 CY');
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
});
