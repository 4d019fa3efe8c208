// XLSX libraries either buffer the whole workbook or ignore backpressure, so this writes the XML.

import type { ColumnHeader, Table } from './table';
import { getColumnName, serializeHeaderRow, serializeRow } from './xlsx-rows';
import { streamZip, type ZipEntry } from './zip';

/** Excel opens at most 1,048,576 rows of a sheet. */
const ROWS_PER_SHEET = 1_000_000;

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** The order of `cellXfs` defines the style indexes in xlsx-rows.ts. */
const STYLES = `<styleSheet ${MAIN_NAMESPACE}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd hh:mm:ss"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="3"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/></cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

function serializeSheetStart(headers: ColumnHeader[]): string {
  const frozenPane = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
  const widths = headers.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width + 2}" customWidth="1"/>`,
  );
  const titles = headers.map(({ title }) => title);
  return `${XML_DECLARATION}<worksheet ${MAIN_NAMESPACE}>
<sheetViews><sheetView workbookViewId="0">${frozenPane}</sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>${serializeHeaderRow(titles)}`;
}

function serializeRelationships(parts: { type: string; path: string }[]): string {
  const links = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

/** The package parts that reference the sheets. Written last, once the sheet count is known. */
function buildManifestParts(name: string, sheetPaths: string[]): Record<string, string> {
  const parts = [
    ...sheetPaths.map((path) => ({ type: 'worksheet', path })),
    { type: 'styles', path: 'styles.xml' },
  ];
  const types = [...parts, { type: 'sheet.main', path: 'workbook.xml' }].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const sheets = sheetPaths.map(
    (_path, index) =>
      `<sheet name="${name}${index > 0 ? ` ${index + 1}` : ''}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    'xl/styles.xml': STYLES,
    'xl/workbook.xml': `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONS}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': serializeRelationships(parts),
    '_rels/.rels': serializeRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
  };
}

interface WorkbookOptions {
  name: string;
  now: number;
  rowsPerSheet?: number;
}

/** Rows beyond `rowsPerSheet` continue on a new sheet with the same header row. */
export function streamXlsx<Row>(
  { columns, pages }: Table<Row>,
  { name, now, rowsPerSheet = ROWS_PER_SHEET }: WorkbookOptions,
): AsyncGenerator<Buffer> {
  const pageIterator = (async function* () {
    yield* pages;
  })();
  let bufferedRows: Row[] = [];
  async function hasMoreRows(): Promise<boolean> {
    if (bufferedRows.length === 0) bufferedRows = [...((await pageIterator.next()).value ?? [])];
    return bufferedRows.length > 0;
  }

  async function* streamSheet() {
    yield serializeSheetStart(columns);
    let lastRowNumber = 1;
    while (lastRowNumber <= rowsPerSheet && (await hasMoreRows())) {
      const rows = bufferedRows.splice(0, rowsPerSheet + 1 - lastRowNumber);
      let xml = '';
      for (const row of rows) {
        lastRowNumber++;
        xml += serializeRow(
          lastRowNumber,
          columns.map(({ getValue }) => getValue(row)),
        );
      }
      yield xml;
    }
    yield `</sheetData><autoFilter ref="A1:${getColumnName(columns.length - 1)}${lastRowNumber}"/></worksheet>`;
  }

  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    const paths: string[] = [];
    do {
      paths.push(`worksheets/sheet${paths.length + 1}.xml`);
      yield [`xl/${paths.at(-1)}`, streamSheet()];
    } while (await hasMoreRows());
    for (const [path, xml] of Object.entries(buildManifestParts(name, paths)))
      yield [path, [XML_DECLARATION + xml]];
  }
  return streamZip(generateEntries(), now);
}
