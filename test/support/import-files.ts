import { strToU8, zipSync } from 'fflate';

type Content = string | Uint8Array;
export const bytesOf = (content: Content) =>
  typeof content === 'string' ? strToU8(content) : content;

export const zipOf = (entries: Record<string, Content>) =>
  zipSync(Object.fromEntries(Object.entries(entries).map(([name, it]) => [name, bytesOf(it)])));

/** The smallest XLSX file that holds these sheets. */
export function workbookOf(sheets: Record<string, (string | number)[][]>) {
  const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
  const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = <T>(items: T[], write: (item: T, n: number) => string) =>
    items.map((item, index) => write(item, index + 1)).join('');
  const cell = (value: string | number, at: string) =>
    typeof value === 'number'
      ? `<c r="${at}"><v>${value.toPrecision(17)}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const row = (cells: (string | number)[], r: number) =>
    `<row r="${r}">${each(cells, (value, c) => cell(value, String.fromCharCode(64 + c) + r))}</row>`;
  const names = Object.keys(sheets);
  return zipOf({
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each(names, (name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(names, (_, n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        `<worksheet ${MAIN}><sheetData>${each(rows, row)}</sheetData></worksheet>`,
      ]),
    ),
  });
}

/** The .shp and .dbf of one named polygon record. Outer rings are clockwise, and holes are not. */
export function createShapefile(name: string, ...rings: number[][][]) {
  const points = rings.flat();
  const pointsOffset = 152 + rings.length * 4;
  const shp = Buffer.alloc(pointsOffset + points.length * 16);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(5, 32);
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE((shp.length - 108) / 2, 104);
  shp.writeInt32LE(5, 108);
  shp.writeInt32LE(rings.length, 144);
  shp.writeInt32LE(points.length, 148);
  rings.forEach((_, index) =>
    shp.writeInt32LE(rings.slice(0, index).flat().length, 152 + index * 4),
  );
  points.flat().forEach((value, index) => shp.writeDoubleLE(value, pointsOffset + index * 8));

  const dbf = Buffer.alloc(96);
  dbf.writeUInt8(3, 0);
  dbf.writeUInt32LE(1, 4);
  dbf.writeUInt16LE(65, 8);
  dbf.writeUInt16LE(31, 10);
  dbf.write('NAME', 32);
  dbf.write('C', 43);
  dbf.writeUInt8(30, 48);
  dbf.write(`\r ${name.padEnd(30)}`, 64);
  return { shp, dbf };
}

/** A winding shore around Fort Myers, as a GeoJSON polygon. */
export function shoreOf(corners: number) {
  const ring = Array.from({ length: corners }, (_, index) => {
    const turn = (2 * Math.PI * index) / corners;
    const reach = 0.3 + 0.03 * Math.sin(turn * 17) + 0.002 * Math.sin(turn * 1500);
    return [-81.87 + reach * Math.cos(turn), 26.64 + reach * Math.sin(turn)];
  });
  return JSON.stringify({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });
}
