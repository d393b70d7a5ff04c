import type { DataBuffer } from '@/core/buffers/DataBuffer';
import type { RunData } from '@/core/buffers/RunData';
import type { Database, SqlExecutor, SqlValue } from '@/services/storage';
import { captureSeries, type SeriesSnapshot, type SeriesVersion } from './captureSeries';
import { planChunkChanges } from './planChunkChanges';
import type { BufferLayout, Manifest } from './runFormat';
import { getHeadline, type RunLabels } from './runSummary';
import { reportProgress, type TaskOptions } from './TaskOptions';

/** The JS thread copies one statement's values to SQLite, and is free while the statement runs. */
const CHUNKS_PER_STATEMENT = 32;

export interface RunDetails extends RunLabels {
  startedAt: Date;
  isDraft: boolean;
}

/** Keeps one row of `runs` and its chunks equal to a run that may still be recording. */
export class RunWriter {
  /** `null` until the first commit. */
  runId: number | null = null;
  private storedVersions = new Map<string, SeriesVersion>();

  constructor(
    private readonly database: Database,
    private readonly run: RunData,
  ) {}

  /**
   * Stores the run as it is at the call, in one transaction, and resolves to its id. Writes only
   * what changed since the last commit. Calls must not overlap.
   */
  async write(details: RunDetails, options: TaskOptions = {}): Promise<number> {
    const snapshots = captureSeries(this.run);
    const columns = getRunColumns(this.run, details, snapshots);
    const runId = await this.database.runTransaction(async (transaction) => {
      const id = await this.writeRunRow(transaction, columns);
      await this.writeChunks(transaction, id, snapshots, options);
      return id;
    });
    this.runId = runId;
    this.storedVersions = new Map(
      snapshots.map(({ key, generation, startIndex, endIndex }) => [
        key,
        { key, generation, startIndex, endIndex },
      ]),
    );
    return runId;
  }

  /** Leaves the stored run as it is. The next `write` creates a new one. */
  detach(): void {
    this.runId = null;
    this.storedVersions = new Map();
  }

  private async writeRunRow(
    transaction: SqlExecutor,
    columns: Record<string, SqlValue>,
  ): Promise<number> {
    const names = Object.keys(columns).join(', ');
    const values = Object.values(columns);
    const placeholders = values.map(() => '?').join(', ');
    if (this.runId !== null) {
      const sql = `UPDATE runs SET (${names}) = (${placeholders}) WHERE id = ?`;
      await transaction.execute(sql, [...values, this.runId]);
      return this.runId;
    }
    const sql = `INSERT INTO runs (${names}) VALUES (${placeholders}) RETURNING id`;
    const [{ id }] = await transaction.execute(sql, values);
    const { experiment, buffers } = this.run;
    await transaction.execute(
      'INSERT INTO run_definitions (run_id, definition_json, layout_json) VALUES (?, ?, ?)',
      [
        Number(id),
        JSON.stringify(experiment),
        JSON.stringify([...buffers.values()].map(getLayout)),
      ],
    );
    return Number(id);
  }

  private async writeChunks(
    transaction: SqlExecutor,
    runId: number,
    snapshots: readonly SeriesSnapshot[],
    options: TaskOptions,
  ): Promise<void> {
    const chunks: { series: SeriesSnapshot; chunkIndex: number }[] = [];
    for (const series of snapshots) {
      const changes = planChunkChanges(series, this.storedVersions.get(series.key));
      for (const chunkIndex of changes.chunkIndices) chunks.push({ series, chunkIndex });
      if (changes.obsoleteChunkLimit === 0) continue;
      await transaction.execute(
        'DELETE FROM run_chunks WHERE run_id = ? AND series_key = ? AND chunk_index < ?',
        [runId, series.key, changes.obsoleteChunkLimit],
      );
    }

    for (let offset = 0; offset < chunks.length; offset += CHUNKS_PER_STATEMENT) {
      reportProgress(options, offset / chunks.length);
      const rows = chunks
        .slice(offset, offset + CHUNKS_PER_STATEMENT)
        .map(({ series, chunkIndex }) => [
          runId,
          series.key,
          chunkIndex,
          getBytes(series, chunkIndex),
        ])
        .filter((row) => !row.includes(null));
      if (rows.length === 0) continue;
      await transaction.execute(
        `INSERT OR REPLACE INTO run_chunks (run_id, series_key, chunk_index, data)
         VALUES ${rows.map(() => '(?, ?, ?, ?)').join(', ')}`,
        rows.flat(),
      );
    }
  }
}

function getRunColumns(
  run: RunData,
  { name, note, startedAt, isDraft }: RunDetails,
  snapshots: readonly SeriesSnapshot[],
): Record<string, SqlValue> {
  const manifest: Manifest = {
    ranges: snapshots.map(({ key, startIndex, endIndex }) => ({ key, startIndex, endIndex })),
    pauseTimes: [...run.pauseTimes],
    inputStatistics: [...run.inputStatistics].map(([inputId, values]) => ({ inputId, ...values })),
  };
  return {
    is_draft: Number(isDraft),
    name,
    note,
    experiment_id: run.experiment.id,
    experiment_title: run.experiment.title,
    category: run.experiment.category,
    icon: run.experiment.icon,
    started_at: startedAt.toISOString(),
    duration_seconds: run.durationSeconds,
    headline: getHeadline(run),
    manifest_json: JSON.stringify(manifest),
  };
}

function getLayout(buffer: DataBuffer): BufferLayout {
  switch (buffer.kind) {
    case 'stream':
      return {
        kind: buffer.kind,
        clockId: buffer.clockId,
        isTimeChannel: buffer.isTimeChannel,
      };
    case 'array':
      return { kind: buffer.kind, clockId: buffer.clockId, historyLength: buffer.historyLength };
    default:
      return { kind: buffer.kind, clockId: buffer.clockId };
  }
}

/** Returns a view of the chunk's float64 values. Every supported phone is little-endian. */
function getBytes(series: SeriesSnapshot, chunkIndex: number): Uint8Array | null {
  const values = series.getChunk(
    Math.max(series.startIndex, chunkIndex * series.chunkLength),
    Math.min(series.endIndex, (chunkIndex + 1) * series.chunkLength),
  );
  return values && new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
}
