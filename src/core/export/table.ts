import type { ExportColumn } from './columns';

/** Columns side by side. Rows that a column does not reach are empty. */
export interface Table {
  headers: string[];
  /** A row outside `values` reads undefined, which is not finite, like NaN. */
  columns: { values: Float64Array; firstRowIndex: number }[];
  rowCount: number;
}

/** A piece of a file, and the fraction of the whole file that is complete with it. */
export interface Chunk<Content> {
  content: Content;
  progress: number;
}

/** Aligns the columns of each group, so that a row holds values of one instant. */
export function createTable(columns: readonly ExportColumn[]): Table {
  return {
    headers: columns.map((column) => column.header),
    columns: columns.map((column) => ({
      values: column.getValues(),
      firstRowIndex: getFirstRowIndex(column, columns),
    })),
    rowCount: countRows(columns),
  };
}

export function countRows(columns: readonly ExportColumn[]): number {
  return Math.max(0, ...columns.map((column) => getFirstRowIndex(column, columns) + column.length));
}

export function countCells({ columns, rowCount }: Table): number {
  return columns.length * rowCount;
}

/** Yields the formatted rows, in batches of about `batchCellCount` cells. */
export function* formatRowBatches<Content>(
  { columns, rowCount }: Table,
  batchCellCount: number,
  formatRows: (startIndex: number, endIndex: number) => Content,
): Generator<Chunk<Content>> {
  const batchRowCount = Math.ceil(batchCellCount / columns.length);
  for (let startIndex = 0; startIndex < rowCount; startIndex += batchRowCount) {
    const endIndex = Math.min(rowCount, startIndex + batchRowCount);
    yield { content: formatRows(startIndex, endIndex), progress: endIndex / rowCount };
  }
}

function getFirstRowIndex(column: ExportColumn, columns: readonly ExportColumn[]): number {
  const group = columns.filter(({ groupId, length }) => groupId === column.groupId && length > 0);
  return column.startIndex - Math.min(column.startIndex, ...group.map((c) => c.startIndex));
}
