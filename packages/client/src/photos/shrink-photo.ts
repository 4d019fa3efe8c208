import { LIMITS } from '@debris/core/limits';

export interface PhotoSize {
  width: number;
  height: number;
}

/** A pile of branches compresses badly, so the later steps give up pixels as well as quality. */
const STEPS = [
  { side: LIMITS.photoPx, quality: 0.7 },
  { side: LIMITS.photoPx, quality: 0.5 },
  { side: 1280, quality: 0.5 },
  { side: 1024, quality: 0.45 },
];
const LAST_STEP = { side: 800, quality: 0.4 };

function within({ width, height }: PhotoSize, side: number): PhotoSize {
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The best JPEG from `encode` that is small enough to upload over a weak signal. */
export async function shrinkPhoto(
  original: PhotoSize,
  encode: (size: PhotoSize, quality: number) => Promise<Uint8Array<ArrayBuffer>>,
): Promise<Uint8Array<ArrayBuffer>> {
  for (const { side, quality } of STEPS) {
    const jpeg = await encode(within(original, side), quality);
    if (jpeg.length <= LIMITS.photoTargetBytes) return jpeg;
  }
  return encode(within(original, LAST_STEP.side), LAST_STEP.quality);
}
