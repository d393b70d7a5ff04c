import type { DecimalSeparator } from '../common/text';
import { type Chunk, formatRowBatches, type Table } from './table';

/** Without it, Excel reads "m/s²" in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const BATCH_CELL_COUNT = 4096;

/** Yields a CSV or TSV file in pieces. With a decimal comma, CSV uses semicolons. */
export function* formatDelimitedText(
  table: Table,
  format: 'csv' | 'tsv',
  decimalSeparator: DecimalSeparator,
): Generator<Chunk<string>> {
  const csvDelimiter = decimalSeparator === ',' ? ';' : ',';
  const delimiter = format === 'tsv' ? '\t' : csvDelimiter;
  const headerRow = table.headers.map(escapeHeader).join(delimiter);
  yield { content: BYTE_ORDER_MARK + headerRow + LINE_END, progress: 0 };

  yield* formatRowBatches(table, BATCH_CELL_COUNT, (startIndex, endIndex) => {
    const text = formatRows(table, startIndex, endIndex, delimiter);
    return decimalSeparator === ',' ? text.split('.').join(',') : text;
  });
}

function formatRows(
  { columns }: Table,
  startIndex: number,
  endIndex: number,
  delimiter: string,
): string {
  const lastColumnIndex = columns.length - 1;
  // Readers skip blank lines, which would shift the rows of a single column.
  const emptyCell = lastColumnIndex === 0 ? '""' : '';
  let text = '';
  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    for (let columnIndex = 0; columnIndex <= lastColumnIndex; columnIndex++) {
      const { values, firstRowIndex } = columns[columnIndex];
      const value = values[rowIndex - firstRowIndex];
      // The difference is NaN unless the value is finite, and costs less than `Number.isFinite`.
      text += value - value === 0 ? value : emptyCell;
      text += columnIndex < lastColumnIndex ? delimiter : LINE_END;
    }
  }
  return text;
}

/** Keeps `header` on one line, in one field, and from being evaluated as a formula. */
function escapeHeader(header: string): string {
  const text = header
    .replace(/[\t\r\n]+/g, ' ')
    // A spreadsheet that splits on another delimiter also starts a cell after "," or ";".
    .replace(/(^|[,;])([\s"]*)([=+\-@])/g, "$1$2'$3");
  return /[",;]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}
