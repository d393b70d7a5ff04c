import { buf as updateCrc } from 'crc-32';
import { Deflate, strToU8, Zip, type ZipInputFile } from 'fflate';
import { createSheetNames } from './names';
import { type Chunk, countCells, type Table } from './table';
import { encodeWorksheet, formatWorkbookParts, getWorksheetPath } from './workbookXml';

export interface Worksheet {
  title: string;
  table: Table;
}

/** Compression takes several times as long as everything else, so only small workbooks get it. */
const MAX_COMPRESSED_CELL_COUNT = 30_000;
/** Keeps the file below 4 GiB, beyond which readers need Zip64. */
const MAX_CELL_COUNT = 50_000_000;
const DEFLATE_METHOD = 8;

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
  // Level 0 instead of the method "stored", which SheetJS cannot read from a streamed entry.
  const level = cellCount > MAX_COMPRESSED_CELL_COUNT ? 0 : 1;
  function takePendingChunks(progress: number): Chunk<Uint8Array>[] {
    return pendingBytes.splice(0).map((content) => ({ content, progress }));
  }

  const sheetNames = createSheetNames(worksheets.map(({ title }) => title));
  const activeSheetIndex = worksheets.findIndex(({ table }) => table.rowCount > 0);
  for (const [path, xml] of formatWorkbookParts(sheetNames, Math.max(0, activeSheetIndex))) {
    addEntry(zip, path, level)(strToU8(xml), true);
  }

  let writtenCellCount = 0;
  for (const [sheetIndex, { table }] of worksheets.entries()) {
    const writeEntry = addEntry(zip, getWorksheetPath(sheetIndex), level);
    for (const { content, progress } of encodeWorksheet(table)) {
      writeEntry(content, false);
      const completeCellCount = writtenCellCount + progress * countCells(table);
      yield* takePendingChunks(completeCellCount / Math.max(1, cellCount));
    }
    writeEntry(new Uint8Array(0), true);
    writtenCellCount += countCells(table);
  }
  zip.end();
  yield* takePendingChunks(1);
}

/** Returns the entry's write function. It is fflate's `ZipDeflate` with a faster checksum. */
function addEntry(
  zip: Zip,
  filename: string,
  level: 0 | 1,
): (bytes: Uint8Array, isFinal: boolean) => void {
  const entry: ZipInputFile = { filename, compression: DEFLATE_METHOD, size: 0, crc: 0 };
  const deflate = new Deflate({ level }, (bytes, isFinal) => entry.ondata?.(null, bytes, isFinal));
  zip.add(entry);
  return (bytes, isFinal) => {
    entry.size += bytes.length;
    entry.crc = updateCrc(bytes, entry.crc);
    deflate.push(bytes, isFinal);
    // fflate would otherwise collect about 100 kB, and compress it in one task.
    if (level > 0 && !isFinal) deflate.flush();
  };
}
