export interface PrintedLabel {
  zpl: string;
  widthDots: number;
  lengthDots: number;
  /** Each line of text, from top to bottom. */
  text: string[];
  /** What each QR code holds, from top to bottom. */
  codes: string[];
}

const FIELD = /\^FO(\d+),(\d+)((?:\^(?:FR|FH|BQ[^^]*))*)\^FD([^^]*)\^FS/g;

const unescaped = (data: string) =>
  decodeURIComponent(data.replaceAll('%', '%25').replaceAll('_', '%'));

/** What a person would read on the label, without rendering it. */
export function readLabel(zpl: string): PrintedLabel {
  const fields = [...zpl.matchAll(FIELD)]
    .map(([, x, y, commands = '', data = '']) => ({
      x: Number(x),
      y: Number(y),
      isCode: commands.includes('^BQ'),
      data: commands.includes('^FH') ? unescaped(data) : data,
    }))
    // A caption sits a few dots lower than the larger value beside it.
    .sort((a, b) => (Math.abs(a.y - b.y) < 8 ? a.x - b.x : a.y - b.y));
  return {
    zpl,
    widthDots: Number(/\^PW(\d+)/.exec(zpl)?.[1]),
    lengthDots: Number(/\^LL(\d+)/.exec(zpl)?.[1]),
    text: fields.filter(({ isCode }) => !isCode).map(({ data }) => data),
    codes: fields.filter(({ isCode }) => isCode).map(({ data }) => data.slice('QA,'.length)),
  };
}
