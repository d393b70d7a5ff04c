import type { DataBuffer } from '@/core/buffers/DataBuffer';
import { FrameBuffer } from '@/core/buffers/FrameBuffer';
import { getBuffer, type RunData } from '@/core/buffers/RunData';
import { Series } from '@/core/buffers/Series';
import { StaticBuffer } from '@/core/buffers/StaticBuffer';
import { StreamBuffer } from '@/core/buffers/StreamBuffer';
import { getBoundBufferIds } from '@/core/experiment/elementSchema';
import { type BufferDefinition, type Experiment, experimentSchema } from '@/core/experiment/schema';
import { listElements } from '@/core/experiment/views';
import type { SqlExecutor } from '@/services/storage';
import { ChunkDecoder } from './ChunkDecoder';
import { type BufferLayout, getSeriesKey, layoutSchema, manifestSchema } from './runFormat';
import { parseRunSummary, type RunSummary, SUMMARY_COLUMNS } from './runSummary';
import { reportProgress, type TaskOptions } from './TaskOptions';

/** About 1 MB of samples. The JS thread is free between two pages. */
const CHUNKS_PER_PAGE = 128;

export interface StoredRun {
  summary: RunSummary;
  run: RunData;
  /** Whether damaged chunk rows left NaN values or empty frames. */
  hasGaps: boolean;
}

/** Resolves to `null` for an unknown id. Rejects if the definition or the manifest is damaged. */
export async function readRun(
  transaction: SqlExecutor,
  runId: number,
  options: TaskOptions,
): Promise<StoredRun | null> {
  const [row] = await transaction.execute(
    `SELECT ${SUMMARY_COLUMNS}, manifest_json, definition_json, layout_json
     FROM runs LEFT JOIN run_definitions ON run_id = id WHERE id = ?`,
    [runId],
  );
  if (!row) return null;
  const summary = parseRunSummary(row);
  const manifest = manifestSchema.parse(JSON.parse(String(row.manifest_json)));
  const experiment = experimentSchema.parse(JSON.parse(String(row.definition_json)));
  const layouts = layoutSchema
    .length(experiment.buffers.length)
    .parse(JSON.parse(String(row.layout_json)));

  const decoder = new ChunkDecoder(manifest.ranges);
  await readChunks(transaction, runId, decoder, options);
  const run: RunData = {
    experiment,
    buffers: restoreBuffers(experiment, layouts, decoder),
    durationSeconds: summary.durationSeconds,
    pauseTimes: manifest.pauseTimes,
    inputStatistics: new Map(
      manifest.inputStatistics.map(({ inputId, ...statistics }) => [inputId, statistics]),
    ),
  };
  assertBindingsExist(run);
  return { summary, run, hasGaps: decoder.hasGaps };
}

async function readChunks(
  transaction: SqlExecutor,
  runId: number,
  decoder: ChunkDecoder,
  options: TaskOptions,
): Promise<void> {
  // The primary key's index answers this without reading any sample.
  const rowIds = (
    await transaction.execute('SELECT rowid AS id FROM run_chunks WHERE run_id = ?', [runId])
  ).map((row) => Number(row.id));
  for (let offset = 0; offset < rowIds.length; offset += CHUNKS_PER_PAGE) {
    reportProgress(options, offset / rowIds.length);
    const pageIds = rowIds.slice(offset, offset + CHUNKS_PER_PAGE);
    const rows = await transaction.execute(
      `SELECT series_key, chunk_index, data FROM run_chunks
       WHERE rowid IN (${pageIds.map(() => '?').join(', ')})`,
      pageIds,
    );
    for (const row of rows) decoder.addRow(row);
  }
}

function restoreBuffers(
  experiment: Experiment,
  layouts: readonly BufferLayout[],
  decoder: ChunkDecoder,
): Map<string, DataBuffer> {
  const seriesByKey = new Map<string, Series>();

  /** Returns the same object for the same key, because the buffers of a clock share their times. */
  function getSeries(key: string): Series {
    const knownSeries = seriesByKey.get(key);
    if (knownSeries) return knownSeries;
    const { values, startIndex } = decoder.getNumbers(key);
    const series = Series.fromValues(values, startIndex);
    seriesByKey.set(key, series);
    return series;
  }

  function restoreBuffer(definition: BufferDefinition, layout: BufferLayout): DataBuffer {
    const valuesKey = getSeriesKey('values', definition.id);
    if (layout.kind !== 'stream' && layout.kind !== 'array') {
      const { values } = decoder.getNumbers(valuesKey);
      return new StaticBuffer(definition, layout.kind, layout.clockId, values);
    }
    const times = getSeries(getSeriesKey('times', layout.clockId));
    if (layout.kind === 'stream') {
      const values = layout.isTimeChannel ? times : getSeries(valuesKey);
      return new StreamBuffer(definition, layout.clockId, times, values);
    }
    const buffer = new FrameBuffer(definition, layout.clockId, times, layout.historyLength);
    const { startIndex, frames } = decoder.getFrames(definition.id);
    buffer.reset(startIndex);
    for (const frame of frames) buffer.push(frame);
    return buffer;
  }

  return new Map(
    experiment.buffers.map((definition, i) => [
      definition.id,
      restoreBuffer(definition, layouts[i]),
    ]),
  );
}

/** A view would throw on a dangling binding, which would crash the app. */
function assertBindingsExist(run: RunData): void {
  const elements = listElements(run.experiment);
  for (const bufferId of elements.flatMap(getBoundBufferIds)) getBuffer(run, bufferId);
}
