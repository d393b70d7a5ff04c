import { DecodeUTF8 } from 'fflate';
import { REFUSALS } from '../sharing/refusals';
import { ColumnReader } from './ColumnReader';
import { findLayout, type TableLayout } from './findLayout';
import {
  findDecimalSeparator,
  isAmbiguousNumber,
  isNumericCell,
  parseClockTime,
} from './parseCell';
import {
  MAX_COLUMN_COUNT,
  MAX_ROW_LENGTH,
  MAX_VALUE_COUNT,
  RECORDING_REFUSALS,
  RecordingError,
} from './refusals';
import { splitRows } from './splitRows';
import type { RecordingTable, RowIssue } from './types';

/** Text is parsed in pieces of at least this length. The first one decides the layout. */
const MIN_PIECE_LENGTH = 32_768;
/** Number of rows that decide each column's number format. */
const FORMAT_ROW_COUNT = 100;

const SURPLUS_REASON = 'the row has more values than the table has columns';
const TRUNCATED_REASON = 'the file ends in the middle of the row';

/** Parses a delimited text file from chunks of bytes. Throws a `RecordingError` for a bad file. */
export class TableReader {
  private readonly decoder = new DecodeUTF8((text) => (this.pendingText += text));
  private pendingText = '';
  private layout: TableLayout | null = null;
  private columns: ColumnReader[] = [];
  private rowCount = 0;
  private readonly malformedRows = new Map<string, RowIssue>();

  constructor(private readonly fileName: string) {}

  get valueCount(): number {
    return this.columns.reduce((sum, column) => sum + column.values.endIndex, 0);
  }

  push(chunk: Uint8Array): void {
    this.decoder.push(chunk);
    if (this.pendingText.length < MIN_PIECE_LENGTH) return;
    // A final "\r" waits for the "\n" that may follow it.
    const text = this.pendingText.replace(/\r\n|\r(?!$)/g, '\n');
    const endIndex = text.lastIndexOf('\n');
    this.pendingText = text.slice(endIndex + 1);
    if (endIndex >= 0) this.parsePiece(text.slice(0, endIndex), false);
    if (this.pendingText.length > MAX_ROW_LENGTH)
      throw new RecordingError(RECORDING_REFUSALS.noRows);
  }

  finish(): RecordingTable {
    if (!this.layout && this.pendingText.trim() === '') throw new RecordingError(REFUSALS.empty);
    this.parsePiece(this.pendingText.replace(/\r\n?/g, '\n'), true);
    const malformedRows = [...this.malformedRows.values()];
    if (this.valueCount === 0) {
      const isSurplus = this.malformedRows.has(SURPLUS_REASON);
      throw new RecordingError(RECORDING_REFUSALS[isSurplus ? 'surplusValues' : 'noRows']);
    }
    return {
      fileName: this.fileName,
      firstRowNumber: this.getRowNumber(0),
      columns: this.columns
        .map((column) => column.getColumn())
        .filter((column) => column.values.length > 0),
      malformedRows,
    };
  }

  private parsePiece(text: string, isLast: boolean): void {
    const isFirst = !this.layout;
    this.layout ??= readLayout(text);
    const { delimiter, headers, leadingRowCount } = this.layout;
    const rows = splitRows(text, delimiter).slice(isFirst ? leadingRowCount : 0);

    const columnCount = headers.length;
    for (let i = 0; i < rows.length; i++) {
      const row = rows[i];
      if (row.length > columnCount && isNumericCell(row[columnCount])) {
        this.discardRow(rows, i, SURPLUS_REASON);
      }
    }
    const lastRow = rows[rows.length - 1] ?? [];
    const namedCount = headers.filter(Boolean).length;
    if (isLast && lastRow.length < namedCount && lastRow.some(isNumericCell)) {
      this.discardRow(rows, rows.length - 1, TRUNCATED_REASON);
    }

    if (isFirst) this.columns = this.createColumns(this.layout, rows.slice(0, FORMAT_ROW_COUNT));
    // A value after many empty rows pads its column, so one piece can multiply the memory.
    for (const column of this.columns) {
      if (Math.max(this.valueCount, this.rowCount) > MAX_VALUE_COUNT) {
        throw new RecordingError(RECORDING_REFUSALS.tooManyValues);
      }
      column.appendRows(rows, this.rowCount);
    }
    this.rowCount += rows.length;
  }

  private createColumns({ headers, delimiter }: TableLayout, rows: string[][]): ColumnReader[] {
    const cellsByColumn = headers.map((_, index) => rows.map((row) => row[index] ?? ''));
    const fileSeparator = findDecimalSeparator(cellsByColumn.flat());
    return cellsByColumn.map((cells, index) => {
      const header = headers[index] || `Column ${index + 1}`;
      const firstCell = cells.find(isNumericCell) ?? '';
      let separator = findDecimalSeparator(cells) ?? fileSeparator;
      const ambiguousIndex = cells.findIndex((c) => c.includes(',') && isAmbiguousNumber(c));
      if (!separator && ambiguousIndex >= 0) {
        // Only countries with a decimal comma separate by semicolons.
        if (delimiter !== ';') throw this.createAmbiguityError(cells, ambiguousIndex);
        separator = ',';
      }
      const format = Number.isNaN(parseClockTime(firstCell)) ? (separator ?? '.') : 'clockTime';
      return new ColumnReader(header, index, format, this.getRowNumber(0));
    });
  }

  private createAmbiguityError(cells: string[], rowIndex: number): RecordingError {
    return new RecordingError(
      `Row ${this.getRowNumber(rowIndex)} has "${cells[rowIndex]}", and that comma could mark ` +
        'decimals or thousands. Save the file with decimal points and no thousands separators.',
    );
  }

  /** Leaves an empty row, so that later rows keep their numbers. */
  private discardRow(rows: string[][], index: number, reason: string): void {
    const firstRowNumber = this.getRowNumber(this.rowCount + index);
    const issue = this.malformedRows.get(reason) ?? { reason, count: 0, firstRowNumber };
    this.malformedRows.set(reason, { ...issue, count: issue.count + 1 });
    rows[index] = [];
  }

  private getRowNumber(rowIndex: number): number {
    return (this.layout?.leadingRowCount ?? 0) + rowIndex + 1;
  }
}

function readLayout(text: string): TableLayout {
  if (text.includes('\0')) throw new RecordingError(RECORDING_REFUSALS.notUtf8);
  const layout = findLayout(text);
  if (!layout) throw new RecordingError(RECORDING_REFUSALS.noRows);
  if (layout.headers.length > MAX_COLUMN_COUNT) {
    throw new RecordingError(RECORDING_REFUSALS.tooManyColumns);
  }
  return layout;
}
