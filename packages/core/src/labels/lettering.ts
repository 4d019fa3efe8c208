import { hex, utf8 } from '@scure/base';
import slugify from 'slugify';

/** Every Zebra's font 0 has Latin-1. What it has beyond that varies, and a gap prints as a box. */
const UNPRINTABLE = /[^ -~¡-¬®-ÿ]/gu;

/** The locale spells Đ as D. A letter that the table lacks may still be a known one with accents. */
const transliterate = (letter: string) =>
  slugify(letter, { locale: 'vi' }) || slugify(letter.normalize('NFD').charAt(0)) || '?';

/** One line that any printer can draw: `Peña` stays, `Nguyễn` becomes `Nguyen`. */
export function printable(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\p{Cf}\p{M}]/gu, '')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .replace(UNPRINTABLE, transliterate)
    .trim();
}

/** `^` and `~` start a command even inside a field, and `_` starts an escape. */
export function fieldData(line: string): string {
  const escaped = line.replace(/[\^~_\\]|[^ -~]/gu, (character) =>
    hex.encode(utf8.decode(character)).toUpperCase().replace(/../g, '_$&'),
  );
  return `${escaped === line ? '' : '^FH'}^FD${escaped}^FS`;
}

/** Upper bounds on a character's width in font 0, as a share of its size. */
const WIDTHS: [RegExp, number][] = [
  [/[ ijlftI:;'/]/, 0.3],
  [/[r.,!"()]/, 0.35],
  [/[cksvxyzJ]/, 0.46],
  [/[0-9abdeghnopquEFLTZ×à-åç-ÿ]/, 0.51],
  [/[A-LN-VXYÀ-ÅÇ-ß]/, 0.63],
];
const WIDEST = 0.85;

export function widthOf(line: string, size: number): number {
  const share = (character: string) => WIDTHS.find(([of]) => of.test(character))?.[1] ?? WIDEST;
  return [...line].reduce((sum, character) => sum + share(character), 0) * size;
}

/** Wrapped here because the printer's own `^FB` overprints its last line and obeys backslashes. */
export function wrap(text: string, size: number, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const character of printable(text)) {
    line += character;
    while (widthOf(line.trimEnd(), size) > width) {
      const space = line.lastIndexOf(' ');
      const end = space > 0 ? space : line.length - 1;
      lines.push(line.slice(0, end));
      line = line.slice(end).trimStart();
    }
  }
  return line ? [...lines, line] : lines;
}
