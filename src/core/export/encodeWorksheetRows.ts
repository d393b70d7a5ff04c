import { strToU8 } from 'fflate';
import type { Table } from './table';

const FIRST_DATA_ROW_NUMBER = 2;
/** Upper limit for one cell, and for the tags around one row. */
const MAX_CELL_BYTE_COUNT = 64;

const CELL_END = '</v></c>';
const ROW_START = strToU8('<row r="');
const ROW_END = strToU8(`${CELL_END}</row>`);
const EMPTY_ROW_END = strToU8('"/>');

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
  const cellStarts = columns.map((_, columnIndex) => `<c r="${getColumnName(columnIndex)}`);
  // Each copy is a native call, so the end of the preceding tag is copied with a cell's start.
  const firstCellStarts = cellStarts.map((cellStart) => strToU8(`">${cellStart}`));
  const nextCellStarts = cellStarts.map((cellStart) => strToU8(CELL_END + cellStart));
  const bytes = new Uint8Array((endIndex - startIndex) * (columnCount + 1) * MAX_CELL_BYTE_COUNT);
  const valueStartBytes = new Uint8Array(MAX_CELL_BYTE_COUNT);
  let offset = 0;

  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    const rowNumber = String(rowIndex + FIRST_DATA_ROW_NUMBER);
    const valueStart = valueStartBytes.subarray(
      0,
      writeAscii(valueStartBytes, 0, `${rowNumber}"><v>`),
    );
    let isEmpty = true;
    offset = writeBytes(bytes, offset, ROW_START);
    offset = writeAscii(bytes, offset, rowNumber);
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const { values, firstRowIndex } = columns[columnIndex];
      const value = values[rowIndex - firstRowIndex];
      if (!(value > -Infinity && value < Infinity)) continue;
      offset = writeBytes(bytes, offset, (isEmpty ? firstCellStarts : nextCellStarts)[columnIndex]);
      offset = writeBytes(bytes, offset, valueStart);
      offset = writeAscii(bytes, offset, String(value));
      isEmpty = false;
    }
    offset = writeBytes(bytes, offset, isEmpty ? EMPTY_ROW_END : ROW_END);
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
