import { INKS, type Pdf } from './document';

export const CONTENT_LEFT = 36;
export const CONTENT_WIDTH = 540;

/** A top-to-bottom flow layout with automatic page breaks. Lengths are in points. */
export interface PageLayout {
  pdf: Pdf;
  /** Sets a heading that is drawn with the next block, on the same page. */
  setHeading(title: string): void;
  /** Sets the last heading again, marked as continued. */
  repeatHeading(): void;
  hasSpace(height: number): boolean;
  /** Returns the top of the next block. Adds a page first unless `minAvailableHeight` fits. */
  reserveHeight(height: number, minAvailableHeight?: number): number;
  drawNote(text: string): void;
  finish(): Promise<Buffer>;
}

export function drawRule(
  pdf: Pdf,
  y: number,
  lineWidth: number,
  ink: keyof typeof INKS,
  startX = CONTENT_LEFT,
) {
  pdf
    .lineWidth(lineWidth)
    .moveTo(startX, y)
    .lineTo(CONTENT_LEFT + CONTENT_WIDTH, y)
    .stroke(INKS[ink]);
}
