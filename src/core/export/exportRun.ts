import { strToU8 } from 'fflate';
import type { RunData } from '../buffers/RunData';
import type { DecimalSeparator } from '../common/text';
import { type ExportColumn, getShownColumnIds, listColumns } from './columns';
import { formatDelimitedText } from './delimitedText';
import { type Chunk, createTable } from './table';
import { type Worksheet, writeWorkbook } from './workbook';

/** Each format is also its file extension. */
export const EXPORT_FORMATS = ['csv', 'tsv', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  tsv: 'text/tab-separated-values',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const UNSHOWN_SHEET_TITLE = 'Other data';

export interface ExportOptions {
  format: ExportFormat;
  /** Buffer ids, or other ids of `listColumns`. Defaults to the checklist's initial selection. */
  bufferIds?: readonly string[];
  /** XLSX stores numbers, and ignores it. */
  decimalSeparator: DecimalSeparator;
  /** Called before each chunk with the fraction of the file that is then complete. */
  onProgress?(fraction: number): void;
}

/**
 * Returns the bytes of an export in chunks, each some tens of milliseconds of work on a phone.
 * The values are those at the time of this call, however the run changes during the iteration.
 */
export function exportRun(run: RunData, options: ExportOptions): Generator<Uint8Array> {
  const { format, bufferIds, decimalSeparator, onProgress } = options;
  const columns = selectColumns(listColumns(run), bufferIds);
  const chunks =
    format === 'xlsx'
      ? writeWorkbook(createWorksheets(run, columns))
      : formatDelimitedText(createTable(columns), format, decimalSeparator);
  return encodeChunks(chunks, onProgress);
}

function selectColumns(columns: ExportColumn[], ids?: readonly string[]): ExportColumn[] {
  if (!ids) return columns.filter((column) => column.isSelectedByDefault);
  const unknownId = ids.find((id) => !columns.some((column) => column.id === id));
  if (unknownId !== undefined) {
    throw new Error(`bufferIds must name columns of the run, received "${unknownId}"`);
  }
  return columns.filter((column) => ids.includes(column.id));
}

function createWorksheets(run: RunData, columns: readonly ExportColumn[]): Worksheet[] {
  const unshownColumns = new Set(columns);
  const worksheets = run.experiment.views.map(({ title, elements }) => {
    const shownIds = getShownColumnIds(elements, run);
    const shownColumns = columns.filter((column) => shownIds.has(column.id));
    shownColumns.forEach((column) => unshownColumns.delete(column));
    return { title, table: createTable(shownColumns) };
  });
  if (unshownColumns.size === 0) return worksheets;
  return [...worksheets, { title: UNSHOWN_SHEET_TITLE, table: createTable([...unshownColumns]) }];
}

function* encodeChunks(
  chunks: Iterable<Chunk<string | Uint8Array>>,
  onProgress: ExportOptions['onProgress'],
): Generator<Uint8Array> {
  for (const { content, progress } of chunks) {
    onProgress?.(progress);
    yield typeof content === 'string' ? strToU8(content) : content;
  }
}
