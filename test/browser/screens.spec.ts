import type { Page } from '@playwright/test';
import { SCREENS } from '../support/screens';
import { expectAccessible } from './support/accessible';
import { test } from './support/demo-app';
import { expect } from './support/fixtures';
import {
  findInternalNames,
  findOverflowingText,
  findUnfocusableControls,
} from './support/screen-checks';
import { VIEWPORTS } from './support/windows';

async function expectUsableScreen(page: Page) {
  await expectAccessible(page);
  await expect.soft(page.getByText(/could not be|role cannot open/)).toHaveCount(0);
  expect.soft(await findOverflowingText(page), 'overflowing text').toEqual([]);
  expect.soft(await findUnfocusableControls(page), 'unfocusable controls').toEqual([]);
  expect.soft(await findInternalNames(page), 'UUIDs and code names').toEqual([]);
}

test('the table of screens has one row for each route', async ({ openDemoApp }) => {
  const { routes } = await openDemoApp(null);
  const getNames = (rows: { name: string }[]) => rows.map(({ name }) => name).sort();

  expect(getNames(SCREENS)).toEqual(getNames(routes));
});

for (const role of new Set(SCREENS.map((screen) => screen.role))) {
  const isOfficeRole = role === 'admin' || role === 'auditor';
  const viewportNames = isOfficeRole ? ['phone', 'desktop'] : ['phone'];

  // The `openWindow` fixture also fails the test on any console error.
  test(`every screen of role ${role ?? 'signedOut'} is usable`, async ({ openDemoApp }) => {
    const { page, openRoute } = await openDemoApp(role);
    for (const viewportName of viewportNames) {
      await page.setViewportSize(VIEWPORTS[viewportName]);
      for (const { name } of SCREENS.filter((screen) => screen.role === role)) {
        await test.step(`${name} at ${viewportName} width`, async () => {
          await openRoute(name);
          await expectUsableScreen(page);
        });
      }
    }
  });
}
