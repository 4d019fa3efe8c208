// Draws the app's icons: `npm run icons -w apps/phone`. Needs Chromium on PATH.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { launchOptions } from '../../../test/browser/support/chromium';

/** A dump truck in elevation, with its bed's length and height marked, on a 100-unit sheet. */
const TRUCK = `
  <g fill="none" stroke="#FFFFFF" stroke-width="3.5">
    <path d="M22 36H64V60H22Z" />
    <path d="M22 68H27M43 68H67M83 68H90V55L82 43H70V60" />
    <path d="M36 36V60M50 36V60M70 55H90" stroke-width="1.75" />
    <circle cx="35" cy="71" r="6" /><circle cx="75" cy="71" r="6" />
  </g>
  <path d="M22 26H64M22 22V30M64 22V30M12 36V60M8 36H16M8 60H16"
    fill="none" stroke="#FFC43D" stroke-width="2.5" />`;
const GROUND = '<rect x="-50" y="-50" width="200" height="200" fill="#0B3B75" />';

const PICTURES = [
  { file: 'icon.png', size: 1024, margin: 4, drawing: GROUND + TRUCK },
  // Android crops its launcher icon and splash to a circle two thirds as wide.
  { file: 'mark.png', size: 1024, margin: 28, drawing: TRUCK },
  { file: '../../web/public/favicon.png', size: 96, margin: -4, drawing: GROUND + TRUCK },
];

const browser = await chromium.launch(launchOptions);
for (const { file, size, margin, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  await page.setContent(`<svg viewBox="${box}" style="position: fixed; inset: 0">${drawing}</svg>`);
  const path = fileURLToPath(new URL(file, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
