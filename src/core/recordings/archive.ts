import { Unzip, type UnzipFileInfo, UnzipInflate } from 'fflate';
import type { ProgressTask } from '../common/slices';
import { listEntries } from '../sharing/extractExperimentEntry';
import { REFUSALS } from '../sharing/refusals';
import { isMetadataFile } from './metadata';
import {
  MAX_EXPANDED_BYTES,
  MAX_TABLE_COUNT,
  RECORDING_REFUSALS,
  RecordingError,
} from './refusals';

/** Deflate expands at most 1032-fold, so one chunk gives at most 8 MB. */
const ZIP_CHUNK_BYTES = 8192;
/** Sensor Logger's tables that no input can use. */
const UNUSED_TABLE_PATTERN =
  /(^|[/\\])(Gravity|Orientation|Compass|Microphone|Brightness|Headphone|Wrist\w+|Watch\w+|Bluetooth\w*|WiFi|Network)\.csv$/;

export interface ChunkConsumer {
  push(chunk: Uint8Array): void;
  finish(): void;
}

export function isTableName(path: string): boolean {
  return /\.(csv|tsv)$/i.test(path);
}

export function isWorkbook(entries: readonly UnzipFileInfo[]): boolean {
  return entries.some(({ name }) => name === 'xl/workbook.xml' || name === 'content.xml');
}

/** Inflates the zip's tables one after the other, each into a consumer of its own. */
export function* inflateTables(
  zipBytes: Uint8Array,
  createConsumer: (path: string) => ChunkConsumer,
): ProgressTask<void> {
  const pendingSizes = new Map(selectTables(zipBytes).map((e) => [e.name, e.originalSize]));
  /** Consumers run outside fflate's callbacks, which would report their errors as its own. */
  const actions: (() => void)[] = [];
  const unzip = new Unzip((file) => {
    let remainingBytes = pendingSizes.get(file.name);
    if (remainingBytes === undefined) return;
    const consumer = createConsumer(file.name);
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      remainingBytes = (remainingBytes ?? 0) - chunk.length;
      if (remainingBytes < 0 || (isFinal && remainingBytes > 0)) {
        throw new Error(`entry must have its declared size (name "${file.name}")`);
      }
      actions.push(() => consumer.push(chunk));
      if (!isFinal) return;
      actions.push(() => consumer.finish());
      pendingSizes.delete(file.name);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; pendingSizes.size > 0; offset += ZIP_CHUNK_BYTES) {
    if (offset >= zipBytes.length) throw new RecordingError(REFUSALS.damagedZip);
    const endOffset = offset + ZIP_CHUNK_BYTES;
    refuseIfDamaged(() =>
      unzip.push(zipBytes.subarray(offset, endOffset), endOffset >= zipBytes.length),
    );
    for (const runAction of actions.splice(0)) runAction();
    yield offset / zipBytes.length;
  }
}

function selectTables(zipBytes: Uint8Array): UnzipFileInfo[] {
  const entries = refuseIfDamaged(() => listEntries(zipBytes));
  if (isWorkbook(entries)) throw new RecordingError(RECORDING_REFUSALS.workbook);
  const allTables = entries.filter(({ name, originalSize }) => isTableName(name) && originalSize);
  const isSensorLogger = allTables.some(({ name }) => name.endsWith('Metadata.csv'));
  const tables = allTables.filter(
    ({ name }) => !isSensorLogger || !UNUSED_TABLE_PATTERN.test(name),
  );

  if (tables.every(({ name }) => isMetadataFile(name))) {
    throw new RecordingError(RECORDING_REFUSALS.noTableInZip);
  }
  if (tables.length > MAX_TABLE_COUNT) throw new RecordingError(RECORDING_REFUSALS.tooManyTables);
  if (tables.reduce((sum, entry) => sum + entry.originalSize, 0) > MAX_EXPANDED_BYTES) {
    throw new RecordingError(RECORDING_REFUSALS.expandsTooFar);
  }
  return tables;
}

function refuseIfDamaged<Result>(readZip: () => Result): Result {
  try {
    return readZip();
  } catch {
    throw new RecordingError(REFUSALS.damagedZip);
  }
}
