import { PHOTO_LABELS, type Photo } from '@debris/core/facts/photos';
import { INKS, writeLine } from './document';
import { CONTENT_LEFT, CONTENT_WIDTH, type PageLayout } from './page-layout';

const GAP = 8;
const CAPTION_HEIGHT = 18;

/** Draws `photos` in one row. A missing or undecodable photo gets a labelled placeholder. */
export async function drawPhotos(
  layout: PageLayout,
  photos: Photo[],
  readPhoto: (photoId: string) => Promise<Buffer | null>,
): Promise<void> {
  if (photos.length === 0) return;
  const { pdf } = layout;
  const columnCount = Math.max(2, photos.length);
  const width = (CONTENT_WIDTH - GAP * (columnCount - 1)) / columnCount;
  const height = Math.min(width * 0.75, 170);
  layout.setHeading('Photos');
  const top = layout.reserveHeight(height + CAPTION_HEIGHT);
  for (const [index, { id, of }] of photos.entries()) {
    const x = CONTENT_LEFT + index * (width + GAP);
    const drawPlaceholder = (text: string) =>
      writeLine(pdf, text, { x: x + 10, y: top + 20, width: width - 20, size: 9, ink: 'red' });
    const bytes = await readPhoto(id);
    pdf.lineWidth(0.5).rect(x, top, width, height).fillAndStroke(INKS.ground, INKS.rule);
    try {
      if (!bytes) drawPlaceholder('Not uploaded yet');
      else pdf.image(bytes, x, top, { fit: [width, height], align: 'center', valign: 'center' });
    } catch {
      // Uploads are validated by size only, so the bytes may not be a valid image.
      drawPlaceholder('This photo cannot be read');
    }
    const bottom = top + height;
    writeLine(pdf, PHOTO_LABELS[of], { x, y: bottom + 10, width, size: 8, font: 'bold' });
    writeLine(pdf, id, { x, y: bottom + CAPTION_HEIGHT, width, size: 6, ink: 'softInk' });
  }
}
