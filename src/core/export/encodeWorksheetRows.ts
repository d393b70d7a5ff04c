import { strToU8 } from 'fflate';
import type { Table } from './table';

const FIRST_DATA_ROW_NUMBER = 2;
/** Upper limit for one cell, and for the tags around one row. */
const MAX_CELL_BYTE_COUNT = 64;

const CELL_END = '</v></c>';
const ROW_START = encodeMarkup('<row r="');
const ROW_END = encodeMarkup(`${CELL_END}</row>`);
const EMPTY_ROW_END = encodeMarkup('"/>');
const VALUE_START = '"><v>';

/** Holds the length, because a typed array's `length` costs a native call in Hermes. */
interface Markup {
  bytes: Uint8Array;
  length: number;
}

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
  const firstCellStarts = cellStarts.map((cellStart) => encodeMarkup(`">${cellStart}`));
  const nextCellStarts = cellStarts.map((cellStart) => encodeMarkup(CELL_END + cellStart));
  const bytes = new Uint8Array((endIndex - startIndex) * (columnCount + 1) * MAX_CELL_BYTE_COUNT);
  let offset = 0;
  /** The row number and `VALUE_START`. Its digits are overwritten for each row. */
  let valueStart = encodeMarkup('');

  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    const rowNumber = `${rowIndex + FIRST_DATA_ROW_NUMBER}`;
    if (valueStart.length === rowNumber.length + VALUE_START.length) {
      writeAscii(valueStart.bytes, 0, rowNumber);
    } else {
      valueStart = encodeMarkup(rowNumber + VALUE_START);
    }
    offset = writeMarkup(bytes, offset, ROW_START);
    offset = writeAscii(bytes, offset, rowNumber);

    let isEmpty = true;
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const { values, firstRowIndex } = columns[columnIndex];
      const value = values[rowIndex - firstRowIndex];
      // The difference is NaN unless the value is finite, and costs less than `Number.isFinite`.
      if (value - value !== 0) continue;
      offset = writeMarkup(
        bytes,
        offset,
        (isEmpty ? firstCellStarts : nextCellStarts)[columnIndex],
      );
      offset = writeMarkup(bytes, offset, valueStart);
      offset = writeAscii(bytes, offset, `${value}`);
      isEmpty = false;
    }
    offset = writeMarkup(bytes, offset, isEmpty ? EMPTY_ROW_END : ROW_END);
  }
  return bytes.subarray(0, offset);
}

function encodeMarkup(asciiText: string): Markup {
  return { bytes: strToU8(asciiText), length: asciiText.length };
}

/** Returns the offset after `markup`. */
function writeMarkup(target: Uint8Array, offset: number, markup: Markup): number {
  target.set(markup.bytes, offset);
  return offset + markup.length;
}

/** Returns the offset after `text`. */
function writeAscii(target: Uint8Array, offset: number, text: string): number {
  const { length } = text;
  for (let i = 0; i < length; i++) target[offset + i] = text.charCodeAt(i);
  return offset + length;
}
