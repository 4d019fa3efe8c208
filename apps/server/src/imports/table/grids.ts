import { CsvError, parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/universal';
import { isZip, startsWith, textOf, UnreadableFile, unzip } from '../import-file';

/** One way to see a file as rows and columns: a sheet, or text split at one separator. */
export interface Grid {
  sheet: string | null;
  /** The rows among which the headings must be. */
  top: string[][];
  /** Streams, so that a visitor who throws spares the rest of the file. */
  eachRow(visit: (cells: string[], index: number) => void): void;
}

const TOP_ROWS = 50;
const SEPARATORS = [',', ';', '\t', '|'];
const OLD_OFFICE_FILE = 'd0cf11e0';
const SAVE_AS = 'Save it as an Excel workbook (.xlsx) or as CSV UTF-8.';

function tidy(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().replace(/(T00:00:00)?\.\d+Z$/, '');
  return (
    String(cell ?? '')
      .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      // The two ways in which an export keeps a spreadsheet from reinterpreting text.
      .replace(/^="(.*)"$|^'(?=[=+@-])/, '$1')
  );
}

async function readSheets(bytes: Uint8Array): Promise<Grid[]> {
  if (!unzip(bytes).some(({ name }) => name === 'xl/workbook.xml')) {
    throw new UnreadableFile(`This is not a spreadsheet that can be read. ${SAVE_AS}`);
  }
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer, {
    // Excel stores 17 digits and shows 15, so 22.95 may be stored as 22.949999999999999.
    parseNumber: (stored) => Number(Number(stored).toPrecision(15)),
  }).catch(() => {
    throw new UnreadableFile(`This workbook is damaged. ${SAVE_AS}`);
  });
  // A chart sheet has no `data`, contrary to the library's types.
  return sheets.map(({ sheet, data = [] }) => ({
    sheet,
    top: data.slice(0, TOP_ROWS).map((row) => row.map(tidy)),
    eachRow: (visit) => data.forEach((row, index) => visit(row.map(tidy), index)),
  }));
}

function splitAt(text: string, delimiter: string): Grid {
  const options = {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  };
  const top = parse(text, { ...options, to: TOP_ROWS, skip_records_with_error: true });
  const eachRow: Grid['eachRow'] = (visit) => {
    let index = 0;
    try {
      parse(text, { ...options, on_record: (row) => void visit(row.map(tidy), index++) });
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new UnreadableFile(`Row ${index + 1}: a quotation mark is opened and never closed.`);
    }
  };
  return { sheet: null, top: top.map((row) => row.map(tidy)), eachRow };
}

/** Goes by content, since people rename files. */
export async function gridsOf(bytes: Uint8Array): Promise<Grid[]> {
  if (isZip(bytes)) return readSheets(bytes);
  if (startsWith(bytes, OLD_OFFICE_FILE)) {
    throw new UnreadableFile(`This is an old Excel file (.xls), or has a password. ${SAVE_AS}`);
  }
  const text = textOf(bytes);
  if (text.includes('\0') || /^\s*(%PDF|<\?xml|<html|<!doctype|\{)/i.test(text)) {
    throw new UnreadableFile(`This file is not a table. ${SAVE_AS}`);
  }
  return SEPARATORS.map((separator) => splitAt(text, separator));
}
