import type { Role } from '@debris/core/permissions';
import { expect, type Page } from '@playwright/test';
import { findDemoRecords, type DemoRecords } from '../../support/demo-records';
import { SCREENS } from '../../support/screens';
import { test as base } from './fixtures';
import { switchOn } from './phone';
import type { Viewport } from './windows';

function buildPath(pattern: string, params: Record<string, string>): string {
  return `/${pattern}`.replace(/:(\w+)/g, (_, key) => {
    expect(params, `parameters of ${pattern}`).toHaveProperty(key);
    return params[key];
  });
}

async function startDemoApp(page: Page, pageUrl: string, role: Role | null, records: DemoRecords) {
  if (role === null) {
    const profile = { serial: 'signed-out', deviceName: 'Test phone', account: null };
    await page.route('**/dev/phones/*', (route) => route.fulfill({ json: profile }));
  }
  const phone = await switchOn(page, `${pageUrl}/?phone=${role ?? 'signedOut'}&urls`);
  await expect(page.getByRole('main')).toBeVisible();
  const routes = await (await phone.controls()).evaluate((controls) => controls.routes);

  /** Navigates without a reload, and waits until the screen has loaded its data. */
  async function openRoute(name: string) {
    const route = routes.find((candidate) => candidate.name === name)!;
    const { record, title = route.title } = SCREENS.find((screen) => screen.name === name)!;
    const url = buildPath(route.path, record ? records[record] : {});
    await page.evaluate(async (url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
      await new Promise(requestAnimationFrame);
    }, url);
    await expect(page).toHaveTitle(`${title} · Debris Operations Field`);
    await expect(page.locator('[role=status] [role=progressbar]:visible')).toHaveCount(0);
  }

  return { ...phone, routes, openRoute };
}

type DemoApp = Awaited<ReturnType<typeof startDemoApp>>;

export const test = base.extend<{
  /** Opens the app on the demo project, signed in as `role`, or signed out for null. */
  openDemoApp(role: Role | null, viewport?: Viewport): Promise<DemoApp>;
}>({
  async openDemoApp({ demo, openWindow }, provide) {
    const { openDatabase } = await import('@debris/server/database/database');
    const db = openDatabase(demo.databaseUrl, 1);
    const records = await findDemoRecords(db).finally(() => db.destroy());
    await provide(async (role, viewport) =>
      startDemoApp(await openWindow(viewport), demo.pageUrl, role, records),
    );
  },
});
