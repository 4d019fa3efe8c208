import { DAY } from '@debris/core/time';
import type { CellValue } from './table';

/** The Excel serial date of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const HEADER_STYLE = 1;
const TIMESTAMP_STYLE = 2;

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function escapeCharacter(character: string): string {
  const hex = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return XML_ENTITIES[character] ?? `_x${hex}_`;
}

/**
 * An inline string is never evaluated as a formula. XLSX encodes characters that are invalid in XML
 * as `_xHHHH_`, so the underscore of a literal `_xHHHH_` is encoded too.
 */
function serializeInlineString(text: string): string {
  const escaped = text.replace(/[&<>\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/g, escapeCharacter);
  return `<is><t>${escaped}</t></is>`;
}

/** 0 is `A`, 26 is `AA`. */
export function getColumnName(index: number): string {
  const prefix = index < 26 ? '' : getColumnName(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function serializeCell(reference: string, value: CellValue): string {
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (value instanceof Date) {
    const serial = value.getTime() / DAY + UNIX_EPOCH_SERIAL;
    return `<c r="${reference}" s="${TIMESTAMP_STYLE}"><v>${serial}</v></c>`;
  }
  return value ? `<c r="${reference}" t="inlineStr">${serializeInlineString(value)}</c>` : '';
}

export function serializeRow(rowNumber: number, values: CellValue[]): string {
  const cells = values.map((value, index) =>
    serializeCell(`${getColumnName(index)}${rowNumber}`, value),
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

export function serializeHeaderRow(titles: string[]): string {
  const cells = titles.map(
    (title, index) =>
      `<c r="${getColumnName(index)}1" s="${HEADER_STYLE}" t="inlineStr">${serializeInlineString(title)}</c>`,
  );
  return `<row r="1">${cells.join('')}</row>`;
}
