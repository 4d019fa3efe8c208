import { DAY, HOUR, MINUTE } from '@debris/core/time';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Crew } from '../../support/crew';

interface Trip {
  hoursAgo: number;
  /** One close is recorded for each load call, 25 minutes after the load. */
  loadCalls?: number[];
  loadOverrides?: object;
}

/** Certifies a 25 CY truck and returns a function that records a trip of it on the server. */
export async function createTripRecorder({ certifier, loader, tower, ticket }: Crew) {
  const certified = certifier.facts.certified({ at: Date.now() - 9 * DAY });
  await certifier.push(certified);
  return async ({ hoursAgo, loadCalls = [80], loadOverrides }: Trip) => {
    const at = Date.now() - hoursAgo * HOUR;
    const load = loader.facts.opened(certified, { at, ...loadOverrides });
    const closes = loadCalls.map((loadCall, index) =>
      tower.facts.closed(load, loadCall, { at: at + (25 + index) * MINUTE }),
    );
    await loader.push(load);
    await tower.push(...closes);
    return ticket(load.ticketId);
  };
}

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('main').getByRole('button', { name });

export const getTimeline = (page: Page) => page.getByRole('list', { name: 'Timeline' });

export const openScreen = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('button', { name, exact: true }).click();

export const fillField = (page: Page, name: string, value: string) =>
  page.getByRole('main').getByRole('textbox', { name }).fill(value);

export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByRole('radio', { name: option }).click();
}

/** Presses Tab until `target` has focus, then presses `key`. */
export async function activateByKeyboard(target: Locator, key = 'Enter') {
  const { keyboard } = target.page();
  await expect(target).toBeVisible();
  const element = await target.elementHandle();
  for (let pressCount = 0; pressCount < 60; pressCount++) {
    if (await element!.evaluate((node) => node === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await keyboard.press(key);
}

/** Completes the open reason dialog by keyboard. */
export async function submitReason(page: Page, reason: string, confirmLabel: string) {
  const dialog = page.getByRole('dialog');
  await activateByKeyboard(dialog.getByRole('textbox'), 'End');
  await page.keyboard.insertText(reason);
  await activateByKeyboard(dialog.getByRole('button', { name: confirmLabel }));
}
