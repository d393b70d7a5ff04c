import { EMPTY_FRAME, type Frame } from '@/core/buffers/FrameBuffer';
import type { SqlRow } from '@/services/storage';
import { CHUNK_LENGTH, getSeriesKey, isFrameSeries, type SeriesRange } from './runFormat';

const BYTES_PER_VALUE = Float64Array.BYTES_PER_ELEMENT;

interface NumberSeries {
  startIndex: number;
  values: Float64Array;
}

/**
 * Assembles the series of a manifest from chunk rows. A missing or malformed row leaves NaN values
 * or an empty frame, and affects no other row.
 */
export class ChunkDecoder {
  /** Whether a series returned so far had a missing or malformed row. */
  hasGaps = false;
  private readonly ranges: Map<string, SeriesRange>;
  private readonly valuesByKey = new Map<string, Float64Array>();
  /** The valid chunks of each series, by chunk index. */
  private readonly chunksByKey = new Map<string, Map<number, Float64Array>>();

  constructor(ranges: readonly SeriesRange[]) {
    this.ranges = new Map(ranges.map((range) => [range.key, range]));
    for (const { key } of ranges) this.chunksByKey.set(key, new Map());
  }

  /** `row` has the columns `series_key`, `chunk_index` and `data`. */
  addRow({ series_key: key, chunk_index: chunkIndex, data }: SqlRow): void {
    const range = this.ranges.get(String(key));
    const bytes = getBlobBytes(data);
    if (!range || !bytes || typeof chunkIndex !== 'number' || !Number.isInteger(chunkIndex)) return;
    const chunk = isFrameSeries(range.key)
      ? new Float64Array(Math.floor(bytes.length / BYTES_PER_VALUE))
      : this.getChunkView(range, chunkIndex);
    if (chunk.byteLength !== bytes.length) return;
    new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength).set(bytes);
    this.chunksByKey.get(range.key)?.set(chunkIndex, chunk);
  }

  getNumbers(key: string): NumberSeries {
    const range = this.getRange(key);
    const { startIndex, endIndex } = range;
    for (let i = Math.floor(startIndex / CHUNK_LENGTH); i * CHUNK_LENGTH < endIndex; i++) {
      if (startIndex === endIndex || this.getChunk(key, i)) continue;
      this.getChunkView(range, i).fill(NaN);
      this.hasGaps = true;
    }
    return { startIndex, values: this.getValues(range) };
  }

  getFrames(bufferId: string): { startIndex: number; frames: Frame[] } {
    const { key, startIndex, endIndex } = this.getRange(getSeriesKey('y', bufferId));
    const frames: Frame[] = [];
    let x: Float64Array | undefined;
    for (let index = startIndex; index < endIndex; index++) {
      x = this.getChunk(getSeriesKey('x', bufferId), index) ?? x;
      const y = this.getChunk(key, index);
      frames.push(x && y && x.length === y.length ? { x, y } : EMPTY_FRAME);
    }
    this.hasGaps ||= frames.includes(EMPTY_FRAME);
    return { startIndex, frames };
  }

  private getRange(key: string): SeriesRange {
    const range = this.ranges.get(key);
    if (!range) throw new Error(`manifest must have a range for the series key "${key}"`);
    return range;
  }

  private getChunk(key: string, chunkIndex: number): Float64Array | undefined {
    return this.chunksByKey.get(key)?.get(chunkIndex);
  }

  /** Allocates on first use, which spreads the cost over the pages of rows. */
  private getValues({ key, startIndex, endIndex }: SeriesRange): Float64Array {
    const values = this.valuesByKey.get(key) ?? new Float64Array(endIndex - startIndex);
    this.valuesByKey.set(key, values);
    return values;
  }

  /** The view is empty if `chunkIndex` lies outside the range. */
  private getChunkView(range: SeriesRange, chunkIndex: number): Float64Array {
    const offset = chunkIndex * CHUNK_LENGTH - range.startIndex;
    return this.getValues(range).subarray(Math.max(0, offset), Math.max(0, offset + CHUNK_LENGTH));
  }
}

function getBlobBytes(value: unknown): Uint8Array | null {
  if (value instanceof ArrayBuffer) return new Uint8Array(value);
  if (!ArrayBuffer.isView(value)) return null;
  return new Uint8Array(value.buffer, value.byteOffset, value.byteLength);
}
