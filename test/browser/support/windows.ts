import {
  test as base,
  expect,
  type BrowserContext,
  type ConsoleMessage,
  type Page,
  type ViewportSize,
} from '@playwright/test';

export const VIEWPORTS = {
  phone: { width: 360, height: 640 },
  desktop: { width: 1440, height: 900 },
};
export type Viewport = keyof typeof VIEWPORTS | ViewportSize;

/** Chromium logs each refusal from the server, though the app expects and handles them. */
function isRefusal(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith('Failed to load resource: the server responded with a status of 4') &&
    /^\/(graphql|projects|imports)\b/.test(new URL(message.location().url).pathname)
  );
}

export const test = base.extend<{ openWindow(viewport?: Viewport): Promise<Page> }>({
  /** Each window has storage of its own. An error in any of them fails the test. */
  async openWindow({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (size = 'phone') => {
      const context = await browser.newContext({
        viewport: typeof size === 'string' ? VIEWPORTS[size] : size,
      });
      contexts.push(context);
      context.on('weberror', (fault) => errors.push(fault.error().stack || `${fault.error()}`));
      context.on('console', (message) => {
        if (message.type() === 'error' && !isRefusal(message)) {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      return context.newPage();
    });
    const seen = [...errors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(seen, 'errors in the browser').toEqual([]);
  },
});
