// Retakes the pictures under docs/ from the demo project. Run it with `npm run screenshots`.
import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { test } from '../browser/support/demo-app';
import {
  BED_OF_25_CY,
  choose,
  expectScreen,
  measureTruck,
  press,
  typeIn,
} from '../browser/support/hauling';

const OFFICE_VIEWPORT = { width: 1280, height: 900 };

async function saveScreenshot(page: Page, name: string) {
  // Clears the hover state of the last clicked control.
  await page.mouse.move(0, 0);
  await expect(page.locator('[role=progressbar]:visible')).toHaveCount(0);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  const path = fileURLToPath(new URL(`../../docs/${name}.png`, import.meta.url));
  await page.screenshot({ path, animations: 'disabled' });
}

test('office overview', async ({ openDemoApp }) => {
  const { page, openRoute } = await openDemoApp('admin', 'desktop');
  await openRoute('Overview');
  await saveScreenshot(page, 'office');
});

test('admin guide', async ({ openDemoApp }) => {
  const { page, openRoute } = await openDemoApp('admin', OFFICE_VIEWPORT);
  await openRoute('ReviewCause');
  await saveScreenshot(page, 'guides/images/admin-review');
});

test('auditor guide', async ({ openDemoApp }) => {
  const { page, openRoute } = await openDemoApp('auditor', OFFICE_VIEWPORT);
  await openRoute('Invoice');
  await page.getByRole('button', { name: /^Differs/ }).click();
  await saveScreenshot(page, 'guides/images/auditor-invoice');
});

test('certifier guide', async ({ openDemoApp }) => {
  const app = await openDemoApp('certifier');
  await expect(app.page.getByText('101', { exact: true })).toBeVisible();
  await saveScreenshot(app.page, 'guides/images/certifier-trucks');
  await measureTruck(app, '107', BED_OF_25_CY);
  await app.page
    .getByRole('textbox', { name: 'Length', exact: true })
    .evaluate((field) => field.parentElement!.scrollIntoView({ block: 'center' }));
  await saveScreenshot(app.page, 'guides/images/certifier-measure');
  await press(app, 'Save');
  await expectScreen(app, 'Truck');
  await saveScreenshot(app.page, 'guides/images/certifier-saved');
});

test('loading monitor guide', async ({ openDemoApp }) => {
  const app = await openDemoApp('loadMonitor');
  await expect(app.page.getByText(/5 m/)).toBeVisible();
  await saveScreenshot(app.page, 'guides/images/loading-scan');
  await typeIn(app, '102');
  await choose(app, 'Vegetative');
  await saveScreenshot(app.page, 'guides/images/loading-ticket');
  await press(app, 'Save');
  await expect(app.page.getByRole('button', { name: 'Next truck' })).toBeVisible();
  await saveScreenshot(app.page, 'guides/images/loading-saved');
});

test('disposal monitor guide', async ({ openDemoApp }) => {
  const app = await openDemoApp('disposalMonitor');
  await expect(app.page.getByText(/5 m/)).toBeVisible();
  await saveScreenshot(app.page, 'guides/images/disposal-scan');
  await typeIn(app, '103');
  await choose(app, '80');
  await saveScreenshot(app.page, 'guides/images/disposal-close');
  await press(app, 'Save');
  await expect(app.page.getByRole('button', { name: 'Next truck' })).toBeVisible();
  await saveScreenshot(app.page, 'guides/images/disposal-saved');
});

test('dev page', async ({ demo, openWindow }) => {
  const page = await openWindow('desktop');
  await page.goto(demo.pageUrl);
  const getStation = (name: string) => page.getByRole('region', { name });
  const getFrame = (name: string) => getStation(name).locator('iframe').contentFrame();

  const certifierFrame = getFrame('Truck certifier');
  await certifierFrame.getByRole('button', { name: /^101 / }).click({ timeout: 60_000 });
  await certifierFrame.getByRole('button', { name: 'Print placard' }).click();

  const choiceByStation = { 'Loading monitor': 'Vegetative', 'Disposal monitor': '80' };
  for (const [name, choice] of Object.entries(choiceByStation)) {
    const frame = getFrame(name);
    await frame.getByRole('tablist').waitFor({ timeout: 60_000 });
    await getStation(name).getByRole('button', { name: 'Hold tag' }).click();
    await frame.getByRole('radio', { name: choice, exact: true }).click();
    await frame.getByRole('button', { name: 'Save', exact: true }).click();
    await frame.getByRole('button', { name: 'Print and write tag' }).click();
    await expect(frame.getByRole('button', { name: 'Reprint' })).toBeVisible();
  }
  await saveScreenshot(page, 'dev-page');
});
