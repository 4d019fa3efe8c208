import { createCanvas, type Canvas } from './canvas';
import { printable, widthOf, wrap } from './lettering';
import { PRINTABLE_DOTS, type Paper } from './paper';
import { fitQr } from './qr';

/** A row without a value is left out. */
export type Row = [label: string, value: string | null | undefined];

/** What a label says, from top to bottom. */
export interface LabelContent {
  title: string;
  /** REPRINT, VOID. */
  marks: string[];
  headline: string;
  /** A placard is read from the tower, so its headline and figures fill the width. */
  readFromAfar: boolean;
  figures: [label: string, value: string][];
  /** Goes in a small QR code beside the figures. */
  number: string | null;
  sections: Row[][];
  /** Goes at the foot, far enough from the other code that a camera sees one at a time. */
  summary: { code: string; caption: string } | null;
}

/** Sizes in dots. */
const STYLES = {
  2: { title: 28, headline: 44, figure: 48, body: 22, columns: 1, numberDots: 4, summaryDots: 5 },
  3: { title: 34, headline: 60, figure: 60, body: 24, columns: 1, numberDots: 5, summaryDots: 6 },
  4: { title: 38, headline: 72, figure: 76, body: 22, columns: 2, numberDots: 5, summaryDots: 6 },
};
const MARGIN = 8;
const GAP = 12;
const CAPTION = 18;
const LABEL_WIDTH = 104;
const FROM_AFAR = 190;
const TEAR_OFF = 32;

type Sheet = (typeof STYLES)[2] & { canvas: Canvas; width: number };

/** Each part is drawn from `y` down, and gives back where the next one starts. */
type Part = (sheet: Sheet, content: LabelContent, y: number) => number;

const sizeToFit = (line: string, max: number, width: number) =>
  Math.min(max, Math.floor(width / widthOf(line, 1)));

const centred = (width: number, inner: number) => MARGIN + (width - inner) / 2;

function rule({ canvas, width }: Sheet, y: number): number {
  canvas.box(MARGIN, y, width, 2, 2);
  return y + GAP;
}

const heading: Part = (sheet, { title, marks, headline, readFromAfar }, top) => {
  const { canvas, width } = sheet;
  const band = sheet.title + 16;
  const titleSize = sizeToFit(title, sheet.title, width - 2 * GAP);
  canvas.box(MARGIN, top, width, band, band);
  canvas.text(MARGIN + GAP, top + (band - 0.75 * titleSize) / 2, titleSize, title, true);
  let y = top + band + GAP;
  if (marks.length > 0) {
    const line = marks.join(' / ');
    const size = sizeToFit(line, sheet.headline, width - 2 * GAP);
    canvas.box(MARGIN, y, width, size + 20, 5);
    canvas.text(centred(width, widthOf(line, size)), y + 10 + size / 8, size, line);
    y += size + 20 + GAP;
  }
  const line = printable(headline);
  const size = sizeToFit(line, readFromAfar ? FROM_AFAR : sheet.headline, width);
  canvas.text(MARGIN, y + 4, size, line);
  return y + 4 + size;
};

const figures: Part = (sheet, content, above) => {
  const { canvas, width, columns } = sheet;
  const top = rule(sheet, above);
  const qr = content.number ? fitQr(content.number, 'Q', width, sheet.numberDots) : null;
  const qrRoom = qr ? qr.side + 2 * qr.quiet : 0;
  if (qr) canvas.qr(2 * MARGIN + width - qr.quiet - qr.side, above + 2 + qr.quiet, qr);
  const cell = (width - qrRoom) / columns;
  let rowTop = top;
  let bottom = top;
  content.figures.forEach(([label, value], index) => {
    if (index % columns === 0) rowTop = bottom;
    const x = MARGIN + (index % columns) * cell;
    const alone = content.figures.length === 1;
    const line = printable(value);
    const max = content.readFromAfar ? FROM_AFAR : sheet.figure;
    const size = sizeToFit(line, max, alone || columns === 1 ? width - qrRoom : cell - GAP);
    canvas.text(x, rowTop, CAPTION, label.toUpperCase());
    canvas.text(x, rowTop + CAPTION + 4, size, line);
    bottom = Math.max(bottom, rowTop + CAPTION + 6 + size);
  });
  return Math.max(bottom, above + 2 + qrRoom);
};

const sections: Part = (sheet, content, start) => {
  const { canvas, width, columns, body } = sheet;
  const cell = width / columns;
  const room = cell - LABEL_WIDTH - (columns > 1 ? GAP : 0);
  return content.sections.reduce((above, section) => {
    const rows = section
      .map(([label, value]) => ({ label, lines: wrap(value ?? '', body, room) }))
      .filter(({ lines }) => lines.length > 0);
    if (rows.length === 0) return above;
    const top = rule(sheet, above);
    const perColumn = Math.ceil(rows.length / columns);
    let y = top;
    let bottom = top;
    rows.forEach(({ label, lines }, index) => {
      if (index % perColumn === 0) y = top;
      const x = MARGIN + Math.floor(index / perColumn) * cell;
      if (label) canvas.text(x, y + 0.75 * (body - CAPTION), CAPTION, label);
      for (const line of lines) {
        canvas.text(x + LABEL_WIDTH, y, body, line);
        y += body + 2;
      }
      y += 2;
      bottom = Math.max(bottom, y);
    });
    return bottom + 2;
  }, start);
};

const summary: Part = (sheet, content, above) => {
  const { canvas, width, body } = sheet;
  const top = rule(sheet, above);
  if (!content.summary) return top;
  const { code, caption } = content.summary;
  const qr = fitQr(code, 'M', width + 2 * MARGIN, sheet.summaryDots);
  canvas.text(centred(width, widthOf(caption, body)), top, body, caption);
  canvas.qr(centred(width, qr.side), top + body + qr.quiet, qr);
  return top + body + qr.quiet + qr.side;
};

/** Lays a label out for the paper's width, as long as it needs to be, and gives its ZPL. */
export function layOut(content: LabelContent, paper: Paper): string {
  const canvas = createCanvas(paper);
  const width = PRINTABLE_DOTS[paper.widthIn] - 2 * MARGIN;
  const sheet = { ...STYLES[paper.widthIn], canvas, width };
  const parts = [heading, figures, sections, summary];
  return canvas.toZpl(parts.reduce((y, part) => part(sheet, content, y), 2 * MARGIN) + TEAR_OFF);
}
