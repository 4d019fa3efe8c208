import type { Page } from '@playwright/test';

/** Returns each text that extends sideways past a clipping ancestor or the window. */
export const findOverflowingText = (page: Page) =>
  page.evaluate(() => {
    const TOLERANCE_PX = 1;

    function isOverflowing(node: Node) {
      const range = document.createRange();
      range.selectNodeContents(node);
      const textBounds = range.getBoundingClientRect();
      for (let element = node.parentElement; element; element = element.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(element);
        if (textOverflow === 'ellipsis') return false;
        if (overflowX === 'visible') continue;
        const { left, right } = element.getBoundingClientRect();
        if (Math.max(left - textBounds.left, textBounds.right - right) > TOLERANCE_PX) return true;
      }
      return false;
    }

    return [...document.querySelectorAll('body *')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && isOverflowing(node))
      .map((node) => node.textContent);
  });

/** Returns each clickable element that the Tab key skips. */
export const findUnfocusableControls = (page: Page) =>
  page.evaluate(() => {
    const hasPointerCursor = (element: Element) => getComputedStyle(element).cursor === 'pointer';
    // The descendants of a control inherit its cursor.
    const isControl = (element: Element) =>
      hasPointerCursor(element) && !hasPointerCursor(element.parentElement!);

    return [...document.querySelectorAll<HTMLElement>('body *')]
      .filter((element) => element.checkVisibility() && isControl(element) && element.tabIndex < 0)
      .map((element) => element.outerHTML);
  });

const UUID = /\b[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/gi;
const CODE_NAME = /\b([a-z]{2,}[A-Z]\w+|undefined|null|NaN)\b/g;

/** Returns each UUID and camelCase identifier on screen. The device ID is exempt. */
export async function findInternalNames(page: Page): Promise<string[]> {
  const text = (await page.locator('body').innerText()).replace(/device id\s+\S+/i, '');
  return [UUID, CODE_NAME].flatMap((pattern) => text.match(pattern) ?? []);
}
