import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

const { resolve } = createRequire(import.meta.url);

/** Noto Sans, under the Open Font License. PDF's built-in fonts cannot spell Nguyễn. */
const FONT_FILES = {
  regular: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

export const INKS = {
  ink: '#0B1B2E',
  softInk: '#3A4A5E',
  blue: '#0B3B75',
  blueTint: '#DDE8F6',
  ground: '#F1F5F9',
  rule: '#B9C6D6',
  amber: '#FFC43D',
  red: '#8A1414',
  redTint: '#FDE8E6',
};

export type Pdf = PDFKit.PDFDocument;

/** A US Letter document with its first page, and the embedded fonts `regular` and `bold`. */
export function createDocument(title: string, options: PDFKit.PDFDocumentOptions = {}): Pdf {
  const pdf = new PDFDocument({
    size: 'LETTER',
    margin: 36,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Creator: 'Debris Operations Field' },
    ...options,
  });
  for (const [name, file] of Object.entries(FONT_FILES)) pdf.registerFont(name, file);
  return pdf.font('regular').fillColor(INKS.ink);
}

export interface Line {
  x: number;
  /** Of the baseline. */
  y: number;
  width: number;
  size: number;
  font?: keyof typeof FONT_FILES;
  ink?: keyof typeof INKS;
}

/** Writes text on one line, in smaller type if it would not fit, so that nothing is cut off. */
export function writeLine(pdf: Pdf, text: string, line: Line): void {
  const { x, y, width, size, font = 'regular', ink = 'ink' } = line;
  const words = text.replace(/\s+/g, ' ');
  const natural = pdf.font(font).fontSize(size).widthOfString(words);
  pdf
    .fontSize(size * Math.min(1, width / natural))
    .fillColor(INKS[ink])
    .text(words, x, y, { lineBreak: false, baseline: 'alphabetic' });
}

export interface TextStyle extends Pick<Line, 'size' | 'font' | 'ink'> {
  align?: 'right';
}

/** Returns the height of `text` wrapped to `width`, and a function that draws it. */
export function measureParagraph(pdf: Pdf, text: string, width: number, style: TextStyle) {
  const { size, font = 'regular', ink = 'ink', align } = style;
  const applyFont = () => pdf.font(font).fontSize(size);
  return {
    height: applyFont().heightOfString(text, { width }),
    write: (x: number, y: number): void =>
      void applyFont().fillColor(INKS[ink]).text(text, x, y, { width, align, height: Infinity }),
  };
}
