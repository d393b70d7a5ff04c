import { strToU8, Zip, ZipDeflate } from 'fflate';
import { createSheetNames } from './names';
import { type Chunk, countCells, type Table } from './table';
import { formatWorkbookParts, formatWorksheet, getWorksheetPath } from './workbookXml';

export interface Worksheet {
  title: string;
  table: Table;
}

/** Compression takes four times as long as everything else, so only small workbooks get it. */
const MAX_COMPRESSED_CELL_COUNT = 30_000;
/** A zip file without Zip64 ends at 4 GiB, and a cell takes up to 80 bytes. */
const MAX_CELL_COUNT = 50_000_000;

export class WorkbookSizeError extends Error {}

/** Yields an XLSX file in pieces. Throws `WorkbookSizeError` before the first one, or never. */
export function* writeWorkbook(worksheets: readonly Worksheet[]): Generator<Chunk<Uint8Array>> {
  const cellCount = worksheets.reduce((sum, { table }) => sum + countCells(table), 0);
  if (cellCount > MAX_CELL_COUNT) {
    throw new WorkbookSizeError(`cellCount must be <= ${MAX_CELL_COUNT}, received ${cellCount}`);
  }

  const pendingBytes: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pendingBytes.push(bytes);
  });
  function addEntry(path: string): ZipDeflate {
    // Level 0 instead of ZipPassThrough: SheetJS cannot read streamed entries of type "stored".
    const entry = new ZipDeflate(path, { level: cellCount > MAX_COMPRESSED_CELL_COUNT ? 0 : 1 });
    zip.add(entry);
    return entry;
  }
  function takePendingChunks(progress: number): Chunk<Uint8Array>[] {
    return pendingBytes.splice(0).map((content) => ({ content, progress }));
  }

  const sheetNames = createSheetNames(worksheets.map(({ title }) => title));
  const activeSheetIndex = worksheets.findIndex(({ table }) => table.rowCount > 0);
  for (const [path, xml] of formatWorkbookParts(sheetNames, Math.max(0, activeSheetIndex))) {
    addEntry(path).push(strToU8(xml), true);
  }

  let writtenCellCount = 0;
  for (const [sheetIndex, { table }] of worksheets.entries()) {
    const entry = addEntry(getWorksheetPath(sheetIndex));
    for (const { content, progress } of formatWorksheet(table)) {
      entry.push(strToU8(content));
      const completeCellCount = writtenCellCount + progress * countCells(table);
      yield* takePendingChunks(completeCellCount / Math.max(1, cellCount));
    }
    entry.push(new Uint8Array(0), true);
    writtenCellCount += countCells(table);
  }
  zip.end();
  yield* takePendingChunks(1);
}
