import { type DataBuffer, isTimedBuffer, type TimedBuffer } from '@/core/buffers/DataBuffer';
import type { FrameBuffer } from '@/core/buffers/FrameBuffer';
import type { RunData } from '@/core/buffers/RunData';
import { CHUNK_LENGTH, getSeriesKey, type SeriesRange } from './runFormat';

export interface SeriesVersion extends SeriesRange {
  /** While it is the same, the value at each index is the same. */
  generation: number;
}

/** One series at one instant. It holds views, not copies, and later samples do not change it. */
export interface SeriesSnapshot extends SeriesVersion {
  /** Indices per chunk row. */
  chunkLength: number;
  /** Returns the numbers of one chunk, or `null` if the chunk needs no row. */
  getChunk(startIndex: number, endIndex: number): Float64Array | null;
}

/** Captures every series of `run`. The cost does not depend on the number of samples. */
export function captureSeries(run: RunData): SeriesSnapshot[] {
  const buffers = [...run.buffers.values()];
  const timedBuffers = buffers.filter(isTimedBuffer);
  const clockIds = new Set(timedBuffers.map((buffer) => buffer.clockId));
  return [
    ...[...clockIds].map((id) => captureTimes(timedBuffers.filter((b) => b.clockId === id))),
    ...buffers.flatMap(captureBuffer),
  ];
}

/** Captures the times that at least one of a clock's `buffers` still needs. */
function captureTimes(buffers: readonly TimedBuffer[]): SeriesSnapshot {
  const [{ clockId, times }] = buffers;
  const filledBuffers = buffers.filter((buffer) => buffer.endIndex > buffer.startIndex);
  const endIndex = Math.max(0, ...filledBuffers.map((buffer) => buffer.endIndex));
  const startIndex = Math.min(endIndex, ...filledBuffers.map((buffer) => buffer.startIndex));
  const values = times.getRange(startIndex, endIndex);
  return captureNumbers(getSeriesKey('times', clockId), times.generation, startIndex, values);
}

function captureBuffer(buffer: DataBuffer): SeriesSnapshot[] {
  if (buffer.kind === 'array') return captureFrames(buffer);
  const key = getSeriesKey('values', buffer.definition.id);
  if (buffer.kind !== 'stream') return [captureNumbers(key, buffer.version, 0, buffer.getValues())];
  if (buffer.isTimeChannel) return [];
  return [captureNumbers(key, buffer.values.generation, buffer.startIndex, buffer.getValues())];
}

function captureNumbers(
  key: string,
  generation: number,
  startIndex: number,
  values: Float64Array,
): SeriesSnapshot {
  return {
    key,
    generation,
    startIndex,
    endIndex: startIndex + values.length,
    chunkLength: CHUNK_LENGTH,
    getChunk: (start, end) => values.subarray(start - startIndex, end - startIndex),
  };
}

function captureFrames(buffer: FrameBuffer): SeriesSnapshot[] {
  const { definition, generation, startIndex, endIndex } = buffer;
  const frames = Array.from({ length: endIndex - startIndex }, (_, offset) =>
    buffer.getFrame(startIndex + offset),
  );
  const getAxis = (index: number): Float64Array | null => frames[index - startIndex]?.x ?? null;
  const range = { generation, startIndex, endIndex, chunkLength: 1 };
  return [
    {
      ...range,
      key: getSeriesKey('x', definition.id),
      // A frame without an x row shares the axis of the frame before it.
      getChunk: (index) => (getAxis(index) === getAxis(index - 1) ? null : getAxis(index)),
    },
    {
      ...range,
      key: getSeriesKey('y', definition.id),
      getChunk: (index) => frames[index - startIndex]?.y ?? null,
    },
  ];
}
