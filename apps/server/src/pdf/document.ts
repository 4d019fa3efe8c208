import { create as parseFont, type Font, type FontCollection } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** PDFKit accepts a parsed font, but its type definitions lack this overload. */
      registerFont(name: string, font: Font | FontCollection): this;
    }
  }
}

const { resolve } = createRequire(import.meta.url);
const openFont = (modulePath: string) => parseFont(readFileSync(resolve(modulePath)));

/**
 * Noto Sans (Open Font License), because PDF's standard fonts lack Vietnamese glyphs.
 * Shared by all documents, because parsing a font takes longer than rendering a page.
 */
const FONTS = {
  regular: openFont('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: openFont('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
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
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);
  return pdf.font('regular').fillColor(INKS.ink);
}

export interface Line {
  x: number;
  /** Of the baseline. */
  y: number;
  width: number;
  size: number;
  font?: keyof typeof FONTS;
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
