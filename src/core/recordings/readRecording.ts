import type { ProgressTask } from '../common/slices';
import { isZip } from '../sharing/extractExperimentEntry';
import { type ChunkConsumer, inflateTables } from './archive';
import { isMetadataFile, MAX_METADATA_BYTES, readMetadata } from './metadata';
import {
  MAX_RECORDING_BYTES,
  MAX_VALUE_COUNT,
  RECORDING_REFUSALS,
  RecordingError,
} from './refusals';
import { TableReader } from './TableReader';
import type { Recording, RecordingFile } from './types';

const CHUNK_BYTES = 32_768;

/** Reads CSV and TSV files and zips of them. Throws a `RecordingError` for a bad file. */
export function* readRecording(files: readonly RecordingFile[]): ProgressTask<Recording> {
  const builder = new RecordingBuilder();
  for (const [index, file] of files.entries()) {
    if (file.bytes.length > MAX_RECORDING_BYTES) {
      throw new RecordingError(RECORDING_REFUSALS.tooLarge);
    }
    const task = isZip(file.bytes) ? readZip(file, builder) : readText(file, builder);
    for (const fraction of task) yield (index + fraction) / files.length;
  }
  return builder.recording;
}

function* readText({ name, bytes }: RecordingFile, builder: RecordingBuilder): ProgressTask<void> {
  const consumer = builder.createConsumer(name);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    consumer.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    yield offset / bytes.length;
  }
  consumer.finish();
}

/** A zip may also hold tables without measurements, so only the lack of any is an error. */
function* readZip({ bytes }: RecordingFile, builder: RecordingBuilder): ProgressTask<void> {
  const errors = new Map<string, RecordingError>();
  const tableCount = builder.recording.tables.length;
  yield* inflateTables(bytes, (path) => {
    const consumer = builder.createConsumer(path);
    function runUnlessFailed(consume: () => void): void {
      try {
        if (!errors.has(path)) consume();
      } catch (error) {
        if (!(error instanceof RecordingError) || builder.isFull) throw error;
        errors.set(path, error);
      }
    }
    return {
      push: (chunk) => runUnlessFailed(() => consumer.push(chunk)),
      finish: () => runUnlessFailed(() => consumer.finish()),
    };
  });
  for (const [path, { message }] of errors) {
    const text = `${path}: ${message}`;
    if (builder.recording.tables.length === tableCount) throw new RecordingError(text);
    if (message !== RECORDING_REFUSALS.noRows) builder.recording.unreadableFiles.push(text);
  }
}

class RecordingBuilder {
  readonly recording: Recording = {
    tables: [],
    unreadableFiles: [],
    pauseTimes: [],
    hasAppleConvention: null,
  };
  private readonly readers: TableReader[] = [];

  get isFull(): boolean {
    return this.readers.reduce((sum, reader) => sum + reader.valueCount, 0) > MAX_VALUE_COUNT;
  }

  createConsumer(path: string): ChunkConsumer {
    if (isMetadataFile(path)) return this.createMetadataConsumer();
    const reader = new TableReader(path);
    this.readers.push(reader);
    return {
      push: (chunk) => {
        reader.push(chunk);
        if (this.isFull) throw new RecordingError(RECORDING_REFUSALS.tooManyValues);
      },
      finish: () => this.recording.tables.push(reader.finish()),
    };
  }

  private createMetadataConsumer(): ChunkConsumer {
    const bytes = new Uint8Array(MAX_METADATA_BYTES);
    let length = 0;
    return {
      push(chunk) {
        const fittingPart = chunk.subarray(0, bytes.length - length);
        bytes.set(fittingPart, length);
        length += fittingPart.length;
      },
      finish: () => Object.assign(this.recording, readMetadata(bytes.subarray(0, length))),
    };
  }
}
