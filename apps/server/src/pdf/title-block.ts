import { INKS, measureParagraph } from './document';
import { CONTENT_LEFT, CONTENT_WIDTH, type PageLayout } from './page-layout';

const TONES = {
  amber: { fill: 'amber', ink: 'ink' },
  red: { fill: 'redTint', ink: 'red' },
} as const;

export interface Cell {
  label: string;
  value: string | null | undefined;
  /** Width relative to the other cells of the row. */
  span?: number;
  large?: boolean;
  tone?: keyof typeof TONES | false;
}

const PADDING = 6;

/** Draws rows of bordered cells, each with a label above its value. */
export function drawCells(layout: PageLayout, rows: Cell[][]): void {
  const { pdf } = layout;
  for (const row of rows.filter((cells) => cells.length > 0)) {
    const totalSpan = row.reduce((sum, { span = 1 }) => sum + span, 0);
    const cells = row.map(({ label, value, span = 1, large, tone }) => {
      const width = (CONTENT_WIDTH * span) / totalSpan;
      const innerWidth = width - 2 * PADDING;
      const { fill, ink } = tone ? TONES[tone] : {};
      // Collapse whitespace: a note with many line breaks could exceed the page height.
      const text = value?.replace(/\s+/g, ' ') || '—';
      return {
        width,
        fill,
        label: measureParagraph(pdf, label.toUpperCase(), innerWidth, {
          size: 6.5,
          ink: ink ?? 'softInk',
        }),
        value: measureParagraph(pdf, text, innerWidth, { size: large ? 16 : 9, font: 'bold', ink }),
      };
    });
    const height = 9 + Math.max(...cells.map(({ label, value }) => label.height + value.height));
    const top = layout.reserveHeight(height);
    let x = CONTENT_LEFT;
    for (const { width, fill, label, value } of cells) {
      if (fill) pdf.rect(x, top, width, height).fill(INKS[fill]);
      pdf.lineWidth(0.5).rect(x, top, width, height).stroke(INKS.rule);
      label.write(x + PADDING, top + 4);
      value.write(x + PADDING, top + 4 + label.height);
      x += width;
    }
  }
}

/** Draws a blank signature cell and date cell for each of `signers`. */
export function drawSignatures(layout: PageLayout, signers: string[]): void {
  const blank = { value: ' ', large: true };
  layout.reserveHeight(12, 60);
  drawCells(layout, [
    signers.flatMap((signer) => [
      { ...blank, label: `${signer}’s signature`, span: 2.5 },
      { ...blank, label: 'Date' },
    ]),
  ]);
}
