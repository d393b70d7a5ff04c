import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';
import { getBaseName } from '../common/text';
import { EXPERIMENT_ENTRY_NAME } from './packExperiment';
import { MAX_EXPERIMENT_FILE_BYTES, RefusalError, REFUSALS } from './refusals';

/** Deflate expands at most 1032-fold, so one chunk overshoots the size limit by at most 1 MB. */
const INFLATE_CHUNK_BYTES = 1024;
/** Resource forks that macOS adds to a zip. */
const METADATA_ENTRY_PATTERN = /(^|[/\\])(__MACOSX[/\\]|\._)/;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** Returns the contents of the zip's `experiment.json`. Throws a `RefusalError` otherwise. */
export function extractExperimentEntry(zipBytes: Uint8Array): Uint8Array {
  try {
    const entries = listEntries(zipBytes);
    const totalBytes = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
    if (totalBytes > MAX_EXPERIMENT_FILE_BYTES) throw new RefusalError(REFUSALS.expandsTooFar);
    return inflateEntry(zipBytes, selectEntry(entries));
  } catch (error) {
    throw error instanceof RefusalError ? error : new RefusalError(REFUSALS.damagedZip);
  }
}

export function listEntries(zipBytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zipBytes, {
    filter(entry) {
      if (!METADATA_ENTRY_PATTERN.test(entry.name)) entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** Prefers `experiment.json` in any directory, then a JSON file under another name. */
function selectEntry(entries: readonly UnzipFileInfo[]): UnzipFileInfo {
  const getLowerCaseName = ({ name }: UnzipFileInfo): string => getBaseName(name).toLowerCase();
  const namedEntries = entries.filter((entry) => getLowerCaseName(entry) === EXPERIMENT_ENTRY_NAME);
  const jsonEntries = entries.filter((entry) => getLowerCaseName(entry).endsWith('.json'));
  const candidates = namedEntries.length > 0 ? namedEntries : jsonEntries;
  if (candidates.length === 1) return candidates[0];
  if (namedEntries.length > 1) throw new RefusalError(REFUSALS.severalEntries);
  const isPhyphox = entries.some((entry) => getLowerCaseName(entry).endsWith('.phyphox'));
  throw new RefusalError(isPhyphox ? REFUSALS.phyphox : REFUSALS.noEntry);
}

/** Streams, because `unzipSync` keeps inflating an entry that is larger than it declares. */
function inflateEntry(zipBytes: Uint8Array, entry: UnzipFileInfo): Uint8Array {
  const contents = new Uint8Array(entry.originalSize);
  let byteCount = 0;
  let isComplete = false;
  const unzip = new Unzip((file) => {
    if (file.name !== entry.name) return;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      // Throws a RangeError past the declared size.
      contents.set(chunk, byteCount);
      byteCount += chunk.length;
      isComplete = isFinal;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < zipBytes.length && !isComplete; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    unzip.push(zipBytes.subarray(offset, endOffset), endOffset >= zipBytes.length);
  }
  if (byteCount !== contents.length) throw new RefusalError(REFUSALS.damagedZip);
  return contents;
}
