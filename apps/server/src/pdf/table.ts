import { setImmediate } from 'node:timers/promises';
import { INKS, measureParagraph, type Pdf, type TextStyle } from './document';
import { drawRule, CONTENT_LEFT, CONTENT_WIDTH, type PageLayout } from './page-layout';

export interface Column<Row> {
  title: string;
  getText(row: Row): string | null | undefined;
  /** Width relative to the other columns. */
  span: number;
  align?: 'right';
  /** Reduces the font size instead of wrapping. For identifiers. */
  shrinkToFit?: boolean;
}

const ROW_STYLES = {
  header: { size: 6.5, font: 'bold', ink: 'blue', fill: 'blueTint' },
  plain: { size: 8 },
  total: { size: 8, font: 'bold', fill: 'ground' },
  uncounted: { size: 8, ink: 'red', fill: 'redTint' },
} satisfies Record<string, RowStyle>;
type RowStyle = TextStyle & { fill?: keyof typeof INKS };

const PADDING = { x: 4, y: 3 };
const ROWS_PER_YIELD = 10;

/** Returns the largest font size, up to `style.size`, at which `text` fits on one line. */
function getFittedSize(pdf: Pdf, text: string, width: number, style: TextStyle): number {
  const textWidth = pdf
    .font(style.font ?? 'regular')
    .fontSize(style.size)
    .widthOfString(text);
  // The line wrapper measures words separately, without the kerning between them.
  return style.size * Math.min(1, (0.97 * width) / textWidth);
}

/** Wraps long cells and repeats the header row on each page. */
export async function drawTable<Row>(
  layout: PageLayout,
  columns: Column<Row>[],
  rows: readonly Row[],
  getRowStyle: (row: Row) => keyof typeof ROW_STYLES = () => 'plain',
): Promise<void> {
  const { pdf } = layout;
  const totalSpan = columns.reduce((sum, { span }) => sum + span, 0);

  function measureRow(getCellText: (column: Column<Row>) => string, style: RowStyle) {
    const cells = columns.map((column) => {
      const width = (CONTENT_WIDTH * column.span) / totalSpan;
      const innerWidth = width - 2 * PADDING.x;
      const text = getCellText(column);
      const size = column.shrinkToFit ? getFittedSize(pdf, text, innerWidth, style) : style.size;
      const textStyle = { ...style, size, align: column.align };
      return {
        width,
        ...measureParagraph(pdf, text, innerWidth, textStyle),
      };
    });
    const height = 2 * PADDING.y + Math.max(...cells.map((cell) => cell.height));
    function draw(minAvailableHeight?: number) {
      const top = layout.reserveHeight(height, minAvailableHeight);
      if (style.fill)
        pdf.rect(CONTENT_LEFT, top + 0.25, CONTENT_WIDTH, height - 0.25).fill(INKS[style.fill]);
      drawRule(pdf, top + height, 0.5, 'rule');
      let x = CONTENT_LEFT;
      for (const { width, write } of cells) {
        write(x + PADDING.x, top + PADDING.y);
        x += width;
      }
    }
    return { height, draw };
  }

  const header = measureRow(({ title }) => title.toUpperCase(), ROW_STYLES.header);
  for (const [index, row] of rows.entries()) {
    const measuredRow = measureRow(
      ({ getText }) => getText(row) ?? '—',
      ROW_STYLES[getRowStyle(row)],
    );
    const startsNewPage = index > 0 && !layout.hasSpace(measuredRow.height);
    if (startsNewPage) layout.repeatHeading();
    if (index === 0 || startsNewPage) header.draw(header.height + measuredRow.height);
    measuredRow.draw();
    // Yield to the event loop so that a long table does not block sync requests.
    if (index % ROWS_PER_YIELD === 0) await setImmediate();
  }
}
