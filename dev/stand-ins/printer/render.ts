// Runs in Node only. The renderer and the QR reader share no code with the app.
import jsQR from 'jsqr';
import { createRequire } from 'node:module';
import { PNG } from 'pngjs';
import type * as Renderer from 'zpl-renderer-js';
import { readLabel } from './printed-label';

// Vitest would transform the 9 MB module build on every run.
const { ready }: typeof Renderer = createRequire(import.meta.url)('zpl-renderer-js');

const DOTS_PER_MM = 8;

/** A PNG of the label, one pixel a dot, on paper of its own size unless another is given. */
export async function renderLabel(
  zpl: string,
  { widthDots, lengthDots }: { widthDots: number; lengthDots: number } = readLabel(zpl),
): Promise<Buffer> {
  const { api } = await ready;
  const [width, length] = [widthDots / DOTS_PER_MM, lengthDots / DOTS_PER_MM];
  return Buffer.from(await api.zplToBase64Async(zpl, width, length, DOTS_PER_MM), 'base64');
}

/** A label's QR codes, read from its pixels. The reader takes one at a time: top, then foot. */
export function scanCodes(png: Buffer): string[] {
  const { data, width, height } = PNG.sync.read(png);
  const view = Math.min(height, 640);
  const found = [0, height - view].flatMap((top) => {
    const pixels = new Uint8ClampedArray(data.subarray(top * width * 4, (top + view) * width * 4));
    return jsQR(pixels, width, view, { inversionAttempts: 'dontInvert' })?.data ?? [];
  });
  return [...new Set(found)];
}
