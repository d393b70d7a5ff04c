import { strToU8 } from 'fflate';
import type { Table } from './table';

const FIRST_DATA_ROW_NUMBER = 2;
/** Upper limit for one cell, and for the tags around one row. */
const MAX_CELL_BYTE_COUNT = 64;

const ROW_START = strToU8('<row r="');
const ROW_END = strToU8('</row>');
const VALUE_START = strToU8('<v>');
const CELL_END = strToU8('</v></c>');

/** Returns A to Z, then AA, AB, … */
export function getColumnName(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

/**
 * Returns the XML of a range of rows. More than half of it is constant markup, which is copied as
 * bytes instead of being encoded again. The `r` attributes are optional, but some readers need them.
 */
export function encodeWorksheetRows(
  { columns }: Table,
  startIndex: number,
  endIndex: number,
): Uint8Array {
  const columnCount = columns.length;
  const cellStarts = columns.map((_, columnIndex) =>
    strToU8(`<c r="${getColumnName(columnIndex)}`),
  );
  const bytes = new Uint8Array((endIndex - startIndex) * (columnCount + 1) * MAX_CELL_BYTE_COUNT);
  let offset = 0;

  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    offset = writeBytes(bytes, offset, ROW_START);
    const numberOffset = offset;
    offset = writeAscii(bytes, offset, `${rowIndex + FIRST_DATA_ROW_NUMBER}">`);
    // The start tag of each cell ends as that of its row does.
    const tagEnd = bytes.subarray(numberOffset, offset);
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const { values, firstRowIndex } = columns[columnIndex];
      const value = values[rowIndex - firstRowIndex];
      if (!Number.isFinite(value)) continue;
      offset = writeBytes(bytes, offset, cellStarts[columnIndex]);
      offset = writeBytes(bytes, offset, tagEnd);
      offset = writeBytes(bytes, offset, VALUE_START);
      offset = writeAscii(bytes, offset, String(value));
      offset = writeBytes(bytes, offset, CELL_END);
    }
    offset = writeBytes(bytes, offset, ROW_END);
  }
  return bytes.subarray(0, offset);
}

/** Returns the offset after `source`. */
function writeBytes(target: Uint8Array, offset: number, source: Uint8Array): number {
  target.set(source, offset);
  return offset + source.length;
}

/** Returns the offset after `text`. */
function writeAscii(target: Uint8Array, offset: number, text: string): number {
  const { length } = text;
  for (let i = 0; i < length; i++) target[offset + i] = text.charCodeAt(i);
  return offset + length;
}
