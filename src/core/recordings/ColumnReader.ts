import { Series } from '../buffers/Series';
import type { DecimalSeparator } from '../common/text';
import { isMissingValue, parseClockTime, parseNumber } from './parseCell';
import type { RecordingColumn, RowIssue } from './types';

const MAX_QUOTED_LENGTH = 24;

/** Converts the cells of one column to numbers. */
export class ColumnReader {
  readonly values = new Series();
  private unreadableCells: RowIssue | null = null;

  constructor(
    private readonly header: string,
    private readonly columnIndex: number,
    private readonly format: DecimalSeparator | 'clockTime',
    private readonly firstRowNumber: number,
  ) {}

  /** `rows[0]` is the table's row `startIndex`. */
  appendRows(rows: readonly string[][], startIndex: number): void {
    const { columnIndex, format } = this;
    const values = new Float64Array(rows.length).fill(NaN);
    let filledCount = 0;
    for (let i = 0, count = rows.length; i < count; i++) {
      const cell = rows[i][columnIndex];
      if (!cell) continue;
      // Nearly every cell is a plain number. 0 is checked again, since spaces convert to it too.
      let value = NaN;
      if (format === '.') value = +cell;
      else if (format === ',' && !cell.includes('.')) value = +cell.replace(',', '.');
      if (cell !== '0' && (value === 0 || value - value !== 0)) {
        value = this.parseCell(cell, startIndex + i);
      }
      values[i] = value;
      if (value === value) filledCount = i + 1;
    }
    if (filledCount === 0) return;
    this.values.extend(startIndex - this.values.endIndex).fill(NaN);
    this.values.append(values.subarray(0, filledCount));
  }

  getColumn(): RecordingColumn {
    return {
      header: this.header,
      values: this.values.getRange(0, this.values.endIndex),
      isClockTime: this.format === 'clockTime',
      unreadableCells: this.unreadableCells,
    };
  }

  private parseCell(cell: string, rowIndex: number): number {
    const { format, header } = this;
    const value = format === 'clockTime' ? parseClockTime(cell) : parseNumber(cell, format);
    if (Number.isFinite(value)) return value;
    if (!isMissingValue(cell)) {
      this.unreadableCells ??= {
        reason: `"${header}" holds text instead of a number ("${cell.slice(0, MAX_QUOTED_LENGTH)}")`,
        count: 0,
        firstRowNumber: this.firstRowNumber + rowIndex,
      };
      this.unreadableCells.count += 1;
    }
    return NaN;
  }
}
