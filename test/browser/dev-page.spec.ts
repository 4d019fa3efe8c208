import { FINDINGS } from '@debris/core/findings/table';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

function stationOf(page: Page, name: string) {
  const desk = page.getByRole('region', { name });
  const screen = desk.locator('iframe').contentFrame();
  return {
    desk,
    screen,
    label: desk.getByRole('list', { name: 'Printed labels' }).getByRole('img').first(),
    holdTag: () => desk.getByRole('button', { name: 'Hold tag' }).click(),
    set: (control: string, choice: string) =>
      desk.getByRole('combobox', { name: control }).selectOption(choice),
    press: (name: string) => screen.getByRole('button', { name, exact: true }).click(),
    choose: (name: string) => screen.getByRole('radio', { name, exact: true }).click(),
  };
}

test('a newcomer hauls a load on the dev page, then another by paper with no signal', async ({
  demo,
  openWindow,
}) => {
  const page = await openWindow('desktop');
  await page.goto(demo.pageUrl);
  const loader = stationOf(page, 'Loading monitor');
  const tower = stationOf(page, 'Disposal monitor');
  const tag = page
    .getByRole('region', { name: 'Truck tags' })
    .getByRole('button', { pressed: true });
  const started = ({ screen }: typeof loader) =>
    screen.getByRole('tablist').waitFor({ timeout: 60_000 });
  await started(loader);

  async function loadTruck() {
    await loader.holdTag();
    await loader.choose('Vegetative');
    await loader.press('Save');
    await loader.press('Print and write tag');
    await expect(tag).toContainText('Open ticket');
    await expect(loader.screen.getByRole('button', { name: 'Reprint' })).toBeVisible();
  }

  await loadTruck();
  await tower.holdTag();
  await tower.choose('80');
  await tower.press('Save');
  await tower.press('Print and write tag');
  await expect(tower.label).toHaveAccessibleName(/20\.0 CY/);
  await expect(tower.label).not.toHaveJSProperty('naturalWidth', 0);
  await expect(tag).toHaveText('Truck 101 No ticket');
  await expect(tower.screen.getByText(FINDINGS.impossibleSpeed.title)).toBeHidden();

  await tower.set('Signal', 'No signal');
  await page.getByRole('button', { name: 'Truck 102' }).click();
  await loader.press('Next truck');
  await loadTruck();

  await page.reload();
  await started(tower);
  await expect(tag).toHaveText('Truck 102 Open ticket');
  await expect(tower.desk.getByRole('combobox', { name: 'Signal' })).toHaveValue('No signal');
  await loader.label.click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disposal monitor' }).click();
  await tower.press('Scan paper');
  await tower.choose('50');
  await tower.press('Save');
  await tower.press('Print and write tag');
  await expect(tower.screen.getByRole('button', { name: 'Skip the tag' })).toBeVisible();
  await tower.holdTag();
  await expect(tag).toHaveText('Truck 102 No ticket');
  await expect(tower.desk.getByRole('button', { name: 'Lift' })).toBeHidden();
  await expect(tower.label).toHaveAccessibleName(/26\.5 CY/);
  await expect(tower.label).toHaveAccessibleName(/Zone 1 Downtown/);

  await page.getByRole('button', { name: 'Admin’s phone' }).click();
  const admin = stationOf(page, 'Project admin');
  await started(admin);
  await admin.screen.getByRole('tab', { name: 'Settings' }).click();
  await expect(admin.screen.getByRole('button', { name: 'Manage' })).toBeVisible();
});
