import { fieldData } from './lettering';
import { MEDIA, PRINTABLE_DOTS, type Paper } from './paper';
import type { Qr } from './qr';

/** A printer draws a QR code below its origin by the bar height that `^BY` last set. */
const QR_DROP = 10;

/** Collects marks at positions in dots, and writes them as one ZPL format. */
export function createCanvas(paper: Paper) {
  const shapes: string[] = [];
  // Grouped by size, so that each size is sent once.
  const lines = new Map<number, string>();
  const origin = (x: number, y: number) => `^FO${Math.round(x)},${Math.round(y)}`;

  return {
    text(x: number, y: number, size: number, line: string, onBlack = false) {
      const field = origin(x, y) + (onBlack ? '^FR' : '') + fieldData(line);
      lines.set(size, (lines.get(size) ?? '') + field);
    },
    box(x: number, y: number, width: number, height: number, edge: number) {
      shapes.push(`${origin(x, y)}^GB${width},${height},${edge}^FS`);
    },
    qr(x: number, y: number, { command }: Qr) {
      shapes.push(origin(x, y - QR_DROP) + command);
    },
    /** A printer keeps settings from the last label, another app's too, so each is set again. */
    toZpl(length: number): string {
      return [
        `^XA^CI28^MN${MEDIA[paper.media].sensing}^PO${paper.upsideDown ? 'I' : 'N'}^LH0,0`,
        `^PW${PRINTABLE_DOTS[paper.widthIn]}^LL${Math.ceil(length / 8) * 8}`,
        `^FWN^LRN^PMN^BY2,3,${QR_DROP}`,
        ...shapes,
        ...[...lines].map(([size, fields]) => `^CF0,${size},${size}${fields}`),
        '^XZ',
      ].join('');
    },
  };
}

export type Canvas = ReturnType<typeof createCanvas>;
